/**
 * Opens the platform's own WebSocket.
 *
 * @param {string} url
 * @param {string[]} protocols
 * @returns {WebSocket}
 */
export function openWebSocket(url, protocols) {
    return new WebSocket(url, protocols);
}
