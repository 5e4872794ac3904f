import {NativeModules, Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {createNativePhotoPicker} from '../nativePhotoPicker';

jest.mock('react-native', () => ({NativeModules: {CameraPermission: {requestAccess: jest.fn()}}, Platform: {}}));
jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn(), launchImageLibrary: jest.fn()}));

const {requestAccess} = NativeModules.CameraPermission;
const {pickPhoto} = createNativePhotoPicker();

function buildResponse(uri, type = 'image/jpeg') {
    return {assets: [{uri, type, fileSize: 2048}]};
}

beforeEach(() => {
    jest.resetAllMocks();
    Platform.OS = 'ios';
    requestAccess.mockResolvedValue(true);
    launchCamera.mockResolvedValue(buildResponse('file:///camera.jpg'));
    launchImageLibrary.mockResolvedValue(buildResponse('file:///library.jpg'));
});

test.each(['camera', 'library'])('returns a photo from the %s', async (source) => {
    const expectedResult = {outcome: 'picked', uri: `file:///${source}.jpg`, mimeType: 'image/jpeg', byteCount: 2048};

    expect(await pickPhoto(source)).toEqual(expectedResult);
});

test('requests a resized copy', async () => {
    await pickPhoto('library');

    expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({maxWidth: 1280, maxHeight: 1280});
});

test('reports refused camera access on iOS without opening the camera', async () => {
    requestAccess.mockResolvedValue(false);

    expect(await pickPhoto('camera')).toEqual({outcome: 'permissionDenied'});
    expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
    ['library', 'ios'],
    ['camera', 'android'],
])('requests no permission for the %s on %s', async (source, platform) => {
    Platform.OS = platform;

    await pickPhoto(source);

    expect(requestAccess).not.toHaveBeenCalled();
});

test.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission'}, 'permissionDenied'],
    [{errorCode: 'camera_unavailable'}, 'unavailable'],
    [{errorCode: 'others'}, 'unavailable'],
    [{assets: []}, 'unavailable'],
])('reports the response %j as %s', async (response, outcome) => {
    launchCamera.mockResolvedValue(response);

    expect(await pickPhoto('camera')).toEqual({outcome});
});

test.each([
    ['image/jpg', 'ios', 'image/jpeg'],
    ['image/png', 'ios', 'image/png'],
    ['image/gif', 'ios', 'image/gif'],
    ['image/gif', 'android', 'image/jpeg'],
    ['image/heic', 'android', 'image/jpeg'],
])('reports the type %s on %s as %s', async (reportedType, platform, expectedType) => {
    Platform.OS = platform;
    launchImageLibrary.mockResolvedValue(buildResponse('file:///photo', reportedType));

    expect((await pickPhoto('library')).mimeType).toBe(expectedType);
});
