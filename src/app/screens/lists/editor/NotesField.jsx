import {StyleSheet} from 'react-native';
import {MAX_NOTES_LENGTH} from 'core/armyLists';
import {TextInputField} from 'app/components';

/**
 * The notes of a list or a unit.
 *
 * @param {{value: string, onChangeText: (text: string) => void, placeholder: string}} props Also accepts the props of `TextInputField`.
 */
export function NotesField(props) {
    return <TextInputField label="Notes" multiline maxLength={MAX_NOTES_LENGTH} style={styles.field} {...props} />;
}

const styles = StyleSheet.create({
    field: {minHeight: 120},
});
