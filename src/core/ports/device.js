/**
 * @typedef {object} Clipboard
 * @property {() => Promise<string>} readText
 * @property {(text: string) => Promise<void>} writeText
 */

/**
 * @typedef {{outcome: 'picked', name: string, bytes: Uint8Array}
 *     | {outcome: 'tooLarge', name: string, byteCount: number}
 *     | {outcome: 'cancelled'}} FilePickResult
 */

/**
 * @typedef {object} FilePicker
 * @property {(maxByteCount: number) => Promise<FilePickResult>} pickFile A larger file is not read.
 */

/**
 * Both methods also resolve when the player dismisses the sheet.
 *
 * @typedef {object} ShareSheet
 * @property {(content: {title: string, text: string}) => Promise<void>} shareText
 * @property {(file: {fileName: string, mimeType: string, text: string}) => Promise<void>} shareFile
 */

/**
 * @typedef {'light' | 'medium' | 'success' | 'warning'} HapticKind
 */

/**
 * @typedef {object} Haptics
 * @property {(kind: HapticKind) => void} triggerHaptic
 */

/**
 * @typedef {object} WakeLock
 * @property {() => () => void} acquireWakeLock Keeps the screen on until the returned function is called.
 */

/**
 * @typedef {object} Connectivity
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe Reports the current state, then changes.
 */

/**
 * @typedef {object} Links
 * @property {() => Promise<string | null>} getInitialUrl The link that launched the app.
 * @property {(listener: (url: string) => void) => () => void} subscribe Reports links opened while the app runs.
 * @property {(url: string) => Promise<void>} openUrl
 * @property {() => Promise<void>} openMailApp
 * @property {() => Promise<void>} openSystemSettings
 */

export {};
