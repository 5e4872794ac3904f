import isEqual from 'lodash/isEqual.js';
import Flag from 'lucide-react-native/icons/flag';
import Swords from 'lucide-react-native/icons/swords';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {memo} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {FactionPanel, Icon, Row, Text, Touchable} from 'app/components';
import {useHaptics} from 'app/hooks';
import {useGameFactions} from 'app/hooks/useGameFactions';
import {useTextFit} from 'app/hooks/useTextFit';
import {createThemedStyles} from 'app/theme';
import {calculateReachableScore, getResources, getSideName, setPriority} from 'core/games';
import {joinDetails} from 'core/text';
import {PanelPair, ScoreFigure, ScorePanel} from '../ScorePanels';
import {POSSESSIVES} from '../sideWords';

/** Season play has more rows, so its panels are shorter unless the display is at least this tall. */
const MIN_HEIGHT_FOR_TALL_SEASON_PANELS = 900;
const SHORT_PANEL_HEIGHT = 152;

function listStatuses({game, current, activeSide}, side) {
    return [
        activeSide === side && {label: `${POSSESSIVES[side]} turn`, icon: Swords, isProminent: true},
        current.underdog === side && {label: 'Underdog', icon: TrendingUp},
        current.prioritySide === side && {
            label: current.seizingSide === side ? 'Seized' : 'Priority',
            icon: Flag,
            isProminent: !game.season,
        },
    ].filter(Boolean);
}

/** The first `labelCount` pills have a label, and the rest only an icon. A single pill has both. */
function StatusPills({statuses, labelCount}) {
    const styles = useStyles();

    return (
        <Row gap={3} style={styles.pills}>
            {statuses.map(({label, icon, isProminent}, index) => {
                const color = isProminent ? 'onEmblemBorder' : 'onFaction';
                const hasLabel = index < labelCount;
                return (
                    <Row
                        key={label}
                        gap={4}
                        style={[styles.pill, hasLabel && styles.labelledPill, isProminent && styles.prominentPill]}>
                        {(!hasLabel || statuses.length < labelCount) && <Icon source={icon} size={12} color={color} />}
                        {hasLabel && (
                            <Text variant="badge" color={color} numberOfLines={1} style={styles.shrink}>
                                {label}
                            </Text>
                        )}
                    </Row>
                );
            })}
        </Row>
    );
}

function CompactPanel({faction, name, score, note, statuses}) {
    const styles = useStyles();

    return (
        <FactionPanel faction={faction} edgeDepth={10} style={styles.compactPanel}>
            <Row gap={4} style={styles.compactRow}>
                <View style={styles.shrink}>
                    <Text variant="strong" color="onFaction" numberOfLines={1}>
                        {name}
                    </Text>
                    {note && (
                        <Text variant="micro" color="onFaction">
                            {note}
                        </Text>
                    )}
                </View>
                <ScoreFigure score={score} variant="display" style={styles.compactScore} />
            </Row>
            <View style={styles.compactRow}>
                <StatusPills statuses={statuses} labelCount={1} />
            </View>
        </FactionPanel>
    );
}

function SummaryPanel({faction, name, score, note, statuses}) {
    const styles = useStyles();
    const {isNarrow} = useTextFit();

    return (
        <FactionPanel faction={faction} edgeDepth={10} style={styles.compactPanel}>
            <Row gap={4} style={[styles.compactRow, styles.summaryRow]}>
                <View style={styles.shrink}>
                    <Text variant="strong" color="onFaction" numberOfLines={1}>
                        {name}
                    </Text>
                    <Text variant="caption" color="onFaction" numberOfLines={1}>
                        {joinDetails([note, !isNarrow && statuses[0]?.label])}
                    </Text>
                </View>
                <ScoreFigure score={score} variant="display" style={styles.compactScore} />
            </Row>
        </FactionPanel>
    );
}

function SidePanelContent({statuses, isSummary, isCompact, isShort, ...panelProps}) {
    if (isSummary) {
        return <SummaryPanel {...panelProps} statuses={statuses} />;
    }
    if (isCompact) {
        return <CompactPanel {...panelProps} statuses={statuses} />;
    }
    return (
        <ScorePanel {...panelProps} minHeight={isShort ? SHORT_PANEL_HEIGHT : undefined}>
            <StatusPills statuses={statuses} labelCount={2} />
        </ScorePanel>
    );
}

/** Compares by value, because `statuses` is derived again after every event. */
const SidePanel = memo(SidePanelContent, isEqual);

function formatPanelNote(state, side, isSummary) {
    if (isSummary) {
        return `${getResources(state, side).commandPoints} CP`;
    }
    const reachableScore = calculateReachableScore(state, side);
    return reachableScore === null ? null : `max ${reachableScore}`;
}

/**
 * Both scores, with whose turn it is, priority and the underdog. A tap gives that side priority.
 *
 * @param {object} props
 * @param {import('./useTracker').Tracker} props.tracker
 * @param {boolean} props.isCompact For a short display.
 * @param {boolean} props.isSummary The smallest panels, which show command points, for a view without their steppers.
 */
export function TrackerPanels({tracker: {state, dispatch, openSheet}, isCompact, isSummary}) {
    const styles = useStyles();
    const {game} = state;
    const factions = useGameFactions(game);
    const triggerHaptic = useHaptics();
    const isShort = useWindowDimensions().height < MIN_HEIGHT_FOR_TALL_SEASON_PANELS && game.season !== null;

    function givePriority(side) {
        if (game.season) {
            openSheet('turnOrder', {round: game.currentRound, initialPrioritySide: side});
        } else {
            triggerHaptic('light');
            dispatch(setPriority, {side});
        }
    }

    function renderPanel(side) {
        const statuses = listStatuses(state, side);
        const panelProps = {
            faction: factions[side],
            name: getSideName(game, side),
            score: state.scores[side],
            note: formatPanelNote(state, side, isSummary),
        };
        return (
            <Touchable
                aria-label={joinDetails([
                    `${POSSESSIVES[side]} score: ${panelProps.score}`,
                    panelProps.note,
                    ...statuses.map(({label}) => label),
                ])}
                accessibilityHint="Gives this side priority"
                onPress={() => givePriority(side)}
                style={styles.target}>
                <SidePanel
                    {...panelProps}
                    statuses={statuses}
                    isSummary={isSummary}
                    isCompact={isCompact}
                    isShort={isShort}
                />
            </Touchable>
        );
    }

    return <PanelPair renderPanel={renderPanel} />;
}

const useStyles = createThemedStyles((colors) => ({
    target: {flexGrow: 1},
    shrink: {flexShrink: 1},
    pills: {minHeight: 22, maxWidth: '100%'},
    pill: {
        minWidth: 22,
        minHeight: 22,
        justifyContent: 'center',
        borderRadius: 11,
        backgroundColor: `${colors.shade}59`,
    },
    labelledPill: {flexShrink: 1, paddingHorizontal: 7},
    prominentPill: {backgroundColor: colors.emblemBorder},
    compactPanel: {flexGrow: 1, minHeight: 72, paddingHorizontal: 11, paddingBottom: 18},
    compactRow: {alignSelf: 'stretch', justifyContent: 'space-between', marginTop: 3},
    summaryRow: {marginTop: 8},
    compactScore: {marginTop: -8, marginBottom: -6, marginRight: -4},
}));
