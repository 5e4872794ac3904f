import sum from 'lodash/sum.js';
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
    analyzeAttack,
    calculateDamage,
    calculateMatchup,
    createAttackingSide,
    createSetup,
    createTargetSide,
    isWeaponComplete,
    resolveUnit,
} from '../src/core/damage/index.js';
import {parseWeaponAbilities} from '../src/core/damage/weaponAbilities.js';
import {createFactionRules, hasKeyword} from '../src/core/rules/index.js';
import {loadSnapshot, readDataJson} from './support.js';

const TOLERANCE = 1e-9;

function assertClose(actual, expected, name) {
    const isClose = Math.abs(actual - expected) <= TOLERANCE * Math.max(1, Math.abs(expected));
    assert.ok(isClose, `${name} must be ${expected}, received ${actual}`);
}

function calculateVariance({distribution, meanDamage}) {
    return sum(distribution.map((probability, damage) => probability * (damage - meanDamage) ** 2));
}

/** Sets up the calculator as a player would to attack with one weapon, taking the option that adds it if necessary. */
function analyzeWeapon(rules, warscroll, weaponIndex) {
    const {ranged, defaultCount} = warscroll.weapons[weaponIndex];
    const option = warscroll.weaponOptions?.find(({addedWeaponIndexes}) => addedWeaponIndexes.includes(weaponIndex));
    const weaponOptionCounts = defaultCount === 0 && option ? {[option.id]: 1} : {};
    const unit = {factionId: rules.faction.id, warscrollId: warscroll.id, weaponOptionCounts};
    const {attackers, target} = createSetup({attacker: unit, isRanged: ranged});
    const excludedWeaponIndexes = [...warscroll.weapons.keys()].filter((index) => index !== weaponIndex);
    return analyzeAttack(
        createAttackingSide({...attackers[0], excludedWeaponIndexes}, resolveUnit(unit, rules)),
        createTargetSide(target, null),
    );
}

describe('the reference cases agree within 1e-9', () => {
    const cases = readDataJson('damage-cases.json');

    test('there are 100 cases', () => assert.equal(cases.length, 100));

    for (const {id, expected, ...input} of cases) {
        test(id, () => {
            const result = calculateDamage(input);
            const actual = {...result, variance: calculateVariance(result), probabilityOfZero: result.distribution[0]};
            const {atLeast, ...expectedFigures} = expected;

            for (const [name, value] of Object.entries(expectedFigures)) {
                assertClose(actual[name], value, name);
            }
            for (const [damage, probability] of Object.entries(atLeast)) {
                assertClose(sum(result.distribution.slice(Number(damage))), probability, `atLeast[${damage}]`);
            }
        });
    }
});

for (const month of ['2026-07', '2026-10']) {
    describe(`the rules of ${month}`, () => {
        const snapshot = loadSnapshot(month);
        const entries = snapshot.factions.flatMap((faction, index) => {
            const rules = createFactionRules(snapshot, faction.id);
            const warscrolls = [...faction.warscrolls, ...(index === 0 ? snapshot.sharedWarscrolls : [])];
            return warscrolls.map((warscroll) => ({rules, warscroll}));
        });

        test('every numeric weapon calculates', (context) => {
            const results = entries.flatMap(({rules, warscroll}) =>
                warscroll.weapons.flatMap((weapon, index) =>
                    isWeaponComplete(weapon)
                        ? {name: `${warscroll.name}: ${weapon.name}`, ...analyzeWeapon(rules, warscroll, index)}
                        : [],
                ),
            );
            context.diagnostic(`${results.length} weapons`);

            assert.deepEqual(
                results.filter(({odds}) => !(odds?.meanDamage > 0)).map(({name}) => name),
                [],
            );
            results.forEach(({name, odds}) => assertClose(sum(odds.distribution), 1, `total probability of ${name}`));
        });

        test('every warscroll with Health can be attacked', () => {
            const attacker = entries.find(({warscroll}) => hasKeyword(warscroll, 'MONSTER'));
            const failures = entries.filter(
                (target) => target.warscroll.health !== null && !(calculateMatchup(attacker, target)?.meanDamage > 0),
            );

            assert.deepEqual(
                failures.map(({warscroll}) => warscroll.name),
                [],
            );
        });

        test('every Crit, Anti and Charge ability has an effect', () => {
            const abilities = entries.flatMap(({warscroll}) => warscroll.weapons.flatMap((weapon) => weapon.abilities));

            for (const ability of new Set(abilities.filter((name) => /^(crit|anti|charge)/i.test(name)))) {
                assert.notDeepEqual(parseWeaponAbilities([ability]), parseWeaponAbilities([]), ability);
            }
        });
    });
}
