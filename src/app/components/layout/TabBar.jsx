import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Path} from 'react-native-svg';
import {createThemedStyles, useTheme} from 'app/theme';
import {Touchable} from '../controls/Touchable';
import {Icon} from '../Icon';
import {Text} from '../Text';

/**
 * The bar of the five tabs.
 *
 * @param {object} props
 * @param {{name: string, icon: import('../Icon').IconSource}[]} props.tabs
 * @param {string} props.selectedName
 * @param {(name: string) => void} props.onSelect
 */
export function TabBar({tabs, selectedName, onSelect}) {
    const styles = useStyles();
    const {colors} = useTheme();
    const insets = useSafeAreaInsets();

    return (
        <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
            {tabs.map(({name, icon}) => {
                const isSelected = name === selectedName;
                const color = isSelected ? 'accent' : 'textTertiary';
                return (
                    <Touchable
                        key={name}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => onSelect(name)}
                        style={styles.tab}>
                        {isSelected && (
                            <Svg width={32} height={7} style={styles.pointer}>
                                <Path d="M0 0H32V2L16 7L0 2Z" fill={colors.accent} />
                            </Svg>
                        )}
                        <Icon source={icon} size={22} color={color} />
                        <Text variant="micro" color={color} numberOfLines={1} adjustsFontSizeToFit>
                            {name}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    bar: {flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
    tab: {flex: 1, minHeight: 56, alignItems: 'center', gap: 2, paddingTop: 12, paddingBottom: 4},
    pointer: {position: 'absolute', top: -1},
}));
