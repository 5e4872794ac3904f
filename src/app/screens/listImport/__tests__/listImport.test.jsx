import {act, screen} from '@testing-library/react-native';
import {strToU8} from 'fflate';
import {createListLink} from 'core/listFormats';
import {createFakeEnvironment} from 'dev/environment.fake';
import {createSeedGame} from 'dev/seed/games';
import {LISTBOT_TEXT, MISSPELLED_TEXT, PLAIN_TEXT} from 'dev/seed/importSamples';
import {importText} from 'dev/testing/listImport';
import {advanceTime, enterText, pressControl, renderApp} from 'dev/testing/renderApp';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {createTestPorts} from 'dev/testing/testPorts';

const GAME_RECORD = {
    kind: 'game',
    body: createSeedGame(SAMPLE_SNAPSHOT, createFakeEnvironment(), {
        round: 1,
        opponentName: 'Sam',
        opponentFactionId: 'mosstusk-clans',
    }),
};

async function readBodies({records}, kind) {
    const store = records.activeStore.getValue();
    const ids = store.getSummaries(kind).map(({id}) => id);
    return (await store.readRecords(ids)).map(({body}) => body);
}

async function openImport() {
    const services = await renderApp({isPremium: true});
    await pressControl('Import a list');
    return services;
}

async function submitText(text) {
    await enterText('List text', text);
    await pressControl('Preview import');
}

async function previewText(text) {
    const services = await openImport();
    await submitText(text);
    return services;
}

async function saveList(services) {
    await pressControl(/^Save list/);
    return (await readBodies(services, 'list'))[0];
}

function launchWithLink(link, options) {
    const ports = createTestPorts();
    ports.links.receiveUrl(link);
    return renderApp({ports, isPremium: true, ...options});
}

describe('the import screen', () => {
    test('a free player gets the paywall', async () => {
        await renderApp();
        await pressControl('Import a list');

        expect(screen.getByText('Warhost Premium')).toBeVisible();
    });

    test('the example previews with nothing unmatched', async () => {
        await openImport();
        await pressControl('Try an example');
        await pressControl('Preview import');

        expect(screen.getByLabelText('0 unmatched')).toBeVisible();
    });

    test('Paste says so when the clipboard is empty', async () => {
        await openImport();
        await pressControl('Paste');

        expect(screen.getByText('There’s no text on the clipboard')).toBeVisible();
    });

    test('a picked file is previewed under its name', async () => {
        const {filePicker} = await openImport();
        filePicker.file = {name: 'army.txt', bytes: strToU8(PLAIN_TEXT)};
        await pressControl('Choose file');

        expect(screen.getByText('Highbeacon Wardens · from army.txt')).toBeVisible();
    });

    test('an oversized file is refused with its size', async () => {
        const {filePicker} = await openImport();
        filePicker.file = {name: 'army.txt', bytes: new Uint8Array(340 * 1024)};
        await pressControl('Choose file');

        expect(screen.getByText('It’s 340 KB. Lists can be up to 200 KB.')).toBeVisible();
    });

    test('a file that the phone cannot read is reported', async () => {
        const {filePicker} = await openImport();
        jest.spyOn(filePicker, 'pickFile').mockRejectedValue(new Error('keepLocalCopy failed'));
        await pressControl('Choose file');

        expect(screen.getByText('That file couldn’t be opened')).toBeVisible();
    });

    test('a faction that the rules lack is named', async () => {
        await previewText('Moon Elves\nStar Prince (200 points)');

        expect(screen.getByText('“Moon Elves” isn’t in the loaded rules')).toBeVisible();
    });

    test('the player chooses the faction when two fit', async () => {
        const services = await previewText('Lampwright (120)\nBrine Witch (140)');
        await pressControl(/Gloamtide/, 'radio');

        expect((await saveList(services)).units).toMatchObject([{name: 'Brine Witch'}]);
    });

    test('closing asks before typed text is discarded', async () => {
        await openImport();
        await enterText('List text', 'Highbeacon Wardens');
        await pressControl('Close');

        expect(screen.getByText('Discard this text?')).toBeVisible();
    });
});

