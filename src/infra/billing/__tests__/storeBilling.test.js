import {NativeEventEmitter, NativeModules, Platform} from 'react-native';
import {createStoreBilling} from '../storeBilling';

jest.mock('react-native', () => ({NativeEventEmitter: jest.fn(), NativeModules: {}, Platform: {}}));

const PRODUCT_ID = 'warhost.premium.monthly';

const getTime = (date) => new Date(`${date}T12:00`).getTime();
const formatTimestamp = (date) => new Date(getTime(date)).toISOString();

function setUpBilling(platform, purchases) {
    const nativeModule = {
        getPrice: jest.fn().mockResolvedValue('£1.99'),
        getPurchases: jest.fn().mockResolvedValue(purchases),
        purchase: jest.fn().mockResolvedValue({outcome: 'completed', purchases}),
        [platform === 'ios' ? 'syncPurchases' : 'acknowledgePurchase']: jest.fn().mockResolvedValue(),
    };
    Platform.OS = platform;
    NativeModules.StoreBilling = nativeModule;
    return {billing: createStoreBilling(), nativeModule};
}

beforeAll(() => jest.useFakeTimers({now: getTime('2027-03-10')}));
afterAll(() => jest.useRealTimers());

describe.each(['ios', 'android'])('on %s', (platform) => {
    test("returns the monthly product with the store's price", async () => {
        const {billing} = setUpBilling(platform, []);

        expect(await billing.getProducts()).toEqual([{productId: PRODUCT_ID, price: '£1.99', period: 'month'}]);
    });

    test.each(['currentEntitlement', 'restore'])('%s returns null without a purchase', async (methodName) => {
        const {billing} = setUpBilling(platform, []);

        expect(await billing[methodName]()).toBeNull();
    });

    test('reports a cancelled purchase', async () => {
        const {billing, nativeModule} = setUpBilling(platform, []);
        nativeModule.purchase.mockResolvedValue({outcome: 'cancelled'});

        expect(await billing.purchase(PRODUCT_ID)).toEqual({outcome: 'cancelled'});
    });

    test('rejects a purchase that completes without a subscription', async () => {
        const {billing} = setUpBilling(platform, []);

        await expect(billing.purchase(PRODUCT_ID)).rejects.toThrow('without an active subscription');
    });

    test('rejects instead of returning null when the store fails', async () => {
        const {billing, nativeModule} = setUpBilling(platform, []);
        nativeModule.getPurchases.mockRejectedValue(new Error('service unavailable'));

        await expect(billing.currentEntitlement()).rejects.toThrow('service unavailable');
    });

    test('reports purchase changes until unsubscribed', () => {
        const handlersByEvent = new Map();
        NativeEventEmitter.mockReturnValue({
            addListener(eventName, handler) {
                handlersByEvent.set(eventName, handler);
                return {remove: () => handlersByEvent.delete(eventName)};
            },
        });
        const listener = jest.fn();

        const unsubscribe = setUpBilling(platform, []).billing.subscribe(listener);
        handlersByEvent.get('storePurchasesChanged')(null);
        unsubscribe();

        expect(listener.mock.calls).toEqual([[]]);
        expect(handlersByEvent.size).toBe(0);
    });
});

