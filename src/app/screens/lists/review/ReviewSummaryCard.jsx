import {formatRulesVersion} from 'core/rules';
import {formatCount} from 'core/text';
import {BadgeRow, Card, CardItem, FactionEmblem, Span} from 'app/components';
import {ValidityBadge} from 'app/components/lists/ValidityBadge';
import {useFaction, useRulesManifest} from 'app/hooks';
import {useTextFit} from 'app/hooks/useTextFit';
import {Comparison} from '../Comparison';

function TotalChange({difference}) {
    if (difference === 0) {
        return 'Your total is unchanged.';
    }
    return (
        <>
            Your list costs{' '}
            <Span color={difference > 0 ? 'danger' : 'success'} font="semiBold">
                {formatCount(Math.abs(difference), 'point')} {difference > 0 ? 'more' : 'less'}
            </Span>
            .
        </>
    );
}

/** Two snapshots of one month have the same version label. */
function getTotalLabels(previousPublishedAt, publishedAt) {
    const labels = [previousPublishedAt, publishedAt].map((date) => `Data ${formatRulesVersion(date)}`);
    return labels[0] === labels[1] ? ['Before', 'Now'] : labels;
}

/**
 * A list's validity and its total before and after new rules.
 *
 * @param {object} props
 * @param {import('core/armyLists/resolveList').ResolvedList} props.resolvedList
 * @param {import('core/armyLists/validation/violation').Violation[]} props.violations
 * @param {number} props.previousTotalPoints
 */
export function ReviewSummaryCard({resolvedList, violations, previousTotalPoints}) {
    const {list, factionName, armyOfRenownName, totalPoints, remainingPoints} = resolvedList;
    const faction = useFaction(list.factionId);
    const [previousLabel, label] = getTotalLabels(list.dataPublishedAt, useRulesManifest().publishedAt);
    const {isNarrow} = useTextFit();
    const badge = <ValidityBadge violationCodes={violations.map(({code}) => code)} />;

    return (
        <Card>
            <CardItem
                leading={<FactionEmblem faction={faction} />}
                title={list.name}
                titleVariant="heading"
                detail={armyOfRenownName ?? factionName}
                trailing={!isNarrow && badge}>
                {isNarrow && <BadgeRow>{badge}</BadgeRow>}
            </CardItem>
            <Comparison
                before={{label: previousLabel, value: previousTotalPoints}}
                after={{label, value: totalPoints, valueColor: remainingPoints < 0 ? 'danger' : 'textPrimary'}}>
                <TotalChange difference={totalPoints - previousTotalPoints} />
            </Comparison>
        </Card>
    );
}
