import fc from 'fast-check';
import clamp from 'lodash/clamp.js';
import memoize from 'lodash/memoize.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import {calculateDamage} from '../index.js';

// The reference below shares no code with the calculator: it plays the attack sequence out for every face of every die.
// A step maps one state to its outcomes, each `{state, probability}`.

const FACES = [1, 2, 3, 4, 5, 6];
const RESULTS_BY_EXPRESSION = {0: [0], 1: [1], 2: [2], D3: [1, 2, 3], 'D3+1': [2, 3, 4], 'D3-1': [1, 1, 2]};

const keepState = (state) => [{state, probability: 1}];

function scaleOutcomes(outcomes, factor) {
    return outcomes.map(({state, probability}) => ({state, probability: probability * factor}));
}

function mergeOutcomes(outcomes) {
    const outcomesByKey = new Map();
    for (const {state, probability} of outcomes) {
        const key = `${state.total} ${state.slainCount} ${state.modelDamage} ${state.pendingDamage}`;
        outcomesByKey.set(key, {state, probability: probability + (outcomesByKey.get(key)?.probability ?? 0)});
    }
    return [...outcomesByKey.values()];
}

function branchOn(results, createStep) {
    return (state) =>
        mergeOutcomes(results.flatMap((result) => scaleOutcomes(createStep(result)(state), 1 / results.length)));
}

function chainSteps(steps) {
    const applyStep = (outcomes, step) =>
        mergeOutcomes(outcomes.flatMap(({state, probability}) => scaleOutcomes(step(state), probability)));
    return (state) => steps.reduce(applyStep, keepState(state));
}

function repeatStep(step, count) {
    return chainSteps(times(count, () => step));
}

function cacheStep(step) {
    return memoize(step, (state) => JSON.stringify(state));
}

function createDamageStep(weapon, {health, modelCount, wardSave}) {
    const addPoint = (state) => keepState({...state, pendingDamage: state.pendingDamage + 1});
    const rollWard = branchOn(FACES, (face) => (wardSave !== null && face >= wardSave ? keepState : addPoint));
    function allocateDamage({total, slainCount, modelDamage, pendingDamage}) {
        const isSlain = modelDamage + pendingDamage >= health;
        return keepState({
            total: total + pendingDamage,
            slainCount: Math.min(modelCount, slainCount + Number(isSlain)),
            modelDamage: isSlain ? 0 : modelDamage + pendingDamage,
            pendingDamage: 0,
        });
    }
    return branchOn(RESULTS_BY_EXPRESSION[weapon.damage], (damage) =>
        chainSteps([repeatStep(rollWard, damage), allocateDamage]),
    );
}

function isRollSuccessful(face, characteristic, modifier) {
    return face === 6 || (face !== 1 && face + clamp(modifier, -1, 1) >= characteristic);
}

function createAttackStep(weapon, modifiers, target) {
    const isSaved = (face) =>
        target.save !== null && face !== 1 && face + Math.min(1, modifiers.save - weapon.rend) >= target.save;
    const inflictDamage = cacheStep(createDamageStep(weapon, target));
    const rollSave = cacheStep(branchOn(FACES, (face) => (isSaved(face) ? keepState : inflictDamage)));
    const rollWound = cacheStep(
        branchOn(FACES, (face) => (isRollSuccessful(face, weapon.wound, modifiers.wound) ? rollSave : keepState)),
    );

    return branchOn(FACES, (face) => {
        const crit = face >= weapon.critThreshold ? weapon.crit : null;
        if (crit === 'mortal') {
            return inflictDamage;
        }
        if (!isRollSuccessful(face, weapon.hit, modifiers.hit)) {
            return keepState;
        }
        return {twoHits: repeatStep(rollWound, 2), autoWound: rollSave}[crit] ?? rollWound;
    });
}

function enumerateOutcomes({weapons, modifiers, target}) {
    const weaponSteps = weapons.map((weapon) => {
        const resolveAttack = cacheStep(createAttackStep(weapon, weapon.modifiers ?? modifiers, target));
        return repeatStep(
            branchOn(RESULTS_BY_EXPRESSION[weapon.attacks], (count) => repeatStep(resolveAttack, count)),
            weapon.modelCount,
        );
    });
    return chainSteps(weaponSteps)({total: 0, slainCount: 0, modelDamage: target.existingDamage, pendingDamage: 0});
}

const threshold = fc.integer({min: 2, max: 6});
const modifier = fc.integer({min: -2, max: 2});
const expression = fc.constantFrom(...Object.keys(RESULTS_BY_EXPRESSION));
const rollModifiers = fc.record({hit: modifier, wound: modifier, save: modifier});
const damageInput = fc.record({
    weapons: fc.array(
        fc.record({
            modelCount: fc.integer({min: 1, max: 2}),
            attacks: expression,
            hit: threshold,
            wound: threshold,
            rend: fc.nat(3),
            damage: expression,
            crit: fc.constantFrom(null, 'twoHits', 'autoWound', 'mortal'),
            critThreshold: fc.constantFrom(5, 6),
            modifiers: fc.option(rollModifiers, {nil: undefined, freq: 2}),
        }),
        {minLength: 1, maxLength: 2},
    ),
    modifiers: rollModifiers,
    target: fc.integer({min: 1, max: 4}).chain((health) =>
        fc.record({
            save: fc.option(threshold),
            wardSave: fc.option(threshold, {freq: 2}),
            health: fc.constant(health),
            modelCount: fc.integer({min: 1, max: 3}),
            existingDamage: fc.nat(health - 1),
        }),
    ),
});

test('calculateDamage agrees with an enumeration of every die roll', () => {
    fc.assert(
        fc.property(damageInput, (input) => {
            const {health, modelCount, existingDamage} = input.target;
            const outcomes = enumerateOutcomes(input);
            const matchMean = (getValue) =>
                expect.closeTo(
                    sumBy(outcomes, ({state, probability}) => probability * getValue(state)),
                    10,
                );
            const countTabletopSlain = ({total}) => Math.min(modelCount, Math.floor((total + existingDamage) / health));

            const result = calculateDamage(input);

            expect(result).toEqual({
                distribution: result.distribution.map((_, damage) => matchMean(({total}) => total === damage)),
                meanDamage: matchMean(({total}) => total),
                meanSlainWithoutCarryOver: matchMean(({slainCount}) => slainCount),
                destroyProbabilityWithoutCarryOver: matchMean(({slainCount}) => slainCount === modelCount),
                meanSlainWithCarryOver: matchMean(countTabletopSlain),
                destroyProbabilityWithCarryOver: matchMean((state) => countTabletopSlain(state) === modelCount),
            });
            expect(sum(result.distribution)).toBeCloseTo(1, 10);
        }),
        {numRuns: 60},
    );
});
