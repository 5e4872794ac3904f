import {StyleSheet} from 'react-native';
import {endComparison, formatProbability} from 'core/damage';
import {joinDetails} from 'core/text';
import {Card, ChoiceItem, Section, StackedBar, Text} from 'app/components';
import {ATTACKER_LETTERS} from '../attackerLabels';
import {formatDamagePer100Points, formatMeanDamage} from './resultTexts';

function describeOdds(odds) {
    return joinDetails([
        `${formatProbability(odds.destroyProbabilityWithCarryOver)} to destroy`,
        formatDamagePer100Points(odds),
    ]);
}

function getAttackerName({source}, unit) {
    return source === 'manual' ? 'Manual entry' : (unit?.name ?? 'No unit');
}

/**
 * Both attackers' odds against the target. Selecting one shows its chart and its inputs.
 *
 * @param {object} props
 * @param {import('core/damage/setup').CalculatorSetup} props.setup
 * @param {import('../useCalculator').LoadedSide<unknown>[]} props.attackers
 * @param {import('core/damage/analysis').Analysis[]} props.analyses
 * @param {(setup: import('core/damage/setup').CalculatorSetup) => void} props.onChange
 */
export function ComparisonSection({setup, attackers, analyses, onChange}) {
    const maxMeanDamage = Math.max(...analyses.map(({odds}) => odds?.meanDamage ?? 0));

    function renderAttacker(attackerSetup, index) {
        const odds = analyses[index]?.odds;
        const isStronger = odds?.meanDamage === maxMeanDamage;
        return (
            <ChoiceItem
                key={index}
                title={`${ATTACKER_LETTERS[index]} · ${getAttackerName(attackerSetup, attackers[index].unit)}`}
                detail={odds ? describeOdds(odds) : 'No result yet'}
                isSelected={index === setup.attackerIndex}
                onPress={() => onChange({...setup, attackerIndex: index})}
                trailing={
                    <Text
                        variant="figureSmall"
                        color={isStronger ? 'accent' : 'textPrimary'}
                        align="right"
                        isProportional
                        style={styles.meanDamage}>
                        {odds ? formatMeanDamage(odds.meanDamage) : '–'}
                    </Text>
                }>
                <StackedBar
                    height={4}
                    total={maxMeanDamage}
                    segments={[{value: odds?.meanDamage ?? 0, color: isStronger ? 'accent' : 'borderStrong'}]}
                    style={styles.bar}
                />
            </ChoiceItem>
        );
    }

    return (
        <Section
            title="Comparison"
            actionLabel={`Keep only ${ATTACKER_LETTERS[setup.attackerIndex]}`}
            onAction={() => onChange(endComparison(setup))}>
            <Card role="radiogroup" aria-label="Attacker to edit">
                {setup.attackers.map(renderAttacker)}
            </Card>
        </Section>
    );
}

const styles = StyleSheet.create({
    meanDamage: {minWidth: 60},
    bar: {marginTop: 2},
});
