import Bookmark from 'lucide-react-native/icons/bookmark';
import {hasBookmark} from 'core/rules';
import {IconButton} from 'app/components';
import {useHaptics} from 'app/hooks';
import {useBookmarks} from 'app/hooks/useBookmarks';

/**
 * Adds or removes a bookmark, from a faction-coloured header.
 *
 * @param {{bookmark: import('core/rules/bookmarks').Bookmark}} props
 */
export function BookmarkButton({bookmark}) {
    const {bookmarks, addBookmark, removeBookmark} = useBookmarks();
    const triggerHaptic = useHaptics();
    const isBookmarked = hasBookmark(bookmarks, bookmark.link);

    function toggleBookmark() {
        triggerHaptic('light');
        if (isBookmarked) {
            removeBookmark(bookmark.link);
        } else {
            addBookmark(bookmark);
        }
    }

    return (
        <IconButton
            icon={Bookmark}
            color={isBookmarked ? 'emblemBorder' : 'onFaction'}
            isFilled={isBookmarked}
            accessibilityLabel={isBookmarked ? 'Remove bookmark' : 'Add bookmark'}
            onPress={toggleBookmark}
        />
    );
}
