import Crown from 'lucide-react-native/icons/crown';
import Plus from 'lucide-react-native/icons/plus';
import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
    addUnitWithCompanions,
    describeAuxiliaryCost,
    describeFreeSlots,
    explainIneligibleGeneral,
    listUnitChoices,
} from 'core/armyLists';
import {joinDetails} from 'core/text';
import {BottomSheet, Button, Notice, Text} from 'app/components';
import {useRefusalToast} from 'app/components/lists/useRefusalToast';
import {useHaptics, useServices} from 'app/hooks';
import {useOwnershipLookup} from 'app/hooks/useCollection';
import {SPACING} from 'app/theme';
import {NameSuggestion} from '../../NameSuggestion';
import {RemainingPoints} from './ChoiceRow';
import {RegimentOptionsSheet} from './RegimentOptionsSheet';
import {UnitChoiceList} from './UnitChoiceList';
import {EMPTY_FILTER, filterUnitChoices, UnitFilters} from './UnitFilters';

function getTexts({role}, regiment, resolvedList) {
    switch (role) {
        case 'leader':
            return {
                title: 'Choose a hero',
                subtitle: regiment ? `Replaces ${regiment.leader.name}` : 'To lead a new regiment',
                availableTitle: 'Can lead a regiment',
            };
        case 'member':
            return {
                title: 'Add a unit',
                subtitle: joinDetails([regiment.leader.name, describeFreeSlots(regiment)]),
                availableTitle: 'Can join this regiment',
            };
        case 'auxiliary':
            return {
                title: 'Add auxiliary',
                subtitle: describeAuxiliaryCost(resolvedList),
                availableTitle: 'Can be an auxiliary',
            };
        default:
            return {title: 'Add a unit', subtitle: 'Then move it to a regiment', availableTitle: 'Can join this army'};
    }
}

function GeneralOffer({resolvedList, editor, leader}) {
    if (resolvedList.general || explainIneligibleGeneral(leader, resolvedList)) {
        return null;
    }
    return (
        <Notice
            tone="accent"
            icon={Crown}
            title="Is this hero your general?"
            actionLabel="Make general"
            onAction={() => editor.runAction({kind: 'setGeneral', unitId: leader.id})}
        />
    );
}

/**
 * Returns where the picker adds units. A regiment that does not exist yet needs its leader first, so choosing a
 * leader continues to that regiment's members.
 */
function usePlacement(initialPlacement, regiments) {
    const {environment} = useServices();
    const createNewRegimentTarget = () => ({role: 'member', regimentId: environment.createId()});
    const [target, setTarget] = useState(() =>
        initialPlacement.role === 'leader' && !initialPlacement.regimentId
            ? createNewRegimentTarget()
            : initialPlacement,
    );
    const regiment = regiments.find(({id}) => id === target.regimentId);
    const role = target.role === 'member' && !regiment ? 'leader' : target.role;
    const placement = useMemo(() => ({...target, role}), [target, role]);
    return {placement, regiment, startNewRegiment: () => setTarget(createNewRegimentTarget())};
}

/**
 * Adds units. It stays open for several adds, unless it replaces a leader or offers only `armyUnitIds`.
 *
 * @param {import('../useListEditor').EditorProps & {
 *     placement: import('core/armyLists/unitEdits').Placement,
 *     armyUnitIds?: string[],
 * }} props
 */
export function UnitPickerSheet({resolvedList, editor, placement: initialPlacement, armyUnitIds}) {
    const {environment} = useServices();
    const triggerHaptic = useHaptics();
    const showRefusal = useRefusalToast();
    const {placement, regiment, startNewRegiment} = usePlacement(initialPlacement, resolvedList.regiments);
    const [filter, setFilter] = useState(EMPTY_FILTER);
    const [isExplaining, setIsExplaining] = useState(false);

    const {factionRules} = resolvedList;
    const isAddingMembers = placement.role === 'member';
    const isSingleAdd = Boolean(armyUnitIds || (regiment && !isAddingMembers));
    const {title, subtitle, availableTitle} = getTexts(placement, regiment, resolvedList);
    const getOwnership = useOwnershipLookup(factionRules);
    const choices = useMemo(
        () =>
            listUnitChoices(resolvedList, placement)
                .filter(({armyUnit}) => armyUnitIds?.includes(armyUnit.id) ?? true)
                .map((choice) => ({...choice, ownedCount: getOwnership(choice.armyUnit).ownedCount})),
        [resolvedList, placement, armyUnitIds, getOwnership],
    );

    const addChoice = useCallback(
        ({armyUnit, refusal}) => {
            if (refusal) {
                showRefusal(refusal);
                return;
            }
            triggerHaptic('light');
            editor.editList((list) => addUnitWithCompanions(list, armyUnit, placement, factionRules, environment), {
                undoMessage: isSingleAdd ? `Added ${armyUnit.name}` : undefined,
            });
            if (isSingleAdd) {
                editor.closeSheet();
            } else if (placement.role === 'leader') {
                setFilter(EMPTY_FILTER);
            }
        },
        [editor, placement, isSingleAdd, factionRules, environment, showRefusal, triggerHaptic],
    );

    function continueWithNewRegiment() {
        setFilter(EMPTY_FILTER);
        startNewRegiment();
    }

    return (
        <BottomSheet
            title={title}
            subtitle={subtitle}
            headerTrailing={<RemainingPoints points={resolvedList.remainingPoints} />}
            isTall
            isScrollable={false}
            onClose={editor.closeSheet}
            footer={
                <>
                    {isAddingMembers && (
                        <Button
                            label="Next regiment"
                            icon={Plus}
                            variant="secondary"
                            flex={7}
                            onPress={continueWithNewRegiment}
                        />
                    )}
                    <Button label="Done" flex={4} onPress={editor.closeSheet} />
                </>
            }>
            <UnitChoiceList
                key={placement.role}
                choices={filterUnitChoices(choices, filter)}
                availableTitle={availableTitle}
                onAdd={addChoice}
                onOpenWarscroll={editor.openWarscroll}
                onExplain={
                    isAddingMembers && regiment.leader.armyUnit?.regimentOptions
                        ? () => setIsExplaining(true)
                        : undefined
                }
                ListHeaderComponent={
                    <View style={styles.header}>
                        <UnitFilters choices={choices} filter={filter} onChange={setFilter} />
                        {isAddingMembers && (
                            <GeneralOffer resolvedList={resolvedList} editor={editor} leader={regiment.leader} />
                        )}
                    </View>
                }
                ListEmptyComponent={
                    <View style={styles.empty}>
                        <Text color="textSecondary" align="center">
                            {filter.isOwnedOnly
                                ? 'You don’t own a unit like that.'
                                : `No unit here matches “${filter.query.trim()}”.`}
                        </Text>
                        <NameSuggestion
                            query={filter.query}
                            names={choices.map(({armyUnit}) => armyUnit.name)}
                            onSelect={(query) => setFilter({...EMPTY_FILTER, query})}
                        />
                        <Button label="Show all units" variant="text" onPress={() => setFilter(EMPTY_FILTER)} />
                    </View>
                }
            />
            {isExplaining && regiment && (
                <RegimentOptionsSheet
                    regiment={regiment}
                    army={resolvedList.army}
                    onClose={() => setIsExplaining(false)}
                />
            )}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    header: {gap: 4, paddingTop: 4},
    empty: {gap: SPACING.gap, paddingVertical: 32},
});
