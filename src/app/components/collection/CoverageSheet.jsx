import groupBy from 'lodash/groupBy.js';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import {createMissingItems} from 'core/collection';
import {formatCount, joinDetails} from 'core/text';
import {BottomSheet, Button, Card, CardItem, FigureRow, Icon, Section, showToast, StatusBadge} from 'app/components';
import {useCollectionActions} from 'app/hooks/useCollection';
import {usePremium, useRequirePremium} from 'app/hooks/usePremium';

const SECTIONS = [
    {status: 'missing', title: 'Missing', color: 'warning'},
    {status: 'unfinished', title: 'Not yet battle-ready', color: 'stageAssembled'},
    {status: 'battleReady', title: 'Battle-ready', color: 'stageBattleReady'},
];

function getUnitStatus({missingCount, unfinishedCount}) {
    if (missingCount > 0) {
        return 'missing';
    }
    return unfinishedCount > 0 ? 'unfinished' : 'battleReady';
}

function UnitCoverageItem({unit}) {
    const {name, requiredCount, battleReadyCount, unfinishedCount, missingCount} = unit;
    switch (getUnitStatus(unit)) {
        case 'missing':
            return (
                <CardItem
                    title={name}
                    detail={joinDetails([
                        `Own ${requiredCount - missingCount} of ${requiredCount}`,
                        unfinishedCount > 0 && `${unfinishedCount} to finish`,
                    ])}
                    trailing={<StatusBadge label={`${missingCount} missing`} tone="warning" />}
                />
            );
        case 'unfinished':
            return (
                <CardItem
                    title={name}
                    detail={`${battleReadyCount} of ${requiredCount} battle-ready`}
                    trailing={<StatusBadge label={`${unfinishedCount} to finish`} />}
                />
            );
        default:
            return (
                <CardItem
                    title={name}
                    detail={formatCount(requiredCount, 'miniature')}
                    trailing={<Icon source={Check} color="accent" />}
                />
            );
    }
}

/**
 * Shows which of a list's miniatures are missing or unfinished, and adds the missing ones to the collection.
 *
 * @param {object} props
 * @param {import('core/armyLists/resolveList').ResolvedList} props.resolvedList
 * @param {import('core/collection/coverage').ListCoverage} props.coverage
 * @param {() => void} props.onClose
 */
export function CoverageSheet({resolvedList, coverage, onClose}) {
    const {addItems, deleteItems} = useCollectionActions();
    const {isPremium} = usePremium();
    const requirePremium = useRequirePremium();
    const {units, battleReadyCount, unfinishedCount, missingCount} = coverage;
    const unitsByStatus = groupBy(units, getUnitStatus);

    function addMissingItems() {
        onClose();
        const ids = addItems(createMissingItems(resolvedList, coverage));
        showToast(`Added ${formatCount(missingCount, 'miniature')} on sprue`, {
            actionLabel: 'Undo',
            onAction: () => deleteItems(ids),
        });
    }

    return (
        <BottomSheet
            title="Your miniatures"
            subtitle={resolvedList.list.name}
            onClose={onClose}
            footer={
                missingCount > 0 && (
                    <Button
                        label="Add missing to collection"
                        icon={isPremium ? Plus : Lock}
                        flex={1}
                        onPress={() => requirePremium(addMissingItems)}
                    />
                )
            }>
            <Card>
                <FigureRow
                    figures={[
                        {value: battleReadyCount, label: 'battle-ready', color: 'accent'},
                        {value: unfinishedCount, label: 'to finish'},
                        {value: missingCount, label: 'missing', color: missingCount > 0 ? 'warning' : 'textPrimary'},
                    ]}
                />
            </Card>
            {SECTIONS.filter(({status}) => unitsByStatus[status]).map(({status, title, color}) => (
                <Section key={status} title={title} color={color}>
                    <Card>
                        {unitsByStatus[status].map((unit) => (
                            <UnitCoverageItem key={unit.name} unit={unit} />
                        ))}
                    </Card>
                </Section>
            ))}
        </BottomSheet>
    );
}
