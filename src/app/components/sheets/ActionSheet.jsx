import {Card} from '../cards/Card';
import {CardItem} from '../cards/CardItem';
import {BottomSheet} from './BottomSheet';

/**
 * @typedef {object} SheetAction
 * @property {string} label
 * @property {import('../Icon').IconSource} icon
 * @property {() => void} onPress Called after `onClose`, so it can open another sheet.
 * @property {string} [detail]
 * @property {React.ReactNode} [trailing]
 * @property {boolean} [isDestructive]
 */

/**
 * A menu of actions.
 *
 * @param {{title: string, subtitle?: string, actions: Array<SheetAction | false>, onClose: () => void}} props
 */
export function ActionSheet({title, subtitle, actions, onClose}) {
    function runAction(action) {
        onClose();
        action.onPress();
    }

    return (
        <BottomSheet title={title} subtitle={subtitle} onClose={onClose}>
            <Card>
                {actions.filter(Boolean).map((action) => (
                    <CardItem
                        key={action.label}
                        title={action.label}
                        titleColor={action.isDestructive ? 'danger' : 'textPrimary'}
                        detail={action.detail}
                        icon={action.icon}
                        iconColor={action.isDestructive ? 'danger' : 'textSecondary'}
                        trailing={action.trailing}
                        onPress={() => runAction(action)}
                    />
                ))}
            </Card>
        </BottomSheet>
    );
}
