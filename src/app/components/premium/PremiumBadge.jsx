import Lock from 'lucide-react-native/icons/lock';
import {StatusBadge} from 'app/components';
import {usePremium} from 'app/hooks/usePremium';

/** Marks a row that opens the paywall. It renders nothing for a premium player. */
export function PremiumBadge() {
    return usePremium().isPremium ? null : <StatusBadge label="Premium" tone="accent" icon={Lock} />;
}
