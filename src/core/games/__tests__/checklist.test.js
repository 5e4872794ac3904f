import {buildGameWithLists, damageUnit, findChecklistItem, tickAbility} from 'dev/testing/companionBuilders';
import {importText} from 'dev/testing/listImport';
import {getSampleRules, SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {resolveList} from '../../armyLists/index.js';
import {formatListText} from '../../listFormats/index.js';
import {collectReminders, createChecklist, createRoster, getUniversalCommands} from '../index.js';

const game = buildGameWithLists();
const gameWithTwoSpears = buildGameWithLists({}, {auxiliaries: ['beacon-spears']});
const ENEMY_CHARGE = {turnSide: 'opponent', phase: 'charge'};

describe('sources', () => {
    test.each([
        ['Hold the Light', 'Battle trait'],
        ['Stone by Stone', 'Shieldwall Garrison'],
        ['Mirrored Aegis', 'Marshal on Dawnwing · Enhancement'],
        ['Burning Glass', 'Lore of the Lens'],
        ['Steel at Sunrise', 'Litanies of the Vigil'],
        ['Seen for Miles', 'Watchfire Tower'],
        ['Fresh Oil', 'Lamp Bearers'],
        ['Rally', 'Universal command'],
    ])('%s comes from %s', (title, sourceLabel) => {
        expect(findChecklistItem(game, title).sourceLabel).toBe(sourceLabel);
    });

    test('a side without a list has the universal commands', () => {
        const commands = getUniversalCommands(game, SAMPLE_SNAPSHOT.seasons);

        expect(collectReminders(null, [], commands)).toHaveLength(10);
    });

    test('a list whose faction the rules lack has no abilities', () => {
        const resolvedList = resolveList(game.myList, null);

        expect(collectReminders(resolvedList, createRoster(resolvedList), [])).toEqual([]);
    });
});

describe.each([
    ['built', (resolvedList) => resolvedList],
    ['imported', (resolvedList) => importText(formatListText(resolvedList))],
])('a list that was %s', (_, transferList) => {
    const rules = getSampleRules('highbeacon-wardens');
    const {myList} = buildGameWithLists({}, {optionIds: ['wandering-omens'], regimentOfRenownIds: ['the-toll-takers']});
    const resolvedList = transferList(resolveList(myList, rules));
    const abilities = collectReminders(resolvedList, createRoster(resolvedList), []).map(({ability}) => ability);
    const listWarscrollAbilities = (ids) => ids.flatMap((id) => rules.warscrollsById.get(id).abilities);
    const lore = rules.optionsById.get('wandering-omens');

    test.each([
        ['manifestation lore', lore.rules],
        ['manifestations', listWarscrollAbilities(lore.warscrollIds)],
        ['Regiment of Renown', rules.regimentsOfRenownById.get('the-toll-takers').rules],
        ['Regiment of Renown members', listWarscrollAbilities(['tusk-chief', 'barkhide-maulers'])],
    ])('has the abilities of its %s', (_source, expectedAbilities) => {
        expect(expectedAbilities).not.toHaveLength(0);
        expect(abilities).toEqual(expect.arrayContaining(expectedAbilities));
    });
});

describe('placement', () => {
    test.each([
        ['Burning Glass', {}, 'phase'],
        ['Burning Glass', {turnSide: 'opponent'}, undefined],
        ['Burning Glass', {phase: 'combat'}, undefined],
        ['Burning Glass', {hiddenTitles: ['Burning Glass']}, 'hidden'],
        ['Magical Intervention', {}, undefined],
        ['Magical Intervention', {side: 'opponent'}, 'phase'],
        ['All-out Defence', {phase: 'shooting'}, 'reaction'],
        ['Hold the Light', {phase: 'end'}, 'passive'],
        ['Light the First Beacon', {phase: 'start'}, 'deployment'],
        ['Light the First Beacon', {phase: 'start', round: 2}, undefined],
    ])('%s at %j is in section %s', (title, query, sectionName) => {
        expect(findChecklistItem(game, title, query)?.sectionName).toBe(sectionName);
    });

    test('Magical Intervention adds spells to the enemy hero phase', () => {
        const nextGame = tickAbility(game, 'Magical Intervention', {turnSide: 'opponent'});

        expect(findChecklistItem(nextGame, 'Burning Glass', {turnSide: 'opponent'}).sectionName).toBe('phase');
    });

    test('an unrecognised timing is in section anyTime', () => {
        const reminders = collectReminders(null, [], [{title: 'Omen', kind: 'activated', timing: 'At dusk', body: ''}]);

        const {sections} = createChecklist(game, {side: 'me', reminders, position: {round: 2, ...ENEMY_CHARGE}});

        expect(sections.map(({name}) => name)).toEqual(['anyTime']);
    });
});

describe('units', () => {
    test('duplicate units share one item that names them', () => {
        expect(findChecklistItem(gameWithTwoSpears, 'Brace the Line', ENEMY_CHARGE).sourceLabel).toBe(
            'Beacon Spears 1 and Beacon Spears 2',
        );
    });

    test('each duplicate unit has its own use', () => {
        const nextGame = tickAbility(gameWithTwoSpears, 'Brace the Line', ENEMY_CHARGE);

        expect(findChecklistItem(nextGame, 'Brace the Line', ENEMY_CHARGE)).toMatchObject({
            isUsed: false,
            uses: [{isUsed: true}, {isUsed: false}],
        });
    });

    test.each([
        ['Guiding Gleam', 2],
        ['Burning Glass', 1],
    ])('two wizards can cast %s %i times', (title, useCount) => {
        const gameWithTwoWizards = buildGameWithLists({}, {auxiliaries: ['lampwright']});

        expect(findChecklistItem(gameWithTwoWizards, title).uses).toHaveLength(useCount);
    });

    test('a destroyed unit leaves a shared item', () => {
        const nextGame = damageUnit(gameWithTwoSpears, 'Beacon Spears 1', Infinity);

        expect(findChecklistItem(nextGame, 'Brace the Line', ENEMY_CHARGE).sourceLabel).toBe('Beacon Spears 2');
    });

    test.each(['Flagging Wings', 'Mirrored Aegis'])('%s is omitted once its unit is destroyed', (title) => {
        expect(findChecklistItem(damageUnit(game, 'Marshal on Dawnwing', Infinity), title)).toBeUndefined();
    });
});
