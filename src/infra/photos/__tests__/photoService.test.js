import {addMonths} from 'date-fns/addMonths';
import {formatPhotoUri, parsePhotoId} from 'core/collection';
import {createFakePhotoFiles, createPickedPhoto} from 'dev/photos.fake';
import {createMemoryServer} from 'dev/server/memoryServer';
import {createFakeStorage} from 'dev/storage.fake';
import {buildItem} from 'dev/testing/collectionItems';
import {createSignedInPorts, TEST_CREDENTIALS} from 'dev/testing/signedInPorts';
import {failRequest, launchDevice} from 'dev/testing/syncDevice';
import {createPhotoService} from '../photoService';

const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 1);
const REMOTE_PHOTO_ID = '00000000-0000-4000-8000-000000000001';
const HOUR_MS = 60 * 60 * 1000;

let server;
let device;
let photos;
let sendRequest;
let stopTransfers;

const advanceTime = (durationMs = 1000) => jest.advanceTimersByTimeAsync(durationMs);
const listRequests = () => sendRequest.mock.calls.map(([url, {method}]) => `${method} ${url.split('/').at(-1)}`);

async function launchServices(ports) {
    device = await launchDevice(ports, {isSyncAutomatic: true});
    photos = createPhotoService(device);
    stopTransfers = photos.startTransfers();
    await advanceTime();
}

function stopServices() {
    stopTransfers();
    device.stopAccount();
}

async function relaunchServices() {
    stopServices();
    await launchServices(device.ports);
}

async function addItemWithPhoto() {
    const itemId = await device.createRecord(buildItem(), 'collectionItem');
    await photos.attachPhoto(device.getStore(), itemId, createPickedPhoto(PHOTO_BYTES).uri);
    await advanceTime();
    return {itemId, photoId: parsePhotoId((await device.readRecord(itemId)).body.photoUri)};
}

beforeEach(async () => {
    jest.useFakeTimers();
    sendRequest = jest.fn(async (url, {method}) => (method === 'PUT' ? {status: 204} : new Response(PHOTO_BYTES)));
    server = createMemoryServer();
    const ports = await createSignedInPorts(server);
    await ports.billing.setExpiry(addMonths(Date.now(), 1).toISOString());
    await launchServices({...ports, photoFiles: createFakePhotoFiles(createFakeStorage(), sendRequest)});
});

afterEach(() => {
    stopServices();
    jest.useRealTimers();
});

describe('uploads', () => {
    test('sends a photo once, even after a relaunch', async () => {
        const {photoId} = await addItemWithPhoto();
        await relaunchServices();

        expect(listRequests()).toEqual([`PUT ${photoId}`]);
    });

    test('waits for a connection', async () => {
        device.connectivity.setOnline(false);
        const {photoId} = await addItemWithPhoto();
        expect(listRequests()).toEqual([]);

        device.connectivity.setOnline(true);
        await advanceTime();

        expect(listRequests()).toEqual([`PUT ${photoId}`]);
    });

    test('resumes after a relaunch', async () => {
        device.connectivity.setOnline(false);
        const {photoId} = await addItemWithPhoto();

        await relaunchServices();

        expect(listRequests()).toEqual([`PUT ${photoId}`]);
    });

    test('sends a photo that was taken while signed out after sign-in', async () => {
        await device.account.signOut();
        const {photoId} = await addItemWithPhoto();

        await device.signIn();
        await advanceTime();

        expect(listRequests()).toEqual([`PUT ${photoId}`]);
    });

    test('never sends the photo of one account to another', async () => {
        device.connectivity.setOnline(false);
        await addItemWithPhoto();
        await device.account.signOut();
        await device.account.registerAccount({...TEST_CREDENTIALS, email: 'other@example.com'});
        const purchase = {store: 'appStore', purchaseToken: `fake-purchase:other:${Date.now() + HOUR_MS}`};
        await (
            await device.getAuthorizedClient()
        ).sendRequest({method: 'POST', url: '/me/entitlement', data: purchase});
        await relaunchServices();

        const {photoId: ownPhotoId} = await addItemWithPhoto();

        expect(listRequests()).toEqual([`PUT ${ownPhotoId}`]);
    });

    test('retries a network failure and a server error', async () => {
        sendRequest.mockRejectedValueOnce(new Error('Network Error')).mockResolvedValueOnce({status: 503});

        const {photoId} = await addItemWithPhoto();
        await advanceTime(HOUR_MS);

        expect(photos.outcomesById.getValue().get(photoId)).toBe('onServer');
    });

    test.each([
        [413, 'tooLarge'],
        [415, 'unsupportedType'],
    ])('stores a %i as %s and does not retry it', async (status, expectedOutcome) => {
        sendRequest.mockResolvedValue({status});

        const {photoId} = await addItemWithPhoto();
        await relaunchServices();

        expect(photos.outcomesById.getValue().get(photoId)).toBe(expectedOutcome);
        expect(sendRequest).toHaveBeenCalledTimes(1);
    });
});

