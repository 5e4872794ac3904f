import {useCallback, useMemo} from 'react';
import {usePreference} from 'app/hooks';
import {resolvePhasePosition} from 'core/games';

/** @typedef {'score' | 'phases' | 'armies'} TrackerViewName */
/** @typedef {import('core/games/phases').PhasePosition} PhasePosition */

/** Older games start again from the Score view. */
const MAX_REMEMBERED_GAME_COUNT = 5;
const NO_ENTRIES = [];

function findEntry(entries, gameId) {
    return entries.find((entry) => entry.gameId === gameId) ?? {gameId, viewName: 'score'};
}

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
    const [entries, setEntries] = usePreference('trackerPositions', NO_ENTRIES);
    const entry = findEntry(entries, gameId);
    const {round, firstSide, turnSide, phase} = resolvePhasePosition(state, entry.position);

    const saveEntry = useCallback(
        (changes) => {
            const nextEntry = {...findEntry(entries, gameId), ...changes};
            const otherEntries = entries.filter((other) => other.gameId !== gameId);
            setEntries([nextEntry, ...otherEntries].slice(0, MAX_REMEMBERED_GAME_COUNT));
        },
        [entries, gameId, setEntries],
    );

    return {
        viewName: entry.viewName,
        position: useMemo(() => ({round, firstSide, turnSide, phase}), [round, firstSide, turnSide, phase]),
        setViewName: useCallback((viewName) => saveEntry({viewName}), [saveEntry]),
        setPosition: useCallback((position) => saveEntry({position}), [saveEntry]),
    };
}
