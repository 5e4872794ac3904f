import fc from 'fast-check';
import {classifyTiming, describeTiming, formatAbilityCost, getAbilityColor, TURN_PHASES} from '../index.js';

function buildAbility(timing, fields) {
    return {title: 'Signal', kind: 'activated', body: '', timing, ...fields};
}

test.each([
    ['Your Hero Phase', 'hero', 'own'],
    ['Enemy Movement Phase', 'movement', 'enemy'],
    ['Once Per Battle, Any Shooting Phase', 'shooting', 'any'],
    ['Your CombatPhase', 'combat', 'own'],
    ['Start of Battle Round', 'start', 'any'],
    ['End of Enemy Turn', 'end', 'enemy'],
    ['Deployment Phase', 'deployment', 'any'],
    ['Reaction: Your opponent declared a Fight ability', 'reaction', 'any'],
    ['You declared a Fight ability for this unit', 'reaction', 'any'],
    ['When the bell tolls', 'anyTime', 'any'],
    ['Passive', 'passive', 'any'],
    [undefined, 'passive', 'any'],
])('classifies "%s" as phase %s and turn %s', (timing, phase, turn) => {
    expect(classifyTiming(buildAbility(timing))).toMatchObject({phase, turn});
});

test.each([
    ['Opponent declared a Spell ability', ['hero']],
    ['Opponent declared an Attack ability', ['shooting', 'combat']],
    ['You declared a non-Charge Move ability', ['movement']],
    ['You declared a Shoot ability for a unit that did not run', ['shooting']],
    ['You declared a Signal ability in your charge phase', ['charge']],
    ['Opponent declared a command', TURN_PHASES],
])('a reaction to "%s" belongs to %j', (trigger, expectedPhases) => {
    expect(classifyTiming(buildAbility(`Reaction: ${trigger}`)).turnPhases).toEqual(expectedPhases);
});

test.each([
    ['Once Per Turn (Army), Any Hero Phase', {}, 'turn', true],
    ['Onec Per Turn(Army) Any Hero Phase', {}, 'turn', true],
    ['Once Per Battle Round, Any Hero Phase', {}, 'round', false],
    ['Once Per Battle, Any Hero Phase', {}, 'battle', false],
    ['Any Hero Phase', {}, 'phase', false],
    ['Start of Battle Round', {}, 'round', false],
    ['Deployment Phase', {}, 'battle', false],
    ['Any Hero Phase', {kind: 'command'}, 'phase', true],
    ['Your Hero Phase', {kind: 'spell'}, 'turn', true],
    ['Your Hero Phase', {kind: 'spell', keywords: ['Unlimited']}, 'turn', false],
])('limits "%s" with %j to once per %s, isArmyWide %s', (timing, fields, period, isArmyWide) => {
    expect(classifyTiming(buildAbility(timing, fields)).limit).toEqual({period, isArmyWide});
});

test.each([
    ['Once Per Turn (Army), Your Hero Phase', 'Your hero phase', 'Once per turn (army)', null],
    [
        'Once Per Battle, Reaction: You declared a Run ability',
        'Reaction',
        'Once per battle',
        'You declared a Run ability',
    ],
    ['When the bell tolls', 'Any time', null, 'When the bell tolls'],
])('describes "%s" without losing a part', (timing, label, limitText, conditionText) => {
    expect(describeTiming(buildAbility(timing))).toEqual({label, limitText, conditionText});
});

test('any timing gets a label', () => {
    fc.assert(fc.property(fc.string(), (timing) => describeTiming(buildAbility(timing)).label.length > 0));
});

test.each([
    ['Your Hero Phase', 'combat', 'combat'],
    ['Your Hero Phase', undefined, 'hero'],
    ['Deployment Phase', undefined, 'start'],
    [undefined, undefined, 'passive'],
])('timing "%s" with color %s is drawn as %s', (timing, color, expectedColor) => {
    expect(getAbilityColor(buildAbility(timing, {color}))).toBe(expectedColor);
});

test.each([
    ['spell', 'Cast 4+'],
    ['prayer', 'Chant 4+'],
    ['command', '4 CP'],
    ['ember debt', '4 Ember Debt'],
])('formats the cost of a %s', (kind, expectedText) => {
    expect(formatAbilityCost({kind, cost: 4})).toBe(expectedText);
});
