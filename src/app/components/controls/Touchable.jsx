import {Pressable, StyleSheet} from 'react-native';

/**
 * The base of everything that can be tapped: a button by default, dimmed while it is pressed.
 *
 * @param {import('react-native').PressableProps} props
 */
export function Touchable({role = 'button', style, ...pressableProps}) {
    return <Pressable role={role} style={({pressed}) => [style, pressed && styles.pressed]} {...pressableProps} />;
}

const styles = StyleSheet.create({
    pressed: {opacity: 0.7},
});
