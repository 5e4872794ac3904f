import chunk from 'lodash/chunk.js';
import sortBy from 'lodash/sortBy.js';
import {advanceCursor, applyPulledRecord, applyPushResult, MAX_CHANGES_PER_PUSH, planPush} from 'core/sync';

const OVERSIZED_RESULT = {rejection: 'invalid'};

function getIds(items) {
    return items.map(({id}) => id);
}

function findSummaries(store, predicate) {
    return [...store.summariesById.getValue().values()].filter(predicate);
}

async function clearOutdatedRejections(store, rejectionStamp) {
    if (store.syncState.getValue().rejectionStamp !== rejectionStamp) {
        const rejectedIds = getIds(findSummaries(store, (summary) => summary.rejection));
        await store.updateRecords(rejectedIds, (record) => record && {...record, rejection: null});
        await store.saveSyncState({rejectionStamp});
    }
}

function storeResults(store, changes, getResult) {
    return store.updateRecords(getIds(changes), (record, index) =>
        applyPushResult(record, changes[index], getResult(index)),
    );
}

async function pushChanges(store, client) {
    const pendingSummaries = findSummaries(store, (summary) => summary.isPending && !summary.rejection);
    for (const ids of chunk(getIds(sortBy(pendingSummaries, 'updatedAt')), MAX_CHANGES_PER_PUSH)) {
        const {batches, oversizedChanges} = planPush((await store.readRecords(ids)).filter(Boolean));
        for (const changes of batches) {
            const {results} = await client.sendRequest({method: 'POST', url: '/sync', data: {changes}});
            await store.saveSyncState({isPullPending: true});
            await storeResults(store, changes, (index) => results[index]);
            await store.saveSyncState({cursor: advanceCursor(store.syncState.getValue().cursor, results)});
        }
        await storeResults(store, oversizedChanges, () => OVERSIZED_RESULT);
    }
}

async function pullRecords(store, client) {
    let page;
    do {
        page = await client.sendRequest({url: '/sync', params: {since: store.syncState.getValue().cursor}});
        const {records, cursor} = page;
        if (records.length > 0) {
            await store.updateRecords(getIds(records), (record, index) => applyPulledRecord(record, records[index]));
            await store.saveSyncState({cursor});
        }
    } while (page.hasMore);
}

/**
 * Pushes the pending records, then pulls every newer one. The token and the namespace are captured at the start, so a
 * change of account during the cycle moves no record between users. Without a token it does nothing.
 *
 * @param {Pick<import('app/composition/createServices').Services,
 *     'appVersion' | 'environment' | 'getAuthorizedClient' | 'records' | 'session'>} dependencies
 * @returns {Promise<void>}
 */
export async function runSyncCycle({appVersion, environment, getAuthorizedClient, records, session}) {
    const store = records.activeStore.getValue();
    const client = await getAuthorizedClient({isBackground: true});
    if (client?.userId !== store.namespace) {
        return;
    }
    await clearOutdatedRejections(store, `${appVersion}/${session.getValue()?.user.premiumUntil}`);
    await pushChanges(store, client);
    await pullRecords(store, client);
    await store.saveSyncState({syncedAt: environment.getTimestamp(), isPullPending: false});
}
