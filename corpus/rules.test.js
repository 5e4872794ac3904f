import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {test} from 'node:test';
import {buildSnapshotIndex} from '../dev/testing/searchIndex.js';
import {PROJECT_DIRECTORY} from '../scripts/support/cargo.js';
import {
    classifyTiming,
    createFactionRules,
    findGlossaryEntry,
    groupArmyWarscrolls,
    searchRules,
} from '../src/core/rules/index.js';
import {getSnapshotPath, loadSnapshot} from './support.js';

const snapshot = loadSnapshot('2026-10');
const rulesByFactionId = new Map(snapshot.factions.map(({id}) => [id, createFactionRules(snapshot, id)]));
const index = await buildSnapshotIndex(snapshot);

const warscrolls = [
    ...snapshot.factions.flatMap((faction) => faction.warscrolls),
    ...snapshot.sharedWarscrolls.filter(({factionId}) => factionId === null),
];

function listAbilities() {
    const ruleOwners = [
        ...snapshot.factions.flatMap((faction) => [...faction.armies, ...faction.options]),
        ...snapshot.sharedOptions,
        ...snapshot.regimentsOfRenown,
    ];
    return [...warscrolls.flatMap((warscroll) => warscroll.abilities), ...ruleOwners.flatMap((owner) => owner.rules)];
}

function isResolvable({type, factionId, armyId, warscrollId}) {
    const rules = rulesByFactionId.get(factionId);
    return type === 'faction' ? rules.armiesById.has(armyId) : rules.warscrollsById.has(warscrollId);
}

test('at least 99% of timed abilities get a phase', (context) => {
    const phases = listAbilities()
        .map((ability) => classifyTiming(ability).phase)
        .filter((phase) => phase !== 'passive');
    const classifiedCount = phases.filter((phase) => phase !== 'anyTime').length;

    context.diagnostic(`${classifiedCount} of ${phases.length} timed abilities have a phase`);
    assert.ok(classifiedCount / phases.length >= 0.99);
});

test('every warscroll renders', (context) => {
    const {status, stderr} = spawnSync('npx', ['jest', '--runInBand', 'everyWarscroll'], {
        cwd: PROJECT_DIRECTORY,
        env: {...process.env, SNAPSHOT_FILE: getSnapshotPath('2026-10')},
        encoding: 'utf8',
    });

    context.diagnostic(`${warscrolls.length} warscrolls`);
    assert.equal(status, 0, stderr);
});

test('every army page lists all its units', () => {
    for (const rules of rulesByFactionId.values()) {
        for (const army of rules.armiesById.values()) {
            const items = groupArmyWarscrolls(rules, army, '').flatMap((group) => group.items);

            assert.equal(items.filter((item) => item.armyUnit).length, army.units.length, army.name);
        }
    }
});

test('the glossary explains every weapon ability but the two that battle traits define', () => {
    const abilities = new Set(warscrolls.flatMap(({weapons}) => weapons.flatMap((weapon) => weapon.abilities)));

    assert.deepEqual([...abilities].filter((ability) => !findGlossaryEntry(snapshot.glossary, ability)).sort(), [
        'Blood-hungry',
        'Wyrdflame',
    ]);
});

test('every search entry is found by its own title', () => {
    const isFound = (entry) =>
        searchRules(index, entry.title, {group: entry.group})[0]?.results.some((result) => result.entry === entry);

    assert.deepEqual(
        index.entries.filter((entry) => !isFound(entry)).map((entry) => entry.title),
        [],
    );
});

test('every page that a search entry links to exists', () => {
    const pageLinks = index.entries
        .flatMap(({link}) => [link, ...(link.relatedPages ?? []).map((page) => page.link)])
        .filter(({type}) => type === 'faction' || type === 'warscroll');

    assert.deepEqual(
        pageLinks.filter((link) => !isResolvable(link)),
        [],
    );
});
