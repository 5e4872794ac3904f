import {NativeEventEmitter, NativeModules, Platform} from 'react-native';
import {createAppStore} from './appStore';
import {createGooglePlay} from './googlePlay';

const PRODUCT_ID = 'warhost.premium.monthly';
const PURCHASES_CHANGED_EVENT = 'storePurchasesChanged';

/**
 * The behaviour that differs between the two stores.
 *
 * @typedef {object} Store
 * @property {string} managementUrl
 * @property {() => Promise<void>} syncPurchases
 * @property {(purchases: object[]) => import('core/ports/billing').StoreEntitlement | null} processPurchases
 */

/**
 * Creates the adapter over the app's own StoreBilling native module: StoreKit 2 on iOS, Play Billing on Android.
 *
 * @returns {import('core/ports/billing').Billing}
 */
export function createStoreBilling() {
    const nativeModule = NativeModules.StoreBilling;
    const store = Platform.OS === 'ios' ? createAppStore(nativeModule) : createGooglePlay(nativeModule, PRODUCT_ID);

    async function getProducts() {
        return [{productId: PRODUCT_ID, price: await nativeModule.getPrice(PRODUCT_ID), period: 'month'}];
    }

    async function purchase(productId) {
        const {outcome, purchases} = await nativeModule.purchase(productId);
        if (outcome !== 'completed') {
            return {outcome};
        }

        const entitlement = store.processPurchases(purchases);
        if (entitlement && entitlement.status !== 'expired') {
            return {outcome: 'purchased', entitlement};
        }
        if (purchases.some(({isPending}) => isPending)) {
            return {outcome: 'pending'};
        }
        throw new Error(`the purchase of ${productId} completed without an active subscription`);
    }

    async function currentEntitlement() {
        return store.processPurchases(await nativeModule.getPurchases(PRODUCT_ID));
    }

    async function restore() {
        await store.syncPurchases();
        return currentEntitlement();
    }

    function subscribe(listener) {
        const subscription = new NativeEventEmitter(nativeModule).addListener(PURCHASES_CHANGED_EVENT, () =>
            listener(),
        );
        return () => subscription.remove();
    }

    return {getProducts, purchase, restore, currentEntitlement, subscribe, managementUrl: store.managementUrl};
}
