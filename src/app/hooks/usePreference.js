import {useCallback, useSyncExternalStore} from 'react';
import {showToast} from 'app/components/feedback/Toast';
import {useServices} from './useServices';

const DEFAULT_SETTINGS = {
    /** `system`, `dark` or `light`. */
    appearance: 'system',
    textScale: 1,
    isMotionReduced: false,
    areHapticsEnabled: true,
    hasSeenWelcome: false,
};

/**
 * Returns a value that the device remembers, and its setter.
 *
 * @template Value
 * @param {string} name
 * @param {Value} defaultValue
 * @returns {[Value, (value: Value) => void]}
 */
export function usePreference(name, defaultValue) {
    const {preferences} = useServices();
    const value = useSyncExternalStore(preferences.values.subscribe, () => preferences.values.getValue()[name]);
    const setValue = useCallback(
        (nextValue) => {
            preferences
                .setPreference(name, nextValue)
                .catch(() => showToast('That choice couldn’t be saved on this phone'));
        },
        [preferences, name],
    );
    return [value ?? defaultValue, setValue];
}

/**
 * Returns one of the app-wide settings, and its setter.
 *
 * @param {keyof typeof DEFAULT_SETTINGS} name
 * @returns {[any, (value: any) => void]}
 */
export function useSetting(name) {
    return usePreference(name, DEFAULT_SETTINGS[name]);
}
