import Copy from 'lucide-react-native/icons/copy';
import Dices from 'lucide-react-native/icons/dices';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {duplicateList} from 'core/armyLists';
import {ActionSheet, showToast} from 'app/components';
import {useRecordActions} from 'app/hooks';

/**
 * The editor's menu.
 *
 * @param {import('./useListEditor').EditorProps & {
 *     onOpenMatchups: () => void,
 *     onOpenCopy: (listId: string) => void,
 *     onDeleted: () => void,
 * }} props
 */
export function ListMenuSheet({resolvedList: {list, army, units}, editor, onOpenMatchups, onOpenCopy, onDeleted}) {
    const {createRecord} = useRecordActions();
    const hasKnownUnits = army !== null && units.length > 0;

    function openCopy() {
        onOpenCopy(createRecord('list', duplicateList(list)));
        showToast('You’re now editing the copy');
    }

    return (
        <ActionSheet
            title={list.name}
            onClose={editor.closeSheet}
            actions={[
                {
                    label: 'List settings',
                    detail: 'Name, faction, points limit, season',
                    icon: Pencil,
                    onPress: () => editor.runAction({kind: 'editSettings'}),
                },
                hasKnownUnits && {
                    label: 'Arrange regiments',
                    detail: 'Find the fewest drops',
                    icon: WandSparkles,
                    onPress: () => editor.runAction({kind: 'arrange'}),
                },
                hasKnownUnits && {
                    label: 'Matchups',
                    detail: 'Compare your units’ damage',
                    icon: Dices,
                    onPress: onOpenMatchups,
                },
                {label: 'Duplicate', icon: Copy, onPress: openCopy},
                {
                    label: 'Delete',
                    icon: Trash,
                    isDestructive: true,
                    onPress: () => editor.runAction({kind: 'delete', onDeleted}),
                },
            ]}
        />
    );
}
