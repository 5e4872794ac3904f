import Copy from 'lucide-react-native/icons/copy';
import Swords from 'lucide-react-native/icons/swords';
import Trash from 'lucide-react-native/icons/trash';
import {duplicateList} from 'core/armyLists';
import {joinDetails} from 'core/text';
import {ActionSheet, showToast} from 'app/components';
import {useRecord, useRecordActions} from 'app/hooks';

/**
 * The actions that a long press on a list offers.
 *
 * @param {{summary: import('app/components/lists/ListRow').Summary, onPlay: () => void, onDelete: () => void, onClose: () => void}} props
 */
export function ListActionsSheet({summary, onPlay, onDelete, onClose}) {
    const {createRecord} = useRecordActions();
    const {data: record, isPending} = useRecord(summary.id);

    function saveCopy() {
        const copy = duplicateList(record.body);
        createRecord('list', copy);
        showToast(`Created ${copy.name}`);
    }

    return (
        !isPending && (
            <ActionSheet
                title={summary.name}
                subtitle={joinDetails([summary.factionName, `${summary.totalPoints} pts`])}
                onClose={onClose}
                actions={[
                    {label: 'Play', icon: Swords, onPress: onPlay},
                    Boolean(record?.body) && {label: 'Duplicate', icon: Copy, onPress: saveCopy},
                    {label: 'Delete', icon: Trash, isDestructive: true, onPress: onDelete},
                ]}
            />
        )
    );
}
