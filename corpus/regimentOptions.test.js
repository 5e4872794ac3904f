// Compares the compiled regiment tables with the official text, such as ["0-1 Monster", "Any Darkoath"].

import groupBy from 'lodash/groupBy.js';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {findArmy, findUnit, warscrollsById} from './snapshotQueries.js';
import {readDataJson} from './support.js';

const MAX_MEMBER_COUNT = 4;

function listKeywords(unit) {
    return warscrollsById.get(unit.warscrollId).keywords;
}

function isHero(unit) {
    return listKeywords(unit).includes('HERO');
}

/** The text of the options omits rules that the source attaches to the member itself. */
function hasOwnRule(unit) {
    const keywords = listKeywords(unit);
    const isSkryreMachine =
        keywords.includes('WEAPON TEAM') || (keywords.includes('SKRYRE') && keywords.includes('WAR MACHINE'));
    return isSkryreMachine || unit.requiredUnitIds !== undefined || unit.name === 'Mollog';
}

/** Splits `NON-MONSTER SKINKS` into tests for known keywords. Returns null for any other text. */
function parseKeywords(text, knownKeywords) {
    const alternatives = knownKeywords.toSorted((first, second) => second.length - first.length).join('|');
    const matches = [...text.matchAll(new RegExp(`(NON-)?(${alternatives})S?(?: |$)`, 'gy'))];
    const isComplete = matches.map(([matchedText]) => matchedText).join('') === text;
    return isComplete ? matches.map(([, negation, keyword]) => ({keyword, isRequired: !negation})) : null;
}

/** Returns no unit for a hero role such as "Guild Officer", whose members the text does not list. */
function selectUnits(army, subject) {
    const text = subject.toUpperCase().replaceAll('\u2011', '-').replaceAll('’', "'");
    const knownKeywords = [...new Set(army.units.flatMap(listKeywords))].filter((keyword) => !keyword.includes('('));
    const conditions = parseKeywords(text, knownKeywords);
    if (!conditions) {
        const names = text.split(' OR ');
        const findVersions = (name) => army.units.filter((unit) => unit.name.toUpperCase().split(' (')[0] === name);
        return names.every((name) => findVersions(name).length > 0) ? names.flatMap(findVersions) : [];
    }
    return army.units
        .filter((unit) => isHero(unit) === conditions.some(({keyword}) => keyword === 'HERO'))
        .filter((unit) =>
            conditions.every(({keyword, isRequired}) => listKeywords(unit).includes(keyword) === isRequired),
        );
}

function parseOption(army, text) {
    const [, max = MAX_MEMBER_COUNT, subject] = text.match(/^(?:Any |0-(\d) )?(.*?)(?: \(required\))?$/);
    return {text, subject, max: Number(max), units: selectUnits(army, subject)};
}

/** The data splits the option "0-1 A, B or C" at its comma. */
function joinSplitOptions(texts) {
    return texts
        .join('\n')
        .replaceAll(/\n(?!Any |0-\d )(?=.* or )/g, ' or ')
        .split('\n');
}

const leaders = readDataJson('expected-warscrolls.json')
    .filter((row) => row.regimentOptions && row.regimentOptions[0] !== 'None')
    .map((row) => {
        const army = findArmy(row.faction);
        const options = joinSplitOptions(row.regimentOptions).map((text) => parseOption(army, text));
        const roles = options.filter((option) => option.units.length === 0);
        return {army, leader: findUnit(row.faction, row.name), options, roles};
    });

function getCompiledMax(leader, units) {
    const {allowedUnitIds, limits} = leader.regimentOptions;
    const includesAll = (unitIds) => units.every((unit) => unitIds.includes(unit.id));
    const maximums = limits.filter((limit) => includesAll(limit.unitIds)).map((limit) => limit.max);
    return includesAll(allowedUnitIds) ? Math.min(MAX_MEMBER_COUNT, ...maximums) : 0;
}

function listMatchingOptions(options, unit) {
    return options.filter((option) => option.units.includes(unit));
}

test('every leader accepts as many of each unit as its official options state', () => {
    assert.equal(leaders.length, 449);
    for (const {army, leader, options, roles} of leaders) {
        for (const unit of army.units.filter((candidate) => !hasOwnRule(candidate))) {
            const officialMax = listMatchingOptions(options, unit).reduce((sum, option) => sum + option.max, 0);
            const canHaveRole = isHero(unit) && roles.length > 0 && officialMax === 0;
            const copyCount = unit.isUnique ? Number(unit !== leader) : MAX_MEMBER_COUNT;
            if (!canHaveRole) {
                const actual = Math.min(getCompiledMax(leader, [unit]), copyCount);
                assert.equal(actual, Math.min(officialMax, copyCount), `${leader.name} with ${unit.name}`);
            }
        }
    }
});

test('the units of one official option share its limit', () => {
    for (const {leader, options} of leaders) {
        for (const option of options.filter(({max}) => max < MAX_MEMBER_COUNT)) {
            const units = option.units.filter((unit) => listMatchingOptions(options, unit).length === 1);
            if (units.length > 1) {
                assert.equal(getCompiledMax(leader, units), option.max, `${leader.name}: ${option.text}`);
            }
        }
    }
});

test('leaders with the same hero roles accept the same heroes', () => {
    const groups = groupBy(leaders, ({army, roles}) => [army.name, ...roles.map((role) => role.subject).sort()].join());

    for (const [groupName, group] of Object.entries(groups)) {
        for (const hero of group[0].army.units.filter((unit) => isHero(unit) && !hasOwnRule(unit))) {
            const verdicts = group
                .filter(({leader, options}) => leader !== hero && listMatchingOptions(options, hero).length === 0)
                .map(({leader}) => getCompiledMax(leader, [hero]) > 0);
            assert.ok(new Set(verdicts).size <= 1, `${groupName}: ${hero.name}`);
        }
    }
});
