import chunk from 'lodash/chunk.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import BookA from 'lucide-react-native/icons/book-a';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MapIcon from 'lucide-react-native/icons/map';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatCount} from 'core/text';
import {
    BannerRod,
    ChipRow,
    DeferredContent,
    FactionEmblem,
    FactionPanel,
    getAllianceColor,
    groupByAlliance,
    Icon,
    RulesBanner,
    ScreenContent,
    Section,
    Text,
    Tile,
    TileGrid,
    Touchable,
} from 'app/components';
import {useRulesManifest} from 'app/hooks';
import {useTextFit} from 'app/hooks/useTextFit';
import {SPACING} from 'app/theme';
import {AllianceChips} from './AllianceChips';

const REFERENCES = [
    {name: 'quickReference', label: 'Quick reference', icon: ListOrdered},
    {name: 'season', label: 'Plans and tactics', icon: MapIcon},
    {name: 'glossary', label: 'Glossary', icon: BookA},
];

/** Up to this many factions would leave most tiles of each alliance's row empty, so they hang as banners. */
const MAX_BANNER_COUNT = 6;

const TILE_COLUMN_COUNT = 3;

/** The rows of faction tiles that fill the visible area of the tallest phone. */
const VISIBLE_TILE_ROW_COUNT = 5;

function countTileRows(groups) {
    return sumBy(groups, ({factions}) => Math.ceil(factions.length / TILE_COLUMN_COUNT));
}

function FactionBanners({factions, onSelect}) {
    return chunk(factions, 2).map((rowFactions) => (
        <View key={rowFactions[0].id} style={styles.bannerRow}>
            <BannerRod />
            <View style={styles.banners}>
                {rowFactions.map((faction) => (
                    <Touchable
                        key={faction.id}
                        aria-label={faction.name}
                        onPress={() => onSelect(faction)}
                        style={styles.banner}>
                        <FactionPanel faction={faction} style={styles.panel}>
                            <View style={styles.bannerContent}>
                                <FactionEmblem faction={faction} width={48} />
                                <View style={styles.bannerName}>
                                    <Text variant="heading" color="onFaction" align="center">
                                        {faction.name}
                                    </Text>
                                </View>
                                <Text variant="overline" color="emblemBorder" align="center">
                                    {faction.grandAlliance}
                                </Text>
                            </View>
                        </FactionPanel>
                    </Touchable>
                ))}
            </View>
        </View>
    ));
}

function AllianceSection({grandAlliance, factions, onSelect}) {
    const {isNarrow} = useTextFit();
    const color = getAllianceColor(grandAlliance);

    return (
        <Section
            title={grandAlliance}
            color={color}
            titleColor={color}
            caption={formatCount(factions.length, 'faction')}>
            <TileGrid columnCount={TILE_COLUMN_COUNT}>
                {sortBy(factions, 'isLegends').map((faction) => (
                    <Tile
                        key={faction.id}
                        label={faction.name}
                        detail={faction.isLegends ? 'Legends' : undefined}
                        isProminent={!isNarrow}
                        onPress={() => onSelect(faction)}>
                        <FactionEmblem faction={faction} />
                    </Tile>
                ))}
            </TileGrid>
        </Section>
    );
}

/**
 * The content of the Rules tab while nothing is searched for.
 *
 * @type {React.FC<{
 *     grandAlliance: string | null,
 *     onChangeAlliance: (grandAlliance: string | null) => void,
 *     onOpenLink: (link: import('core/rules/links').RulesLink) => void,
 *     onOpenReference: (name: string) => void,
 * }>}
 */
export const Directory = memo(function DirectoryContent({
    grandAlliance,
    onChangeAlliance,
    onOpenLink,
    onOpenReference,
}) {
    const {factions} = useRulesManifest();
    const groups = groupByAlliance(factions).filter((group) => !grandAlliance || group.grandAlliance === grandAlliance);
    const openFaction = (faction) => onOpenLink({type: 'faction', factionId: faction.id});

    return (
        <ScreenContent>
            <RulesBanner isHiddenWhenCurrent />
            <TileGrid columnCount={REFERENCES.length}>
                {REFERENCES.map(({name, label, icon}) => (
                    <Tile key={name} label={label} onPress={() => onOpenReference(name)}>
                        <Icon source={icon} color="accent" />
                    </Tile>
                ))}
            </TileGrid>
            <ChipRow isScrollable>
                <AllianceChips value={grandAlliance} onChange={onChangeAlliance} />
            </ChipRow>
            {factions.length <= MAX_BANNER_COUNT ? (
                <FactionBanners factions={groups.flatMap((group) => group.factions)} onSelect={openFaction} />
            ) : (
                groups.map((group, index) => (
                    <DeferredContent
                        key={group.grandAlliance}
                        isVisible={countTileRows(groups.slice(0, index)) < VISIBLE_TILE_ROW_COUNT}>
                        <AllianceSection {...group} onSelect={openFaction} />
                    </DeferredContent>
                ))
            )}
        </ScreenContent>
    );
});

const styles = StyleSheet.create({
    bannerRow: {marginBottom: 4},
    banners: {flexDirection: 'row', gap: SPACING.gap, paddingHorizontal: SPACING.gap},
    banner: {flex: 1},
    panel: {flexGrow: 1, minHeight: 184},
    bannerContent: {flexGrow: 1, alignItems: 'center', padding: SPACING.card, paddingTop: SPACING.screen},
    bannerName: {flexGrow: 1, justifyContent: 'center', maxWidth: '100%', paddingVertical: 2},
});
