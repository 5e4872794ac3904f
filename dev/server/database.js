import {requireCondition} from './httpError.js';
import {createRecordTable} from './recordTable.js';

/**
 * @typedef {object} Account
 * @property {import('../../src/core/ports/apiSchema').User} user
 * @property {string | null} password
 * @property {ReturnType<typeof createRecordTable>} records
 * @property {Map<string, number>} expiriesByTransactionId
 */

/** @typedef {{account: Account, isRevoked: boolean, redeemedAtMs: number | null}} Grant */

/**
 * Holds the accounts and bearer tokens of the in-memory server.
 *
 * @param {import('../../src/core/sync/records.js').Environment} environment
 */
export function createDatabase(environment) {
    /** @type {Map<string, Account>} */
    const accountsByEmail = new Map();
    /** @type {Map<string, Grant>} */
    const grantsByToken = new Map();

    function findValidGrant(token) {
        const grant = grantsByToken.get(token);
        return grant && !grant.isRevoked ? grant : null;
    }

    return {
        accountsByEmail,
        grantsByToken,
        findValidGrant,
        getTimeMs: () => Date.parse(environment.getTimestamp()),

        createAccount(email, password) {
            const user = {
                id: environment.createId(),
                email,
                isEmailVerified: false,
                hasPassword: password !== null,
                createdAt: environment.getTimestamp(),
                premiumUntil: null,
                deletionRequestedAt: null,
            };
            const account = {
                user,
                password,
                records: createRecordTable(environment),
                expiriesByTransactionId: new Map(),
            };
            accountsByEmail.set(email, account);
            return account;
        },

        createSession(account, redeemedAtMs = null) {
            const token = environment.createId();
            grantsByToken.set(token, {account, isRevoked: false, redeemedAtMs});
            return {token, user: account.user};
        },

        requireGrant(token) {
            requireCondition(findValidGrant(token), 'unauthorized');
            return findValidGrant(token);
        },

        revokeTokens(account, keptGrant = null) {
            for (const grant of grantsByToken.values()) {
                grant.isRevoked ||= grant.account === account && grant !== keptGrant;
            }
        },
    };
}
