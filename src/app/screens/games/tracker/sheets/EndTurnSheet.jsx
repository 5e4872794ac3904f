import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {BottomSheet, Button, Card, ChoiceItem, FactionEmblem, Field, Row, Stepper, Text} from 'app/components';
import {useHaptics} from 'app/hooks';
import {useGameFactions} from 'app/hooks/useGameFactions';
import {
    endTurn,
    formatPointsChange,
    getOtherSide,
    getSideName,
    getTurnPoints,
    proposeScoring,
    sumScoringLines,
} from 'core/games';
import {joinDetails} from 'core/text';
import {POSSESSIVES} from '../../sideWords';
import {ObjectiveGrid} from '../ObjectiveToggles';
import {PointsText, TurnSteppers, TurnTactics} from './TurnControls';

function ObjectiveRows({tracker, firstSide}) {
    const {game} = tracker.state;
    const factions = useGameFactions(game);

    return (
        <Field label="Objectives held">
            <Card>
                {[firstSide, getOtherSide(firstSide)].map((side) => (
                    <Row key={side} gap={0}>
                        <View style={styles.holder}>
                            <FactionEmblem faction={factions[side]} width={22} />
                            <Text variant="micro" color="textSecondary">
                                {side === 'me' ? 'You' : 'Them'}
                            </Text>
                        </View>
                        <View style={styles.toggles}>
                            <ObjectiveGrid tracker={tracker} side={side} hasCaption={false} />
                        </View>
                    </Row>
                ))}
            </Card>
            {game.battleplanRules?.note ? (
                <Text variant="caption" color="textSecondary">
                    {game.battleplanRules.note}
                </Text>
            ) : null}
        </Field>
    );
}

function ConditionItem({game, line: {side, condition, count, maxCount}, onChangeCount}) {
    if (maxCount > 1) {
        return (
            <Stepper
                label={`${condition.label}: ${condition.points} VP`}
                value={count}
                max={maxCount}
                onChange={onChangeCount}
            />
        );
    }
    return (
        <ChoiceItem
            isMultiple
            title={condition.label}
            detail={condition.isAtBattleEnd && getSideName(game, side)}
            trailing={<PointsText points={condition.points} isScored={count > 0} />}
            isSelected={count > 0}
            onPress={() => onChangeCount(1 - count)}
        />
    );
}

/**
 * Scores a turn: it proposes the conditions that follow from objective control, and offers the rest as one tap each.
 *
 * @param {import('./TrackerSheet').TrackerSheetProps & {round: number, side: import('core/games/sides').Side}} props
 */
export function EndTurnSheet({tracker, round, side, onClose}) {
    const triggerHaptic = useHaptics();
    const [countsByKey, setCountsByKey] = useState(() => new Map());
    const {state, dispatch, openSheet} = tracker;
    const {game, current} = state;

    // Another device can end the turn while the sheet is open.
    if (current.round !== round || state.activeSide !== side) {
        return null;
    }

    const lines = proposeScoring(state, countsByKey);
    const turnPoints = getTurnPoints(current.turns[side]) + sumScoringLines(game, lines, side);

    function confirmTurn() {
        triggerHaptic('medium');
        dispatch(endTurn, {side, countsByKey});
        if (current.turns[getOtherSide(side)].isEnded && state.rounds[round]?.firstSide === null) {
            openSheet('turnOrder', {round: round + 1});
        } else {
            onClose();
        }
    }

    return (
        <BottomSheet
            title={`Score ${POSSESSIVES[side].toLowerCase()} turn`}
            subtitle={joinDetails([`Round ${round}`, game.battleplan])}
            footer={
                <Button
                    label={`End turn · ${formatPointsChange(turnPoints)} VP`}
                    icon={Check}
                    flex={1}
                    onPress={confirmTurn}
                />
            }
            onClose={onClose}>
            <ObjectiveRows tracker={tracker} firstSide={side} />
            {lines.length > 0 && (
                <Field label={`Battleplan · up to ${game.battleplanRules.maxPointsPerTurn} VP`}>
                    <Card>
                        {lines.map((line) => (
                            <ConditionItem
                                key={line.key}
                                game={game}
                                line={line}
                                onChangeCount={(count) =>
                                    setCountsByKey((counts) => new Map(counts).set(line.key, count))
                                }
                            />
                        ))}
                    </Card>
                </Field>
            )}
            <TurnTactics tracker={tracker} round={round} side={side} />
            <TurnSteppers
                label={lines.length > 0 ? 'Twists and house rules' : 'Points this turn'}
                tracker={tracker}
                round={round}
                side={side}
            />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    holder: {minWidth: 48, alignItems: 'center', paddingVertical: 4},
    toggles: {flex: 1},
});
