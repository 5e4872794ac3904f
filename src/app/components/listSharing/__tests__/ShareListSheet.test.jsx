import {act, screen} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {PLAIN_TEXT} from 'dev/seed/importSamples';
import {createMemoryServer} from 'dev/server/memoryServer';
import {importText} from 'dev/testing/listImport';
import {pressControl, renderApp} from 'dev/testing/renderApp';
import {createSignedInPorts} from 'dev/testing/signedInPorts';

const LIST_ID = '11111111-1111-4111-8111-111111111111';
const WEB_LINK = {
    id: 'abc',
    listId: LIST_ID,
    title: 'Night Watch',
    url: 'https://api.warhost.test/shares/abc',
    updatedAt: '2027-01-09T10:00:00Z',
};

async function openShareSheet(ports) {
    const services = await renderApp({
        ports,
        isPremium: true,
        records: [{id: LIST_ID, kind: 'list', body: importText(PLAIN_TEXT).list}],
    });
    await pressControl(/Night Watch/);
    await pressControl('Share list');
    return services;
}

/** Returns signed-in ports whose `/shares` routes read and write the returned `server`. */
async function createSharePorts(shares = []) {
    const ports = await createSignedInPorts(createMemoryServer());
    const {adapter} = ports.apiClient.defaults;
    const server = {shares, isReachable: true};
    ports.apiClient.defaults.adapter = async (config) => {
        if (!config.url.startsWith('/shares')) {
            return adapter(config);
        }
        if (!server.isReachable) {
            throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        }
        if (config.method !== 'get') {
            server.shares = config.method === 'post' ? [{...WEB_LINK, ...JSON.parse(config.data)}] : [];
        }
        return {status: 200, config, data: config.method === 'post' ? server.shares[0] : {shares: server.shares}};
    };
    return {ports, server};
}

async function openWebLink(shares) {
    const {ports, server} = await createSharePorts(shares);
    await openShareSheet(ports);
    await pressControl('Web link', 'radio');
    return {...ports, server};
}

test('Copy text copies the full list', async () => {
    const {clipboard} = await openShareSheet();
    await pressControl('Copy text');

    expect(await clipboard.readText()).toContain("General's Regiment\nBeacon Marshal (140)");
});

test('Share sends the chosen summary to the share sheet', async () => {
    const {shareSheet} = await openShareSheet();
    await pressControl('Summary', 'radio');
    await pressControl('Share');

    expect(shareSheet.sharedItems).toEqual([
        {title: 'Night Watch', text: expect.stringContaining('1510/2000 pts · 4 drops')},
    ]);
});

test('the copied app link imports as the list', async () => {
    const {clipboard} = await openShareSheet();
    await pressControl('Copy app link');

    expect(importText(await clipboard.readText()).totalPoints).toBe(1510);
});

describe('the web link', () => {
    test('asks a signed-out player to sign in', async () => {
        await openShareSheet();
        await pressControl('Web link', 'radio');

        expect(screen.getByText(/^Sign in to give this list a page/)).toBeVisible();
    });

    test('says that it needs a connection', async () => {
        const {connectivity} = await openWebLink();
        act(() => connectivity.setOnline(false));

        expect(screen.getByText(/needs a connection/)).toBeVisible();
    });

    test('is not published until the player asks', async () => {
        const {server} = await openWebLink();

        expect(server.shares).toEqual([]);
    });

    test('can be copied once it is created', async () => {
        const {clipboard} = await openWebLink();
        await pressControl('Create web link');
        await pressControl('Copy link');

        expect(await clipboard.readText()).toBe(WEB_LINK.url);
    });

    test('gets the list’s current text when it is opened again', async () => {
        const {server} = await openWebLink([{...WEB_LINK, text: 'an older list'}]);

        expect(server.shares[0].text).toContain('Night Watch 1510/2000 pts');
    });

    test('can be retried after a failure', async () => {
        const {server} = await openWebLink();
        server.isReachable = false;
        await pressControl('Create web link');
        server.isReachable = true;
        await pressControl('Try again');

        expect(screen.getByLabelText('QR code')).toBeVisible();
    });

    test('stays revoked', async () => {
        const {server} = await openWebLink([WEB_LINK]);
        await pressControl('Revoke');
        await pressControl('Revoke link');

        expect(server.shares).toEqual([]);
    });

    test('is reported as still live when revoking fails', async () => {
        const {server} = await openWebLink([WEB_LINK]);
        server.isReachable = false;
        await pressControl('Revoke');
        await pressControl('Revoke link');

        expect(screen.getByText('The link is still live')).toBeVisible();
    });

    test('can be revoked from More without premium or its list', async () => {
        const {ports, server} = await createSharePorts([WEB_LINK]);
        await renderApp({ports});
        await pressControl('More', 'tab');
        await pressControl(/^Web links/);
        await pressControl('Revoke the link to Night Watch');
        await pressControl('Revoke link');

        expect(server.shares).toEqual([]);
    });
});
