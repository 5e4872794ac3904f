import chunk from 'lodash/chunk.js';
import countBy from 'lodash/countBy.js';
import {memo} from 'react';
import {View} from 'react-native';
import {Text, Touchable} from 'app/components';
import {useElementSize, useHaptics} from 'app/hooks';
import {createThemedStyles, TARGET_SIZE} from 'app/theme';
import {CONTROL_LABELS, getObjectiveControl, listObjectives, toggleObjective} from 'core/games';
import {joinDetails} from 'core/text';
import {POSSESSIVES} from '../sideWords';

const CIRCLE_SIZE = 32;
const DEFAULT_ROW_CAPACITY = 4;
const TEXT_COLORS_BY_CONTROL = {none: 'textSecondary', held: 'onActionFill', contested: 'warning'};

function abbreviateObjective({index, name, isNamed}) {
    return isNamed
        ? name
              .split(' ', 2)
              .map((word) => word[0].toUpperCase())
              .join('')
        : String(index + 1);
}

const ObjectiveToggle = memo(function ObjectiveToggleContent({dispatch, side, control, ...objective}) {
    const styles = useStyles();
    const triggerHaptic = useHaptics();

    function handlePress() {
        triggerHaptic('light');
        dispatch(toggleObjective, {side, index: objective.index});
    }

    return (
        <Touchable
            aria-label={`${POSSESSIVES[side]} side, ${objective.name}: ${CONTROL_LABELS[control]}`}
            onPress={handlePress}
            style={styles.target}>
            <View style={[styles.circle, styles[control]]}>
                <Text
                    variant={objective.isNamed ? 'badge' : 'strong'}
                    color={TEXT_COLORS_BY_CONTROL[control]}
                    maxFontSizeMultiplier={1.2}>
                    {abbreviateObjective(objective)}
                </Text>
            </View>
        </Touchable>
    );
});

/**
 * One side's objective toggles, in even rows. Where there is room, a caption counts the held and contested ones.
 *
 * @param {{tracker: import('./useTracker').Tracker, side: import('core/games/sides').Side, hasCaption?: boolean}} props
 */
export function ObjectiveGrid({tracker, side, hasCaption = true}) {
    const styles = useStyles();
    const [size, sizeProps] = useElementSize();
    const {game} = tracker.state;
    const objectives = listObjectives(game, game.currentRound);
    const rowCount = Math.ceil(
        objectives.length / (size ? Math.floor(size.width / TARGET_SIZE) : DEFAULT_ROW_CAPACITY),
    );
    const {held = 0, contested} = countBy(objectives, ({index}) => getObjectiveControl(tracker.state, side, index));
    const hasRoomForCaption = rowCount === 1 || !game.season?.furyRules;

    return (
        <View {...sizeProps} style={styles.grid}>
            {chunk(objectives, Math.ceil(objectives.length / rowCount)).map((row, rowIndex) => (
                <View key={rowIndex} style={styles.row}>
                    {row.map((objective) => (
                        <ObjectiveToggle
                            key={objective.index}
                            {...objective}
                            side={side}
                            control={getObjectiveControl(tracker.state, side, objective.index)}
                            dispatch={tracker.dispatch}
                        />
                    ))}
                </View>
            ))}
            {hasCaption && hasRoomForCaption && (
                <Text variant="micro" color="textSecondary" align="center" style={styles.caption}>
                    {joinDetails([`${held} held`, contested && `${contested} contested`])}
                </Text>
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    grid: {flexGrow: 1, justifyContent: 'center'},
    row: {flexDirection: 'row', justifyContent: 'center'},
    target: {width: TARGET_SIZE, height: TARGET_SIZE, alignItems: 'center', justifyContent: 'center'},
    circle: {
        width: CIRCLE_SIZE,
        height: CIRCLE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: CIRCLE_SIZE / 2,
    },
    none: {borderWidth: 1, borderStyle: 'solid', borderColor: colors.borderStrong},
    held: {backgroundColor: colors.actionFill},
    contested: {
        borderWidth: 2,
        borderStyle: 'dashed',
        borderColor: colors.warning,
        backgroundColor: colors.warningSubtle,
    },
    caption: {marginTop: -2, marginBottom: 4},
}));
