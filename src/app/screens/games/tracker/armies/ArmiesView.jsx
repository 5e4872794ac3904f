import range from 'lodash/range.js';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Shield from 'lucide-react-native/icons/shield';
import X from 'lucide-react-native/icons/x';
import {FlatList, StyleSheet, View} from 'react-native';
import {EmptyState, IconButton, Row, SCROLL_PROPS, Text} from 'app/components';
import {MatchupCard} from 'app/components/damage/MatchupCard';
import {ArmyLoadState} from 'app/components/games/ArmyLoadState';
import {useGameArmy} from 'app/hooks/useGameArmy';
import {SPACING} from 'app/theme';
import {getOtherSide, mapSides, SIDES, sumDamageByUnitId} from 'core/games';
import {POSSESSIVES} from '../../sideWords';
import {ActionBar} from '../ActionBar';
import {LinkButton} from '../LinkButton';
import {RosterCard} from './RosterCard';
import {RosterEnd} from './RosterEnd';
import {useMatchupSelection} from './useMatchupSelection';

/**
 * @typedef {object} ArmyCallbacks
 * @property {(combatant: import('core/damage/combatants').Combatant) => void} onOpenWarscroll Keep it stable.
 * @property {(request: import('core/damage/setup').OddsRequest) => void} onOpenOdds
 * @property {() => void} onOpenMatchups
 */

function describeSelection(combatants) {
    const missingSides = SIDES.filter((side) => !combatants[side]);
    if (missingSides.length === 1) {
        return `Now tap one of ${POSSESSIVES[missingSides[0]].toLowerCase()} units`;
    }
    return missingSides.length === 0 ? 'Odds use the health left' : 'Tap two units for odds';
}

function OddsHint({combatants, onOpenMatchups}) {
    return (
        <Row style={styles.hintRow}>
            <Text variant="caption" color="textSecondary" style={styles.column}>
                {describeSelection(combatants)}
            </Text>
            <LinkButton label="Matchups" icon={Grid} onPress={onOpenMatchups} />
        </Row>
    );
}

function MatchupDock({selection: {combatants, attackingSide, swapAttacker, clearSelection}, onOpenOdds}) {
    if (!combatants.me || !combatants.opponent) {
        return null;
    }
    return (
        <Row gap={0} style={styles.dock}>
            <MatchupCard
                attacker={combatants[attackingSide]}
                target={combatants[getOtherSide(attackingSide)]}
                onOpenOdds={onOpenOdds}
                style={styles.column}
            />
            <View>
                <IconButton icon={X} accessibilityLabel="Close the odds" onPress={clearSelection} />
                <IconButton
                    icon={ArrowLeftRight}
                    color="accent"
                    accessibilityLabel="Swap attacker and target"
                    onPress={swapAttacker}
                />
            </View>
        </Row>
    );
}

/**
 * The Armies view: both rosters side by side, with the odds of the selected pair under them.
 *
 * @param {ArmyCallbacks & {
 *     tracker: import('../useTracker').Tracker,
 *     notices: React.ReactNode,
 *     onChooseArmy: (side: import('core/games/sides').Side) => void,
 * }} props
 */
export function ArmiesView({tracker, notices, onChooseArmy, onOpenWarscroll, onOpenOdds, onOpenMatchups}) {
    const {state, dispatch, openSheet} = tracker;
    const armies = {me: useGameArmy(state.game, 'me'), opponent: useGameArmy(state.game, 'opponent')};
    const damageBySide = mapSides((side) => sumDamageByUnitId(state.game, side));
    const selection = useMatchupSelection(armies, damageBySide);
    const unavailableArmy = Object.values(armies).find(({isPending, isError}) => isPending || isError);
    const unitCounts = SIDES.map((side) => armies[side].roster.length);
    const isEmpty = !unavailableArmy && Math.max(...unitCounts) === 0;

    function refetchArmies() {
        Object.values(armies)
            .filter(({isError}) => isError)
            .forEach(({refetch}) => refetch());
    }

    function renderCell(side, rowIndex) {
        const {roster} = armies[side];
        const unit = roster[rowIndex];
        if (!unit) {
            return (
                rowIndex === roster.length && (
                    <RosterEnd
                        side={side}
                        isEmpty={roster.length === 0}
                        onEdit={() => openSheet('unitPicker', {side})}
                        onChooseArmy={() => onChooseArmy(side)}
                    />
                )
            );
        }
        return (
            <RosterCard
                side={side}
                unit={unit}
                recordedDamage={damageBySide[side].get(unit.id)}
                isSelected={selection.combatants[side]?.id === unit.id}
                dispatch={dispatch}
                openSheet={openSheet}
                onSelect={selection.toggleUnit}
                onOpenWarscroll={onOpenWarscroll}
            />
        );
    }

    return (
        <>
            <FlatList
                {...SCROLL_PROPS}
                data={unavailableArmy ? [] : range(Math.max(...unitCounts) + 1)}
                keyExtractor={String}
                initialNumToRender={6}
                renderItem={({item: rowIndex}) => (
                    <View style={styles.row}>
                        {SIDES.map((side) => (
                            <View key={side} style={styles.column}>
                                {renderCell(side, rowIndex)}
                            </View>
                        ))}
                    </View>
                )}
                ListHeaderComponent={
                    <View style={styles.header}>
                        {notices}
                        {unavailableArmy && <ArmyLoadState query={{...unavailableArmy, refetch: refetchArmies}} />}
                        {Math.min(...unitCounts) > 0 && (
                            <OddsHint combatants={selection.combatants} onOpenMatchups={onOpenMatchups} />
                        )}
                    </View>
                }
                ListFooterComponent={
                    isEmpty ? (
                        <EmptyState
                            icon={Shield}
                            title="No units yet"
                            message="Add either army to count damage and see each unit’s odds."
                        />
                    ) : null
                }
                contentContainerStyle={styles.content}
            />
            <MatchupDock selection={selection} onOpenOdds={onOpenOdds} />
            <ActionBar tracker={tracker} />
        </>
    );
}

const styles = StyleSheet.create({
    content: {paddingHorizontal: SPACING.card, paddingTop: SPACING.gap},
    header: {gap: SPACING.gap},
    hintRow: {marginTop: -SPACING.gap, paddingLeft: 4},
    row: {flexDirection: 'row', gap: SPACING.gap, paddingBottom: SPACING.gap},
    column: {flex: 1},
    dock: {paddingLeft: SPACING.card, paddingRight: 2, paddingVertical: SPACING.gap},
});
