/** @typedef {import('./links').FactionLink | import('./links').WarscrollLink} PageLink */

/**
 * A bookmark keeps its own title, so that it stays recognisable after its subject leaves the rules data.
 *
 * @typedef {{title: string, detail: string, factionId: string | null, link: PageLink}} Bookmark
 */

/**
 * Returns the identity of a page. A warscroll is one page, whichever army it was opened from.
 *
 * @param {PageLink} link
 * @returns {string}
 */
export function getBookmarkKey(link) {
    return link.type === 'warscroll' ? `warscroll/${link.warscrollId}` : `army/${link.armyId ?? link.factionId}`;
}

/**
 * Tests whether a page is bookmarked.
 *
 * @param {Bookmark[]} bookmarks
 * @param {PageLink} link
 * @returns {boolean}
 */
export function hasBookmark(bookmarks, link) {
    return bookmarks.some((bookmark) => getBookmarkKey(bookmark.link) === getBookmarkKey(link));
}

/**
 * Returns the bookmarks without that of one page.
 *
 * @param {Bookmark[]} bookmarks
 * @param {PageLink} link
 * @returns {Bookmark[]}
 */
export function omitBookmark(bookmarks, link) {
    return bookmarks.filter((bookmark) => getBookmarkKey(bookmark.link) !== getBookmarkKey(link));
}
