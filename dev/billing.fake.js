import {addMonths} from 'date-fns/addMonths';
import {createObservable} from 'core/observable';
import {systemEnvironment} from 'infra/support/systemEnvironment';

const PRODUCT = {productId: 'warhost.premium.monthly', price: '£1.99', period: 'month'};
const SUBSCRIPTION_KEY = 'subscription';

/** @typedef {'succeed' | 'cancel' | 'pending' | 'fail' | 'timeout'} FakeBillingOutcome */

function createEntitlement({transactionId, expiresAt}) {
    const expiresAtMs = Date.parse(expiresAt);
    return {
        store: 'appStore',
        productId: PRODUCT.productId,
        status: expiresAtMs > Date.now() ? 'active' : 'expired',
        expiresAt,
        purchaseToken: `fake-purchase:${transactionId}:${expiresAtMs}`,
    };
}

/**
 * Stands in for the store. Only the development server accepts its purchase tokens.
 *
 * @param {import('core/ports/storage').KeyValueStorage} storage Holds the subscription, as a store account does.
 * @returns {import('core/ports/billing').Billing & {
 *     setOutcome: (outcome: FakeBillingOutcome) => void,
 *     setExpiry: (expiresAt: string) => Promise<void>,
 * }} `setExpiry` starts, renews or ends the subscription outside the app.
 */
export function createFakeBilling(storage) {
    const expiry = createObservable(null);
    let outcome = 'succeed';

    async function contactStore() {
        if (outcome === 'fail') {
            throw new Error('fake store failed because outcome is "fail"');
        }
        if (outcome === 'timeout') {
            await new Promise(() => {});
        }
    }

    async function readSubscription() {
        return JSON.parse(await storage.getItem(SUBSCRIPTION_KEY));
    }

    async function writeSubscription(expiresAt) {
        const subscription = {transactionId: systemEnvironment.createId(), ...(await readSubscription()), expiresAt};
        await storage.setMany({[SUBSCRIPTION_KEY]: JSON.stringify(subscription)});
        return subscription;
    }

    async function getEntitlement() {
        await contactStore();
        const subscription = await readSubscription();
        return subscription && createEntitlement(subscription);
    }

    return {
        managementUrl: 'https://store.example/subscriptions',
        async getProducts() {
            await contactStore();
            return [PRODUCT];
        },
        async purchase() {
            await contactStore();
            if (outcome !== 'succeed') {
                return {outcome: outcome === 'cancel' ? 'cancelled' : 'pending'};
            }
            const subscription = await writeSubscription(addMonths(Date.now(), 1).toISOString());
            return {outcome: 'purchased', entitlement: createEntitlement(subscription)};
        },
        restore: getEntitlement,
        currentEntitlement: getEntitlement,
        subscribe: expiry.subscribe,
        setOutcome(nextOutcome) {
            outcome = nextOutcome;
        },
        async setExpiry(expiresAt) {
            await writeSubscription(expiresAt);
            expiry.setValue(expiresAt);
        },
    };
}
