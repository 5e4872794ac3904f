import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import Axe from 'lucide-react-native/icons/axe';
import HandFist from 'lucide-react-native/icons/hand-fist';
import Skull from 'lucide-react-native/icons/skull';
import Zap from 'lucide-react-native/icons/zap';
import {BannerEntrance, BannerRod} from 'app/components';
import {BrandBanner, BRASS_COLORS} from 'app/components/premium/BrandBanner';
import {useElementSize} from 'app/hooks';
import {IconBanner} from '../IconBanner';

const ARTWORK_SIZE = {width: 364, height: 308};
const MIN_SCALE = 0.3;

const LEFT_BANNERS = [
    {index: 2, cloth: {color: '#533C85', grandAlliance: 'Death', icon: Skull}, width: 52, height: 148},
    {index: 1, cloth: {color: '#22478C', grandAlliance: 'Order', icon: Zap}, width: 58, height: 204},
];
const RIGHT_BANNERS = [
    {index: 1, cloth: {color: '#961C1C', grandAlliance: 'Chaos', icon: Axe}, width: 58, height: 204},
    {index: 2, cloth: {color: '#44622C', grandAlliance: 'Destruction', icon: HandFist}, width: 52, height: 148},
];

function Finial({scale}) {
    return (
        <Svg width={18 * scale} height={38 * scale} viewBox="0 0 18 38">
            <Path d="M9 0L18 19L11.5 28V38H6.5V28L0 19Z" fill={BRASS_COLORS.light} />
            <Path d="M9 0L18 19L11.5 28V38H9Z" fill={BRASS_COLORS.dark} />
        </Svg>
    );
}

/** The five banners of Welcome. They scale to the space that the form and the keyboard leave, or give it up. */
export function WelcomeBanners() {
    const [size, sizeProps] = useElementSize();
    const scale = size ? Math.min(size.width / ARTWORK_SIZE.width, size.height / ARTWORK_SIZE.height) : 0;

    function renderBanner({index, cloth, width, height}) {
        return <IconBanner key={index} index={index} cloth={cloth} width={width * scale} height={height * scale} />;
    }

    return (
        <View {...sizeProps} style={styles.frame}>
            {scale >= MIN_SCALE && (
                <View style={[StyleSheet.absoluteFill, styles.artwork]}>
                    <Finial scale={scale} />
                    <BannerRod style={{width: ARTWORK_SIZE.width * scale}} />
                    <View style={[styles.banners, {gap: 4 * scale}]}>
                        {LEFT_BANNERS.map(renderBanner)}
                        <BannerEntrance index={0}>
                            <BrandBanner width={104 * scale} height={264 * scale} />
                        </BannerEntrance>
                        {RIGHT_BANNERS.map(renderBanner)}
                    </View>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {flexGrow: 1},
    artwork: {alignItems: 'center', justifyContent: 'center'},
    banners: {flexDirection: 'row', alignItems: 'flex-start'},
});
