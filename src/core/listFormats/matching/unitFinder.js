import sortBy from 'lodash/sortBy.js';
import {analyzeName, containsWords, findByName, findNearest, indexNames} from './names.js';

/** @typedef {import('../../ports/apiSchema').ArmyUnit} ArmyUnit */

/** Exports print the warscroll's name for a unit that the army qualifies, such as `Name (Hero)`. */
function indexUnits(factionRules, army) {
    const unitNames = indexNames(army.units);
    const warscrollNames = unitNames.flatMap(({item, key, realm, modelCount}) => {
        const [warscrollName] = indexNames([factionRules.warscrollsById.get(item.warscrollId)]);
        return warscrollName.key === key ? [] : {...warscrollName, item, realm, modelCount};
    });
    return sortBy([...unitNames, ...warscrollNames], (name) => name.modelCount !== null);
}

function selectRealm(index, {realm}) {
    return index.filter((candidate) => (realm ? candidate.realm.startsWith(realm) : !candidate.realm));
}

/**
 * A short name must name the unit itself, not only its mount or weapon. It must also keep the mount of a
 * unit that is not unique, as the same hero on foot is another unit.
 */
function isShortNameOf(unit, shortName) {
    const sharesWord = (text) => analyzeName(text).words.some((word) => shortName.words.includes(word));
    const [, mount] = unit.name.split(' on ');
    return sharesWord(unit.name.split(/ on | with /)[0]) && (unit.isUnique || !mount || sharesWord(mount));
}

/** Chooses among the units that share a name: by size, then by role, then by cost. */
function chooseVariant(units, {modelCount, points, isLeader}) {
    return sortBy(
        indexNames(units),
        (name) => (name.modelCount === null ? 1 : Number(name.modelCount !== modelCount) * 2),
        (name) => Boolean(name.item.regimentOptions) !== isLeader,
        (name) => name.item.points !== points,
    )[0]?.item;
}

/**
 * Creates the functions that look up printed names among an army's units.
 *
 * @param {import('../../rules/factionRules.js').FactionRules} factionRules
 * @param {import('../../ports/apiSchema').Army} army
 * @param {(name: import('./names.js').AnalyzedName) => string[]} resolveAlias
 */
export function createUnitFinder(factionRules, army, resolveAlias) {
    const index = indexUnits(factionRules, army);

    function findUnit(name, {count, points}, isLeader) {
        const units = findByName(selectRealm(index, name), name);
        return chooseVariant(units, {modelCount: name.modelCount ?? count, points, isLeader});
    }

    return {
        /** Returns the unit of that name, or the units of its alias, or none. */
        findUnits(name, entry, isLeader) {
            const unit = findUnit(name, entry, isLeader);
            if (unit) {
                return [unit];
            }
            const units = resolveAlias(name).map((unitName) =>
                findUnit({...analyzeName(unitName), realm: name.realm}, entry, isLeader),
            );
            return units.every(Boolean) ? units : [];
        },

        /** Returns the one unit of which the name is a short form, or none. */
        findShortenedUnits(name, entry, isLeader) {
            const candidates = selectRealm(index, name).filter((candidate) => containsWords(candidate, name));
            const isUnambiguous =
                new Set(candidates.map(({item}) => item.warscrollId)).size === 1 &&
                isShortNameOf(candidates[0].item, name) &&
                findByName(indexNames([...factionRules.warscrollsById.values()]), name).length === 0;
            return isUnambiguous ? [findUnit({...candidates[0], modelCount: name.modelCount}, entry, isLeader)] : [];
        },

        /** Returns the name of the nearest unit, or null. */
        suggestName(name) {
            return (findNearest(selectRealm(index, name), name) ?? findNearest(index, name))?.name ?? null;
        },
    };
}
