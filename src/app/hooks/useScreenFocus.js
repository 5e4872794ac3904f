import {createContext, useContext} from 'react';

export const ScreenFocusContext = createContext(true);

/**
 * Returns false while another screen covers the one that contains the component.
 *
 * @returns {boolean}
 */
export function useIsScreenFocused() {
    return useContext(ScreenFocusContext);
}
