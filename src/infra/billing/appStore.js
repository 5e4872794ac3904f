/**
 * A verified transaction from StoreBilling.swift. Times are milliseconds since the epoch.
 *
 * @typedef {object} AppStorePurchase
 * @property {string} productId
 * @property {string} purchaseToken The transaction's JWS.
 * @property {number} expirationTime
 * @property {number} [gracePeriodExpirationTime]
 * @property {number} [revocationTime] Set after a refund.
 */

function getAccess({expirationTime, gracePeriodExpirationTime, revocationTime}) {
    const now = Date.now();
    if (revocationTime) {
        return {status: 'expired', endTime: revocationTime};
    }
    if (expirationTime > now) {
        return {status: 'active', endTime: expirationTime};
    }
    if (gracePeriodExpirationTime > now) {
        return {status: 'grace', endTime: gracePeriodExpirationTime};
    }
    return {status: 'expired', endTime: expirationTime};
}

/** @param {AppStorePurchase[]} purchases The latest transaction, if there is one. */
function processPurchases([purchase]) {
    if (!purchase) {
        return null;
    }
    const {productId, purchaseToken} = purchase;
    const {status, endTime} = getAccess(purchase);
    return {store: 'appStore', productId, status, expiresAt: new Date(endTime).toISOString(), purchaseToken};
}

/**
 * Creates the App Store's part of the billing adapter.
 *
 * @param {{syncPurchases: () => Promise<void>}} nativeModule
 * @returns {import('./storeBilling').Store}
 */
export function createAppStore(nativeModule) {
    return {
        managementUrl: 'https://apps.apple.com/account/subscriptions',
        syncPurchases: () => nativeModule.syncPurchases(),
        processPurchases,
    };
}
