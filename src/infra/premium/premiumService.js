import noop from 'lodash/noop.js';
import {createUserRefresher} from 'infra/account/userRefresher';
import {createAuthorizedClient} from 'infra/api/authorizedClient';
import {createObservable} from 'core/observable';
import {createEntitlementStore} from './entitlementStore';
import {createPremiumMonitor} from './premiumMonitor';

/**
 * Creates the service that keeps the store, the server and the app agreed on premium.
 *
 * @param {Pick<import('app/composition/createServices').Ports, 'apiClient' | 'billing' | 'environment' | 'storage'> & {
 *     sessionStore: ReturnType<typeof import('infra/account/sessionStore').createSessionStore>,
 * }} dependencies
 */
export function createPremiumService({apiClient, billing, environment, storage, sessionStore}) {
    const entitlementStore = createEntitlementStore({billing, storage, environment});
    const {entitlement} = entitlementStore;
    const userRefresher = createUserRefresher({sessionStore, entitlement, environment});
    const monitor = createPremiumMonitor({
        entitlement,
        session: sessionStore.session,
        environment,
        onExpiry: handleExpiry,
    });
    const refusalCount = createObservable(0);

    async function getAuthorizedClient({isBackground = false} = {}) {
        const onPremiumRequired = isBackground ? userRefresher.invalidateUser : handleRefusal;
        const client = createAuthorizedClient({apiClient, sessionStore, onPremiumRequired});
        if (client) {
            await userRefresher.refreshUser(client);
        }
        return client;
    }

    /** Never rejects: what stays stale is refreshed before the next request. */
    function refreshAccount() {
        return getAuthorizedClient({isBackground: true}).then(noop, noop);
    }

    async function handleRefusal() {
        entitlementStore.refreshEntitlement();
        userRefresher.invalidatePurchase();
        await refreshAccount();
        if (!monitor.status.getValue().isAccountPremium) {
            refusalCount.setValue(refusalCount.getValue() + 1);
        }
    }

    function refreshStatus() {
        monitor.updateStatus();
        entitlementStore.refreshEntitlement();
        userRefresher.invalidateUser();
        refreshAccount();
    }

    /** Sending the purchase again makes the server look for a renewal now, rather than at its next scheduled check. */
    function handleExpiry() {
        userRefresher.invalidatePurchase();
        refreshStatus();
    }

    return {
        /** The current `PremiumStatus`. */
        status: monitor.status,
        entitlement,
        purchaseStatus: userRefresher.purchaseStatus,
        /** Increments when the server refuses the player's request for lack of premium. */
        refusalCount,
        /**
         * Resolves with an `AuthorizedClient` once the server has the device's purchase, or with null when there is no
         * token. Rejects with an `ApiError` when the server is unreachable. With `isBackground`, a 403 opens no paywall.
         *
         * @type {(options?: {isBackground?: boolean}) => Promise<import('infra/api/authorizedClient').AuthorizedClient | null>}
         */
        getAuthorizedClient,
        getProduct: entitlementStore.getProduct,
        purchaseSubscription: entitlementStore.purchaseSubscription,
        /** Asks the store and the server again, in the background. */
        refreshStatus,
        /** Resolves with the resulting `PremiumStatus`. Rejects when the store fails. */
        async restorePurchases() {
            await entitlementStore.restoreEntitlement();
            userRefresher.invalidatePurchase();
            await refreshAccount();
            return monitor.status.getValue();
        },
        /** Resolves, without waiting for the store, with a function that stops the service. */
        async startPremium() {
            await entitlementStore.loadEntitlement();
            const stopFunctions = [
                monitor.startMonitor(),
                billing.subscribe(entitlementStore.refreshEntitlement),
                entitlement.subscribe(refreshAccount),
            ];
            entitlementStore.refreshEntitlement();
            return () => stopFunctions.forEach((stop) => stop());
        },
    };
}
