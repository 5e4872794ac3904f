import {useCallback} from 'react';
import {showToast} from 'app/components';
import {useHaptics} from 'app/hooks';

/**
 * Returns a function that tells the player why a unit was not added.
 *
 * @returns {(message: string) => void}
 */
export function useRefusalToast() {
    const triggerHaptic = useHaptics();
    return useCallback(
        (message) => {
            triggerHaptic('warning');
            showToast(message);
        },
        [triggerHaptic],
    );
}
