import times from 'lodash/times.js';
import {MAX_ROUND_COUNT} from '../games/index.js';
import {groupItems} from './grouping.js';
import {rankTallies, tallyGames} from './tally.js';

/**
 * @typedef {object} StageFigures
 * @property {string} name
 * @property {string[]} gameIds The games in which the player completed the stage.
 * @property {number[]} countsByRound Element 0 is round 1.
 */

/**
 * The tally is of the games to which the player took the card.
 *
 * @typedef {import('./tally.js').Tally & {key: string, name: string, seasonId: string, stages: StageFigures[]}} CardFigures
 */

function summarizeStage(uses, name, stageIndex) {
    const completions = uses.filter(({card}) => stageIndex < card.achievedRounds.length);
    const completionsByRound = groupItems(completions, ({card}) => card.achievedRounds[stageIndex]);
    return {
        name,
        gameIds: completions.map(({game}) => game.id),
        countsByRound: times(MAX_ROUND_COUNT, (index) => completionsByRound.get(index + 1)?.length ?? 0),
    };
}

function summarizeCard(key, uses) {
    const latestUse = uses.at(-1);
    return {
        key,
        name: latestUse.card.name,
        seasonId: latestUse.game.seasonId,
        stages: latestUse.game.stageNames.map((name, index) => summarizeStage(uses, name, index)),
        ...tallyGames(uses.map(({game}) => game)),
    };
}

/**
 * Returns how often, and in which round, the player completed each stage of each tactic card, most played card first.
 * A manual entry can have its list's cards but has no stages, and is excluded.
 *
 * @param {import('./selection.js').CountedGame[]} games Oldest first.
 * @returns {CardFigures[]}
 */
export function calculateCardFigures(games) {
    const trackedGames = games.filter(({isManualEntry}) => !isManualEntry);
    const uses = trackedGames.flatMap((game) => game.me.cards.map((card) => ({game, card})));
    const usesByKey = groupItems(uses, ({game, card}) => `${game.seasonId}/${card.id}`);
    const cards = [...usesByKey].map(([key, cardUses]) => summarizeCard(key, cardUses));
    return rankTallies(cards, 'mostPlayed');
}
