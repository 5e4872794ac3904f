import {useEffect, useState} from 'react';
import {Animated, Easing, StyleSheet, View} from 'react-native';
import {DURATIONS_MS, useTheme} from 'app/theme';

const STAGGER_MS = 60;
const SLIDE_DISTANCE = 280;

/**
 * Slides a banner down from its rod once. With reduced motion it fades in.
 *
 * @param {{index: number, style?: object, children: React.ReactNode}} props `index` orders the banners of one rod.
 */
export function BannerEntrance({index, style, children}) {
    const {isMotionReduced} = useTheme();
    const [progress] = useState(() => new Animated.Value(0));

    useEffect(() => {
        const timing = isMotionReduced
            ? {duration: DURATIONS_MS.fade}
            : {duration: DURATIONS_MS.banner, delay: index * STAGGER_MS};
        const animation = Animated.timing(progress, {
            ...timing,
            toValue: 1,
            easing: Easing.out(Easing.cubic),
            useNativeDriver: true,
        });
        animation.start();
        return () => animation.stop();
    }, [progress, index, isMotionReduced]);

    const translateY = progress.interpolate({
        inputRange: [0, 1],
        outputRange: [isMotionReduced ? 0 : -SLIDE_DISTANCE, 0],
    });

    return (
        <View style={[styles.clip, style]}>
            <Animated.View style={{opacity: progress, transform: [{translateY}]}}>{children}</Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    clip: {overflow: 'hidden'},
});
