import {createFakeEnvironment} from 'dev/environment.fake';
import {buildList} from 'dev/seed/buildList';
import {achieveTactic, addPoints, applySteps, buildGame} from 'dev/testing/gameBuilders';
import {getSampleRules, SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {
    changeRound,
    createGameSetup,
    deriveGameState,
    editGameSetup,
    setCards,
    setOpponentList,
    setSeason,
    setSideFaction,
    setSideList,
    summarizeGame,
} from '../index.js';

const [CURRENT_SEASON, PREVIOUS_SEASON] = SAMPLE_SNAPSHOT.seasons;
const RULES = getSampleRules('mosstusk-clans');
const LIST = buildList(
    RULES,
    {
        regiments: [['tusk-chief', 'rock-chuckers'], ['bog-mumbler']],
        auxiliaries: ['burrlings'],
        cardIds: ['trial-by-fire'],
    },
    createFakeEnvironment(),
);

function listCardIds(setup, side) {
    return setup.armies[side].cards.map((card) => card?.id ?? null);
}

describe('a list', () => {
    test('fills in the faction, cards, drops and bonuses', () => {
        const game = setOpponentList(buildGame({seasonId: '2026-27'}), LIST, RULES);

        expect(game).toMatchObject({
            opponentFaction: 'Mosstusk Clans',
            armies: {
                opponent: {
                    cards: [{name: 'Trial by Fire'}, null],
                    dropCount: 3,
                    regimentCount: 2,
                    auxiliaryCount: 1,
                    unspentPoints: 1570,
                },
            },
        });
    });

    test('without cards keeps the recorded ones', () => {
        const game = setOpponentList(buildGame({seasonId: '2026-27'}), {...LIST, battleTacticCardIds: []}, RULES);

        expect(listCardIds(game, 'opponent')).toEqual(['break-the-line', 'hold-the-crossroads']);
    });

    test('whose faction left the rules keeps its faction name', () => {
        expect(setOpponentList(buildGame(), LIST, null).opponentFaction).toBe('Mosstusk Clans');
    });

    test('chosen in open play gives its cards when a season is chosen', () => {
        const setup = setSideList(createGameSetup(), 'me', {list: LIST, factionRules: RULES});

        expect(listCardIds(setSeason(setup, CURRENT_SEASON), 'me')).toEqual(['trial-by-fire', null]);
    });

    test('is removed with its drops when another faction is chosen', () => {
        const game = setSideFaction(setOpponentList(buildGame(), LIST, RULES), 'opponent', SAMPLE_SNAPSHOT.factions[0]);

        expect(game).toMatchObject({opponentList: null, armies: {opponent: {dropCount: 0}}});
    });
});

test('a game copies the names of a card and not its rules text', () => {
    expect(buildGame({seasonId: '2026-27'}).armies.me.cards[0].tactics[0]).toEqual({
        stage: 'Affray',
        name: 'Find the Gap',
    });
});

describe('editing the set-up', () => {
    test('keeps the progress of a card when the other is removed', () => {
        const game = applySteps(buildGame({seasonId: '2026-27'}), achieveTactic('me', {slotIndex: 1}));

        const editedGame = editGameSetup(game, (setup) => setCards(setup, 'me', [CURRENT_SEASON.battleTacticCards[1]]));

        expect(summarizeGame(editedGame).me.cards).toMatchObject([{id: 'hold-the-crossroads', achievedRounds: [1]}]);
    });

    test('keeps the points when the season changes', () => {
        const game = applySteps(buildGame({seasonId: '2026-27'}), achieveTactic('me'), addPoints('me', 3));

        const editedGame = editGameSetup(game, (setup) => setSeason(setup, PREVIOUS_SEASON));

        expect(deriveGameState(editedGame).scores.me).toBe(8);
    });

    test('keeps every round that has points, and moves back to the last one', () => {
        const game = applySteps(buildGame(), addPoints('me', 3, 3), [changeRound, {round: 5}]);

        expect(editGameSetup(game, (setup) => ({...setup, rounds: 2}))).toMatchObject({rounds: 3, currentRound: 3});
    });
});
