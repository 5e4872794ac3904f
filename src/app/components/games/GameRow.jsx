import {format} from 'date-fns/format';
import Play from 'lucide-react-native/icons/play';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {FactionEmblem, Icon, Row, Span, Text, Touchable} from 'app/components';
import {RecordSyncBadge} from 'app/components/sync/RecordSyncBadge';
import {useFaction} from 'app/hooks';
import {useTextFit} from 'app/hooks/useTextFit';
import {SPACING} from 'app/theme';
import {joinDetails} from 'core/text';
import {RESULT_LABELS, ResultMarker} from './ResultMarker';

/**
 * One game of a history, as a row of a `Card` or `CardSlice`. `onPress` and `onLongPress` receive the summary.
 *
 * @type {React.FC<{summary: import('core/games/history').Summary, onPress: Function, onLongPress?: Function}>}
 */
export const GameRow = memo(function GameRowContent({summary, onPress, onLongPress}) {
    const {isNarrow} = useTextFit();
    const myFaction = useFaction(summary.myFactionId);
    const opponentFaction = useFaction(summary.opponentFactionId);
    const detail =
        joinDetails([summary.opponentName, summary.battleplan || summary.eventName]) || `As ${summary.myFaction}`;
    const dateText = format(summary.startedAt, 'd MMM');
    const accessibilityLabel = joinDetails([
        `vs ${summary.opponentFaction}`,
        detail,
        `${summary.me.score}–${summary.opponent.score}`,
        dateText,
        RESULT_LABELS[summary.result] ?? 'In progress',
        summary.conflictOf && 'Other version',
    ]);

    return (
        <Touchable
            aria-label={accessibilityLabel}
            onPress={() => onPress(summary)}
            onLongPress={onLongPress && (() => onLongPress(summary))}
            style={styles.row}>
            <Row gap={1}>
                {!isNarrow && <FactionEmblem faction={myFaction} width={26} />}
                <FactionEmblem faction={opponentFaction} width={34} />
            </Row>
            <View style={styles.names}>
                <Text variant="strong" numberOfLines={2}>
                    {!isNarrow && <Span color="textTertiary">vs </Span>}
                    {summary.opponentFaction}
                </Text>
                <Text variant="caption" color="textSecondary" numberOfLines={1}>
                    {detail}
                </Text>
                <RecordSyncBadge summary={summary} />
            </View>
            <View style={styles.figures}>
                <Text variant="figureSmall">
                    {summary.me.score}
                    <Span color="textTertiary">–{summary.opponent.score}</Span>
                </Text>
                <Text variant="caption" color="textSecondary">
                    {summary.result ? dateText : `Round ${summary.currentRound}`}
                </Text>
            </View>
            {summary.result ? (
                <ResultMarker result={summary.result} />
            ) : (
                <Icon source={Play} size={24} color="accent" />
            )}
        </Touchable>
    );
});

const styles = StyleSheet.create({
    row: {
        minHeight: 64,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.gap,
        paddingLeft: SPACING.gap,
        paddingRight: SPACING.card,
        paddingVertical: SPACING.gap,
    },
    names: {flex: 1, gap: 3},
    figures: {alignItems: 'flex-end', marginTop: -5},
});
