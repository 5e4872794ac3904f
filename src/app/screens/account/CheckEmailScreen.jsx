import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import MailCheck from 'lucide-react-native/icons/mail-check';
import {Button, EmptyState, Screen, ScreenContent, ScreenHeader, showToast, Span} from 'app/components';
import {FailureNotice} from 'app/components/account/FailureNotice';
import {useServices} from 'app/hooks';
import {useCurrentTime} from 'app/hooks/useCurrentTime';
import {useSession} from 'app/hooks/useSession';

const RESEND_DELAY_SECONDS = 45;
const SECOND_MS = 1000;

function ResendButton({linkRequest}) {
    const {account, environment} = useServices();
    const nowMs = useCurrentTime(SECOND_MS);
    const [sentAtMs, setSentAtMs] = useState(nowMs);
    const mutation = useMutation({
        mutationFn: () => account.requestMagicLink(linkRequest),
        onSuccess() {
            setSentAtMs(Date.parse(environment.getTimestamp()));
            showToast('A new link is on its way');
        },
    });
    const remainingSeconds = RESEND_DELAY_SECONDS - Math.round((nowMs - sentAtMs) / SECOND_MS);

    return (
        <>
            <Button
                label={
                    remainingSeconds > 0 ? `Send again in 0:${String(remainingSeconds).padStart(2, '0')}` : 'Send again'
                }
                variant="secondary"
                isDisabled={remainingSeconds > 0}
                isBusy={mutation.isPending}
                onPress={mutation.mutate}
            />
            <FailureNotice error={mutation.error} />
        </>
    );
}

/**
 * Waits for the player to open the link that was mailed.
 *
 * @param {object} props
 * @param {import('infra/account/accountService').LinkRequest} props.linkRequest
 * @param {() => void} props.onSkip
 * @param {() => void} props.onBack
 */
export function CheckEmailScreen({linkRequest, onSkip, onBack}) {
    const {links} = useServices();
    const isSignedIn = useSession().status === 'signedIn';

    function openMailApp() {
        links.openMailApp().catch(() => showToast('No mail app was found. Open your inbox to find the link.'));
    }

    return (
        <Screen>
            <ScreenHeader onBack={onBack} />
            <ScreenContent hasBottomInset>
                <EmptyState
                    icon={MailCheck}
                    title="Check your email"
                    message={
                        <>
                            On this phone, open the link we sent to{'\n'}
                            <Span color="textPrimary" font="semiBold">
                                {linkRequest.email}
                            </Span>
                            {linkRequest.purpose === 'password' && '\nto choose a new password.'}
                        </>
                    }>
                    <Button label="Open mail app" onPress={openMailApp} />
                    <ResendButton linkRequest={linkRequest} />
                    <Button label={isSignedIn ? 'Not now' : 'Continue offline'} variant="text" onPress={onSkip} />
                </EmptyState>
            </ScreenContent>
        </Screen>
    );
}
