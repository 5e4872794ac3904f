import {HttpStatusCode} from 'axios';
import {createObservable} from 'core/observable';
import {createTaskQueue} from 'infra/support/taskQueue';

/**
 * The server's answer to the device's purchase. `conflict` means that it serves another account.
 *
 * @typedef {'accepted' | 'conflict' | 'unverified'} PurchaseStatus
 */

const VERIFICATION_RETRY_DELAY_MS = 60 * 1000;

/** Rejects when the server was not reached or refused the token. Any other failure must not block sync. */
async function postPurchase(client, {store, purchaseToken}) {
    try {
        await client.sendRequest({method: 'POST', url: '/me/entitlement', data: {store, purchaseToken}});
        return 'accepted';
    } catch (error) {
        if (error.status === null || error.status === HttpStatusCode.Unauthorized) {
            throw error;
        }
        return error.status === HttpStatusCode.Conflict ? 'conflict' : 'unverified';
    }
}

/**
 * Sends the device's purchase to the server and reads the user back, each only when it may have changed.
 *
 * @param {object} dependencies
 * @param {ReturnType<typeof import('./sessionStore').createSessionStore>} dependencies.sessionStore
 * @param {import('core/observable').Observable<import('core/ports/billing').StoreEntitlement | null>} dependencies.entitlement
 * @param {import('core/sync/records').Environment} dependencies.environment
 */
export function createUserRefresher({sessionStore, entitlement, environment}) {
    const purchaseStatus = createObservable(null);
    const enqueueTask = createTaskQueue();
    let lastSubmission = null;
    let isUserStale = true;

    async function submitPurchase(client) {
        const purchase = entitlement.getValue();
        const key = `${client.userId}/${purchase?.status}/${purchase?.expiresAt}`;
        const nowMs = Date.parse(environment.getTimestamp());
        if (!purchase || (lastSubmission?.key === key && nowMs < lastSubmission.retryAtMs)) {
            return;
        }
        const status = await postPurchase(client, purchase);
        lastSubmission = {key, retryAtMs: status === 'unverified' ? nowMs + VERIFICATION_RETRY_DELAY_MS : Infinity};
        isUserStale = true;
        purchaseStatus.setValue(status);
    }

    async function refreshUser(client) {
        await submitPurchase(client);
        if (!isUserStale) {
            return;
        }
        const sessionAtRequest = sessionStore.session.getValue();
        const user = await client.sendRequest({url: '/me'});
        // A magic link that was redeemed during the request is more recent than its response.
        if (sessionStore.session.getValue() === sessionAtRequest) {
            isUserStale = false;
            await sessionStore.updateUser(user);
        }
    }

    return {
        /** The latest `PurchaseStatus`, or null before any purchase was sent. */
        purchaseStatus,
        refreshUser: (client) => enqueueTask(() => refreshUser(client)),
        invalidateUser() {
            isUserStale = true;
        },
        invalidatePurchase() {
            isUserStale = true;
            lastSubmission = null;
        },
    };
}
