import {formatISO} from 'date-fns/formatISO';
import sum from 'lodash/sum.js';
import times from 'lodash/times.js';
import Papa from 'papaparse';
import {MAX_ROUND_COUNT} from '../games/index.js';

/** The default pattern of `escapeFormulae` ends in `.*$`, and so misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r\n]/;

const RESULT_NAMES = {win: 'Win', draw: 'Draw', loss: 'Loss'};
const SIDE_NAMES = {me: 'You', opponent: 'Opponent'};
const CONCEDING_SIDES = {myConcession: 'me', opponentConcession: 'opponent'};

function formatLocalDate(timestamp) {
    return formatISO(timestamp, {representation: 'date'});
}

function createSideColumns(side, possessive) {
    const createTrackedColumn = (heading, getValue) => [
        `${possessive} ${heading}`,
        (game) => (game.isManualEntry ? null : getValue(game[side])),
    ];

    return [
        [`${possessive} drops`, (game) => game[side].dropCount],
        createTrackedColumn('objective VP', ({objectivePoints}) => sum(objectivePoints)),
        createTrackedColumn('tactic VP', ({tacticPoints}) => sum(tacticPoints)),
        createTrackedColumn('tactics completed', ({tacticCount}) => tacticCount),
        createTrackedColumn('tactic cards', ({cards}) => cards.map(({name}) => name).join(', ')),
        createTrackedColumn('initiatives seized', ({seizedRounds}) => seizedRounds.length),
        ...times(MAX_ROUND_COUNT, (index) =>
            createTrackedColumn(`round ${index + 1} VP`, ({objectivePoints, tacticPoints}) =>
                index < objectivePoints.length ? objectivePoints[index] + tacticPoints[index] : null,
            ),
        ),
    ];
}

/** Pairs of a heading and the function that reads its cell. Null is an empty cell. */
const COLUMNS = [
    ['Date', (game) => formatLocalDate(game.startedAt)],
    ['Result', (game) => RESULT_NAMES[game.result]],
    ['Your VP', (game) => game.me.score],
    ['Their VP', (game) => game.opponent.score],
    ['Your faction', (game) => game.myFaction],
    ['Your list', (game) => game.listName],
    ['Opponent', (game) => game.opponentName],
    ['Their faction', (game) => game.opponentFaction],
    ['Battleplan', (game) => game.battleplan],
    ['Event', (game) => game.eventName],
    ['Season', (game) => game.seasonId ?? 'Open play'],
    ['Maximum VP', (game) => game.maxScore],
    ['Rounds played', (game) => game.firstSides.length || null],
    ['First turn', (game) => SIDE_NAMES[game.firstSides[0]]],
    ['Conceded by', (game) => SIDE_NAMES[CONCEDING_SIDES[game.endReason]]],
    ...createSideColumns('me', 'Your'),
    ...createSideColumns('opponent', 'Their'),
];

/**
 * Returns a CSV file with one row per game. Text that a spreadsheet would evaluate gains a leading apostrophe, and the
 * byte order mark makes Excel decode the file as UTF-8.
 *
 * @param {import('./selection.js').CountedGame[]} games
 * @param {import('../sync/records.js').Environment} environment
 * @returns {{fileName: string, mimeType: string, text: string}}
 */
export function createCsvFile(games, {getTimestamp}) {
    const table = {
        fields: COLUMNS.map(([heading]) => heading),
        data: games.map((game) => COLUMNS.map(([, getCell]) => getCell(game))),
    };
    return {
        fileName: `warhost-games-${formatLocalDate(getTimestamp())}.csv`,
        mimeType: 'text/csv',
        text: Papa.BYTE_ORDER_MARK + Papa.unparse(table, {escapeFormulae: FORMULA_PATTERN}),
    };
}
