import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import once from 'lodash/once.js';

/**
 * Creates the adapter that keeps the screen on. The system has a single flag, so locks are reference-counted.
 *
 * @returns {import('core/ports/device').WakeLock}
 */
export function createNativeWakeLock() {
    let lockCount = 0;

    function releaseWakeLock() {
        lockCount -= 1;
        if (lockCount === 0) {
            deactivateKeepAwake();
        }
    }

    function acquireWakeLock() {
        lockCount += 1;
        activateKeepAwake();
        return once(releaseWakeLock);
    }

    return {acquireWakeLock};
}
