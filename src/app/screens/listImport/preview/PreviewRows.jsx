import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import {StyleSheet} from 'react-native';
import {describeUnitRole, OPTION_KIND_LABELS} from 'core/armyLists';
import {formatCount, joinDetails} from 'core/text';
import {Button, CardItem, Row, Text} from 'app/components';

const KIND_LABELS = {
    ...OPTION_KIND_LABELS,
    weapon: 'Weapon',
    army: 'Army of Renown',
    season: 'Season',
    other: 'Other line',
};

function PointsComparison({points, printedPoints = null}) {
    const hasChanged = printedPoints !== null && printedPoints !== points;
    return (
        <Row
            accessible
            role="group"
            aria-label={`${points} points${hasChanged ? `, printed as ${printedPoints}` : ''}`}>
            {hasChanged && (
                <Text variant="caption" color="textTertiary" style={styles.struck}>
                    {printedPoints}
                </Text>
            )}
            <Text variant="number" color={hasChanged ? 'accent' : undefined}>
                {points}
            </Text>
        </Row>
    );
}

function describeUnit(unit, resolvedList) {
    if (unit.kind === 'regimentOfRenown') {
        return joinDetails([KIND_LABELS.regimentOfRenown, formatCount(unit.units.length, 'unit')]);
    }
    const weaponOptions = (unit.warscroll.weaponOptions ?? []).filter(({id}) => unit.weaponOptionCounts[id]);
    const isUnassigned = unit.role === 'unassigned';
    return joinDetails([
        !isUnassigned && describeUnitRole(unit, resolvedList),
        unit.isGeneral && unit.role !== 'leader' && 'General',
        (isUnassigned || unit.size > 1) && formatCount(unit.size, 'model'),
        unit.isReinforced && 'Reinforced',
        ...[...unit.enhancements, ...weaponOptions].map(({name}) => name),
    ]);
}

/**
 * A matched unit or Regiment of Renown, with its printed cost struck through when that has changed.
 *
 * @param {{unit: object, preview: import('./useImportPreview').ImportPreview}} props
 */
export function MatchedUnitRow({unit, preview}) {
    return (
        <CardItem
            icon={Check}
            iconColor="success"
            title={unit.name}
            detail={describeUnit(unit, preview.resolvedList)}
            trailing={<PointsComparison points={unit.points} printedPoints={preview.printedPointsById.get(unit.id)} />}
        />
    );
}

/**
 * A matched formation, lore, terrain feature or card.
 *
 * @param {{option: {name: string, kind: string, points: number}}} props
 */
export function MatchedOptionRow({option}) {
    return (
        <CardItem
            icon={Check}
            iconColor="success"
            title={option.name}
            detail={KIND_LABELS[option.kind]}
            trailing={option.points > 0 && <PointsComparison points={option.points} />}
        />
    );
}

/**
 * An option that the import leaves out, with its suggestion when there is one.
 *
 * @param {object} props
 * @param {import('core/listFormats/matching/draft').SkippedOption} props.option
 * @param {(printedName: string, name: string) => void} props.onCorrect
 */
export function SkippedOptionRow({option: {name, kind, suggestion}, onCorrect}) {
    return (
        <CardItem
            icon={CircleSlash}
            iconColor="textTertiary"
            title={name ?? KIND_LABELS[kind]}
            detail={
                name === null
                    ? 'Only in the sender’s rules'
                    : joinDetails([KIND_LABELS[kind], suggestion && `Did you mean ${suggestion}?`])
            }
            action={
                suggestion !== null && (
                    <Button
                        label="Use"
                        accessibilityLabel={`Use ${suggestion}`}
                        variant="text"
                        onPress={() => onCorrect(name, suggestion)}
                    />
                )
            }
        />
    );
}

/**
 * A list-building rule that the imported list breaks.
 *
 * @param {{violation: {title: string}}} props
 */
export function ViolationRow({violation}) {
    return <CardItem icon={CircleAlert} iconColor="danger" title={violation.title} titleVariant="label" />;
}

const styles = StyleSheet.create({
    struck: {textDecorationLine: 'line-through'},
});
