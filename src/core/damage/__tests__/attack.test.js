import {createDamageInput, getEffectiveProfile} from '../attack.js';
import {DEFAULT_ATTACKER_MODIFIERS, DEFAULT_TARGET_MODIFIERS} from '../modifiers.js';
import {parseWeaponAbilities} from '../weaponAbilities.js';

const WEAPON = {modelCount: 5, championCount: 0, attacks: '2', hit: 4, wound: 4, rend: 1, damage: '2'};
const TARGET = {save: 4, wardSave: null, health: 2, modelCount: 5, keywords: []};

function createSides({abilities = [], weapon, isRanged = false, attackerModifiers, profile, targetModifiers}) {
    return [
        {
            weapons: [{...WEAPON, effects: parseWeaponAbilities(abilities), ...weapon}],
            isRanged,
            modifiers: {...DEFAULT_ATTACKER_MODIFIERS, ...attackerModifiers},
        },
        {profile: {...TARGET, ...profile}, modifiers: {...DEFAULT_TARGET_MODIFIERS, ...targetModifiers}},
    ];
}

function getProfile(options) {
    const [attacker, target] = createSides(options);
    return getEffectiveProfile(attacker.weapons[0], attacker, target);
}

function getInput(options) {
    return createDamageInput(...createSides(options));
}

describe('champions', () => {
    test('each adds one attack', () => {
        expect(getProfile({weapon: {championCount: 2}}).attacks).toBe('12');
    });

    test('add to random attacks', () => {
        expect(getProfile({weapon: {championCount: 1, attacks: 'D6'}}).attacks).toBe('5D6+1');
    });

    test('add nothing when hasChampion is false', () => {
        expect(getProfile({weapon: {championCount: 1}, attackerModifiers: {hasChampion: false}}).attacks).toBe('10');
    });
});

describe('Anti-X', () => {
    const abilities = ['Anti-Wizard (+1 Rend)', 'Anti-War Machine (+1 Rend)', 'Anti-Wizard (+1 Rend)'];

    test.each([
        [['INFANTRY'], 1],
        [['WIZARD (2)'], 2],
        [['WIZARD (1)', 'WAR MACHINE'], 3],
    ])('against keywords %j gives rend %i', (keywords, expected) => {
        expect(getProfile({abilities, profile: {keywords}}).rend).toBe(expected);
    });

    test.each([
        [true, 2],
        [false, 1],
    ])('Anti-charge, when the target has hasCharged %s, gives rend %i', (hasCharged, expected) => {
        expect(getProfile({abilities: ['Anti-charge (+1 Rend)'], targetModifiers: {hasCharged}}).rend).toBe(expected);
    });
});

test.each([
    [['Charge (+1 Damage)'], true, '3'],
    [['Charge (+1 Damage)'], false, '2'],
    [[], true, '2'],
])('abilities %j with hasCharged %s give damage %s', (abilities, hasCharged, expected) => {
    expect(getProfile({abilities, attackerModifiers: {hasCharged}}).damage).toBe(expected);
});

describe('bonuses', () => {
    const attackerModifiers = {attacks: 1, hit: 1, wound: 1, rend: 1, damage: 1, grantedCrit: 'mortal'};

    test('improve an ordinary weapon', () => {
        expect(getProfile({attackerModifiers})).toEqual({
            attacks: '15',
            hit: 3,
            wound: 3,
            rend: 2,
            damage: '3',
            crit: 'mortal',
        });
    });

    test('leave a Companion weapon unchanged', () => {
        expect(getProfile({abilities: ['Companion'], attackerModifiers})).toEqual(getProfile({}));
    });

    test('do not offset a penalty to a Companion weapon', () => {
        expect(getProfile({abilities: ['Companion'], attackerModifiers, targetModifiers: {hit: 1}}).hit).toBe(5);
    });

    test('to hit are capped at 1', () => {
        expect(getProfile({attackerModifiers: {hit: 1, hasAllOutAttack: true}}).hit).toBe(3);
    });
});

test('All-out Attack improves a Companion weapon', () => {
    expect(getProfile({abilities: ['Companion'], attackerModifiers: {hasAllOutAttack: true}}).hit).toBe(3);
});

test('penalties stop at rend 0, and at 1 attack and 1 damage', () => {
    expect(getProfile({targetModifiers: {attacks: 3, rend: 3, damage: 3}})).toMatchObject({
        attacks: '5',
        rend: 0,
        damage: '1',
    });
});

test.each([
    ['a shooting attack', 5, {isRanged: true}],
    ['a melee attack', 5, {isRanged: false}],
    ['a target with Fly', 4, {isRanged: true, profile: {keywords: ['FLY']}}],
    ['a target that charged', 4, {isRanged: true, targetModifiers: {isInCover: true, hasCharged: true}}],
])('cover with %s gives hit %i', (_, expected, options) => {
    expect(getProfile({targetModifiers: {isInCover: true}, ...options}).hit).toBe(expected);
});

test('Covering Fire subtracts 1 from hit rolls', () => {
    expect(getProfile({isRanged: true, attackerModifiers: {isCoveringFire: true}}).hit).toBe(5);
});

test.each([
    ['Crit (Mortal)', 'twoHits'],
    ['Crit (2 Hits)', 'mortal'],
])('%s with grantedCrit %s uses the stronger one', (ability, grantedCrit) => {
    expect(getProfile({abilities: [ability], attackerModifiers: {grantedCrit}}).crit).toBe('mortal');
});

test.each([
    [null, null, null],
    [null, 5, 5],
    [4, 6, 4],
])('wardSave %s with grantedWard %s gives %s', (wardSave, grantedWard, expected) => {
    expect(getInput({profile: {wardSave}, targetModifiers: {grantedWard}}).target.wardSave).toBe(expected);
});

test('All-out Defence adds to the save modifier', () => {
    expect(getInput({targetModifiers: {save: 1, hasAllOutDefence: true}}).weapons[0].modifiers.save).toBe(2);
});

test('ignoresSaveModifiers removes rend and save bonuses', () => {
    expect(getInput({targetModifiers: {save: 1, ignoresSaveModifiers: true}}).weapons).toMatchObject([
        {rend: 0, modifiers: {save: 0}},
    ]);
});
