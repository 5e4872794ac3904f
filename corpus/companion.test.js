import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createFakeEnvironment} from '../dev/environment.fake.js';
import {
    addRegimentOfRenown,
    addUnit,
    ARMY_OPTION_KINDS,
    createList,
    resolveList,
    setOption,
} from '../src/core/armyLists/index.js';
import {collectReminders, createChecklist, createRoster, SIDES} from '../src/core/games/index.js';
import {createFactionRules, listArmyRegimentsOfRenown, TURN_PHASES} from '../src/core/rules/index.js';
import {loadSnapshot} from './support.js';

const snapshot = loadSnapshot('2026-10');
const environment = createFakeEnvironment();
const FIRST_ROUND_POSITIONS = SIDES.flatMap((turnSide) =>
    TURN_PHASES.map((phase) => ({round: 1, firstSide: 'me', turnSide, phase})),
);

/** Asserts that some phase of the first round shows each of `expectedAbilities`. */
function assertAbilitiesShown(list, rules, expectedAbilities) {
    const resolvedList = resolveList(list, rules);
    const reminders = collectReminders(resolvedList, createRoster(resolvedList), []);
    const identifyAbility = ({title, body}) => `${title}/${body}`;
    const shownAbilities = new Set(
        FIRST_ROUND_POSITIONS.flatMap(
            (position) => createChecklist({events: []}, {side: 'me', reminders, position}).sections,
        )
            .flatMap(({items}) => items)
            .map(({reminder}) => identifyAbility(reminder.ability)),
    );
    const missingAbilities = expectedAbilities.filter((ability) => !shownAbilities.has(identifyAbility(ability)));
    assert.deepEqual(
        missingAbilities.map(({title}) => `${list.armyName}: ${title}`),
        [],
    );
}

function listWarscrollAbilities(rules, warscrollIds = []) {
    return warscrollIds.flatMap((id) => rules.warscrollsById.get(id).abilities);
}

function testEveryArmy(name, checkArmy) {
    test(name, () => {
        for (const faction of snapshot.factions) {
            const rules = createFactionRules(snapshot, faction.id);
            rules.armiesById.forEach((army) => checkArmy(createList(rules, {armyId: army.id}), rules, army));
        }
    });
}

testEveryArmy('every battle trait, unit ability and enhancement is shown in some phase', (emptyList, rules, army) => {
    const list = army.units.reduce(
        (nextList, unit) =>
            addUnit(nextList, unit, {role: 'unassigned', enhancementIds: unit.enhancementIds ?? []}, environment),
        emptyList,
    );

    assertAbilitiesShown(list, rules, [
        ...army.rules,
        ...listWarscrollAbilities(
            rules,
            army.units.map(({warscrollId}) => warscrollId),
        ),
        ...list.units.flatMap(({enhancementIds}) => enhancementIds).flatMap((id) => rules.optionsById.get(id).rules),
    ]);
});

testEveryArmy('every formation, lore, manifestation and terrain ability is shown', (emptyList, rules, army) => {
    const options = army.optionIds.map((id) => rules.optionsById.get(id));
    for (const option of options.filter(({kind}) => ARMY_OPTION_KINDS.includes(kind))) {
        assertAbilitiesShown(setOption(emptyList, option.kind, option.id), rules, [
            ...option.rules,
            ...listWarscrollAbilities(rules, option.warscrollIds),
        ]);
    }
});

testEveryArmy('every ability of a Regiment of Renown and its compulsory members is shown', (emptyList, rules, army) => {
    for (const regiment of listArmyRegimentsOfRenown(rules, army)) {
        const warscrollIds = regiment.members.filter(({min}) => min > 0).map(({warscrollId}) => warscrollId);
        assertAbilitiesShown(addRegimentOfRenown(emptyList, regiment.id), rules, [
            ...regiment.rules,
            ...listWarscrollAbilities(rules, warscrollIds),
        ]);
    }
});
