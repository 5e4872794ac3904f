import {useMemo} from 'react';
import {usePreference} from 'app/hooks';
import {resolvePhasePosition} from 'core/games';

/** @typedef {'score' | 'phases' | 'armies'} TrackerViewName */
/** @typedef {import('core/games/phases').PhasePosition} PhasePosition */

/** Older games start again from the Score view. */
const MAX_REMEMBERED_GAME_COUNT = 5;

/**
 * Returns the view and the phase that this device shows for a game. Both survive a relaunch.
 *
 * @param {string} gameId
 * @param {import('core/games/state').GameState} state
 * @returns {{
 *     viewName: TrackerViewName,
 *     position: PhasePosition,
 *     setViewName: (viewName: TrackerViewName) => void,
 *     setPosition: (position: PhasePosition) => void,
 * }}
 */
export function useTrackerPosition(gameId, state) {
    const [entries, setEntries] = usePreference('trackerPositions', []);
    const entry = entries.find((other) => other.gameId === gameId) ?? {gameId, viewName: 'score'};
    const {round, firstSide, turnSide, phase} = resolvePhasePosition(state, entry.position);

    function saveEntry(changes) {
        const otherEntries = entries.filter((other) => other !== entry);
        setEntries([{...entry, ...changes}, ...otherEntries].slice(0, MAX_REMEMBERED_GAME_COUNT));
    }

    return {
        viewName: entry.viewName,
        position: useMemo(() => ({round, firstSide, turnSide, phase}), [round, firstSide, turnSide, phase]),
        setViewName: (viewName) => saveEntry({viewName}),
        setPosition: (position) => saveEntry({position}),
    };
}
