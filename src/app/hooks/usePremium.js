import {useCallback, useContext} from 'react';
import {PaywallContext} from 'app/providers/PaywallContext';
import {useObservable} from './useObservable';
import {useServices} from './useServices';

/**
 * Returns the player's premium status, and renders again when it changes or expires.
 *
 * @returns {import('core/premium/premiumStatus').PremiumStatus}
 */
export function usePremium() {
    return useObservable(useServices().premium.status);
}

/**
 * Returns a function that runs `action` at once for a premium player, and otherwise after a purchase on the paywall.
 *
 * @returns {(action: () => void) => void}
 */
export function useRequirePremium() {
    const {premium} = useServices();
    const {openPaywall} = useContext(PaywallContext);
    return useCallback(
        (action) => (premium.status.getValue().isPremium ? action() : openPaywall(action)),
        [premium, openPaywall],
    );
}
