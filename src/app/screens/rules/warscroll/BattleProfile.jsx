import {StyleSheet, View} from 'react-native';
import {REINFORCEMENT_MULTIPLIER} from 'core/armyLists';
import {listUnitNotes} from 'core/rules';
import {formatCount, joinDetails} from 'core/text';
import {Card, Row, Section, Text} from 'app/components';
import {SPACING} from 'app/theme';

function listFacts(warscroll, armyUnit) {
    const describeSize = (size, points) => joinDetails([formatCount(size, 'model'), armyUnit && `${points} pts`]);
    const canReinforce = armyUnit?.unitSizeMax > armyUnit?.unitSizeMin;
    return [
        {label: 'Unit size', value: describeSize(armyUnit?.unitSizeMin ?? warscroll.modelCount, armyUnit?.points)},
        {
            label: 'Reinforced',
            value: canReinforce && describeSize(armyUnit.unitSizeMax, REINFORCEMENT_MULTIPLIER * armyUnit.points),
        },
        {label: 'Base size', value: warscroll.baseSizes.join(', ')},
    ].filter(({value}) => value);
}

/**
 * A warscroll's size, cost, base size and list restrictions.
 *
 * @param {object} props
 * @param {import('core/ports/apiSchema').Warscroll} props.warscroll
 * @param {ReturnType<typeof import('core/rules').findUnitOffer>} props.offer
 */
export function BattleProfile({warscroll, offer}) {
    const notes = offer ? listUnitNotes(offer.army, offer.armyUnit) : [];

    return (
        <Section title="Battle profile" caption={offer?.army.isArmyOfRenown && offer.army.name}>
            <Card>
                {listFacts(warscroll, offer?.armyUnit).map(({label, value}) => (
                    <Row key={label} style={styles.row}>
                        <Text color="textSecondary">{label}</Text>
                        <Text variant="strong" align="right" style={styles.value}>
                            {value}
                        </Text>
                    </Row>
                ))}
                {notes.length > 0 && (
                    <View style={styles.row}>
                        <Text color="textSecondary">{notes.join(' ')}</Text>
                    </View>
                )}
            </Card>
        </Section>
    );
}

const styles = StyleSheet.create({
    row: {padding: SPACING.card},
    value: {flex: 1},
});
