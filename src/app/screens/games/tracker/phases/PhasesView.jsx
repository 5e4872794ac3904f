import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Notice} from 'app/components';
import {ArmyLoadState} from 'app/components/games/ArmyLoadState';
import {SPACING} from 'app/theme';
import {getNextPhasePosition, getResources, setAbilityUsed} from 'core/games';
import {POSSESSIVES} from '../../sideWords';
import {ActionBar} from '../ActionBar';
import {NextStepButton} from '../NextStepButton';
import {PhaseHeading} from './PhaseHeading';
import {PhaseSelector} from './PhaseSelector';
import {ReminderList} from './ReminderList';
import {useChecklist} from './useChecklist';

function ChecklistNotice({army, checklist, side, onChooseArmy}) {
    if (army.isPending || army.isError) {
        return <ArmyLoadState query={army} />;
    }
    if (!army.resolvedList) {
        return (
            <Notice
                icon={ScrollText}
                title="Universal commands only"
                detail={`Add ${POSSESSIVES[side].toLowerCase()} army to see its abilities here.`}
                actionLabel="Choose a list"
                onAction={() => onChooseArmy(side)}
            />
        );
    }
    if (!army.resolvedList.army) {
        return (
            <Notice tone="warning" title="This army isn’t in the loaded rules" detail="Its abilities are missing." />
        );
    }
    return checklist.usableCount === 0 && <Notice title="Nothing to use in this phase" />;
}

/**
 * The Phases view: a side's abilities, phase by phase, to tick off as they are used.
 *
 * @param {object} props
 * @param {import('../useTracker').Tracker} props.tracker
 * @param {React.ReactNode} props.notices
 * @param {import('core/games/phases').PhasePosition} props.position
 * @param {boolean} props.isCompact Lets the phase selector scroll away.
 * @param {(position: import('core/games/phases').PhasePosition) => void} props.onChangePosition
 * @param {(side: import('core/games/sides').Side) => void} props.onChooseArmy
 * @param {() => void} props.onEndGame
 */
export function PhasesView({tracker, notices, position, isCompact, onChangePosition, onChooseArmy, onEndGame}) {
    const {state, dispatch} = tracker;
    const [side, setSide] = useState('me');
    const {army, checklist, toggleHidden} = useChecklist(state.game, side, position);
    const nextPosition = getNextPhasePosition(state, position);
    const changePhase = useCallback((phase) => onChangePosition({...position, phase}), [onChangePosition, position]);
    const selectorProps = {phase: position.phase, onChange: changePhase};
    const setUsed = useCallback(
        (change) => dispatch(setAbilityUsed, {...change, side, position}),
        [dispatch, side, position],
    );

    const header = (
        <View style={styles.header}>
            {notices}
            {isCompact && <PhaseSelector {...selectorProps} />}
            <PhaseHeading
                state={state}
                position={position}
                side={side}
                checklist={checklist}
                onChangePosition={onChangePosition}
                onChangeSide={setSide}
            />
            <ChecklistNotice army={army} checklist={checklist} side={side} onChooseArmy={onChooseArmy} />
        </View>
    );

    return (
        <>
            {!isCompact && <PhaseSelector {...selectorProps} style={styles.selector} />}
            <ReminderList
                // Each phase starts at the top of its list.
                key={`${position.round}/${position.turnSide}/${position.phase}`}
                header={header}
                sections={army.isPending ? [] : checklist.sections}
                commandPoints={getResources(state, side).commandPoints}
                onSetUsed={setUsed}
                onToggleHidden={toggleHidden}
            />
            <ActionBar tracker={tracker}>
                {nextPosition ? (
                    <Button
                        label={nextPosition.turnSide === position.turnSide ? 'Next phase' : 'Next turn'}
                        icon={ArrowRight}
                        flex={1}
                        onPress={() => onChangePosition(nextPosition)}
                    />
                ) : (
                    <NextStepButton tracker={tracker} onEndGame={onEndGame} />
                )}
            </ActionBar>
        </>
    );
}

const styles = StyleSheet.create({
    selector: {paddingHorizontal: SPACING.card, paddingTop: SPACING.gap, paddingBottom: 4},
    header: {gap: SPACING.gap, paddingTop: 4, paddingBottom: SPACING.gap},
});
