import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {describeValidity} from 'core/armyLists';
import {StatusBadge} from 'app/components';

/**
 * Says whether a list is valid, and otherwise what is wrong with it.
 *
 * @param {{violationCodes: string[]}} props
 */
export function ValidityBadge({violationCodes}) {
    const isValid = violationCodes.length === 0;
    return (
        <StatusBadge
            label={describeValidity(violationCodes)}
            tone={isValid ? 'success' : 'danger'}
            icon={isValid ? Check : CircleAlert}
        />
    );
}
