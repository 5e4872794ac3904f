import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {Card, CardItem, Section} from 'app/components';
import {useSession} from 'app/hooks/useSession';
import {FormScreen} from './forms/FormScreen';
import {MagicLinkForm} from './forms/MagicLinkForm';

const BENEFITS = [
    {icon: UserPlus, title: 'The link creates your account', detail: 'It’s free, and there’s no password to remember.'},
    {icon: ScrollText, title: 'Your work comes with you', detail: 'Every list and game on this phone joins it.'},
    {icon: MonitorSmartphone, title: 'Follow a game live', detail: 'Keep score on one device, watch on another.'},
];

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
                <Section title="New here?">
                    <Card>
                        {BENEFITS.map((benefit) => (
                            <CardItem key={benefit.title} iconColor="accent" {...benefit} />
                        ))}
                    </Card>
                </Section>
            )}
        </FormScreen>
    );
}
