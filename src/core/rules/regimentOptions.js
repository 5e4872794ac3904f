import difference from 'lodash/difference.js';
import maxBy from 'lodash/maxBy.js';
import partition from 'lodash/partition.js';
import {joinNames} from '../text/index.js';
import {listKeywords} from './armyCatalog.js';
import {formatKeyword, getUnitTypeKeyword} from './warscrolls.js';

/** @typedef {import('../ports/apiSchema').ArmyUnit} ArmyUnit */
/** @typedef {{label: string, units: ArmyUnit[]}} UnitGroup */

/** Keywords that describe a unit's rules or alliance, by which no leader picks its regiment. */
const INCIDENTAL_KEYWORD_PATTERN = /^(ORDER|CHAOS|DEATH|DESTRUCTION|FLY|UNIQUE|CHAMPION|MUSICIAN|STANDARD BEARER)$|\(/;
const MAX_NAMED_ALTERNATIVES = 3;

function isHero(rules, unit) {
    return rules.warscrollsById.get(unit.warscrollId).keywords.includes('HERO');
}

/** Returns the groups of non-heroes that a keyword, or a keyword with a unit type, names. Single keywords come first. */
function listKeywordGroups(rules, units) {
    const unitsByKeyword = new Map();
    const unitsByKeywordPair = new Map();
    const addUnit = (unitsByLabel, label, unit) => unitsByLabel.set(label, [...(unitsByLabel.get(label) ?? []), unit]);

    for (const unit of units.filter((candidate) => !isHero(rules, candidate))) {
        const warscroll = rules.warscrollsById.get(unit.warscrollId);
        const typeKeyword = getUnitTypeKeyword(warscroll);
        for (const keyword of listKeywords(warscroll, unit).filter((text) => !INCIDENTAL_KEYWORD_PATTERN.test(text))) {
            addUnit(unitsByKeyword, keyword, unit);
            if (typeKeyword && keyword !== typeKeyword) {
                addUnit(unitsByKeywordPair, `${keyword} ${typeKeyword}`, unit);
            }
        }
    }
    return [...unitsByKeyword, ...unitsByKeywordPair]
        .filter(([, groupUnits]) => groupUnits.length > 1)
        .map(([label, groupUnits]) => ({label: formatKeyword(label), units: groupUnits}));
}

/** Greedily picks the keyword groups that lie wholly within `units`, and returns them with the units left over. */
function coverWithKeywords(units, keywordGroups) {
    const candidates = keywordGroups.filter((group) => difference(group.units, units).length === 0);
    const groups = [];
    let remainingUnits = units;
    const countCoveredUnits = (group) => group.units.filter((unit) => remainingUnits.includes(unit)).length;

    while (candidates.some((group) => countCoveredUnits(group) > 1)) {
        const group = maxBy(candidates, countCoveredUnits);
        groups.push(group);
        remainingUnits = difference(remainingUnits, group.units);
    }
    return {groups, remainingUnits};
}

/** Removes `excludedUnits` from each group. A group that loses a unit becomes "other …" and moves to the end. */
function excludeUnits(keywordGroups, excludedUnits) {
    const [reducedGroups, wholeGroups] = partition(keywordGroups, ({units}) =>
        units.some((unit) => excludedUnits.includes(unit)),
    );
    return [
        ...wholeGroups,
        ...reducedGroups.map(({label, units}) => ({label: `other ${label}`, units: difference(units, excludedUnits)})),
    ];
}

function describeAlternatives(rules, names, units) {
    if (names.length <= MAX_NAMED_ALTERNATIVES) {
        return joinNames(names, 'or');
    }
    return `of ${units.length} ${units.every((unit) => isHero(rules, unit)) ? 'heroes' : 'units'}`;
}

/**
 * Summarises a leader's regiment options as a battle profile prints them: "0–1 Tower Ensign", "Any Infantry".
 * A keyword stands for the units that are not heroes.
 *
 * @param {import('./factionRules').FactionRules} rules
 * @param {import('./factionRules').IndexedArmy} army
 * @param {import('../ports/apiSchema').RegimentOptions} regimentOptions
 * @returns {UnitGroup[]} Together, their `units` are exactly the allowed ones.
 */
export function summarizeRegimentOptions(rules, army, {allowedUnitIds, limits}) {
    const allowedUnits = army.units.filter(({id}) => allowedUnitIds.includes(id));
    // Another leader's companion can join only that leader, so it is no exception to "Any Infantry".
    const keywordGroups = listKeywordGroups(
        rules,
        army.units.filter((unit) => !unit.requiredUnitIds || allowedUnits.includes(unit)),
    );

    function describeUnits(prefix, units) {
        const {groups, remainingUnits} = coverWithKeywords(units, keywordGroups);
        const names = [...groups.map((group) => group.label), ...remainingUnits.map((unit) => unit.name)];
        return {label: `${prefix} ${describeAlternatives(rules, names, units)}`, units};
    }

    const limitedGroups = limits.map(({max, unitIds}) =>
        describeUnits(
            `0–${max}`,
            allowedUnits.filter(({id}) => unitIds.includes(id)),
        ),
    );
    const limitedUnits = limitedGroups.flatMap((group) => group.units);
    const {groups, remainingUnits} = coverWithKeywords(
        difference(allowedUnits, limitedUnits),
        excludeUnits(keywordGroups, limitedUnits),
    );

    return [
        ...limitedGroups,
        ...groups.map(({label, units}) => ({label: `Any ${label}`, units})),
        ...partition(remainingUnits, (unit) => !isHero(rules, unit)).map((units) => describeUnits('Any', units)),
    ].filter(({units}) => units.length > 0);
}

/**
 * Returns the leaders whose regiment a unit can join.
 *
 * @param {import('./factionRules').IndexedArmy} army
 * @param {string} armyUnitId
 * @returns {ArmyUnit[]}
 */
export function listAcceptingLeaders(army, armyUnitId) {
    return army.units.filter((unit) => unit.regimentOptions?.allowedUnitIds.includes(armyUnitId));
}
