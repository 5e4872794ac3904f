import {useState} from 'react';
import {getCurrentSeason} from 'core/rules';
import {Card, CardItem, PendingScreen, Screen, ScreenContent, ScreenHeader, Section} from 'app/components';
import {AbilityCard} from 'app/components/rules/AbilityCard';
import {useSharedRules} from 'app/hooks';
import {TopicSheet} from './ReferenceSheets';

/**
 * The sequences of play in brief, and the current season's universal commands.
 *
 * @param {{onBack: () => void}} props
 */
export function QuickReferenceScreen({onBack}) {
    const rulesQuery = useSharedRules();
    const [openTopic, setOpenTopic] = useState(null);
    if (!rulesQuery.isSuccess) {
        return <PendingScreen query={rulesQuery} onBack={onBack} />;
    }
    const season = getCurrentSeason(rulesQuery.data.seasons);

    return (
        <Screen>
            <ScreenHeader title="Quick reference" onBack={onBack} />
            <ScreenContent hasBottomInset>
                <Section title="How to play">
                    <Card>
                        {rulesQuery.data.quickReference.map((topic) => (
                            <CardItem
                                key={topic.id}
                                title={topic.title}
                                detail={topic.summary}
                                hasChevron
                                onPress={() => setOpenTopic(topic)}
                            />
                        ))}
                    </Card>
                </Section>
                <Section title="Universal commands" caption={season.id}>
                    {season.universalCommands.map((command) => (
                        <AbilityCard key={command.title} ability={command} />
                    ))}
                </Section>
            </ScreenContent>
            {openTopic && <TopicSheet topic={openTopic} onClose={() => setOpenTopic(null)} />}
        </Screen>
    );
}
