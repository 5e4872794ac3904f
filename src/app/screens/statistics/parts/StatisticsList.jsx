import Swords from 'lucide-react-native/icons/swords';
import {FlatList, StyleSheet} from 'react-native';
import {EmptyState, SCROLL_PROPS, useBottomPadding} from 'app/components';
import {SPACING} from 'app/theme';
import {Footnote} from './Notes';

/**
 * The virtualised list of a screen that shows one section in full.
 *
 * @param {{footnote?: string} & import('react-native').FlatListProps<{key: string}>} props
 */
export function StatisticsList({footnote, contentContainerStyle, ...listProps}) {
    return (
        <FlatList
            {...SCROLL_PROPS}
            initialNumToRender={16}
            windowSize={7}
            ListEmptyComponent={
                <EmptyState icon={Swords} title="No games left here" message="These games have been deleted." />
            }
            ListFooterComponent={footnote && listProps.data.length > 0 ? <Footnote>{footnote}</Footnote> : null}
            ListFooterComponentStyle={styles.footer}
            contentContainerStyle={[styles.content, {paddingBottom: useBottomPadding()}, contentContainerStyle]}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, paddingHorizontal: SPACING.screen},
    footer: {paddingTop: SPACING.gap},
});
