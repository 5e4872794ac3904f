import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import {memo, useMemo} from 'react';
import {SectionList, StyleSheet} from 'react-native';
import {
    CardItem,
    CardSlice,
    FilterChip,
    Icon,
    IconButton,
    Notice,
    SCROLL_PROPS,
    SectionHeader,
    StatusBadge,
} from 'app/components';
import {useHaptics, useServices} from 'app/hooks';
import {SPACING} from 'app/theme';
import {addUnit, removeUnits, setUnitSize} from 'core/armyLists';
import {formatRosterName} from 'core/games';
import {groupArmyWarscrolls} from 'core/rules';
import {formatCount, joinDetails} from 'core/text';

/** @typedef {import('core/armyLists/resolveUnits').ResolvedUnit} ResolvedUnit */
/** @typedef {import('core/ports/apiSchema').ArmyList} ArmyList */
/** @typedef {(editList: (list: ArmyList) => ArmyList) => void} EditUnits */

function UnitList({sections, renderRow, emptyTitle}) {
    return (
        <SectionList
            {...SCROLL_PROPS}
            stickySectionHeadersEnabled={false}
            initialNumToRender={16}
            sections={sections.filter(({data}) => data.length > 0)}
            renderSectionHeader={({section}) => (section.title ? <SectionHeader title={section.title} /> : null)}
            renderItem={({item, index, section}) => (
                <CardSlice isFirst={index === 0} isLast={index === section.data.length - 1}>
                    {renderRow(item)}
                </CardSlice>
            )}
            ListEmptyComponent={<Notice title={emptyTitle} />}
            contentContainerStyle={styles.content}
        />
    );
}

const OfferedUnitRow = memo(function OfferedUnitRowContent({armyUnit, copyCount, onEdit}) {
    const {environment} = useServices();
    const triggerHaptic = useHaptics();
    const {name, unitSizeMin, points, isUnique, isLegends} = armyUnit;
    const isAtLimit = Boolean(isUnique) && copyCount > 0;

    function handleAdd() {
        triggerHaptic('light');
        onEdit((list) => addUnit(list, armyUnit, {role: 'unassigned'}, environment));
    }

    return (
        <CardItem
            aria-label={`Add ${name}${copyCount > 0 ? `, ${copyCount} picked` : ''}`}
            title={name}
            detail={joinDetails([
                formatCount(unitSizeMin, 'model'),
                `${points} pts`,
                isUnique && 'Unique',
                isLegends && 'Legends',
            ])}
            trailing={
                <>
                    {copyCount > 0 && <StatusBadge label={`×${copyCount}`} tone="accent" />}
                    <Icon source={isAtLimit ? Check : Plus} color={isAtLimit ? 'textTertiary' : 'accent'} />
                </>
            }
            disabled={isAtLimit}
            onPress={handleAdd}
        />
    );
});

function PickedUnitRow({unit: {id, name, size, isReinforced, armyUnit}, onEdit}) {
    const canReinforce = armyUnit !== null && armyUnit.unitSizeMax > armyUnit.unitSizeMin;

    function toggleReinforced() {
        onEdit((list) => setUnitSize(list, id, isReinforced ? armyUnit.unitSizeMin : armyUnit.unitSizeMax));
    }

    return (
        <CardItem
            title={name}
            detail={formatCount(size, 'model')}
            action={
                <>
                    {canReinforce && (
                        <FilterChip label="Reinforced" isSelected={isReinforced} onPress={toggleReinforced} />
                    )}
                    <IconButton
                        icon={Trash}
                        accessibilityLabel={`Remove ${name}`}
                        onPress={() => onEdit((list) => removeUnits(list, [id]))}
                    />
                </>
            }
        />
    );
}

/**
 * An army's units by type. A tap adds one.
 *
 * @param {object} props
 * @param {import('core/rules/factionRules').FactionRules} props.factionRules
 * @param {import('core/rules/factionRules').IndexedArmy} props.army
 * @param {string} props.query
 * @param {ResolvedUnit[]} props.pickedUnits
 * @param {EditUnits} props.onEdit
 */
export function OfferedUnitList({factionRules, army, query, pickedUnits, onEdit}) {
    const groups = useMemo(() => groupArmyWarscrolls(factionRules, army, query), [factionRules, army, query]);

    return (
        <UnitList
            sections={groups.map(({title, items}) => ({
                key: title,
                title,
                data: items.filter(({armyUnit}) => armyUnit),
            }))}
            renderRow={({armyUnit}) => (
                <OfferedUnitRow
                    armyUnit={armyUnit}
                    copyCount={pickedUnits.filter((unit) => unit.armyUnit === armyUnit).length}
                    onEdit={onEdit}
                />
            )}
            emptyTitle={`No unit matches “${query.trim()}”`}
        />
    );
}

/**
 * The units that a side has, to reinforce or remove.
 *
 * @param {{pickedUnits: ResolvedUnit[], onEdit: EditUnits}} props
 */
export function PickedUnitList({pickedUnits, onEdit}) {
    return (
        <UnitList
            sections={[{data: pickedUnits}]}
            renderRow={(unit) => (
                <PickedUnitRow unit={{...unit, name: formatRosterName(unit, pickedUnits)}} onEdit={onEdit} />
            )}
            emptyTitle="No units yet. Choose them under Add units."
        />
    );
}

const styles = StyleSheet.create({
    content: {paddingHorizontal: SPACING.screen, paddingVertical: 4},
});
