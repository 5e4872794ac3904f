import {subMonths} from 'date-fns/subMonths';
import {v5 as createNameBasedId} from 'uuid';
import {createFactionRules} from '../../src/core/rules/index.js';
import {createSeedCollection} from './collection.js';
import {createSeedHistory} from './games.js';
import {generateValidList} from './generateList.js';
import {createListAwaitingReview, createSeedList} from './lists.js';

const GAME_COUNT = 48;
const SAMPLE_FACTION_IDS = ['highbeacon-wardens', 'cinderpact-reavers', 'gloamtide-court'];
const GENERATED_LIST_NAMES = ['Tournament list', 'Club night', 'Next project'];
const EARLIER_POINTS_DIFFERENCES = [20, -10, 10];

function createSampleLists(snapshot, environment) {
    return {
        playedLists: SAMPLE_FACTION_IDS.map((factionId) => createSeedList(snapshot, environment, factionId)),
        outdatedList: createListAwaitingReview(snapshot, environment),
    };
}

function backdateList(list, snapshot) {
    return {
        ...list,
        dataVersion: `before-${snapshot.version}`,
        dataPublishedAt: subMonths(snapshot.publishedAt, 3).toISOString(),
        units: list.units.map((unit, index) => ({
            ...unit,
            savedPoints: unit.savedPoints && unit.savedPoints + (EARLIER_POINTS_DIFFERENCES[index] ?? 0),
        })),
    };
}

/** Uses the factions that have the most warscrolls. */
function generateLists(snapshot, environment) {
    const factions = snapshot.factions.toSorted((first, second) => second.warscrolls.length - first.warscrolls.length);
    const generateList = (name, seed) =>
        generateValidList(createFactionRules(snapshot, factions[seed % factions.length].id), {name, seed}, environment);
    return {
        playedLists: GENERATED_LIST_NAMES.map(generateList),
        outdatedList: backdateList(generateList('Old favourite', GENERATED_LIST_NAMES.length), snapshot),
    };
}

/**
 * Returns a regular player's lists, one of them awaiting a points review, game history and collection.
 * The record ids are the same in every call, with one set for the sample and another for any other snapshot.
 *
 * @param {import('../../src/core/ports/apiSchema').RulesSnapshot} snapshot
 * @param {import('../../src/core/sync/records.js').Environment} environment
 * @returns {{id: string, kind: import('../../src/core/sync/records.js').RecordKind, body: object}[]} Latest first.
 */
export function createPlayerRecords(snapshot, environment) {
    const createRecords = (kind, bodies) =>
        bodies.map((body, index) => {
            const name = `warhost://seed/${snapshot.isSample ? 'sample' : 'published'}/${kind}/${index}`;
            return {id: createNameBasedId(name, createNameBasedId.URL), kind, body};
        });

    const {playedLists, outdatedList} = (snapshot.isSample ? createSampleLists : generateLists)(snapshot, environment);
    const listRecords = createRecords('list', [...playedLists, outdatedList]);
    const weightedListRecords = [0, 0, 0, 1, 1, 2].map((index) => listRecords[index]);
    const games = createSeedHistory(snapshot, environment, {gameCount: GAME_COUNT, listRecords: weightedListRecords});
    return [
        ...listRecords,
        ...createRecords('game', games),
        ...createRecords('collectionItem', createSeedCollection(snapshot, playedLists)),
    ];
}
