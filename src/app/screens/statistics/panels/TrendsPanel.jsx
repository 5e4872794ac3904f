import ChartLine from 'lucide-react-native/icons/chart-line';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import {Card, FigureRow, Section} from 'app/components';
import {TallyRow} from 'app/components/statistics/TallyRow';
import {describeRecentGames, formatResultCount, MIN_TREND_GAME_COUNT, tallyGames} from 'core/statistics';
import {formatCount} from 'core/text';
import {Footnote, HintCard} from '../parts/Notes';
import {RoundChart} from './RoundChart';
import {WinRateChart} from './WinRateChart';

function FormSection({statistics: {streaks, recentGames}, onOpenGames}) {
    const {result, gameCount} = streaks.current;
    const recentTally = tallyGames(recentGames);

    return (
        <Section title="Form">
            <Card>
                <FigureRow
                    figures={[
                        {
                            value: formatResultCount(gameCount, result),
                            label: 'current streak',
                            color: result === 'win' ? 'accent' : 'textPrimary',
                        },
                        {value: formatResultCount(streaks.longestWinCount, 'win'), label: 'best streak'},
                    ]}
                />
                <TallyRow
                    name={describeRecentGames(recentGames.length)}
                    tally={recentTally}
                    onPress={() => onOpenGames('Recent form', recentTally.gameIds)}
                />
            </Card>
        </Section>
    );
}

function WinRateSection({statistics: {trend}, onOpenGames}) {
    return (
        <Section title="Win rate over time">
            {trend.length > 1 ? (
                <WinRateChart trend={trend} onOpenGames={onOpenGames} />
            ) : (
                <HintCard icon={ChartLine} text={`This chart needs at least ${MIN_TREND_GAME_COUNT} games.`} />
            )}
        </Section>
    );
}

function RoundsSection({scoring, onOpenGames}) {
    // A group of manual entries alone has no rounds, so the chart falls back to a group that has.
    const group = [scoring.group, ...scoring.groups].find(({rounds}) => rounds.length > 0);

    if (!group) {
        return (
            <Section title="Points by round">
                <HintCard
                    icon={ChartNoAxesColumn}
                    text="Track a game to see where you gain and lose points. Past games only have a final score."
                />
            </Section>
        );
    }
    return (
        <Section title="Points by round">
            <RoundChart rounds={group.rounds} onOpenGames={onOpenGames} />
            <Footnote>
                {`${group.name}: averages of ${formatCount(group.rounds[0].gameIds.length, 'tracked game')}.`}
            </Footnote>
        </Section>
    );
}

/**
 * The win rate over time, points by round, and streaks.
 *
 * @param {import('./DetailPanels').PanelProps} props
 */
export function TrendsPanel(props) {
    return (
        <>
            <WinRateSection {...props} />
            <RoundsSection {...props} />
            <FormSection {...props} />
        </>
    );
}
