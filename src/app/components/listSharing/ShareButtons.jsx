import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import {Button, Row, showToast} from 'app/components';
import {useServices} from 'app/hooks';

/**
 * Returns a function that copies text, and tells the player whether that worked.
 *
 * @returns {(text: string, confirmation: string) => void}
 */
export function useCopyText() {
    const {clipboard} = useServices();
    return (text, confirmation) =>
        clipboard.writeText(text).then(
            () => showToast(confirmation),
            () => showToast('That couldn’t be copied'),
        );
}

/**
 * Copy and Share for one piece of text.
 *
 * @param {{title: string, text: string, copyLabel: string, confirmation: string}} props
 */
export function ShareButtons({title, text, copyLabel, confirmation}) {
    const {shareSheet} = useServices();
    const copyText = useCopyText();
    const shareText = () =>
        shareSheet.shareText({title, text}).catch(() => showToast('Sharing didn’t open. Copy it instead.'));

    return (
        <Row>
            <Button
                label={copyLabel}
                icon={Copy}
                variant="secondary"
                flex={1}
                onPress={() => copyText(text, confirmation)}
            />
            <Button label="Share" icon={Share} flex={1} onPress={shareText} />
        </Row>
    );
}
