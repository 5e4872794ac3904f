import {StyleSheet, View} from 'react-native';
import {useTheme} from 'app/theme';

/**
 * The diamond ornament. Children are centred on it, upright.
 *
 * @param {object} props
 * @param {number} [props.size] From corner to corner.
 * @param {import('app/theme').ColorName | string} [props.color]
 * @param {boolean} [props.isOutlined]
 * @param {React.ReactNode} [props.children]
 */
export function Diamond({size = 10, color = 'accent', isOutlined = false, children}) {
    const resolvedColor = useTheme().resolveColor(color);
    const sideLength = size / Math.SQRT2;
    const paintStyle = isOutlined ? [styles.outline, {borderColor: resolvedColor}] : {backgroundColor: resolvedColor};

    return (
        <View style={[styles.frame, {width: size, height: size}]}>
            <View style={[styles.square, {width: sideLength, height: sideLength}, paintStyle]} />
            {children ? <View>{children}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {alignItems: 'center', justifyContent: 'center'},
    square: {position: 'absolute', transform: [{rotate: '45deg'}]},
    outline: {borderWidth: 1},
});
