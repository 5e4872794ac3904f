import Crown from 'lucide-react-native/icons/crown';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import {Notice} from 'app/components';

const ICONS_BY_CODE = {missingGeneral: Crown, ineligibleGeneral: Crown, multipleGenerals: Crown};

/**
 * A violation. With `onFix` it offers its fix.
 *
 * @param {object} props
 * @param {import('core/armyLists/validation/violation').Violation} props.violation
 * @param {(fix: import('core/armyLists/validation/violation').Fix) => void} [props.onFix]
 */
export function ViolationNotice({violation: {code, title, detail, fix}, onFix}) {
    return (
        <Notice
            tone="danger"
            icon={ICONS_BY_CODE[code]}
            title={title}
            detail={detail}
            actionLabel={onFix && fix.label}
            onAction={() => onFix(fix)}
        />
    );
}

/**
 * An unused optional choice, with the control that leads to it.
 *
 * @param {object} props
 * @param {import('core/armyLists/hints').Hint} props.hint
 * @param {(fix: import('core/armyLists/validation/violation').Fix) => void} props.onFix
 */
export function HintNotice({hint: {title, fix}, onFix}) {
    return <Notice icon={Lightbulb} title={title} actionLabel={fix.label} onAction={() => onFix(fix)} />;
}
