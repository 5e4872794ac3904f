import clamp from 'lodash/clamp.js';
import {proposeScoring, sumScoringLines} from './conditions.js';
import {recordAction} from './events.js';
import {createForfeitDrafts} from './forfeits.js';
import {deriveInitiative, findLeadingSide} from './initiative.js';
import {countOpenTactics} from './reachableScore.js';
import {calculateCommandPointGain} from './resources.js';
import {getOtherSide, mapSides, SIDES} from './sides.js';
import {deriveGameState} from './state.js';

/** @typedef {import('../ports/apiSchema').Game} Game */
/** @typedef {import('../sync/records.js').Environment} Environment */
/** @typedef {import('./sides.js').Side} Side */
/** @typedef {{round: number, prioritySide: Side, firstSide: Side}} TurnOrder */

/**
 * @typedef {import('./initiative.js').Initiative & {
 *     commandPoints: Record<Side, number>,
 *     forfeitedTacticCount: number,
 * }} TurnOrderPreview
 */

function createRoundDraft(round) {
    return {kind: 'roundChanged', side: 'me', round, label: `Round ${round}`};
}

function createPriorityDraft(side, round) {
    return {kind: 'priority', side, round, label: 'Priority'};
}

/**
 * Moves to another round, between 1 and the game's last.
 *
 * @param {Game} game
 * @param {{round: number}} target
 * @param {Environment} environment
 * @returns {Game}
 */
export function changeRound(game, {round}, environment) {
    const nextRound = clamp(round, 1, game.rounds);
    return nextRound === game.currentRound ? game : recordAction(game, [createRoundDraft(nextRound)], environment);
}

/**
 * Gives a side priority in the current round of open play. Season play uses `setTurnOrder`.
 *
 * @param {Game} game
 * @param {{side: Side}} choice
 * @param {Environment} environment
 * @returns {Game}
 */
export function setPriority(game, {side}, environment) {
    if (game.season || deriveGameState(game).current.prioritySide === side) {
        return game;
    }
    return recordAction(game, [createPriorityDraft(side, game.currentRound)], environment);
}

/**
 * Returns what a turn order would cost and give each side in season play.
 *
 * @param {import('./state.js').GameState} state
 * @param {TurnOrder} order
 * @returns {TurnOrderPreview}
 */
export function previewTurnOrder(state, order) {
    const {game, rounds} = state;
    const {round} = order;
    const initiative = deriveInitiative(game.season, {...rounds[round - 1], ...order}, rounds[round - 2]);
    return {
        ...initiative,
        commandPoints: mapSides((side) => calculateCommandPointGain(game, {round, ...initiative}, side)),
        forfeitedTacticCount: initiative.seizingSide ? countOpenTactics(state, initiative.seizingSide, round) : 0,
    };
}

/**
 * Records who won priority and who goes first. A side that seizes loses the tactics already recorded in that round.
 *
 * @param {Game} game Returned unchanged in open play.
 * @param {TurnOrder} order
 * @param {Environment} environment
 * @returns {Game}
 */
export function setTurnOrder(game, order, environment) {
    const {round, prioritySide, firstSide} = order;
    const state = deriveGameState(game);
    const roundState = state.rounds[round - 1];
    if (!game.season || (roundState.prioritySide === prioritySide && roundState.firstSide === firstSide)) {
        return game;
    }
    const {seizingSide} = previewTurnOrder(state, order);
    const drafts = [
        {kind: 'turnStarted', side: firstSide, round, label: 'First turn'},
        createPriorityDraft(prioritySide, round),
        ...(seizingSide ? createForfeitDrafts(state, {side: seizingSide, round}) : []),
    ];
    return recordAction(game, drafts, environment);
}

/**
 * Scores the battleplan's conditions and ends the turn. A round's second turn also moves to the next round.
 *
 * @param {Game} game Returned unchanged unless it is the turn of `side`, so a double tap ends one turn.
 * @param {{side: Side, countsByKey?: Map<string, number>}} turn `countsByKey` is that of `proposeScoring`.
 * @param {Environment} environment
 * @returns {Game}
 */
export function endTurn(game, {side, countsByKey}, environment) {
    const state = deriveGameState(game);
    if (state.activeSide !== side) {
        return game;
    }
    const lines = proposeScoring(state, countsByKey);
    const scoreDrafts = SIDES.map((scoringSide) => ({
        kind: 'objectiveVP',
        side: scoringSide,
        label: 'Objective VP',
        points: sumScoringLines(game, lines, scoringSide),
    }));
    const startsNextRound = state.current.turns[getOtherSide(side)].isEnded && game.currentRound < game.rounds;
    const drafts = [
        {kind: 'turnEnded', side, label: 'End of turn'},
        ...scoreDrafts.filter(({points}) => points > 0),
        ...(startsNextRound ? [createRoundDraft(game.currentRound + 1)] : []),
    ];
    return recordAction(game, drafts, environment);
}

/**
 * Returns what moves the game forward.
 *
 * @param {import('./state.js').GameState} state
 * @returns {'setTurnOrder' | 'endTurn' | 'nextRound' | 'endGame'}
 */
export function getNextStep({game, current, activeSide}) {
    if (game.season && !current.firstSide) {
        return 'setTurnOrder';
    }
    if (activeSide) {
        return 'endTurn';
    }
    return current.round < game.rounds ? 'nextRound' : 'endGame';
}

function findSideWithMore({armies}, countName) {
    const counts = mapSides((side) => armies[side][countName]);
    return counts.me && counts.opponent ? findLeadingSide(counts) : null;
}

/**
 * Returns the side that finishes deploying first, which chooses the turn order of round 1.
 *
 * @param {Game} game
 * @returns {Side | null} Null when the set-up does not tell.
 */
export function findFirstDeployedSide(game) {
    const slowerSide = findSideWithMore(game, 'dropCount');
    return slowerSide ? getOtherSide(slowerSide) : game.attacker;
}

/**
 * Returns the side that can re-roll priority because it has more regiments.
 *
 * @param {Game} game
 * @returns {Side | null}
 */
export function findRerollingSide(game) {
    return game.season.priorityRules.moreRegimentsRerollCount > 0 ? findSideWithMore(game, 'regimentCount') : null;
}
