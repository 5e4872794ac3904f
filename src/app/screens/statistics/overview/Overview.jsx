import {useMemo, useState} from 'react';
import {Card, DeferredContent, FigureRow, Touchable} from 'app/components';
import {FormStrip} from 'app/components/statistics/FormStrip';
import {calculateStatistics, formatMean} from 'core/statistics';
import {DetailPanels} from '../panels/DetailPanels';
import {BreakdownSection, PREVIEW_ROW_COUNT} from '../parts/Breakdown';
import {Findings} from './Findings';
import {Headline} from './Headline';
import {ScoringGroupSelector} from './ScoringGroupSelector';

/**
 * @typedef {object} OverviewCallbacks
 * @property {import('../useCountedGames').OpenGames} onOpenGames
 * @property {(dimension: string) => void} onOpenBreakdown
 * @property {() => void} onOpenFactionGrid
 * @property {() => void} onOpenTacticCards
 */

function useScoringChoice(groups) {
    const [maxScore, setMaxScore] = useState(undefined);
    return {groups, group: groups.find((group) => group.maxScore === maxScore) ?? groups[0], onSelect: setMaxScore};
}

function Averages({scoring, onOpenGames}) {
    const {name, gameIds, meanScores, meanTacticCount} = scoring.group;
    const figures = [
        {value: formatMean(meanScores.me), label: 'your average VP'},
        {value: formatMean(meanScores.opponent), label: 'their average VP'},
        {value: formatMean(meanTacticCount), label: 'tactics a game'},
    ];

    return (
        <Card>
            <Touchable
                aria-label={figures.map(({value, label}) => `${value} ${label}`).join(', ')}
                onPress={() => onOpenGames(name, gameIds)}>
                <FigureRow figures={figures} />
            </Touchable>
            {scoring.groups.length > 1 && <ScoringGroupSelector {...scoring} />}
        </Card>
    );
}

/**
 * All the figures of at least one game: the summary, the findings, then the details.
 *
 * @param {{games: import('core/statistics/selection').CountedGame[]} & OverviewCallbacks} props
 */
export function Overview({games, ...callbacks}) {
    const statistics = useMemo(() => calculateStatistics(games), [games]);
    const scoring = useScoringChoice(statistics.scoringGroups);
    const {total, recentGames, breakdowns} = statistics;
    const {onOpenGames} = callbacks;
    const recentGameIds = recentGames.map(({id}) => id);
    // Two full faction previews push the findings below the visible area.
    const areFindingsVisible =
        Math.min(breakdowns.myFaction.length, breakdowns.opponentFaction.length) < PREVIEW_ROW_COUNT;

    return (
        <>
            <Headline total={total} onPress={() => onOpenGames('Games counted', total.gameIds)} />
            <FormStrip games={recentGames} onPress={() => onOpenGames('Recent form', recentGameIds)} />
            <Averages scoring={scoring} onOpenGames={onOpenGames} />
            <BreakdownSection dimension="myFaction" statistics={statistics} {...callbacks} />
            <BreakdownSection dimension="opponentFaction" statistics={statistics} {...callbacks} />
            <DeferredContent isVisible={areFindingsVisible}>
                <Findings statistics={statistics} onOpenGames={onOpenGames} />
            </DeferredContent>
            <DeferredContent>
                <DetailPanels statistics={statistics} scoring={scoring} {...callbacks} />
            </DeferredContent>
        </>
    );
}
