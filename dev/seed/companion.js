import {resolveList} from '../../src/core/armyLists/index.js';
import * as games from '../../src/core/games/index.js';
import {createFactionRules} from '../../src/core/rules/index.js';
import {createSeedGame} from './games.js';
import {createSeedList} from './lists.js';

/** @typedef {import('../../src/core/ports/apiSchema').Game} Game */
/** @typedef {import('../../src/core/ports/apiSchema').RulesSnapshot} RulesSnapshot */

/** The damage of each side's first units, in roster order. */
const DAMAGE_BY_SIDE = {me: [2, 7, 6, 0, 9], opponent: [4, 11, 0, Infinity, 2]};

/**
 * Returns the roster and the abilities of one side of a game.
 *
 * @param {RulesSnapshot} snapshot
 * @param {Game} game The side must have a list.
 * @param {import('../../src/core/games/sides.js').Side} side
 * @returns {{
 *     roster: import('../../src/core/games/roster.js').RosterUnit[],
 *     reminders: import('../../src/core/games/reminders.js').Reminder[],
 * }}
 */
export function loadGameArmy(snapshot, game, side) {
    const {list} = games.getSideSetup(game, side);
    const resolvedList = resolveList(list, createFactionRules(snapshot, list.factionId));
    const roster = games.createRoster(resolvedList);
    const commands = games.getUniversalCommands(game, snapshot.seasons);
    return {roster, reminders: games.collectReminders(resolvedList, roster, commands)};
}

/**
 * Returns a game in round 3 between two sample lists, both of which have taken damage.
 *
 * @param {RulesSnapshot} snapshot The sample, unless `options` has both lists.
 * @param {import('../../src/core/sync/records.js').Environment} environment
 * @param {import('./games.js').SeedGameOptions} [options]
 * @returns {Game}
 */
export function createGameWithDamage(snapshot, environment, options = {}) {
    const {
        listRecord = {id: environment.createId(), body: createSeedList(snapshot, environment, 'highbeacon-wardens')},
        opponentList = createSeedList(snapshot, environment, 'cinderpact-reavers'),
    } = options;
    let game = createSeedGame(snapshot, environment, {
        round: 3,
        opponentName: 'Robin',
        ...options,
        listRecord,
        opponentList,
    });
    for (const side of games.SIDES) {
        loadGameArmy(snapshot, game, side).roster.forEach((unit, index) => {
            game = games.changeUnitDamage(game, {side, unit, delta: DAMAGE_BY_SIDE[side][index] ?? 0}, environment);
        });
    }
    return game;
}
