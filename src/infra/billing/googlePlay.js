import {addMonths} from 'date-fns/addMonths';
import noop from 'lodash/noop.js';

const PACKAGE_NAME = 'app.warhost.companion';

/**
 * A purchase from StoreBillingModule.kt. Play omits subscriptions that are expired, paused or on hold, and does not
 * distinguish the grace period.
 *
 * @typedef {object} GooglePlayPurchase
 * @property {string} purchaseToken
 * @property {number} purchaseTime Milliseconds since the epoch. A renewal does not change it.
 * @property {boolean} isPending
 * @property {boolean} isAcknowledged
 */

// Play's client reports no expiry, so this assumes an unbroken series of monthly renewals since purchaseTime.
function estimatePeriodEnd(purchaseTime) {
    let periodEnd = addMonths(purchaseTime, 1);
    while (periodEnd.getTime() <= Date.now()) {
        periodEnd = addMonths(periodEnd, 1);
    }
    return periodEnd;
}

/**
 * Creates Google Play's part of the billing adapter.
 *
 * @param {{acknowledgePurchase: (purchaseToken: string) => Promise<void>}} nativeModule
 * @param {string} productId A monthly subscription.
 * @returns {import('./storeBilling').Store}
 */
export function createGooglePlay(nativeModule, productId) {
    /** @param {GooglePlayPurchase[]} purchases */
    function processPurchases(purchases) {
        const purchase = purchases.find(({isPending}) => !isPending);
        if (!purchase) {
            return null;
        }

        const {purchaseToken, purchaseTime, isAcknowledged} = purchase;
        if (!isAcknowledged) {
            // Play refunds after three days without this. A failure must not withhold access: the next read retries.
            nativeModule.acknowledgePurchase(purchaseToken).catch(noop);
        }

        const expiresAt = estimatePeriodEnd(purchaseTime).toISOString();
        return {store: 'googlePlay', productId, status: 'active', expiresAt, purchaseToken};
    }

    return {
        managementUrl: `https://play.google.com/store/account/subscriptions?sku=${productId}&package=${PACKAGE_NAME}`,
        // Play has no restore step: every query covers the signed-in Google account.
        syncPurchases: async () => {},
        processPurchases,
    };
}
