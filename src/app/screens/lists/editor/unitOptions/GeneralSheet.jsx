import {describeUnitRole, explainIneligibleGeneral} from 'core/armyLists';
import {OptionSheet} from 'app/components';

/**
 * Chooses the general from the regiments' leaders.
 *
 * @param {import('../useListEditor').EditorProps} props
 */
export function GeneralSheet({resolvedList, editor}) {
    return (
        <OptionSheet
            title="Choose a general"
            subtitle="The general’s regiment has room for one more unit"
            options={resolvedList.regiments.map(({leader}) => ({
                value: leader.id,
                label: leader.name,
                detail: explainIneligibleGeneral(leader, resolvedList) ?? describeUnitRole(leader, resolvedList),
            }))}
            value={resolvedList.general?.id}
            onSelect={(unitId) => editor.runAction({kind: 'setGeneral', unitId})}
            onClose={editor.closeSheet}
        />
    );
}