describe('loadPhoto', () => {
    test('downloads a photo once, and does not upload it back', async () => {
        await device.createRecord(buildItem({photoUri: formatPhotoUri(REMOTE_PHOTO_ID)}), 'collectionItem');

        await photos.loadPhoto(REMOTE_PHOTO_ID);
        await relaunchServices();

        expect(await photos.loadPhoto(REMOTE_PHOTO_ID)).toBe(createPickedPhoto(PHOTO_BYTES).uri);
        expect(listRequests()).toEqual([`GET ${REMOTE_PHOTO_ID}`]);
    });

    test('rejects while the server lacks the photo', async () => {
        sendRequest.mockResolvedValue({status: 404});

        await expect(photos.loadPhoto(REMOTE_PHOTO_ID)).rejects.toMatchObject({status: 404});
    });
});

describe('files', () => {
    test('removes the file of a deleted item', async () => {
        const {itemId} = await addItemWithPhoto();

        await device.getStore().deleteRecord(itemId);
        await advanceTime();

        expect(await device.photoFiles.listPhotoIds()).toEqual([]);
    });

    test('keeps a file that the other part of a split references', async () => {
        const {itemId, photoId} = await addItemWithPhoto();
        await device.createRecord(buildItem({photoUri: formatPhotoUri(photoId)}), 'collectionItem');

        await device.getStore().deleteRecord(itemId);
        await advanceTime();

        expect(await device.photoFiles.listPhotoIds()).toEqual([photoId]);
    });

    test('keeps the file of a signed-out account', async () => {
        const {photoId} = await addItemWithPhoto();

        await device.account.signOut();
        await relaunchServices();

        expect(await device.photoFiles.listPhotoIds()).toEqual([photoId]);
    });

    test('keeps the file of an item that this version cannot read', async () => {
        const {itemId, photoId} = await addItemWithPhoto();

        await device.editRecord(itemId, {stage: 'varnished'});
        await advanceTime();

        expect(await device.photoFiles.listPhotoIds()).toEqual([photoId]);
    });

    test('keeps the file of an edit that lost a conflict until its copy is pulled', async () => {
        const itemId = await device.createRecord(buildItem(), 'collectionItem');
        await advanceTime();
        device.connectivity.setOnline(false);
        await photos.attachPhoto(device.getStore(), itemId, createPickedPhoto(PHOTO_BYTES).uri);
        await advanceTime();
        const otherDevice = await launchDevice(await createSignedInPorts(server));
        await otherDevice.runCycle();
        await otherDevice.editRecord(itemId, {stage: 'based'});
        await otherDevice.runCycle();

        failRequest(device, 'GET /sync');
        await expect(device.runCycle()).rejects.toThrow();
        await advanceTime();

        expect(await device.photoFiles.listPhotoIds()).toHaveLength(1);
    });

    test('a wipe removes every file', async () => {
        await addItemWithPhoto();

        await device.account.wipeDevice();

        expect(await device.photoFiles.listPhotoIds()).toEqual([]);
    });

    test('a download that ends after a wipe leaves no file', async () => {
        sendRequest.mockImplementation(() => device.account.wipeDevice().then(() => new Response(PHOTO_BYTES)));

        await photos.loadPhoto(REMOTE_PHOTO_ID);

        expect(await device.photoFiles.listPhotoIds()).toEqual([]);
    });
});
