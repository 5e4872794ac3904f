import {subDays} from 'date-fns/subDays';
import {createGameSetup, createPastGame, setSideFaction} from '../../src/core/games/index.js';

const PAST_GAMES = [
    {myFactionId: 'highbeacon-wardens', opponentFactionId: 'cinderpact-reavers', scores: {me: 30, opponent: 20}},
    {myFactionId: 'highbeacon-wardens', opponentFactionId: 'mosstusk-clans', scores: {me: 18, opponent: 26}},
    {myFactionId: 'gloamtide-court', opponentFactionId: 'cinderpact-reavers', scores: {me: 16, opponent: 24}},
    {myFactionId: 'highbeacon-wardens', opponentFactionId: 'gloamtide-court', scores: {me: 34, opponent: 22}},
];

/**
 * Returns four past games, a week apart and latest first: two wins and a loss as the Highbeacon Wardens, and a loss as
 * the Gloamtide Court.
 *
 * @param {import('../../src/core/ports/apiSchema').RulesSnapshot} snapshot The sample.
 * @param {import('../../src/core/sync/records.js').Environment} environment
 * @returns {import('../../src/core/ports/apiSchema').Game[]}
 */
export function createSeedPastGames(snapshot, environment) {
    const findFaction = (factionId) => snapshot.factions.find(({id}) => id === factionId);

    return PAST_GAMES.map(({myFactionId, opponentFactionId, scores}, index) => {
        const mySetup = setSideFaction(createGameSetup(), 'me', findFaction(myFactionId));
        const setup = setSideFaction(mySetup, 'opponent', findFaction(opponentFactionId));
        const playedAt = subDays(environment.getTimestamp(), 1 + 7 * index).toISOString();
        return createPastGame(setup, {scores, playedAt}, environment);
    });
}
