import {screen} from '@testing-library/react-native';
import {buildGameWithLists, damageUnit} from 'dev/testing/companionBuilders';
import {buildGame} from 'dev/testing/gameBuilders';
import {pressControl, renderApp} from 'dev/testing/renderApp';

const GAME_ID = 'game-1';
const game = buildGameWithLists();

function renderArmies(body) {
    return renderApp({
        records: [{id: GAME_ID, kind: 'game', body}],
        preferences: {trackerPositions: [{gameId: GAME_ID, viewName: 'armies'}]},
    });
}

test('undo names the damage that it removed', async () => {
    await renderArmies(game);

    await pressControl('Increase Their Char Riders damage');
    await pressControl('Undo');

    expect(screen.getByText('Undone: Robin · Char Riders, damage 0 to 1')).toBeOnTheScreen();
});

test('removing a model adds its Health as damage', async () => {
    await renderArmies(game);

    await pressControl('Their Char Riders damage: 0');
    await pressControl('Decrease Models left');

    expect(screen.getByLabelText('Damage: 3')).toBeOnTheScreen();
});

test('a destroyed unit is restored to full strength', async () => {
    await renderArmies(damageUnit(game, 'Bastion Guard', Infinity));

    await pressControl('Restore Your Bastion Guard');

    expect(screen.getByLabelText('Your Bastion Guard, 10 of 10 left')).toBeOnTheScreen();
});

test('the docked odds swap direction', async () => {
    await renderArmies(game);
    await pressControl(/^Your Bastion Guard,/, 'checkbox');
    await pressControl(/^Their Char Riders,/, 'checkbox');

    await pressControl('Swap attacker and target');

    expect(screen.getByLabelText(/^Char Riders fighting Bastion Guard: \d/)).toBeOnTheScreen();
});

test('a unit that the rules lack counts slain models', async () => {
    await renderArmies({...game, myList: {...game.myList, factionId: 'removed-faction'}});

    await pressControl('Increase Your Bastion Guard damage');

    expect(screen.getByLabelText('Your Bastion Guard, 9 of 10 left')).toBeOnTheScreen();
});

test('picked units can be reinforced and removed without premium', async () => {
    await renderArmies(buildGame());
    await pressControl('Add their army');
    await pressControl(/^Pick units/);
    await pressControl('Add Cinder Thralls');
    await pressControl('Add Ash Speaker');

    await pressControl('Picked · 2', 'radio');
    await pressControl('Reinforced', 'checkbox');
    await pressControl('Remove Ash Speaker');
    await pressControl('Done');

    expect(screen.getByLabelText(/^Their .* left$/)).toHaveAccessibleName('Their Cinder Thralls, 40 of 40 left');
});

describe('rules that cannot be read', () => {
    async function openViewWithoutRules(viewLabel) {
        const {rules} = await renderApp({records: [{kind: 'game', body: game}]});
        const loadSpy = jest.spyOn(rules, 'loadFactionRules').mockRejectedValue(new Error('storage read failed'));
        await pressControl(viewLabel, 'radio');
        return loadSpy;
    }

    test.each(['Phases', 'Armies'])('are reported in %s', async (viewLabel) => {
        await openViewWithoutRules(viewLabel);

        expect(screen.getByText('The army’s rules couldn’t be read')).toBeOnTheScreen();
    });

    test('load for both sides with one Retry', async () => {
        const loadSpy = await openViewWithoutRules('Armies');
        loadSpy.mockRestore();

        await pressControl('Retry');

        expect(screen.getByText('Char Riders')).toBeOnTheScreen();
    });
});
