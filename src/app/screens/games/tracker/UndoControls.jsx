import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {Button, Icon, Span, Text, Touchable} from 'app/components';
import {useHaptics} from 'app/hooks';
import {useTextFit} from 'app/hooks/useTextFit';
import {SPACING, TARGET_SIZE} from 'app/theme';
import {describeLastAction, undoLastAction} from 'core/games';
import {joinDetails} from 'core/text';
import {LinkButton} from './LinkButton';

/**
 * @typedef {object} Undo
 * @property {ReturnType<typeof describeLastAction>} lastAction What the next undo removes.
 * @property {ReturnType<typeof describeLastAction>} undoneAction What was undone a moment ago.
 * @property {() => void} undoAction
 */

const CONFIRMATION_DURATION_MS = 3000;

/**
 * Returns the tracker's undo. It is confirmed in `LastActionLine`, as a toast would cover controls.
 *
 * @param {import('./useTracker').Tracker} tracker
 * @returns {Undo}
 */
export function useUndo({state: {game}, dispatch}) {
    const triggerHaptic = useHaptics();
    const [confirmation, setConfirmation] = useState(null);

    useEffect(() => {
        if (!confirmation) {
            return undefined;
        }
        AccessibilityInfo.announceForAccessibility(
            `Undone: ${joinDetails([confirmation.headline, confirmation.detail])}`,
        );
        const timeoutId = setTimeout(() => setConfirmation(null), CONFIRMATION_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [confirmation]);

    function undoAndConfirm(latestGame) {
        const nextGame = undoLastAction(latestGame);
        if (nextGame !== latestGame) {
            setConfirmation({...describeLastAction(latestGame), eventCount: nextGame.events.length});
        }
        return nextGame;
    }

    return {
        lastAction: describeLastAction(game),
        undoneAction: confirmation?.eventCount === game.events.length ? confirmation : null,
        undoAction() {
            triggerHaptic('medium');
            dispatch(undoAndConfirm);
        },
    };
}

/**
 * The footer's Undo button. In a narrow layout it leaves the spare width to the button beside it.
 *
 * @param {{undo: Undo, isInline?: boolean}} props With `isInline` it is a link at the end of `LastActionLine`.
 */
export function UndoButton({undo, isInline = false}) {
    const {isNarrow} = useTextFit();
    const buttonProps = {label: 'Undo', icon: Undo2, isDisabled: !undo.lastAction, onPress: undo.undoAction};

    if (isInline) {
        return <LinkButton {...buttonProps} style={styles.inlineButton} />;
    }
    return <Button {...buttonProps} variant="secondary" flex={isNarrow ? undefined : 1} />;
}

/**
 * Names the last action, or the one just undone, and opens the log.
 *
 * @param {{undo: Undo, hasLogLabel: boolean, onPress: () => void}} props
 */
export function LastActionLine({undo: {lastAction, undoneAction}, hasLogLabel, onPress}) {
    const action = undoneAction ?? lastAction;

    return (
        <Touchable onPress={onPress} style={styles.line}>
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.description}>
                {action ? (
                    <>
                        {undoneAction ? <Span color="warning">Undone: </Span> : 'Last: '}
                        <Span color="textPrimary" font="semiBold">
                            {action.headline}
                        </Span>
                        {action.detail && ` · ${action.detail}`}
                    </>
                ) : (
                    'Nothing recorded yet'
                )}
            </Text>
            {hasLogLabel && (
                <>
                    <Text variant="label" color="accent">
                        Log
                    </Text>
                    <Icon source={ChevronRight} size={16} color="accent" />
                </>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    inlineButton: {marginRight: SPACING.card},
    line: {
        flex: 1,
        minHeight: TARGET_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: SPACING.screen,
        paddingRight: SPACING.card,
    },
    description: {flex: 1, marginRight: SPACING.gap},
});
