import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {ConfirmationSheet} from 'app/components';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Asks before Close, Android Back or a swipe leaves a form with typed text. A screen above the form can still pop it.
 *
 * @param {object} props
 * @param {import('@react-navigation/native').NavigationProp<any>} props.navigation
 * @param {string} props.title
 * @param {(setHasTypedText: (hasTypedText: boolean) => void) => React.ReactNode} props.children
 */
export function TypedTextGuard({navigation, title, children}) {
    const [hasTypedText, setHasTypedText] = useState(false);
    const [blockedAction, setBlockedAction] = useState(null);

    usePreventRemove(hasTypedText, ({data: {action}}) =>
        navigation.isFocused() && BACK_ACTION_TYPES.includes(action.type)
            ? setBlockedAction(action)
            : navigation.dispatch(action),
    );

    return (
        <>
            {children(setHasTypedText)}
            {blockedAction && (
                <ConfirmationSheet
                    title={title}
                    message="What you’ve typed here hasn’t been saved."
                    confirmLabel="Discard"
                    cancelLabel="Keep editing"
                    onConfirm={() => navigation.dispatch(blockedAction)}
                    onClose={() => setBlockedAction(null)}
                />
            )}
        </>
    );
}
