import {useState} from 'react';
import {Button} from '../controls/Button';
import {TextInputField} from '../fields/TextInputField';
import {BottomSheet} from './BottomSheet';

/**
 * Asks for one short value. Valid text calls `onClose`, then `onSubmit`.
 *
 * @param {object} props Also accepts the props of `TextInputField`.
 * @param {string} props.title
 * @param {string} props.label
 * @param {string} props.initialText
 * @param {(trimmedText: string) => string | null} props.findError Returns the message for the player, or null.
 * @param {(trimmedText: string) => void} props.onSubmit
 * @param {() => void} props.onClose
 */
export function TextEntrySheet({title, initialText, findError, onSubmit, onClose, ...fieldProps}) {
    const [text, setText] = useState(initialText);
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const error = findError(text.trim());

    function submitText() {
        setHasSubmitted(true);
        if (!error) {
            onClose();
            onSubmit(text.trim());
        }
    }

    return (
        <BottomSheet title={title} onClose={onClose} footer={<Button label="Done" flex={1} onPress={submitText} />}>
            <TextInputField
                value={text}
                onChangeText={setText}
                error={hasSubmitted ? error : null}
                autoFocus
                selectTextOnFocus
                enterKeyHint="done"
                onSubmitEditing={submitText}
                {...fieldProps}
            />
        </BottomSheet>
    );
}
