import {
    applyListEdit,
    changeArmy,
    chooseBattleTacticCard,
    createList,
    duplicateList,
    markListReviewed,
    MAX_LIST_NAME_LENGTH,
    parsePointsLimit,
    removeUnavailableItems,
    resolveList,
    updateListSettings,
} from 'core/armyLists';
import {buildResolvedList, CLANS, findUnit, getViolationCodes, updateRules, WARDENS} from './support';

test('a list without a name takes its army’s', () => {
    expect(createList(WARDENS, {name: '  ', armyId: 'the-dawn-ride'}).name).toBe('The Dawn Ride');
});

test('the name of a duplicate stays within the length limit', () => {
    const list = createList(WARDENS, {name: 'x'.repeat(MAX_LIST_NAME_LENGTH)});

    expect(duplicateList(list).name).toHaveLength(MAX_LIST_NAME_LENGTH);
});

test.each([
    ['750', 750],
    [' 2,500 ', 2500],
    ['2.500', 2500],
    ['0', null],
    ['', null],
    ['1e3', null],
    ['12.5', null],
    ['100000', null],
])('parsePointsLimit(%j) is %j', (text, expectedLimit) => {
    expect(parsePointsLimit(text)).toBe(expectedLimit);
});

describe('chooseBattleTacticCard', () => {
    const {list, season} = buildResolvedList(WARDENS, {cardIds: ['break-the-line', 'the-long-march']});

    test('replaces the earliest card when the list has its full count', () => {
        expect(chooseBattleTacticCard(list, 'trial-by-fire', season).battleTacticCardIds).toEqual([
            'the-long-march',
            'trial-by-fire',
        ]);
    });

    test('removes a card that the list has', () => {
        expect(chooseBattleTacticCard(list, 'break-the-line', season).battleTacticCardIds).toEqual(['the-long-march']);
    });
});

describe('changing the army or season', () => {
    const {list} = buildResolvedList(WARDENS, {
        name: 'Vanguard',
        regiments: [
            [{warscrollId: 'marshal-on-dawnwing', enhancementIds: ['ashwalker']}, 'lantern-knights', 'bastion-guard'],
        ],
        optionIds: ['sallying-host'],
        cardIds: ['break-the-line'],
    });

    function moveList(body, fromRules, toRules, armyId = toRules.faction.id) {
        return applyListEdit(body, fromRules, (current) => changeArmy(current, armyId, toRules), toRules);
    }

    test('a unit takes the new army’s price', () => {
        const movedList = moveList(list, WARDENS, WARDENS, 'the-dawn-ride');

        expect(findUnit(resolveList(movedList, WARDENS), 'lantern-knights').points).toBe(220);
    });

    test('a unit that the new army lacks is reported as foreign, not as removed from the data', () => {
        const movedList = moveList(list, WARDENS, WARDENS, 'the-dawn-ride');

        expect(getViolationCodes(movedList, WARDENS)).toEqual([
            'unitNotInArmy',
            'unavailableOption',
            'invalidEnhancement',
        ]);
    });

    test('an army unit id that the new army uses for another unit is not followed', () => {
        const rules = updateRules(CLANS, ({army}) => (findUnit(army, 'burrlings').id = 'unit-bastion-guard'));

        expect(moveList(list, WARDENS, rules).units[2].name).toBe('Bastion Guard');
    });

    test('changing faction and back restores the list', () => {
        expect(moveList(moveList(list, WARDENS, CLANS), CLANS, WARDENS)).toEqual(list);
    });

    test('changing season and back restores the list', () => {
        const setSeason = (body, seasonId) =>
            applyListEdit(body, WARDENS, (current) => updateListSettings(current, {seasonId}));

        expect(setSeason(setSeason(list, '2024-25'), '2026-27')).toEqual(list);
    });

    test('removeUnavailableItems leaves what the new army can use', () => {
        const cleanedList = removeUnavailableItems(changeArmy(list, 'the-dawn-ride', WARDENS), WARDENS);

        const {units, savedOptions} = markListReviewed(cleanedList, WARDENS);
        expect([...units, ...savedOptions].map(({name}) => name)).toEqual([
            'Marshal on Dawnwing',
            'Lantern Knights',
            'Break the Line',
        ]);
    });
});

test('an edit keeps fields that this version does not know', () => {
    const {list} = buildResolvedList(WARDENS, {regiments: [[{warscrollId: 'beacon-marshal', banner: 'red'}]]});

    const editedList = applyListEdit({...list, tags: ['league']}, WARDENS, (current) =>
        updateListSettings(current, {name: 'Renamed'}),
    );

    expect(editedList).toMatchObject({tags: ['league'], units: [{banner: 'red'}]});
});
