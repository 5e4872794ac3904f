import {useCallback, useMemo, useState} from 'react';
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
 * Returns the state and actions of a game in progress.
 *
 * @param {import('core/sync/records').LocalRecord} record
 * @returns {Tracker}
 */
export function useTracker({id, body: game}) {
    const [sheet, setSheet] = useState(null);

    return {
        state: useMemo(() => deriveGameState(game), [game]),
        dispatch: useGameDispatch(id),
        sheet,
        openSheet: useCallback((name, props) => setSheet({name, props}), []),
        closeSheet: useCallback(() => setSheet(null), []),
    };
}
