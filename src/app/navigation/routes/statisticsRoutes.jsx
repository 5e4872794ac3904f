import {useCallback} from 'react';
import {BreakdownScreen} from 'app/screens/statistics/BreakdownScreen';
import {FactionGridScreen} from 'app/screens/statistics/FactionGridScreen';
import {StatisticsScreen} from 'app/screens/statistics/StatisticsScreen';
import {TacticCardsScreen} from 'app/screens/statistics/TacticCardsScreen';
import {PremiumRoute} from '../PremiumRoute';

function useCommonCallbacks(navigation) {
    return {
        onOpenGames: useCallback(
            (title, gameIds) => navigation.navigate('GameSelection', {title, gameIds}),
            [navigation],
        ),
        onBack: navigation.goBack,
    };
}

function StatisticsRoute({route, navigation}) {
    return (
        <PremiumRoute>
            <StatisticsScreen
                {...useCommonCallbacks(navigation)}
                listId={route.params?.listId}
                onOpenBreakdown={(dimension, filters) =>
                    navigation.navigate('StatisticsBreakdown', {dimension, filters})
                }
                onOpenFactionGrid={(filters) => navigation.navigate('StatisticsFactionGrid', {filters})}
                onOpenTacticCards={(filters) => navigation.navigate('StatisticsTacticCards', {filters})}
                onNewGame={() => navigation.navigate('NewGame')}
                onAddPastGame={() => navigation.navigate('PastGame')}
            />
        </PremiumRoute>
    );
}

function createSectionRoute(SectionScreen) {
    return function SectionRoute({route, navigation}) {
        return (
            <PremiumRoute>
                <SectionScreen {...route.params} {...useCommonCallbacks(navigation)} />
            </PremiumRoute>
        );
    };
}

export const STATISTICS_ROUTES = {
    Statistics: StatisticsRoute,
    StatisticsBreakdown: createSectionRoute(BreakdownScreen),
    StatisticsFactionGrid: createSectionRoute(FactionGridScreen),
    StatisticsTacticCards: createSectionRoute(TacticCardsScreen),
};
