import {createFakeDevice} from '../device.fake';

/**
 * Opens the browser's file dialog.
 *
 * @param {string} accept
 * @returns {Promise<File | null>} Null when the dialog is cancelled.
 */
export function chooseFile(accept) {
    return new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), {type: 'file', accept});
        input.addEventListener('change', () => resolve(input.files[0] ?? null));
        input.addEventListener('cancel', () => resolve(null));
        input.click();
    });
}

async function pickFile(maxByteCount) {
    const file = await chooseFile('*/*');
    if (!file) {
        return {outcome: 'cancelled'};
    }
    if (file.size > maxByteCount) {
        return {outcome: 'tooLarge', name: file.name, byteCount: file.size};
    }
    return {outcome: 'picked', name: file.name, bytes: new Uint8Array(await file.arrayBuffer())};
}

async function downloadFile({fileName, mimeType, text}) {
    const href = URL.createObjectURL(new Blob([text], {type: mimeType}));
    Object.assign(document.createElement('a'), {href, download: fileName}).click();
}

function subscribeToConnectivity(listener) {
    const controller = new AbortController();
    for (const eventType of ['online', 'offline']) {
        window.addEventListener(eventType, () => listener(navigator.onLine), {signal: controller.signal});
    }
    listener(navigator.onLine);
    return () => controller.abort();
}

/**
 * Creates stand-ins for the phone's capabilities from the browser's. Sharing downloads a file.
 *
 * @param {string | null} initialUrl The app link that launches the preview.
 */
export function createBrowserDevice(initialUrl) {
    const fakeDevice = createFakeDevice();
    fakeDevice.links.receiveUrl(initialUrl);

    return {
        ...fakeDevice,
        clipboard: navigator.clipboard,
        connectivity: {subscribe: subscribeToConnectivity},
        filePicker: {pickFile},
        links: {...fakeDevice.links, openUrl: async (url) => window.open(url)},
        shareSheet: {
            shareFile: downloadFile,
            shareText: ({title, text}) => downloadFile({fileName: `${title}.txt`, mimeType: 'text/plain', text}),
        },
    };
}
