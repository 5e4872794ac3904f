import {trigger} from 'react-native-haptic-feedback';
import {createNativeHaptics} from '../nativeHaptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test.each([
    ['light', 'impactLight'],
    ['medium', 'impactMedium'],
    ['success', 'notificationSuccess'],
    ['warning', 'notificationWarning'],
])('triggers %s as %s', (kind, expectedType) => {
    createNativeHaptics().triggerHaptic(kind);

    expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
