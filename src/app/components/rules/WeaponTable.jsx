import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {listWeaponCharacteristics, VARIABLE_VALUE} from 'core/rules';
import {SPACING, TARGET_SIZE} from 'app/theme';
import {Card, Divider} from '../cards/Card';
import {Touchable} from '../controls/Touchable';
import {Text} from '../Text';
import {
    calculateColumnWidths,
    CharacteristicColumns,
    describeCharacteristics,
    useTableLayout,
} from './CharacteristicColumns';
import {GlossarySheet} from './GlossarySheet';
import {PhaseTag} from './PhaseTag';

const WEAPON_GROUPS = [
    {isRanged: true, label: 'Ranged', color: 'shooting'},
    {isRanged: false, label: 'Melee', color: 'combat'},
];

function WeaponRow({weapon, columnWidths, lineStyle, onExplain}) {
    const characteristics = listWeaponCharacteristics(weapon);
    const hasAbilities = weapon.abilities.length > 0;
    const Container = hasAbilities ? Touchable : View;
    const containerProps = hasAbilities
        ? {onPress: () => onExplain(weapon), accessibilityHint: 'Explains the weapon’s abilities'}
        : {accessible: true, role: 'group'};

    return (
        <Container
            {...containerProps}
            aria-label={[weapon.name, describeCharacteristics(characteristics), ...weapon.abilities].join(', ')}
            style={styles.row}>
            <View style={lineStyle}>
                <Text variant="label" style={styles.name}>
                    {weapon.name}
                </Text>
                <CharacteristicColumns characteristics={characteristics} columnWidths={columnWidths} />
            </View>
            {hasAbilities && (
                <Text variant="caption" color="accent">
                    {weapon.abilities.join(', ')}
                </Text>
            )}
            {characteristics.some(({value}) => value === VARIABLE_VALUE) && (
                <Text variant="caption" color="textSecondary">
                    {`${VARIABLE_VALUE} See the unit’s abilities`}
                </Text>
            )}
        </Container>
    );
}

function WeaponCard({label, color, weapons, onExplain}) {
    const lineStyle = useTableLayout().isStacked ? styles.stackedLine : styles.inlineLine;
    const rows = weapons.map(listWeaponCharacteristics);
    const columnWidths = calculateColumnWidths(rows);

    return (
        <Card isPadded style={styles.card}>
            <View style={[styles.header, lineStyle]}>
                <View style={styles.tag}>
                    <PhaseTag color={color} label={label} />
                </View>
                <CharacteristicColumns characteristics={rows[0]} columnWidths={columnWidths} isHeading />
            </View>
            {weapons.map((weapon, index) => (
                <View key={index}>
                    {index > 0 && <Divider />}
                    <WeaponRow
                        weapon={weapon}
                        columnWidths={columnWidths}
                        lineStyle={lineStyle}
                        onExplain={onExplain}
                    />
                </View>
            ))}
        </Card>
    );
}

/**
 * A card of ranged weapons and a card of melee weapons. A tap on a weapon explains its abilities.
 *
 * @param {{weapons: import('core/ports/apiSchema').Weapon[]}} props
 */
export function WeaponTable({weapons}) {
    const [explainedWeapon, setExplainedWeapon] = useState(null);

    return (
        <>
            {WEAPON_GROUPS.map(({isRanged, label, color}) => {
                const groupWeapons = weapons.filter((weapon) => weapon.ranged === isRanged);
                return (
                    groupWeapons.length > 0 && (
                        <WeaponCard
                            key={label}
                            label={label}
                            color={color}
                            weapons={groupWeapons}
                            onExplain={setExplainedWeapon}
                        />
                    )
                );
            })}
            {explainedWeapon && (
                <GlossarySheet
                    title={explainedWeapon.name}
                    subtitle="Weapon abilities"
                    terms={explainedWeapon.abilities}
                    fallbackText="This ability belongs to the faction. Its battle traits or the unit’s abilities say what it does."
                    onClose={() => setExplainedWeapon(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    card: {gap: 0, padding: 0},
    header: {paddingTop: 10, paddingLeft: SPACING.card, paddingRight: 6},
    tag: {flexGrow: 1, flexDirection: 'row', marginLeft: -SPACING.card},
    row: {
        minHeight: TARGET_SIZE,
        justifyContent: 'center',
        gap: 2,
        paddingVertical: SPACING.gap,
        paddingLeft: SPACING.card,
        paddingRight: 6,
    },
    inlineLine: {flexDirection: 'row', alignItems: 'center'},
    stackedLine: {gap: 6},
    name: {flexGrow: 1, flexShrink: 1},
});
