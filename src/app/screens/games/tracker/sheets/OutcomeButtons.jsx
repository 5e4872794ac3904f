import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import {Button} from 'app/components';
import {useHaptics} from 'app/hooks';
import {findAttempt, recordTactic} from 'core/games';

/**
 * The footer of a tactic picker: Failed and Achieved, and Clear when the slot has an attempt.
 *
 * @param {object} props
 * @param {import('../useTracker').Tracker} props.tracker
 * @param {import('core/games/tactics').TacticSlot & {points: number, name?: string}} props.attempt
 * @param {() => void} props.onRecorded
 * @param {boolean} [props.isDisabled]
 */
export function OutcomeButtons({tracker: {state, dispatch}, attempt, onRecorded, isDisabled = false}) {
    const triggerHaptic = useHaptics();
    const canClear = Boolean(findAttempt(state, attempt));

    function recordOutcome(outcome) {
        triggerHaptic(outcome === 'achieved' ? 'success' : 'light');
        dispatch(recordTactic, {...attempt, outcome});
        onRecorded();
    }

    return (
        <>
            {canClear && <Button label="Clear" variant="text" onPress={() => recordOutcome('cleared')} />}
            <Button
                label="Failed"
                variant="secondary"
                icon={X}
                flex={3}
                isDisabled={isDisabled}
                onPress={() => recordOutcome('failed')}
            />
            <Button
                label="Achieved"
                icon={Check}
                flex={4}
                isDisabled={isDisabled}
                onPress={() => recordOutcome('achieved')}
            />
        </>
    );
}
