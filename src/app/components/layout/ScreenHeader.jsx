import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import {SPACING, TARGET_SIZE} from 'app/theme';
import {IconButton} from '../controls/IconButton';
import {Text} from '../Text';

/**
 * The header of a pushed screen: Back or Close, a centred title, and icon buttons.
 *
 * @param {{title?: string, onBack?: () => void, onClose?: () => void, actions?: React.ReactNode}} props
 */
export function ScreenHeader({title, onBack, onClose, actions}) {
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.header, {marginTop: insets.top}]}>
            <View style={styles.side}>
                {onBack && (
                    <IconButton icon={ChevronLeft} color="textPrimary" accessibilityLabel="Back" onPress={onBack} />
                )}
                {onClose && <IconButton icon={X} color="textPrimary" accessibilityLabel="Close" onPress={onClose} />}
            </View>
            {title ? (
                <Text variant="heading" role="heading" numberOfLines={1} style={styles.title}>
                    {title}
                </Text>
            ) : null}
            <View style={[styles.side, styles.actions]}>{actions}</View>
        </View>
    );
}

/**
 * The header of a tab: a large title and icon buttons.
 *
 * @param {{title: string, actions?: React.ReactNode}} props
 */
export function TabHeader({title, actions}) {
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.header, {marginTop: insets.top}]}>
            <Text variant="display" role="heading" numberOfLines={1} style={styles.tabTitle}>
                {title}
            </Text>
            {actions}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4},
    side: {flexGrow: 1, flexBasis: 2 * TARGET_SIZE, flexDirection: 'row'},
    actions: {justifyContent: 'flex-end'},
    title: {flexShrink: 1},
    tabTitle: {flex: 1, paddingLeft: SPACING.card},
});
