import sortBy from 'lodash/sortBy.js';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {useTextFit} from 'app/hooks/useTextFit';
import {useRulesManifest} from 'app/hooks';
import {Field} from '../fields/Field';
import {Icon} from '../Icon';
import {Tile, TileGrid} from '../layout/TileGrid';
import {FactionEmblem} from './Emblem';
import {FactionSheet} from './FactionSheet';

const COLUMN_COUNT = 4;
const NARROW_COLUMN_COUNT = 3;

function selectVisibleFactions(factions, {recentFactionIds, factionId, tileCount}) {
    if (factions.length <= tileCount) {
        return factions;
    }
    const getRecencyIndex = ({id}) => (recentFactionIds.includes(id) ? recentFactionIds.indexOf(id) : Infinity);
    const suggestions = sortBy(factions, [getRecencyIndex, 'isLegends']).slice(0, tileCount - 1);
    const selectedFaction = factions.find(({id}) => id === factionId);
    return !selectedFaction || suggestions.includes(selectedFaction)
        ? suggestions
        : [selectedFaction, ...suggestions.slice(0, -1)];
}

/**
 * A form field that offers the recent factions as tiles, and the rest in a sheet.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string | null} props.factionId
 * @param {(faction: import('core/rules/snapshot').FactionSummary) => void} props.onSelect
 * @param {string[]} [props.recentFactionIds] Most recent first.
 * @param {number} [props.rowCount]
 * @param {string | null} [props.error]
 */
export function FactionField({label, factionId, onSelect, recentFactionIds = [], rowCount = 1, error}) {
    const {factions} = useRulesManifest();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const columnCount = useTextFit().isNarrow ? NARROW_COLUMN_COUNT : COLUMN_COUNT;
    const visibleFactions = selectVisibleFactions(factions, {
        recentFactionIds,
        factionId,
        // A narrow layout offers no fewer factions, and completes its last row.
        tileCount: Math.ceil((rowCount * COLUMN_COUNT) / columnCount) * columnCount,
    });

    return (
        <Field label={label} error={error}>
            <View role="radiogroup" aria-label={label}>
                <TileGrid columnCount={columnCount}>
                    {visibleFactions.map((faction) => (
                        <Tile
                            key={faction.id}
                            label={faction.shortName}
                            accessibilityLabel={faction.name}
                            isSelected={faction.id === factionId}
                            onPress={() => onSelect(faction)}>
                            <FactionEmblem faction={faction} width={34} />
                        </Tile>
                    ))}
                    {visibleFactions.length < factions.length && (
                        <Tile
                            label={`All ${factions.length}`}
                            accessibilityLabel={`All ${factions.length} factions`}
                            onPress={() => setIsSheetOpen(true)}>
                            <View style={styles.icon}>
                                <Icon source={LayoutGrid} size={24} />
                            </View>
                        </Tile>
                    )}
                </TileGrid>
            </View>
            {isSheetOpen && (
                <FactionSheet
                    title={label}
                    factionId={factionId}
                    onSelect={onSelect}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </Field>
    );
}

const styles = StyleSheet.create({
    icon: {height: 40, justifyContent: 'center'},
});
