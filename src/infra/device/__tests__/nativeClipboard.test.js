import Clipboard from '@react-native-clipboard/clipboard';
import {createNativeClipboard} from '../nativeClipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({getString: jest.fn(), setString: jest.fn()}));

test('reads the text on the clipboard', async () => {
    Clipboard.getString.mockResolvedValue('Spearhead (120)');

    expect(await createNativeClipboard().readText()).toBe('Spearhead (120)');
});

test('writes text to the clipboard', async () => {
    await createNativeClipboard().writeText('Spearhead (120)');

    expect(Clipboard.setString).toHaveBeenCalledWith('Spearhead (120)');
});
