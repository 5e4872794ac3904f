import max from 'lodash/max.js';
import uniqBy from 'lodash/uniqBy.js';
import {ListImportError} from '../importError.js';
import {createAliasResolver} from './context.js';
import {analyzeName, indexNames} from './names.js';

/** A faction that has fewer of the units only shares an ally or a mercenary with the list. */
const MIN_MATCHED_FRACTION = 1 / 3;

function scoreArmy(army, keySets) {
    const armyKeys = new Set(indexNames([army, ...army.units]).map(({key}) => key));
    const matchedCount = keySets.filter((keys) => keys.some((key) => armyKeys.has(key))).length;
    // An Army of Renown can borrow another faction's units, so a main army wins a tie.
    return army.isArmyOfRenown ? matchedCount - 0.5 : matchedCount;
}

/**
 * Returns the faction that has most of the units of a list that names none.
 *
 * @param {import('../reading/parsedList.js').ParsedList} parsedList
 * @param {import('../../ports/apiSchema').RulesSnapshot} snapshot With every faction.
 * @returns {string}
 * @throws {ListImportError} When no faction fits, or several fit equally.
 */
export function inferFactionId(parsedList, snapshot) {
    const resolveAlias = createAliasResolver(snapshot.aliases);
    const entries = uniqBy(
        parsedList.entries.filter((entry) => !entry.optionKind && entry.section !== 'regimentOfRenown'),
        'name',
    );
    const keySets = entries.map((entry) => {
        const name = analyzeName(entry.name);
        return [name, ...resolveAlias(name).map(analyzeName)].map(({key}) => key);
    });
    const candidates = snapshot.factions.flatMap(({id, armies}) =>
        armies.map((army) => ({factionId: id, armyName: army.name, score: scoreArmy(army, keySets)})),
    );
    const bestScore = max(candidates.map(({score}) => score)) ?? 0;
    const pricedCount = entries.filter((entry) => entry.points !== null).length;

    if (bestScore <= 0 || Math.ceil(bestScore) < pricedCount * MIN_MATCHED_FRACTION) {
        throw new ListImportError(pricedCount > 0 ? 'unknownFaction' : 'notAList', {
            factionName: parsedList.factionName,
        });
    }
    // Several factions can offer the same Army of Renown, and any of them gives the same list.
    const [best, ...tiedCandidates] = candidates.filter(({score}) => score === bestScore);
    if (tiedCandidates.some(({factionId, armyName}) => factionId !== best.factionId && armyName !== best.armyName)) {
        throw new ListImportError('ambiguousFaction');
    }
    return best.factionId;
}
