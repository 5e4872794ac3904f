import {useMemo} from 'react';
import {listCurrentCombatants} from 'core/games';
import {RecordLoader, Screen, ScreenContent, ScreenHeader, Text} from 'app/components';
import {ArmyLoadState} from 'app/components/games/ArmyLoadState';
import {useGameArmy} from 'app/hooks/useGameArmy';
import {MatchupsView} from './MatchupsView';

function useGameCombatants(game, side) {
    const {roster, ...query} = useGameArmy(game, side);
    return {...query, combatants: useMemo(() => listCurrentCombatants(game, side, roster), [game, side, roster])};
}

function GameMatchups({game, onOpenOdds}) {
    const ownArmy = useGameCombatants(game, 'me');
    const opposingArmy = useGameCombatants(game, 'opponent');
    const unavailableArmy = [ownArmy, opposingArmy].find(({isError, isPending}) => isError || isPending);

    if (unavailableArmy) {
        return (
            <ScreenContent hasBottomInset>
                <ArmyLoadState query={unavailableArmy} />
            </ScreenContent>
        );
    }
    return (
        <MatchupsView
            header={
                <Text variant="caption" color="textSecondary" align="center">
                    Round {game.currentRound}, with the models and health left now
                </Text>
            }
            ownCombatants={ownArmy.combatants}
            opposingCombatants={opposingArmy.combatants}
            onOpenOdds={onOpenOdds}
        />
    );
}

/**
 * The matchups of the units that survive in a game.
 *
 * @param {object} props
 * @param {string} props.gameId
 * @param {(request: import('core/damage/setup').OddsRequest) => void} props.onOpenOdds
 * @param {() => void} props.onBack
 */
export function GameMatchupsScreen({gameId, onOpenOdds, onBack}) {
    return (
        <RecordLoader recordId={gameId} noun="game" onBack={onBack}>
            {({body: game}) => (
                <Screen>
                    <ScreenHeader title="Matchups" onBack={onBack} />
                    <GameMatchups game={game} onOpenOdds={onOpenOdds} />
                </Screen>
            )}
        </RecordLoader>
    );
}
