import {createObservable} from 'infra/support/observable';
import {createRecordStore} from './recordStore';
import {createRecordSummarizer} from './recordSummarizer';

/** Holds the records made while no account is signed in. */
export const ANONYMOUS_NAMESPACE = 'anonymous';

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

    async function openStore(namespace) {
        if (!storesByNamespace.has(namespace)) {
            storesByNamespace.set(namespace, createRecordStore({storage, namespace, summarizer, environment}));
        }
        const store = storesByNamespace.get(namespace);
        await store.loadSummaries();
        return store;
    }

    rules.manifest.subscribe(() => activeStore.getValue()?.loadSummaries());

    return {
        activeStore,
        /** Resolves with a namespace's store once its summaries are loaded. */
        openStore,
        activateNamespace: async (namespace) => activeStore.setValue(await openStore(namespace)),
    };
}
