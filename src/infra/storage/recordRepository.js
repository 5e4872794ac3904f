import chunk from 'lodash/chunk.js';
import {createObservable} from 'core/observable';
import {removeNamespaces} from './recordStorage';
import {createRecordStore} from './recordStore';
import {createRecordSummarizer} from './recordSummarizer';

/** Holds the records made while no account is signed in. */
export const ANONYMOUS_NAMESPACE = 'anonymous';

const MOVE_BATCH_SIZE = 50;

/** Copies before it removes, so it can be repeated after an interruption. An unreadable record stays in `source`. */
async function moveRecords(source, target) {
    for (const batchIds of chunk([...source.summariesById.getValue().keys()], MOVE_BATCH_SIZE)) {
        const records = (await source.readRecords(batchIds)).filter(Boolean);
        const ids = records.map(({id}) => id);
        await target.updateRecords(ids, (record, index) => record ?? records[index]);
        await source.removeRecords(ids.filter((id) => !target.unsavedIds.getValue().includes(id)));
    }
}

/**
 * Creates the repository that holds one record store per namespace. Screens use the active one.
 *
 * @param {object} dependencies
 * @param {import('core/ports/storage').KeyValueStorage} dependencies.storage
 * @param {ReturnType<typeof import('./rulesRepository').createRulesRepository>} dependencies.rules
 * @param {import('core/sync/records').Environment} dependencies.environment
 */
export function createRecordRepository({storage, rules, environment}) {
    const summarizer = createRecordSummarizer(rules);
    const storesByNamespace = new Map();
    const activeStore = createObservable(null);
    let pendingMove = null;

    async function openStore(namespace) {
        if (!storesByNamespace.has(namespace)) {
            storesByNamespace.set(namespace, createRecordStore({storage, namespace, summarizer, environment}));
        }
        const store = storesByNamespace.get(namespace);
        await Promise.all([store.loadSummaries(), store.loadSyncState()]);
        return store;
    }

    async function moveAnonymousRecords(store) {
        try {
            await moveRecords(await openStore(ANONYMOUS_NAMESPACE), store);
        } catch (error) {
            // The remaining records stay in the anonymous namespace, and the next launch moves them.
            console.warn('moveAnonymousRecords failed', error);
        }
    }

    async function activateNamespace(namespace) {
        const store = await openStore(namespace);
        pendingMove = namespace === ANONYMOUS_NAMESPACE ? null : moveAnonymousRecords(store);
        activeStore.setValue(store);
        await pendingMove;
    }

    async function eraseNamespaces() {
        await Promise.all([...storesByNamespace.values()].map((store) => store.closeStore()));
        try {
            await removeNamespaces(storage);
        } finally {
            storesByNamespace.clear();
            await activateNamespace(ANONYMOUS_NAMESPACE);
        }
    }

    rules.manifest.subscribe(() => activeStore.getValue()?.loadSummaries());

    return {
        activeStore,
        /** Resolves with a namespace's store once its summaries are loaded. */
        openStore,
        /** For a user's namespace, it also moves the anonymous records into it. */
        activateNamespace,
        /** Resolves once the active store has the anonymous records. */
        waitForMove: async () => pendingMove,
        /** Erases every namespace from the device, and activates an empty anonymous one. */
        eraseNamespaces,
    };
}
