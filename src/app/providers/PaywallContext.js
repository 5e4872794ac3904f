import {createContext} from 'react';

/** Holds `{openPaywall, takePendingAction}`, which `PaywallProvider` implements. */
export const PaywallContext = createContext(null);
