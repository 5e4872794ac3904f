import {StyleSheet, View} from 'react-native';
import {SPACING, TARGET_SIZE} from 'app/theme';
import {Divider} from '../cards/Card';
import {Touchable} from '../controls/Touchable';
import {Diamond} from '../Diamond';
import {Icon} from '../Icon';
import {Text} from '../Text';

/**
 * A diamond, a heading and a line, then a caption or one action.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {import('app/theme').ColorName} [props.color] Of the diamond.
 * @param {import('app/theme').ColorName} [props.titleColor]
 * @param {React.ReactNode} [props.caption]
 * @param {React.ReactNode} [props.trailing] Content other than text, such as column headings.
 * @param {string} [props.actionLabel]
 * @param {import('../Icon').IconSource} [props.actionIcon]
 * @param {() => void} [props.onAction]
 */
export function SectionHeader({title, color, titleColor, caption, trailing, actionLabel, actionIcon, onAction}) {
    return (
        <View style={styles.header}>
            <Diamond color={color} />
            <Text variant="heading" color={titleColor} role="heading" numberOfLines={2} style={styles.title}>
                {title}
            </Text>
            <Divider style={styles.line} />
            {caption ? (
                <Text variant="caption" color="textSecondary" align="right" style={styles.caption}>
                    {caption}
                </Text>
            ) : null}
            {trailing}
            {actionLabel ? (
                <Touchable accessibilityHint={title} onPress={() => onAction()} style={styles.action}>
                    <Text variant="label" color="accent">
                        {actionLabel}
                    </Text>
                    {actionIcon && <Icon source={actionIcon} size={16} color="accent" />}
                </Touchable>
            ) : null}
        </View>
    );
}

/**
 * A `SectionHeader` with its content, for use inside `ScreenContent` or a sheet. The header supplies the gap above.
 *
 * @param {{children: React.ReactNode}} props Also accepts the props of `SectionHeader`.
 */
export function Section({children, ...headerProps}) {
    return (
        <View style={styles.section}>
            <SectionHeader {...headerProps} />
            <View style={styles.content}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {minHeight: TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap},
    title: {flexShrink: 1},
    line: {flexGrow: 1},
    caption: {maxWidth: '45%'},
    action: {
        minHeight: TARGET_SIZE,
        minWidth: TARGET_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: 4,
    },
    section: {marginTop: -6},
    content: {gap: SPACING.gap},
});
