import {screen} from '@testing-library/react-native';
import {formatPhotoUri} from 'core/collection';
import {createFakePhotoFiles, createPickedPhoto} from 'dev/photos.fake';
import {createMemoryServer} from 'dev/server/memoryServer';
import {createFakeStorage} from 'dev/storage.fake';
import {buildItemRecord} from 'dev/testing/collectionItems';
import {advanceTime, pressControl} from 'dev/testing/renderApp';
import {createSignedInPorts} from 'dev/testing/signedInPorts';
import {listItemLabels, openCollection} from './support';

const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 1);

async function createPorts(sendRequest) {
    const ports = await createSignedInPorts(createMemoryServer());
    return {...ports, photoFiles: createFakePhotoFiles(createFakeStorage(), sendRequest)};
}

async function takePhoto({photoPicker}, result) {
    photoPicker.result = result;
    await pressControl(/^Beacon Spears, /);
    await pressControl('Take a photo with the camera');
}

test('a refused permission shows a hint, and the item is still saved', async () => {
    await takePhoto(await openCollection(), {outcome: 'permissionDenied'});
    expect(screen.getByText('Photo access is off')).toBeOnTheScreen();

    await pressControl('Increase Miniatures');
    await pressControl('Save');

    expect(listItemLabels()).toEqual(['Beacon Spears, 11 miniatures, Primed']);
});

test('a GIF is refused when it is picked', async () => {
    await takePhoto(await openCollection(), createPickedPhoto(PHOTO_BYTES, 'image/gif'));

    expect(screen.getByText('Choose a JPEG or PNG photo.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Photo of Beacon Spears')).toBeNull();
});

test('an upload that the server refuses is marked on its item', async () => {
    const services = await openCollection({ports: await createPorts(async () => ({status: 415}))});

    await takePhoto(services, createPickedPhoto(PHOTO_BYTES));
    await pressControl('Save');
    await advanceTime(1000);

    expect(screen.getByText('Photo not synced')).toBeOnTheScreen();
});

test('a placeholder shows until the server has the photo', async () => {
    const sendRequest = jest.fn(async () => ({status: 404}));
    const records = [buildItemRecord({photoUri: formatPhotoUri('00000000-0000-4000-8000-000000000001')})];
    await openCollection({ports: await createPorts(sendRequest), records});
    await pressControl(/^Beacon Spears, /);
    expect(screen.getByText('Photo not here yet')).toBeOnTheScreen();

    sendRequest.mockResolvedValue({status: 200, arrayBuffer: async () => PHOTO_BYTES.buffer});
    await advanceTime(2000);

    expect(screen.getByLabelText('Photo of Beacon Spears')).toBeOnTheScreen();
});

test('removing a photo removes its file', async () => {
    const services = await openCollection();
    await takePhoto(services, createPickedPhoto(PHOTO_BYTES));
    await pressControl('Save');
    expect(await services.photoFiles.listPhotoIds()).toHaveLength(1);

    await pressControl(/^Beacon Spears, /);
    await pressControl('Remove photo');
    await pressControl('Save');
    await advanceTime(1000);

    expect(await services.photoFiles.listPhotoIds()).toEqual([]);
});
