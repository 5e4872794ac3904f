import {getSampleRules} from 'dev/testing/sampleRules';
import {
    analyzeAttack,
    createAttackingSide,
    createSetup,
    createTargetSide,
    DEFAULT_MANUAL_WEAPON,
    resizeUnit,
    resolveUnit,
} from '../index.js';

const FACTION_ID = 'highbeacon-wardens';
const rules = getSampleRules(FACTION_ID);

function createReference(warscrollId, state) {
    return {factionId: FACTION_ID, warscrollId, ...state};
}

function analyzeRequest(request, attackerChanges) {
    const {
        attackers: [attacker],
        target,
    } = createSetup(request);
    return analyzeAttack(
        createAttackingSide({...attacker, ...attackerChanges}, attacker.unit && resolveUnit(attacker.unit, rules)),
        createTargetSide(target, target.unit && resolveUnit(target.unit, rules)),
    );
}

describe('analyzeAttack', () => {
    test('meanDamageBySave runs from 2+ to no save', () => {
        const expected = [2, 3, 4, 5, 6, 6].map((failedFaceCount) =>
            expect.closeTo(((10 / 3) * failedFaceCount) / 6, 12),
        );

        expect(analyzeRequest().odds.meanDamageBySave).toEqual(expected);
    });

    test('meanDamagePer100Points uses the reinforced price', () => {
        const {odds} = analyzeRequest({attacker: createReference('beacon-spears', {size: 20})});

        expect(odds.meanDamagePer100Points).toBeCloseTo(odds.meanDamage / 2.2, 12);
    });

    test.each(['manifestation', 'terrain'])('a %s with Health is a valid target', (kind) => {
        const warscroll = rules.faction.warscrolls.find((candidate) => candidate.kind === kind && candidate.health);

        expect(analyzeRequest({target: createReference(warscroll.id)}).odds.destroyDamage).toBe(warscroll.health);
    });

    test.each([
        ['noAttacker', {attacker: createReference('removed')}, {}],
        ['noTarget', {target: createReference('removed')}, {}],
        ['noWeapons', {attacker: createReference('beacon-spears')}, {excludedWeaponIndexes: [0]}],
        ['tooManyAttacks', {}, {manualWeapons: [{...DEFAULT_MANUAL_WEAPON, modelCount: 2, attacks: '501'}]}],
    ])('reports %s', (errorCode, request, attackerChanges) => {
        expect(analyzeRequest(request, attackerChanges)).toEqual({odds: null, errorCode});
    });

    test('an entered value does not replace a printed one', () => {
        const request = {attacker: createReference('beacon-spears')};

        expect(analyzeRequest(request, {enteredValuesByWeaponIndex: {0: {damage: '6'}}})).toEqual(
            analyzeRequest(request),
        );
    });
});

test.each([
    ['marchland-arbalests', true],
    ['beacon-spears', false],
])('without a choice, %s has isRanged %s', (warscrollId, expected) => {
    const [attacker] = createSetup({attacker: createReference(warscrollId)}).attackers;

    expect(createAttackingSide(attacker, resolveUnit(attacker.unit, rules)).isRanged).toBe(expected);
});

describe('resolveUnit', () => {
    test('uses the price of an Army of Renown', () => {
        expect(resolveUnit(createReference('lantern-knights', {armyId: 'the-dawn-ride'}), rules).points).toBe(220);
    });

    test('fits modelsLeft and existingDamage to the warscroll', () => {
        const unit = resolveUnit(createReference('bastion-guard', {modelsLeft: 9, existingDamage: 99}), rules);

        expect(unit).toMatchObject({modelsLeft: 5, existingDamage: unit.warscroll.health - 1});
    });

    test('returns null when the snapshot lacks the faction', () => {
        expect(resolveUnit(createReference('beacon-spears'), null)).toBeNull();
    });
});

test('resizeUnit scales weapon options down to what the smaller unit allows', () => {
    expect(resizeUnit({size: 10, modelsLeft: 7, weaponOptionCounts: {hammer: 3}}, 5)).toEqual({
        size: 5,
        modelsLeft: 5,
        weaponOptionCounts: {hammer: 1},
    });
});
