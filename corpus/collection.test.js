import assert from 'node:assert/strict';
import {test} from 'node:test';
import {getMiniatureKey, listMiniatures} from '../src/core/collection/index.js';
import {createFactionRules} from '../src/core/rules/index.js';
import {loadSnapshot} from './support.js';

const snapshot = loadSnapshot('2026-10');
const allRules = snapshot.factions.map(({id}) => createFactionRules(snapshot, id));

test('every unit of every army has a miniature that the collection offers', () => {
    const unmatchedNames = allRules.flatMap((rules) => {
        const keys = new Set(listMiniatures(rules).map((miniature) => getMiniatureKey(miniature, rules)));
        const units = rules.faction.armies.flatMap((army) => army.units);
        return units.filter((unit) => !keys.has(getMiniatureKey(unit, rules))).map(({name}) => name);
    });

    assert.deepEqual(unmatchedNames, []);
});

test('no seasonal variant is offered as a miniature of its own', () => {
    const names = allRules.flatMap(listMiniatures).map(({warscroll}) => warscroll.name);

    assert.deepEqual(
        names.filter((name) => name.includes('Scourge of')),
        [],
    );
});

test('every miniature has at least one model', () => {
    const invalidMiniatures = allRules.flatMap(listMiniatures).filter(({warscroll}) => !(warscroll.modelCount >= 1));

    assert.deepEqual(invalidMiniatures, []);
});
