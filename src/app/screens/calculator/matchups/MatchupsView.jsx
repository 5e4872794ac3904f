import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {calculateMatchupGrid, createOddsRequest, MAX_GRID_SIZE} from 'core/damage';
import {FilterChip, Notice, Row, SCROLL_PROPS, SegmentedControl, useBottomPadding} from 'app/components';
import {SPACING} from 'app/theme';
import {WEAPON_KIND_OPTIONS} from '../weaponKinds';
import {MatchupHeadings, MatchupRows, useMatchupLayout} from './MatchupTable';

const DIRECTION_OPTIONS = [
    {value: false, label: 'You attack'},
    {value: true, label: 'They attack'},
];

function MatchupControls({options, onChange}) {
    const {isReversed, isRanged, hasCharged} = options;

    return (
        <>
            <SegmentedControl
                accessibilityLabel="Direction"
                options={DIRECTION_OPTIONS}
                value={isReversed}
                onChange={(value) => onChange({...options, isReversed: value})}
            />
            <Row>
                <SegmentedControl
                    accessibilityLabel="Weapons"
                    options={WEAPON_KIND_OPTIONS}
                    value={isRanged}
                    onChange={(value) => onChange({...options, isRanged: value, hasCharged: false})}
                    style={styles.weaponKind}
                />
                {!isRanged && (
                    <FilterChip
                        label="Charged"
                        isSelected={hasCharged}
                        onPress={() => onChange({...options, hasCharged: !hasCharged})}
                    />
                )}
            </Row>
        </>
    );
}

function GridNotice({grid, isRanged}) {
    if (grid.targets.length === 0) {
        return <Notice title="There are no units to attack" />;
    }
    if (grid.rows.length === 0) {
        return <Notice title={`No attacking unit has a ${isRanged ? 'ranged' : 'melee'} weapon`} />;
    }
    return (
        grid.isTruncated && (
            <Notice tone="warning" title={`Only the first ${MAX_GRID_SIZE} units of an army are shown`} />
        )
    );
}

/**
 * Two armies' matchups with their controls. It fills the rest of a screen, whether the units come from lists or a game.
 *
 * @param {object} props Keep the arrays and the callback stable, as a change recalculates the grid.
 * @param {import('core/damage/combatants').Combatant[]} props.ownCombatants
 * @param {import('core/damage/combatants').Combatant[]} props.opposingCombatants
 * @param {(request: import('core/damage/setup').OddsRequest) => void} props.onOpenOdds
 * @param {React.ReactNode} [props.header] Scrolls away with the controls.
 */
export function MatchupsView({ownCombatants, opposingCombatants, onOpenOdds, header}) {
    const paddingBottom = useBottomPadding();
    const layout = useMatchupLayout();
    const [options, setOptions] = useState({isReversed: false, isRanged: false, hasCharged: false});
    const {isReversed, isRanged, hasCharged} = useDeferredValue(options);
    const attackers = isReversed ? opposingCombatants : ownCombatants;
    const defenders = isReversed ? ownCombatants : opposingCombatants;

    const grid = useMemo(
        () => calculateMatchupGrid(attackers, defenders, {isRanged, hasCharged}),
        [attackers, defenders, isRanged, hasCharged],
    );
    const openOdds = useCallback(
        (attacker, target) => onOpenOdds(createOddsRequest(attacker, target, {isRanged, hasCharged})),
        [onOpenOdds, isRanged, hasCharged],
    );

    return (
        <ScrollView {...SCROLL_PROPS} stickyHeaderIndices={[1]} contentContainerStyle={{paddingBottom}}>
            <View style={styles.controls}>
                {header}
                <MatchupControls options={options} onChange={setOptions} />
                <GridNotice grid={grid} isRanged={isRanged} />
            </View>
            <View>{grid.rows.length > 0 && <MatchupHeadings targets={grid.targets} layout={layout} />}</View>
            <MatchupRows grid={grid} layout={layout} onSelect={openOdds} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    controls: {gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.card},
    weaponKind: {flex: 1},
});
