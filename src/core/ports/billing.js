/**
 * @typedef {object} BillingProduct
 * @property {string} productId
 * @property {string} price Formatted by the store, such as "£1.99".
 * @property {'week' | 'month' | 'year'} period
 */

/**
 * A subscription as the device's store reports it.
 *
 * @typedef {object} StoreEntitlement
 * @property {'appStore' | 'googlePlay'} store
 * @property {string} productId
 * @property {'active' | 'grace' | 'expired'} status
 * @property {string} expiresAt RFC 3339. Access lasts until then if the store cannot be reached again.
 * @property {string} purchaseToken Sent to the server, which verifies it with the store.
 */

/**
 * @typedef {{outcome: 'purchased', entitlement: StoreEntitlement} | {outcome: 'pending' | 'cancelled'}} PurchaseResult
 */

/**
 * The store's subscription API. A method rejects when the store fails, and may never settle when it is unreachable.
 *
 * @typedef {object} Billing
 * @property {() => Promise<BillingProduct[]>} getProducts
 * @property {(productId: string) => Promise<PurchaseResult>} purchase
 * @property {() => Promise<StoreEntitlement | null>} restore May ask the player to sign in to the store.
 * @property {() => Promise<StoreEntitlement | null>} currentEntitlement Never shows a prompt.
 * @property {(listener: () => void) => () => void} subscribe Reports a renewal, or a pending purchase that completed.
 * @property {string} managementUrl The store's page for changing or cancelling the subscription.
 */

export {};
