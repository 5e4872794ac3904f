import ChevronDown from 'lucide-react-native/icons/chevron-down';
import sumBy from 'lodash/sumBy.js';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, OptionSheet, Span, Text, Touchable} from 'app/components';
import {useTextFit} from 'app/hooks/useTextFit';
import {SPACING, TARGET_SIZE} from 'app/theme';
import {formatCount, joinDetails} from 'core/text';

/** @typedef {import('core/statistics/scoring').ScoringGroup} ScoringGroup */

/**
 * The scoring groups, and the one whose averages are shown.
 *
 * @typedef {{groups: ScoringGroup[], group: ScoringGroup, onSelect: (maxScore: number | null) => void}} ScoringChoice
 */

function describeMaxScore({maxScore}) {
    return maxScore === null ? 'No maximum score' : `Out of ${maxScore} VP`;
}

/**
 * The last row of the card of averages, which says which games they cover and offers the other groups.
 *
 * @param {ScoringChoice} props
 */
export function ScoringGroupSelector({groups, group, onSelect}) {
    const [isOpen, setIsOpen] = useState(false);
    const {isNarrow} = useTextFit();
    const coverage = `${group.gameIds.length} of ${sumBy(groups, ({gameIds}) => gameIds.length)} games`;

    return (
        <>
            <Touchable
                aria-label={`Averages for ${group.name}, ${coverage}`}
                onPress={() => setIsOpen(true)}
                style={styles.row}>
                <Text variant="caption" color="textSecondary" align="center" style={styles.text}>
                    <Span color="accent" font="semiBold">
                        {group.name}
                    </Span>
                    {isNarrow ? '\n' : ' · '}
                    {coverage}
                </Text>
                <Icon source={ChevronDown} size={16} />
            </Touchable>
            {isOpen && (
                <OptionSheet
                    title="Averages for"
                    subtitle="Different maximum scores are kept apart"
                    options={groups.map((option) => ({
                        value: option.maxScore,
                        label: option.name,
                        detail: joinDetails([describeMaxScore(option), formatCount(option.gameIds.length, 'game')]),
                    }))}
                    value={group.maxScore}
                    onSelect={onSelect}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: TARGET_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        paddingHorizontal: SPACING.card,
        paddingVertical: 4,
    },
    text: {flexShrink: 1},
});
