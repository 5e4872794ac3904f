import isMatch from 'lodash/isMatch.js';
import Merge from 'lucide-react-native/icons/merge';
import {useRef, useState} from 'react';
import {MAX_ITEM_NAME_LENGTH, MAX_ITEM_QUANTITY, mergeItems} from 'core/collection';
import {
    BottomSheet,
    Button,
    Card,
    ConfirmationSheet,
    FactionField,
    Notice,
    Stepper,
    TextInputField,
} from 'app/components';
import {PhotoField} from './PhotoField';
import {MovedCountField, StageField} from './StageFields';

/** @typedef {import('core/ports/apiSchema').CollectionItem} CollectionItem */

/**
 * @typedef {object} ItemFormResult
 * @property {CollectionItem} item With the changes.
 * @property {Partial<CollectionItem>} changes Only the edited fields, so a change that sync brings meanwhile survives.
 * @property {number} movedCount The number of models that take the changed stage. Infinity means all.
 * @property {string | null} pickedPhotoUri The picker's temporary file.
 * @property {boolean} shouldMerge True when the player chose to merge the item with `mergeableItem`.
 */

/**
 * The form of one item. An item without a warscroll also has a name and a faction to edit.
 *
 * @param {object} props
 * @param {CollectionItem} props.item
 * @param {(result: ItemFormResult) => void} props.onSave
 * @param {() => void} props.onClose
 * @param {boolean} [props.isNew] A new item cannot be split.
 * @param {React.ReactNode} [props.deleteButton]
 * @param {CollectionItem} [props.mergeableItem]
 * @param {React.ReactNode} [props.children] Notices above the fields.
 */
export function ItemFormSheet({item, onSave, onClose, isNew = false, deleteButton, mergeableItem, children}) {
    const [changes, setChanges] = useState({});
    const [movedCount, setMovedCount] = useState(Infinity);
    const [pickedPhotoUri, setPickedPhotoUri] = useState(null);
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const [isConfirmingClose, setIsConfirmingClose] = useState(false);

    const nameInputRef = useRef(null);
    const draft = {...item, ...changes};
    const name = draft.name.trim();
    const isTyped = !item.warscrollId;
    const canSplit = !isNew && draft.stage !== item.stage && draft.quantity > 1;
    const canMerge = Boolean(mergeableItem && !pickedPhotoUri && mergeItems(draft, mergeableItem));
    const hasChanges = !isMatch(item, changes) || pickedPhotoUri !== null;
    const changeFields = (fields) => setChanges((currentChanges) => ({...currentChanges, ...fields}));

    function removePhoto() {
        setPickedPhotoUri(null);
        changeFields({photoUri: null});
    }

    function saveDraft({shouldMerge}) {
        setHasSubmitted(true);
        if (name) {
            onSave({item: {...draft, name}, changes: {...changes, name}, movedCount, pickedPhotoUri, shouldMerge});
        } else {
            // Focus scrolls the input and its error into view.
            nameInputRef.current.focus();
        }
    }

    return (
        <>
            <BottomSheet
                title={isTyped ? `${isNew ? 'New' : 'Edit'} entry` : item.name}
                subtitle={draft.factionName}
                footer={
                    <>
                        {deleteButton}
                        <Button
                            label={isNew ? 'Add to collection' : 'Save'}
                            flex={7}
                            onPress={() => saveDraft({shouldMerge: false})}
                        />
                    </>
                }
                onClose={hasChanges ? () => setIsConfirmingClose(true) : onClose}>
                {children}
                {isTyped && (
                    <TextInputField
                        ref={nameInputRef}
                        label="Name"
                        placeholder="Objective markers"
                        value={draft.name}
                        maxLength={MAX_ITEM_NAME_LENGTH}
                        autoCapitalize="words"
                        autoFocus={item.name === ''}
                        error={hasSubmitted && !name ? 'Enter a name' : null}
                        onChangeText={(text) => changeFields({name: text})}
                    />
                )}
                <Card>
                    <Stepper
                        label="Miniatures"
                        value={draft.quantity}
                        min={1}
                        max={MAX_ITEM_QUANTITY}
                        onChange={(quantity) => changeFields({quantity})}
                    />
                </Card>
                <StageField stage={draft.stage} onChange={(stage) => changeFields({stage})} />
                {canSplit && (
                    <MovedCountField
                        draft={draft}
                        previousStage={item.stage}
                        movedCount={movedCount}
                        onChange={setMovedCount}
                    />
                )}
                {canMerge && (
                    <Notice
                        icon={Merge}
                        title={`You have ${mergeableItem.quantity} more at this stage`}
                        actionLabel="Merge"
                        onAction={() => saveDraft({shouldMerge: true})}
                    />
                )}
                <PhotoField
                    item={draft}
                    pickedPhotoUri={pickedPhotoUri}
                    onPick={setPickedPhotoUri}
                    onRemove={removePhoto}
                />
                {isTyped && (
                    <FactionField
                        label="Faction"
                        factionId={draft.factionId}
                        recentFactionIds={[item.factionId]}
                        onSelect={(faction) => changeFields({factionId: faction.id, factionName: faction.name})}
                    />
                )}
            </BottomSheet>
            {isConfirmingClose && (
                <ConfirmationSheet
                    title="Discard your changes?"
                    message="This entry hasn’t been saved."
                    confirmLabel="Discard"
                    cancelLabel="Keep editing"
                    onConfirm={onClose}
                    onClose={() => setIsConfirmingClose(false)}
                />
            )}
        </>
    );
}
