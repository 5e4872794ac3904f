import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import {SCROLL_PROPS, SectionHeader} from 'app/components';
import {SPACING} from 'app/theme';
import {getCommandCost} from 'core/games';
import {ReminderCard} from './ReminderCard';

const SECTION_TITLES = {
    deployment: 'Deployment',
    phase: 'This phase',
    reaction: 'Reactions',
    anyTime: 'Any time',
    passive: 'Passives',
    hidden: 'Hidden',
};

/**
 * The scrolling part of the Phases view. Hidden abilities come last, and stay collapsed until they are asked for.
 *
 * @param {object} props Also accepts the callbacks of `ReminderCard`.
 * @param {import('core/games/checklist').Checklist['sections']} props.sections
 * @param {number} props.commandPoints
 * @param {React.ReactElement} props.header
 */
export function ReminderList({sections, commandPoints, header, ...cardCallbacks}) {
    const [showsHidden, setShowsHidden] = useState(false);

    function renderSectionHeader({section: {key, itemCount}}) {
        if (key === 'hidden') {
            return (
                <SectionHeader
                    title={SECTION_TITLES.hidden}
                    actionLabel={showsHidden ? 'Collapse' : `Show ${itemCount}`}
                    actionIcon={showsHidden ? ChevronUp : ChevronDown}
                    onAction={() => setShowsHidden(!showsHidden)}
                />
            );
        }
        const followsPhaseHeading = key === 'phase' && key === sections[0].name;
        return followsPhaseHeading ? null : <SectionHeader title={SECTION_TITLES[key]} caption={String(itemCount)} />;
    }

    function renderItem({item}) {
        const lacksCommandPoints = getCommandCost(item.reminder.ability) > commandPoints;
        return (
            <View style={styles.item}>
                <ReminderCard {...item} lacksCommandPoints={lacksCommandPoints} {...cardCallbacks} />
            </View>
        );
    }

    return (
        <SectionList
            {...SCROLL_PROPS}
            stickySectionHeadersEnabled={false}
            initialNumToRender={8}
            sections={sections.map(({name, items}) => ({
                key: name,
                itemCount: items.length,
                data: name === 'hidden' && !showsHidden ? [] : items,
            }))}
            keyExtractor={({reminder}) => reminder.key}
            renderSectionHeader={renderSectionHeader}
            renderItem={renderItem}
            ListHeaderComponent={header}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: {paddingHorizontal: SPACING.card},
    item: {paddingBottom: SPACING.gap},
});