describe('App Store', () => {
    const transaction = {productId: PRODUCT_ID, purchaseToken: 'jws', expirationTime: getTime('2027-04-01')};
    const lapsed = {expirationTime: getTime('2027-03-01')};

    test('returns the entitlement of a completed purchase', async () => {
        const {billing} = setUpBilling('ios', [transaction]);

        expect(await billing.purchase(PRODUCT_ID)).toEqual({
            outcome: 'purchased',
            entitlement: {
                store: 'appStore',
                productId: PRODUCT_ID,
                status: 'active',
                expiresAt: formatTimestamp('2027-04-01'),
                purchaseToken: 'jws',
            },
        });
    });

    test('reports a purchase that awaits approval', async () => {
        const {billing, nativeModule} = setUpBilling('ios', []);
        nativeModule.purchase.mockResolvedValue({outcome: 'pending'});

        expect(await billing.purchase(PRODUCT_ID)).toEqual({outcome: 'pending'});
    });

    test('rejects a purchase that returns an expired transaction', async () => {
        const {billing} = setUpBilling('ios', [{...transaction, ...lapsed}]);

        await expect(billing.purchase(PRODUCT_ID)).rejects.toThrow('without an active subscription');
    });

    test.each([
        ['a lapsed subscription', 'expired', '2027-03-01', lapsed],
        ['a grace period', 'grace', '2027-03-17', {...lapsed, gracePeriodExpirationTime: getTime('2027-03-17')}],
        ['a past grace period', 'expired', '2027-03-01', {...lapsed, gracePeriodExpirationTime: getTime('2027-03-04')}],
        ['a refund', 'expired', '2027-03-05', {revocationTime: getTime('2027-03-05')}],
    ])('reports %s as %s with expiresAt on %s', async (_description, status, endDate, overrides) => {
        const {billing} = setUpBilling('ios', [{...transaction, ...overrides}]);

        expect(await billing.currentEntitlement()).toMatchObject({status, expiresAt: formatTimestamp(endDate)});
    });

    test('restore returns a purchase that the sync downloads', async () => {
        const {billing, nativeModule} = setUpBilling('ios', []);
        nativeModule.syncPurchases.mockImplementation(async () => {
            nativeModule.getPurchases.mockResolvedValue([transaction]);
        });

        expect(await billing.restore()).toMatchObject({status: 'active'});
    });

    test('currentEntitlement skips the sync, which prompts for a password', async () => {
        const {billing, nativeModule} = setUpBilling('ios', []);

        await billing.currentEntitlement();

        expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
    });
});

describe('Google Play', () => {
    const purchase = {
        purchaseToken: 'token',
        purchaseTime: getTime('2027-03-10'),
        isPending: false,
        isAcknowledged: false,
    };

    test('returns the entitlement of a completed purchase', async () => {
        const {billing} = setUpBilling('android', [purchase]);

        expect(await billing.purchase(PRODUCT_ID)).toEqual({
            outcome: 'purchased',
            entitlement: {
                store: 'googlePlay',
                productId: PRODUCT_ID,
                status: 'active',
                expiresAt: formatTimestamp('2027-04-10'),
                purchaseToken: 'token',
            },
        });
    });

    test.each([
        ['2026-06-15', '2027-03-15'],
        ['2026-06-05', '2027-04-05'],
        ['2027-02-10', '2027-04-10'],
        ['2027-01-31', '2027-03-28'],
    ])('ends the current period of a purchase from %s on %s', async (purchaseDate, expectedDate) => {
        const {billing} = setUpBilling('android', [{...purchase, purchaseTime: getTime(purchaseDate)}]);

        expect((await billing.currentEntitlement()).expiresAt).toBe(formatTimestamp(expectedDate));
    });

    test('reports a purchase that awaits payment', async () => {
        const {billing} = setUpBilling('android', [{...purchase, isPending: true}]);

        expect(await billing.purchase(PRODUCT_ID)).toEqual({outcome: 'pending'});
    });

    test('grants nothing for a pending purchase', async () => {
        const {billing} = setUpBilling('android', [{...purchase, isPending: true}]);

        expect(await billing.currentEntitlement()).toBeNull();
    });

    test.each(['purchase', 'restore', 'currentEntitlement'])('%s acknowledges a new purchase', async (methodName) => {
        const {billing, nativeModule} = setUpBilling('android', [purchase]);

        await billing[methodName](PRODUCT_ID);

        expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token');
    });

    test.each(['isPending', 'isAcknowledged'])('skips acknowledgement when %s is true', async (flagName) => {
        const {billing, nativeModule} = setUpBilling('android', [{...purchase, [flagName]: true}]);

        await billing.currentEntitlement();

        expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
    });

    test('grants access when acknowledgement fails', async () => {
        const {billing, nativeModule} = setUpBilling('android', [purchase]);
        nativeModule.acknowledgePurchase.mockRejectedValue(new Error('network error'));

        expect((await billing.purchase(PRODUCT_ID)).outcome).toBe('purchased');
    });

    test("links to the subscription's own management page", () => {
        expect(setUpBilling('android', []).billing.managementUrl).toBe(
            'https://play.google.com/store/account/subscriptions?sku=warhost.premium.monthly&package=app.warhost.companion',
        );
    });
});
