import {useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo, useColorScheme} from 'react-native';
import {useSetting} from 'app/hooks';
import {createTheme, ThemeContext} from 'app/theme';

function useIsSystemMotionReduced() {
    const [isReduced, setIsReduced] = useState(false);
    useEffect(() => {
        AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
        const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
        return () => subscription.remove();
    }, []);
    return isReduced;
}

/**
 * Provides the theme that follows from the app's settings and the system's.
 *
 * @param {{children: React.ReactNode}} props
 */
export function ThemeProvider({children}) {
    const [appearance] = useSetting('appearance');
    const [textScale] = useSetting('textScale');
    const [isMotionReducedInApp] = useSetting('isMotionReduced');
    const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
    const scheme = appearance === 'system' ? systemScheme : appearance;
    const isMotionReduced = useIsSystemMotionReduced() || isMotionReducedInApp;
    const theme = useMemo(
        () => createTheme({scheme, textScale, isMotionReduced}),
        [scheme, textScale, isMotionReduced],
    );

    return <ThemeContext value={theme}>{children}</ThemeContext>;
}
