import Trash from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {formatCount} from 'core/text';
import {Button, ConfirmationSheet} from 'app/components';
import {ConflictNotice} from 'app/components/sync/ConflictNotice';
import {useCollectionActions} from 'app/hooks/useCollection';
import {ItemFormSheet} from './ItemFormSheet';

/** @typedef {import('core/collection/items').ItemSummary} ItemSummary */

/**
 * Edits, splits, merges or deletes a saved item.
 *
 * @param {{item: ItemSummary, mergeableItem?: ItemSummary, onClose: () => void}} props
 */
export function EditItemSheet({item, mergeableItem, onClose}) {
    const {reviseItem, mergeItems, deleteItems, attachPhoto} = useCollectionActions();
    const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

    function saveItem({changes, movedCount, pickedPhotoUri, shouldMerge}) {
        onClose();
        reviseItem(item.id, changes, movedCount);
        if (shouldMerge) {
            mergeItems(item.id, mergeableItem.id);
        }
        if (pickedPhotoUri) {
            attachPhoto(item.id, pickedPhotoUri);
        }
    }

    function deleteItem() {
        onClose();
        deleteItems([item.id]);
    }

    return (
        <>
            <ItemFormSheet
                item={item}
                deleteButton={
                    <Button
                        label="Delete"
                        icon={Trash}
                        variant="dangerText"
                        flex={4}
                        onPress={() => setIsConfirmingDeletion(true)}
                    />
                }
                mergeableItem={mergeableItem}
                onSave={saveItem}
                onClose={onClose}>
                <ConflictNotice record={item} />
            </ItemFormSheet>
            {isConfirmingDeletion && (
                <ConfirmationSheet
                    title="Delete this entry?"
                    message={`${item.name} (${formatCount(item.quantity, 'miniature')}) will be removed from your collection on all your devices.`}
                    confirmLabel="Delete entry"
                    cancelLabel="Keep it"
                    onConfirm={deleteItem}
                    onClose={() => setIsConfirmingDeletion(false)}
                />
            )}
        </>
    );
}
