import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import {Notice} from 'app/components';
import {useSession} from 'app/hooks/useSession';

/**
 * Asks for a new sign-in after the server refused the token. It renders nothing otherwise.
 *
 * @param {{onSignIn: () => void}} props
 */
export function SyncNotice({onSignIn}) {
    if (useSession().status !== 'expired') {
        return null;
    }
    return (
        <Notice
            tone="warning"
            icon={CloudAlert}
            title="Sign in again to keep syncing"
            detail="Everything on this phone is safe."
            actionLabel="Sign in"
            onAction={onSignIn}
        />
    );
}
