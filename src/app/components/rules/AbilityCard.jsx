import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {describeTiming, formatAbilityCost, formatKeyword, getAbilityColor} from 'core/rules';
import {joinDetails} from 'core/text';
import {SPACING} from 'app/theme';
import {Card} from '../cards/Card';
import {StatusBadge} from '../feedback/StatusBadge';
import {Text} from '../Text';
import {PhaseTag} from './PhaseTag';
import {RuleMarkup} from './RuleMarkup';

/**
 * One ability in full. `sourceLabel` follows its title. `trailing` sits at the top right: a badge, or a 44 pt control
 * with `margin: -10`. `children` follow the text.
 *
 * @type {React.FC<{
 *     ability: import('core/ports/apiSchema').RuleText,
 *     sourceLabel?: string,
 *     trailing?: React.ReactNode,
 *     children?: React.ReactNode,
 * }>}
 */
export const AbilityCard = memo(function AbilityCardContent({ability, sourceLabel, trailing, children}) {
    const {label, limitText, conditionText} = describeTiming(ability);
    const costText = formatAbilityCost(ability);
    const caption = joinDetails([sourceLabel, limitText]);
    const passages = [
        {lead: 'When', text: conditionText},
        {lead: 'Requires', text: ability.requirement},
        {lead: 'Declare', text: ability.declare},
        {lead: 'Effect', text: ability.body},
    ].filter(({text}) => text);

    return (
        <Card isPadded style={styles.card}>
            <View style={styles.header}>
                <View style={styles.tag}>
                    <PhaseTag color={getAbilityColor(ability)} label={label} />
                </View>
                {costText ? <StatusBadge label={costText} /> : null}
                {trailing}
            </View>
            <View style={styles.titles}>
                <Text variant="heading" role="heading" style={styles.title}>
                    {ability.title}
                </Text>
                {caption ? (
                    <Text variant="caption" color="textSecondary" style={styles.title}>
                        {caption}
                    </Text>
                ) : null}
            </View>
            {passages.map(({lead, text}) => (
                <RuleMarkup key={lead} lead={lead} text={text} />
            ))}
            {ability.keywords?.length > 0 && (
                <Text variant="overline" color="textTertiary" style={styles.keywords}>
                    {joinDetails(ability.keywords.map(formatKeyword))}
                </Text>
            )}
            {children}
        </Card>
    );
});

const styles = StyleSheet.create({
    card: {gap: 4, paddingTop: 10},
    header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, marginBottom: 3},
    tag: {flex: 1, flexDirection: 'row', marginLeft: -SPACING.card},
    titles: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.gap},
    title: {maxWidth: '100%'},
    keywords: {marginTop: 4},
});
