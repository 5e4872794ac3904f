import {StyleSheet, View} from 'react-native';
import {describeObjectiveCount} from 'core/games';
import {joinDetails, joinNames} from 'core/text';
import {BottomSheet, Card, CardItem, Diamond, Notice, Row, Section, StatusBadge, Text} from 'app/components';
import {RuleMarkup} from 'app/components/rules/RuleMarkup';
import {SPACING} from 'app/theme';

/** @typedef {import('core/ports/apiSchema').Season} Season */

function Step({number, title, lead, badgeLabel, body}) {
    return (
        <View style={styles.step}>
            <Diamond size={32} isOutlined>
                <Text variant="badge" color="accent">
                    {number}
                </Text>
            </Diamond>
            <View style={styles.stepTexts}>
                <Row>
                    <Text variant="heading" role="heading" style={styles.stepTitle}>
                        {title}
                    </Text>
                    {badgeLabel ? <StatusBadge label={badgeLabel} tone="accent" /> : null}
                </Row>
                <RuleMarkup lead={lead} text={body} />
            </View>
        </View>
    );
}

function formatRounds(rounds) {
    return rounds && `${rounds.length === 1 ? 'Round' : 'Rounds'} ${joinNames(rounds.map(String))}`;
}

/**
 * One page of the quick reference, as numbered steps.
 *
 * @param {{topic: import('core/ports/apiSchema').ReferenceTopic, onClose: () => void}} props
 */
export function TopicSheet({topic, onClose}) {
    return (
        <BottomSheet title={topic.title} subtitle={topic.summary} onClose={onClose}>
            <Card>
                {topic.steps.map(({title, body}, index) => (
                    <Step key={title} number={index + 1} title={title} body={body} />
                ))}
            </Card>
        </BottomSheet>
    );
}

/**
 * A battle tactic card's set-up and stages.
 *
 * @param {{card: import('core/ports/apiSchema').BattleTacticCard, season: Season, onClose: () => void}} props
 */
export function TacticCardSheet({card, season, onClose}) {
    return (
        <BottomSheet title={card.name} subtitle={joinDetails(['Battle tactic card', season.id])} onClose={onClose}>
            {card.setupText ? (
                <Card isPadded>
                    <RuleMarkup lead="Set-up" text={card.setupText} />
                </Card>
            ) : null}
            <Card>
                {card.tactics.map(({stage, name, body}, index) => (
                    <Step
                        key={stage}
                        number={index + 1}
                        title={name}
                        lead={stage}
                        badgeLabel={`${season.tacticRules.pointsPerTactic} VP`}
                        body={body}
                    />
                ))}
            </Card>
        </BottomSheet>
    );
}

/**
 * A battleplan's objectives and ways to score.
 *
 * @param {{battleplan: import('core/ports/apiSchema').Battleplan, season: Season, onClose: () => void}} props
 */
export function BattleplanSheet({battleplan, season, onClose}) {
    const {name, objectives, conditions, maxPointsPerTurn, note} = battleplan;

    return (
        <BottomSheet
            title={name}
            subtitle={joinDetails(['Battleplan', season.id, describeObjectiveCount(battleplan, season)])}
            onClose={onClose}>
            <Section title="Scoring" caption={`Up to ${maxPointsPerTurn} VP a turn`}>
                <Card>
                    {conditions.map(({id, label, points, rounds, isAtBattleEnd}) => (
                        <CardItem
                            key={id}
                            title={label}
                            titleVariant="label"
                            detail={joinDetails([formatRounds(rounds), isAtBattleEnd && 'At the end of the battle'])}
                            trailing={<StatusBadge label={`${points} VP`} tone="accent" />}
                        />
                    ))}
                </Card>
            </Section>
            {objectives.some((objective) => objective.name || objective.rounds) && (
                <Section title="Objectives">
                    <Card>
                        {objectives.map((objective, index) => (
                            <CardItem
                                key={index}
                                title={objective.name ?? `Objective ${index + 1}`}
                                titleVariant="label"
                                valueText={formatRounds(objective.rounds)}
                            />
                        ))}
                    </Card>
                </Section>
            )}
            {note ? <Notice title="In the game tracker" detail={note} /> : null}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    step: {flexDirection: 'row', gap: SPACING.card, padding: SPACING.card},
    stepTexts: {flex: 1, gap: 4, paddingTop: 3},
    stepTitle: {flex: 1},
});
