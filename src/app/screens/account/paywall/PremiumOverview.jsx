import {StyleSheet, View} from 'react-native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Crown from 'lucide-react-native/icons/crown';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import QrCode from 'lucide-react-native/icons/qr-code';
import {BannerRod, Card, CardItem, Text} from 'app/components';
import {SPACING} from 'app/theme';
import {IconBanner} from '../IconBanner';

const BANNERS = [
    {cloth: {color: '#33683B', grandAlliance: 'Order', icon: Paintbrush}, width: 68, height: 116},
    {cloth: {color: '#741836', grandAlliance: 'Death', icon: Crown}, width: 88, height: 152},
    {cloth: {color: '#22478C', grandAlliance: 'Order', icon: ChartNoAxesColumn}, width: 68, height: 116},
];

const FEATURES = [
    {icon: Paintbrush, title: 'Collection', detail: 'Every miniature, from sprue to battle-ready.'},
    {icon: ChartNoAxesColumn, title: 'Statistics', detail: 'Win rates by faction and by opponent.'},
    {icon: QrCode, title: 'Import and share', detail: 'Paste a list in. Send yours as text or QR.'},
];

function Banners() {
    return (
        <>
            <BannerRod style={styles.rod} />
            <View style={styles.banners}>
                {BANNERS.map((banner, index) => (
                    <IconBanner key={index} index={index} {...banner} />
                ))}
            </View>
        </>
    );
}

/**
 * The paywall's banners, title and list of features.
 *
 * @param {{isCompact: boolean}} props A compact overview omits the banners, so that the features fit a short display.
 */
export function PremiumOverview({isCompact}) {
    return (
        <>
            <View style={styles.heading}>
                {!isCompact && <Banners />}
                <Text variant={isCompact ? 'heading' : 'display'} align="center" role="heading">
                    Warhost Premium
                </Text>
                <Text color="textSecondary" align="center">
                    {isCompact ? 'The rules are always free.' : 'For the hobby between the battles.'}
                </Text>
            </View>
            <Card>
                {FEATURES.map((feature) => (
                    <CardItem
                        key={feature.title}
                        titleVariant={isCompact ? 'strong' : 'heading'}
                        iconColor="accent"
                        style={[styles.feature, !isCompact && styles.tallFeature]}
                        {...feature}
                    />
                ))}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    heading: {alignItems: 'center', paddingBottom: SPACING.card},
    rod: {width: 264},
    banners: {flexDirection: 'row', gap: SPACING.gap, alignItems: 'flex-start', marginBottom: SPACING.card},
    feature: {paddingHorizontal: SPACING.screen},
    tallFeature: {paddingVertical: SPACING.card},
});
