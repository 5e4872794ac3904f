import {containsWords, findByName, findNearest, indexNames} from './names.js';
import {chooseSeasonalOption} from './options.js';

const COMMAND_MODEL_KEYS = new Set(['champion', 'musician', 'standardbearer']);

const APPLIERS_BY_MARKER = new Map([
    ['general', (unit) => Object.assign(unit, {isGeneral: true})],
    ['reinforced', (unit) => Object.assign(unit, {size: getReinforcedSize(unit.armyUnit)})],
    ['legends', (unit, draft) => Object.assign(draft, {allowLegends: true})],
]);

/** A unit that the loaded rules do not let be reinforced keeps its printed size, which validation then reports. */
function getReinforcedSize({unitSizeMin, unitSizeMax}) {
    return unitSizeMax > unitSizeMin ? unitSizeMax : 2 * unitSizeMin;
}

function getEnhancementIndex(context) {
    return context.optionIndex.filter(({item}) => item.kind === 'enhancement');
}

function findEnhancement(context, entry, armyUnit) {
    const enhancements = context.findItems(getEnhancementIndex(context), entry.name);
    const eligibleEnhancements = enhancements.filter(({id}) => armyUnit.enhancementIds.includes(id));
    return chooseSeasonalOption([...eligibleEnhancements, ...enhancements], context.draft);
}

function matchEnhancement(context, entry, unit) {
    const enhancement = findEnhancement(context, entry, unit.armyUnit);
    if (enhancement && !unit.enhancementIds.includes(enhancement.id)) {
        unit.enhancementIds.push(enhancement.id);
        if (entry.isCostAdditional && unit.printedPoints !== null) {
            unit.printedPoints += entry.points;
        }
    }
    return Boolean(enhancement);
}

/** Exports also list default weapons and command models, which change nothing. */
function matchWeapon(context, {analyzedName, count}, unit) {
    const {weapons, weaponOptions = []} = context.factionRules.warscrollsById.get(unit.armyUnit.warscrollId);
    const defaultWeapons = indexNames(weapons.filter((weapon) => weapon.defaultCount > 0));
    const isDefault =
        COMMAND_MODEL_KEYS.has(analyzedName.key) ||
        containsWords({words: defaultWeapons.flatMap(({words}) => words)}, analyzedName);
    const index = indexNames(weaponOptions);
    const partialMatches = isDefault ? [] : index.filter((candidate) => containsWords(candidate, analyzedName));
    const option = findByName(index, analyzedName)[0] ?? (partialMatches.length === 1 ? partialMatches[0].item : null);
    if (option) {
        unit.weaponOptionCounts[option.id] = (unit.weaponOptionCounts[option.id] ?? 0) + (count ?? 1);
    }
    return Boolean(option) || isDefault;
}

/**
 * Applies a marker, an enhancement or a weapon to the unit above it.
 *
 * @param {import('./context.js').MatchContext} context
 * @param {import('./context.js').Entry} entry
 * @param {import('./draft.js').DraftUnit} unit
 * @returns {boolean} Whether the line matched.
 */
export function matchUnitDetail(context, entry, unit) {
    const applyMarker = APPLIERS_BY_MARKER.get(entry.analyzedName.spelling);
    if (applyMarker) {
        applyMarker(unit, context.draft);
        return true;
    }
    return matchEnhancement(context, entry, unit) || (!entry.points && matchWeapon(context, entry, unit));
}

/**
 * Returns the name of the enhancement that an unmatched line most probably meant, or null.
 *
 * @param {import('./context.js').MatchContext} context
 * @param {import('./context.js').Entry} entry
 * @returns {string | null}
 */
export function suggestEnhancementName(context, entry) {
    return findNearest(getEnhancementIndex(context), entry.analyzedName)?.name ?? null;
}
