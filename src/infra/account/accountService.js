import noop from 'lodash/noop.js';
import {normalizeEmail} from 'core/account';
import {sendApiRequest} from 'infra/api/apiError';
import {createAuthorizedClient, createBearerHeaders} from 'infra/api/authorizedClient';
import {decodeValue, encodeValue} from 'infra/storage/storedValues';

/**
 * The magic link that this device last asked for. It is stored because the link can launch the app.
 *
 * @typedef {object} LinkRequest
 * @property {string} email
 * @property {'signIn' | 'password' | 'verification'} purpose With `password`, the player then chooses a new one.
 */

const LINK_REQUEST_KEY = 'linkRequest';

/**
 * Creates the account operations. Each one that needs the server rejects with an `ApiError` and changes nothing.
 *
 * @param {Pick<import('app/composition/createServices').Ports, 'apiClient' | 'storage'> & {
 *     lifecycle: ReturnType<typeof import('./accountLifecycle').createAccountLifecycle>,
 *     sessionStore: ReturnType<typeof import('./sessionStore').createSessionStore>,
 * }} dependencies
 */
export function createAccountService({apiClient, storage, lifecycle, sessionStore}) {
    async function sendAuthorizedRequest(config) {
        const client = createAuthorizedClient({apiClient, sessionStore, onPremiumRequired: noop});
        if (!client) {
            throw Object.assign(new Error(`${config.url} requires a bearer token`), {code: 'unauthorized'});
        }
        return client.sendRequest(config);
    }

    async function requestSession(url, data, headers) {
        await lifecycle.startSession(await sendApiRequest(apiClient, {method: 'POST', url, data, headers}));
        await storage.removeMany([LINK_REQUEST_KEY]);
    }

    async function requestMagicLink({email, purpose}) {
        await sendApiRequest(apiClient, {method: 'POST', url: '/auth/magic', data: {email}});
        const linkRequest = {email: normalizeEmail(email), purpose};
        await storage.setMany({[LINK_REQUEST_KEY]: encodeValue(linkRequest)});
        return linkRequest;
    }

    async function getLinkRequest() {
        const user = sessionStore.session.getValue()?.user;
        const storedRequest = decodeValue(await storage.getItem(LINK_REQUEST_KEY));
        if (storedRequest || !user) {
            return storedRequest;
        }
        return {email: user.email, purpose: user.isEmailVerified ? 'signIn' : 'verification'};
    }

    function redeemMagicLink({email, token}) {
        const session = sessionStore.session.getValue();
        // Without the user's own bearer token, the first redemption would clear the password set at registration.
        const isOwnLink = session?.token && session.user.email === normalizeEmail(email);
        return requestSession(
            '/auth/magic/redeem',
            {email, token},
            isOwnLink ? createBearerHeaders(session.token) : {},
        );
    }

    async function setPassword({password, currentPassword}) {
        const userId = sessionStore.session.getValue()?.user.id;
        await sendAuthorizedRequest({method: 'PUT', url: '/me/password', data: {password, currentPassword}});
        await sessionStore.updateUser({id: userId, hasPassword: true});
    }

    async function signOut() {
        const client = createAuthorizedClient({apiClient, sessionStore, onPremiumRequired: noop});
        await lifecycle.endSession();
        // Signing out works offline too. The token is then gone from the device, and lapses on the server.
        client?.sendRequest({method: 'POST', url: '/auth/logout'}).catch(noop);
    }

    async function wipeDevice() {
        await storage.removeMany([LINK_REQUEST_KEY]);
        await lifecycle.wipeDevice();
    }

    async function deleteAccount() {
        await sendAuthorizedRequest({method: 'POST', url: '/me/deletion'});
        await wipeDevice();
    }

    return {
        registerAccount: (credentials) => requestSession('/auth/register', credentials),
        signInWithPassword: (credentials) => requestSession('/auth/login', credentials),
        /** @type {(linkRequest: LinkRequest) => Promise<LinkRequest>} */
        requestMagicLink,
        /** Resolves with the `LinkRequest` that an incoming link should answer, or null when the email must be typed. */
        getLinkRequest,
        redeemMagicLink,
        setPassword,
        signOut,
        deleteAccount,
        wipeDevice,
    };
}
