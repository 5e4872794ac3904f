import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import {Card, CardItem, OutlinedEmblem, Section} from 'app/components';
import {MIN_FINDING_GAME_COUNT} from 'core/statistics';
import {formatCount} from 'core/text';
import {HintCard} from '../parts/Notes';

function describeAbsence(gameCount) {
    const missingCount = MIN_FINDING_GAME_COUNT - gameCount;
    return missingCount > 0
        ? `A pattern needs at least ${MIN_FINDING_GAME_COUNT} games behind it. Look again after ${formatCount(missingCount, 'more game')}.`
        : 'Nothing stands out yet. Rounds, matchups and decisions that cost you games will appear here.';
}

/**
 * Up to three findings, each of which opens its games.
 *
 * @param {object} props
 * @param {import('core/statistics/statistics').Statistics} props.statistics
 * @param {import('../useCountedGames').OpenGames} props.onOpenGames
 */
export function Findings({statistics: {findings, total}, onOpenGames}) {
    if (findings.length === 0) {
        return (
            <Section title="What to practise">
                <HintCard icon={Target} text={describeAbsence(total.gameCount)} />
            </Section>
        );
    }
    return (
        <Section title={findings[0].isWeakness ? 'What to practise' : 'What’s working'}>
            <Card>
                {findings.map(({key, isWeakness, title, detail, selectionTitle, gameIds}) => (
                    <CardItem
                        key={key}
                        leading={
                            <OutlinedEmblem
                                icon={isWeakness ? Target : Trophy}
                                tone={isWeakness ? 'warning' : 'success'}
                                width={34}
                            />
                        }
                        title={title}
                        titleVariant="label"
                        detail={detail}
                        hasChevron
                        onPress={() => onOpenGames(selectionTitle, gameIds)}
                    />
                ))}
            </Card>
        </Section>
    );
}
