import {useState} from 'react';
import {BottomSheet, Button} from 'app/components';
import {findLastReachedRound} from 'core/games';
import {ForfeitNotice} from '../../ForfeitNotice';
import {RoundLog} from '../../RoundLog';
import {POSSESSIVES} from '../../sideWords';
import {TurnSteppers, TurnTactics} from './TurnControls';
import {TurnOrderSheet} from './TurnOrderSheet';

function CorrectionSheet({tracker, round, side, onClose}) {
    const {scores} = tracker.state;

    return (
        <BottomSheet
            title={`${POSSESSIVES[side]} round ${round} turn`}
            subtitle={`The score is now ${scores.me}–${scores.opponent}`}
            footer={<Button label="Done" flex={1} onPress={onClose} />}
            onClose={onClose}>
            <ForfeitNotice state={tracker.state} dispatch={tracker.dispatch} />
            <TurnSteppers label="Points this turn" tracker={tracker} round={round} side={side} />
            <TurnTactics tracker={tracker} round={round} side={side} />
        </BottomSheet>
    );
}

/**
 * The game by round, latest first. A turn or a turn order opens for correction.
 *
 * @param {import('./TrackerSheet').TrackerSheetProps} props
 */
export function LogSheet({tracker, onClose}) {
    const [correction, setCorrection] = useState(null);
    const {state} = tracker;
    const rounds = state.rounds.slice(0, findLastReachedRound(state.game));
    const OpenCorrectionSheet = correction?.side ? CorrectionSheet : TurnOrderSheet;

    return (
        <>
            <BottomSheet title="Game log" subtitle="Tap a turn to correct it" onClose={onClose}>
                {!correction && <ForfeitNotice state={state} dispatch={tracker.dispatch} />}
                {rounds.toReversed().map((roundState) => (
                    <RoundLog
                        key={roundState.round}
                        state={state}
                        roundState={roundState}
                        onCorrectTurn={(side) => setCorrection({round: roundState.round, side})}
                        onCorrectTurnOrder={() => setCorrection({round: roundState.round})}
                    />
                ))}
            </BottomSheet>
            {correction && (
                <OpenCorrectionSheet tracker={tracker} {...correction} onClose={() => setCorrection(null)} />
            )}
        </>
    );
}
