import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {
    Button,
    FactionSheet,
    Notice,
    Row,
    Screen,
    ScreenContent,
    ScreenFooter,
    ScreenHeader,
    showToast,
    Text,
    TextInputField,
} from 'app/components';
import {SPACING} from 'app/theme';
import {useImportInput} from './useImportInput';

const PLACEHOLDER = 'Faction\nHero name (110 points)\nUnit name (150 points)\n…';

/**
 * Takes a list as pasted text or as a file.
 *
 * @param {object} props
 * @param {boolean} props.isForOpponent
 * @param {(source: import('./useImportInput').ImportSource) => void} props.onPreview
 * @param {(hasTypedText: boolean) => void} props.onTypedTextChange Reports whether leaving would lose typing.
 * @param {() => void} props.onClose
 */
export function ImportScreen({isForOpponent, onPreview, onTypedTextChange, onClose}) {
    const [text, setText] = useState('');
    const [ambiguousSource, setAmbiguousSource] = useState(null);
    const input = useImportInput({onText: replaceText, onPreview, onFactionNeeded: setAmbiguousSource});
    const hasText = text.trim() !== '';

    function typeText(nextText) {
        setText(nextText);
        onTypedTextChange(nextText.trim() !== '');
        input.clearFailure();
    }

    function replaceText(nextText) {
        setText(nextText);
        onTypedTextChange(false);
        if (hasText && nextText !== text) {
            showToast('Text replaced', {actionLabel: 'Undo', onAction: () => typeText(text)});
        }
    }

    function chooseFaction(faction) {
        const [firstList, ...otherLists] = ambiguousSource.lists;
        onPreview({...ambiguousSource, lists: [{...firstList, factionId: faction.id}, ...otherLists]});
    }

    return (
        <Screen>
            <ScreenHeader title={isForOpponent ? 'Import their list' : 'Import a list'} onClose={onClose} />
            <ScreenContent contentContainerStyle={styles.content}>
                <Text color="textSecondary">
                    Paste a list or a Warhost link, or choose a file. You’ll see a preview before anything is saved.
                </Text>
                <TextInputField
                    accessibilityLabel="List text"
                    value={text}
                    onChangeText={typeText}
                    placeholder={PLACEHOLDER}
                    multiline
                    autoComplete="off"
                    autoCorrect={false}
                    spellCheck={false}
                    style={styles.input}
                />
                {input.failure && (
                    <Notice
                        tone="danger"
                        {...input.failure}
                        actionLabel={input.origin === 'file' ? 'Try another' : undefined}
                        onAction={input.openFile}
                    />
                )}
                <Row>
                    <Button
                        label="Paste"
                        icon={ClipboardPaste}
                        variant="secondary"
                        flex={1}
                        onPress={input.pasteText}
                    />
                    <Button
                        label="Choose file"
                        icon={FileText}
                        variant="secondary"
                        flex={1}
                        isBusy={input.isPending && input.origin === 'file'}
                        onPress={input.openFile}
                    />
                </Row>
                {!hasText && (
                    <Button label="Try an example" variant="text" onPress={input.showExample} style={styles.example} />
                )}
            </ScreenContent>
            <ScreenFooter>
                <Button
                    label="Preview import"
                    flex={1}
                    isDisabled={!hasText}
                    isBusy={input.isPending && input.origin === 'text'}
                    onPress={() => input.openText(text)}
                />
            </ScreenFooter>
            {ambiguousSource && (
                <FactionSheet
                    title="Which faction is this?"
                    onSelect={chooseFaction}
                    onClose={() => setAmbiguousSource(null)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {gap: SPACING.card, paddingBottom: SPACING.card},
    // A definite height keeps a long list scrolling inside the box, with the buttons in view.
    input: {flexGrow: 1, height: 120},
    example: {marginVertical: -SPACING.gap},
});
