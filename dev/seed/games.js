import {addMinutes} from 'date-fns/addMinutes';
import {subDays} from 'date-fns/subDays';
import {subMinutes} from 'date-fns/subMinutes';
import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';
import * as games from '../../src/core/games/index.js';
import {createFactionRules, getCurrentSeason} from '../../src/core/rules/index.js';

/** @typedef {import('../../src/core/ports/apiSchema').RulesSnapshot} RulesSnapshot */
/** @typedef {import('../../src/core/ports/apiSchema').ArmyList} ArmyList */
/** @typedef {import('../../src/core/sync/records.js').Environment} Environment */

/**
 * Whatever is absent is chosen by `seed`.
 *
 * @typedef {object} SeedGameOptions
 * @property {number} [seed]
 * @property {number} [round] Leaves the game in progress, in the first turn of this round. Absent: it is finished.
 * @property {string | null} [seasonId] Null is open play. The default is the current season.
 * @property {string} [battleplanId]
 * @property {{id: string, body: ArmyList}} [listRecord] The player's list.
 * @property {ArmyList} [opponentList]
 * @property {string} [myFactionId]
 * @property {string} [opponentFactionId]
 * @property {string} [opponentName]
 * @property {string} [eventName]
 * @property {Date} [startDate]
 */

const OPPONENT_NAMES = ['Robin', 'Sam', 'Alex', 'Kit', 'Jo', 'Priya', 'Marek'];
const EVENT_NAMES = ['', '', 'Club night', 'Winter League', 'Northern Open'];
const OPEN_PLAY_BATTLEPLANS = ['The Broken Bridge', 'King of the Hill', 'Night Raid'];
const OPEN_PLAY_TACTICS = ['Hold the Centre', 'Break Their Line', 'Slay the Warlord', 'Outflank', 'Stand Fast'];
const MINUTES_PER_ROUND = 32;
const OBJECTIVE_TAKE_CHANCES = {me: 0.42, opponent: 0.36};
const TACTIC_CHANCES = {me: 0.5, opponent: 0.44};

/** A linear congruential generator with the constants of Numerical Recipes. */
function createRandom(seed) {
    // Squaring keeps the sequences of consecutive seeds unrelated.
    let state = (seed ** 2 * 2654435761) % 2 ** 32;
    const getFraction = () => {
        state = (state * 1664525 + 1013904223) % 2 ** 32;
        return state / 2 ** 32;
    };
    return {
        pickItem: (items) => items[Math.floor(getFraction() * items.length)],
        shuffleItems: (items) => sortBy(items, getFraction),
        testChance: (probability) => getFraction() < probability,
    };
}

function setUpSide(setup, side, {snapshot, season, random, list, listId, factionId}) {
    const cardSetup = games.setCards(setup, side, random.shuffleItems(season?.battleTacticCards ?? []));
    if (list) {
        return games.setSideList(cardSetup, side, {
            list,
            listId,
            factionRules: createFactionRules(snapshot, list.factionId),
        });
    }
    const otherFactions = snapshot.factions.filter(({id}) => id !== setup.myFactionId);
    const faction = snapshot.factions.find(({id}) => id === factionId) ?? random.pickItem(otherFactions);
    return games.updateArmy(games.setSideFaction(cardSetup, side, faction), side, {
        dropCount: random.pickItem([2, 3, 4]),
    });
}

function createSetup(snapshot, options, random) {
    const {seasonId = getCurrentSeason(snapshot.seasons).id, battleplanId, listRecord} = options;
    const season = snapshot.seasons.find(({id}) => id === seasonId) ?? null;
    const battleplan =
        season?.battleplans.find(({id}) => id === battleplanId) ??
        random.pickItem(season?.battleplans ?? OPEN_PLAY_BATTLEPLANS);
    const setup = {
        ...games.setBattleplan(games.setSeason(games.createGameSetup(), season), battleplan),
        opponentName: options.opponentName ?? random.pickItem(OPPONENT_NAMES),
        eventName: options.eventName ?? random.pickItem(EVENT_NAMES),
        attacker: season && random.pickItem(games.SIDES),
    };
    const choicesBySide = {
        me: {list: listRecord?.body, listId: listRecord?.id, factionId: options.myFactionId},
        opponent: {list: options.opponentList, factionId: options.opponentFactionId},
    };
    return games.SIDES.reduce(
        (nextSetup, side) => setUpSide(nextSetup, side, {snapshot, season, random, ...choicesBySide[side]}),
        setup,
    );
}

