import {normalizeEmail, validateEmail, validateNewPassword} from '../../src/core/account/index.js';
import {requireCondition} from './httpError.js';

const LINK_LIFETIME_MS = 15 * 60 * 1000;
const FAKE_PURCHASE_PATTERN = /^fake-purchase:([^:]+):(\d+)$/;

function parseEmail(text) {
    requireCondition(validateEmail(text) === null, 'invalidEmail');
    return normalizeEmail(text);
}

function storePassword(account, password) {
    account.password = password;
    account.user.hasPassword = password !== null;
}

/**
 * Creates the handlers under `/auth` and `/me`.
 *
 * @param {object} dependencies
 * @param {ReturnType<typeof import('./database.js').createDatabase>} dependencies.database
 * @param {import('../../src/core/sync/records.js').Environment} dependencies.environment
 * @param {{email: string, token: string}[]} dependencies.sentMails Receives each mail.
 * @returns {Record<string, import('./memoryServer.js').RouteHandler>}
 */
export function createAccountRoutes({database, environment, sentMails}) {
    const {accountsByEmail, createSession, getTimeMs, requireGrant, revokeTokens} = database;
    const linksByToken = new Map();

    function sendLink(email) {
        const token = environment.createId();
        linksByToken.set(token, {email, expiresAtMs: getTimeMs() + LINK_LIFETIME_MS});
        sentMails.push({email, token});
    }

    return {
        'POST /auth/register'({body}) {
            const email = parseEmail(body.email);
            requireCondition(validateNewPassword(body.password) === null, 'invalidPassword');
            requireCondition(!accountsByEmail.get(email)?.user.deletionRequestedAt, 'deletionPending');
            requireCondition(!accountsByEmail.has(email), 'emailTaken');
            sendLink(email);
            return {status: 201, body: createSession(database.createAccount(email, body.password))};
        },

        'POST /auth/login'({body}) {
            const account = accountsByEmail.get(parseEmail(body.email));
            requireCondition(account?.password === body.password, 'invalidCredentials');
            requireCondition(!account.user.deletionRequestedAt, 'deletionPending');
            return {body: createSession(account)};
        },

        'POST /auth/magic'({body}) {
            sendLink(parseEmail(body.email));
            return {status: 202};
        },

        'POST /auth/magic/redeem'({body, token}) {
            const email = parseEmail(body.email);
            const link = linksByToken.get(body.token);
            requireCondition(link?.email === email && link.expiresAtMs > getTimeMs(), 'invalidLink');
            linksByToken.delete(body.token);
            const account = accountsByEmail.get(email) ?? database.createAccount(email, null);
            requireCondition(!account.user.deletionRequestedAt, 'deletionPending');
            if (!account.user.isEmailVerified && database.findValidGrant(token)?.account !== account) {
                storePassword(account, null);
                revokeTokens(account);
            }
            account.user.isEmailVerified = true;
            return {body: createSession(account, getTimeMs())};
        },

        'POST /auth/logout'({token}) {
            requireGrant(token).isRevoked = true;
            return {status: 204};
        },

        'GET /me': ({token}) => ({body: requireGrant(token).account.user}),

        'PUT /me/password'({body, token}) {
            const grant = requireGrant(token);
            const isRecentRedemption =
                grant.redeemedAtMs !== null && getTimeMs() < grant.redeemedAtMs + LINK_LIFETIME_MS;
            const isPasswordCorrect =
                grant.account.password !== null && grant.account.password === body.currentPassword;
            requireCondition(validateNewPassword(body.password) === null, 'invalidPassword');
            requireCondition(isRecentRedemption || isPasswordCorrect, 'incorrectPassword');
            storePassword(grant.account, body.password);
            revokeTokens(grant.account, grant);
            return {status: 204};
        },

        'POST /me/entitlement'({body, token}) {
            const {account} = requireGrant(token);
            const [, transactionId, expiresAtMs] = FAKE_PURCHASE_PATTERN.exec(body.purchaseToken) ?? [];
            requireCondition(transactionId, 'invalidPurchase');
            const owner = [...accountsByEmail.values()].find((other) =>
                other.expiriesByTransactionId.has(transactionId),
            );
            requireCondition(!owner || owner === account, 'purchaseInUse');
            account.expiriesByTransactionId.set(transactionId, Number(expiresAtMs));
            account.user.premiumUntil = new Date(Math.max(...account.expiriesByTransactionId.values())).toISOString();
            return {body: account.user};
        },

        'POST /me/deletion'({token}) {
            requireCondition(database.grantsByToken.has(token), 'unauthorized');
            const {account, isRevoked} = database.grantsByToken.get(token);
            requireCondition(!isRevoked || account.user.deletionRequestedAt, 'unauthorized');
            account.user.deletionRequestedAt ??= environment.getTimestamp();
            revokeTokens(account);
            return {status: 202};
        },
    };
}
