import Unlink from 'lucide-react-native/icons/unlink';
import {ConfirmationSheet, Notice, showToast} from 'app/components';

/**
 * Asks before a web link is revoked, and stays open until the server confirms it.
 *
 * @param {object} props
 * @param {import('infra/shares/webLinkApi').WebLink} props.webLink
 * @param {import('@tanstack/react-query').UseMutationResult} props.revocation From `useWebLinks`.
 * @param {() => void} props.onClose
 */
export function RevokeWebLinkSheet({webLink, revocation, onClose}) {
    function closeSheet() {
        revocation.reset();
        onClose();
    }

    function revokeLink() {
        revocation.mutate(webLink.id, {
            onSuccess() {
                showToast('Web link revoked');
                onClose();
            },
        });
    }

    return (
        <ConfirmationSheet
            icon={Unlink}
            title="Revoke this web link?"
            message={`The page for “${webLink.title}” is deleted, and its link stops working for everyone.`}
            confirmLabel="Revoke link"
            cancelLabel="Keep link"
            isBusy={revocation.isPending}
            onConfirm={revokeLink}
            onClose={closeSheet}>
            {revocation.isError && (
                <Notice tone="danger" title="The link is still live" detail="Check your connection and try again." />
            )}
        </ConfirmationSheet>
    );
}
