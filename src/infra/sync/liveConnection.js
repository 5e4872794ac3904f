import {calculateRetryDelay} from 'core/sync';

/**
 * Keeps a WebSocket to `/live` open, reconnecting with backoff.
 *
 * @param {object} options
 * @param {import('app/composition/createServices').Ports['openWebSocket']} options.openWebSocket
 * @param {import('axios').AxiosInstance} options.apiClient
 * @param {string} options.token
 * @param {() => void} options.onSignal Called for a message, and on open and close, when one may have been missed.
 *     A refused handshake has no status, so the sync that follows it is what discovers a revoked token.
 * @returns {() => void} Closes the connection.
 */
export function openLiveConnection({openWebSocket, apiClient, token, onSignal}) {
    const url = apiClient.getUri({url: '/live'}).replace(/^http/, 'ws');
    let socket;
    let failureCount = 0;
    let reconnectTimer;

    function handleOpen() {
        failureCount = 0;
        onSignal();
    }

    function handleClose() {
        failureCount += 1;
        reconnectTimer = setTimeout(connectSocket, calculateRetryDelay(failureCount, Math.random()));
        onSignal();
    }

    function connectSocket() {
        socket = openWebSocket(url, ['bearer', token]);
        Object.assign(socket, {onopen: handleOpen, onmessage: onSignal, onclose: handleClose});
    }

    connectSocket();
    return function closeConnection() {
        clearTimeout(reconnectTimer);
        Object.assign(socket, {onopen: null, onmessage: null, onclose: null});
        socket.close();
    };
}
