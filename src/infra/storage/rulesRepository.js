import noop from 'lodash/noop.js';
import once from 'lodash/once.js';
import {createFactionRules, SNAPSHOT_SCHEMA_VERSION} from 'core/rules';
import {fetchLatestSnapshot} from 'infra/api/rulesApi';
import {createObservable} from 'core/observable';
import {createTaskQueue} from 'infra/support/taskQueue';
import {createSnapshotStorage, SHARED_PART} from './snapshotStorage';

/**
 * @typedef {object} BundledRules The snapshot inside the app bundle.
 * @property {string} version
 * @property {() => Promise<import('core/ports/apiSchema').RulesSnapshot>} loadSnapshot
 */

/** Reads one snapshot version, parsing each part on first use. */
function createSnapshotReader(snapshotStorage, manifest, onUnreadablePart) {
    const partsByName = new Map();
    const factionRulesById = new Map();

    async function loadPart(partName) {
        if (!partsByName.has(partName)) {
            const part = await snapshotStorage.readPart(manifest.version, partName);
            if (!part) {
                onUnreadablePart(manifest);
                throw new Error(`part "${partName}" of rules version ${manifest.version} is missing or unreadable`);
            }
            partsByName.set(partName, part);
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
    // Once, so that a part which no download supplies causes no loop. Later update checks repeat a failed repair.
    const startRepair = once(() => enqueueTask(updateSnapshot).catch(noop));
    let reader = null;
    let isCorrupt = false;

    function handleUnreadablePart(readerManifest) {
        // A read that began before an update misses the parts that the update removed.
        if (readerManifest === manifest.getValue()) {
            isCorrupt = true;
            startRepair();
        }
    }

    function activateManifest(nextManifest) {
        reader = createSnapshotReader(snapshotStorage, nextManifest, handleUnreadablePart);
        isCorrupt = false;
        manifest.setValue(nextManifest);
    }

    async function installSnapshot(snapshot, {isBundled}) {
        if (snapshot.schemaVersion !== SNAPSHOT_SCHEMA_VERSION) {
            throw new Error(`schemaVersion must be ${SNAPSHOT_SCHEMA_VERSION}, received ${snapshot.schemaVersion}`);
        }
        activateManifest(await snapshotStorage.writeSnapshot(snapshot, {isBundled}));
        await snapshotStorage.removeOtherVersions(snapshot.version);
    }

    async function installBundledSnapshot() {
        await installSnapshot(await bundledRules.loadSnapshot(), {isBundled: true});
    }

    async function loadManifest() {
        const storedManifest = await snapshotStorage.readManifest();
        const isFromPreviousBundle = storedManifest?.isBundled && storedManifest.version !== bundledRules.version;
        if (storedManifest && !isFromPreviousBundle) {
            activateManifest(storedManifest);
        } else {
            await installBundledSnapshot();
        }
    }

    async function updateSnapshot() {
        const {version, isBundled} = manifest.getValue();
        if (isCorrupt && isBundled) {
            await installBundledSnapshot();
        }
        const storedVersion = isCorrupt ? null : version;
        try {
            const snapshot = await fetchLatestSnapshot(apiClient, storedVersion, downloadProgress.setValue);
            if (snapshot !== null && snapshot.version !== storedVersion) {
                await installSnapshot(snapshot, {isBundled: false});
            }
        } finally {
            downloadProgress.setValue(null);
        }
    }

    return {
        /** @type {import('core/observable').Observable<import('core/rules/snapshot').RulesManifest>} */
        manifest,
        /** The fraction received while a new snapshot downloads, and otherwise null. */
        downloadProgress,
        loadManifest,
        /** Adopts whichever version the server publishes, and repairs a corrupt one. A failure rejects. */
        updateSnapshot: () => enqueueTask(updateSnapshot),
        /** Resolves with a snapshot whose `factions` are only the given ones and their dependencies. */
        loadSnapshot: (factionIds) => reader.loadSnapshot(factionIds),
        /** Resolves with null when the snapshot lacks the faction. */
        loadFactionRules: (factionId) => reader.loadFactionRules(factionId),
    };
}
