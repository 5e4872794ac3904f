import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {memo} from 'react';
import {View} from 'react-native';
import {describeValidity} from 'core/armyLists';
import {BadgeRow, FactionEmblem, StatusBadge, Text, Touchable} from 'app/components';
import {RecordSyncBadge} from 'app/components/sync/RecordSyncBadge';
import {useFaction} from 'app/hooks';
import {createThemedStyles, SPACING} from 'app/theme';
import {ValidityBadge} from './ValidityBadge';

/** @typedef {import('core/armyLists/summary').ListSummary & import('infra/storage/recordSummarizer').RecordSummary} Summary */

/** A list whose army left the rules keeps its points, and its validity badge says what happened. */
function hasChangedPoints({needsReview, violationCodes}) {
    return needsReview && !violationCodes.includes('removedArmy');
}

function describeList(summary) {
    const parts = [
        summary.name,
        summary.armyOfRenownName ?? summary.factionName,
        `${summary.totalPoints} of ${summary.pointsLimit} points`,
        describeValidity(summary.violationCodes),
        hasChangedPoints(summary) && 'Points changed',
        summary.conflictOf && 'Other version',
    ];
    return parts.filter(Boolean).join(', ');
}

/**
 * A saved list as a card row: its emblem, name, army, points and badges.
 *
 * @type {React.FC<{
 *     summary: Summary,
 *     onPress: (summary: Summary) => void,
 *     onLongPress?: (summary: Summary) => void,
 *     isSelected?: boolean,
 * }>}
 */
export const ListRow = memo(function ListRowContent({summary, onPress, onLongPress, isSelected}) {
    const styles = useStyles();
    const faction = useFaction(summary.factionId);

    return (
        <Touchable
            aria-label={describeList(summary)}
            aria-selected={isSelected}
            onPress={() => onPress(summary)}
            onLongPress={onLongPress && (() => onLongPress(summary))}
            style={[styles.row, isSelected && styles.selected]}>
            <FactionEmblem faction={faction} width={44} />
            <View style={styles.lines}>
                <View style={styles.titleLine}>
                    <Text variant="heading" numberOfLines={2} style={styles.name}>
                        {summary.name}
                    </Text>
                    <View style={styles.points}>
                        <Text
                            variant="figureSmall"
                            color={summary.totalPoints > summary.pointsLimit ? 'danger' : 'textPrimary'}>
                            {summary.totalPoints}
                        </Text>
                        <Text variant="caption" color="textSecondary">
                            / {summary.pointsLimit}
                        </Text>
                    </View>
                </View>
                <View style={styles.detailLine}>
                    <Text variant="caption" color="textSecondary" style={styles.army}>
                        {summary.armyOfRenownName ?? summary.factionName}
                    </Text>
                    <BadgeRow style={styles.badges}>
                        <RecordSyncBadge summary={summary} />
                        {summary.hasLegends && <StatusBadge label="Legends" />}
                        {hasChangedPoints(summary) && (
                            <StatusBadge label="Points changed" tone="accent" icon={RefreshCw} />
                        )}
                        <ValidityBadge violationCodes={summary.violationCodes} />
                    </BadgeRow>
                </View>
            </View>
        </Touchable>
    );
});

const useStyles = createThemedStyles((colors) => ({
    row: {
        minHeight: 76,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.card,
        paddingHorizontal: SPACING.card,
        paddingVertical: 10,
    },
    selected: {backgroundColor: colors.accentSubtle},
    lines: {flex: 1, gap: 2},
    titleLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.gap},
    // With large text the points wrap beneath the name, instead of squeezing it.
    name: {flexGrow: 1, flexBasis: '55%'},
    points: {flexDirection: 'row', alignItems: 'baseline', gap: 3},
    detailLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4},
    army: {flexGrow: 1, flexShrink: 1},
    badges: {maxWidth: '100%'},
}));
