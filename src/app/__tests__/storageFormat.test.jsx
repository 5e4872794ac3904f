import {screen} from '@testing-library/react-native';
import {createPickedPhoto} from 'dev/photos.fake';
import {pressControl, renderApp} from 'dev/testing/renderApp';
import {createTestPorts} from 'dev/testing/testPorts';
// Frozen: players' devices hold these values. When a test fails, add a migration and leave the fixture unchanged.
import FORMAT_1_VALUES from './fixtures/storageFormat1.json';

const PHOTO_ID = listFixtureKeys('photoOutcomes/')[0].split('/')[1];

function listFixtureKeys(keyPart) {
    return Object.keys(FORMAT_1_VALUES).filter((key) => key.includes(keyPart));
}

describe('a device with storage format 1', () => {
    let ports;

    async function openTab(tabName) {
        await renderApp({ports});
        await pressControl('Leave the tracker');
        await pressControl(tabName, 'tab');
    }

    beforeEach(async () => {
        ports = createTestPorts();
        ports.connectivity.setOnline(false);
        ports.billing.setOutcome('fail');
        await ports.storage.setMany(FORMAT_1_VALUES);
        await ports.tokenStorage.setToken('bearer-token');
        await ports.photoFiles.savePhoto(PHOTO_ID, createPickedPhoto(Uint8Array.of(0xff, 0xd8, 0xff)).uri);
    });

    test('resumes the open-play game', async () => {
        await renderApp({ports});

        expect(screen.getByRole('button', {name: 'Round 3 of 5'})).toBeOnTheScreen();
        expect(screen.getByRole('button', {name: /^Your score: 18\b/})).toBeOnTheScreen();
        expect(screen.getByRole('button', {name: /^Their score: 8\b/})).toBeOnTheScreen();
    });

    test('opens the list with its units and options', async () => {
        await openTab('Lists');

        await pressControl(/^The Long Vigil/);

        expect(screen.getByText('Ysolde Varr, the Last Light')).toBeOnTheScreen();
        expect(screen.getByText('2 × Gatebreaker Hammer')).toBeOnTheScreen();
        expect(screen.getByText('Shieldwall Garrison')).toBeOnTheScreen();
    });

    test('opens the report of the season game', async () => {
        await openTab('Games');

        await pressControl(/Gloamtide Court.*64–68/);

        expect(screen.getByRole('heading', {name: /Defeat/i})).toBeOnTheScreen();
    });

    test('opens the collection item with its photo', async () => {
        await openTab('More');
        await pressControl(/^Collection/);

        await pressControl('Beacon Spears, 10 miniatures, Primed');

        expect(screen.getByLabelText('Photo of Beacon Spears')).toBeOnTheScreen();
    });

    test.each([
        ['the session', 'More', 'general@example.com'],
        ['the unsent change', 'More', 'Offline · 1 change waiting'],
        ['the subscription', 'More', 'Active until 9 Feb 2027'],
        ['the settings', 'More', 'Large'],
        ['the calculator’s inputs', 'Calculator', /^Bastion Guard ×/],
    ])('keeps %s', async (description, tabName, expectedText) => {
        await openTab(tabName);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test('keeps the bookmark', async () => {
        await openTab('Rules');

        await pressControl('Bookmarks');

        expect(screen.getByText('Lantern Knights')).toBeOnTheScreen();
    });

    test('summarises every record again without changing it', async () => {
        await ports.storage.removeMany(listFixtureKeys('/summaries/'));

        const {records} = await renderApp({ports});

        expect([...records.activeStore.getValue().summariesById.getValue().values()]).toMatchObject([
            {name: 'The Long Vigil', unitCount: 10},
            {status: 'inProgress', me: {score: 18}, opponent: {score: 8}},
            {result: 'loss', me: {score: 64}, opponent: {score: 68}},
            {name: 'Beacon Spears', quantity: 10},
        ]);
        expect(FORMAT_1_VALUES).toMatchObject(await ports.storage.getMany(listFixtureKeys('/records/')));
    });
});
