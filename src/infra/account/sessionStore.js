import isEqual from 'lodash/isEqual.js';
import noop from 'lodash/noop.js';
import {decodeValue, encodeValue} from 'infra/storage/storedValues';
import {createObservable} from 'core/observable';
import {createTaskQueue} from 'infra/support/taskQueue';

/**
 * @typedef {object} Session
 * @property {import('core/ports/apiSchema').User} user
 * @property {string | null} token Null once the server has refused it.
 */

const USER_KEY = 'session';

/**
 * Creates the store of the signed-in user and the bearer token. The token is valid only together with a stored user.
 *
 * @param {object} dependencies
 * @param {import('core/ports/storage').KeyValueStorage} dependencies.storage
 * @param {import('core/ports/storage').TokenStorage} dependencies.tokenStorage
 */
export function createSessionStore({storage, tokenStorage}) {
    const session = createObservable(null);
    const enqueueTask = createTaskQueue();

    function writeUser(user) {
        return storage.setMany({[USER_KEY]: encodeValue(user)});
    }

    /** For a token that is already unusable, so a Keychain failure changes nothing. */
    function discardToken() {
        return tokenStorage.clearToken().catch(noop);
    }

    async function loadSession() {
        const user = decodeValue(await storage.getItem(USER_KEY));
        if (user) {
            // An unreadable Keychain must not lock the player out of local data.
            session.setValue({user, token: await tokenStorage.getToken().catch(() => null)});
        } else {
            // The iOS Keychain survives a reinstall.
            await discardToken();
        }
    }

    async function saveSession({user, token}) {
        // In this order, an interruption never leaves one user stored with another user's token.
        await tokenStorage.clearToken();
        await writeUser(user);
        await tokenStorage.setToken(token);
        session.setValue({user, token});
    }

    async function updateUser(fields) {
        const current = session.getValue();
        const user = {...current?.user, ...fields};
        if (current?.user.id === user.id && !isEqual(current.user, user)) {
            session.setValue({...current, user});
            await writeUser(user);
        }
    }

    async function expireToken(token) {
        const current = session.getValue();
        if (current?.token === token) {
            session.setValue({...current, token: null});
            await discardToken();
        }
    }

    async function clearSession() {
        await storage.removeMany([USER_KEY]);
        session.setValue(null);
        await discardToken();
    }

    return {
        /** The current `Session`, or null. */
        session,
        loadSession: () => enqueueTask(loadSession),
        saveSession: (nextSession) => enqueueTask(() => saveSession(nextSession)),
        /** Does nothing unless `fields.id` is the signed-in user's. */
        updateUser: (fields) => enqueueTask(() => updateUser(fields)),
        /** Does nothing when `token` is no longer the session's. */
        expireToken: (token) => enqueueTask(() => expireToken(token)),
        clearSession: () => enqueueTask(clearSession),
    };
}
