import {useNavigation} from '@react-navigation/native';
import {usePremium} from 'app/hooks/usePremium';
import {PaywallScreen} from 'app/screens/account/paywall/PaywallScreen';

/**
 * Shows the paywall in place of `children` until the player is premium.
 *
 * @param {{children: React.ReactNode}} props
 */
export function PremiumRoute({children}) {
    const navigation = useNavigation();
    return usePremium().isPremium ? children : <PaywallScreen onClose={navigation.goBack} />;
}
