import {editGameSetup} from 'core/games';
import {SideControl} from '../../SideControl';

/**
 * Records the attacker of a game in progress.
 *
 * @param {{tracker: import('../useTracker').Tracker}} props
 */
export function AttackerControl({tracker: {state, dispatch}}) {
    return (
        <SideControl
            label="Attacker · sets starting fury"
            setup={state.game}
            side={state.game.attacker}
            onChange={(attacker) => dispatch(editGameSetup, (setup) => ({...setup, attacker}))}
        />
    );
}
