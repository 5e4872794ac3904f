import Papa from 'papaparse';
import {createFakeEnvironment} from 'dev/environment.fake';
import {buildSummaries} from 'dev/testing/statisticsBuilders';
import {createCsvFile} from '../index.js';

function exportText(fields) {
    return createCsvFile(buildSummaries(fields), createFakeEnvironment()).text;
}

function exportRow(fields) {
    return Papa.parse(exportText(fields), {header: true, newline: '\r\n'}).data[0];
}

test('a row has the result, the names and the points of a game', () => {
    const row = exportRow({
        firstSides: ['opponent', 'me'],
        me: {score: 15, objectivePoints: [4, 6], tacticPoints: [0, 5]},
    });

    expect(row).toMatchObject({
        Result: 'Win',
        Opponent: 'Robin',
        'Your faction': 'Highbeacon Wardens',
        'First turn': 'Opponent',
        'Your VP': '15',
        'Your objective VP': '10',
        'Your round 2 VP': '11',
        'Your round 3 VP': '',
    });
});

test('the date is the local one', () => {
    expect(exportRow({startedAt: new Date(2026, 9, 21, 23, 30).toISOString()}).Date).toBe('2026-10-21');
});

test('a manual entry has empty cells, not zeros, for what was not tracked', () => {
    expect(exportRow({isManualEntry: true, firstSides: []})).toMatchObject({
        'Your objective VP': '',
        'Rounds played': '',
    });
});

test.each(['=1+1', '+44', '-Sam-', '@sam', '=1+1\nsecond line'])('the name %j stays text', (opponentName) => {
    expect(exportRow({opponentName}).Opponent).toBe(`'${opponentName}`);
});

test('commas, quotes, line breaks and accents survive', () => {
    const eventName = 'Zoë’s "Grand", Mêlée\nday 2';

    expect(exportRow({eventName}).Event).toBe(eventName);
});

test('the file starts with the UTF-8 byte order mark', () => {
    expect([...Buffer.from(exportText({})).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});