describe('the preview', () => {
    test('saves nothing by itself', async () => {
        const services = await previewText(PLAIN_TEXT);

        expect(await readBodies(services, 'list')).toEqual([]);
    });

    test('Back returns to the same text', async () => {
        await previewText(PLAIN_TEXT);
        await pressControl('Back');

        expect(screen.getByLabelText('List text').props.value).toBe(PLAIN_TEXT);
    });

    test('saving opens the list in the editor', async () => {
        await saveList(await previewText(PLAIN_TEXT));

        expect(screen.getByRole('button', {name: 'Share list'})).toBeVisible();
    });

    test('one tap accepts a suggestion', async () => {
        const services = await previewText(MISSPELLED_TEXT);
        await pressControl('Use suggestion');

        expect((await saveList(services)).units.at(-1).name).toBe('Lantern Knights');
    });

    test('a line without a suggestion can be given a unit, which keeps its bullets', async () => {
        const services = await previewText(PLAIN_TEXT.replace('Marchland Arbalests', 'Moon Archers'));
        await pressControl('Choose unit');
        await pressControl(/^Beacon Spears/);

        expect((await saveList(services)).units[3]).toMatchObject({name: 'Beacon Spears', role: 'member', size: 20});
    });

    test('a misspelled lore can be corrected', async () => {
        const services = await previewText(PLAIN_TEXT.replace('the Lens', 'the Lense'));
        await pressControl('Use Lore of the Lens');

        expect((await saveList(services)).optionIdsByKind.spellLore).toBe('lore-of-the-lens');
    });

    test('a wrong faction line can be overruled', async () => {
        const services = await previewText('Mosstusk Clans\nBrine Witch (140)');
        await pressControl('Change faction');
        await pressControl(/Gloamtide/, 'radio');

        expect((await saveList(services)).factionId).toBe('gloamtide-court');
    });

    test('a printed cost that has changed is shown beside the current one', async () => {
        await previewText(PLAIN_TEXT.replace('Lantern Knights (210)', 'Lantern Knights (190)'));

        expect(screen.getByLabelText('210 points, printed as 190')).toBeVisible();
    });

    test('"Arrange regiments" leaves no unit of a flat list unassigned', async () => {
        const services = await previewText(MISSPELLED_TEXT);
        await pressControl('Arrange regiments');

        expect((await saveList(services)).units.map(({role}) => role)).toEqual([
            'leader',
            'leader',
            'member',
            'member',
        ]);
    });

    test('the list can be renamed', async () => {
        const services = await previewText(PLAIN_TEXT);
        await pressControl('Rename list');
        await enterText('List name', 'Day Watch');
        await pressControl('Done');

        expect((await saveList(services)).name).toBe('Day Watch');
    });

    test('the second of two lists can be saved', async () => {
        const services = await previewText(`${PLAIN_TEXT}\n${LISTBOT_TEXT}`);
        await pressControl('Next list');

        expect((await saveList(services)).pointsLimit).toBe(1000);
    });
});

describe('a link', () => {
    const link = createListLink(importText(PLAIN_TEXT));

    test('that launches the app opens the preview', async () => {
        await launchWithLink(link);

        expect(screen.getByText('Highbeacon Wardens · from a link')).toBeVisible();
    });

    test('that replaces another link’s preview does not inherit its choices', async () => {
        const {links} = await launchWithLink(link);
        await pressControl('Rename list');
        await enterText('List name', 'Renamed');
        await pressControl('Done');

        act(() => links.receiveUrl(createListLink(importText(PLAIN_TEXT.replace('Night', 'Day')))));
        await advanceTime();

        expect(screen.getByText('Day Watch')).toBeVisible();
    });

    test('that is damaged offers the text import', async () => {
        await launchWithLink(link.slice(0, -10));
        await pressControl('Import as text');

        expect(screen.getByLabelText('List text')).toBeVisible();
    });

    test('that is scanned mid-game can become the opponent’s list', async () => {
        const services = await launchWithLink(link, {records: [GAME_RECORD]});
        await pressControl('Use as opponent’s list');
        await pressControl(/^Current game against Sam/);

        expect(await readBodies(services, 'game')).toMatchObject([
            {opponentFactionId: 'highbeacon-wardens', opponentList: {name: 'Night Watch'}},
        ]);
    });
});

describe('the opponent’s list', () => {
    async function importTheirList() {
        await pressControl(/^Their list/);
        await pressControl(/^Paste text/);
        await submitText(PLAIN_TEXT);
        await pressControl('Use as opponent’s list');
    }

    test('starts a new game when none is in progress', async () => {
        await previewText(PLAIN_TEXT);
        await pressControl('Use as opponent’s list');

        expect(screen.getByRole('button', {name: /^Their list.*Night Watch/})).toBeVisible();
    });

    test('returns to New game with what was typed there', async () => {
        await renderApp({isPremium: true});
        await pressControl('Start a game');
        await enterText(/^Opponent/, 'Sam');
        await importTheirList();

        expect(screen.getByRole('button', {name: /^Their list.*Night Watch/})).toBeVisible();
        expect(screen.getByDisplayValue('Sam')).toBeVisible();
    });

    test('is stored in a game in progress, not among the player’s lists', async () => {
        const services = await renderApp({isPremium: true, records: [GAME_RECORD]});
        await pressControl(/^Round 1/);
        await pressControl(/^Edit set-up/);
        await importTheirList();

        expect([await readBodies(services, 'game'), await readBodies(services, 'list')]).toMatchObject([
            [{opponentList: {name: 'Night Watch'}}],
            [],
        ]);
        expect(screen.getByRole('button', {name: /^Their list.*Night Watch/})).toBeVisible();
    });
});
