import {useRef} from 'react';
import KeyRound from 'lucide-react-native/icons/key-round';
import {validateExistingPassword, validateNewPassword} from 'core/account';
import {Button, showToast} from 'app/components';
import {FailureNotice} from 'app/components/account/FailureNotice';
import {useServices} from 'app/hooks';
import {PasswordField} from './forms/CredentialFields';
import {FormActions, FormScreen} from './forms/FormScreen';
import {useAccountForm} from './forms/useAccountForm';

const SIGN_OUT_MESSAGE = 'Your other devices will be asked to sign in again.';

function usePasswordForm({initialValues, validators, email, onSaved, onLinkSent}) {
    const {account} = useServices();
    const form = useAccountForm(initialValues);

    function handleSaved() {
        showToast('Password saved');
        onSaved();
    }

    return {
        ...form,
        savePassword: () =>
            form.submitForm({name: 'password', validators, sendValues: account.setPassword, onSuccess: handleSaved}),
        requestLink: () =>
            form.submitForm({
                name: 'link',
                validators: {},
                sendValues: () => account.requestMagicLink({email, purpose: 'password'}),
                onSuccess: onLinkSent,
            }),
    };
}

function NewPasswordField({form, ref}) {
    return (
        <PasswordField
            {...form.getFieldProps('password')}
            ref={ref}
            label="New password"
            isNew
            enterKeyHint="done"
            onSubmitEditing={form.savePassword}
        />
    );
}

function SavePasswordAction({form}) {
    return (
        <>
            <FailureNotice error={form.failure} />
            <Button label="Save password" isBusy={form.activeActionName === 'password'} onPress={form.savePassword} />
        </>
    );
}

/**
 * Sets a password after a magic link, when the server needs no current one.
 *
 * @param {{onSaved: () => void, onBack: () => void}} props
 */
export function NewPasswordScreen({onSaved, onBack}) {
    const form = usePasswordForm({initialValues: {password: ''}, validators: {password: validateNewPassword}, onSaved});

    return (
        <FormScreen icon={KeyRound} title="Choose a password" message={SIGN_OUT_MESSAGE} onBack={onBack}>
            <NewPasswordField form={form} />
            <FormActions>
                <SavePasswordAction form={form} />
            </FormActions>
        </FormScreen>
    );
}

/**
 * Changes the password with the current one, or mails a link to reset it.
 *
 * @param {object} props
 * @param {string} props.email
 * @param {() => void} props.onSaved
 * @param {(linkRequest: import('infra/account/accountService').LinkRequest) => void} props.onLinkSent
 * @param {() => void} props.onBack
 */
export function ChangePasswordScreen({onBack, ...formProps}) {
    const form = usePasswordForm({
        initialValues: {currentPassword: '', password: ''},
        validators: {currentPassword: validateExistingPassword, password: validateNewPassword},
        ...formProps,
    });
    const newPasswordInputRef = useRef(null);

    return (
        <FormScreen icon={KeyRound} title="Change password" message={SIGN_OUT_MESSAGE} onBack={onBack}>
            <PasswordField
                {...form.getFieldProps('currentPassword')}
                label="Current password"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => newPasswordInputRef.current.focus()}
            />
            <NewPasswordField form={form} ref={newPasswordInputRef} />
            <FormActions>
                <SavePasswordAction form={form} />
                <Button
                    label="Forgot your password?"
                    variant="text"
                    isBusy={form.activeActionName === 'link'}
                    onPress={form.requestLink}
                />
            </FormActions>
        </FormScreen>
    );
}
