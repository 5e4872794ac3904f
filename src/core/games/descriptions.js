import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import capitalize from 'lodash/capitalize.js';
import sumBy from 'lodash/sumBy.js';
import truncate from 'lodash/truncate.js';
import {formatCount, joinDetails} from '../text/index.js';
import {getLastActionEvents} from './events.js';
import {findLeadingSide} from './initiative.js';
import {deriveOutcome} from './result.js';
import {getSideName} from './sides.js';
import {countPlayedRounds, getTurnPoints, listPlayedRounds} from './state.js';
import {getExtraTacticPoints, listAchievedRounds} from './tactics.js';

/** @typedef {import('../ports/apiSchema').Game} Game */
/** @typedef {import('./state.js').GameState} GameState */

const RESULT_NOUNS = {win: 'victory', draw: 'draw', loss: 'defeat'};
const MAX_HEADLINE_NAME_LENGTH = 14;
const MINUTES_PER_DAY = 24 * 60;

/**
 * Returns a change with its sign, such as "+5" or "−1".
 *
 * @param {number} points
 * @returns {string}
 */
export function formatPointsChange(points) {
    return points < 0 ? `−${-points}` : `+${points}`;
}

/**
 * Returns the time between two moments, such as "48 min", "2 h 48 min" or "3 days".
 *
 * @param {string} startTimestamp
 * @param {string | number} endTimestamp
 * @returns {string}
 */
export function formatElapsedTime(startTimestamp, endTimestamp) {
    const minutes = Math.max(0, differenceInMinutes(endTimestamp, startTimestamp));
    if (minutes >= MINUTES_PER_DAY) {
        return formatCount(Math.floor(minutes / MINUTES_PER_DAY), 'day');
    }
    return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

function describeEvent({kind, label, targetIndex}) {
    if (kind === 'tacticFailed') {
        return `${label} failed`;
    }
    return kind === 'adjust' && targetIndex !== undefined ? `${label} cleared` : label;
}

/**
 * Names the action that `undoLastAction` removes, such as "You +5" and "Break the Line, Strike".
 *
 * @param {Game} game
 * @returns {{headline: string, detail: string} | null}
 */
export function describeLastAction(game) {
    const events = getLastActionEvents(game);
    const [event] = events;
    if (!event) {
        return null;
    }
    if (event.kind === 'roundChanged') {
        return {headline: `Moved to round ${event.round}`, detail: ''};
    }
    const points = sumBy(events, (other) => (other.side === event.side ? other.points : 0));
    const sideName = truncate(getSideName(game, event.side), {length: MAX_HEADLINE_NAME_LENGTH, omission: '…'});
    return {
        headline: points === 0 ? sideName : `${sideName} ${formatPointsChange(points)}`,
        detail:
            event.round === game.currentRound ? describeEvent(event) : `${describeEvent(event)}, round ${event.round}`,
    };
}

/**
 * Returns where a turn's points came from, such as "Objectives +6" and "Break the Line, Strike +5".
 *
 * @param {GameState} state
 * @param {number} round
 * @param {import('./sides.js').Side} side
 * @returns {string[]}
 */
export function describeTurn(state, round, side) {
    const turn = state.rounds[round - 1].turns[side];
    const {objectivePoints, attemptsBySlot} = turn;
    const extraPoints = getExtraTacticPoints(turn);

    function describeAttempt([slotIndex, attempt]) {
        const card = state.game.armies[side].cards[slotIndex];
        const stageIndex = listAchievedRounds(state, {side, slotIndex}).filter((other) => other < round).length;
        const name = card?.tactics[stageIndex] ? `${card.name}, ${card.tactics[stageIndex].stage}` : attempt.name;
        return `${name} ${attempt.isAchieved ? formatPointsChange(attempt.points) : 'failed'}`;
    }

    return [
        objectivePoints !== 0 && `Objectives ${formatPointsChange(objectivePoints)}`,
        ...[...attemptsBySlot].map(describeAttempt),
        extraPoints !== 0 && `Tactic VP ${formatPointsChange(extraPoints)}`,
    ].filter(Boolean);
}

/**
 * Returns a result as a title, such as "Major victory" or "Draw".
 *
 * @param {Pick<import('./result.js').Outcome, 'result'> & Partial<import('./result.js').Outcome>} outcome
 * @returns {string}
 */
export function describeOutcome({result, margin}) {
    return capitalize(margin ? `${margin} ${RESULT_NOUNS[result]}` : RESULT_NOUNS[result]);
}

/**
 * Says since when the side with more points has been ahead.
 *
 * @param {GameState} state
 * @returns {string}
 */
export function describeLead({rounds, scores}) {
    const leadingSide = findLeadingSide(scores);
    if (!leadingSide) {
        return 'Level at the end';
    }
    const lastRoundWithoutLead = rounds.findLast(({endScores}) => findLeadingSide(endScores) !== leadingSide);
    return `${leadingSide === 'me' ? 'You' : 'They'} led from round ${(lastRoundWithoutLead?.round ?? 0) + 1}`;
}

/**
 * Returns a game's battleplan and length. The duration ends at the last event, as a game may be saved much later.
 *
 * @param {Game} game
 * @returns {string}
 */
export function describeGame(game) {
    const lastEventAt = game.events.at(-1)?.at ?? game.startedAt;
    return joinDetails([
        game.battleplan.trim(),
        !game.isManualEntry && formatCount(countPlayedRounds(game), 'round'),
        differenceInMinutes(lastEventAt, game.startedAt) > 0 && formatElapsedTime(game.startedAt, lastEventAt),
    ]);
}

/**
 * Returns the text that the report shares. It leaves out the player's notes.
 *
 * @param {GameState} state
 * @param {import('./result.js').Ending} [ending]
 * @returns {string}
 */
export function formatGameReport(state, ending) {
    const {game, scores} = state;
    const opponentName = game.opponentName.trim();
    const playedRounds = listPlayedRounds(state);
    return [
        `${describeOutcome(deriveOutcome(state, ending))}, ${scores.me}–${scores.opponent}`,
        `${game.myFaction} vs ${game.opponentFaction}${opponentName && ` (${opponentName})`}`,
        joinDetails([game.eventName.trim(), describeGame(game), format(game.startedAt, 'd MMM yyyy')]),
        ...playedRounds.map(
            ({round, turns}) => `Round ${round}: ${getTurnPoints(turns.me)}–${getTurnPoints(turns.opponent)}`,
        ),
        'Tracked with Warhost',
    ].join('\n');
}
