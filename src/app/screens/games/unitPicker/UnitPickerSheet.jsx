import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {BottomSheet, Button, FactionField, Notice, SearchField, SegmentedControl} from 'app/components';
import {ArmyLoadState} from 'app/components/games/ArmyLoadState';
import {useFactionRules} from 'app/hooks';
import {SPACING} from 'app/theme';
import {resolveList} from 'core/armyLists';
import {editSideUnits, getSideSetup, setSideFaction} from 'core/games';
import {joinDetails} from 'core/text';
import {POSSESSIVES} from '../sideWords';
import {OfferedUnitList, PickedUnitList} from './UnitLists';

/**
 * @typedef {import('../setup/GameSetupForm').SetupProps & {
 *     side: import('core/games/sides').Side,
 *     onClose: () => void,
 * }} SideSheetProps
 */

function MissingRules({rulesQuery, factionId, onSelectFaction}) {
    if (!factionId) {
        return <FactionField label="Faction" factionId={null} onSelect={onSelectFaction} />;
    }
    if (rulesQuery.data === null) {
        return (
            <Notice
                tone="warning"
                title="This faction isn’t in the loaded rules"
                detail="Choose another in the set-up."
            />
        );
    }
    return <ArmyLoadState query={rulesQuery} />;
}

/**
 * Adds, reinforces and removes a side's units, saving each change. It first asks for a faction if the side has none.
 *
 * @param {SideSheetProps} props
 */
export function UnitPickerSheet({setup, side, onChange, onClose}) {
    const {list, factionId, factionName} = getSideSetup(setup, side);
    const [isAdding, setIsAdding] = useState(!list?.units.length);
    const [query, setQuery] = useState('');
    const rulesQuery = useFactionRules(factionId);
    const factionRules = rulesQuery.data;
    const resolvedList = useMemo(() => list && factionRules && resolveList(list, factionRules), [list, factionRules]);
    const pickedUnits = resolvedList?.units ?? [];
    const editUnits = useCallback(
        (editList) => onChange((latest) => editSideUnits(latest, side, factionRules, editList)),
        [onChange, side, factionRules],
    );

    const toolbar = (
        <View style={styles.toolbar}>
            <SegmentedControl
                accessibilityLabel="Units shown"
                options={[
                    {value: true, label: 'Add units'},
                    {value: false, label: `Picked · ${pickedUnits.length}`},
                ]}
                value={isAdding}
                onChange={setIsAdding}
            />
            {isAdding && <SearchField placeholder="Search units" value={query} onChangeText={setQuery} />}
        </View>
    );

    function renderContent() {
        if (!factionRules) {
            return (
                <View style={styles.message}>
                    <MissingRules
                        rulesQuery={rulesQuery}
                        factionId={factionId}
                        onSelectFaction={(faction) => onChange((latest) => setSideFaction(latest, side, faction))}
                    />
                </View>
            );
        }
        if (!isAdding) {
            return <PickedUnitList pickedUnits={pickedUnits} onEdit={editUnits} />;
        }
        return (
            <OfferedUnitList
                factionRules={factionRules}
                army={resolvedList?.army ?? factionRules.armiesById.get(factionId)}
                query={query}
                pickedUnits={pickedUnits}
                onEdit={editUnits}
            />
        );
    }

    return (
        <BottomSheet
            title={`${POSSESSIVES[side]} units`}
            subtitle={joinDetails([
                factionName || 'Choose a faction first',
                resolvedList && `${resolvedList.totalPoints} pts`,
            ])}
            isTall
            isScrollable={false}
            toolbar={factionRules && toolbar}
            footer={<Button label="Done" flex={1} onPress={onClose} />}
            onClose={onClose}>
            {renderContent()}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    toolbar: {gap: SPACING.gap},
    message: {paddingHorizontal: SPACING.screen},
});
