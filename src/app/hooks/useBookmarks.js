import {omitBookmark} from 'core/rules';
import {usePreference} from './usePreference';
import {useServices} from './useServices';

const NO_BOOKMARKS = [];

/**
 * Returns this device's bookmarked factions and warscrolls, newest first.
 *
 * @returns {{
 *     bookmarks: import('core/rules/bookmarks').Bookmark[],
 *     addBookmark: (bookmark: import('core/rules/bookmarks').Bookmark) => void,
 *     removeBookmark: (link: import('core/rules/bookmarks').PageLink) => void,
 * }}
 */
export function useBookmarks() {
    const [bookmarks, setBookmarks] = usePreference('bookmarks', NO_BOOKMARKS);
    const {preferences} = useServices();
    // A toast's Undo outlives the render that created it, so edits start from the stored value.
    const getLatestBookmarks = () => preferences.values.getValue().bookmarks ?? NO_BOOKMARKS;

    return {
        bookmarks,
        addBookmark: (bookmark) => setBookmarks([bookmark, ...omitBookmark(getLatestBookmarks(), bookmark.link)]),
        removeBookmark: (link) => setBookmarks(omitBookmark(getLatestBookmarks(), link)),
    };
}
