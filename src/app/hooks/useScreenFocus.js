import noop from 'lodash/noop.js';
import {createContext, useCallback, useContext, useSyncExternalStore} from 'react';
import {useObservable} from './useObservable';

/** Holds an observable, not a boolean, so that a push or a pop renders only the components that subscribe to it. */
export const ScreenFocusContext = createContext({getValue: () => true, subscribe: () => noop});

/**
 * Returns false while another screen covers the one that contains the component.
 *
 * @returns {boolean}
 */
export function useIsScreenFocused() {
    return useObservable(useContext(ScreenFocusContext));
}

/**
 * Works as `useSyncExternalStore` does, but a covered screen does not render for a change until it is focused again.
 *
 * @template Value
 * @param {(listener: () => void) => () => void} subscribeToStore
 * @param {() => Value} getSnapshot
 * @returns {Value}
 */
export function useStoreWhileFocused(subscribeToStore, getSnapshot) {
    const focus = useContext(ScreenFocusContext);
    const subscribe = useCallback(
        (onChange) => {
            const notifyIfFocused = () => focus.getValue() && onChange();
            const unsubscribers = [subscribeToStore(notifyIfFocused), focus.subscribe(notifyIfFocused)];
            return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
        },
        [subscribeToStore, focus],
    );
    return useSyncExternalStore(subscribe, getSnapshot);
}
