import {Linking, NativeModules, Platform} from 'react-native';
import {createNativeLinks} from '../nativeLinks';

jest.mock('react-native', () => ({
    Linking: {addEventListener: jest.fn(), getInitialURL: jest.fn(), openSettings: jest.fn(), openURL: jest.fn()},
    NativeModules: {MailApp: {openInbox: jest.fn()}},
    Platform: {},
}));

const LINK = 'warhost://list/abc';
const links = createNativeLinks();

beforeEach(() => jest.resetAllMocks());

test('returns the link that launched the app', async () => {
    Linking.getInitialURL.mockResolvedValue(LINK);

    expect(await links.getInitialUrl()).toBe(LINK);
});

test('reports a link opened while the app runs', () => {
    const listener = jest.fn();
    links.subscribe(listener);
    const [, emitEvent] = Linking.addEventListener.mock.lastCall;

    emitEvent({url: LINK});

    expect(listener).toHaveBeenCalledWith(LINK);
});

test('removes the listener on unsubscribe', () => {
    const subscription = {remove: jest.fn()};
    Linking.addEventListener.mockReturnValue(subscription);
    const unsubscribe = links.subscribe(jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalled();
});

test('rejects when no app can open a URL', async () => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

    await expect(links.openUrl('https://example.com')).rejects.toThrow('Unable to open URL');
});

test('opens the inbox by URL on iOS', async () => {
    Platform.OS = 'ios';

    await links.openMailApp();

    expect(Linking.openURL).toHaveBeenCalledWith('message://');
});

test('opens the inbox through the native module on Android', async () => {
    Platform.OS = 'android';

    await links.openMailApp();

    expect(NativeModules.MailApp.openInbox).toHaveBeenCalled();
});

test("opens the app's system settings", async () => {
    await links.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
});
