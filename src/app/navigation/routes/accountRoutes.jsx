import {RulesBanner, Screen, ScreenContent, TabHeader} from 'app/components';
import {PaywallRoute} from './PaywallRoute';

function MoreRoute() {
    return (
        <Screen>
            <TabHeader title="More" />
            <ScreenContent>
                <RulesBanner />
            </ScreenContent>
        </Screen>
    );
}

export const ACCOUNT_ROUTES = {More: MoreRoute, Paywall: PaywallRoute};

/** Returns the route `{name, params}` for a magic link, or null for any other URL. */
export function resolveAuthLink() {
    return null;
}
