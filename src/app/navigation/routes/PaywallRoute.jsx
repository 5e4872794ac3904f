import {useContext, useEffect} from 'react';
import {useIsScreenFocused} from 'app/hooks';
import {usePremium} from 'app/hooks/usePremium';
import {PaywallContext} from 'app/providers/PaywallContext';
import {PaywallScreen} from 'app/screens/account/paywall/PaywallScreen';

/**
 * The paywall as a screen of its own. After a purchase it closes and runs the action that opened it.
 *
 * @param {import('@react-navigation/native-stack').NativeStackScreenProps<any>} props
 */
export function PaywallRoute({route, navigation}) {
    const {takePendingAction} = useContext(PaywallContext);
    const {isPremium, isAccountPremium} = usePremium();
    const isUnlocked = route.params?.isRefusedByServer ? isAccountPremium : isPremium;
    const isFocused = useIsScreenFocused();

    useEffect(() => {
        if (isUnlocked && isFocused) {
            const pendingAction = takePendingAction();
            navigation.goBack();
            pendingAction?.();
        }
    }, [isUnlocked, isFocused, navigation, takePendingAction]);

    // Closing without a purchase discards the action.
    useEffect(() => navigation.addListener('beforeRemove', takePendingAction), [navigation, takePendingAction]);

    return <PaywallScreen onClose={navigation.goBack} />;
}
