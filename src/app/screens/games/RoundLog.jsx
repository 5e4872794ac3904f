import Flag from 'lucide-react-native/icons/flag';
import {StyleSheet, View} from 'react-native';
import {Card, CardItem, FactionEmblem, Icon, Section, Text} from 'app/components';
import {useGameFactions} from 'app/hooks/useGameFactions';
import {describeTurn, formatPointsChange, getSideName, getTurnOrder, getTurnPoints} from 'core/games';
import {joinDetails} from 'core/text';

const EMBLEM_WIDTH = 26;

function TurnOrderItem({game, roundState, onPress}) {
    const {round, prioritySide, seizingSide, isDoubleTurn, underdog} = roundState;
    const doubleTurnText = seizingSide ? 'Seized the initiative' : 'Double turn';

    return (
        <CardItem
            title={prioritySide ? `${getSideName(game, prioritySide)} had priority` : 'No turn order recorded'}
            titleVariant="label"
            detail={joinDetails([
                isDoubleTurn && doubleTurnText,
                underdog && `Underdog: ${getSideName(game, underdog)}`,
            ])}
            leading={
                <View style={styles.icon}>
                    <Icon source={Flag} size={18} />
                </View>
            }
            accessibilityHint={onPress && `Changes the turn order of round ${round}`}
            hasChevron={Boolean(onPress)}
            onPress={onPress}
        />
    );
}

/**
 * One round's turns in order, with where their points came from. With the callbacks, its rows open corrections.
 *
 * @param {object} props
 * @param {import('core/games/state').GameState} props.state
 * @param {import('core/games/state').RoundState} props.roundState
 * @param {(side: import('core/games/sides').Side) => void} [props.onCorrectTurn]
 * @param {() => void} [props.onCorrectTurnOrder]
 */
export function RoundLog({state, roundState, onCorrectTurn, onCorrectTurnOrder}) {
    const {game} = state;
    const {round, turns, endScores, prioritySide} = roundState;
    const factions = useGameFactions(game);

    return (
        <Section title={`Round ${round}`} caption={`${endScores.me}–${endScores.opponent}`}>
            <Card>
                {Boolean(game.season || prioritySide) && (
                    <TurnOrderItem
                        game={game}
                        roundState={roundState}
                        onPress={game.season ? onCorrectTurnOrder : undefined}
                    />
                )}
                {getTurnOrder(roundState).map((side) => {
                    const name = getSideName(game, side);
                    const detail = describeTurn(state, round, side).join('\n') || 'Nothing scored';
                    return (
                        <CardItem
                            key={side}
                            title={name}
                            detail={detail}
                            aria-label={`Round ${round}, ${name}: ${detail}`}
                            leading={<FactionEmblem faction={factions[side]} width={EMBLEM_WIDTH} />}
                            trailing={
                                <Text variant="figureSmall">{formatPointsChange(getTurnPoints(turns[side]))}</Text>
                            }
                            hasChevron={Boolean(onCorrectTurn)}
                            onPress={onCorrectTurn && (() => onCorrectTurn(side))}
                        />
                    );
                })}
            </Card>
        </Section>
    );
}

const styles = StyleSheet.create({
    icon: {width: EMBLEM_WIDTH, alignItems: 'center'},
});
