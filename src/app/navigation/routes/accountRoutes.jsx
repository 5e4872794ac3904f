import {parseAuthLink} from 'core/account';
import {AccountScreen} from 'app/screens/more/AccountScreen';
import {LicencesScreen} from 'app/screens/more/LicencesScreen';
import {MoreScreen} from 'app/screens/more/MoreScreen';
import {PrivacyScreen} from 'app/screens/more/PrivacyScreen';
import {PaywallRoute} from './PaywallRoute';
import {SIGN_IN_ROUTES} from './signInRoutes';

function MoreRoute({navigation}) {
    return (
        <MoreScreen
            onSignIn={() => navigation.navigate('SignIn')}
            onOpenAccount={() => navigation.navigate('Account')}
            onSubscribe={() => navigation.navigate('Paywall')}
            onOpenCollection={() => navigation.navigate('Collection')}
            onOpenStatistics={() => navigation.navigate('Statistics', {})}
            onImportList={() => navigation.navigate('ImportList', {})}
            onOpenPrivacy={() => navigation.navigate('Privacy')}
            onOpenLicences={() => navigation.navigate('Licences')}
        />
    );
}

function AccountRoute({navigation}) {
    return (
        <AccountScreen
            onChangePassword={(email) => navigation.navigate('ChangePassword', {email})}
            onLinkSent={(linkRequest) => navigation.navigate('CheckEmail', linkRequest)}
            onSignIn={() => navigation.navigate('SignIn')}
            onBack={navigation.goBack}
        />
    );
}

function PrivacyRoute({navigation}) {
    return <PrivacyScreen onBack={navigation.goBack} />;
}

function LicencesRoute({navigation}) {
    return <LicencesScreen onBack={navigation.goBack} />;
}

export const ACCOUNT_ROUTES = {
    More: MoreRoute,
    Account: AccountRoute,
    Paywall: PaywallRoute,
    Privacy: PrivacyRoute,
    Licences: LicencesRoute,
    ...SIGN_IN_ROUTES,
};

/**
 * Returns the route for a magic link.
 *
 * @param {string} url
 * @returns {{name: string, params: object} | null} Null for any other URL.
 */
export function resolveAuthLink(url) {
    const params = parseAuthLink(url);
    return params && {name: 'AuthLink', params};
}
