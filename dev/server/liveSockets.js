const TOKEN_REVOKED_CLOSE_CODE = 4401;
const ABNORMAL_CLOSE_CODE = 1006;

/**
 * Stands in for `GET /live`, without a network socket.
 *
 * @param {ReturnType<typeof import('./database.js').createDatabase>} database
 */
export function createLiveSockets(database) {
    const grantsBySocket = new Map();

    function dispatchEvent(socket, handlerName, event) {
        Promise.resolve().then(() => socket[handlerName]?.(event));
    }

    return {
        openWebSocket(_url, [, token]) {
            const socket = {close: () => grantsBySocket.delete(socket)};
            const grant = database.findValidGrant(token);
            if (grant) {
                grantsBySocket.set(socket, grant);
                dispatchEvent(socket, 'onopen', {});
            } else {
                dispatchEvent(socket, 'onclose', {code: ABNORMAL_CLOSE_CODE});
            }
            return socket;
        },

        notifyAccount(account) {
            for (const [socket, grant] of grantsBySocket) {
                if (grant.account === account) {
                    dispatchEvent(socket, 'onmessage', {data: JSON.stringify({type: 'changed'})});
                }
            }
        },

        closeRevokedSockets() {
            for (const [socket, grant] of grantsBySocket) {
                if (grant.isRevoked) {
                    grantsBySocket.delete(socket);
                    dispatchEvent(socket, 'onclose', {code: TOKEN_REVOKED_CLOSE_CODE});
                }
            }
        },
    };
}
