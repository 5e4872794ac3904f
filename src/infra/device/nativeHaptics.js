import {trigger} from 'react-native-haptic-feedback';

const FEEDBACK_TYPES_BY_KIND = {
    light: 'impactLight',
    medium: 'impactMedium',
    success: 'notificationSuccess',
    warning: 'notificationWarning',
};

/**
 * Creates the adapter for haptic feedback, which follows the system's vibration setting.
 *
 * @returns {import('core/ports/device').Haptics}
 */
export function createNativeHaptics() {
    return {triggerHaptic: (kind) => trigger(FEEDBACK_TYPES_BY_KIND[kind])};
}
