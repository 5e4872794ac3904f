import BookOpen from 'lucide-react-native/icons/book-open';
import Crosshair from 'lucide-react-native/icons/crosshair';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Skull from 'lucide-react-native/icons/skull';
import {memo} from 'react';
import {View} from 'react-native';
import {Icon, IconButton, Row, StepperKeys, Text, Touchable} from 'app/components';
import {createThemedStyles, RADII, TARGET_SIZE} from 'app/theme';
import {changeUnitDamage, getUnitCondition} from 'core/games';
import {POSSESSIVES} from '../../sideWords';
import {HealthBar} from './HealthBar';

/** @typedef {import('core/games/sides').Side} Side */

function DestroyedRow({unitLabel, onPress, onRestore}) {
    const styles = useStyles();

    return (
        <Row gap={0} style={styles.destroyedRow}>
            <Touchable aria-label={`${unitLabel}: destroyed`} onPress={onPress} style={styles.destroyedLabel}>
                <Icon source={Skull} size={14} color="danger" />
                <Text variant="caption" color="danger">
                    Destroyed
                </Text>
            </Touchable>
            <IconButton
                icon={RotateCcw}
                tone="neutral"
                accessibilityLabel={`Restore ${unitLabel}`}
                onPress={onRestore}
            />
        </Row>
    );
}

function RosterCardContent({side, unit, recordedDamage, isSelected, dispatch, openSheet, onSelect, onOpenWarscroll}) {
    const styles = useStyles();
    const condition = getUnitCondition(unit, recordedDamage);
    const {damage, modelsLeft, isDestroyed} = condition;
    const unitLabel = `${POSSESSIVES[side]} ${unit.name}`;
    const changeDamage = (delta) => dispatch(changeUnitDamage, {side, unit, delta});
    const openDamageSheet = () => openSheet('unitDamage', {side, unit});

    return (
        <View style={[styles.card, isSelected && styles.selectedCard]}>
            <Row gap={0} style={styles.titleRow}>
                <Touchable
                    role="checkbox"
                    aria-label={`${unitLabel}, ${modelsLeft} of ${unit.size} left`}
                    aria-checked={isSelected}
                    accessibilityHint="Selects the unit for odds"
                    disabled={isDestroyed || !unit.combatant}
                    onPress={() => onSelect(side, unit.id)}
                    style={styles.name}>
                    <Text
                        variant="label"
                        color={isDestroyed ? 'textTertiary' : 'textPrimary'}
                        style={isDestroyed && styles.destroyedName}>
                        {unit.name}
                    </Text>
                    {!unit.warscroll && (
                        <Text variant="micro" color="warning">
                            No longer in data
                        </Text>
                    )}
                </Touchable>
                {unit.combatant && (
                    <Touchable
                        aria-label={`${unitLabel} warscroll`}
                        onPress={() => onOpenWarscroll(unit.combatant)}
                        style={styles.warscrollButton}>
                        <Icon source={BookOpen} size={17} color="textTertiary" />
                    </Touchable>
                )}
            </Row>
            <Row gap={6} style={styles.healthRow}>
                {isSelected && <Icon source={Crosshair} size={14} color="accent" />}
                <HealthBar unit={unit} condition={condition} />
                {unit.size > 1 && (
                    <Text variant="micro" color="textSecondary" aria-hidden>
                        {modelsLeft}/{unit.size}
                    </Text>
                )}
            </Row>
            {isDestroyed ? (
                <DestroyedRow
                    unitLabel={unitLabel}
                    onPress={openDamageSheet}
                    onRestore={() => changeDamage(-Infinity)}
                />
            ) : (
                <StepperKeys
                    label={unit.warscroll?.health ? 'damage' : 'slain'}
                    accessibilityLabel={`${unitLabel} damage`}
                    valueText={String(damage)}
                    valueColor={damage > 0 ? 'textPrimary' : 'textTertiary'}
                    onDecrease={damage > 0 ? () => changeDamage(-1) : undefined}
                    onIncrease={() => changeDamage(1)}
                    onPressValue={openDamageSheet}
                    style={styles.stepper}
                />
            )}
        </View>
    );
}

/**
 * A unit's damage and models left. Its name selects it for odds, and its damage opens further controls.
 *
 * @type {React.FC<Pick<import('../useTracker').Tracker, 'dispatch' | 'openSheet'> & {
 *     side: Side,
 *     unit: import('core/games/roster').RosterUnit,
 *     recordedDamage?: number,
 *     isSelected: boolean,
 *     onSelect: (side: Side, unitId: string) => void,
 *     onOpenWarscroll: (combatant: import('core/damage/combatants').Combatant) => void,
 * }>}
 */
export const RosterCard = memo(RosterCardContent);

const useStyles = createThemedStyles((colors) => ({
    card: {
        flexGrow: 1,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADII.card,
        backgroundColor: colors.surface,
    },
    selectedCard: {borderColor: colors.accent},
    titleRow: {flexGrow: 1, alignItems: 'stretch'},
    name: {flex: 1, minHeight: TARGET_SIZE, justifyContent: 'center', paddingLeft: 10, paddingVertical: 4},
    destroyedName: {textDecorationLine: 'line-through'},
    warscrollButton: {width: TARGET_SIZE, alignItems: 'center', justifyContent: 'center'},
    healthRow: {minHeight: 14, marginTop: -4, paddingHorizontal: 10, pointerEvents: 'none'},
    stepper: {minHeight: 50, paddingTop: 2},
    destroyedRow: {minHeight: 50, paddingRight: 4},
    destroyedLabel: {
        flex: 1,
        minHeight: TARGET_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingLeft: 10,
    },
}));
