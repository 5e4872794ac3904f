import {useMemo} from 'react';
import {useServices, useSummaries} from 'app/hooks';
import {applyFilters, selectCountedGames} from 'core/statistics';

/** @typedef {import('core/statistics/selection').CountedGame} CountedGame */
/** @typedef {(title: string, gameIds: string[]) => void} OpenGames Opens the games behind a figure. */

/**
 * Returns every game that counts, and those of them that pass `filters`, oldest first.
 *
 * @param {import('core/statistics/selection').Filters} filters Must be stable.
 * @returns {{allGames: CountedGame[], games: CountedGame[]}}
 */
export function useCountedGames(filters) {
    const {environment} = useServices();
    const gameSummaries = useSummaries('game');
    const listSummaries = useSummaries('list');
    const allGames = useMemo(() => selectCountedGames(gameSummaries, listSummaries), [gameSummaries, listSummaries]);
    const games = useMemo(() => applyFilters(allGames, filters, environment), [allGames, filters, environment]);
    return {allGames, games};
}
