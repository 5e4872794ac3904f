import BookX from 'lucide-react-native/icons/book-x';
import {hasBookmark} from 'core/rules';
import {Button, EmptyState, Screen, ScreenContent, ScreenHeader} from 'app/components';
import {useBookmarks} from 'app/hooks/useBookmarks';

/**
 * Replaces a faction or warscroll screen whose subject the loaded rules lack.
 *
 * @param {{link: import('core/rules/bookmarks').PageLink, onBack: () => void}} props
 */
export function MissingPageScreen({link, onBack}) {
    const {bookmarks, removeBookmark} = useBookmarks();
    const noun = link.type === 'warscroll' ? 'warscroll' : 'army';

    function removeAndGoBack() {
        removeBookmark(link);
        onBack();
    }

    return (
        <Screen>
            <ScreenHeader onBack={onBack} />
            <ScreenContent hasBottomInset>
                <EmptyState
                    icon={BookX}
                    title="No longer in data"
                    message={`The current rules don’t have this ${noun}. It may have been renamed or retired.`}>
                    <Button label="Go back" variant="secondary" onPress={onBack} />
                    {hasBookmark(bookmarks, link) && (
                        <Button label="Remove bookmark" variant="text" onPress={removeAndGoBack} />
                    )}
                </EmptyState>
            </ScreenContent>
        </Screen>
    );
}
