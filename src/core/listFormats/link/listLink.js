import countBy from 'lodash/countBy.js';
import {getCurrentSeason} from '../../rules/index.js';
import {addSkippedOption, checkDraftSize, createDraft} from '../matching/draft.js';
import {encodeListLink, hashId} from './linkCodec.js';

/** The capacity of the largest QR code, version 40 at error correction level L. */
export const MAX_QR_CODE_LENGTH = 2953;

const ROLE_DESCRIPTIONS = {
    leader: 'regiment leader',
    member: 'unit in a regiment',
    auxiliary: 'auxiliary unit',
    unassigned: 'unit',
};

/** Includes the warscroll, so that an id that later denotes another unit matches nothing. */
function hashUnit(armyUnitId, warscrollId) {
    return hashId(`${armyUnitId}/${warscrollId}`);
}

function hashCounts(countsById) {
    return Object.entries(countsById).map(([id, count]) => ({hash: hashId(id), count}));
}

/**
 * Returns the app link that holds a whole list, apart from its notes.
 *
 * @param {import('../../armyLists/resolveList.js').ResolvedList} resolvedList
 * @returns {string}
 */
export function createListLink(resolvedList) {
    const {list, unassignedUnits} = resolvedList;
    const getArmyUnitId = (unit) => unit.armyUnit?.id ?? list.units.find(({id}) => id === unit.id).armyUnitId;

    return encodeListLink({
        title: list.name,
        armyName: resolvedList.armyOfRenownName ?? resolvedList.factionName,
        factionHash: hashId(list.factionId),
        armyHash: hashId(list.armyId),
        seasonId: list.seasonId,
        printedPoints: resolvedList.totalPoints,
        pointsLimit: list.pointsLimit,
        allowLegends: list.allowLegends,
        options: [...resolvedList.options, ...resolvedList.battleTacticCards].map(({id, kind}) => ({
            kind,
            hash: hashId(id),
        })),
        regimentsOfRenown: resolvedList.regimentsOfRenown.map(({id, points, units}) => ({
            hash: hashId(id),
            points,
            members: hashCounts(countBy(units, 'warscrollId')),
        })),
        units: resolvedList.units.map((unit) => ({
            ...unit,
            hash: hashUnit(getArmyUnitId(unit), unit.warscrollId),
            role: unassignedUnits.includes(unit) ? 'unassigned' : unit.role,
            enhancementHashes: unit.enhancements.map(({id}) => hashId(id)),
            weaponOptions: hashCounts(unit.weaponOptionCounts),
        })),
    });
}

function findByHash(items, hash) {
    return [...items].find(({id}) => hashId(id) === hash);
}

/** Returns the item as an array of one, or reports it and returns none. */
function resolveChoice(draft, items, hash, kind) {
    const item = findByHash(items, hash);
    if (!item) {
        addSkippedOption(draft, {kind});
        checkDraftSize(draft);
    }
    return item ? [item] : [];
}

function reportUnit(draft, text, kind) {
    draft.unmatchedLines.push({text, lineNumber: null, name: null, kind, suggestion: null});
}

function matchUnit(draft, unit, regimentIndex, {optionsById, warscrollsById}) {
    const armyUnit = draft.army.units.find(({id, warscrollId}) => hashUnit(id, warscrollId) === unit.hash);
    if (!armyUnit) {
        reportUnit(
            draft,
            `A ${unit.points}-point ${unit.isGeneral ? 'general' : ROLE_DESCRIPTIONS[unit.role]}`,
            'unit',
        );
        return;
    }
    const {weaponOptions = []} = warscrollsById.get(armyUnit.warscrollId);
    const enhancements = unit.enhancementHashes.flatMap((hash) =>
        resolveChoice(draft, optionsById.values(), hash, 'enhancement'),
    );
    const weaponCounts = unit.weaponOptions.flatMap(({hash, count}) =>
        resolveChoice(draft, weaponOptions, hash, 'weapon').map(({id}) => [id, count]),
    );
    draft.units.push({
        armyUnit,
        role: unit.role,
        regimentIndex: unit.role === 'leader' || unit.role === 'member' ? regimentIndex : null,
        size: unit.size,
        isGeneral: unit.isGeneral,
        enhancementIds: enhancements.map(({id}) => id),
        weaponOptionCounts: Object.fromEntries(weaponCounts),
        printedPoints: unit.points,
    });
}

function matchRegimentOfRenown(draft, {hash, points, members}, {regimentsOfRenownById}) {
    const regiment = findByHash(regimentsOfRenownById.values(), hash);
    if (!regiment) {
        reportUnit(draft, `A ${points}-point Regiment of Renown`, 'regimentOfRenown');
        return;
    }
    const countMember = (warscrollId) => members.find((member) => member.hash === hashId(warscrollId))?.count ?? 0;
    const memberCounts = new Map(regiment.members.map(({warscrollId}) => [warscrollId, countMember(warscrollId)]));
    draft.regimentsOfRenown.push({regiment, memberCounts, printedPoints: points});
}

/**
 * Resolves the hashes of a link against the reader's rules, which can be of another version than the sender's.
 *
 * @param {import('./linkCodec.js').LinkedList} linkedList
 * @param {import('../../rules/factionRules.js').FactionRules} factionRules
 * @returns {import('../matching/draft.js').ListDraft}
 */
export function matchLinkedList(linkedList, factionRules) {
    const {armiesById, faction, seasons, seasonsById} = factionRules;
    const army = findByHash(armiesById.values(), linkedList.armyHash) ?? armiesById.get(faction.id);
    const season = seasonsById.get(linkedList.seasonId) ?? getCurrentSeason(seasons);
    const draft = createDraft(linkedList, army, season);

    for (const {kind, hash} of linkedList.options) {
        if (kind === 'battleTacticCard') {
            draft.cards.push(...resolveChoice(draft, season.battleTacticCards, hash, kind));
        } else {
            draft.options.push(...resolveChoice(draft, factionRules.optionsById.values(), hash, kind));
        }
    }
    let regimentIndex = -1;
    for (const unit of linkedList.units) {
        regimentIndex += Number(unit.role === 'leader');
        matchUnit(draft, unit, regimentIndex, factionRules);
    }
    linkedList.regimentsOfRenown.forEach((regiment) => matchRegimentOfRenown(draft, regiment, factionRules));
    return draft;
}
