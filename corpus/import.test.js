import sumBy from 'lodash/sumBy.js';
import assert from 'node:assert/strict';
import fs from 'node:fs';
import {test} from 'node:test';
import {isDeepStrictEqual} from 'node:util';
import {createFakeEnvironment} from '../dev/environment.fake.js';
import {generateValidList} from '../dev/seed/generateList.js';
import {getListContent} from '../dev/testing/listContent.js';
import {TRANSFORMS_BY_NAME} from '../dev/testing/textTransforms.js';
import {resolveList} from '../src/core/armyLists/index.js';
import {
    createExampleListText,
    createListLink,
    formatListText,
    importList,
    MAX_INPUT_BYTE_COUNT,
    readListFile,
} from '../src/core/listFormats/index.js';
import {createFactionRules} from '../src/core/rules/index.js';
import {normalizeName} from '../src/core/text/index.js';
import {getDataPath, loadSnapshot, readDataJson} from './support.js';

/** Bytes in a version 15 code at error correction level L. */
const QR_VERSION_15_CAPACITY = 520;

const october = loadSnapshot('2026-10');
const july = loadSnapshot('2026-07');
const environment = createFakeEnvironment();
const files = readDataJson('lists', 'expected.json')
    .map((expected) => ({...expected, bytes: fs.readFileSync(getDataPath('lists', expected.file))}))
    .filter(({bytes}) => bytes.length <= MAX_INPUT_BYTE_COUNT);
const tournamentFiles = files.filter(({isTournament}) => isTournament);

function importContent(content, snapshot = october, overrides = {}) {
    const sourceLists = readListFile({name: 'list', bytes: Buffer.from(content)}, snapshot.factions);
    const result = importList({...sourceLists[0], ...overrides}, snapshot, environment);
    return {...result, ...resolveList(result.list, result.factionRules), listCount: sourceLists.length};
}

function measureMatchRates(snapshot) {
    const unmatchedCounts = tournamentFiles.map(({bytes}) => importContent(bytes, snapshot).unmatchedLines.length);
    const lineCount = sumBy(tournamentFiles, ({unitCount, regimentsOfRenown}) => unitCount + regimentsOfRenown.length);
    return {
        lineRate: 1 - sumBy(unmatchedCounts) / lineCount,
        listRate: unmatchedCounts.filter((count) => count === 0).length / tournamentFiles.length,
    };
}

function formatRates({lineRate, listRate}) {
    return `${(100 * lineRate).toFixed(1)}% of unit lines, ${(100 * listRate).toFixed(1)}% of lists`;
}

function splitWords(name) {
    return normalizeName(name ?? '')
        .replace(/\bsog\b/, 'scourge of ghyran')
        .split(' ');
}

function assertRoundTrips(resolvedList, message) {
    for (const exportList of [formatListText, createListLink]) {
        assert.deepEqual(
            {message, ...getListContent(importContent(exportList(resolvedList)))},
            {message, ...getListContent(resolvedList)},
        );
    }
}

test('every file gives its faction, Army of Renown, printed total and number of lists', () => {
    for (const {file, bytes, faction, armyOfRenown, declaredPoints, listCount} of files) {
        const result = importContent(bytes);
        assert.deepEqual(
            [file, normalizeName(result.factionName), result.armyOfRenownName, result.printedPoints, result.listCount],
            [file, normalizeName(faction), armyOfRenown, declaredPoints, listCount],
        );
    }
});

test('at least 99% of tournament unit lines and 95% of tournament lists match', (context) => {
    const rates = measureMatchRates(october);

    context.diagnostic(`with aliases: ${formatRates(rates)}`);
    context.diagnostic(`without aliases: ${formatRates(measureMatchRates({...october, aliases: []}))}`);
    assert.ok(rates.lineRate >= 0.99 && rates.listRate >= 0.95, formatRates(rates));
});

