import sortBy from 'lodash/sortBy.js';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {createTextFilter} from 'core/text';
import {
    Button,
    EmptyState,
    PendingScreen,
    Screen,
    ScreenHeader,
    SCROLL_PROPS,
    SearchField,
    useBottomPadding,
} from 'app/components';
import {GlossaryCard} from 'app/components/rules/GlossarySheet';
import {useSharedRules} from 'app/hooks';
import {SPACING} from 'app/theme';

function renderEntry({item}) {
    return <GlossaryCard term={item.term} body={item.body} />;
}

/**
 * Every game term with its explanation. A search lists matching terms before matching explanations.
 *
 * @param {{onBack: () => void}} props
 */
export function GlossaryScreen({onBack}) {
    const rulesQuery = useSharedRules();
    const paddingBottom = useBottomPadding();
    const [query, setQuery] = useState('');
    if (!rulesQuery.isSuccess) {
        return <PendingScreen query={rulesQuery} onBack={onBack} />;
    }
    const matchesQuery = createTextFilter(query);
    const entries = rulesQuery.data.glossary.filter(({term, body}) => matchesQuery(`${term} ${body}`));

    return (
        <Screen>
            <ScreenHeader title="Glossary" onBack={onBack} />
            <SearchField placeholder="Search the glossary" value={query} onChangeText={setQuery} style={styles.field} />
            <FlatList
                {...SCROLL_PROPS}
                data={sortBy(entries, ({term}) => !matchesQuery(term))}
                keyExtractor={({term}) => term}
                renderItem={renderEntry}
                contentContainerStyle={[styles.content, {paddingBottom}]}
                ListEmptyComponent={
                    <EmptyState icon={Search} title="Nothing by that name" message={`No term matches “${query}”.`}>
                        <Button label="Show every term" variant="secondary" onPress={() => setQuery('')} />
                    </EmptyState>
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    field: {marginHorizontal: SPACING.screen, marginBottom: SPACING.gap},
    content: {flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.screen},
});
