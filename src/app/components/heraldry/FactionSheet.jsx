import {useState} from 'react';
import {createTextFilter} from 'core/text';
import {useRulesManifest} from 'app/hooks';
import {Notice} from '../feedback/Notice';
import {SearchField} from '../fields/SearchField';
import {Section} from '../layout/SectionHeader';
import {Tile, TileGrid} from '../layout/TileGrid';
import {BottomSheet} from '../sheets/BottomSheet';
import {getAllianceColor, groupByAlliance} from './alliances';
import {FactionEmblem} from './Emblem';

/** Up to this many factions fit without scrolling, and need neither headings nor a search. */
const MAX_UNGROUPED_COUNT = 8;

/**
 * Offers every faction of the loaded rules. It closes itself after a choice.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string | null} [props.factionId] The current choice.
 * @param {(faction: import('core/rules/snapshot').FactionSummary) => void} props.onSelect
 * @param {() => void} props.onClose
 */
export function FactionSheet({title, factionId, onSelect, onClose}) {
    const {factions} = useRulesManifest();
    const [query, setQuery] = useState('');

    function renderTile(faction) {
        function selectFaction() {
            onClose();
            onSelect(faction);
        }
        return (
            <Tile key={faction.id} label={faction.name} isSelected={faction.id === factionId} onPress={selectFaction}>
                <FactionEmblem faction={faction} />
            </Tile>
        );
    }

    if (factions.length <= MAX_UNGROUPED_COUNT) {
        return (
            <BottomSheet title={title} onClose={onClose}>
                <TileGrid columnCount={2}>{factions.map(renderTile)}</TileGrid>
            </BottomSheet>
        );
    }

    const matchesQuery = createTextFilter(query);
    const groups = groupByAlliance(factions.filter((faction) => matchesQuery(faction.name)));

    return (
        <BottomSheet
            title={title}
            isTall
            onClose={onClose}
            toolbar={<SearchField placeholder="Search factions" value={query} onChangeText={setQuery} />}>
            {groups.length === 0 && <Notice title={`No faction matches “${query}”`} />}
            {groups.map((group) => (
                <Section
                    key={group.grandAlliance}
                    title={group.grandAlliance}
                    color={getAllianceColor(group.grandAlliance)}
                    titleColor={getAllianceColor(group.grandAlliance)}>
                    <TileGrid columnCount={3}>{group.factions.map(renderTile)}</TileGrid>
                </Section>
            ))}
        </BottomSheet>
    );
}
