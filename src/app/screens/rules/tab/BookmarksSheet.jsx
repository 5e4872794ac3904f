import Bookmark from 'lucide-react-native/icons/bookmark';
import {getBookmarkKey} from 'core/rules';
import {BottomSheet, Button, Card, CardItem, EmptyState, FactionEmblem, IconButton, showToast} from 'app/components';
import {useFaction} from 'app/hooks';
import {useBookmarks} from 'app/hooks/useBookmarks';

function BookmarkRow({bookmark, onOpen, onRemove}) {
    return (
        <CardItem
            title={bookmark.title}
            detail={bookmark.detail}
            leading={<FactionEmblem faction={useFaction(bookmark.factionId)} width={30} />}
            onPress={onOpen}
            action={
                <IconButton
                    icon={Bookmark}
                    color="accent"
                    isFilled
                    accessibilityLabel={`Remove bookmark for ${bookmark.title}`}
                    onPress={onRemove}
                />
            }
        />
    );
}

/**
 * The bookmarked factions and warscrolls.
 *
 * @param {{onOpenPage: (link: import('core/rules/bookmarks').PageLink) => void, onClose: () => void}} props
 */
export function BookmarksSheet({onOpenPage, onClose}) {
    const {bookmarks, addBookmark, removeBookmark} = useBookmarks();

    function removeWithUndo(bookmark) {
        removeBookmark(bookmark.link);
        showToast('Bookmark removed', {actionLabel: 'Undo', onAction: () => addBookmark(bookmark)});
    }

    return (
        <BottomSheet title="Bookmarks" onClose={onClose}>
            {bookmarks.length === 0 ? (
                <EmptyState
                    icon={Bookmark}
                    title="No bookmarks yet"
                    message="Tap the bookmark on a warscroll or a faction to keep it here for game night.">
                    <Button label="Browse the rules" variant="secondary" onPress={onClose} />
                </EmptyState>
            ) : (
                <Card>
                    {bookmarks.map((bookmark) => (
                        <BookmarkRow
                            key={getBookmarkKey(bookmark.link)}
                            bookmark={bookmark}
                            onOpen={() => onOpenPage(bookmark.link)}
                            onRemove={() => removeWithUndo(bookmark)}
                        />
                    ))}
                </Card>
            )}
        </BottomSheet>
    );
}
