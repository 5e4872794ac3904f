import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import {useState} from 'react';
import {MAX_PHOTO_MEGABYTES, findPhotoRefusal} from 'core/collection';
import {Button, Card, Field, IconButton, Notice, Row} from 'app/components';
import {useServices} from 'app/hooks';
import {usePhotoRefusal} from 'app/hooks/usePhoto';
import {PhotoPreview} from './PhotoPreview';

const NOTICES_BY_FAILURE = {
    tooLarge: {title: 'That photo is too large', detail: `Choose one of up to ${MAX_PHOTO_MEGABYTES} MB.`},
    unsupportedType: {title: 'That kind of file can’t be used', detail: 'Choose a JPEG or PNG photo.'},
    unavailable: {title: 'The photo couldn’t be added', detail: 'Try again, or choose another from your library.'},
};

function PermissionNotice({hasPhoto}) {
    const {links} = useServices();
    return (
        <Notice
            icon={CameraOff}
            title="Photo access is off"
            detail={hasPhoto ? 'This entry keeps its photo.' : 'This entry will be saved without a photo.'}
            actionLabel="Settings"
            onAction={links.openSystemSettings}
        />
    );
}

/**
 * Takes, chooses or removes an item's photo, and says why one was refused.
 *
 * @param {object} props
 * @param {import('core/ports/apiSchema').CollectionItem} props.item
 * @param {string | null} props.pickedPhotoUri
 * @param {(pickedPhotoUri: string) => void} props.onPick
 * @param {() => void} props.onRemove
 */
export function PhotoField({item, pickedPhotoUri, onPick, onRemove}) {
    const {photoPicker} = useServices();
    const [pickFailure, setPickFailure] = useState(null);
    const uploadRefusal = usePhotoRefusal(pickedPhotoUri ? null : item.photoUri);
    const hasPhoto = Boolean(pickedPhotoUri ?? item.photoUri);

    async function pickPhoto(source) {
        const result = await photoPicker.pickPhoto(source).catch(() => ({outcome: 'unavailable'}));
        if (result.outcome === 'cancelled') {
            return;
        }
        const failure = result.outcome === 'picked' ? findPhotoRefusal(result) : result.outcome;
        setPickFailure(failure);
        if (!failure) {
            onPick(result.uri);
        }
    }

    return (
        <Field label="Photo">
            {pickFailure === 'permissionDenied' && <PermissionNotice hasPhoto={hasPhoto} />}
            {pickFailure in NOTICES_BY_FAILURE && <Notice tone="danger" {...NOTICES_BY_FAILURE[pickFailure]} />}
            {uploadRefusal && (
                <Notice
                    tone="warning"
                    title="This photo is only on this phone"
                    detail={`It couldn’t be synced. ${NOTICES_BY_FAILURE[uploadRefusal].detail}`}
                />
            )}
            {hasPhoto && (
                <Card>
                    <PhotoPreview item={item} pickedPhotoUri={pickedPhotoUri} />
                </Card>
            )}
            <Row>
                <Button
                    label="Camera"
                    accessibilityLabel="Take a photo with the camera"
                    icon={Camera}
                    variant="secondary"
                    flex={1}
                    onPress={() => pickPhoto('camera')}
                />
                <Button
                    label="Library"
                    accessibilityLabel="Choose a photo from the library"
                    icon={Images}
                    variant="secondary"
                    flex={1}
                    onPress={() => pickPhoto('library')}
                />
                {hasPhoto && (
                    <IconButton icon={ImageOff} color="danger" accessibilityLabel="Remove photo" onPress={onRemove} />
                )}
            </Row>
        </Field>
    );
}
