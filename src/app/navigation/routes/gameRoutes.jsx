import {RulesBanner, Screen, ScreenContent, TabHeader} from 'app/components';

function GamesRoute() {
    return (
        <Screen>
            <TabHeader title="Games" />
            <ScreenContent>
                <RulesBanner />
            </ScreenContent>
        </Screen>
    );
}

export const GAME_ROUTES = {Games: GamesRoute};
