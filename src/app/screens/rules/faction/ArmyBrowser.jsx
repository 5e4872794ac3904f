import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {createArmyPage} from 'core/rules';
import {formatCount, joinDetails} from 'core/text';
import {ChipRow, EmptyState, FilterChip, IconButton, SegmentedControl} from 'app/components';
import {SPACING} from 'app/theme';
import {BookmarkButton} from '../shared/BookmarkButton';
import {CompactHeader, ExpandedHeader, HeaderButtons, useScrollOffset} from '../shared/PageHeader';
import {ArmySectionList} from './ArmySectionList';
import {ARMY_VIEWS, listArmySections} from './sections';

/**
 * An army's banner above one of its views, with chips that narrow the view to one section.
 *
 * @param {object} props
 * @param {import('./sections').ArmyContext} props.context
 * @param {string} props.view
 * @param {(view: string) => void} props.onChangeView
 * @param {() => void} props.onSearch
 * @param {() => void} props.onBack
 */
export function ArmyBrowser({context, view, onChangeView, onSearch, onBack}) {
    const {rules, army} = context;
    const {faction} = rules;
    const {scrollOffset, scrollProps} = useScrollOffset();
    const [sectionKey, setSectionKey] = useState(null);
    const sections = useMemo(() => listArmySections(context, {view, query: ''}), [context, view]);
    const selectedSection = sections.find(({key}) => key === sectionKey);

    const header = (
        <>
            <ExpandedHeader
                faction={faction}
                overline={army.isArmyOfRenown ? faction.name : `Grand Alliance ${faction.grandAlliance}`}
                title={army.name}
                caption={joinDetails([
                    army.isArmyOfRenown && 'Army of Renown',
                    formatCount(army.units.length, 'unit'),
                    army.isLegends && 'Legends',
                ])}
            />
            <View style={styles.controls}>
                <SegmentedControl accessibilityLabel="View" options={ARMY_VIEWS} value={view} onChange={onChangeView} />
                {sections.length > 1 && (
                    <ChipRow key={view} isScrollable>
                        {sections.map(({key}) => (
                            <FilterChip
                                key={key}
                                label={key}
                                isSelected={key === sectionKey}
                                onPress={() => setSectionKey(key === sectionKey ? null : key)}
                            />
                        ))}
                    </ChipRow>
                )}
            </View>
        </>
    );

    return (
        <>
            <CompactHeader faction={faction} title={army.name} scrollOffset={scrollOffset} buttonCount={2} />
            <HeaderButtons onBack={onBack}>
                <BookmarkButton bookmark={{...createArmyPage(faction, army), factionId: faction.id}} />
                <IconButton icon={Search} color="onFaction" accessibilityLabel="Search this army" onPress={onSearch} />
            </HeaderButtons>
            <ArmySectionList
                {...scrollProps}
                context={context}
                sections={selectedSection ? [selectedSection] : sections}
                ListHeaderComponent={header}
                ListEmptyComponent={
                    <EmptyState
                        icon={Sparkles}
                        title={`No ${view}`}
                        message={`The rules data gives this army no ${view} of its own.`}
                    />
                }
            />
        </>
    );
}

const styles = StyleSheet.create({
    controls: {gap: 6, paddingTop: SPACING.card, paddingHorizontal: SPACING.screen},
});
