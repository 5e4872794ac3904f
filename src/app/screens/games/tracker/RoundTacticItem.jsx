import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {CardItem} from 'app/components';
import {SPACING} from 'app/theme';
import {canAttemptTactic, findAttempt, getTacticRules} from 'core/games';
import {POSSESSIVES} from '../sideWords';
import {NamedTacticSheet} from './sheets/NamedTacticSheet';
import {StageMark} from './StageMark';

function describeSlot(state, slot) {
    const attempt = findAttempt(state, slot);
    if (attempt) {
        return attempt.isAchieved
            ? {status: 'achieved', title: attempt.name, detail: `Achieved · ${attempt.points} VP`}
            : {status: 'failed', title: attempt.name, detail: 'Failed'};
    }
    const isSeizing = state.rounds[slot.round - 1].seizingSide === slot.side;
    return canAttemptTactic(state, slot)
        ? {status: 'available', title: 'Pick a tactic', detail: `Round ${slot.round}`}
        : {status: 'unavailable', title: 'No tactic', detail: isSeizing ? 'Initiative seized' : 'Limit reached'};
}

/**
 * A side's one tactic of a round in a game without cards. It opens the picker.
 *
 * @param {{tracker: import('./useTracker').Tracker, slot: import('core/games/tactics').TacticSlot}} props
 */
export function RoundTacticItem({tracker, slot}) {
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const {status, title, detail} = describeSlot(tracker.state, slot);

    return (
        <>
            <CardItem
                title={title}
                titleVariant="label"
                detail={detail}
                aria-label={`${POSSESSIVES[slot.side]} tactic: ${title}, ${detail}`}
                leading={<StageMark status={status} points={getTacticRules(tracker.state.game).pointsPerTactic} />}
                disabled={status === 'unavailable'}
                onPress={() => setIsPickerOpen(true)}
                style={styles.item}
            />
            {isPickerOpen && <NamedTacticSheet tracker={tracker} slot={slot} onClose={() => setIsPickerOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    item: {minHeight: 68, gap: SPACING.gap},
});
