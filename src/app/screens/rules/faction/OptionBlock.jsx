import {StyleSheet, View} from 'react-native';
import {describePastSeasons, getLatestOptionPoints} from 'core/rules';
import {BadgeRow, Row, StatusBadge, Text} from 'app/components';
import {AbilityCard} from 'app/components/rules/AbilityCard';
import {RuleMarkup} from 'app/components/rules/RuleMarkup';
import {SPACING} from 'app/theme';
import {PageLinks} from '../shared/PageLinks';

/**
 * A formation, enhancement, lore or terrain feature in full. An option that is one ability of the same name is one card.
 *
 * @param {{item: import('core/ports/apiSchema').ArmyOption, context: import('./sections').ArmyContext}} props
 */
export function OptionBlock({item: option, context: {rules, army, openLink}}) {
    const points = getLatestOptionPoints(option, rules.seasons);
    const status = option.isLegends
        ? 'Legends'
        : describePastSeasons(Object.keys(option.pointsBySeasonId), rules.seasons);
    const pointsBadge = points > 0 && <StatusBadge label={`${points} pts`} tone="accent" />;
    const restrictions = (
        <>
            {option.restrictionText ? <RuleMarkup text={option.restrictionText} color="textSecondary" /> : null}
            {status ? (
                <BadgeRow>
                    <StatusBadge label={status} tone="warning" />
                </BadgeRow>
            ) : null}
        </>
    );
    const pages = option.warscrollIds.map((warscrollId) => ({
        title: rules.warscrollsById.get(warscrollId).name,
        detail: 'Warscroll',
        link: {type: 'warscroll', factionId: rules.faction.id, warscrollId, armyId: army.id},
    }));

    return (
        <View style={styles.block}>
            {option.rules.length === 1 && option.rules[0].title === option.name ? (
                <AbilityCard ability={option.rules[0]} trailing={pointsBadge}>
                    {restrictions}
                </AbilityCard>
            ) : (
                <>
                    <Row style={styles.heading}>
                        <Text variant="strong" color="accent" role="heading" style={styles.name}>
                            {option.name}
                        </Text>
                        {pointsBadge}
                    </Row>
                    {restrictions}
                    {option.rules.map((ability, index) => (
                        <AbilityCard key={index} ability={ability} />
                    ))}
                </>
            )}
            <PageLinks pages={pages} onOpenPage={openLink} />
        </View>
    );
}

const styles = StyleSheet.create({
    block: {gap: SPACING.gap},
    heading: {minHeight: 22, marginTop: 2},
    name: {flex: 1},
});
