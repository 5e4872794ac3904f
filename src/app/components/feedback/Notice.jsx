import {StyleSheet, View} from 'react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {RADII, SPACING, TARGET_SIZE, TONES, useTheme} from 'app/theme';
import {Touchable} from '../controls/Touchable';
import {Icon} from '../Icon';
import {Text} from '../Text';

const APPEARANCES_BY_TONE = {
    neutral: {...TONES.neutral, defaultIcon: Info, actionColor: 'accent'},
    accent: {...TONES.accent, defaultIcon: Info},
    success: {...TONES.success, defaultIcon: CircleCheck},
    warning: {...TONES.warning, defaultIcon: TriangleAlert},
    danger: {...TONES.danger, defaultIcon: CircleAlert},
    inverted: {fill: 'textPrimary', foreground: 'background', titleColor: 'background', defaultIcon: Info},
};

/**
 * Says what happened, and offers at most one action.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.detail]
 * @param {keyof typeof APPEARANCES_BY_TONE} [props.tone]
 * @param {import('../Icon').IconSource} [props.icon]
 * @param {string} [props.actionLabel]
 * @param {() => void} [props.onAction]
 * @param {React.ReactNode} [props.children] Further content under the detail.
 * @param {object} [props.style]
 */
export function Notice({title, detail, tone = 'neutral', icon, actionLabel, onAction, children, style}) {
    const {colors} = useTheme();
    const {fill, foreground, defaultIcon, titleColor, actionColor = foreground} = APPEARANCES_BY_TONE[tone];

    return (
        <View
            role={tone === 'danger' ? 'alert' : 'status'}
            style={[styles.notice, {backgroundColor: colors[fill]}, style]}>
            <Icon source={icon ?? defaultIcon} size={18} color={foreground} />
            <View style={styles.texts}>
                <Text variant="label" color={titleColor}>
                    {title}
                </Text>
                {detail ? (
                    <Text variant="caption" color="textSecondary">
                        {detail}
                    </Text>
                ) : null}
                {children}
            </View>
            {actionLabel ? (
                <Touchable accessibilityHint={title} onPress={() => onAction()} style={styles.action}>
                    <Text variant="label" color={actionColor} style={tone === 'inverted' && styles.underlined}>
                        {actionLabel}
                    </Text>
                </Touchable>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        minHeight: TARGET_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.card,
        paddingHorizontal: SPACING.card,
        borderRadius: RADII.field,
    },
    texts: {flex: 1, gap: 2, paddingVertical: SPACING.gap},
    action: {
        minHeight: TARGET_SIZE,
        minWidth: TARGET_SIZE,
        justifyContent: 'center',
        marginHorizontal: -SPACING.card,
        paddingHorizontal: SPACING.card,
    },
    underlined: {textDecorationLine: 'underline'},
});
