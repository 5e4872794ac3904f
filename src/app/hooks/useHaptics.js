import noop from 'lodash/noop.js';
import {useSetting} from './usePreference';
import {useServices} from './useServices';

/**
 * Returns a function that triggers haptic feedback, unless the player turned it off.
 *
 * @returns {(kind: import('core/ports/device').HapticKind) => void}
 */
export function useHaptics() {
    const {haptics} = useServices();
    const [areHapticsEnabled] = useSetting('areHapticsEnabled');
    return areHapticsEnabled ? haptics.triggerHaptic : noop;
}
