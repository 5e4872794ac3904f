import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FactionHeader, IconButton, Text} from 'app/components';
import {useTextFit} from 'app/hooks/useTextFit';
import {SPACING, TARGET_SIZE} from 'app/theme';

const BAR_HEIGHT = 52;
const MAX_DISPLAY_TITLE_LENGTH = 18;

/** The scroll offsets between which the compact header fades in. */
const COLLAPSE_RANGE = [8, 40];

/**
 * Tracks the offset of an `Animated` scroll view or list, on which `scrollProps` are spread.
 *
 * @returns {{scrollOffset: Animated.Value, scrollProps: object}}
 */
export function useScrollOffset() {
    const [tracker] = useState(() => {
        const scrollOffset = new Animated.Value(0);
        const onScroll = Animated.event([{nativeEvent: {contentOffset: {y: scrollOffset}}}], {useNativeDriver: true});
        return {scrollOffset, scrollProps: {onScroll, scrollEventThrottle: 16, bounces: false}};
    });
    return tracker;
}

/**
 * The banner at the top of a page's scrolling content.
 *
 * @param {{faction: object, overline: string, title: string, epithet?: string, caption: string}} props
 */
export function ExpandedHeader({faction, overline, title, epithet, caption}) {
    const {scale} = useTextFit();

    return (
        <FactionHeader faction={faction} edgeDepth={20}>
            <View style={styles.bar}>
                <Text variant="overline" color="onFaction" align="center" numberOfLines={2}>
                    {overline}
                </Text>
            </View>
            <View style={styles.titles}>
                <Text
                    variant={title.length * scale > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
                    color="onFaction"
                    align="center"
                    role="heading">
                    {title}
                </Text>
                {epithet ? (
                    <Text variant="heading" color="emblemBorder" align="center">
                        {epithet}
                    </Text>
                ) : null}
                <Text variant="caption" color="onFaction" align="center" style={styles.caption}>
                    {caption}
                </Text>
            </View>
        </FactionHeader>
    );
}

/**
 * A one-line banner. With `scrollOffset` it floats above the content, and appears once that is scrolled.
 *
 * @param {object} props
 * @param {object} props.faction
 * @param {string} props.title
 * @param {Animated.Value} [props.scrollOffset]
 * @param {number} [props.buttonCount] The icon buttons on the right, which the title stays clear of.
 * @param {React.ReactNode} [props.children]
 */
export function CompactHeader({faction, title, scrollOffset, buttonCount = 1, children}) {
    const banner = (
        <FactionHeader faction={faction}>
            <View style={[styles.bar, {paddingHorizontal: buttonCount * TARGET_SIZE}]}>
                <Text variant="heading" color="onFaction" align="center" numberOfLines={1}>
                    {title}
                </Text>
            </View>
            {children}
        </FactionHeader>
    );
    if (!scrollOffset) {
        return banner;
    }
    const opacity = scrollOffset.interpolate({inputRange: COLLAPSE_RANGE, outputRange: [0, 1], extrapolate: 'clamp'});
    return (
        <Animated.View style={[styles.overlay, {opacity}]}>
            <View aria-hidden>{banner}</View>
        </Animated.View>
    );
}

/**
 * Back and further icon buttons, which stay above both headers.
 *
 * @param {{onBack: () => void, children?: React.ReactNode}} props
 */
export function HeaderButtons({onBack, children}) {
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.overlay, styles.buttons, {top: insets.top}]}>
            <IconButton icon={ChevronLeft} color="onFaction" accessibilityLabel="Back" onPress={onBack} />
            <View style={styles.spacer} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {minHeight: BAR_HEIGHT, justifyContent: 'center', paddingHorizontal: 2 * TARGET_SIZE},
    titles: {marginTop: -10, paddingHorizontal: SPACING.screen, paddingBottom: 14},
    caption: {marginTop: 4},
    overlay: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1},
    buttons: {height: BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4},
    spacer: {flex: 1},
});
