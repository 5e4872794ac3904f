import {useState} from 'react';
import {BottomSheet, Button, Text} from 'app/components';
import {useHaptics} from 'app/hooks';
import {findFirstDeployedSide, findRerollingSide, setTurnOrder} from 'core/games';
import {formatCount} from 'core/text';
import {SideControl} from '../../SideControl';
import {AttackerControl} from './AttackerControl';
import {TurnOrderComparison} from './TurnOrderComparison';

function describeStandings({me, opponent}) {
    if (me === opponent) {
        return `Level at ${me}`;
    }
    return `You ${me > opponent ? 'lead' : 'trail'} by ${Math.abs(me - opponent)}, at ${me}–${opponent}`;
}

function RerollReminder({game}) {
    const side = findRerollingSide(game);
    const rerollText = formatCount(game.season.priorityRules.moreRegimentsRerollCount, 'priority re-roll');

    return (
        side && (
            <Text variant="caption" color="textSecondary">
                With more regiments, {side === 'me' ? 'you' : 'they'} have {rerollText} per battle.
            </Text>
        )
    );
}

/**
 * Asks who won priority, compares the two turn orders, and records the chosen one.
 *
 * @param {import('./TrackerSheet').TrackerSheetProps & {round: number, initialPrioritySide?: import('core/games/sides').Side}} props
 */
export function TurnOrderSheet({tracker, round, initialPrioritySide, onClose}) {
    const triggerHaptic = useHaptics();
    const {state, dispatch} = tracker;
    const {game} = state;
    const roundState = state.rounds[round - 1];
    const isFirstRound = round === 1;
    const [chosenSide, setChosenSide] = useState(initialPrioritySide ?? roundState.prioritySide);
    const [isAttackerAsked] = useState(isFirstRound && !game.attacker && Boolean(game.season.furyRules));
    const prioritySide = chosenSide ?? ((isFirstRound && findFirstDeployedSide(game)) || 'me');

    function chooseFirstSide(firstSide) {
        triggerHaptic('medium');
        dispatch(setTurnOrder, {round, prioritySide, firstSide});
        onClose();
    }

    return (
        <BottomSheet
            title={`Round ${round} turn order`}
            subtitle={
                isFirstRound ? 'Whoever finished deploying first chooses' : describeStandings(roundState.startScores)
            }
            footer={
                <>
                    <Button label="You go first" flex={1} onPress={() => chooseFirstSide('me')} />
                    <Button label="They go first" flex={1} onPress={() => chooseFirstSide('opponent')} />
                </>
            }
            onClose={onClose}>
            {isAttackerAsked && <AttackerControl tracker={tracker} />}
            <SideControl
                label={isFirstRound ? 'Who chooses?' : 'Who won priority?'}
                setup={game}
                side={prioritySide}
                onChange={setChosenSide}
            />
            {!isFirstRound && <RerollReminder game={game} />}
            <TurnOrderComparison state={state} round={round} prioritySide={prioritySide} />
        </BottomSheet>
    );
}
