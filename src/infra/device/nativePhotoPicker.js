import {NativeModules, Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

// At 1280 px, even an incompressible opaque PNG is within the server's 5 MB limit.
const PICKER_OPTIONS = {mediaType: 'photo', maxWidth: 1280, maxHeight: 1280, quality: 0.8};

// On iOS the picker ignores a refusal and shows a black viewfinder: see CameraPermission.swift.
// On Android the system camera app takes the photo, which needs no permission.
async function requestCameraAccess() {
    return Platform.OS === 'ios' ? NativeModules.CameraPermission.requestAccess() : true;
}

// The picker re-encodes every other format as JPEG, but reports "image/jpg" on iOS and the source's type on Android.
function getEncodedMimeType(reportedType) {
    const isFormatPreserved = reportedType === 'image/png' || (reportedType === 'image/gif' && Platform.OS === 'ios');
    return isFormatPreserved ? reportedType : 'image/jpeg';
}

async function pickPhoto(source) {
    if (source === 'camera' && !(await requestCameraAccess())) {
        return {outcome: 'permissionDenied'};
    }

    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const {didCancel, errorCode, assets} = await launchPicker(PICKER_OPTIONS);
    if (didCancel) {
        return {outcome: 'cancelled'};
    }

    const asset = assets?.[0];
    if (!asset) {
        return {outcome: errorCode === 'permission' ? 'permissionDenied' : 'unavailable'};
    }
    return {outcome: 'picked', uri: asset.uri, mimeType: getEncodedMimeType(asset.type), byteCount: asset.fileSize};
}

/**
 * Creates the adapter for the camera and the system photo picker.
 *
 * @returns {import('core/ports/photos').PhotoPicker}
 */
export function createNativePhotoPicker() {
    return {pickPhoto};
}
