import {canTakeSide} from 'core/damage';
import {groupArmyWarscrolls} from 'core/rules';
import {groupByAlliance} from 'app/components';
import {useFactionRules, useRulesManifest} from 'app/hooks';
import {GroupItem, PickerList} from './PickerList';
import {UnitItem} from './UnitItem';

function listUnitSections(rules, sideName) {
    return groupArmyWarscrolls(rules, rules.armiesById.get(rules.faction.id), '').map(({title, items}) => ({
        title,
        data: items.filter(({warscroll}) => canTakeSide(warscroll, sideName)),
    }));
}

/**
 * The factions, or the warscrolls of the open one.
 *
 * @param {object} props
 * @param {string | null | undefined} props.factionId
 * @param {(factionId: string | null) => void} props.onChangeFaction
 * @param {'attacker' | 'target'} props.sideName
 * @param {(unit: import('core/damage/combatants').UnitReference) => void} props.onSelect
 */
export function FactionUnits({factionId, onChangeFaction, sideName, onSelect}) {
    const {factions} = useRulesManifest();
    const faction = factions.find(({id}) => id === factionId);
    const rulesQuery = useFactionRules(faction?.id);

    if (!faction) {
        return (
            <PickerList
                sections={groupByAlliance(factions).map((group) => ({
                    title: group.grandAlliance,
                    data: group.factions,
                }))}
                renderRow={({id, name}) => (
                    <GroupItem factionId={id} title={name} onPress={() => onChangeFaction(id)} />
                )}
                emptyNotice={{title: 'The rules data has no factions'}}
            />
        );
    }
    return (
        <PickerList
            key={factionId}
            header={
                <GroupItem isOpen factionId={factionId} title={faction.name} onPress={() => onChangeFaction(null)} />
            }
            sections={rulesQuery.data ? listUnitSections(rulesQuery.data, sideName) : []}
            renderRow={({name, warscroll, armyUnit}) => (
                <UnitItem
                    sideName={sideName}
                    title={name}
                    warscroll={warscroll}
                    points={armyUnit?.points}
                    onPress={() => onSelect({factionId, warscrollId: warscroll.id, armyUnitId: armyUnit?.id})}
                />
            )}
            status={rulesQuery}
            emptyNotice={{title: 'This faction has no units to choose'}}
        />
    );
}
