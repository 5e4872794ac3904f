import {fireEvent, render, screen} from '@testing-library/react-native';
import {getSampleRules} from 'dev/testing/sampleRules';
import {MatchupCard} from '../MatchupCard';

const FACTION_ID = 'highbeacon-wardens';
const WEAPON = {ranged: false, attacks: '1', hit: 3, wound: 4, rend: 1, damage: '2', abilities: [], defaultCount: 10};

function createCombatant(name, weapons, state) {
    const warscroll = {
        ...getSampleRules(FACTION_ID).warscrollsById.get('beacon-spears'),
        save: 4,
        health: 1,
        hasChampion: false,
        weapons,
    };
    return {id: name, name, factionId: FACTION_ID, warscroll, size: 10, ...state};
}

function renderCard(weapons, targetState) {
    const onOpenOdds = jest.fn();
    render(
        <MatchupCard
            attacker={createCombatant('Spears', weapons)}
            target={createCombatant('Levy', [], targetState)}
            onOpenOdds={onOpenOdds}
        />,
    );
    return onOpenOdds;
}

test('models slain follows the tabletop rule', () => {
    renderCard([WEAPON]);

    expect(screen.getByRole('button')).toHaveAccessibleName(
        'Spears fighting Levy: 4.4 mean damage, 4.4 models slain, 5% to destroy',
    );
});

test('an attacker with only ranged weapons shoots', () => {
    renderCard([{...WEAPON, ranged: true}]);

    expect(screen.getByRole('button')).toHaveAccessibleName(/^Spears shooting Levy: 4.4 mean damage/);
});

test('an attacker without weapons gets a message', () => {
    renderCard([]);

    expect(screen.getByText('These warscrolls give no odds on their own.')).toBeOnTheScreen();
});

test('a tap requests the odds with the target’s losses', () => {
    const onOpenOdds = renderCard([WEAPON], {modelsLeft: 4});

    fireEvent.press(screen.getByRole('button'));

    expect(onOpenOdds.mock.calls).toMatchObject([[{target: {warscrollId: 'beacon-spears', size: 10, modelsLeft: 4}}]]);
});
