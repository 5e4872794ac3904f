import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

/**
 * Returns whether the device has a network connection.
 *
 * @returns {boolean}
 */
export function useIsOnline() {
    return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
