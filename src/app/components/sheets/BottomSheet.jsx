import {useLayoutEffect} from 'react';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import X from 'lucide-react-native/icons/x';
import {SPACING} from 'app/theme';
import {IconButton} from '../controls/IconButton';
import {SCROLL_PROPS} from '../layout/Screen';
import {Text} from '../Text';
import {useHostedSheet} from './SheetHost';

function SheetHeader({title, subtitle, trailing, onClose}) {
    return (
        <View style={styles.header}>
            <View style={styles.titles}>
                <Text variant="title" role="heading" numberOfLines={2}>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="caption" color="textSecondary">
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            {trailing}
            <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />
        </View>
    );
}

/**
 * A sheet that is open for as long as it is mounted, wherever in a screen that is. Its children are drawn by the
 * screen's `SheetHost`, so they do not see a context that is provided inside the screen.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {() => void} props.onClose Called for the close button, the scrim, a drag and Android Back.
 * @param {React.ReactNode} props.children
 * @param {string} [props.subtitle]
 * @param {React.ReactNode} [props.headerTrailing]
 * @param {React.ReactNode} [props.toolbar] Fixed above the content, such as a search field.
 * @param {React.ReactNode} [props.footer] A fixed row of buttons. Give each a `flex`.
 * @param {boolean} [props.hasHeader]
 * @param {boolean} [props.isTall] Keeps the full height, whatever the content.
 * @param {boolean} [props.isScrollable] Pass false when the child is a `FlatList`, which then sets its own margins.
 */
export function BottomSheet({
    title,
    onClose,
    children,
    subtitle,
    headerTrailing,
    toolbar,
    footer,
    hasHeader = true,
    isTall = false,
    isScrollable = true,
}) {
    useLayoutEffect(() => Keyboard.dismiss(), []);
    useHostedSheet({
        title,
        isTall,
        onClose,
        header: hasHeader && (
            <SheetHeader title={title} subtitle={subtitle} trailing={headerTrailing} onClose={onClose} />
        ),
        content: (
            <>
                {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
                {isScrollable ? (
                    <ScrollView {...SCROLL_PROPS} contentContainerStyle={styles.content}>
                        {children}
                    </ScrollView>
                ) : (
                    children
                )}
                {footer ? <View style={styles.footer}>{footer}</View> : null}
            </>
        ),
    });
    return null;
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: SPACING.screen,
        paddingRight: 6,
        paddingVertical: SPACING.gap,
    },
    titles: {flex: 1, gap: 2},
    toolbar: {gap: 4, paddingHorizontal: SPACING.screen, paddingVertical: 4},
    content: {flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingVertical: 4},
    footer: {flexDirection: 'row', gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingTop: SPACING.card},
});
