import {Notice} from 'app/components';
import {findSeizedTurnWithTactics, forfeitTactics} from 'core/games';

/**
 * Warns that a correction has made a turn with tactics a seized one, and offers to remove them.
 *
 * @param {{state: import('core/games/state').GameState, dispatch: import('./useGameDispatch').GameDispatch}} props
 */
export function ForfeitNotice({state, dispatch}) {
    const turn = findSeizedTurnWithTactics(state);

    return (
        turn && (
            <Notice
                tone="warning"
                title={`${turn.side === 'me' ? 'You' : 'They'} seized the initiative in round ${turn.round}`}
                detail="That turn’s tactics shouldn’t count."
                actionLabel="Remove"
                onAction={() => dispatch(forfeitTactics, turn)}
            />
        )
    );
}
