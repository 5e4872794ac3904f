import {applyListEdit, createList, resolveList} from '../armyLists/index.js';
import {createGameSetup, editGameSetup, findListCards, getSideSetup, setCards, updateArmy} from './setup.js';

/** @typedef {import('./setup.js').GameSetup} GameSetup */
/** @typedef {import('./sides.js').Side} Side */
/** @typedef {import('../ports/apiSchema').ArmyList} ArmyList */
/** @typedef {import('../rules/factionRules.js').FactionRules} FactionRules */

function describeArmy(list, factionRules) {
    const {dropCount, regimentCount, auxiliaries, remainingPoints} = resolveList(list, factionRules);
    return {dropCount, regimentCount, auxiliaryCount: auxiliaries.length, unspentPoints: remainingPoints};
}

function assignFaction(setup, side, {id, name}) {
    return side === 'me'
        ? {...setup, myFactionId: id, myFaction: name}
        : {...setup, opponentFactionId: id, opponentFaction: name};
}

/**
 * Removes a side's list, with the drops and bonuses that came from it. The faction and the cards stay.
 *
 * @param {GameSetup} setup
 * @param {Side} side
 * @returns {GameSetup}
 */
export function removeSideList(setup, side) {
    if (!getSideSetup(setup, side).list) {
        return setup;
    }
    const listFields = side === 'me' ? {listId: null, myList: null} : {opponentList: null};
    return updateArmy({...setup, ...listFields}, side, {
        ...createGameSetup().armies[side],
        cards: setup.armies[side].cards,
    });
}

/**
 * Sets a side's faction, and removes a list of another faction.
 *
 * @param {GameSetup} setup
 * @param {Side} side
 * @param {{id: string, name: string}} faction
 * @returns {GameSetup}
 */
export function setSideFaction(setup, side, faction) {
    const isListKept = getSideSetup(setup, side).list?.factionId === faction.id;
    return assignFaction(isListKept ? setup : removeSideList(setup, side), side, faction);
}

/**
 * Stores a copy of a side's list, and fills in its faction, drops, command point bonuses and any cards that it has.
 *
 * @param {GameSetup} setup
 * @param {Side} side
 * @param {{list: ArmyList, factionRules: FactionRules | null, listId?: string}} choice Only the player's `listId` is kept.
 * @returns {GameSetup}
 */
export function setSideList(setup, side, {list, factionRules, listId = null}) {
    const listFields = side === 'me' ? {listId, myList: list} : {opponentList: list};
    const faction = factionRules?.faction ?? {id: list.factionId, name: list.factionName};
    const nextSetup = updateArmy(
        assignFaction({...setup, ...listFields}, side, faction),
        side,
        describeArmy(list, factionRules),
    );
    const cards = findListCards(list, factionRules?.seasonsById.get(setup.season?.id));
    return cards.length > 0 ? setCards(nextSetup, side, cards) : nextSetup;
}

/**
 * Applies `setSideList` to the opponent of a game in progress.
 *
 * @param {import('../ports/apiSchema').Game} game
 * @param {ArmyList} list
 * @param {FactionRules | null} factionRules The rules of the list's faction.
 * @returns {import('../ports/apiSchema').Game}
 */
export function setOpponentList(game, list, factionRules) {
    return editGameSetup(game, (setup) => setSideList(setup, 'opponent', {list, factionRules}));
}

/**
 * Edits the units in a game's copy of a side's list, starting an empty list when it has none. Drops and command point
 * bonuses stay as they are, because picked units do not tell how an army was built.
 *
 * @param {GameSetup} setup
 * @param {Side} side
 * @param {FactionRules} factionRules The rules of the side's faction.
 * @param {(list: ArmyList) => ArmyList} editList
 * @returns {GameSetup}
 */
export function editSideUnits(setup, side, factionRules, editList) {
    const list = getSideSetup(setup, side).list ?? createList(factionRules, {seasonId: setup.season?.id});
    return {...setup, [side === 'me' ? 'myList' : 'opponentList']: applyListEdit(list, factionRules, editList)};
}

/**
 * Returns whether a list holds only picked units, which have no regiments.
 *
 * @param {ArmyList} list
 * @returns {boolean}
 */
export function hasOnlyPickedUnits(list) {
    return list.regimentsOfRenown.length === 0 && list.units.every(({role}) => role === 'unassigned');
}
