import ImageIcon from 'lucide-react-native/icons/image';
import {Image, StyleSheet, View} from 'react-native';
import {Icon, Text} from 'app/components';
import {usePhotoFileUri} from 'app/hooks/usePhoto';
import {SPACING} from 'app/theme';

/**
 * An item's photo as a row of a card, or a placeholder until the device has it.
 *
 * @param {object} props
 * @param {import('core/ports/apiSchema').CollectionItem} props.item
 * @param {string | null} [props.pickedPhotoUri] Shown in place of the saved photo.
 */
export function PhotoPreview({item, pickedPhotoUri}) {
    const savedFileUri = usePhotoFileUri(item.photoUri);
    const uri = pickedPhotoUri ?? savedFileUri;
    if (!uri) {
        return (
            <View style={styles.placeholder}>
                <Icon source={ImageIcon} size={28} color="textTertiary" />
                <Text variant="label">Photo not here yet</Text>
                <Text variant="caption" color="textSecondary" align="center">
                    It appears once both of your devices have been online.
                </Text>
            </View>
        );
    }
    return (
        <Image
            source={{uri}}
            resizeMode="contain"
            accessible
            aria-label={`Photo of ${item.name}`}
            accessibilityIgnoresInvertColors
            style={styles.photo}
        />
    );
}

const styles = StyleSheet.create({
    photo: {width: '100%', aspectRatio: 4 / 3},
    placeholder: {alignItems: 'center', gap: 4, paddingVertical: 24, paddingHorizontal: SPACING.card},
});
