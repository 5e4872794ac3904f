import times from 'lodash/times.js';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, CardItem, ChoiceItem, Field, Stepper, Text} from 'app/components';
import {useHaptics} from 'app/hooks';
import {SPACING} from 'app/theme';
import {
    adjustPoints,
    countCardSlots,
    countRemovablePoints,
    editGameSetup,
    formatPointsChange,
    getExtraTacticPoints,
    getTacticRules,
    listAchievedRounds,
    listCardStages,
    recordTactic,
} from 'core/games';
import {CardChoiceSheet} from '../../CardChoiceSheet';
import {RoundTacticItem} from '../RoundTacticItem';
import {SeizedNotice} from './SeizedNotice';

/** @typedef {{tracker: import('../useTracker').Tracker, round: number, side: import('core/games/sides').Side}} TurnProps */

/**
 * What a row scores, or would score.
 *
 * @param {{points: number, isScored: boolean}} props
 */
export function PointsText({points, isScored}) {
    return (
        <Text variant="number" color={isScored ? 'accent' : 'textTertiary'}>
            {formatPointsChange(points)}
        </Text>
    );
}

function CardStageItem({tracker: {state, dispatch}, card, slot}) {
    const triggerHaptic = useHaptics();
    const stages = listCardStages(state, slot);
    const stage = stages.find(({isEditable}) => isEditable);

    if (!stage) {
        const detail =
            listAchievedRounds(state, slot).length >= stages.length
                ? 'Every stage is complete'
                : 'Not available this turn';
        return <CardItem title={card.name} titleColor="textTertiary" detail={detail} />;
    }

    const isAchieved = stage.status === 'achieved';

    function toggleStage() {
        if (!isAchieved) {
            triggerHaptic('success');
        }
        dispatch(recordTactic, {...slot, outcome: isAchieved ? 'cleared' : 'achieved'});
    }

    return (
        <ChoiceItem
            isMultiple
            title={stage.name}
            detail={`${card.name} · ${stage.stage}${stage.status === 'failed' ? ' · Failed' : ''}`}
            trailing={
                <PointsText
                    points={isAchieved ? stage.points : getTacticRules(state.game).pointsPerTactic}
                    isScored={isAchieved}
                />
            }
            isSelected={isAchieved}
            onPress={toggleStage}
        />
    );
}

/**
 * The tactics that a side can score in one turn, as one tap each.
 *
 * @param {TurnProps} props
 */
export function TurnTactics({tracker, round, side}) {
    const [isChoosingCards, setIsChoosingCards] = useState(false);
    const {game, rounds} = tracker.state;
    const {seizingSide, turns} = rounds[round - 1];
    const cards = times(countCardSlots(game), (slotIndex) => game.armies[side].cards[slotIndex]);
    const isSeizing = seizingSide === side;
    const isMandatory = getTacticRules(game).isCompletionMandatory && !isSeizing;

    return (
        <Field label={isMandatory ? 'Battle tactics · must score if met' : 'Battle tactics'}>
            {isSeizing && <SeizedNotice />}
            {(!isSeizing || turns[side].attemptsBySlot.size > 0) && (
                <Card>
                    {cards.length === 0 && <RoundTacticItem tracker={tracker} slot={{side, round, slotIndex: 0}} />}
                    {cards.map(
                        (card, slotIndex) =>
                            card && (
                                <CardStageItem
                                    key={card.id}
                                    tracker={tracker}
                                    card={card}
                                    slot={{side, round, slotIndex}}
                                />
                            ),
                    )}
                    {!cards.every(Boolean) && (
                        <CardItem
                            title="Choose cards"
                            titleColor="accent"
                            icon={Plus}
                            iconColor="accent"
                            onPress={() => setIsChoosingCards(true)}
                        />
                    )}
                </Card>
            )}
            {isChoosingCards && (
                <CardChoiceSheet
                    setup={game}
                    side={side}
                    onChange={(updateSetup) => tracker.dispatch(editGameSetup, updateSetup)}
                    onClose={() => setIsChoosingCards(false)}
                />
            )}
        </Field>
    );
}

/**
 * Steppers for one turn's recorded objective points, and for its tactic points beyond those of its tactics.
 *
 * @param {TurnProps & {label: string}} props
 */
export function TurnSteppers({label, tracker: {state, dispatch}, round, side}) {
    const turn = state.rounds[round - 1].turns[side];

    function renderStepper(category, stepperLabel, value) {
        return (
            <Card style={styles.stepper}>
                <Stepper
                    label={stepperLabel}
                    accessibilityLabel={`${stepperLabel} in round ${round}`}
                    value={value}
                    min={value - countRemovablePoints(state, {side, round}, category)}
                    onChange={(_, delta) => dispatch(adjustPoints, {side, round, category, delta})}
                />
            </Card>
        );
    }

    return (
        <Field label={label}>
            <View style={styles.steppers}>
                {renderStepper('objectivePoints', 'Objective VP', turn.objectivePoints)}
                {renderStepper('tacticPoints', 'Extra tactic VP', getExtraTacticPoints(turn))}
            </View>
        </Field>
    );
}

const styles = StyleSheet.create({
    steppers: {flexDirection: 'row', gap: SPACING.gap},
    stepper: {flex: 1},
});
