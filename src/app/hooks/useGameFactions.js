import {useMemo} from 'react';
import {NEUTRAL_FACTION, useFaction} from './useRules';

/**
 * Returns the heraldry of both sides. In a mirror match the opponent takes the neutral colour.
 *
 * @param {{myFactionId: string | null, opponentFactionId: string | null}} game A game, its set-up or its summary.
 * @returns {Record<import('core/games/sides').Side, import('app/components').Heraldry>}
 */
export function useGameFactions({myFactionId, opponentFactionId}) {
    const me = useFaction(myFactionId);
    const opponent = useFaction(opponentFactionId);

    return useMemo(
        () => ({me, opponent: opponent === me ? {...opponent, color: NEUTRAL_FACTION.color} : opponent}),
        [me, opponent],
    );
}
