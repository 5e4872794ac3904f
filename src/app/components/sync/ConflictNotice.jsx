import {format} from 'date-fns/format';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Split from 'lucide-react-native/icons/split';
import {Button, ConfirmationSheet, Notice, Row} from 'app/components';
import {useRecordActions} from 'app/hooks';

const NOUNS_BY_KIND = {list: 'list', game: 'game', collectionItem: 'entry'};

const REJECTION_DETAILS = {
    invalid: 'It’s safe on this phone, but it’s too large or has text that can’t be stored. Try shortening its notes.',
    premiumRequired: 'It’s safe on this phone, and will sync when your account has Premium.',
};

function ConflictChoice({record, noun, onDiscarded}) {
    const {editRecord, deleteRecord} = useRecordActions();
    const [isConfirming, setIsConfirming] = useState(false);
    const editedAt = format(record.updatedAt, "d\u00A0MMM 'at' HH:mm");

    function discardRecord() {
        setIsConfirming(false);
        onDiscarded?.();
        deleteRecord(record.id);
    }

    return (
        <Notice
            tone="warning"
            icon={Split}
            title="Other version"
            detail={`This ${noun} was changed on two devices. This version, from ${editedAt}, was set aside.`}>
            <Row style={styles.actions}>
                <Button
                    label="Keep"
                    variant="secondary"
                    flex={1}
                    onPress={() => editRecord(record.id, (body) => ({...body}))}
                />
                <Button label="Discard" variant="secondary" flex={1} onPress={() => setIsConfirming(true)} />
            </Row>
            {isConfirming && (
                <ConfirmationSheet
                    title="Discard this version?"
                    message={`Only this version of the ${noun} is deleted, on all your devices. This can’t be undone.`}
                    confirmLabel="Discard this version"
                    cancelLabel="Not now"
                    onConfirm={discardRecord}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </Notice>
    );
}

/**
 * Offers Keep and Discard for a conflict copy, and says why a refused record is not synced.
 * It renders nothing for any other record.
 *
 * @param {object} props
 * @param {import('core/sync/records').LocalRecord | import('infra/storage/recordSummarizer').RecordSummary} props.record
 * @param {() => void} [props.onDiscarded]
 */
export function ConflictNotice({record, onDiscarded}) {
    const noun = NOUNS_BY_KIND[record.kind];

    if (record.conflictOf) {
        return <ConflictChoice record={record} noun={noun} onDiscarded={onDiscarded} />;
    }
    if (record.rejection) {
        return (
            <Notice
                tone="warning"
                icon={CloudAlert}
                title={`This ${noun} isn’t synced`}
                detail={REJECTION_DETAILS[record.rejection]}
            />
        );
    }
    return null;
}

const styles = StyleSheet.create({
    actions: {marginTop: 6, marginBottom: 4},
});
