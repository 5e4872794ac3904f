import {StyleSheet} from 'react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Link from 'lucide-react-native/icons/link';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import {Card, CardItem, Icon, Screen, ScreenContent, ScreenHeader} from 'app/components';
import {useExternalPages} from 'app/hooks/useExternalPages';
import {SPACING} from 'app/theme';

const STATEMENTS = [
    {icon: EyeOff, title: 'No tracking', detail: 'Warhost has no adverts or analytics, and your data is never sold.'},
    {
        icon: Smartphone,
        title: 'Without an account',
        detail: 'Everything stays on this phone. The app contacts our server only to check for newer rules.',
    },
    {
        icon: Cloud,
        title: 'With an account',
        detail: 'Our server stores your email address, lists, games, collection and photos, to sign you in and sync your devices.',
    },
    {
        icon: Link,
        title: 'Sharing',
        detail: 'Other players see only what you share. Anyone with a list’s web link can read it until you turn the link off.',
    },
    {
        icon: CreditCard,
        title: 'Payments',
        detail: 'Apple or Google takes the payment. We keep only your subscription’s reference and expiry date.',
    },
    {
        icon: Trash,
        title: 'Deletion',
        detail: '“Delete my data” under More clears this phone at once, and erases your account within 30 days.',
    },
];

/**
 * Summarises the privacy policy, and links to it.
 *
 * @param {{onBack: () => void}} props
 */
export function PrivacyScreen({onBack}) {
    const {openPrivacyPolicy, openTerms} = useExternalPages();
    const externalIcon = <Icon source={ExternalLink} size={18} color="textTertiary" />;

    return (
        <Screen>
            <ScreenHeader title="Privacy" onBack={onBack} />
            <ScreenContent hasBottomInset contentContainerStyle={styles.content}>
                <Card>
                    {STATEMENTS.map((statement) => (
                        <CardItem
                            key={statement.title}
                            titleVariant="heading"
                            iconColor="accent"
                            style={styles.statement}
                            {...statement}
                        />
                    ))}
                </Card>
                <Card>
                    <CardItem
                        role="link"
                        title="Full privacy policy"
                        trailing={externalIcon}
                        onPress={openPrivacyPolicy}
                    />
                    <CardItem role="link" title="Terms of use" trailing={externalIcon} onPress={openTerms} />
                </Card>
            </ScreenContent>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {gap: SPACING.card},
    statement: {paddingVertical: SPACING.card},
});
