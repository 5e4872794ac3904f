import {useCallback, useEffect, useMemo, useState} from 'react';
import {useIsScreenFocused, useServices} from 'app/hooks';
import {deriveGameState} from 'core/games';
import {useGameDispatch} from '../useGameDispatch';

/**
 * What every part of the tracker receives.
 *
 * @typedef {object} Tracker
 * @property {import('core/games/state').GameState} state
 * @property {import('../useGameDispatch').GameDispatch} dispatch
 * @property {{name: string, props?: object} | null} sheet The open one of `TrackerSheet`'s sheets.
 * @property {(name: string, props?: object) => void} openSheet
 * @property {() => void} closeSheet
 */

/**
 * Returns the state and actions of a game in progress, and keeps the display on while its screen is shown.
 *
 * @param {import('core/sync/records').LocalRecord} record
 * @returns {Tracker}
 */
export function useTracker({id, body: game}) {
    const {wakeLock} = useServices();
    const isScreenFocused = useIsScreenFocused();
    const [sheet, setSheet] = useState(null);

    useEffect(() => (isScreenFocused ? wakeLock.acquireWakeLock() : undefined), [isScreenFocused, wakeLock]);

    return {
        state: useMemo(() => deriveGameState(game), [game]),
        dispatch: useGameDispatch(id),
        sheet,
        openSheet: useCallback((name, props) => setSheet({name, props}), []),
        closeSheet: useCallback(() => setSheet(null), []),
    };
}
