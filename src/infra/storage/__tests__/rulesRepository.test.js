import {createFakeStorage} from 'dev/storage.fake';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {createRulesRepository} from '../rulesRepository';

const PUBLISHED_SNAPSHOT = {...SAMPLE_SNAPSHOT, version: 'published', isSample: false};
const [FACTION] = SAMPLE_SNAPSHOT.factions;

let storage;
let apiClient;

async function launchRepository(bundledSnapshot = SAMPLE_SNAPSHOT) {
    const bundledRules = {version: bundledSnapshot.version, loadSnapshot: async () => bundledSnapshot};
    const rules = createRulesRepository({storage, apiClient, bundledRules});
    await rules.loadManifest();
    return rules;
}

async function getVersionAfterRelaunch(bundledSnapshot) {
    return (await launchRepository(bundledSnapshot)).manifest.getValue().version;
}

beforeEach(() => {
    storage = createFakeStorage();
    apiClient = {get: jest.fn().mockResolvedValue({status: 200, data: PUBLISHED_SNAPSHOT})};
});

test('a first launch uses the bundled snapshot', async () => {
    const rules = await launchRepository();

    expect((await rules.loadFactionRules(FACTION.id)).faction).toEqual(FACTION);
});

test('a later launch reads only the manifest', async () => {
    await launchRepository();
    const getItem = jest.spyOn(storage, 'getItem');

    await launchRepository();

    expect(getItem.mock.calls).toEqual([['rulesManifest']]);
});

test('an unknown faction has no rules', async () => {
    expect(await (await launchRepository()).loadFactionRules('unknown')).toBeNull();
});

test('an app update replaces the previous bundled snapshot', async () => {
    await launchRepository();

    expect(await getVersionAfterRelaunch({...SAMPLE_SNAPSHOT, version: 'next-bundle'})).toBe('next-bundle');
});

test('an app update keeps a downloaded snapshot', async () => {
    await (await launchRepository()).updateSnapshot();

    expect(await getVersionAfterRelaunch({...SAMPLE_SNAPSHOT, version: 'next-bundle'})).toBe('published');
});

test('an update sends the stored version as its entity tag', async () => {
    await (await launchRepository()).updateSnapshot();

    expect(apiClient.get.mock.calls[0][1].headers).toEqual({'If-None-Match': `"${SAMPLE_SNAPSHOT.version}"`});
});

test('an update removes the keys of the previous version', async () => {
    await (await launchRepository()).updateSnapshot();

    expect((await storage.getAllKeys()).filter((key) => key.includes(SAMPLE_SNAPSHOT.version))).toEqual([]);
});

test('an interrupted update keeps the previous snapshot', async () => {
    const rules = await launchRepository();
    const {setMany} = storage;
    storage.setMany = jest.fn().mockImplementationOnce(setMany).mockRejectedValue(new Error('killed'));

    await expect(rules.updateSnapshot()).rejects.toThrow('killed');

    expect((await (await launchRepository()).loadFactionRules(FACTION.id)).version).toBe(SAMPLE_SNAPSHOT.version);
});

test.each([
    ['an unknown schemaVersion', {...PUBLISHED_SNAPSHOT, schemaVersion: 99}],
    ['the page of a captive portal', '<html></html>'],
])('a response with %s is ignored', async (description, data) => {
    apiClient.get.mockResolvedValue({status: 200, data});

    await expect((await launchRepository()).updateSnapshot()).rejects.toThrow('schemaVersion');

    expect(await getVersionAfterRelaunch()).toBe(SAMPLE_SNAPSHOT.version);
});

describe('an unreadable part', () => {
    async function readCorruptPart(rules) {
        await storage.setMany({[`rules/${rules.manifest.getValue().version}/${FACTION.id}`]: '{"formatVer'});
        await expect(rules.loadFactionRules(FACTION.id)).rejects.toThrow('unreadable');
    }

    function waitForRepair(rules) {
        return new Promise((resolve) => rules.manifest.subscribe(resolve));
    }

    beforeEach(() => {
        apiClient.get.mockImplementation(async (url, {headers}) =>
            headers['If-None-Match'] === '"published"' ? {status: 304} : {status: 200, data: PUBLISHED_SNAPSHOT},
        );
    });

    test('of the bundled snapshot is restored offline', async () => {
        apiClient.get.mockRejectedValue(new Error('Network Error'));
        const rules = await launchRepository();

        await Promise.all([waitForRepair(rules), readCorruptPart(rules)]);

        expect((await rules.loadFactionRules(FACTION.id)).faction).toEqual(FACTION);
    });

    test('of a downloaded snapshot is downloaded again', async () => {
        const rules = await launchRepository();
        await rules.updateSnapshot();

        await Promise.all([waitForRepair(rules), readCorruptPart(rules)]);

        expect((await rules.loadFactionRules(FACTION.id)).faction).toEqual(FACTION);
    });

    test('found offline is repaired by the next update check', async () => {
        const rules = await launchRepository();
        await rules.updateSnapshot();
        apiClient.get.mockRejectedValueOnce(new Error('Network Error'));
        await readCorruptPart(rules);

        await rules.updateSnapshot();

        expect((await rules.loadFactionRules(FACTION.id)).faction).toEqual(FACTION);
    });
});
