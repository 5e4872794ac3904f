import {formatCount} from 'core/text';
import {useObservable, useRecordStore, useUnreadableRecordCount} from 'app/hooks';
import {Notice} from '../feedback/Notice';

/** Reports records that could not be written or read. It renders nothing when storage is healthy. */
export function StorageNotices() {
    const store = useRecordStore();
    const unsavedCount = useObservable(store.unsavedIds).length;
    const unreadableCount = useUnreadableRecordCount();

    return (
        <>
            {unsavedCount > 0 && (
                <Notice
                    tone="danger"
                    title="Some changes aren’t saved yet"
                    detail="Free some space on this phone before you close the app."
                    actionLabel="Retry"
                    onAction={store.retryUnsavedRecords}
                />
            )}
            {unreadableCount > 0 && (
                <Notice
                    tone="warning"
                    title={`${formatCount(unreadableCount, 'saved item')} couldn’t be opened`}
                    detail="Nothing was deleted. Updating the app may help."
                />
            )}
        </>
    );
}
