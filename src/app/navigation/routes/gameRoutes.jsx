import {useCallback} from 'react';
import {GameSelectionScreen} from 'app/screens/games/history/GameSelectionScreen';
import {GamesScreen} from 'app/screens/games/history/GamesScreen';
import {GameReportScreen} from 'app/screens/games/report/GameReportScreen';
import {EditSetupScreen} from 'app/screens/games/setup/EditSetupScreen';
import {NewGameScreen} from 'app/screens/games/setup/NewGameScreen';
import {PastGameScreen} from 'app/screens/games/setup/PastGameScreen';
import {GameTrackerScreen} from 'app/screens/games/tracker/GameTrackerScreen';
import {openTab} from '../tabs';
import {TypedTextGuard} from '../TypedTextGuard';

function useOpenGame(navigation) {
    return useCallback(
        ({id, status}) => navigation.navigate(status === 'inProgress' ? 'GameTracker' : 'GameReport', {gameId: id}),
        [navigation],
    );
}

function GamesRoute({navigation}) {
    return (
        <GamesScreen
            onOpenGame={useOpenGame(navigation)}
            onNewGame={() => navigation.navigate('NewGame')}
            onAddPastGame={() => navigation.navigate('PastGame')}
            onOpenStatistics={() => navigation.navigate('Statistics')}
            onSignIn={() => navigation.navigate('SignIn')}
        />
    );
}

function NewGameRoute({route, navigation}) {
    return (
        <TypedTextGuard navigation={navigation} title="Discard this game?">
            {(setHasTypedText) => (
                <NewGameScreen
                    listId={route.params?.listId}
                    opponentList={route.params?.opponentList}
                    onStarted={(gameId) => openTab(navigation, 'Games', {name: 'GameTracker', params: {gameId}})}
                    onImportList={() => navigation.navigate('ImportList', {isForNewGame: true})}
                    onTypedTextChange={setHasTypedText}
                    onClose={navigation.goBack}
                />
            )}
        </TypedTextGuard>
    );
}

function PastGameRoute({navigation}) {
    // Unlike going back, popping to a named screen passes the guard.
    const returnToOpener = () => navigation.popTo(navigation.getState().routes.at(-2).name, undefined, {merge: true});

    return (
        <TypedTextGuard navigation={navigation} title="Discard this game?">
            {(setHasTypedText) => (
                <PastGameScreen
                    onSaved={returnToOpener}
                    onTypedTextChange={setHasTypedText}
                    onClose={navigation.goBack}
                />
            )}
        </TypedTextGuard>
    );
}

function GameTrackerRoute({route, navigation}) {
    const {gameId} = route.params;
    const openWarscroll = useCallback(
        ({factionId, warscroll, armyId, armyUnitId}) =>
            navigation.navigate('Warscroll', {factionId, warscrollId: warscroll.id, armyId, armyUnitId}),
        [navigation],
    );

    return (
        <GameTrackerScreen
            gameId={gameId}
            onBack={navigation.goBack}
            onEndGame={() => navigation.navigate('GameReport', {gameId})}
            onEditSetup={() => navigation.navigate('GameSetup', {gameId})}
            onImportList={() => navigation.navigate('ImportList', {gameId})}
            onOpenWarscroll={openWarscroll}
            onOpenOdds={(request) => navigation.navigate('DamageOdds', request)}
            onOpenMatchups={() => navigation.navigate('Matchups', {gameId})}
        />
    );
}

function GameSetupRoute({route, navigation}) {
    const {gameId} = route.params;

    return (
        <EditSetupScreen
            gameId={gameId}
            onImportList={() => navigation.navigate('ImportList', {gameId})}
            onBack={navigation.goBack}
        />
    );
}

function GameReportRoute({route, navigation}) {
    return (
        <GameReportScreen
            gameId={route.params.gameId}
            onBack={navigation.goBack}
            onGameClosed={() => openTab(navigation, 'Games')}
        />
    );
}

function GameSelectionRoute({route, navigation}) {
    return <GameSelectionScreen {...route.params} onOpenGame={useOpenGame(navigation)} onBack={navigation.goBack} />;
}

export const GAME_ROUTES = {
    Games: GamesRoute,
    NewGame: NewGameRoute,
    PastGame: PastGameRoute,
    GameTracker: GameTrackerRoute,
    GameSetup: GameSetupRoute,
    GameReport: GameReportRoute,
    GameSelection: GameSelectionRoute,
};
