import {
    adjustPoints,
    createGameSetup,
    endTurn,
    getOtherSide,
    recordTactic,
    setBattleplan,
    setCards,
    setSeason,
    setSideFaction,
    setTurnOrder,
    SIDES,
    startGame,
    toggleObjective,
} from 'core/games';
import {createFakeEnvironment} from '../environment.fake';
import {SAMPLE_SNAPSHOT} from './sampleRules';

/** @typedef {import('core/ports/apiSchema').Game} Game */
/** @typedef {import('core/games/sides').Side} Side */
/** @typedef {[action: Function, parameters?: object]} Step */

const environment = createFakeEnvironment();
const FACTION_IDS = {me: 'highbeacon-wardens', opponent: 'cinderpact-reavers'};

/**
 * Starts a game against Robin. In a season with cards, both sides have its first two.
 *
 * @param {{seasonId?: string, battleplanId?: string} & Partial<Game>} [options] Without `seasonId` it is open play.
 * @returns {Game}
 */
export function buildGame({seasonId, battleplanId, ...fields} = {}) {
    const season = SAMPLE_SNAPSHOT.seasons.find(({id}) => id === seasonId) ?? null;
    const battleplan = season?.battleplans.find(({id}) => id === battleplanId) ?? '';
    let setup = setBattleplan(setSeason(createGameSetup(), season), battleplan);
    for (const side of SIDES) {
        const faction = SAMPLE_SNAPSHOT.factions.find(({id}) => id === FACTION_IDS[side]);
        setup = setCards(setSideFaction(setup, side, faction), side, season?.battleTacticCards ?? []);
    }
    return {...startGame(setup, environment), opponentName: 'Robin', ...fields};
}

/**
 * Applies core actions in order.
 *
 * @param {Game} game
 * @param {...Step} steps
 * @returns {Game}
 */
export function applySteps(game, ...steps) {
    return steps.reduce((nextGame, [action, parameters]) => action(nextGame, parameters, environment), game);
}

/**
 * Returns the step that adds objective points.
 *
 * @param {Side} side
 * @param {number} delta
 * @param {number} [round]
 * @returns {Step}
 */
export function addPoints(side, delta, round) {
    return [adjustPoints, {side, category: 'objectivePoints', delta, round}];
}

/**
 * Returns the step that achieves a tactic.
 *
 * @param {Side} side
 * @param {object} [fields] Further parameters of `recordTactic`.
 * @returns {Step}
 */
export function achieveTactic(side, fields) {
    return [recordTactic, {side, outcome: 'achieved', ...fields}];
}

/**
 * Returns the steps that tap each of a side's objective toggles once.
 *
 * @param {Side} side
 * @param {...number} indexes
 * @returns {Step[]}
 */
export function toggleObjectives(side, ...indexes) {
    return indexes.map((index) => [toggleObjective, {side, index}]);
}

/**
 * Returns the step that sets a round's turn order.
 *
 * @param {number} round
 * @param {Side} firstSide
 * @param {Side} [prioritySide]
 * @returns {Step}
 */
export function startRound(round, firstSide, prioritySide = firstSide) {
    return [setTurnOrder, {round, firstSide, prioritySide}];
}

/**
 * Returns the steps that end both turns of a round.
 *
 * @param {Side} firstSide
 * @returns {Step[]}
 */
export function endBothTurns(firstSide) {
    return [firstSide, getOtherSide(firstSide)].map((side) => [endTurn, {side}]);
}
