import {useEffect, useMemo, useRef} from 'react';
import {useServices} from 'app/hooks';
import {PaywallContext} from 'app/providers/PaywallContext';

/**
 * Opens the paywall for `useRequirePremium`, and when the server refuses a request for lack of premium.
 * The action that awaits a purchase is held here, because route params must be serialisable.
 *
 * @param {{navigationRef: import('@react-navigation/native').NavigationContainerRef<any>, children: React.ReactNode}} props
 */
export function PaywallProvider({navigationRef, children}) {
    const {premium} = useServices();
    const pendingActionRef = useRef(null);

    useEffect(
        () => premium.refusalCount.subscribe(() => navigationRef.navigate('Paywall', {isRefusedByServer: true})),
        [premium, navigationRef],
    );

    const paywall = useMemo(
        () => ({
            openPaywall(action) {
                pendingActionRef.current = action;
                navigationRef.navigate('Paywall');
            },
            takePendingAction() {
                const action = pendingActionRef.current;
                pendingActionRef.current = null;
                return action;
            },
        }),
        [navigationRef],
    );

    return <PaywallContext value={paywall}>{children}</PaywallContext>;
}
