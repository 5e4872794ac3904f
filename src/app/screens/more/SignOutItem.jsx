import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import LogOut from 'lucide-react-native/icons/log-out';
import {formatCount} from 'core/text';
import {CardItem, ConfirmationSheet, Notice, showToast} from 'app/components';
import {useServices} from 'app/hooks';
import {useSyncStatus} from 'app/hooks/useSyncStatus';

function SignOutSheet({onClose}) {
    const {account} = useServices();
    const {pendingCount, rejectedCount} = useSyncStatus();
    const unsentCount = pendingCount + rejectedCount;
    const mutation = useMutation({mutationFn: account.signOut, onSuccess: () => showToast('Signed out')});

    return (
        <ConfirmationSheet
            icon={LogOut}
            tone="accent"
            title="Sign out?"
            message="Your lists, games and collection belong to your account, and come back when you sign in again."
            confirmLabel="Sign out"
            cancelLabel="Stay signed in"
            isBusy={mutation.isPending}
            onConfirm={mutation.mutate}
            onClose={onClose}>
            {unsentCount > 0 && (
                <Notice
                    tone="warning"
                    title={`${formatCount(unsentCount, 'change')} not synced yet`}
                    detail="Unsent changes stay on this phone, and sync the next time you sign in here."
                />
            )}
            {mutation.isError && <Notice tone="danger" title="Couldn’t sign out" detail="Try again in a moment." />}
        </ConfirmationSheet>
    );
}

/** The row that signs out after a confirmation. */
export function SignOutItem() {
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <>
            <CardItem icon={LogOut} title="Sign out" hasChevron onPress={() => setIsConfirming(true)} />
            {isConfirming && <SignOutSheet onClose={() => setIsConfirming(false)} />}
        </>
    );
}
