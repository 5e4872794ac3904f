import {useCallback} from 'react';
import {useRecordActions, useServices} from 'app/hooks';

/** @typedef {(action: Function, parameters?: any) => void} GameDispatch */

/**
 * Returns a stable function that saves `action(latestGame, parameters, environment)`.
 *
 * @param {string} gameId
 * @returns {GameDispatch}
 */
export function useGameDispatch(gameId) {
    const {environment} = useServices();
    const {editRecord} = useRecordActions();

    return useCallback(
        (action, parameters) => editRecord(gameId, (latestGame) => action(latestGame, parameters, environment)),
        [editRecord, gameId, environment],
    );
}
