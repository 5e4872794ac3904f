import {fireEvent, screen, within} from '@testing-library/react-native';
import {createSetup} from 'core/damage';
import {createFakeEnvironment} from 'dev/environment.fake';
import {createSeedList} from 'dev/seed/lists';
import {advanceTime, enterText, pressControl, renderApp} from 'dev/testing/renderApp';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';

const FACTION_ID = 'highbeacon-wardens';
const KNIGHTS = {factionId: FACTION_ID, warscrollId: 'lantern-knights'};
const SPEARS = {factionId: FACTION_ID, warscrollId: 'beacon-spears'};

async function openCalculator(request, records) {
    await renderApp({records, preferences: request && {calculatorSetup: createSetup(request)}});
    await pressControl('Calculator', 'tab');
}

async function typeValue(stepperName, text, fieldLabel = 'Number or dice') {
    await pressControl(new RegExp(`^${stepperName}:`));
    await enterText(fieldLabel, text);
    await pressControl('Done');
}

async function selectSource(sideTitle, source) {
    fireEvent.press(within(screen.getByLabelText(`${sideTitle} source`)).getByRole('radio', {name: source}));
    await advanceTime();
}

function getMeanDamage() {
    return parseFloat(screen.getByLabelText(/^[\d.]+ mean damage/).props['aria-label']);
}

describe('manual entry', () => {
    test('acceptance check 7: 10 attacks, 3+, 4+, rend 1, damage 1 against a 4+ save show 2.22', async () => {
        const setup = createSetup();
        const manualWeapons = [{modelCount: 1, attacks: '3', hit: 5, wound: 2, rend: 0, damage: 'D3', crit: null}];
        const target = {...setup.target, manualProfile: {...setup.target.manualProfile, save: 3}};
        await renderApp({
            preferences: {calculatorSetup: {...setup, attackers: [{...setup.attackers[0], manualWeapons}], target}},
        });
        await pressControl('Calculator', 'tab');

        await typeValue('Attacks', '10');
        await typeValue('Hit', '3', 'Hit');
        await typeValue('Wound', '4', 'Wound');
        await pressControl('Increase Rend');
        await typeValue('Damage', '1');
        await pressControl('Increase Target save');

        expect(getMeanDamage()).toBe(2.22);
    });

    test('the first run shows a result', async () => {
        await openCalculator();

        expect(screen.getByLabelText('2.2 models slain')).toBeOnTheScreen();
    });

    test('both counts of models slain appear when they differ', async () => {
        await openCalculator();

        await pressControl('Increase Damage');

        expect(screen.getByLabelText('2.2 slain, no carry-over')).toBeOnTheScreen();
        expect(screen.getByLabelText('4.4 slain, tabletop')).toBeOnTheScreen();
    });

    test('a malformed dice expression is explained', async () => {
        await openCalculator();

        await typeValue('Damage', '2D');

        expect(screen.getByText('Enter a whole number, or dice such as D3, 2D6 or D6+1')).toBeOnTheScreen();
    });

    test('more than 1,000 attacks in total are refused', async () => {
        await openCalculator();

        await typeValue('Attacks', '600');
        await pressControl('Increase Models');

        expect(screen.getByText('Too many attacks')).toBeOnTheScreen();
    });

    test('a second weapon adds its damage', async () => {
        await openCalculator();

        await pressControl('Add weapon');

        expect(getMeanDamage()).toBe(2.44);
    });

    test('the inputs survive a change of tab', async () => {
        await openCalculator();
        await typeValue('Damage', 'd3');

        await pressControl('Lists', 'tab');
        await pressControl('Calculator', 'tab');

        expect(getMeanDamage()).toBe(4.44);
    });

    test('a reset can be undone', async () => {
        await openCalculator();
        await pressControl('Increase Damage');
        await pressControl('Reset calculator');
        expect(getMeanDamage()).toBe(2.22);

        await pressControl('Undo');

        expect(getMeanDamage()).toBe(4.44);
    });
});

describe('modifiers', () => {
    test.each([
        ['+1 hit', 2.78],
        ['−1 hit', 1.67],
        ['Crit (Mortal)', 3.33],
        ['All-out Defence', 1.67],
    ])('the chip %s gives a mean damage of %d', async (label, expected) => {
        await openCalculator();

        await pressControl(label, 'checkbox');

        expect(getMeanDamage()).toBe(expected);
    });

    test('a modifier from the sheet gets a chip', async () => {
        await openCalculator();

        await pressControl('More…');
        await pressControl('Decrease Wound penalty');
        await pressControl('Done');

        expect(screen.getByRole('checkbox', {name: '−1 wound'})).toBeChecked();
    });
});

