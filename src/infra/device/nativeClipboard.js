import Clipboard from '@react-native-clipboard/clipboard';

/**
 * Creates the adapter for the system clipboard.
 *
 * @returns {import('core/ports/device').Clipboard}
 */
export function createNativeClipboard() {
    return {
        readText: () => Clipboard.getString(),
        writeText: async (text) => Clipboard.setString(text),
    };
}
