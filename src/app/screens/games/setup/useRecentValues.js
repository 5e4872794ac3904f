import {useMemo} from 'react';
import {useSummaries} from 'app/hooks';
import {listRecentValues} from 'core/games';

const FIELDS = ['opponentName', 'eventName', 'myFactionId', 'opponentFactionId'];

/**
 * Returns what earlier games had in each set-up field, most recent first. Of battleplans, only typed ones.
 *
 * @returns {Record<'opponentName' | 'eventName' | 'battleplan' | 'myFactionId' | 'opponentFactionId', string[]>}
 */
export function useRecentValues() {
    const summaries = useSummaries('game');

    return useMemo(
        () => ({
            ...Object.fromEntries(FIELDS.map((field) => [field, listRecentValues(summaries, field)])),
            battleplan: listRecentValues(
                summaries.filter(({battleplanId}) => !battleplanId),
                'battleplan',
            ),
        }),
        [summaries],
    );
}
