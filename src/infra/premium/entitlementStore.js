import isEqual from 'lodash/isEqual.js';
import noop from 'lodash/noop.js';
import {reconcileEntitlement} from 'core/premium';
import {decodeValue, encodeValue} from 'infra/storage/storedValues';
import {createObservable} from 'core/observable';

const ENTITLEMENT_KEY = 'entitlement';
const STORE_TIMEOUT_MS = 15 * 1000;

/** A purchase or restore lasts as long as the player has the store's own sheet open. */
const STORE_SHEET_TIMEOUT_MS = 5 * 60 * 1000;

function applyTimeout(promise, timeoutMs) {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error(`store did not respond within ${timeoutMs} ms`)), timeoutMs);
        promise.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}

/**
 * Adds timeouts to the `Billing` port, and remembers the last entitlement that it reported.
 * A response that arrives after its timeout still updates the entitlement.
 *
 * @param {object} dependencies
 * @param {import('core/ports/billing').Billing} dependencies.billing
 * @param {import('core/ports/storage').KeyValueStorage} dependencies.storage
 * @param {import('core/sync/records').Environment} dependencies.environment
 */
export function createEntitlementStore({billing, storage, environment}) {
    const entitlement = createObservable(null);

    async function saveEntitlement(reported) {
        const next = reconcileEntitlement(entitlement.getValue(), reported, environment.getTimestamp());
        if (!isEqual(next, entitlement.getValue())) {
            entitlement.setValue(next);
            // A failed write must not fail a paid purchase: the store reports it again at the next launch.
            await storage.setMany({[ENTITLEMENT_KEY]: encodeValue(next)}).catch(noop);
        }
    }

    async function getProduct() {
        const [product] = await applyTimeout(billing.getProducts(), STORE_TIMEOUT_MS);
        if (!product) {
            throw new Error('store returned no products');
        }
        return product;
    }

    async function completePurchase(productId) {
        const result = await billing.purchase(productId);
        if (result.outcome === 'purchased') {
            await saveEntitlement(result.entitlement);
        }
        return result.outcome;
    }

    async function readEntitlement() {
        const previous = entitlement.getValue();
        const reported = await billing.currentEntitlement();
        // A purchase that completed during the read is more recent than its result.
        if (entitlement.getValue() === previous) {
            await saveEntitlement(reported);
        }
    }

    return {
        /** The last known `StoreEntitlement`, or null. */
        entitlement,
        getProduct,
        loadEntitlement: async () => entitlement.setValue(decodeValue(await storage.getItem(ENTITLEMENT_KEY))),
        /** Asks the store in the background. On failure the last known entitlement stands. */
        refreshEntitlement() {
            readEntitlement().catch(noop);
        },
        /** Resolves with the outcome. The product request comes first, so an unreachable store fails quickly. */
        async purchaseSubscription() {
            const {productId} = await getProduct();
            return applyTimeout(completePurchase(productId), STORE_SHEET_TIMEOUT_MS);
        },
        async restoreEntitlement() {
            await applyTimeout(billing.getProducts(), STORE_TIMEOUT_MS);
            await applyTimeout(billing.restore().then(saveEntitlement), STORE_SHEET_TIMEOUT_MS);
        },
    };
}
