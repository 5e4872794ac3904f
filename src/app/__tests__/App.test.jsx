import {act, screen} from '@testing-library/react-native';
import {advanceTime, pressControl, renderApp} from 'dev/testing/renderApp';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {createTestPorts} from 'dev/testing/testPorts';

const PUBLISHED_SNAPSHOT = {
    ...SAMPLE_SNAPSHOT,
    version: 'published',
    isSample: false,
    publishedAt: '2026-10-23T00:00:00Z',
};

function createPortsWithPublishedRules() {
    return createTestPorts(async (config) => ({status: 200, data: PUBLISHED_SNAPSHOT, headers: {}, config}));
}

test.each(['Games', 'Rules', 'Calculator', 'More'])('the tab bar opens %s', async (tabName) => {
    await renderApp();

    await pressControl(tabName, 'tab');

    expect(screen.getByRole('heading', {name: tabName})).toBeOnTheScreen();
});

test('a launch downloads the published rules', async () => {
    await renderApp({ports: createPortsWithPublishedRules()});

    expect(screen.getByText('Rules data 2026.10 · 23 Oct 2026')).toBeOnTheScreen();
});

test('a reconnect downloads the published rules', async () => {
    const ports = createPortsWithPublishedRules();
    ports.connectivity.setOnline(false);
    await renderApp({ports});
    expect(screen.getByText(/^Sample rules/)).toBeOnTheScreen();

    act(() => ports.connectivity.setOnline(true));
    await advanceTime();

    expect(screen.getByText('Rules are up to date')).toBeOnTheScreen();
});

test('an offline launch names the date of the cached rules', async () => {
    const ports = createPortsWithPublishedRules();
    await renderApp({ports});
    screen.unmount();
    ports.connectivity.setOnline(false);

    await renderApp({ports});

    expect(screen.getByText('Using data from 23 Oct 2026')).toBeOnTheScreen();
});
