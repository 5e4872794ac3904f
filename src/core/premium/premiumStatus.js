import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';

/** @typedef {import('../ports/billing.js').StoreEntitlement} StoreEntitlement */

/**
 * @typedef {object} PremiumStatus
 * @property {boolean} isPremium True when the device's store or the account grants premium.
 * @property {boolean} isAccountPremium True when the server grants it, which its premium routes require.
 * @property {'free' | 'active' | 'grace' | 'expired'} status
 * @property {string | null} expiresAt Null when `status` is `free`.
 */

function isInFuture(timestamp, now) {
    return Date.parse(timestamp) > Date.parse(now);
}

/**
 * Combines the store's last known entitlement with the account's `premiumUntil`.
 *
 * @param {{entitlement: StoreEntitlement | null, premiumUntil: string | null}} sources
 * @param {string} now
 * @returns {PremiumStatus}
 */
export function getPremiumStatus({entitlement, premiumUntil}, now) {
    const isAccountPremium = isInFuture(premiumUntil, now);
    const isStorePremium = entitlement?.status !== 'expired' && isInFuture(entitlement?.expiresAt, now);
    const latestExpiry = maxBy([entitlement?.expiresAt, premiumUntil].filter(Boolean), Date.parse) ?? null;

    if (!isStorePremium && !isAccountPremium) {
        return {isPremium: false, isAccountPremium, status: latestExpiry ? 'expired' : 'free', expiresAt: latestExpiry};
    }
    // Google Play's client reports no expiry, so its `expiresAt` is an estimate and the server's date is preferred.
    const isServerDatePreferred = isAccountPremium && (!isStorePremium || entitlement.store === 'googlePlay');
    return {
        isPremium: true,
        isAccountPremium,
        status: isStorePremium ? entitlement.status : 'active',
        expiresAt: isServerDatePreferred ? premiumUntil : latestExpiry,
    };
}

/**
 * Returns the entitlement to remember after the store answered. Google Play omits an expired or refunded subscription;
 * it is remembered as expired, which keeps the collection readable.
 *
 * @param {StoreEntitlement | null} lastKnown
 * @param {StoreEntitlement | null} reported
 * @param {string} now
 * @returns {StoreEntitlement | null}
 */
export function reconcileEntitlement(lastKnown, reported, now) {
    if (reported || !lastKnown) {
        return reported;
    }
    return {...lastKnown, status: 'expired', expiresAt: minBy([lastKnown.expiresAt, now], Date.parse)};
}
