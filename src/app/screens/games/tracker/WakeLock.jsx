import {useEffect} from 'react';
import {useIsScreenFocused, useServices} from 'app/hooks';

/**
 * Keeps the display on while the screen is focused. It is a component so that a change of focus renders nothing else.
 *
 * @returns {null}
 */
export function WakeLock() {
    const {wakeLock} = useServices();
    const isScreenFocused = useIsScreenFocused();

    useEffect(() => (isScreenFocused ? wakeLock.acquireWakeLock() : undefined), [isScreenFocused, wakeLock]);

    return null;
}
