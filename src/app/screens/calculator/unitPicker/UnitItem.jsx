import {joinDetails} from 'core/text';
import {CardItem, Text} from 'app/components';
import {describeDefences} from '../describeDefences';

/**
 * A row for a unit, with what matters to its side: its weapons, or its defences.
 *
 * @param {object} props
 * @param {'attacker' | 'target'} props.sideName
 * @param {string} props.title
 * @param {import('core/ports/apiSchema').Warscroll} props.warscroll
 * @param {number} [props.points]
 * @param {() => void} props.onPress
 */
export function UnitItem({sideName, title, warscroll, points, onPress}) {
    const detail =
        sideName === 'attacker'
            ? joinDetails([...new Set(warscroll.weapons.map(({name}) => name))])
            : describeDefences(warscroll);
    return (
        <CardItem
            title={title}
            detail={detail}
            trailing={points > 0 && <Text variant="number">{points}</Text>}
            onPress={onPress}
        />
    );
}
