import omit from 'lodash/omit.js';
import truncate from 'lodash/truncate.js';
import xor from 'lodash/xor.js';
import {getCurrentSeason} from '../rules/snapshot.js';
import {findArmyUnit} from './resolveUnits.js';

/** @typedef {import('../ports/apiSchema').ArmyList} ArmyList */
/** @typedef {import('../rules/factionRules.js').FactionRules} FactionRules */

export const DEFAULT_POINTS_LIMIT = 2000;
export const MAX_POINTS_LIMIT = 99999;
export const MAX_LIST_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;

const COPY_SUFFIX = ' (copy)';

/**
 * Returns an empty list.
 *
 * @param {FactionRules} factionRules
 * @param {{name?: string, armyId?: string, seasonId?: string, pointsLimit?: number, allowLegends?: boolean}} [settings]
 *     The defaults are the main army, its name and the current season. Choosing a Legends army allows Legends.
 * @returns {ArmyList}
 */
export function createList(factionRules, {name = '', armyId, seasonId, pointsLimit, allowLegends} = {}) {
    const {faction} = factionRules;
    const army = factionRules.armiesById.get(armyId ?? faction.id);
    return {
        name: name.trim() || army.name,
        notes: '',
        factionId: faction.id,
        factionName: faction.name,
        armyId: army.id,
        armyName: army.name,
        seasonId: seasonId ?? getCurrentSeason(factionRules.seasons).id,
        pointsLimit: pointsLimit ?? DEFAULT_POINTS_LIMIT,
        allowLegends: allowLegends ?? army.isLegends,
        optionIdsByKind: {},
        battleTacticCardIds: [],
        regimentsOfRenown: [],
        units: [],
        savedOptions: [],
        savedAuxiliarySurcharge: 0,
        savedViolationKeys: [],
        dataVersion: factionRules.version,
        dataPublishedAt: factionRules.publishedAt,
        isReviewPending: false,
    };
}

/**
 * Returns a copy of a list under a name that says so.
 *
 * @param {ArmyList} list
 * @returns {ArmyList}
 */
export function duplicateList(list) {
    const name = truncate(list.name, {length: MAX_LIST_NAME_LENGTH - COPY_SUFFIX.length, omission: '…'});
    return {...list, name: name + COPY_SUFFIX};
}

/**
 * Parses a typed points limit.
 *
 * @param {string} text Digits, optionally with a thousands separator.
 * @returns {number | null} Null unless it is an integer from 1 to `MAX_POINTS_LIMIT`.
 */
export function parsePointsLimit(text) {
    const digits = text.trim().replace(/[,. ](?=\d{3}$)/, '');
    const pointsLimit = Number(digits);
    return /^\d+$/.test(digits) && pointsLimit >= 1 && pointsLimit <= MAX_POINTS_LIMIT ? pointsLimit : null;
}

/**
 * Changes a list's plain settings. Choices that the new settings forbid stay, as violations.
 *
 * @param {ArmyList} list
 * @param {Partial<Pick<ArmyList, 'name' | 'notes' | 'pointsLimit' | 'seasonId' | 'allowLegends'>>} settings
 * @returns {ArmyList}
 */
export function updateListSettings(list, settings) {
    return {...list, ...settings, name: (settings.name ?? list.name).trim() || list.armyName};
}

/**
 * Moves a list to another army, of any faction. A unit that the army does not offer stays, with a null `armyUnitId`.
 *
 * @param {ArmyList} list
 * @param {string} armyId
 * @param {FactionRules} factionRules Of the new army's faction.
 * @returns {ArmyList}
 */
export function changeArmy(list, armyId, factionRules) {
    if (list.armyId === armyId && list.factionId === factionRules.faction.id) {
        return list;
    }
    const army = factionRules.armiesById.get(armyId);
    return {
        ...list,
        name: list.name === list.armyName ? army.name : list.name,
        factionId: factionRules.faction.id,
        factionName: factionRules.faction.name,
        armyId,
        armyName: army.name,
        allowLegends: list.allowLegends || army.isLegends,
        // The same army unit id can denote a different unit in another army.
        units: list.units.map((unit) => ({
            ...unit,
            armyUnitId: findArmyUnit({...unit, armyUnitId: null}, army)?.id ?? null,
        })),
    };
}

/**
 * Chooses the formation, a lore or the terrain feature.
 *
 * @param {ArmyList} list
 * @param {string} kind One of `ARMY_OPTION_KINDS`.
 * @param {string | null} optionId Null clears the choice.
 * @returns {ArmyList}
 */
export function setOption(list, kind, optionId) {
    const otherOptionIds = omit(list.optionIdsByKind, kind);
    return {...list, optionIdsByKind: optionId ? {...otherOptionIds, [kind]: optionId} : otherOptionIds};
}

/**
 * Adds a battle tactic card, or removes it when the list has it.
 *
 * @param {ArmyList} list
 * @param {string} cardId
 * @returns {ArmyList}
 */
export function toggleBattleTacticCard(list, cardId) {
    return {...list, battleTacticCardIds: xor(list.battleTacticCardIds, [cardId])};
}

/**
 * Toggles a card as the editor does: an added card replaces those of other seasons, and the earliest choice when the
 * list has its full count.
 *
 * @param {ArmyList} list
 * @param {string} cardId
 * @param {import('../ports/apiSchema').Season} season
 * @returns {ArmyList}
 */
export function chooseBattleTacticCard(list, cardId, season) {
    if (list.battleTacticCardIds.includes(cardId)) {
        return toggleBattleTacticCard(list, cardId);
    }
    const keptIds = list.battleTacticCardIds.filter((id) => season.battleTacticCards.some((card) => card.id === id));
    return {...list, battleTacticCardIds: [...keptIds, cardId].slice(-season.battleTacticCardCount)};
}

/**
 * Adds a Regiment of Renown, unless the list has it.
 *
 * @param {ArmyList} list
 * @param {string} regimentId
 * @param {Record<string, number>} [memberCounts] Keyed by warscroll id. The default is each member's minimum.
 * @returns {ArmyList}
 */
export function addRegimentOfRenown(list, regimentId, memberCounts = {}) {
    return list.regimentsOfRenown.some(({id}) => id === regimentId)
        ? list
        : {...list, regimentsOfRenown: [...list.regimentsOfRenown, {id: regimentId, memberCounts}]};
}

/**
 * Sets how many units of one optional member a Regiment of Renown has.
 *
 * @param {ArmyList} list
 * @param {string} regimentId
 * @param {string} warscrollId
 * @param {number} unitCount
 * @returns {ArmyList}
 */
export function setRegimentOfRenownMemberCount(list, regimentId, warscrollId, unitCount) {
    return {
        ...list,
        regimentsOfRenown: list.regimentsOfRenown.map((entry) =>
            entry.id === regimentId
                ? {...entry, memberCounts: {...entry.memberCounts, [warscrollId]: unitCount}}
                : entry,
        ),
    };
}

/**
 * Removes a formation, lore, terrain feature, battle tactic card or Regiment of Renown.
 *
 * @param {ArmyList} list
 * @param {{id: string, kind: string}} choice
 * @returns {ArmyList}
 */
export function removeChoice(list, {id, kind}) {
    switch (kind) {
        case 'battleTacticCard':
            return {...list, battleTacticCardIds: list.battleTacticCardIds.filter((cardId) => cardId !== id)};
        case 'regimentOfRenown':
            return {...list, regimentsOfRenown: list.regimentsOfRenown.filter((entry) => entry.id !== id)};
        default:
            return setOption(list, kind, null);
    }
}
