import {useLayoutEffect, useRef, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {TARGET_SIZE, useTheme} from 'app/theme';

const COLLAPSE_DURATION_MS = 160;

/**
 * Shrinks from its previous height when `isCollapsed` becomes true. The collapsed child should have `flexGrow: 1`.
 *
 * @param {{isCollapsed: boolean, children: React.ReactNode}} props
 */
export function CollapseTransition({isCollapsed, children}) {
    const {isMotionReduced} = useTheme();
    const [minHeight] = useState(() => new Animated.Value(0));
    const measuredHeight = useRef(0);

    useLayoutEffect(() => {
        if (isCollapsed && measuredHeight.current > 0 && !isMotionReduced) {
            minHeight.setValue(measuredHeight.current);
            Animated.timing(minHeight, {
                toValue: TARGET_SIZE,
                duration: COLLAPSE_DURATION_MS,
                easing: Easing.out(Easing.quad),
                useNativeDriver: false,
            }).start();
        }
    }, [isCollapsed, isMotionReduced, minHeight]);

    function recordHeight({nativeEvent}) {
        measuredHeight.current = nativeEvent.layout.height;
    }

    return (
        <Animated.View onLayout={recordHeight} style={{minHeight}}>
            {children}
        </Animated.View>
    );
}
