import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import Trash from 'lucide-react-native/icons/trash-2';
import {CardItem, ConfirmationSheet, Notice, showToast} from 'app/components';
import {useIsOnline, useServices} from 'app/hooks';
import {useExternalPages} from 'app/hooks/useExternalPages';
import {usePremium} from 'app/hooks/usePremium';
import {useSession} from 'app/hooks/useSession';

const TEXTS_BY_SESSION_STATUS = {
    signedIn: {
        title: 'Delete all your data?',
        message:
            'You’ll be signed out and this phone will be cleared of all its lists, games and collection. Your account is erased within 30 days. This can’t be undone.',
        confirmLabel: 'Delete my data',
    },
    expired: {
        title: 'Clear this phone?',
        message: 'All its lists, games and collection go, unsent changes included. This can’t be undone.',
        confirmLabel: 'Clear this phone only',
    },
    signedOut: {
        title: 'Delete all your data?',
        message:
            'This phone will be cleared of all its lists, games and collection. This can’t be undone. To erase an account as well, sign in to it first.',
        confirmLabel: 'Delete my data',
    },
};

function describeFailure(error, isOnline) {
    if (error.name !== 'ApiError') {
        return {title: 'This phone couldn’t be cleared', detail: 'Some of your data may still be on it. Try again.'};
    }
    return isOnline
        ? {
              title: 'Your request wasn’t confirmed',
              detail: 'Nothing was removed from this phone. Try again in a moment.',
          }
        : {title: 'Your request wasn’t sent', detail: 'You’re offline, so nothing was deleted. Connect and try again.'};
}

function DeletionSheet({onSignIn, onClose}) {
    const {account} = useServices();
    const session = useSession();
    const {isPremium} = usePremium();
    const isOnline = useIsOnline();
    const {openSubscriptionSettings} = useExternalPages();
    const mutation = useMutation({
        mutationFn: (status) => (status === 'signedIn' ? account.deleteAccount() : account.wipeDevice()),
        onSuccess: (_, status) =>
            showToast(status === 'signedIn' ? 'Your account will be erased' : 'This phone has been cleared'),
    });
    // The session ends partway through a deletion, which must not change the question on screen.
    const sessionStatus = mutation.isPending ? mutation.variables : session.status;

    return (
        <ConfirmationSheet
            {...TEXTS_BY_SESSION_STATUS[sessionStatus]}
            cancelLabel="Keep my data"
            isBusy={mutation.isPending}
            onConfirm={() => mutation.mutate(sessionStatus)}
            onClose={onClose}>
            {sessionStatus === 'expired' && (
                <Notice
                    tone="warning"
                    title="Your account won’t be erased"
                    detail="Sign in to erase it."
                    actionLabel="Sign in"
                    onAction={onSignIn}
                />
            )}
            {isPremium && (
                <Notice
                    tone="warning"
                    title="This doesn’t cancel Premium"
                    detail="Billing continues until you cancel it."
                    actionLabel="Manage"
                    onAction={openSubscriptionSettings}
                />
            )}
            {mutation.isError && mutation.error.code !== 'unauthorized' && (
                <Notice tone="danger" {...describeFailure(mutation.error, isOnline)} />
            )}
        </ConfirmationSheet>
    );
}

/**
 * The row that deletes the account and the device's data after a confirmation.
 *
 * @param {{onSignIn: () => void}} props
 */
export function DeletionItem({onSignIn}) {
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <>
            <CardItem
                icon={Trash}
                iconColor="danger"
                title="Delete my data"
                titleColor="danger"
                hasChevron
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && <DeletionSheet onSignIn={onSignIn} onClose={() => setIsConfirming(false)} />}
        </>
    );
}
