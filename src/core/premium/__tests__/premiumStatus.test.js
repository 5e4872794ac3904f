import {getPremiumStatus, reconcileEntitlement} from '../index.js';

const PAST = '2027-01-01T00:00:00.000Z';
const NOW = '2027-01-09T00:00:00.000Z';
const NEAR_FUTURE = '2027-02-01T00:00:00.000Z';
const FAR_FUTURE = '2027-03-01T00:00:00.000Z';

function buildEntitlement(fields) {
    return {store: 'appStore', status: 'active', expiresAt: FAR_FUTURE, ...fields};
}

describe('getPremiumStatus', () => {
    test.each([
        ['no purchase', null, null, 'free', null],
        ['an active entitlement', {}, null, 'active', FAR_FUTURE],
        ['a grace period', {status: 'grace'}, null, 'grace', FAR_FUTURE],
        ['an entitlement at expiresAt', {expiresAt: NOW}, null, 'expired', NOW],
        ['a grace period that has ended', {status: 'grace', expiresAt: PAST}, null, 'expired', PAST],
        ['premiumUntil alone', null, NEAR_FUTURE, 'active', NEAR_FUTURE],
        ['a past premiumUntil', null, PAST, 'expired', PAST],
        [
            'an expired entitlement on a premium account',
            {status: 'expired', expiresAt: PAST},
            NEAR_FUTURE,
            'active',
            NEAR_FUTURE,
        ],
        ['a renewal that the server lacks', {}, NEAR_FUTURE, 'active', FAR_FUTURE],
        ['a Google Play estimate and the server’s date', {store: 'googlePlay'}, NEAR_FUTURE, 'active', NEAR_FUTURE],
    ])('with %s', (_, entitlementFields, premiumUntil, status, expiresAt) => {
        const entitlement = entitlementFields && buildEntitlement(entitlementFields);
        const isPremium = ['active', 'grace'].includes(status);

        expect(getPremiumStatus({entitlement, premiumUntil}, NOW)).toMatchObject({isPremium, status, expiresAt});
    });
});

describe('reconcileEntitlement', () => {
    test('remembers as expired a subscription that the store no longer reports', () => {
        expect(reconcileEntitlement(buildEntitlement(), null, NOW)).toMatchObject({status: 'expired', expiresAt: NOW});
    });

    test('keeps an earlier expiry date', () => {
        expect(reconcileEntitlement(buildEntitlement({expiresAt: PAST}), null, NOW).expiresAt).toBe(PAST);
    });

    test('returns null when there never was a subscription', () => {
        expect(reconcileEntitlement(null, null, NOW)).toBeNull();
    });
});
