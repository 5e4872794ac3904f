import {deflateSync} from 'fflate';
import {fromUint8Array} from 'js-base64';
import cloneDeep from 'lodash/cloneDeep.js';
import {resolveList} from 'core/armyLists';
import {createListLink, formatListSummary, formatListText} from 'core/listFormats';
import {PLAIN_TEXT} from 'dev/seed/importSamples';
import {getListContent} from 'dev/testing/listContent';
import {importText} from 'dev/testing/listImport';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';

const resolvedList = importText(PLAIN_TEXT);

describe('text export', () => {
    test('is the official plain layout with Warhost’s footer', () => {
        const [expectedBody] = PLAIN_TEXT.split('Created with');

        expect(formatListText(resolvedList).split('Created with Warhost')[0]).toBe(expectedBody);
    });

    test('prints model counts once the faction has left the rules', () => {
        expect(formatListText(resolveList(resolvedList.list, null))).toContain('\n10 x Bastion Guard (380)\n');
    });

    test('leaves out the list’s and the units’ notes', () => {
        const {list, factionRules} = resolvedList;
        const annotatedList = {...list, notes: 'secret', units: list.units.map((unit) => ({...unit, notes: 'secret'}))};

        expect(formatListText(resolveList(annotatedList, factionRules))).not.toContain('secret');
    });

    test('uses the saved names and points when the rules lack the faction', () => {
        expect(formatListText(resolveList(resolvedList.list, null))).toContain('Beacon Marshal (140)');
    });

    test('the summary has one line per regiment', () => {
        expect(formatListSummary(resolvedList).split('\n')).toEqual([
            'Night Watch',
            'Highbeacon Wardens · Sallying Host · 1510/2000 pts · 4 drops',
            '• Beacon Marshal (general) + Bastion Guard (reinforced)',
            '• Lampwright + Marchland Arbalests (reinforced)',
            '• The Toll Takers (Regiment of Renown)',
            '• Auxiliaries: Lantern Knights',
            'Cards: Break the Line, The Long March',
        ]);
    });

    test('a pasted summary is recognised as one', () => {
        expect(() => importText(formatListSummary(resolvedList))).toThrow(expect.objectContaining({code: 'summary'}));
    });
});

describe('a list link', () => {
    const link = createListLink(resolvedList);

    function importOnEditedRules(editFaction) {
        const snapshot = cloneDeep(SAMPLE_SNAPSHOT);
        editFaction(snapshot.factions.find(({id}) => id === 'highbeacon-wardens'));
        return importText(link, {snapshot});
    }

    function findGuard({armies}) {
        return armies[0].units.find(({id}) => id === 'unit-bastion-guard');
    }

    test('that version 1 wrote stays readable', () => {
        const printedLink =
            'warhost://list/1/TVC9aoMxDHyV8s0qSCfZlt6gU9cOJkOahqZLCm3en1wcApHB-HT6ufP0CvVAZsnc3n--T5eXj_3lcNpkeyP6PO4Pv2em_r6O5_9NHA09PM2enxsU_RVjE2umAlUVlTlVnNMdSPSdTBMLs4hoMEIXUorwoUQh5qOiu45bbRNkr2xckAu611Cka-2Ip6MUiBFrBxNoWtW8AFnDYdVS0wYh49ZSzQblpFAIpSjvCTOqi9TBkltZWWvJ0-iAXjyXldWvoTnKsq-R7M3R-HeUdZ-IR-mddDj6sM4kGfRnltKgYTkEQqtc9OAYVw';

        expect(getListContent(importText(printedLink))).toEqual(getListContent(resolvedList));
    });

    test('is found inside a chat message', () => {
        expect(importText(`My list: <${link}>. See you there!`).list.name).toBe('Night Watch');
    });

    test('opens on rules whose units are in another order', () => {
        const result = importOnEditedRules((faction) => faction.armies[0].units.reverse());

        expect(getListContent(result)).toEqual(getListContent(resolvedList));
    });

    test('gives the sender’s points beside the reader’s', () => {
        const result = importOnEditedRules((faction) => Object.assign(findGuard(faction), {points: 200}));

        expect(result).toMatchObject({printedPoints: 1510, totalPoints: 1530});
    });

    test.each([
        ['lack', {id: 'unit-other'}],
        ['give to another warscroll', {warscrollId: 'beacon-spears'}],
    ])('reports a unit whose id the reader’s rules %s', (description, fields) => {
        const {units, unmatchedLines} = importOnEditedRules((faction) => Object.assign(findGuard(faction), fields));

        expect([units.length, unmatchedLines]).toMatchObject([4, [{text: 'A 380-point unit in a regiment'}]]);
    });

    test('names a faction that the reader’s rules lack', () => {
        expect(() => importOnEditedRules((faction) => Object.assign(faction, {id: 'other'}))).toThrow(
            expect.objectContaining({code: 'unknownFaction', details: {factionName: 'Highbeacon Wardens'}}),
        );
    });

    test.each([
        ['is cut off', 'damagedLink', link.slice(0, -20)],
        ['has no content', 'damagedLink', 'warhost://list/'],
        [
            'inflates past the limit',
            'damagedLink',
            `warhost://list/1/${fromUint8Array(deflateSync(new Uint8Array(2e6).fill(32)), true)}`,
        ],
        ['has a later version', 'newerLink', link.replace('/1/', '/2/')],
    ])('that %s is refused with %s', (description, code, text) => {
        expect(() => importText(text)).toThrow(expect.objectContaining({code}));
    });
});
