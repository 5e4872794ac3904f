import {useCallback} from 'react';
import {ListEditorScreen} from 'app/screens/lists/editor/ListEditorScreen';
import {ListsScreen} from 'app/screens/lists/home/ListsScreen';
import {PointsReviewScreen} from 'app/screens/lists/review/PointsReviewScreen';

function ListsRoute({navigation}) {
    return (
        <ListsScreen
            onOpenList={useCallback((listId) => navigation.navigate('ListEditor', {listId}), [navigation])}
            onReviewList={(listId) => navigation.navigate('PointsReview', {listId})}
            onStartGame={(listId) => navigation.navigate('NewGame', {listId})}
            onOpenGame={({id, status}) =>
                navigation.navigate(status === 'inProgress' ? 'GameTracker' : 'GameReport', {gameId: id})
            }
            onImport={() => navigation.navigate('ImportList')}
            onSignIn={() => navigation.navigate('SignIn')}
        />
    );
}

function ListEditorRoute({route, navigation}) {
    const {listId} = route.params;
    return (
        <ListEditorScreen
            key={listId}
            listId={listId}
            onBack={() => navigation.goBack()}
            onPlay={() => navigation.navigate('NewGame', {listId})}
            onReview={() => navigation.navigate('PointsReview', {listId, isAboveEditor: true})}
            onOpenMatchups={() => navigation.navigate('Matchups', {listId})}
            onOpenStatistics={() => navigation.navigate('Statistics', {listId})}
            onSignIn={() => navigation.navigate('SignIn')}
            onOpenCopy={(copyId) => navigation.replace('ListEditor', {listId: copyId})}
            onOpenWarscroll={useCallback((params) => navigation.navigate('Warscroll', params), [navigation])}
        />
    );
}

function PointsReviewRoute({route, navigation}) {
    const {listId, isAboveEditor = false} = route.params;
    const reviewList = (nextListId) => navigation.replace('PointsReview', {listId: nextListId});
    return (
        <PointsReviewScreen
            listId={listId}
            onClose={() => navigation.goBack()}
            onEditList={() => (isAboveEditor ? navigation.goBack() : navigation.replace('ListEditor', {listId}))}
            onReviewList={reviewList}
            onAccepted={(nextListId) => (nextListId && !isAboveEditor ? reviewList(nextListId) : navigation.goBack())}
        />
    );
}

export const LIST_ROUTES = {Lists: ListsRoute, ListEditor: ListEditorRoute, PointsReview: PointsReviewRoute};
