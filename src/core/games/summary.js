import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import {calculateReachableScore} from './reachableScore.js';
import {mapSides, SIDES} from './sides.js';
import {deriveGameState, listPlayedRounds} from './state.js';
import {countAchievedTactics, countCardSlots, listAchievedRounds, UNNAMED_TACTIC} from './tactics.js';

/** @typedef {import('../ports/apiSchema').Game} Game */

/**
 * @typedef {object} SideSummary
 * @property {number} score
 * @property {number[]} objectivePoints By round, for the rounds that were played. Empty in a manual entry.
 * @property {number[]} tacticPoints Likewise.
 * @property {number} tacticCount The achieved tactics and card stages. 0 in a manual entry.
 * @property {number[]} seizedRounds The rounds in which the side seized the initiative.
 * @property {number[]} declinedRounds The rounds in which it could have, and went second.
 * @property {number | null} dropCount Null when it is not recorded.
 * @property {{id: string, name: string, achievedRounds: number[]}[]} cards `achievedRounds[i]` is the round in which
 *     stage `stageNames[i]` was completed. Stages that were not completed have no element.
 */

/**
 * Typed names are trimmed, and empty when the player gave none.
 *
 * @typedef {Pick<Game, 'status' | 'result' | 'endReason' | 'isManualEntry' | 'startedAt' | 'rounds' | 'currentRound'
 *     | 'listId' | 'myFactionId' | 'myFaction' | 'opponentFactionId' | 'opponentFaction' | 'opponentName'
 *     | 'battleplan' | 'eventName'> & {
 *     listName: string | null,
 *     battleplanId: string | null,
 *     seasonId: string | null,
 *     maxScore: number | null,
 *     firstSides: Array<import('./sides.js').Side | null>,
 *     isLastRoundIncomplete: boolean,
 *     stageNames: string[],
 *     tacticNames: string[],
 *     me: SideSummary,
 *     opponent: SideSummary,
 * }} GameSummary
 */

/** Increment when the shape or meaning of a game summary changes. */
export const GAME_SUMMARY_FORMAT = 3;

function summarizeCards(state, side) {
    return state.game.armies[side].cards.flatMap((card, slotIndex) => {
        if (!card) {
            return [];
        }
        const achievedRounds = listAchievedRounds(state, {side, slotIndex}).slice(0, card.tactics.length);
        return [{id: card.id, name: card.name, achievedRounds}];
    });
}

function summarizeSide(state, playedRounds, side) {
    return {
        score: state.scores[side],
        objectivePoints: playedRounds.map(({turns}) => turns[side].objectivePoints),
        tacticPoints: playedRounds.map(({turns}) => turns[side].tacticPoints),
        tacticCount: sumBy(playedRounds, ({turns}) => countAchievedTactics(turns[side])),
        seizedRounds: playedRounds.filter(({seizingSide}) => seizingSide === side).map(({round}) => round),
        declinedRounds: playedRounds.filter(({decliningSide}) => decliningSide === side).map(({round}) => round),
        dropCount: state.game.armies[side].dropCount || null,
        cards: summarizeCards(state, side),
    };
}

/** A shortened game has a lower maximum than its season. */
function calculateMaxScore(game) {
    return game.rounds === game.season?.roundCount
        ? game.season.maxScore
        : calculateReachableScore(deriveGameState({...game, currentRound: 1, events: []}), 'me');
}

/** Only a game that was scored turn by turn shows whether its last round had both turns. */
function isLastRoundIncomplete(playedRounds) {
    const endedTurnCounts = playedRounds.map(({turns}) => SIDES.filter((side) => turns[side].isEnded).length);
    return endedTurnCounts.some((count) => count > 0) && endedTurnCounts.at(-1) < SIDES.length;
}

function listTacticNames({game, rounds}) {
    if (countCardSlots(game) > 0) {
        return [];
    }
    const names = rounds.flatMap(({turns}) => SIDES.map((side) => turns[side].attemptsBySlot.get(0)?.name));
    return uniq(names.filter((name) => name && name !== UNNAMED_TACTIC));
}

/**
 * Returns what Home, history and statistics read of a game. Open play has a null `seasonId` and `maxScore`, and its
 * `firstSides` are the sides that had priority.
 *
 * @param {Game} game
 * @returns {GameSummary}
 */
export function summarizeGame(game) {
    const state = deriveGameState(game);
    const playedRounds = listPlayedRounds(state);

    return {
        status: game.status,
        result: game.result,
        endReason: game.endReason,
        isManualEntry: game.isManualEntry,
        startedAt: game.startedAt,
        rounds: game.rounds,
        currentRound: game.currentRound,
        listId: game.listId,
        listName: game.myList?.name ?? null,
        myFactionId: game.myFactionId,
        myFaction: game.myFaction,
        opponentFactionId: game.opponentFactionId,
        opponentFaction: game.opponentFaction,
        opponentName: game.opponentName.trim(),
        battleplanId: game.battleplanRules?.id ?? null,
        battleplan: game.battleplan.trim(),
        eventName: game.eventName.trim(),
        seasonId: game.season?.id ?? null,
        maxScore: calculateMaxScore(game),
        firstSides: playedRounds.map(({firstSide, prioritySide}) => firstSide ?? prioritySide),
        isLastRoundIncomplete: isLastRoundIncomplete(playedRounds),
        stageNames: game.armies.me.cards.find(Boolean)?.tactics.map(({stage}) => stage) ?? [],
        tacticNames: listTacticNames(state),
        ...mapSides((side) => summarizeSide(state, playedRounds, side)),
    };
}
