import {useCallback} from 'react';
import {showToast} from 'app/components';
import {useServices, useSetting} from 'app/hooks';
import {AuthLinkScreen} from 'app/screens/account/AuthLinkScreen';
import {CheckEmailScreen} from 'app/screens/account/CheckEmailScreen';
import {ChangePasswordScreen, NewPasswordScreen} from 'app/screens/account/PasswordScreens';
import {PasswordSignInScreen} from 'app/screens/account/PasswordSignInScreen';
import {SignInScreen} from 'app/screens/account/SignInScreen';
import {WelcomeScreen} from 'app/screens/account/welcome/WelcomeScreen';
import {HOME_TAB} from '../tabs';

/** Returns a function that closes every sign-in screen, which leaves the screen that opened them, or else Home. */
function useCloseSignIn(navigation) {
    const [, setHasSeenWelcome] = useSetting('hasSeenWelcome');

    return useCallback(
        (pushedRoutes = []) => {
            const remainingRoutes = navigation.getState().routes.filter((route) => !isSignInRoute(route));
            const homeRoutes = remainingRoutes[0]?.name === HOME_TAB ? [] : [{name: HOME_TAB}];
            setHasSeenWelcome(true);
            navigation.reset({routes: [...homeRoutes, ...remainingRoutes, ...pushedRoutes]});
        },
        [navigation, setHasSeenWelcome],
    );
}

function useCompleteSignIn(navigation) {
    const {session} = useServices();
    const closeSignIn = useCloseSignIn(navigation);

    return useCallback(
        (linkPurpose) => {
            if (linkPurpose === 'password') {
                closeSignIn([{name: 'NewPassword'}]);
                return;
            }
            closeSignIn();
            showToast(
                linkPurpose === 'verification'
                    ? 'Email address confirmed'
                    : `Signed in as ${session.getValue().user.email}`,
            );
        },
        [session, closeSignIn],
    );
}

function createSignInProps(navigation) {
    return {
        onLinkSent: (linkRequest) => navigation.navigate('CheckEmail', linkRequest),
        onUsePassword: (email) => navigation.navigate('PasswordSignIn', {email}),
    };
}

function WelcomeRoute({navigation}) {
    return <WelcomeScreen {...createSignInProps(navigation)} onContinueOffline={useCloseSignIn(navigation)} />;
}

function SignInRoute({navigation}) {
    return <SignInScreen {...createSignInProps(navigation)} onBack={navigation.goBack} />;
}

function PasswordSignInRoute({route, navigation}) {
    return (
        <PasswordSignInScreen
            initialEmail={route.params.email}
            onSignedIn={useCompleteSignIn(navigation)}
            onLinkSent={(linkRequest) => navigation.navigate('CheckEmail', linkRequest)}
            onBack={navigation.goBack}
        />
    );
}

function CheckEmailRoute({route, navigation}) {
    return (
        <CheckEmailScreen linkRequest={route.params} onSkip={useCloseSignIn(navigation)} onBack={navigation.goBack} />
    );
}

function AuthLinkRoute({route, navigation}) {
    return (
        <AuthLinkScreen
            token={route.params.token}
            onSignedIn={useCompleteSignIn(navigation)}
            onLinkSent={(linkRequest) => navigation.popTo('CheckEmail', linkRequest)}
            onClose={navigation.goBack}
        />
    );
}

function ChangePasswordRoute({route, navigation}) {
    return (
        <ChangePasswordScreen
            email={route.params.email}
            onSaved={navigation.goBack}
            onLinkSent={(linkRequest) => navigation.navigate('CheckEmail', linkRequest)}
            onBack={navigation.goBack}
        />
    );
}

function NewPasswordRoute({navigation}) {
    return <NewPasswordScreen onSaved={navigation.goBack} onBack={navigation.goBack} />;
}

export const SIGN_IN_ROUTES = {
    Welcome: WelcomeRoute,
    SignIn: SignInRoute,
    PasswordSignIn: PasswordSignInRoute,
    CheckEmail: CheckEmailRoute,
    AuthLink: AuthLinkRoute,
    ChangePassword: ChangePasswordRoute,
    NewPassword: NewPasswordRoute,
};

/**
 * Returns whether a route is a step of signing in or of setting a password.
 *
 * @param {{name: string}} route
 * @returns {boolean}
 */
export function isSignInRoute({name}) {
    return name in SIGN_IN_ROUTES;
}
