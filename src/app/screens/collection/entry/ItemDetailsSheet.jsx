import Lock from 'lucide-react-native/icons/lock';
import {formatCount} from 'core/text';
import {BottomSheet, Card, CardItem, StatusBadge} from 'app/components';
import {ConflictNotice} from 'app/components/sync/ConflictNotice';
import {STAGE_APPEARANCES} from '../stageAppearances';
import {PhotoPreview} from './PhotoPreview';

/**
 * Shows an item that cannot be edited: a conflict copy, or any item while the player lacks premium.
 *
 * @param {{item: import('core/collection/items').ItemSummary, isReadOnly: boolean, onClose: () => void}} props
 */
export function ItemDetailsSheet({item, isReadOnly, onClose}) {
    const {label, icon, color} = STAGE_APPEARANCES[item.stage];
    // Keeping or discarding a conflict copy changes the collection.
    const isNoticeLocked = isReadOnly && Boolean(item.conflictOf);
    return (
        <BottomSheet title={item.name} subtitle={item.factionName} onClose={onClose}>
            {!isNoticeLocked && <ConflictNotice record={item} onDiscarded={onClose} />}
            <Card>
                {item.photoUri ? <PhotoPreview item={item} /> : null}
                <CardItem
                    icon={icon}
                    iconColor={color}
                    title={label}
                    detail={formatCount(item.quantity, 'miniature')}
                    trailing={isReadOnly && <StatusBadge label="Read-only" icon={Lock} />}
                />
            </Card>
        </BottomSheet>
    );
}
