import {useRef, useState} from 'react';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {validateEmail, validateExistingPassword, validateNewPassword} from 'core/account';
import {Button, SegmentedControl} from 'app/components';
import {FailureNotice} from 'app/components/account/FailureNotice';
import {useServices} from 'app/hooks';
import {EmailField, PasswordField} from './forms/CredentialFields';
import {FormActions, FormScreen} from './forms/FormScreen';
import {useAccountForm} from './forms/useAccountForm';

const MODE_OPTIONS = [
    {value: false, label: 'I have an account'},
    {value: true, label: 'I’m new'},
];
const SIGN_IN_HEADING = {icon: KeyRound, title: 'Welcome back', message: 'Your armies are waiting.'};
const REGISTRATION_HEADING = {icon: UserPlus, title: 'Join the host', message: 'Accounts and sync are free.'};

/**
 * Signs in or registers with a password, and starts a password reset.
 *
 * @param {object} props
 * @param {string} props.initialEmail
 * @param {() => void} props.onSignedIn
 * @param {(linkRequest: import('infra/account/accountService').LinkRequest) => void} props.onLinkSent
 * @param {() => void} props.onBack
 */
export function PasswordSignInScreen({initialEmail, onSignedIn, onLinkSent, onBack}) {
    const {account} = useServices();
    const [isRegistering, setIsRegistering] = useState(false);
    const form = useAccountForm({email: initialEmail, password: ''});
    const passwordInputRef = useRef(null);

    function changeMode(nextIsRegistering) {
        form.clearErrors();
        setIsRegistering(nextIsRegistering);
    }

    function submitCredentials() {
        form.submitForm({
            name: 'credentials',
            validators: {
                email: validateEmail,
                password: isRegistering ? validateNewPassword : validateExistingPassword,
            },
            sendValues: isRegistering ? account.registerAccount : account.signInWithPassword,
            onSuccess: onSignedIn,
        });
    }

    function requestResetLink() {
        form.submitForm({
            name: 'link',
            validators: {email: validateEmail},
            sendValues: ({email}) => account.requestMagicLink({email, purpose: 'password'}),
            onSuccess: onLinkSent,
        });
    }

    return (
        <FormScreen {...(isRegistering ? REGISTRATION_HEADING : SIGN_IN_HEADING)} onBack={onBack}>
            <SegmentedControl
                accessibilityLabel="Account"
                options={MODE_OPTIONS}
                value={isRegistering}
                onChange={changeMode}
            />
            <EmailField
                {...form.getFieldProps('email')}
                label="Email address"
                textContentType="username"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => passwordInputRef.current.focus()}
            />
            <PasswordField
                {...form.getFieldProps('password')}
                ref={passwordInputRef}
                label="Password"
                isNew={isRegistering}
                enterKeyHint="go"
                onSubmitEditing={submitCredentials}
            />
            <FormActions>
                <FailureNotice error={form.failure} />
                <Button
                    label={isRegistering ? 'Create account' : 'Sign in'}
                    isBusy={form.activeActionName === 'credentials'}
                    onPress={submitCredentials}
                />
                {!isRegistering && (
                    <Button
                        label="Forgot your password?"
                        variant="text"
                        isBusy={form.activeActionName === 'link'}
                        onPress={requestResetLink}
                    />
                )}
            </FormActions>
        </FormScreen>
    );
}
