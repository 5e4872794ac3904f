import {View} from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {CONTROL_HEIGHT, createThemedStyles, SPACING} from 'app/theme';
import {Touchable} from '../controls/Touchable';
import {Icon} from '../Icon';
import {Text} from '../Text';

/**
 * A row of a card. With `onPress` it is a button, and also accepts the props of `Touchable`.
 *
 * @param {object} props
 * @param {React.ReactNode} props.title
 * @param {import('app/theme').TextVariant} [props.titleVariant]
 * @param {import('app/theme').ColorName} [props.titleColor]
 * @param {number} [props.titleLineCount]
 * @param {React.ReactNode} [props.detail] A caption under the title.
 * @param {React.ReactNode} [props.children] Further content under the title, such as badges.
 * @param {import('../Icon').IconSource} [props.icon]
 * @param {import('app/theme').ColorName} [props.iconColor]
 * @param {React.ReactNode} [props.leading] Takes the position of the icon.
 * @param {string} [props.valueText] A caption at the end of the row.
 * @param {React.ReactNode} [props.trailing] Content at the end of the row that is not a control.
 * @param {React.ReactNode} [props.action] An `IconButton` beside the row, with its own target.
 * @param {boolean} [props.hasChevron]
 * @param {boolean} [props.isHighlighted]
 * @param {() => void} [props.onPress]
 */
export function CardItem({
    title,
    titleVariant = 'strong',
    titleColor,
    titleLineCount = 3,
    detail,
    children,
    icon,
    iconColor,
    leading,
    valueText,
    trailing,
    action,
    hasChevron = false,
    isHighlighted = false,
    onPress,
    style,
    ...rowProps
}) {
    const styles = useStyles();
    const Row = onPress ? Touchable : View;

    return (
        <View style={[styles.item, isHighlighted && styles.highlighted]}>
            <Row
                onPress={onPress && (() => onPress())}
                style={[styles.row, action && styles.rowBeforeAction, style]}
                {...rowProps}>
                {icon ? <Icon source={icon} color={iconColor} /> : leading}
                <View style={styles.texts}>
                    <Text variant={titleVariant} color={titleColor} numberOfLines={titleLineCount}>
                        {title}
                    </Text>
                    {detail ? (
                        <Text variant="caption" color="textSecondary">
                            {detail}
                        </Text>
                    ) : null}
                    {children}
                </View>
                {valueText ? (
                    <Text variant="caption" color="textSecondary" align="right" numberOfLines={2} style={styles.value}>
                        {valueText}
                    </Text>
                ) : null}
                {trailing}
                {hasChevron && <Icon source={ChevronRight} size={18} color="textTertiary" />}
            </Row>
            {action ? <View style={styles.action}>{action}</View> : null}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    item: {flexDirection: 'row', alignItems: 'center'},
    highlighted: {backgroundColor: colors.accentSubtle},
    row: {
        flex: 1,
        minHeight: CONTROL_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.card,
        paddingHorizontal: SPACING.card,
        paddingVertical: 9,
    },
    rowBeforeAction: {paddingRight: 4},
    texts: {flex: 1, gap: 3},
    value: {maxWidth: '45%'},
    action: {flexDirection: 'row', alignItems: 'center', paddingRight: 4},
}));