test('a screen reader steps through the chance of at least each total', async () => {
    await openCalculator();

    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {nativeEvent: {actionName: 'increment'}});

    expect(screen.getByText('92% chance of at least 1 damage')).toBeOnTheScreen();
});

describe('warscrolls', () => {
    test('an attacker is picked from a faction', async () => {
        await openCalculator();

        await selectSource('Attacker', 'Warscroll');
        await pressControl('Highbeacon Wardens');
        await pressControl(/^Beacon Spears/);

        expect(screen.getByRole('button', {name: /^Change attacker: Beacon Spears ×10/})).toBeOnTheScreen();
    });

    test('a target is found by search', async () => {
        await openCalculator();

        await selectSource('Target', 'Warscroll');
        await enterText('Search all warscrolls', 'leviathan');
        await pressControl(/^Carrion Leviathan/);

        expect(screen.getByRole('button', {name: /^Change target: Carrion Leviathan.*Ward 6\+/})).toBeOnTheScreen();
    });

    test('a unit from a saved list keeps its weapon options', async () => {
        await openCalculator({}, [
            {kind: 'list', body: createSeedList(SAMPLE_SNAPSHOT, createFakeEnvironment(), FACTION_ID)},
        ]);

        await selectSource('Attacker', 'Warscroll');
        await pressControl('Your lists', 'radio');
        await pressControl(/^The Long Vigil/);
        await pressControl(/^Bastion Guard ×10/);

        expect(screen.getByRole('checkbox', {name: /^Gatebreaker Hammer/})).toHaveTextContent(/×2$/);
    });

    test('reinforcement doubles the models and the points', async () => {
        await openCalculator({attacker: SPEARS});

        await pressControl('Reinforced', 'checkbox');

        expect(screen.getByRole('button', {name: /^Change attacker: Beacon Spears ×20, 220 pts/})).toBeOnTheScreen();
    });

    test('a weapon can be left out', async () => {
        await openCalculator({attacker: KNIGHTS});
        const unitMeanDamage = getMeanDamage();

        await pressControl(/Companion/, 'checkbox');

        expect(getMeanDamage()).toBeLessThan(unitMeanDamage);
    });

    test('a target’s losses lower the damage that destroys it', async () => {
        await openCalculator({target: SPEARS});

        await pressControl('Losses');
        await pressControl('Decrease Models left');
        await pressControl('Done');

        expect(screen.getByText('9+ damage destroys Beacon Spears')).toBeOnTheScreen();
    });

    test('a manual target offers the keyword of an Anti-X weapon', async () => {
        await openCalculator({attacker: {factionId: 'cinderpact-reavers', warscrollId: 'furnace-colossus'}});

        await pressControl(/^Monster/, 'switch');

        expect(screen.getByLabelText(/^Rend \d, was \d$/)).toBeOnTheScreen();
    });

    test('a weapon without numbers counts once they are entered', async () => {
        await openCalculator({attacker: {factionId: FACTION_ID, warscrollId: 'sunlens-engine'}, isRanged: true});
        expect(screen.getByText('This weapon needs its numbers')).toBeOnTheScreen();

        await pressControl('Enter');
        await pressControl('Use these numbers');

        expect(getMeanDamage()).toBeGreaterThan(0);
    });

    test('attacker and target can be swapped', async () => {
        await openCalculator({attacker: KNIGHTS, target: SPEARS});

        await pressControl('Swap attacker and target');

        expect(screen.getByRole('button', {name: /^Change attacker: Beacon Spears/})).toBeOnTheScreen();
        expect(screen.getByRole('button', {name: /^Change target: Lantern Knights/})).toBeOnTheScreen();
    });

    test.each([{warscrollId: 'removed'}, {factionId: 'removed'}])(
        'a remembered unit with %j is reported',
        async (ids) => {
            await openCalculator({attacker: {...KNIGHTS, ...ids}});

            expect(screen.getByText('This unit is no longer in the rules data')).toBeOnTheScreen();
        },
    );
});

describe('a comparison', () => {
    async function compareWithCritMortal() {
        await openCalculator();
        await pressControl(/^Compare two attackers/);
        await pressControl('Crit (Mortal)', 'checkbox');
    }

    test('shows both attackers against each save', async () => {
        await compareWithCritMortal();

        expect(screen.getByLabelText('Save 4+: 2.22 and 3.33')).toBeOnTheScreen();
    });

    test('ends with the selected attacker', async () => {
        await compareWithCritMortal();

        await pressControl('Keep only B');

        expect(screen.getByLabelText('Save 4+: 3.33')).toBeOnTheScreen();
    });
});
