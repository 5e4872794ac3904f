import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {createThemedStyles, RADII, SPACING} from 'app/theme';

/**
 * A line between rows, or with `isVertical` between columns.
 *
 * @param {{isVertical?: boolean, style?: object}} props
 */
export function Divider({isVertical = false, style}) {
    const styles = useStyles();
    return <View style={[isVertical ? styles.verticalDivider : styles.divider, style]} />;
}

/**
 * A surface whose children are rows divided by lines. With `isPadded` it holds free content instead.
 *
 * @param {{children: React.ReactNode, isPadded?: boolean} & import('react-native').ViewProps} props
 */
export function Card({children, isPadded = false, style, ...viewProps}) {
    const styles = useStyles();

    return (
        <View style={[styles.sides, styles.top, styles.bottom, isPadded && styles.padded, style]} {...viewProps}>
            {isPadded
                ? children
                : Children.toArray(children).map((child, index) => (
                      <Fragment key={child.key}>
                          {index > 0 && <Divider />}
                          {child}
                      </Fragment>
                  ))}
        </View>
    );
}

/**
 * One row of a card whose rows are the items of a virtualised list.
 *
 * @param {{isFirst: boolean, isLast: boolean, children: React.ReactNode}} props
 */
export function CardSlice({isFirst, isLast, children}) {
    const styles = useStyles();
    return <View style={[styles.sides, isFirst && styles.top, isLast && styles.bottom]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
    sides: {
        overflow: 'hidden',
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    top: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
    bottom: {borderBottomWidth: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card},
    padded: {gap: SPACING.gap, padding: SPACING.card},
    divider: {height: 1, backgroundColor: colors.border},
    verticalDivider: {width: 1, alignSelf: 'stretch', backgroundColor: colors.border},
}));
