import {useWindowDimensions} from 'react-native';
import {useTheme} from 'app/theme';

/** Below this display width, measured at the text's scale, a name has no room beside a table's columns. */
const NARROW_WIDTH_THRESHOLD = 340;

/**
 * Returns the combined text scale of the app and the system, and whether the display is narrow at that scale.
 *
 * @returns {{scale: number, isNarrow: boolean}}
 */
export function useTextFit() {
    const {width, fontScale} = useWindowDimensions();
    const scale = useTheme().textScale * fontScale;
    return {scale, isNarrow: width / scale < NARROW_WIDTH_THRESHOLD};
}
