import clamp from 'lodash/clamp.js';
import sumBy from 'lodash/sumBy.js';
import truncate from 'lodash/truncate.js';
import {
    addRegimentOfRenown,
    addUnit,
    createList,
    markListReviewed,
    MAX_LIST_NAME_LENGTH,
    parsePointsLimit,
    setOption,
    toggleBattleTacticCard,
} from '../armyLists/index.js';
import {createFactionRules} from '../rules/index.js';
import {ListImportError} from './importError.js';
import {matchLinkedList} from './link/listLink.js';
import {checkDraftSize, countUnitLines} from './matching/draft.js';
import {inferFactionId} from './matching/factionInference.js';
import {matchParsedList} from './matching/matchList.js';

/**
 * @typedef {object} ImportResult
 * @property {import('../ports/apiSchema').ArmyList} list
 * @property {import('../rules/factionRules.js').FactionRules} factionRules
 * @property {import('./matching/draft.js').UnmatchedLine[]} unmatchedLines
 * @property {import('./matching/draft.js').SkippedOption[]} skippedOptions
 * @property {number | null} printedPoints The total that the source states.
 * @property {Map<string, number | null>} printedPointsById Keyed by list unit id or Regiment of Renown id.
 * @property {number} unlistedPoints How far the printed total exceeds what the lines account for, as in a partial copy.
 */

/** Units, options and weapons of one list. */
const MAX_ENTRY_COUNT = 2000;

/** Exporters often omit the cost of a formation or lore, so a gap up to this size is not a missing line. */
const MAX_UNPRINTED_OPTION_POINTS = 80;

function createDraftList(draft, {title, pointsLimit}, factionRules) {
    const formation = draft.options.find(({kind}) => kind === 'formation');
    return createList(factionRules, {
        name: truncate(title || formation?.name, {length: MAX_LIST_NAME_LENGTH, omission: '…'}),
        armyId: draft.army.id,
        seasonId: draft.season.id,
        pointsLimit: parsePointsLimit(String(pointsLimit)),
        allowLegends: draft.allowLegends || draft.army.isLegends,
    });
}

function getOptionalMemberCounts({regiment, memberCounts}) {
    return Object.fromEntries(
        regiment.members
            .filter(({warscrollId, min, max}) => max > min && memberCounts.get(warscrollId) > min)
            .map(({warscrollId, min, max}) => [warscrollId, clamp(memberCounts.get(warscrollId), min, max)]),
    );
}

function buildList(draft, emptyList, environment) {
    let list = emptyList;
    const printedPointsById = new Map();
    const regimentIdsByIndex = new Map();

    for (const {armyUnit, role, regimentIndex, printedPoints, ...choices} of draft.units) {
        const regimentId = regimentIdsByIndex.get(regimentIndex);
        const hasUnmatchedLeader = role === 'member' && !regimentId;
        list = addUnit(
            list,
            armyUnit,
            {...choices, role: hasUnmatchedLeader ? 'unassigned' : role, regimentId},
            environment,
        );
        printedPointsById.set(list.units.at(-1).id, printedPoints);
        if (role === 'leader') {
            regimentIdsByIndex.set(regimentIndex, list.units.at(-1).regimentId);
        }
    }
    for (const draftRegiment of draft.regimentsOfRenown) {
        list = addRegimentOfRenown(list, draftRegiment.regiment.id, getOptionalMemberCounts(draftRegiment));
        printedPointsById.set(draftRegiment.regiment.id, draftRegiment.printedPoints);
    }
    for (const {kind, id} of draft.options) {
        list = setOption(list, kind, id);
    }
    for (const {id} of draft.cards) {
        list = toggleBattleTacticCard(list, id);
    }
    return {list, printedPointsById};
}

function countUnlistedPoints({entries, printedPoints}, list, printedPointsById) {
    const entryPoints = sumBy(entries, (entry) => entry.points ?? 0);
    // A typed line can have no cost, or the cost of one of its copies.
    const unitPoints = sumBy(list.units, (unit) => printedPointsById.get(unit.id) ?? unit.savedPoints);
    const unlistedPoints = printedPoints - Math.max(entryPoints, unitPoints) - list.savedAuxiliarySurcharge;
    return unlistedPoints > MAX_UNPRINTED_OPTION_POINTS ? unlistedPoints : 0;
}

/**
 * Returns the factions whose rules `importList` needs: the one that the list names, or all to infer it.
 *
 * @param {import('./reading/input.js').SourceList} sourceList
 * @param {{id: string}[]} factions
 * @returns {string[]}
 */
export function listRequiredFactionIds(sourceList, factions) {
    return sourceList.factionId ? [sourceList.factionId] : factions.map(({id}) => id);
}

/**
 * Builds an army list from everything in a source list that the rules have. An illegal list imports as it is.
 *
 * @param {import('./reading/input.js').SourceList} sourceList
 * @param {import('../ports/apiSchema').RulesSnapshot} snapshot With the factions of `listRequiredFactionIds`.
 * @param {Pick<import('../sync/records.js').Environment, 'createId'>} environment
 * @param {Map<string, string>} [corrections] The name that the player chose for each printed name.
 * @returns {ImportResult}
 * @throws {ListImportError}
 */
export function importList(sourceList, snapshot, environment, corrections = new Map()) {
    if ((sourceList.entries ?? sourceList.units).length > MAX_ENTRY_COUNT) {
        throw new ListImportError('tooManyLines');
    }
    const factionRules = createFactionRules(snapshot, sourceList.factionId ?? inferFactionId(sourceList, snapshot));
    if (!factionRules) {
        throw new ListImportError('unknownFaction', {factionName: sourceList.factionName});
    }
    const draft = sourceList.isLink
        ? matchLinkedList(sourceList, factionRules)
        : matchParsedList(sourceList, factionRules, {aliases: snapshot.aliases, corrections});
    checkDraftSize(draft);

    const built = buildList(draft, createDraftList(draft, sourceList, factionRules), environment);
    const list = markListReviewed(built.list, factionRules);
    const unlistedPoints = sourceList.isLink ? 0 : countUnlistedPoints(sourceList, list, built.printedPointsById);
    if (countUnitLines(draft) === 0 && (sourceList.printedPoints === null || unlistedPoints > 0)) {
        throw new ListImportError(unlistedPoints > 0 ? 'truncated' : 'notAList');
    }

    return {
        list,
        factionRules,
        unmatchedLines: draft.unmatchedLines,
        skippedOptions: draft.skippedOptions,
        printedPoints: sourceList.printedPoints,
        printedPointsById: built.printedPointsById,
        unlistedPoints,
    };
}
