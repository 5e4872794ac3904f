import {useMutation, useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {ActivityIndicator} from 'react-native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Mail from 'lucide-react-native/icons/mail';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {validateEmail} from 'core/account';
import {Button, EmptyState, PendingScreen, Screen, ScreenContent, ScreenHeader} from 'app/components';
import {describeFailure, FailureNotice} from 'app/components/account/FailureNotice';
import {useServices} from 'app/hooks';
import {useSession} from 'app/hooks/useSession';
import {useTheme} from 'app/theme';
import {EmailField} from './forms/CredentialFields';
import {FormActions, FormScreen} from './forms/FormScreen';
import {useAccountForm} from './forms/useAccountForm';

/** Only an address typed on this device is redeemed, so a stranger's link cannot take the device's records. */
function EmailConfirmation({token, onSignedIn, onLinkSent, onClose}) {
    const {account} = useServices();
    const form = useAccountForm({email: ''});
    const validators = {email: validateEmail};

    function redeemLink() {
        const sendValues = ({email}) => account.redeemMagicLink({email, token});
        form.submitForm({name: 'redemption', validators, sendValues, onSuccess: () => onSignedIn('signIn')});
    }

    function requestLink() {
        const sendValues = ({email}) => account.requestMagicLink({email, purpose: 'signIn'});
        form.submitForm({name: 'link', validators, sendValues, onSuccess: onLinkSent});
    }

    return (
        <FormScreen
            icon={Mail}
            title="Confirm it’s you"
            message="Enter the address that this link was sent to."
            onBack={onClose}>
            <EmailField
                {...form.getFieldProps('email')}
                label="Email address"
                enterKeyHint="go"
                onSubmitEditing={redeemLink}
            />
            <FormActions>
                <FailureNotice error={form.failure} />
                <Button label="Sign in" isBusy={form.activeActionName === 'redemption'} onPress={redeemLink} />
                <Button
                    label="Email me a new link"
                    variant="text"
                    isBusy={form.activeActionName === 'link'}
                    onPress={requestLink}
                />
            </FormActions>
        </FormScreen>
    );
}

function RedemptionFailure({error, linkRequest, onRetry, onLinkSent, onChangeEmail, onClose}) {
    const {account} = useServices();
    const {status, user} = useSession();
    const mutation = useMutation({mutationFn: account.requestMagicLink});
    const {title, detail} = describeFailure(error);

    if (error.code === 'invalidLink' && linkRequest.purpose === 'signIn' && status === 'signedIn') {
        return (
            <EmptyState icon={CloudCheck} title="You’re already signed in" message={user.email}>
                <Button label="Continue" onPress={onClose} />
            </EmptyState>
        );
    }
    return (
        <EmptyState icon={Link2Off} tone="danger" title={title} message={detail}>
            {error.code === 'invalidLink' ? (
                <>
                    <FailureNotice error={mutation.error} />
                    <Button
                        label="Email me a new link"
                        isBusy={mutation.isPending}
                        onPress={() => mutation.mutate(linkRequest, {onSuccess: () => onLinkSent(linkRequest)})}
                    />
                    <Button label="Use another address" variant="text" onPress={onChangeEmail} />
                </>
            ) : (
                <Button label="Try again" onPress={onRetry} />
            )}
        </EmptyState>
    );
}

function AutomaticRedemption({token, linkRequest, onSignedIn, onClose, ...failureProps}) {
    const {account} = useServices();
    const {colors} = useTheme();
    const {email, purpose} = linkRequest;
    const {
        mutate: redeemLink,
        isSuccess,
        error,
    } = useMutation({mutationFn: () => account.redeemMagicLink({email, token})});

    useEffect(() => redeemLink(), [redeemLink]);
    useEffect(() => {
        if (isSuccess) {
            onSignedIn(purpose);
        }
    }, [isSuccess, onSignedIn, purpose]);

    return (
        <Screen>
            <ScreenHeader onClose={onClose} />
            <ScreenContent hasBottomInset>
                {error ? (
                    <RedemptionFailure
                        error={error}
                        linkRequest={linkRequest}
                        onRetry={redeemLink}
                        onClose={onClose}
                        {...failureProps}
                    />
                ) : (
                    <EmptyState icon={WandSparkles} title="Signing you in" message={email}>
                        <ActivityIndicator color={colors.accent} />
                    </EmptyState>
                )}
            </ScreenContent>
        </Screen>
    );
}

/**
 * Redeems the magic link that opened the app.
 *
 * @param {object} props
 * @param {string} props.token
 * @param {(purpose: import('infra/account/accountService').LinkRequest['purpose']) => void} props.onSignedIn Must be stable.
 * @param {(linkRequest: import('infra/account/accountService').LinkRequest) => void} props.onLinkSent
 * @param {() => void} props.onClose
 */
export function AuthLinkScreen(props) {
    const {account} = useServices();
    const query = useQuery({queryKey: ['linkRequest', props.token], queryFn: account.getLinkRequest, gcTime: 0});
    const [isChangingEmail, setIsChangingEmail] = useState(false);

    if (!query.isSuccess) {
        return <PendingScreen query={query} onBack={props.onClose} />;
    }
    if (!query.data || isChangingEmail) {
        return <EmailConfirmation {...props} />;
    }
    return <AutomaticRedemption {...props} linkRequest={query.data} onChangeEmail={() => setIsChangingEmail(true)} />;
}