test('general, counts and cards agree with expected.json on every completely matched list', () => {
    for (const expected of files) {
        const {unmatchedLines, general, regiments, auxiliaries, units, battleTacticCards, regimentsOfRenown, season} =
            importContent(expected.bytes);
        if (unmatchedLines.length > 0) {
            continue;
        }
        const expectedGeneralWords = splitWords(expected.generalName);
        const reinforcedCount = units.filter((unit) => unit.isReinforced).length;
        assert.deepEqual(
            {
                file: expected.file,
                generalWords: expectedGeneralWords.filter((word) => splitWords(general?.name).includes(word)),
                counts: [regiments.length, auxiliaries.length, regimentsOfRenown.length, reinforcedCount],
                cardNames: battleTacticCards.map(({name}) => normalizeName(name)),
            },
            {
                file: expected.file,
                generalWords: expectedGeneralWords,
                counts: [
                    expected.regimentCount,
                    expected.auxiliaryCount,
                    expected.regimentsOfRenown.length,
                    expected.reinforcedCount ?? reinforcedCount,
                ],
                cardNames: expected.battleTacticCards.slice(0, season.battleTacticCardCount).map(normalizeName),
            },
        );
    }
});

test('every tournament list gives the same army after each change that pasting makes', () => {
    const importArmy = (text) => ({...getListContent(importContent(text)), name: ''});
    const differences = tournamentFiles.flatMap(({file, bytes}) => {
        const expectedArmy = importArmy(bytes);
        return Object.entries(TRANSFORMS_BY_NAME)
            .filter(
                ([, transformText]) => !isDeepStrictEqual(importArmy(transformText(bytes.toString())), expectedArmy),
            )
            .map(([name]) => `${file}: ${name}`);
    });

    assert.deepEqual(differences, []);
});

test('the units alone give the faction of every tournament list', () => {
    for (const {file, bytes, faction} of tournamentFiles) {
        const {factionName} = importContent(bytes, october, {factionId: null});
        assert.equal(normalizeName(factionName), normalizeName(faction), file);
    }
});

test('every alias names something in the rules', () => {
    const items = [
        ...october.regimentsOfRenown,
        ...october.sharedOptions,
        ...october.factions.flatMap(({options, warscrolls}) => [...options, ...warscrolls]),
    ];
    const knownNames = new Set(items.map(({name}) => normalizeName(name)));

    assert.deepEqual(
        october.aliases.flatMap(({names}) => names).filter((name) => !knownNames.has(normalizeName(name))),
        [],
    );
});

test('every imported list survives export as text and as a link', () => {
    files.forEach(({file, bytes}) => assertRoundTrips(importContent(bytes), file));
});

test('generated lists of every army survive export as text and as a link', () => {
    for (const faction of october.factions) {
        const factionRules = createFactionRules(october, faction.id);
        for (const [seed, army] of [...faction.armies, ...faction.armies].entries()) {
            const list = generateValidList(factionRules, {seed, armyId: army.id}, environment);
            assertRoundTrips(resolveList(list, factionRules), `${army.name}, seed ${seed}`);
        }
    }
});

test('the link of every tournament list fits QR version 15', (context) => {
    const maxLength = Math.max(...tournamentFiles.map(({bytes}) => createListLink(importContent(bytes)).length));

    context.diagnostic(`longest link: ${maxLength} bytes`);
    assert.ok(maxLength <= QR_VERSION_15_CAPACITY);
});

test('a link made on the July rules opens with every warscroll that the October rules still have', () => {
    const getWarscrollIds = ({units}) => units.map(({warscrollId}) => warscrollId);
    for (const {file, bytes} of tournamentFiles) {
        const sentList = importContent(bytes, july);
        const receivedList = importContent(createListLink(sentList));
        const expectedIds = getWarscrollIds(sentList).filter((id) => receivedList.factionRules.warscrollsById.has(id));
        assert.deepEqual(getWarscrollIds(receivedList), expectedIds, file);
    }
});

test('the example of every faction imports completely', () => {
    for (const {id, name} of october.factions) {
        const {unmatchedLines, skippedOptions} = importContent(
            createExampleListText(createFactionRules(october, id), environment),
        );
        assert.deepEqual([...unmatchedLines, ...skippedOptions], [], name);
    }
});
