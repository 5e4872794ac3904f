import {findListLink} from 'core/listFormats';
import {ImportScreen} from 'app/screens/listImport/ImportScreen';
import {LinkPreviewScreen} from 'app/screens/listImport/LinkPreviewScreen';
import {ImportPreviewScreen} from 'app/screens/listImport/preview/ImportPreviewScreen';
import {PremiumRoute} from '../PremiumRoute';
import {openTab} from '../tabs';
import {TypedTextGuard} from '../TypedTextGuard';

/** ImportList, then ImportPreview. */
const IMPORT_ROUTE_COUNT = 2;

function createPreviewProps(navigation, {gameId, isForNewGame}) {
    return {
        gameId,
        isForNewGame,
        onBack: navigation.goBack,
        onListSaved: (listId) => openTab(navigation, 'Lists', {name: 'ListEditor', params: {listId}}),
        onGameUpdated: (id) =>
            gameId
                ? navigation.pop(IMPORT_ROUTE_COUNT)
                : openTab(navigation, 'Games', {name: 'GameTracker', params: {gameId: id}}),
        onUseInNewGame: (opponentList) =>
            isForNewGame
                ? navigation.popTo('NewGame', {opponentList}, {merge: true})
                : openTab(navigation, 'Games', {name: 'NewGame', params: {opponentList}}),
    };
}

function TextImport({navigation, gameId, isForNewGame}) {
    return (
        <TypedTextGuard navigation={navigation} title="Discard this text?">
            {(setHasTypedText) => (
                <ImportScreen
                    isForOpponent={Boolean(gameId || isForNewGame)}
                    onPreview={(source) => navigation.navigate('ImportPreview', {source, gameId, isForNewGame})}
                    onTypedTextChange={setHasTypedText}
                    onClose={navigation.goBack}
                />
            )}
        </TypedTextGuard>
    );
}

function ImportListRoute({navigation, route: {params = {}}}) {
    return (
        <PremiumRoute>
            {params.link ? (
                <LinkPreviewScreen
                    key={params.link}
                    link={params.link}
                    onImportText={() => navigation.replace('ImportList')}
                    {...createPreviewProps(navigation, {})}
                />
            ) : (
                <TextImport navigation={navigation} {...params} />
            )}
        </PremiumRoute>
    );
}

function ImportPreviewRoute({navigation, route: {params}}) {
    return <ImportPreviewScreen source={params.source} {...createPreviewProps(navigation, params)} />;
}

export const IMPORT_ROUTES = {ImportList: ImportListRoute, ImportPreview: ImportPreviewRoute};

/**
 * Returns the route for a list link, or null for any other URL.
 *
 * @param {string} url
 * @returns {{name: string, params: {link: string}} | null}
 */
export function resolveListLink(url) {
    const link = findListLink(url);
    return link === null ? null : {name: 'ImportList', params: {link}};
}