/** Holds a game while actions are applied to it, and moves its clock with the rounds. */
function createSession(setup, startDate, createId) {
    let game = null;
    const getTimestamp = () => addMinutes(startDate, (game?.currentRound ?? 0) * MINUTES_PER_ROUND).toISOString();
    game = games.startGame(setup, {getTimestamp});

    return {
        getState: () => games.deriveGameState(game),
        applyAction(action, parameters) {
            game = action(game, parameters, {createId, getTimestamp});
        },
    };
}

function playTurn({getState, applyAction}, side, random) {
    const {game} = getState();
    for (const {index} of games.listObjectives(game, game.currentRound)) {
        if (
            games.getObjectiveControl(getState(), side, index) === 'none' &&
            random.testChance(OBJECTIVE_TAKE_CHANCES[side])
        ) {
            applyAction(games.toggleObjective, {side, index});
        }
    }
    applyAction(games.changeResource, {side, resource: 'commandPoints', delta: game.season ? -1 : 1});

    if (games.countCardSlots(game) === 0) {
        const name = (game.season?.tacticRules.namedTactics ?? OPEN_PLAY_TACTICS)[game.currentRound - 1];
        applyAction(games.recordTactic, {side, name, outcome: random.testChance(0.7) ? 'achieved' : 'failed'});
    }
    for (let slotIndex = 0; slotIndex < games.countCardSlots(game); slotIndex++) {
        if (random.testChance(TACTIC_CHANCES[side])) {
            applyAction(games.recordTactic, {side, slotIndex, outcome: 'achieved'});
        }
    }
}

function scoreTurn({getState, applyAction}, side, random) {
    if (!getState().game.season) {
        applyAction(games.adjustPoints, {side, category: 'objectivePoints', delta: random.pickItem([2, 4, 4, 6])});
        return;
    }
    const manualLines = games.proposeScoring(getState()).filter(({condition}) => condition.rule.kind === 'manual');
    applyAction(games.endTurn, {
        side,
        countsByKey: new Map(manualLines.map(({key}) => [key, random.pickItem([0, 1])])),
    });
}

function startRound({getState, applyAction}, round, random) {
    const prioritySide = random.pickItem(games.SIDES);
    const firstSide = random.testChance(0.6) ? prioritySide : games.getOtherSide(prioritySide);
    applyAction(games.changeRound, {round});
    if (getState().game.season) {
        applyAction(games.setTurnOrder, {round, prioritySide, firstSide});
    } else {
        applyAction(games.setPriority, {side: prioritySide});
    }
}

/**
 * Plays a believable game through the core actions. The same options give the same game.
 *
 * @param {RulesSnapshot} snapshot
 * @param {Environment} environment
 * @param {SeedGameOptions} [options]
 * @returns {import('../../src/core/ports/apiSchema').Game}
 */
export function createSeedGame(snapshot, environment, options = {}) {
    const random = createRandom(options.seed ?? 1);
    const setup = createSetup(snapshot, options, random);
    const startDate =
        options.startDate ??
        subMinutes(environment.getTimestamp(), (options.round ?? setup.rounds) * MINUTES_PER_ROUND);
    const session = createSession(setup, startDate, environment.createId);

    for (let round = 1; round <= setup.rounds; round++) {
        startRound(session, round, random);
        for (const side of games.getTurnOrder(session.getState().current)) {
            playTurn(session, side, random);
            if (round === options.round) {
                return session.getState().game;
            }
            scoreTurn(session, side, random);
        }
    }
    session.applyAction(games.finishGame, {});
    return session.getState().game;
}

/**
 * Plays finished games, latest first, about two a week. The player favours one faction, and older games use the
 * previous season.
 *
 * @param {RulesSnapshot} snapshot
 * @param {Environment} environment
 * @param {{gameCount: number, listRecords?: {id: string, body: ArmyList}[]}} options
 * @returns {import('../../src/core/ports/apiSchema').Game[]}
 */
export function createSeedHistory(snapshot, environment, {gameCount, listRecords = []}) {
    const random = createRandom(gameCount);
    const now = environment.getTimestamp();
    const factionIds = [2, 2, 2, 1, 1, 0].map((index) => snapshot.factions[index].id);

    return times(gameCount, (index) =>
        createSeedGame(snapshot, environment, {
            seed: index + 2,
            startDate: subDays(now, 1 + Math.floor(index * 3.5)),
            seasonId: random.testChance(0.1) ? null : snapshot.seasons[index < 60 ? 0 : 1].id,
            listRecord: random.pickItem(listRecords),
            myFactionId: random.pickItem(factionIds),
        }),
    );
}
