import {Notice} from 'app/components';
import {useObservable, useServices} from 'app/hooks';
import {usePremium} from 'app/hooks/usePremium';
import {useSession} from 'app/hooks/useSession';

const TEXTS_BY_PURCHASE_STATUS = {
    conflict: {
        title: 'This subscription belongs to another account',
        detail: 'Premium works on this phone. To sync your collection and make web links, sign in to the account you first used it with.',
    },
    unverified: {
        title: 'Your subscription isn’t confirmed yet',
        detail: 'Premium works on this phone. Collection sync and web links start once the store confirms it.',
    },
};

/** Explains why a subscription that this phone has does not apply to the signed-in account. It renders nothing otherwise. */
export function PurchaseNotice() {
    const {isPremium, isAccountPremium} = usePremium();
    const {status} = useSession();
    const texts = TEXTS_BY_PURCHASE_STATUS[useObservable(useServices().premium.purchaseStatus)];

    return texts && status === 'signedIn' && isPremium && !isAccountPremium ? (
        <Notice tone="warning" {...texts} />
    ) : null;
}
