import {format} from 'date-fns/format';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {FactionEmblem, Row, Span, StatusBadge, Text, Touchable} from 'app/components';
import {RecordSyncBadge} from 'app/components/sync/RecordSyncBadge';
import {useFaction} from 'app/hooks';
import {SPACING} from 'app/theme';
import {joinDetails} from 'core/text';
import {ResultMarker} from './ResultMarker';

/**
 * One game of a history, as a row of a `Card` or `CardSlice`. `onPress` and `onLongPress` receive the summary.
 *
 * @type {React.FC<{summary: import('core/games/history').Summary, onPress: Function, onLongPress?: Function}>}
 */
export const GameRow = memo(function GameRowContent({summary, onPress, onLongPress}) {
    const myFaction = useFaction(summary.myFactionId);
    const opponentFaction = useFaction(summary.opponentFactionId);
    const detail = joinDetails([summary.opponentName, summary.battleplan || summary.eventName]);

    return (
        <Touchable
            onPress={() => onPress(summary)}
            onLongPress={onLongPress && (() => onLongPress(summary))}
            style={styles.row}>
            <Row gap={1}>
                <FactionEmblem faction={myFaction} width={26} />
                <FactionEmblem faction={opponentFaction} width={34} />
            </Row>
            <View style={styles.names}>
                <Text variant="strong" numberOfLines={2}>
                    <Span color="textTertiary">vs </Span>
                    {summary.opponentFaction}
                </Text>
                <Text variant="caption" color="textSecondary" numberOfLines={1}>
                    {detail || `With ${summary.myFaction}`}
                </Text>
                <RecordSyncBadge summary={summary} />
            </View>
            <View style={styles.figures}>
                <Text variant="figureSmall">
                    {summary.me.score}
                    <Span color="textTertiary">–{summary.opponent.score}</Span>
                </Text>
                <Text variant="caption" color="textSecondary">
                    {format(summary.startedAt, 'd MMM')}
                </Text>
            </View>
            {summary.result ? (
                <ResultMarker result={summary.result} />
            ) : (
                <View>
                    <StatusBadge label={`R${summary.currentRound}`} tone="accent" />
                </View>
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
