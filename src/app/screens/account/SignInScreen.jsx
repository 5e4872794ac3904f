import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {Text} from 'app/components';
import {useSession} from 'app/hooks/useSession';
import {FormScreen} from './forms/FormScreen';
import {MagicLinkForm} from './forms/MagicLinkForm';

/**
 * Signs in from inside the app, for the first time or after the session expired.
 *
 * @param {object} props
 * @param {(linkRequest: import('infra/account/accountService').LinkRequest) => void} props.onLinkSent
 * @param {(email: string) => void} props.onUsePassword
 * @param {() => void} props.onBack
 */
export function SignInScreen({onLinkSent, onUsePassword, onBack}) {
    const {user} = useSession();
    const texts = user
        ? {title: 'Sign in again', message: 'Your changes are safe on this phone, and sync once you’re back in.'}
        : {title: 'Sign in to sync', message: 'Back up your lists and games, and pick them up on any device.'};

    return (
        <FormScreen icon={CloudUpload} {...texts} onBack={onBack}>
            <MagicLinkForm initialEmail={user?.email} onLinkSent={onLinkSent} onUsePassword={onUsePassword} />
            {!user && (
                <Text variant="caption" color="textTertiary" align="center">
                    New here? The link creates your free account, and everything on this phone comes with you.
                </Text>
            )}
        </FormScreen>
    );
}
