import {changeUnitDamage, createChecklist, setAbilityUsed} from 'core/games';
import {createFakeEnvironment} from '../environment.fake';
import {loadGameArmy} from '../seed/companion';
import {createSeedList} from '../seed/lists';
import {applySteps, buildGame} from './gameBuilders';
import {SAMPLE_SNAPSHOT} from './sampleRules';

/** @typedef {import('core/ports/apiSchema').Game} Game */
/** @typedef {import('core/games/sides').Side} Side */
/** @typedef {Partial<import('core/games/phases').PhasePosition> & {side?: Side, hiddenTitles?: string[]}} Query */

const DEFAULT_POSITION = {round: 1, firstSide: 'me', turnSide: 'me', phase: 'hero'};

/**
 * Starts a game in which both sides have their faction's seed list.
 *
 * @param {Parameters<typeof buildGame>[0]} [options]
 * @param {import('../seed/buildList').ListDefinition} [listOverrides] For the player's list.
 * @returns {Game}
 */
export function buildGameWithLists(options, listOverrides) {
    const environment = createFakeEnvironment();
    return buildGame({
        myList: createSeedList(SAMPLE_SNAPSHOT, environment, 'highbeacon-wardens', listOverrides),
        opponentList: createSeedList(SAMPLE_SNAPSHOT, environment, 'cinderpact-reavers'),
        ...options,
    });
}

/**
 * Finds a unit by its roster name.
 *
 * @param {Game} game
 * @param {string} unitName
 * @param {Side} [side]
 * @returns {import('core/games/roster').RosterUnit}
 */
export function findRosterUnit(game, unitName, side = 'me') {
    return loadGameArmy(SAMPLE_SNAPSHOT, game, side).roster.find(({name}) => name === unitName);
}

/**
 * Changes the damage of a unit.
 *
 * @param {Game} game
 * @param {string} unitName
 * @param {number} delta
 * @param {Side} [side]
 * @returns {Game}
 */
export function damageUnit(game, unitName, delta, side = 'me') {
    return applySteps(game, [changeUnitDamage, {side, unit: findRosterUnit(game, unitName, side), delta}]);
}

/**
 * Finds an ability in a checklist. The default query is the player's hero phase of round 1.
 *
 * @param {Game} game
 * @param {string} title
 * @param {Query} [query]
 * @returns {import('core/games/checklist').ChecklistItem | undefined}
 */
export function findChecklistItem(game, title, {side = 'me', hiddenTitles, ...position} = {}) {
    const {reminders} = loadGameArmy(SAMPLE_SNAPSHOT, game, side);
    const {sections} = createChecklist(game, {
        side,
        reminders,
        hiddenTitles,
        position: {...DEFAULT_POSITION, ...position},
    });
    return sections.flatMap(({items}) => items).find(({reminder}) => reminder.ability.title === title);
}

/**
 * Sets the first use of one of the player's abilities.
 *
 * @param {Game} game
 * @param {string} title
 * @param {Query & {isUsed?: boolean}} [query]
 * @returns {Game}
 */
export function tickAbility(game, title, {isUsed = true, ...position} = {}) {
    const {reminder, uses} = findChecklistItem(game, title, position);
    const change = {side: 'me', reminder, unit: uses[0].unit, isUsed, position: {...DEFAULT_POSITION, ...position}};
    return applySteps(game, [setAbilityUsed, change]);
}
