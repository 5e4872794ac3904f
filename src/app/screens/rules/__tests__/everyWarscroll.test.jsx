import {render, screen} from '@testing-library/react-native';
import fs from 'node:fs';
import {SheetHost} from 'app/components';
import {createServices} from 'app/composition/createServices';
import {QueryProvider} from 'app/providers/QueryProvider';
import {ServicesContext} from 'app/providers/ServicesContext';
import {advanceTime} from 'dev/testing/renderApp';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {createTestPorts} from 'dev/testing/testPorts';
import {WarscrollScreen} from '../warscroll/WarscrollScreen';

/** The corpus tests set `SNAPSHOT_FILE` to run this file on the community data. */
const {SNAPSHOT_FILE} = process.env;
const snapshot = SNAPSHOT_FILE ? JSON.parse(fs.readFileSync(SNAPSHOT_FILE, 'utf8')) : SAMPLE_SNAPSHOT;
const services = createServices(
    createTestPorts(async (config) => ({status: 200, data: snapshot, headers: {}, config})),
);

const RAW_VALUE_PATTERN = /\*\*|\^\^|\bundefined\b|\bnull\b|NaN|\[object/;
const SHARED_GROUP = {
    id: snapshot.factions[0].id,
    name: 'no faction',
    warscrolls: snapshot.sharedWarscrolls.filter(({factionId}) => factionId === null),
};

function Providers({children}) {
    return (
        <ServicesContext value={services}>
            <QueryProvider>
                <SheetHost>{children}</SheetHost>
            </QueryProvider>
        </ServicesContext>
    );
}

function collectText(node) {
    return typeof node === 'string' ? node : (node.children ?? []).map(collectText).join(' ');
}

beforeAll(async () => {
    await services.rules.loadManifest();
    await services.rules.updateSnapshot();
});

test.each([...snapshot.factions, SHARED_GROUP])('every warscroll of $name renders', async ({id, warscrolls}) => {
    const createScreen = (warscroll) => (
        <WarscrollScreen link={{type: 'warscroll', factionId: id, warscrollId: warscroll.id}} />
    );
    render(createScreen(warscrolls[0]), {wrapper: Providers});
    await advanceTime();

    for (const warscroll of warscrolls) {
        screen.rerender(createScreen(warscroll));
        const text = collectText(screen.toJSON());
        const expectedNames = [
            ...warscroll.weapons.map(({name}) => name),
            ...warscroll.abilities.map(({title}) => title),
        ];

        expect(expectedNames.filter((name) => !text.includes(name))).toEqual([]);
        expect(text).not.toMatch(RAW_VALUE_PATTERN);
    }
});
