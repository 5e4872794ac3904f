import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import {useMemo} from 'react';
import {Card, CardItem, Section} from 'app/components';
import {PremiumBadge} from 'app/components/premium/PremiumBadge';
import {useSummaries} from 'app/hooks';
import {usePremium} from 'app/hooks/usePremium';
import {listRecentGames, selectCountedGames, tallyGames} from 'core/statistics';
import {formatCount} from 'core/text';
import {FormStrip} from './FormStrip';
import {TallyRow} from './TallyRow';

/**
 * A list's own record and recent form, locked for a free player. It renders nothing until the list has a finished game.
 *
 * @param {{listId: string, onOpenStatistics: () => void}} props
 */
export function ListResults({listId, onOpenStatistics}) {
    const {isPremium} = usePremium();
    const summaries = useSummaries('game');
    const games = useMemo(
        () => selectCountedGames(summaries.filter((summary) => summary.listId === listId)),
        [summaries, listId],
    );
    const title = `${formatCount(games.length, 'game')} played`;

    if (games.length === 0) {
        return null;
    }
    if (!isPremium) {
        return (
            <Section title="Record">
                <Card>
                    <CardItem
                        icon={ChartNoAxesColumn}
                        title={title}
                        detail="See this list’s win rate"
                        trailing={<PremiumBadge />}
                        onPress={onOpenStatistics}
                    />
                </Card>
            </Section>
        );
    }
    return (
        <Section title="Record" actionLabel="Statistics" onAction={onOpenStatistics}>
            <FormStrip games={listRecentGames(games)} onPress={onOpenStatistics} />
            <Card>
                <TallyRow name={title} tally={tallyGames(games)} onPress={onOpenStatistics} />
            </Card>
        </Section>
    );
}
