import {AxiosError} from 'axios';
import {MAX_CHANGES_PER_PUSH, MAX_PUSH_BYTES} from '../../src/core/sync/index.js';
import {systemEnvironment} from '../../src/infra/support/systemEnvironment.js';
import {createAccountRoutes} from './accountRoutes.js';
import {createDatabase} from './database.js';
import {HttpError, requireCondition} from './httpError.js';
import {createLiveSockets} from './liveSockets.js';

/**
 * @typedef {(request: {body: any, token?: string, config: import('axios').InternalAxiosRequestConfig})
 *     => {status?: number, body?: unknown}} RouteHandler
 */

function createDataRoutes({database, liveSockets, snapshot}) {
    return {
        'POST /sync'({body: {changes}, token, config}) {
            const {account} = database.requireGrant(token);
            requireCondition(changes.length <= MAX_CHANGES_PER_PUSH, 'payloadTooLarge');
            requireCondition(Buffer.byteLength(config.data) <= MAX_PUSH_BYTES, 'payloadTooLarge');
            const results = changes.map((change) => account.records.applyChange(change, account.user.premiumUntil));
            liveSockets.notifyAccount(account);
            return {body: {results}};
        },

        'GET /sync'({token, config}) {
            const {account} = database.requireGrant(token);
            const since = config.params?.since ?? 0;
            requireCondition(Number.isInteger(since) && since >= 0, 'invalidRequest');
            return {body: account.records.readPage(since)};
        },

        'GET /rules/latest'({config}) {
            requireCondition(snapshot, 'notFound');
            return config.headers.get('If-None-Match') === `"${snapshot.version}"` ? {status: 304} : {body: snapshot};
        },
    };
}

function handleRequest(routes, config) {
    try {
        const handler = routes[`${config.method.toUpperCase()} ${config.url}`];
        requireCondition(handler, 'notFound');
        const token = config.headers.get('Authorization')?.replace('Bearer ', '');
        return handler({body: JSON.parse(config.data ?? null), token, config});
    } catch (error) {
        if (error instanceof HttpError) {
            return {status: error.status, body: {code: error.code, message: error.message}};
        }
        throw error;
    }
}

/**
 * Creates the stand-in for the API that the app's tests use. It has no rate limits, photos or web links.
 *
 * @param {object} [options]
 * @param {import('../../src/core/sync/records.js').Environment} [options.environment]
 * @param {import('../../src/core/ports/apiSchema').RulesSnapshot} [options.snapshot] The published rules.
 */
export function createMemoryServer({environment = systemEnvironment, snapshot} = {}) {
    const sentMails = [];
    const database = createDatabase(environment);
    const liveSockets = createLiveSockets(database);
    const routes = {
        ...createAccountRoutes({database, environment, sentMails}),
        ...createDataRoutes({database, liveSockets, snapshot}),
    };

    /** @type {import('axios').AxiosAdapter} */
    async function adapter(config) {
        const {status = 200, body} = handleRequest(routes, config);
        liveSockets.closeRevokedSockets();
        const response = {status, data: JSON.stringify(body) ?? '', headers: {}, config};
        if (config.validateStatus && !config.validateStatus(status)) {
            throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
        }
        return response;
    }

    return {
        adapter,
        openWebSocket: liveSockets.openWebSocket,
        /** Returns the tokens of the links mailed to `email`, oldest first. */
        listMailedTokens: (email) => sentMails.filter((mail) => mail.email === email).map((mail) => mail.token),
        /** @type {(email: string) => import('./database.js').Account | undefined} */
        findAccount: (email) => database.accountsByEmail.get(email),
        revokeTokens(email) {
            database.revokeTokens(database.accountsByEmail.get(email));
            liveSockets.closeRevokedSockets();
        },
    };
}
