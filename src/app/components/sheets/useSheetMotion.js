import {useEffect, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {Animated, Easing, PanResponder, useWindowDimensions} from 'react-native';
import {DURATIONS_MS, useTheme} from 'app/theme';

const DRAG_START_DISTANCE = 6;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 0.8;

function createTiming(value, toValue, duration) {
    return Animated.timing(value, {toValue, duration, easing: Easing.out(Easing.cubic), useNativeDriver: true});
}

function useDragToClose(onClose) {
    const [dragOffset] = useState(() => new Animated.Value(0));
    const onCloseRef = useRef(onClose);
    useEffect(() => {
        onCloseRef.current = onClose;
    });

    const [{panHandlers}] = useState(() => {
        const resetOffset = () => createTiming(dragOffset, 0, DURATIONS_MS.sheet).start();
        return PanResponder.create({
            onMoveShouldSetPanResponder: (event, {dy}) => dy > DRAG_START_DISTANCE,
            onPanResponderMove: (event, {dy}) => dragOffset.setValue(Math.max(0, dy)),
            onPanResponderTerminate: resetOffset,
            onPanResponderRelease(event, {dy, vy}) {
                if (dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY) {
                    onCloseRef.current();
                }
                resetOffset();
            },
        });
    });

    return {dragOffset, panHandlers};
}

/**
 * Animates a sheet in and out, and lets a downward drag close it.
 *
 * @param {{id: string, isClosing: boolean, onClose: () => void, onClosed: (id: string) => void}} sheet
 * @returns {{scrimStyle: object, panelStyle: object, panHandlers: object}}
 */
export function useSheetMotion({id, isClosing, onClose, onClosed}) {
    const {isMotionReduced} = useTheme();
    const {height: windowHeight} = useWindowDimensions();
    const [progress] = useState(() => new Animated.Value(0));
    const {dragOffset, panHandlers} = useDragToClose(onClose);

    useLayoutEffect(() => {
        if (isClosing && isMotionReduced) {
            onClosed(id);
            return undefined;
        }
        const animation = createTiming(
            progress,
            isClosing ? 0 : 1,
            isMotionReduced ? DURATIONS_MS.fade : DURATIONS_MS.sheet,
        );
        animation.start(() => isClosing && onClosed(id));
        return () => animation.stop();
    }, [progress, id, isClosing, isMotionReduced, onClosed]);

    return useMemo(() => {
        const slideOffset = progress.interpolate({
            inputRange: [0, 1],
            outputRange: [isMotionReduced ? 0 : windowHeight, 0],
        });
        return {
            scrimStyle: {opacity: progress},
            panelStyle: {
                opacity: isMotionReduced ? progress : 1,
                transform: [{translateY: Animated.add(slideOffset, dragOffset)}],
            },
            panHandlers,
        };
    }, [progress, dragOffset, panHandlers, isMotionReduced, windowHeight]);
}
