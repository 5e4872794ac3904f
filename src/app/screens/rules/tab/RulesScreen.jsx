import Bookmark from 'lucide-react-native/icons/bookmark';
import {useDeferredValue, useState} from 'react';
import {StyleSheet} from 'react-native';
import {tokenizeQuery} from 'core/rules';
import {IconButton, LoadingState, Notice, Screen, ScreenContent, SearchField, TabHeader} from 'app/components';
import {useSearchIndex} from 'app/hooks/useRulesSearch';
import {SPACING} from 'app/theme';
import {useLinkOpener} from '../shared/useLinkOpener';
import {BookmarksSheet} from './BookmarksSheet';
import {Directory} from './Directory';
import {SearchResults} from './SearchResults';

function PendingResults({indexQuery}) {
    return (
        <ScreenContent>
            {indexQuery.isError ? (
                <Notice
                    tone="danger"
                    title="Search isn’t available"
                    detail="The rules couldn’t be read from your phone’s storage."
                    actionLabel="Retry"
                    onAction={indexQuery.refetch}
                />
            ) : (
                <LoadingState />
            )}
        </ScreenContent>
    );
}

/**
 * The Rules tab: a search over everything, and beneath it the references and factions.
 *
 * @param {object} props
 * @param {(link: import('core/rules/bookmarks').PageLink) => void} props.onOpenPage
 * @param {(reference: 'quickReference' | 'season' | 'glossary') => void} props.onOpenReference
 */
export function RulesScreen({onOpenPage, onOpenReference}) {
    const [query, setQuery] = useState('');
    const [grandAlliance, setGrandAlliance] = useState(null);
    const [areBookmarksOpen, setAreBookmarksOpen] = useState(false);
    const {openLink, linkSheet} = useLinkOpener(onOpenPage);
    const indexQuery = useSearchIndex();
    const deferredQuery = useDeferredValue(query);

    function renderContent() {
        const sharedProps = {grandAlliance, onChangeAlliance: setGrandAlliance, onOpenLink: openLink};
        if (tokenizeQuery(deferredQuery).length === 0) {
            return <Directory {...sharedProps} onOpenReference={onOpenReference} />;
        }
        if (!indexQuery.isSuccess) {
            return <PendingResults indexQuery={indexQuery} />;
        }
        return (
            <SearchResults {...sharedProps} index={indexQuery.data} query={deferredQuery} onChangeQuery={setQuery} />
        );
    }

    return (
        <Screen>
            <TabHeader
                title="Rules"
                actions={
                    <IconButton
                        icon={Bookmark}
                        accessibilityLabel="Bookmarks"
                        onPress={() => setAreBookmarksOpen(true)}
                    />
                }
            />
            <SearchField
                placeholder="Search warscrolls and rules"
                value={query}
                onChangeText={setQuery}
                style={styles.field}
            />
            {renderContent()}
            {linkSheet}
            {areBookmarksOpen && <BookmarksSheet onOpenPage={onOpenPage} onClose={() => setAreBookmarksOpen(false)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    field: {marginHorizontal: SPACING.screen, marginBottom: SPACING.gap},
});
