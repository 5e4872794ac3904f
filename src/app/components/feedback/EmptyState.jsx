import times from 'lodash/times.js';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTextFit} from 'app/hooks/useTextFit';
import {SPACING, useTheme} from 'app/theme';
import {OutlinedEmblem} from '../heraldry/Emblem';
import {Text} from '../Text';

const RING_SIZE = 208;
const CENTER = RING_SIZE / 2;
const RING_RADIUS = 98;
const TICK_COUNT = 72;
const DIAMOND_COUNT = 8;

function formatRingPoint(radius, turnFraction) {
    const angle = 2 * Math.PI * turnFraction;
    return `${(CENTER + radius * Math.cos(angle)).toFixed(1)} ${(CENTER + radius * Math.sin(angle)).toFixed(1)}`;
}

const TICKS_PATH = times(
    TICK_COUNT,
    (index) => `M${formatRingPoint(84, index / TICK_COUNT)}L${formatRingPoint(88, index / TICK_COUNT)}`,
).join('');
const DIAMONDS_PATH = times(
    DIAMOND_COUNT,
    (index) => `M${formatRingPoint(RING_RADIUS, index / DIAMOND_COUNT)}m0 -4.5l4.5 4.5l-4.5 4.5l-4.5 -4.5z`,
).join('');

function Ring({children}) {
    const {colors} = useTheme();

    return (
        <View style={styles.ring}>
            <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
                <Circle
                    cx={CENTER}
                    cy={CENTER}
                    r={RING_RADIUS}
                    fill="none"
                    stroke={colors.accent}
                    strokeOpacity={0.35}
                />
                <Path d={TICKS_PATH} stroke={colors.accent} strokeOpacity={0.3} />
                <Path d={DIAMONDS_PATH} fill={colors.background} stroke={colors.accent} />
            </Svg>
            {children}
        </View>
    );
}

/**
 * Fills a screen that has nothing to show, and says what to do next. Put it inside something that scrolls.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {React.ReactNode} props.message
 * @param {import('../Icon').IconSource} [props.icon]
 * @param {import('app/theme').Tone} [props.tone]
 * @param {React.ReactNode} [props.artwork] Replaces the emblem inside the ring.
 * @param {React.ReactNode} [props.children] Buttons.
 */
export function EmptyState({title, message, icon, tone, artwork, children}) {
    // With large text, the ring would push the buttons off the display.
    const hasRing = !useTextFit().isNarrow;

    return (
        <View style={styles.container}>
            {hasRing && <Ring>{artwork ?? <OutlinedEmblem icon={icon} tone={tone} width={88} />}</Ring>}
            <Text variant="title" align="center" role="heading">
                {title}
            </Text>
            <Text color="textSecondary" align="center" style={styles.message}>
                {message}
            </Text>
            <View style={styles.actions}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4, paddingVertical: SPACING.screen},
    ring: {
        width: RING_SIZE,
        height: RING_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: SPACING.card,
    },
    message: {maxWidth: 300},
    actions: {width: 280, maxWidth: '100%', gap: SPACING.gap, marginTop: SPACING.screen},
});
