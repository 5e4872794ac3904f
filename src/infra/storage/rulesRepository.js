import {createFactionRules, SNAPSHOT_SCHEMA_VERSION} from 'core/rules';
import {fetchLatestSnapshot} from 'infra/api/rulesApi';
import {createObservable} from 'infra/support/observable';
import {createTaskQueue} from 'infra/support/taskQueue';
import {createSnapshotStorage, SHARED_PART} from './snapshotStorage';

/**
 * @typedef {object} BundledRules The snapshot inside the app bundle.
 * @property {string} version
 * @property {() => Promise<import('core/ports/apiSchema').RulesSnapshot>} loadSnapshot
 */

/** Reads one snapshot version, parsing each part on first use. */
function createSnapshotReader(snapshotStorage, manifest) {
    const partsByName = new Map();
    const factionRulesById = new Map();

    async function loadPart(partName) {
        if (!partsByName.has(partName)) {
            partsByName.set(partName, await snapshotStorage.readPart(manifest.version, partName));
        }
        return partsByName.get(partName);
    }

    async function loadSnapshot(factionIds) {
        const requiredIds = manifest.factions
            .filter(({id}) => factionIds.includes(id))
            .flatMap(({id, dependencyFactionIds}) => [id, ...dependencyFactionIds]);
        const [shared, ...factions] = await Promise.all([SHARED_PART, ...new Set(requiredIds)].map(loadPart));
        return {...manifest, ...shared, factions};
    }

    async function loadFactionRules(factionId) {
        if (!factionRulesById.has(factionId)) {
            factionRulesById.set(factionId, createFactionRules(await loadSnapshot([factionId]), factionId));
        }
        return factionRulesById.get(factionId);
    }

    return {loadSnapshot, loadFactionRules};
}

/**
 * Creates the repository of rules data: the cached snapshot, or the bundled one until a download succeeds.
 *
 * @param {object} dependencies
 * @param {import('core/ports/storage').KeyValueStorage} dependencies.storage
 * @param {import('axios').AxiosInstance} dependencies.apiClient
 * @param {BundledRules} dependencies.bundledRules
 */
export function createRulesRepository({storage, apiClient, bundledRules}) {
    const snapshotStorage = createSnapshotStorage(storage);
    const enqueueTask = createTaskQueue();
    const manifest = createObservable(null);
    const downloadProgress = createObservable(null);
    let reader = null;

    function activateManifest(nextManifest) {
        reader = createSnapshotReader(snapshotStorage, nextManifest);
        manifest.setValue(nextManifest);
    }

    async function installSnapshot(snapshot, {isBundled}) {
        if (snapshot.schemaVersion !== SNAPSHOT_SCHEMA_VERSION) {
            throw new Error(`schemaVersion must be ${SNAPSHOT_SCHEMA_VERSION}, received ${snapshot.schemaVersion}`);
        }
        activateManifest(await snapshotStorage.writeSnapshot(snapshot, {isBundled}));
        await snapshotStorage.removeOtherVersions(snapshot.version);
    }

    async function loadManifest() {
        const storedManifest = await snapshotStorage.readManifest();
        const isFromPreviousBundle = storedManifest?.isBundled && storedManifest.version !== bundledRules.version;
        if (storedManifest && !isFromPreviousBundle) {
            activateManifest(storedManifest);
        } else {
            await installSnapshot(await bundledRules.loadSnapshot(), {isBundled: true});
        }
    }

    async function updateSnapshot() {
        const {version} = manifest.getValue();
        try {
            const snapshot = await fetchLatestSnapshot(apiClient, version, downloadProgress.setValue);
            if (snapshot !== null && snapshot.version !== version) {
                await installSnapshot(snapshot, {isBundled: false});
            }
        } finally {
            downloadProgress.setValue(null);
        }
    }

    return {
        /** @type {import('infra/support/observable').Observable<import('core/rules/snapshot').RulesManifest>} */
        manifest,
        /** The fraction received while a new snapshot downloads, and otherwise null. */
        downloadProgress,
        loadManifest,
        /** Adopts whichever version the server publishes. Any failure rejects and keeps the current one. */
        updateSnapshot: () => enqueueTask(updateSnapshot),
        /** Resolves with a snapshot whose `factions` are only the given ones and their dependencies. */
        loadSnapshot: (factionIds) => reader.loadSnapshot(factionIds),
        /** Resolves with null when the snapshot lacks the faction. */
        loadFactionRules: (factionId) => reader.loadFactionRules(factionId),
    };
}
