import {useContext} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {ScreenFocusContext} from 'app/hooks/useScreenFocus';

/**
 * The base of everything that can be tapped: a button by default, dimmed while it is pressed.
 * It ignores a tap once its screen is covered or closed, so a double tap navigates once.
 *
 * @param {import('react-native').PressableProps} props
 */
export function Touchable({role = 'button', style, onPress, ...pressableProps}) {
    const screenFocus = useContext(ScreenFocusContext);

    return (
        <Pressable
            role={role}
            onPress={(event) => screenFocus.getValue() && onPress?.(event)}
            style={({pressed}) => [style, pressed && styles.pressed]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: {opacity: 0.7},
});
