import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {SPACING} from 'app/theme';
import {Notice} from './Notice';

const VISIBILITY_MS = 3000;
const VISIBILITY_WITH_ACTION_MS = 6000;
const FOOTER_CLEARANCE = 80;

function renderToast({text1, isVisible, hide, props: {actionLabel, onAction}}) {
    function handleAction() {
        hide();
        onAction();
    }
    return (
        isVisible && (
            <Notice
                tone="inverted"
                title={text1}
                actionLabel={actionLabel}
                onAction={handleAction}
                style={styles.toast}
            />
        )
    );
}

const TOAST_CONFIG = {notice: renderToast};

/**
 * Shows a short message above the footer.
 *
 * @param {string} message
 * @param {{actionLabel?: string, onAction?: () => void}} [action]
 */
export function showToast(message, action = {}) {
    Toast.show({
        text1: message,
        props: action,
        visibilityTime: action.onAction ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
    });
    AccessibilityInfo.announceForAccessibility(message);
}

/** Hides the current toast, for when its action no longer applies. */
export function hideToast() {
    Toast.hide();
}

/** Draws the toasts. The app renders it once, above the navigator. */
export function ToastHost() {
    const insets = useSafeAreaInsets();
    return (
        <Toast config={TOAST_CONFIG} type="notice" position="bottom" bottomOffset={insets.bottom + FOOTER_CLEARANCE} />
    );
}

const styles = StyleSheet.create({
    toast: {alignSelf: 'stretch', marginHorizontal: SPACING.screen},
});
