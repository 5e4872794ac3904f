import {createObservable} from 'core/observable';

function createFakeClipboard() {
    let text = '';
    return {
        readText: async () => text,
        async writeText(nextText) {
            text = nextText;
        },
    };
}

function createFakeConnectivity() {
    const isOnline = createObservable(true);
    return {
        setOnline: isOnline.setValue,
        isOnline: isOnline.getValue,
        subscribe(listener) {
            listener(isOnline.getValue());
            return isOnline.subscribe(listener);
        },
    };
}

function createFakeFilePicker() {
    const filePicker = {
        /** The `{name, bytes}` that the player picks. Null cancels. */
        file: null,
        async pickFile(maxByteCount) {
            if (!filePicker.file) {
                return {outcome: 'cancelled'};
            }
            const {name, bytes} = filePicker.file;
            return bytes.length > maxByteCount
                ? {outcome: 'tooLarge', name, byteCount: bytes.length}
                : {outcome: 'picked', name, bytes};
        },
    };
    return filePicker;
}

function createFakeHaptics() {
    const triggeredKinds = [];
    return {triggeredKinds, triggerHaptic: (kind) => triggeredKinds.push(kind)};
}

function createFakeLinks() {
    const incomingUrl = createObservable(null);
    const openedUrls = [];
    const openUrl = async (url) => openedUrls.push(url);
    return {
        openedUrls,
        /** Before launch, this sets the link that launches the app. */
        receiveUrl: incomingUrl.setValue,
        getInitialUrl: async () => incomingUrl.getValue(),
        subscribe: incomingUrl.subscribe,
        openUrl,
        openMailApp: () => openUrl('message:'),
        openSystemSettings: () => openUrl('app-settings:'),
    };
}

function createFakeShareSheet() {
    const sharedItems = [];
    const shareItem = async (item) => sharedItems.push(item);
    return {sharedItems, shareText: shareItem, shareFile: shareItem};
}

function createFakeWakeLock() {
    const wakeLock = {
        holderCount: 0,
        acquireWakeLock() {
            wakeLock.holderCount += 1;
            return () => {
                wakeLock.holderCount -= 1;
            };
        },
    };
    return wakeLock;
}

/** Creates stand-ins for the ports of `core/ports/device`. Each has extra members for steering or inspecting it. */
export function createFakeDevice() {
    return {
        clipboard: createFakeClipboard(),
        connectivity: createFakeConnectivity(),
        filePicker: createFakeFilePicker(),
        haptics: createFakeHaptics(),
        links: createFakeLinks(),
        shareSheet: createFakeShareSheet(),
        wakeLock: createFakeWakeLock(),
    };
}
