import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {IconButton} from '../controls/IconButton';
import {TextInputField} from './TextInputField';

const MAX_QUERY_LENGTH = 80;

/**
 * A search input with a button that clears it.
 *
 * @param {object} props Also accepts the props of `TextInputField`.
 * @param {string} props.value
 * @param {(text: string) => void} props.onChangeText
 * @param {string} props.placeholder Also the accessibility label.
 */
export function SearchField({value, onChangeText, placeholder, ...fieldProps}) {
    return (
        <TextInputField
            role="searchbox"
            accessibilityLabel={placeholder}
            placeholder={placeholder}
            value={value}
            onChangeText={onChangeText}
            icon={Search}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            maxLength={MAX_QUERY_LENGTH}
            trailing={
                value && <IconButton icon={X} accessibilityLabel="Clear search" onPress={() => onChangeText('')} />
            }
            {...fieldProps}
        />
    );
}
