import Search from 'lucide-react-native/icons/search';
import {memo, useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {Keyboard, SectionList, StyleSheet, View} from 'react-native';
import {findNearestTitle, searchRules} from 'core/rules';
import {
    Button,
    CardSlice,
    ChipRow,
    EmptyState,
    FilterChip,
    SCROLL_PROPS,
    ScreenContent,
    SectionHeader,
} from 'app/components';
import {SearchResultRow} from 'app/components/rules/SearchResultRow';
import {SPACING} from 'app/theme';
import {AllianceChips} from './AllianceChips';

const PREVIEW_COUNT = 4;

function NoResults({index, query, grandAlliance, onChangeQuery, onChangeAlliance}) {
    const nearestTitle = grandAlliance ? null : findNearestTitle(index, query);
    const scope = grandAlliance ? ` in ${grandAlliance}` : '';

    return (
        <ScreenContent>
            <EmptyState
                icon={Search}
                title="Nothing by that name"
                message={`No warscroll, ability or keyword${scope} matches “${query.trim()}”.`}>
                {grandAlliance ? (
                    <Button label="Search every alliance" variant="secondary" onPress={() => onChangeAlliance(null)} />
                ) : (
                    <Button
                        label={nearestTitle ? `Search for ${nearestTitle}` : 'Browse the factions'}
                        variant="secondary"
                        onPress={() => onChangeQuery(nearestTitle ?? '')}
                    />
                )}
            </EmptyState>
        </ScreenContent>
    );
}

function Filters({groups, selectedGroup, onChangeGroup, grandAlliance, onChangeAlliance}) {
    return (
        <View style={styles.margins}>
            <ChipRow key={grandAlliance} isScrollable>
                {grandAlliance ? (
                    <FilterChip label={grandAlliance} isSelected onPress={() => onChangeAlliance(null)} />
                ) : null}
                {groups.length > 1 &&
                    groups.map((group) => (
                        <FilterChip
                            key={group.key}
                            label={`${group.title} · ${group.results.length}`}
                            isSelected={group === selectedGroup}
                            onPress={() => onChangeGroup(group === selectedGroup ? null : group.key)}
                        />
                    ))}
                {grandAlliance ? null : <AllianceChips value={null} onChange={onChangeAlliance} />}
            </ChipRow>
        </View>
    );
}

/**
 * The results of a search, grouped by kind, with filters for one group and one grand alliance.
 *
 * @type {React.FC<{
 *     index: import('core/rules/search/searchIndex').SearchIndex,
 *     query: string,
 *     grandAlliance: string | null,
 *     onChangeQuery: (query: string) => void,
 *     onChangeAlliance: (grandAlliance: string | null) => void,
 *     onOpenLink: (link: import('core/rules/links').RulesLink) => void,
 * }>}
 */
export const SearchResults = memo(function SearchResultsContent({onOpenLink, ...searchProps}) {
    const {index, query, grandAlliance, onChangeAlliance} = searchProps;
    const [groupKey, setGroupKey] = useState(null);
    const groups = useMemo(() => searchRules(index, query, {grandAlliance}), [index, query, grandAlliance]);
    const openEntry = useCallback((entry) => onOpenLink(entry.link), [onOpenLink]);
    const listRef = useRef(null);

    useEffect(() => {
        listRef.current?.getScrollResponder()?.scrollTo({y: 0, animated: false});
    }, [groups, groupKey]);

    if (groups.length === 0) {
        return <NoResults {...searchProps} />;
    }
    const selectedGroup = groups.length === 1 ? groups[0] : groups.find(({key}) => key === groupKey);
    const sections = selectedGroup
        ? [{...selectedGroup, data: selectedGroup.results}]
        : groups.map((group) => ({...group, data: group.results.slice(0, PREVIEW_COUNT)}));

    return (
        <>
            <Filters
                groups={groups}
                selectedGroup={selectedGroup}
                onChangeGroup={setGroupKey}
                grandAlliance={grandAlliance}
                onChangeAlliance={onChangeAlliance}
            />
            <SectionList
                ref={listRef}
                {...SCROLL_PROPS}
                onScrollBeginDrag={Keyboard.dismiss}
                stickySectionHeadersEnabled={false}
                initialNumToRender={14}
                windowSize={5}
                sections={sections}
                keyExtractor={({entry}) => String(entry.id)}
                contentContainerStyle={[styles.margins, styles.content]}
                renderSectionHeader={({section}) => (
                    <SectionHeader
                        title={section.title}
                        actionLabel={section.results.length > section.data.length ? 'Show all' : undefined}
                        onAction={() => setGroupKey(section.key)}
                    />
                )}
                renderItem={({item, index: rowIndex, section}) => (
                    <CardSlice isFirst={rowIndex === 0} isLast={rowIndex === section.data.length - 1}>
                        <SearchResultRow result={item} onPress={openEntry} />
                    </CardSlice>
                )}
            />
        </>
    );
});

const styles = StyleSheet.create({
    margins: {paddingHorizontal: SPACING.screen},
    content: {paddingBottom: SPACING.screen},
});
