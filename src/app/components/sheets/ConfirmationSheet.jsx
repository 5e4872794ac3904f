import {StyleSheet, View} from 'react-native';
import Trash from 'lucide-react-native/icons/trash-2';
import {SPACING} from 'app/theme';
import {Button} from '../controls/Button';
import {OutlinedEmblem} from '../heraldry/Emblem';
import {Text} from '../Text';
import {BottomSheet} from './BottomSheet';

/**
 * Asks before something that cannot be undone. The owner closes it in `onConfirm`.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.message
 * @param {string} props.confirmLabel
 * @param {string} props.cancelLabel
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onClose
 * @param {import('../Icon').IconSource} [props.icon]
 * @param {'danger' | 'accent'} [props.tone]
 * @param {boolean} [props.isBusy]
 * @param {React.ReactNode} [props.children] Shown above the buttons, such as an error notice.
 */
export function ConfirmationSheet({
    title,
    message,
    confirmLabel,
    cancelLabel,
    onConfirm,
    onClose,
    icon = Trash,
    tone = 'danger',
    isBusy,
    children,
}) {
    return (
        <BottomSheet title={title} hasHeader={false} onClose={onClose}>
            <View style={styles.question}>
                <OutlinedEmblem icon={icon} tone={tone} width={56} />
                <Text variant="title" align="center" role="heading" style={styles.text}>
                    {title}
                </Text>
                <Text color="textSecondary" align="center" style={styles.text}>
                    {message}
                </Text>
            </View>
            {children}
            <Button
                label={confirmLabel}
                variant={tone === 'danger' ? 'danger' : 'primary'}
                isBusy={isBusy}
                onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    question: {alignItems: 'center', gap: 6, paddingTop: SPACING.gap, paddingBottom: SPACING.card},
    text: {alignSelf: 'stretch'},
});
