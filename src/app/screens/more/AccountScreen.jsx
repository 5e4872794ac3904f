import {useMutation} from '@tanstack/react-query';
import {format} from 'date-fns/format';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Split from 'lucide-react-native/icons/split';
import {formatCount} from 'core/text';
import {Card, CardItem, Notice, Screen, ScreenContent, ScreenHeader, Section} from 'app/components';
import {FailureNotice} from 'app/components/account/FailureNotice';
import {SyncNotice} from 'app/components/sync/SyncNotice';
import {useServices} from 'app/hooks';
import {useSession} from 'app/hooks/useSession';
import {useSyncStatus} from 'app/hooks/useSyncStatus';
import {AccountItem} from './AccountItem';
import {DeletionItem} from './DeletionItem';
import {SignOutItem} from './SignOutItem';

function SyncSection() {
    const {photos, sync} = useServices();
    const {status, rejectedCount} = useSyncStatus();
    const isOffline = status === 'offline';

    function syncAccount() {
        sync.syncNow();
        photos.uploadPhotos();
    }

    return (
        <Section title="Sync">
            {rejectedCount > 0 && (
                <Notice
                    tone="warning"
                    icon={CloudAlert}
                    title={`${formatCount(rejectedCount, 'item')} only on this phone`}
                    detail="Open anything marked “Not synced” to see why."
                />
            )}
            <Card>
                <CardItem
                    icon={RefreshCw}
                    iconColor={isOffline ? 'textTertiary' : 'accent'}
                    title="Sync now"
                    titleColor={isOffline ? 'textTertiary' : 'accent'}
                    detail="Changes also sync by themselves."
                    disabled={isOffline}
                    onPress={syncAccount}
                />
                <CardItem
                    icon={Split}
                    title="No edit is lost"
                    detail="If two devices change the same thing, the later change wins and the other is kept as “Other version”."
                />
            </Card>
        </Section>
    );
}

/**
 * The signed-in player's sync status, password, sign-out and deletion.
 *
 * @param {object} props
 * @param {(email: string) => void} props.onChangePassword
 * @param {(linkRequest: import('infra/account/accountService').LinkRequest) => void} props.onLinkSent
 * @param {() => void} props.onSignIn
 * @param {() => void} props.onBack
 */
export function AccountScreen({onChangePassword, onLinkSent, onSignIn, onBack}) {
    const {account} = useServices();
    const {status, user} = useSession();
    const linkMutation = useMutation({mutationFn: account.requestMagicLink});
    const isSignedIn = status === 'signedIn';
    const pendingPurpose = linkMutation.isPending ? linkMutation.variables.purpose : null;

    function requestLink(purpose) {
        if (!linkMutation.isPending) {
            linkMutation.mutate({email: user.email, purpose}, {onSuccess: (linkRequest) => onLinkSent(linkRequest)});
        }
    }

    return (
        <Screen>
            <ScreenHeader title="Account" onBack={onBack} />
            {user && (
                <ScreenContent hasBottomInset>
                    <Card>
                        <AccountItem />
                        <CardItem icon={CalendarDays} title="Joined" valueText={format(user.createdAt, 'd MMM yyyy')} />
                    </Card>
                    <SyncNotice onSignIn={onSignIn} />
                    {isSignedIn && !user.isEmailVerified && (
                        <Notice
                            tone="accent"
                            icon={MailWarning}
                            title="Confirm your email address"
                            detail="Open the link we sent you on this phone."
                            actionLabel={pendingPurpose === 'verification' ? 'Sending…' : 'Resend'}
                            onAction={() => requestLink('verification')}
                        />
                    )}
                    <FailureNotice error={linkMutation.error} />
                    {isSignedIn && <SyncSection />}
                    <Section title="Sign-in and data">
                        <Card>
                            {isSignedIn && user.hasPassword && (
                                <CardItem
                                    icon={KeyRound}
                                    title="Change password"
                                    hasChevron
                                    onPress={() => onChangePassword(user.email)}
                                />
                            )}
                            {isSignedIn && !user.hasPassword && (
                                <CardItem
                                    icon={KeyRound}
                                    title="Set a password"
                                    detail={
                                        pendingPurpose === 'password' ? 'Sending…' : 'We’ll email you a link first.'
                                    }
                                    hasChevron
                                    onPress={() => requestLink('password')}
                                />
                            )}
                            <SignOutItem />
                            <DeletionItem onSignIn={onSignIn} />
                        </Card>
                    </Section>
                </ScreenContent>
            )}
        </Screen>
    );
}
