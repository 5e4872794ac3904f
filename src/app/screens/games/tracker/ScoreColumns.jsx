import times from 'lodash/times.js';
import Dices from 'lucide-react-native/icons/dices';
import Flame from 'lucide-react-native/icons/flame';
import {memo} from 'react';
import {View} from 'react-native';
import {Card, Icon, Row, Span, Stepper, Text, Touchable} from 'app/components';
import {createThemedStyles, SPACING, TARGET_SIZE} from 'app/theme';
import {adjustPoints, countCardSlots, countRemovablePoints, getResources, SIDES, sumPoints} from 'core/games';
import {POSSESSIVES} from '../sideWords';
import {ObjectiveGrid} from './ObjectiveToggles';
import {ResourceStepper} from './ResourceStepper';
import {RoundTacticItem} from './RoundTacticItem';
import {TacticCard} from './TacticCard';

const TotalStepper = memo(function TotalStepperContent({dispatch, side, category, label, value, min}) {
    return (
        <Stepper
            label={label}
            accessibilityLabel={`${POSSESSIVES[side]} ${label}`}
            value={value}
            min={min}
            onChange={(_, delta) => dispatch(adjustPoints, {side, category, delta})}
            style={useStyles().stepper}
        />
    );
});

const FuryFigure = memo(function FuryFigureContent({icon, label, value}) {
    return (
        <Row gap={4}>
            <Icon source={icon} size={15} color="warning" />
            <Text variant="caption" color="textSecondary">
                {label}{' '}
                <Span color="textPrimary" font="semiBold">
                    {value}
                </Span>
            </Text>
        </Row>
    );
});

function FuryRow({tracker: {state, openSheet}, side}) {
    const styles = useStyles();
    const {furyLevel, rageDice} = getResources(state, side);

    // The starting levels depend on who attacks.
    if (!state.game.attacker) {
        return (
            <Touchable
                aria-label={`${POSSESSIVES[side]} fury: Set up fury`}
                onPress={() => openSheet('fury')}
                style={styles.fury}>
                <Text variant="label" color="accent">
                    Set up fury
                </Text>
            </Touchable>
        );
    }

    return (
        <Touchable
            aria-label={`${POSSESSIVES[side]} fury level: ${furyLevel}, rage dice: ${rageDice}`}
            onPress={() => openSheet('fury')}
            style={styles.fury}>
            <FuryFigure icon={Flame} label="Fury" value={furyLevel} />
            <FuryFigure icon={Dices} label="Rage" value={rageDice} />
        </Touchable>
    );
}

function CardPair({highlightedSide, renderRows}) {
    const styles = useStyles();

    return (
        <View style={styles.pair}>
            {SIDES.map((side) => (
                <Card key={side} style={[styles.column, side === highlightedSide && styles.highlighted]}>
                    {renderRows(side)}
                </Card>
            ))}
        </View>
    );
}

/**
 * The Score view: points, objectives, resources and tactics, in one column for each side.
 *
 * @param {{tracker: import('./useTracker').Tracker}} props
 */
export function ScoreColumns({tracker}) {
    const styles = useStyles();
    const {state, dispatch} = tracker;
    const {game, activeSide} = state;
    const slotCount = countCardSlots(game);

    function renderTotal(side, category, label) {
        const totalPoints = sumPoints(state, side, category);
        return (
            <TotalStepper
                key={category}
                dispatch={dispatch}
                side={side}
                category={category}
                label={label}
                value={totalPoints}
                min={totalPoints - countRemovablePoints(state, {side, round: game.currentRound}, category)}
            />
        );
    }

    return (
        <View style={styles.columns}>
            <CardPair
                highlightedSide={activeSide}
                renderRows={(side) => [
                    renderTotal(side, 'objectivePoints', 'Objective VP'),
                    <ObjectiveGrid key="objectives" tracker={tracker} side={side} />,
                    <ResourceStepper
                        key="commands"
                        dispatch={dispatch}
                        value={getResources(state, side).commandPoints}
                        side={side}
                        resource="commandPoints"
                        label="Command pts"
                        style={styles.stepper}
                    />,
                    game.season?.furyRules && <FuryRow key="fury" tracker={tracker} side={side} />,
                ]}
            />
            {times(slotCount, (slotIndex) => (
                <CardPair
                    key={slotIndex}
                    renderRows={(side) => (
                        <TacticCard tracker={tracker} slot={{side, slotIndex, round: game.currentRound}} />
                    )}
                />
            ))}
            <CardPair
                renderRows={(side) => [
                    renderTotal(side, 'tacticPoints', 'Tactic VP'),
                    slotCount === 0 && (
                        <RoundTacticItem
                            key="tactic"
                            tracker={tracker}
                            slot={{side, slotIndex: 0, round: game.currentRound}}
                        />
                    ),
                ]}
            />
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    columns: {flexGrow: 1, gap: 6},
    pair: {flexGrow: 1, flexDirection: 'row', gap: SPACING.gap},
    column: {flex: 1},
    highlighted: {borderColor: colors.accent},
    stepper: {flexGrow: 1, minHeight: 50, paddingVertical: 3},
    fury: {
        minHeight: TARGET_SIZE,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        justifyContent: 'space-evenly',
    },
}));
