import {assignEnhancement, listEnhancementTables, removeEnhancement} from 'core/armyLists';
import {Card, Section} from 'app/components';
import {ArmyOptionItem} from '../armyOptions/ArmyOptionItem';

/**
 * One section for each kind of enhancement that a unit can take. A tap on the chosen one removes it.
 *
 * @param {import('../useListEditor').EditorProps & {unit: import('core/armyLists/resolveUnits').ResolvedUnit}} props
 */
export function EnhancementSections({resolvedList, editor, unit}) {
    function renderOption(option, bearers) {
        const hasOption = ({enhancements}) => enhancements.some(({id}) => id === option.id);
        const isSelected = hasOption(unit);
        const otherBearer = !isSelected && bearers.find(hasOption);
        const toggleEnhancement = (list) =>
            isSelected
                ? removeEnhancement(list, unit.id, option.id)
                : assignEnhancement(list, unit.id, option.id, resolvedList.factionRules);

        return (
            <ArmyOptionItem
                key={option.id}
                option={option}
                detail={otherBearer ? `Takes it from ${otherBearer.name}` : undefined}
                isSelected={isSelected}
                onPress={() => editor.editList(toggleEnhancement)}
                resolvedList={resolvedList}
                editor={editor}
            />
        );
    }

    return listEnhancementTables(resolvedList, unit).map(({kind, limit, options, bearers}) => (
        <Section key={kind} title={kind} caption={`${bearers.length} of ${limit} in army`}>
            <Card role="radiogroup" aria-label={kind}>
                {options.map((option) => renderOption(option, bearers))}
            </Card>
        </Section>
    ));
}
