import {StyleSheet, View} from 'react-native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Import from 'lucide-react-native/icons/import';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {Card, CardItem, Diamond, Divider, Row, Screen, ScreenContent, TabHeader, Text} from 'app/components';
import {PremiumBadge} from 'app/components/premium/PremiumBadge';
import {PurchaseNotice} from 'app/components/premium/PurchaseNotice';
import {SyncNotice} from 'app/components/sync/SyncNotice';
import {useRulesManifest, useServices} from 'app/hooks';
import {useSession} from 'app/hooks/useSession';
import {SPACING} from 'app/theme';
import {AccountItem} from './AccountItem';
import {DeletionItem} from './DeletionItem';
import {PremiumItem} from './PremiumItem';
import {RestorePurchasesItem} from './RestorePurchasesItem';
import {RulesDataItem} from './RulesDataItem';
import {SettingsCard} from './SettingsCard';
import {SignOutItem} from './SignOutItem';
import {WebLinksItem} from './WebLinksItem';

function PremiumFeatureItem(itemProps) {
    return <CardItem trailing={<PremiumBadge />} hasChevron {...itemProps} />;
}

function FanMadeNotice() {
    const {appVersion} = useServices();
    const {sourceCredit} = useRulesManifest();

    return (
        <View style={styles.notice}>
            <Row>
                <Divider style={styles.line} />
                <Diamond />
                <Divider style={styles.line} />
            </Row>
            <Text variant="caption" color="textTertiary" align="center">
                {`Warhost ${appVersion} is an unofficial fan creation, not affiliated with Games Workshop. Rules come from ${sourceCredit}.`}
            </Text>
        </View>
    );
}

/**
 * The More tab: the account, premium features, settings and legal notices.
 *
 * @param {Record<'onSignIn' | 'onOpenAccount' | 'onSubscribe' | 'onOpenCollection' | 'onOpenStatistics' | 'onImportList'
 *     | 'onOpenPrivacy' | 'onOpenLicences', () => void>} props
 */
export function MoreScreen({
    onSignIn,
    onOpenAccount,
    onSubscribe,
    onOpenCollection,
    onOpenStatistics,
    onImportList,
    onOpenPrivacy,
    onOpenLicences,
}) {
    const {status, user} = useSession();

    return (
        <Screen>
            <TabHeader title="More" />
            <ScreenContent contentContainerStyle={styles.content}>
                <SyncNotice onSignIn={onSignIn} />
                <Card>
                    <AccountItem titleLineCount={1} onPress={user ? onOpenAccount : onSignIn} />
                    <PremiumItem onSubscribe={onSubscribe} />
                </Card>
                <PurchaseNotice />
                <Card>
                    <PremiumFeatureItem icon={Paintbrush} title="Collection" onPress={onOpenCollection} />
                    <PremiumFeatureItem icon={ChartNoAxesColumn} title="Statistics" onPress={onOpenStatistics} />
                    <PremiumFeatureItem icon={Import} title="Import a list" onPress={onImportList} />
                    {status === 'signedIn' && <WebLinksItem />}
                </Card>
                <SettingsCard />
                <Card>
                    <RulesDataItem />
                    <RestorePurchasesItem />
                    <CardItem icon={ShieldCheck} title="Privacy" hasChevron onPress={onOpenPrivacy} />
                    <CardItem icon={Scale} title="Licences" hasChevron onPress={onOpenLicences} />
                </Card>
                <Card>
                    {user && <SignOutItem />}
                    <DeletionItem onSignIn={onSignIn} />
                </Card>
                <FanMadeNotice />
            </ScreenContent>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {gap: SPACING.card},
    notice: {alignItems: 'center', gap: SPACING.gap, paddingTop: SPACING.card},
    line: {width: 48},
});
