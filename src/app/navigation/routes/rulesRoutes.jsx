import {RulesBanner, Screen, ScreenContent, TabHeader} from 'app/components';

function RulesRoute() {
    return (
        <Screen>
            <TabHeader title="Rules" />
            <ScreenContent>
                <RulesBanner />
            </ScreenContent>
        </Screen>
    );
}

export const RULES_ROUTES = {Rules: RulesRoute};
