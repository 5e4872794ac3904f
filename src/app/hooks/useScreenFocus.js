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
 * Works as `useObservable` does, but a covered screen does not render for a change until it is focused again.
 *
 * @template Value
 * @param {import('core/observable').Observable<Value>} observable
 * @returns {Value}
 */
export function useObservableWhileFocused(observable) {
    const focus = useContext(ScreenFocusContext);
    const subscribe = useCallback(
        (onChange) => {
            const notifyIfFocused = () => focus.getValue() && onChange();
            const unsubscribers = [observable.subscribe(notifyIfFocused), focus.subscribe(notifyIfFocused)];
            return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
        },
        [observable, focus],
    );
    return useSyncExternalStore(subscribe, observable.getValue);
}
