import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'app/theme';

/** @typedef {React.ComponentType<any>} IconSource The default export of a `lucide-react-native/icons` module. */

/**
 * A decorative icon in a theme colour.
 *
 * @type {React.FC<{source: IconSource, size?: number, color?: string, strokeWidth?: number, isFilled?: boolean}>}
 */
export const Icon = memo(function IconContent({
    source: Source,
    size = 20,
    color = 'textSecondary',
    strokeWidth = 2,
    isFilled = false,
}) {
    const resolvedColor = useTheme().resolveColor(color);

    return (
        <Source
            size={size}
            color={resolvedColor}
            fill={isFilled ? resolvedColor : 'none'}
            strokeWidth={strokeWidth}
            style={styles.icon}
        />
    );
});

const styles = StyleSheet.create({
    icon: {flexShrink: 0},
});
