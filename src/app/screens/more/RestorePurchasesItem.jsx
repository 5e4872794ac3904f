import {useMutation} from '@tanstack/react-query';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {CardItem, showToast} from 'app/components';
import {useServices} from 'app/hooks';

/** The row that asks the store for an existing subscription. */
export function RestorePurchasesItem() {
    const {premium} = useServices();
    const {mutate: restorePurchases, isPending} = useMutation({
        mutationFn: premium.restorePurchases,
        onSuccess: ({isPremium}) => showToast(isPremium ? 'Premium is active' : 'No subscription to restore'),
        onError: () => showToast('The store didn’t answer', {actionLabel: 'Retry', onAction: restorePurchases}),
    });

    return (
        <CardItem
            icon={RotateCcw}
            title="Restore purchases"
            valueText={isPending ? 'Asking the store…' : undefined}
            hasChevron
            disabled={isPending}
            onPress={restorePurchases}
        />
    );
}
