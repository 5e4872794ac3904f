import {Animated, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, RADII} from 'app/theme';
import {useBottomPadding} from '../layout/Screen';
import {useSheetMotion} from './useSheetMotion';

/** The strip of scrim that stays visible above the tallest sheet. */
const TOP_CLEARANCE = 24;

/**
 * The scrim and the panel of one sheet. Only `SheetHost` renders it.
 *
 * @param {object} props The argument of `useHostedSheet`, and the following.
 * @param {string} props.id
 * @param {boolean} props.isTopmost
 * @param {boolean} [props.isClosing] True from the owner's unmount until the exit animation calls `onClosed`.
 * @param {(id: string) => void} props.onClosed
 */
export function SheetFrame({id, title, isTall, header, content, isTopmost, isClosing = false, onClose, onClosed}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const paddingBottom = useBottomPadding();
    const {scrimStyle, panelStyle, panHandlers} = useSheetMotion({id, isClosing, onClose, onClosed});

    return (
        <View
            aria-hidden={!isTopmost}
            style={[
                StyleSheet.absoluteFill,
                styles.overlay,
                {paddingTop: insets.top + TOP_CLEARANCE},
                isClosing && styles.inert,
            ]}>
            <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
                <Pressable
                    aria-hidden
                    accessible={false}
                    tabIndex={-1}
                    onPress={() => onClose()}
                    style={styles.scrim}
                />
            </Animated.View>
            <Animated.View
                role="dialog"
                aria-label={title}
                aria-modal={isTopmost}
                onAccessibilityEscape={() => onClose()}
                style={[styles.panel, isTall && styles.tall, {paddingBottom}, panelStyle]}>
                <View {...panHandlers}>
                    <View style={styles.handle} />
                    {header}
                </View>
                {content}
            </Animated.View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    overlay: {justifyContent: 'flex-end', overflow: 'hidden'},
    inert: {pointerEvents: 'none'},
    scrim: {flex: 1, backgroundColor: colors.scrim},
    panel: {
        flexShrink: 1,
        marginHorizontal: -1,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: colors.borderStrong,
        borderTopLeftRadius: RADII.sheet,
        borderTopRightRadius: RADII.sheet,
        backgroundColor: colors.background,
    },
    tall: {flex: 1, maxHeight: 760},
    handle: {
        width: 36,
        height: 4,
        alignSelf: 'center',
        marginTop: 8,
        borderRadius: 2,
        backgroundColor: colors.borderStrong,
    },
}));
