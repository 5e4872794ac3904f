import {RulesBanner, Screen, ScreenContent, TabHeader} from 'app/components';

function ListsRoute() {
    return (
        <Screen>
            <TabHeader title="Lists" />
            <ScreenContent>
                <RulesBanner />
            </ScreenContent>
        </Screen>
    );
}

export const LIST_ROUTES = {Lists: ListsRoute};
