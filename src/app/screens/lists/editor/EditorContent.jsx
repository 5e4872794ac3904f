import {memo, useDeferredValue, useState} from 'react';
import {StyleSheet} from 'react-native';
import {DeferredContent, Divider, ScreenContent, StorageNotices} from 'app/components';
import {ListResults} from 'app/components/statistics/ListResults';
import {ConflictNotice} from 'app/components/sync/ConflictNotice';
import {ArmyOptionsCard} from './armyOptions/ArmyOptionsCard';
import {SavedOptionsSection} from './armyOptions/SavedOptionsSection';
import {EditorNotices} from './EditorNotices';
import {ListOverview} from './ListOverview';
import {Roster} from './Roster';

/** With more units than these, the section starts below the visible area of the tallest phone. */
const MAX_UNITS_ABOVE_VISIBLE_OVERVIEW = 7;
const MAX_UNITS_ABOVE_VISIBLE_RESULTS = 3;

/** Scrolling content with a line above it while it is scrolled. */
function DividedContent({children}) {
    const [isScrolled, setIsScrolled] = useState(false);
    return (
        <>
            <Divider style={!isScrolled && styles.hidden} />
            <ScreenContent
                scrollEventThrottle={16}
                onScroll={({nativeEvent}) => setIsScrolled(nativeEvent.contentOffset.y > 0)}>
                {children}
            </ScreenContent>
        </>
    );
}

const Sections = memo(function SectionsContent({record, onDiscarded, onReview, onOpenStatistics, ...editorProps}) {
    const {resolvedList} = editorProps;
    const unitCount = resolvedList.fieldedUnits.length;

    return (
        <DividedContent>
            <StorageNotices />
            <ConflictNotice record={record} onDiscarded={onDiscarded} />
            <EditorNotices {...editorProps} onReview={onReview} />
            {resolvedList.army && <ArmyOptionsCard {...editorProps} />}
            <Roster {...editorProps} />
            {!resolvedList.army && <SavedOptionsSection resolvedList={resolvedList} />}
            <DeferredContent isVisible={unitCount <= MAX_UNITS_ABOVE_VISIBLE_OVERVIEW}>
                <ListOverview {...editorProps} />
            </DeferredContent>
            <DeferredContent isVisible={unitCount <= MAX_UNITS_ABOVE_VISIBLE_RESULTS}>
                <ListResults listId={record.id} onOpenStatistics={onOpenStatistics} />
            </DeferredContent>
        </DividedContent>
    );
});

function useOptionallyDeferredValue(value, isDeferred) {
    const deferredValue = useDeferredValue(value);
    return isDeferred ? deferredValue : value;
}

/**
 * The editor's scrolling content: notices, army options, roster, overview and results.
 *
 * @param {import('./useListEditor').EditorProps & {
 *     record: import('core/sync/records').LocalRecord,
 *     isCovered: boolean,
 *     onDiscarded: () => void,
 *     onReview: () => void,
 *     onOpenStatistics: () => void,
 * }} props While `isCovered` by a sheet, an edit renders here only after that sheet has shown it.
 */
export function EditorContent({record, resolvedList, violations, isCovered, ...sectionProps}) {
    return (
        <Sections
            record={useOptionallyDeferredValue(record, isCovered)}
            resolvedList={useOptionallyDeferredValue(resolvedList, isCovered)}
            violations={useOptionallyDeferredValue(violations, isCovered)}
            {...sectionProps}
        />
    );
}

const styles = StyleSheet.create({
    hidden: {opacity: 0},
});
