import fc from 'fast-check';
import {getSampleRules} from 'dev/testing/sampleRules';
import {listAcceptingLeaders, summarizeRegimentOptions} from '../index.js';

const rules = getSampleRules('highbeacon-wardens');
const army = rules.armiesById.get('highbeacon-wardens');
const HERO_IDS = army.units.filter((unit) => unit.regimentOptions).map(({id}) => id);
const NON_HERO_IDS = army.units.filter((unit) => !unit.regimentOptions).map(({id}) => id);

function listLabels(allowedUnitIds, limits = []) {
    return summarizeRegimentOptions(rules, army, {allowedUnitIds, limits}).map((group) => group.label);
}

test('names every non-hero by the faction keyword', () => {
    expect(listLabels(NON_HERO_IDS)).toEqual(['Any Highbeacon Wardens']);
});

test('uses a keyword when every unit that has it is allowed', () => {
    expect(listLabels(['unit-lantern-knights', 'unit-signal-outriders'])).toEqual(['Any Cavalry']);
});

test('uses names when a keyword would include a unit that is not allowed', () => {
    expect(listLabels(['unit-beacon-spears', 'unit-bastion-guard'])).toEqual(['Any Beacon Spears or Bastion Guard']);
});

test('says "other" when a limited unit has the keyword too', () => {
    expect(listLabels(NON_HERO_IDS, [{max: 1, unitIds: ['unit-sunlens-engine']}])).toEqual([
        '0–1 Sunlens Engine',
        'Any other Highbeacon Wardens',
    ]);
});

test('counts alternatives that are too many to name', () => {
    expect(listLabels(HERO_IDS, [{max: 1, unitIds: HERO_IDS}])).toEqual(['0–1 of 6 heroes']);
});

test('the groups hold exactly the allowed units', () => {
    const unitIdSubsets = fc.subarray(army.units.map(({id}) => id));

    fc.assert(
        fc.property(unitIdSubsets, unitIdSubsets, (allowedUnitIds, unitIds) => {
            const groups = summarizeRegimentOptions(rules, army, {allowedUnitIds, limits: [{max: 1, unitIds}]});

            expect(new Set(groups.flatMap((group) => group.units.map(({id}) => id)))).toEqual(new Set(allowedUnitIds));
        }),
    );
});

test('only its own leader accepts a companion', () => {
    const court = getSampleRules('gloamtide-court').armiesById.get('gloamtide-court');

    expect(listAcceptingLeaders(court, 'unit-the-pale-handmaidens').map(({id}) => id)).toEqual(['unit-queen-maren']);
});
