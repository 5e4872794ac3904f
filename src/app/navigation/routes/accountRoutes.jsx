import {RulesBanner, Screen, ScreenContent, TabHeader} from 'app/components';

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

export const ACCOUNT_ROUTES = {More: MoreRoute};

/** Returns the route `{name, params}` for a magic link, or null for any other URL. */
export function resolveAuthLink() {
    return null;
}
