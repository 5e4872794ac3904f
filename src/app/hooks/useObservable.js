import {useSyncExternalStore} from 'react';

/**
 * Returns the current value of a service's observable, and renders again when it changes.
 *
 * @template Value
 * @param {import('core/observable').Observable<Value>} observable
 * @returns {Value}
 */
export function useObservable(observable) {
    return useSyncExternalStore(observable.subscribe, observable.getValue);
}
