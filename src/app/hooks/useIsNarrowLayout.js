import {useWindowDimensions} from 'react-native';
import {useTheme} from 'app/theme';

const MIN_REGULAR_WIDTH = 340;

/**
 * Returns true when the display is narrow for its text size, so that a row has room only for its essentials.
 *
 * @returns {boolean}
 */
export function useIsNarrowLayout() {
    const {width, fontScale} = useWindowDimensions();
    return width / (fontScale * useTheme().textScale) < MIN_REGULAR_WIDTH;
}
