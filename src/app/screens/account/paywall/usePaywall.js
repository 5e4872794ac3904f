import {useMutation, useQuery} from '@tanstack/react-query';
import {useHaptics, useServices} from 'app/hooks';

/**
 * Loads the price, and runs one purchase or restore at a time.
 *
 * @returns {{
 *     product: import('core/ports/billing').BillingProduct | undefined,
 *     outcome: 'purchased' | 'pending' | 'cancelled' | 'restored' | 'nothingToRestore' | 'failed' | undefined,
 *     activity: 'product' | 'purchase' | 'restore' | null,
 *     startPurchase: () => void,
 *     startRestore: () => void,
 *     retryRequest: () => void,
 * }} `retryRequest` repeats the request that failed.
 */
export function usePaywall() {
    const {premium} = useServices();
    const triggerHaptic = useHaptics();
    const productQuery = useQuery({queryKey: ['billingProduct'], queryFn: premium.getProduct});
    const mutation = useMutation({
        async mutationFn(operation) {
            if (operation === 'purchase') {
                return premium.purchaseSubscription();
            }
            return (await premium.restorePurchases()).isPremium ? 'restored' : 'nothingToRestore';
        },
        onSuccess(outcome) {
            if (outcome === 'purchased') {
                triggerHaptic('success');
            }
        },
    });
    const idleActivity = productQuery.isFetching ? 'product' : null;

    return {
        product: productQuery.data,
        outcome: mutation.isError || productQuery.isError ? 'failed' : mutation.data,
        activity: mutation.isPending ? mutation.variables : idleActivity,
        startPurchase: () => mutation.mutate('purchase'),
        startRestore: () => mutation.mutate('restore'),
        retryRequest() {
            if (productQuery.isError) {
                mutation.reset();
                productQuery.refetch();
            } else {
                mutation.mutate(mutation.variables);
            }
        },
    };
}
