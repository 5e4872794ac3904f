import {RulesBanner, Screen, ScreenContent, TabHeader} from 'app/components';

function CalculatorRoute() {
    return (
        <Screen>
            <TabHeader title="Calculator" />
            <ScreenContent>
                <RulesBanner />
            </ScreenContent>
        </Screen>
    );
}

export const CALCULATOR_ROUTES = {Calculator: CalculatorRoute};
