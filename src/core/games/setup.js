import pick from 'lodash/pick.js';
import times from 'lodash/times.js';
import {findCurrentRound} from './events.js';
import {mapSides, SIDES} from './sides.js';
import {countPlayedRounds} from './state.js';
import {countCardSlots} from './tactics.js';

/** @typedef {import('../ports/apiSchema').Game} Game */
/** @typedef {import('../ports/apiSchema').Season} Season */
/** @typedef {import('./sides.js').Side} Side */

/**
 * The fields of New game. A `Game` has them all, so every function here also edits a game in progress.
 *
 * @typedef {Pick<Game, keyof ReturnType<typeof createGameSetup>>} GameSetup
 */

export const MAX_ROUND_COUNT = 5;
export const MAX_OBJECTIVE_COUNT = 8;
export const MAX_GAME_NOTES_LENGTH = 2000;

/** The longest typed name of an opponent, battleplan, event or tactic. */
export const MAX_GAME_NAME_LENGTH = 60;

const DEFAULT_OBJECTIVE_COUNT = 6;
const COPIED_SEASON_FIELDS = [
    'id',
    'name',
    'roundCount',
    'maxScore',
    'battleTacticCardCount',
    'tacticRules',
    'commandPointRules',
    'priorityRules',
    'furyRules',
    'resultRules',
];

function copySeason(season) {
    return {
        ...pick(season, COPIED_SEASON_FIELDS),
        maxObjectivePointsPerTurn: Math.max(0, ...season.battleplans.map((battleplan) => battleplan.maxPointsPerTurn)),
        stageNames: season.battleTacticCards[0]?.tactics.map(({stage}) => stage) ?? [],
    };
}

function copyCard({id, name, tactics}) {
    return {id, name, tactics: tactics.map((tactic) => pick(tactic, ['stage', 'name']))};
}

/**
 * Returns the set-up of an open play game in which nothing is chosen.
 *
 * @returns {GameSetup}
 */
export function createGameSetup() {
    return {
        season: null,
        listId: null,
        myList: null,
        myFactionId: null,
        myFaction: '',
        opponentName: '',
        opponentList: null,
        opponentFactionId: null,
        opponentFaction: '',
        armies: mapSides(() => ({cards: [], dropCount: 0, regimentCount: 0, auxiliaryCount: 0, unspentPoints: 0})),
        battleplan: '',
        battleplanRules: null,
        objectiveCount: DEFAULT_OBJECTIVE_COUNT,
        attacker: null,
        eventName: '',
        rounds: MAX_ROUND_COUNT,
    };
}

/**
 * Returns a game in round 1.
 *
 * @param {GameSetup} setup Must have both factions.
 * @param {import('../sync/records.js').Environment} environment
 * @returns {Game}
 */
export function startGame(setup, {getTimestamp}) {
    return {
        ...setup,
        currentRound: 1,
        status: 'inProgress',
        result: null,
        endReason: null,
        notes: '',
        isManualEntry: false,
        startedAt: getTimestamp(),
        endedAt: null,
        events: [],
    };
}

/**
 * Changes the set-up of a game in progress. It keeps every event, and every round that has one.
 *
 * @param {Game} game Returned unchanged when it is finished.
 * @param {(setup: GameSetup) => GameSetup} updateSetup
 * @returns {Game}
 */
export function editGameSetup(game, updateSetup) {
    if (game.status === 'finished') {
        return game;
    }
    const editedGame = updateSetup(game);
    const rounds = Math.max(editedGame.rounds, countPlayedRounds(game));
    return {...editedGame, rounds, currentRound: findCurrentRound(game.events, rounds)};
}

/**
 * Returns a side's faction and list.
 *
 * @param {GameSetup} setup A summary also works, and has no list.
 * @param {Side} side
 * @returns {{factionId: string | null, factionName: string, list: import('../ports/apiSchema').ArmyList | null}}
 */
export function getSideSetup(setup, side) {
    return side === 'me'
        ? {factionId: setup.myFactionId, factionName: setup.myFaction, list: setup.myList}
        : {factionId: setup.opponentFactionId, factionName: setup.opponentFaction, list: setup.opponentList};
}

/**
 * Changes what is recorded about a side's army.
 *
 * @param {GameSetup} setup
 * @param {Side} side
 * @param {Partial<import('../ports/apiSchema').GameArmy>} changes
 * @returns {GameSetup}
 */
export function updateArmy(setup, side, changes) {
    return {...setup, armies: {...setup.armies, [side]: {...setup.armies[side], ...changes}}};
}

/**
 * Sets a side's tactic cards. Progress belongs to a slot, so a card that stays keeps its slot, and a card that
 * replaces another takes over its stages.
 *
 * @param {GameSetup} setup
 * @param {Side} side
 * @param {import('../ports/apiSchema').GameCard[]} cards
 * @returns {GameSetup}
 */
export function setCards(setup, side, cards) {
    const previousCards = setup.armies[side].cards;
    const addedCards = cards.filter(({id}) => !previousCards.some((card) => card?.id === id)).map(copyCard);
    const slots = times(countCardSlots(setup), (slotIndex) => {
        const isKept = cards.some(({id}) => id === previousCards[slotIndex]?.id);
        return isKept ? previousCards[slotIndex] : (addedCards.shift() ?? null);
    });
    return updateArmy(setup, side, {cards: slots});
}

/**
 * Returns the cards of `season` that a list has chosen.
 *
 * @param {import('../ports/apiSchema').ArmyList | null} list
 * @param {Season | null | undefined} season
 * @returns {import('../ports/apiSchema').BattleTacticCard[]}
 */
export function findListCards(list, season) {
    return season?.battleTacticCards.filter(({id}) => list?.battleTacticCardIds.includes(id)) ?? [];
}

/**
 * Chooses a season's battleplan, whose scoring the game copies, or a typed name.
 *
 * @param {GameSetup} setup
 * @param {import('../ports/apiSchema').Battleplan | string} battleplan
 * @returns {GameSetup}
 */
export function setBattleplan(setup, battleplan) {
    return typeof battleplan === 'string'
        ? {...setup, battleplan, battleplanRules: null}
        : {...setup, battleplan: battleplan.name, battleplanRules: battleplan};
}

/**
 * Chooses a season, whose rules the game copies. Another season's battleplan and cards are dropped.
 *
 * @param {GameSetup} setup
 * @param {Season | null} season Null is open play.
 * @returns {GameSetup}
 */
export function setSeason(setup, season) {
    if (setup.season?.id === season?.id) {
        return setup;
    }
    const seasonSetup = {
        ...(setup.battleplanRules ? setBattleplan(setup, '') : setup),
        season: season && copySeason(season),
    };
    return SIDES.reduce(
        (nextSetup, side) => setCards(nextSetup, side, findListCards(getSideSetup(setup, side).list, season)),
        seasonSetup,
    );
}
