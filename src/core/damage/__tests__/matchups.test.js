import times from 'lodash/times.js';
import {createFakeEnvironment} from 'dev/environment.fake';
import {createSeedList} from 'dev/seed/lists';
import {getSampleRules, SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {resolveList} from '../../armyLists/index.js';
import {
    analyzeAttack,
    calculateMatchup,
    calculateMatchupGrid,
    createAttackingSide,
    createCombatants,
    createOddsRequest,
    createSetup,
    createTargetSide,
    MAX_GRID_SIZE,
    removeIdenticalCombatants,
    resolveUnit,
} from '../index.js';

function createArmy(factionId) {
    return createCombatants(
        resolveList(createSeedList(SAMPLE_SNAPSHOT, createFakeEnvironment(), factionId), getSampleRules(factionId)),
    );
}

function calculateRequestOdds(request) {
    const {
        attackers: [attacker],
        target,
    } = createSetup(JSON.parse(JSON.stringify(request)));
    const resolveSide = ({unit}) => resolveUnit(unit, getSampleRules(unit.factionId));
    return analyzeAttack(
        createAttackingSide(attacker, resolveSide(attacker)),
        createTargetSide(target, resolveSide(target)),
    ).odds;
}

const wardens = createArmy('highbeacon-wardens');
const reavers = createArmy('cinderpact-reavers');
const findWarden = (warscrollId) => wardens.find(({warscroll}) => warscroll.id === warscrollId);
const guard = findWarden('bastion-guard');

test.each([{}, {hasCharged: true}, {isRanged: true}])(
    'with options %j, every cell equals the calculator’s result',
    (options) => {
        const damageUnit = (unit) => ({
            ...unit,
            modelsLeft: Math.ceil(unit.size / 2),
            existingDamage: unit.warscroll.health - 1,
        });
        const {rows, targets} = calculateMatchupGrid(wardens.map(damageUnit), reavers.map(damageUnit), options);

        expect(rows).not.toHaveLength(0);
        for (const {attacker, matchups} of rows) {
            const expected = targets.map((target) => {
                const odds = calculateRequestOdds(createOddsRequest(attacker, target, options));
                return (
                    odds && {
                        meanDamage: odds.meanDamage,
                        meanSlain: odds.meanSlainWithCarryOver,
                        destroyProbability: odds.destroyProbabilityWithCarryOver,
                        destroyDamage: odds.destroyDamage,
                    }
                );
            });
            expect(matchups).toEqual(expected);
        }
    },
);

test('destroyDamage is the health that the target has left', () => {
    expect(calculateMatchup(guard, {...guard, modelsLeft: 2, existingDamage: 1}).destroyDamage).toBe(
        2 * guard.warscroll.health - 1,
    );
});

test('extraKeywords trigger Anti-X', () => {
    expect(calculateMatchup(guard, {...guard, extraKeywords: ['MONSTER']}).meanDamage).toBeGreaterThan(
        calculateMatchup(guard, guard).meanDamage,
    );
});

test('a destroyed unit is neither a row nor a column', () => {
    const army = [guard, {...guard, id: 'destroyed', modelsLeft: 0}];

    expect(calculateMatchupGrid(army, army)).toMatchObject({targets: [guard], rows: [{attacker: guard}]});
});

test('a unit without a ranged weapon has no shooting row', () => {
    expect(calculateMatchupGrid([guard], reavers, {isRanged: true}).rows).toEqual([]);
});

test('a row is partial when a weapon lacks characteristics', () => {
    expect(calculateMatchupGrid([findWarden('sunlens-engine')], reavers, {isRanged: true}).rows).toMatchObject([
        {isPartial: true},
    ]);
});

test('an army beyond MAX_GRID_SIZE is truncated', () => {
    const {targets, isTruncated} = calculateMatchupGrid(
        [guard],
        times(MAX_GRID_SIZE + 1, () => guard),
    );

    expect({targetCount: targets.length, isTruncated}).toEqual({targetCount: MAX_GRID_SIZE, isTruncated: true});
});

test('removeIdenticalCombatants keeps a unit that differs in size', () => {
    const smallGuard = {...guard, id: 'small', size: 5};

    expect(removeIdenticalCombatants([guard, {...guard, id: 'copy'}, smallGuard])).toEqual([guard, smallGuard]);
});
