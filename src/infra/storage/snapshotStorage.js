import {SNAPSHOT_SCHEMA_VERSION, splitSnapshot} from 'core/rules';
import {decodeValue, encodeValue, listKeys} from './storedValues';

const MANIFEST_KEY = 'rulesManifest';
const PART_KEY_PREFIX = 'rules/';

/** The name of the part that holds everything outside the manifest and the factions. */
export const SHARED_PART = 'shared';

function getPartKey(version, partName) {
    return `${PART_KEY_PREFIX}${version}/${partName}`;
}

/**
 * Stores a snapshot as one key per faction, one shared key and a manifest.
 *
 * @param {import('core/ports/storage').KeyValueStorage} storage
 */
export function createSnapshotStorage(storage) {
    return {
        async readManifest() {
            const manifest = decodeValue(await storage.getItem(MANIFEST_KEY));
            return manifest?.schemaVersion === SNAPSHOT_SCHEMA_VERSION ? manifest : null;
        },

        /** `partName` is a faction id or `SHARED_PART`. Resolves with null for a missing or unreadable part. */
        async readPart(version, partName) {
            return decodeValue(await storage.getItem(getPartKey(version, partName)));
        },

        /** Writes the manifest last, so that an interruption leaves the previous snapshot in use. */
        async writeSnapshot(snapshot, {isBundled}) {
            const {manifest, shared, factions} = splitSnapshot(snapshot);
            for (const [partName, part] of [
                [SHARED_PART, shared],
                ...factions.map((faction) => [faction.id, faction]),
            ]) {
                await storage.setMany({[getPartKey(snapshot.version, partName)]: encodeValue(part)});
            }
            const storedManifest = {...manifest, isBundled};
            await storage.setMany({[MANIFEST_KEY]: encodeValue(storedManifest)});
            return storedManifest;
        },

        async removeOtherVersions(version) {
            const partKeys = await listKeys(storage, PART_KEY_PREFIX);
            await storage.removeMany(partKeys.filter((key) => !key.startsWith(getPartKey(version, ''))));
        },
    };
}
