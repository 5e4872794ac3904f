import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {createUnitReference, formatCombatantName, resizeUnit} from 'core/damage';
import {Card, CardItem, ChipRow, FactionEmblem, FilterChip, Icon} from 'app/components';
import {useFaction} from 'app/hooks';
import {SPACING} from 'app/theme';
import {listUnitCounters, UnitStateSheet} from './UnitStateSheet';

function getStateLabel({warscroll, size}, sideName) {
    if (sideName === 'attacker' && warscroll.weaponOptions) {
        return size > 1 ? 'Weapons and losses' : 'Weapons';
    }
    return size > 1 ? 'Losses' : 'Damage taken';
}

/**
 * A chosen unit, with its size and state.
 *
 * @param {object} props
 * @param {'attacker' | 'target'} props.sideName
 * @param {import('core/damage/combatants').ResolvedUnit} props.unit
 * @param {string} props.detail
 * @param {() => void} props.onPress
 * @param {(unit: import('core/damage/combatants').UnitReference) => void} props.onChange
 * @param {React.ReactNode} [props.children] Further rows.
 */
export function UnitCard({sideName, unit, detail, onPress, onChange, children}) {
    const {warscroll, size, minSize, maxSize} = unit;
    const faction = useFaction(warscroll.factionId ?? unit.factionId);
    const [isAdjusting, setIsAdjusting] = useState(false);
    const title = formatCombatantName(unit);
    const isReinforced = size > minSize;
    const counters = listUnitCounters(unit, sideName);
    const stateLabel = getStateLabel(unit, sideName);

    function toggleReinforcement() {
        onChange(resizeUnit(createUnitReference(unit), isReinforced ? minSize : maxSize));
    }

    return (
        <Card>
            <View>
                <CardItem
                    aria-label={`Change ${sideName}: ${title}, ${detail}`}
                    leading={<FactionEmblem faction={faction} width={36} />}
                    title={title}
                    titleVariant="heading"
                    detail={detail}
                    hasChevron
                    onPress={onPress}
                />
                {(counters.length > 0 || maxSize > minSize) && (
                    <View style={styles.chips}>
                        <ChipRow>
                            {maxSize > minSize && (
                                <FilterChip
                                    label="Reinforced"
                                    isSelected={isReinforced}
                                    onPress={toggleReinforcement}
                                />
                            )}
                            {counters.length > 0 && (
                                <FilterChip
                                    label={stateLabel}
                                    leading={<Icon source={SlidersHorizontal} size={14} />}
                                    onPress={() => setIsAdjusting(true)}
                                />
                            )}
                        </ChipRow>
                    </View>
                )}
                {isAdjusting && (
                    <UnitStateSheet
                        title={stateLabel}
                        unit={unit}
                        counters={counters}
                        onChange={onChange}
                        onClose={() => setIsAdjusting(false)}
                    />
                )}
            </View>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    chips: {marginTop: -4, paddingHorizontal: SPACING.card, paddingBottom: 6},
});
