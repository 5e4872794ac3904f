import {POSSESSIVES} from '../../sideWords';

/** The short name of each phase, for its tile. */
export const PHASE_TILE_LABELS = {
    start: 'Start',
    hero: 'Hero',
    movement: 'Move',
    shooting: 'Shoot',
    charge: 'Charge',
    combat: 'Combat',
    end: 'End',
};

/**
 * Returns a title such as "Your hero phase" or "End of their turn".
 *
 * @param {import('core/games/state').GameState} state
 * @param {import('core/games/phases').PhasePosition} position
 * @returns {string}
 */
export function formatPhaseTitle({game, current}, {round, turnSide, phase}) {
    if (phase === 'start' && game.season && !current.firstSide) {
        return `Start of round ${round}`;
    }
    return phase === 'start' || phase === 'end'
        ? `${PHASE_TILE_LABELS[phase]} of ${POSSESSIVES[turnSide].toLowerCase()} turn`
        : `${POSSESSIVES[turnSide]} ${phase} phase`;
}
