import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Share from 'lucide-react-native/icons/share';
import Swords from 'lucide-react-native/icons/swords';
import {useState} from 'react';
import {Button, EmptyState, IconButton, Screen, ScreenContent, ScreenHeader, showToast} from 'app/components';
import {useServices} from 'app/hooks';
import {createCsvFile} from 'core/statistics';
import {ActiveFilters, FilterButton} from './overview/Filters';
import {Overview} from './overview/Overview';
import {useCountedGames} from './useCountedGames';

/** @typedef {import('core/statistics/selection').Filters} Filters */

function NoGames({onNewGame, onAddPastGame}) {
    return (
        <EmptyState
            icon={ChartNoAxesColumn}
            title="No record yet"
            message="Finish a game to see your win rates, your points by round and what to practise.">
            <Button label="Start a game" icon={Swords} onPress={onNewGame} />
            <Button label="Add a past game" variant="text" onPress={onAddPastGame} />
        </EmptyState>
    );
}

function NoMatches({onClearFilters}) {
    return (
        <EmptyState icon={ListFilter} title="No games found" message="No finished game matches those filters.">
            <Button label="Clear filters" variant="secondary" onPress={onClearFilters} />
        </EmptyState>
    );
}

/**
 * The player's statistics, with their filters and the export.
 *
 * @param {object} props
 * @param {string} [props.listId] The initial list filter.
 * @param {import('./useCountedGames').OpenGames} props.onOpenGames Must be stable.
 * @param {(dimension: string, filters: Filters) => void} props.onOpenBreakdown
 * @param {(filters: Filters) => void} props.onOpenFactionGrid
 * @param {(filters: Filters) => void} props.onOpenTacticCards
 * @param {() => void} props.onNewGame
 * @param {() => void} props.onAddPastGame
 * @param {() => void} props.onBack
 */
export function StatisticsScreen({
    listId,
    onOpenGames,
    onOpenBreakdown,
    onOpenFactionGrid,
    onOpenTacticCards,
    onNewGame,
    onAddPastGame,
    onBack,
}) {
    const {environment, shareSheet} = useServices();
    const [filters, setFilters] = useState({list: listId});
    const {allGames, games} = useCountedGames(filters);
    const filterProps = {allGames, filters, onChange: setFilters};

    function exportGames() {
        shareSheet
            .shareFile(createCsvFile(games, environment))
            .catch(() => showToast('Sharing isn’t available right now'));
    }

    function renderContent() {
        if (allGames.length === 0) {
            return <NoGames onNewGame={onNewGame} onAddPastGame={onAddPastGame} />;
        }
        if (games.length === 0) {
            return <NoMatches onClearFilters={() => setFilters({})} />;
        }
        return (
            <Overview
                games={games}
                onOpenGames={onOpenGames}
                onOpenBreakdown={(dimension) => onOpenBreakdown(dimension, filters)}
                onOpenFactionGrid={() => onOpenFactionGrid(filters)}
                onOpenTacticCards={() => onOpenTacticCards(filters)}
            />
        );
    }

    const actions = (
        <>
            <FilterButton {...filterProps} matchCount={games.length} />
            <IconButton
                icon={Share}
                accessibilityLabel="Export games as CSV"
                isDisabled={games.length === 0}
                onPress={exportGames}
            />
        </>
    );

    return (
        <Screen>
            <ScreenHeader title="Statistics" onBack={onBack} actions={allGames.length > 0 && actions} />
            {allGames.length > 0 && <ActiveFilters {...filterProps} />}
            <ScreenContent hasBottomInset>{renderContent()}</ScreenContent>
        </Screen>
    );
}
