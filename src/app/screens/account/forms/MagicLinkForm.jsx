import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {validateEmail} from 'core/account';
import {Button} from 'app/components';
import {FailureNotice} from 'app/components/account/FailureNotice';
import {useServices} from 'app/hooks';
import {EmailField} from './CredentialFields';
import {useAccountForm} from './useAccountForm';

/**
 * Asks for a sign-in link, or hands the typed address to the password screen.
 *
 * @param {object} props
 * @param {string} [props.initialEmail]
 * @param {(linkRequest: import('infra/account/accountService').LinkRequest) => void} props.onLinkSent
 * @param {(email: string) => void} props.onUsePassword
 */
export function MagicLinkForm({initialEmail = '', onLinkSent, onUsePassword}) {
    const {account} = useServices();
    const form = useAccountForm({email: initialEmail});

    function requestLink() {
        form.submitForm({
            name: 'link',
            validators: {email: validateEmail},
            sendValues: ({email}) => account.requestMagicLink({email, purpose: 'signIn'}),
            onSuccess: onLinkSent,
        });
    }

    return (
        <>
            <EmailField
                {...form.getFieldProps('email')}
                placeholder="Email address"
                enterKeyHint="send"
                onSubmitEditing={requestLink}
            />
            <FailureNotice error={form.failure} />
            <Button
                label="Email me a magic link"
                icon={WandSparkles}
                isBusy={form.activeActionName === 'link'}
                onPress={requestLink}
            />
            <Button label="Use a password instead" variant="text" onPress={() => onUsePassword(form.values.email)} />
        </>
    );
}
