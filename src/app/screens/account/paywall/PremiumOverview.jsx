import {StyleSheet, useWindowDimensions, View} from 'react-native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Crown from 'lucide-react-native/icons/crown';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import QrCode from 'lucide-react-native/icons/qr-code';
import {BannerRod, Card, CardItem, Text} from 'app/components';
import {SPACING} from 'app/theme';
import {IconBanner} from '../IconBanner';

const SHORT_DISPLAY_HEIGHT = 750;
const SHORT_DISPLAY_SCALE = 0.55;
const ROD_WIDTH = 264;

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

/** The paywall's banners, title and list of features. */
export function PremiumOverview() {
    const scale = useWindowDimensions().height < SHORT_DISPLAY_HEIGHT ? SHORT_DISPLAY_SCALE : 1;

    return (
        <>
            <View style={styles.heading}>
                <BannerRod style={{width: ROD_WIDTH * scale}} />
                <View style={[styles.banners, {gap: SPACING.gap * scale}]}>
                    {BANNERS.map(({cloth, width, height}, index) => (
                        <IconBanner
                            key={index}
                            index={index}
                            cloth={cloth}
                            width={width * scale}
                            height={height * scale}
                        />
                    ))}
                </View>
                <Text variant={scale < 1 ? 'title' : 'display'} align="center" role="heading">
                    Warhost Premium
                </Text>
                <Text color="textSecondary" align="center">
                    For the hobby between the battles.
                </Text>
            </View>
            <Card>
                {FEATURES.map((feature) => (
                    <CardItem
                        key={feature.title}
                        titleVariant="heading"
                        iconColor="accent"
                        style={styles.feature}
                        {...feature}
                    />
                ))}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    heading: {alignItems: 'center', paddingBottom: SPACING.card},
    banners: {flexDirection: 'row', alignItems: 'flex-start', marginBottom: SPACING.card},
    feature: {paddingHorizontal: SPACING.screen, paddingVertical: SPACING.card},
});
