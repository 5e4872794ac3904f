import fc from 'fast-check';
import clamp from 'lodash/clamp.js';
import {createFakeEnvironment} from 'dev/environment.fake';
import {loadGameArmy} from 'dev/seed/companion';
import {buildGameWithLists, damageUnit, findRosterUnit} from 'dev/testing/companionBuilders';
import {buildGame} from 'dev/testing/gameBuilders';
import {getSampleRules, SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {addUnit, removeUnits, setUnitSize} from '../../armyLists/index.js';
import {
    describeLastAction,
    editSideUnits,
    getUnitCondition,
    listCurrentCombatants,
    sumDamageByUnitId,
} from '../index.js';

/** Ten models of Health 2. */
const GUARD = 'Bastion Guard';
const game = buildGameWithLists();
const rules = getSampleRules('highbeacon-wardens');

function getGuardCondition(playedGame, side = 'me') {
    const unit = findRosterUnit(playedGame, GUARD, side);
    return getUnitCondition(unit, sumDamageByUnitId(playedGame, side).get(unit.id));
}

function damageGuard(deltas) {
    return deltas.reduce((nextGame, delta) => damageUnit(nextGame, GUARD, delta), game);
}

function findCombatant(playedGame, unitName) {
    const {roster} = loadGameArmy(SAMPLE_SNAPSHOT, playedGame, 'me');
    return listCurrentCombatants(playedGame, 'me', roster).find(({name}) => name === unitName);
}

describe('damage', () => {
    test('carries over between models', () => {
        expect(getGuardCondition(damageGuard([7]))).toEqual({
            damage: 7,
            healthLeft: 13,
            modelsLeft: 7,
            existingDamage: 1,
            isDestroyed: false,
        });
    });

    test('is clamped to the health of the unit at every step', () => {
        fc.assert(
            fc.property(fc.array(fc.integer({min: -25, max: 25}), {maxLength: 6}), (deltas) => {
                const expectedDamage = deltas.reduce((damage, delta) => clamp(damage + delta, 0, 20), 0);

                expect(getGuardCondition(damageGuard(deltas)).damage).toBe(expectedDamage);
            }),
        );
    });

    test('is separate for two sides with the same list', () => {
        const mirrorGame = {...damageGuard([7]), opponentList: game.myList};

        expect(getGuardCondition(mirrorGame, 'opponent').damage).toBe(0);
    });

    test.each([
        [[3, 1], 'Bastion Guard, damage 3 to 4'],
        [[Infinity], 'Bastion Guard destroyed'],
        [[Infinity, -Infinity], 'Bastion Guard restored'],
    ])('of %p is described as "%s"', (deltas, detail) => {
        expect(describeLastAction(damageGuard(deltas)).detail).toBe(detail);
    });
});

describe('combatants', () => {
    test('have the models and health left', () => {
        expect(findCombatant(damageGuard([7]), GUARD)).toMatchObject({size: 10, modelsLeft: 7, existingDamage: 1});
    });

    test('exclude a destroyed unit', () => {
        expect(findCombatant(damageGuard([20]), GUARD)).toBeUndefined();
    });

    test('exclude terrain', () => {
        expect(findCombatant(game, 'Watchfire Tower')).toBeUndefined();
    });
});

describe('editing units', () => {
    test('keeps the damage of the units that stay', () => {
        const leaderId = findRosterUnit(game, 'Ysolde Varr, the Last Light').id;

        const nextGame = editSideUnits(damageGuard([7]), 'me', rules, (list) => removeUnits(list, [leaderId]));

        expect(getGuardCondition(nextGame).damage).toBe(7);
    });

    test('lets a unit that became smaller than its damage heal at once', () => {
        const guardId = findRosterUnit(game, GUARD).id;
        const nextGame = editSideUnits(damageGuard([15]), 'me', rules, (list) => setUnitSize(list, guardId, 5));

        expect(getGuardCondition(damageUnit(nextGame, GUARD, -1)).damage).toBe(9);
    });

    test('gives no command point bonus for the points that picked units leave unspent', () => {
        const seasonGame = buildGame({seasonId: '2026-27'});
        const [armyUnit] = rules.faction.armies[0].units;

        const nextGame = editSideUnits(seasonGame, 'me', rules, (list) =>
            addUnit(list, armyUnit, {role: 'unassigned'}, createFakeEnvironment()),
        );

        expect(nextGame).toMatchObject({myList: {units: [{name: armyUnit.name}]}, armies: seasonGame.armies});
    });
});
