import {Linking, NativeModules, Platform} from 'react-native';

const IOS_INBOX_URL = 'message://';

function subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({url}) => listener(url));
    return () => subscription.remove();
}

// mailto: opens a draft. Android's inbox needs an intent category, which Linking cannot set: see MailAppModule.kt.
async function openMailApp() {
    await (Platform.OS === 'ios' ? Linking.openURL(IOS_INBOX_URL) : NativeModules.MailApp.openInbox());
}

/**
 * Creates the adapter for incoming links and for opening other apps. Opening rejects when no app can handle it.
 *
 * @returns {import('core/ports/device').Links}
 */
export function createNativeLinks() {
    return {
        getInitialUrl: () => Linking.getInitialURL(),
        subscribe,
        openUrl: (url) => Linking.openURL(url),
        openMailApp,
        openSystemSettings: () => Linking.openSettings(),
    };
}
