import {createFakeEnvironment} from '../../../../dev/environment.fake.js';
import {buildList} from '../../../../dev/seed/buildList.js';
import {buildItemSummary} from '../../../../dev/testing/collectionItems.js';
import {getSampleRules, SAMPLE_SNAPSHOT} from '../../../../dev/testing/sampleRules.js';
import {resolveList} from '../../armyLists/index.js';
import {calculateListCoverage, createMissingItems, createOwnershipLookup, listMiniatures} from '../index.js';

const rules = getSampleRules('mosstusk-clans');
const VARIANT_ID = 'bracken-stompers-scourge-of-ghyran';

function resolveDefinition(definition) {
    return resolveList(buildList(rules, definition, createFakeEnvironment()), rules);
}

function calculateCoverage(definition, items) {
    return calculateListCoverage(resolveDefinition(definition), createOwnershipLookup(items, rules));
}

function buildStompers(overrides) {
    return buildItemSummary({warscrollId: 'bracken-stompers', name: 'Bracken Stompers', ...overrides});
}

test('divides the required models into battle-ready, unfinished and missing', () => {
    const items = [buildStompers({quantity: 5, stage: 'battleReady'}), buildStompers({quantity: 3})];

    expect(calculateCoverage({auxiliaries: ['bracken-stompers']}, items)).toMatchObject({
        requiredCount: 10,
        battleReadyCount: 5,
        unfinishedCount: 3,
        missingCount: 2,
    });
});

test('uses battle-ready models before unfinished ones', () => {
    const items = [buildStompers(), buildStompers({quantity: 12, stage: 'battleReady'})];

    expect(calculateCoverage({auxiliaries: ['bracken-stompers']}, items)).toMatchObject({
        battleReadyCount: 10,
        unfinishedCount: 0,
    });
});

test('does not count a model for two units', () => {
    expect(calculateCoverage({auxiliaries: ['bracken-stompers', VARIANT_ID]}, [buildStompers()]).missingCount).toBe(10);
});

test.each([
    ['of a seasonal variant', {warscrollId: VARIANT_ID}],
    ['with a typed name', {warscrollId: null, name: 'bracken-stompers (old kit)'}],
    ['whose warscroll was renamed', {name: 'Fern Stompers'}],
    ['whose warscroll has another id in its own faction', {warscrollId: 'other-id', factionId: 'other-faction'}],
])('counts an item %s', (description, overrides) => {
    expect(calculateCoverage({auxiliaries: ['bracken-stompers']}, [buildStompers(overrides)]).missingCount).toBe(0);
});

test('does not count a conflict copy', () => {
    const items = [buildStompers({conflictOf: 'item-0'})];

    expect(calculateCoverage({auxiliaries: ['bracken-stompers']}, items).missingCount).toBe(10);
});

test('requires the members of a Regiment of Renown', () => {
    const definition = {regimentOfRenownIds: [SAMPLE_SNAPSHOT.regimentsOfRenown[0].id]};

    expect(calculateCoverage(definition, []).missingCount).toBeGreaterThan(0);
});

test('createMissingItems returns only the shortfall, named without the variant', () => {
    const definition = {auxiliaries: [VARIANT_ID]};
    const coverage = calculateCoverage(definition, [buildStompers({quantity: 4})]);

    expect(createMissingItems(resolveDefinition(definition), coverage)).toMatchObject([
        {name: 'Bracken Stompers', factionId: 'mosstusk-clans', quantity: 6, stage: 'sprue'},
    ]);
});

test('listMiniatures offers a unit and not its seasonal variant', () => {
    expect(listMiniatures(rules).filter(({name}) => name.startsWith('Bracken'))).toMatchObject([
        {warscrollId: 'bracken-stompers'},
    ]);
});
