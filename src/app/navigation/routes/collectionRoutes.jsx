import {useCollectionItems} from 'app/hooks/useCollection';
import {usePremium} from 'app/hooks/usePremium';
import {PaywallScreen} from 'app/screens/account/paywall/PaywallScreen';
import {CollectionScreen} from 'app/screens/collection/CollectionScreen';

/** Without premium, existing items stay readable. */
function CollectionRoute({navigation}) {
    const items = useCollectionItems();
    const {isPremium} = usePremium();
    if (!isPremium && items.length === 0) {
        return <PaywallScreen onClose={navigation.goBack} />;
    }
    return <CollectionScreen items={items} onBack={navigation.goBack} onRenew={() => navigation.navigate('Paywall')} />;
}

export const COLLECTION_ROUTES = {Collection: CollectionRoute};
