import {useState} from 'react';
import {MAX_POINTS_LIMIT, parsePointsLimit} from 'core/armyLists';
import {Field, SegmentedControl, TextEntrySheet} from 'app/components';

const COMMON_LIMITS = [1000, 1500, 2000];
const CUSTOM = 'custom';
const MAX_TEXT_LENGTH = 8;

function findLimitError(text) {
    return parsePointsLimit(text) ? null : `Enter a whole number from 1 to ${MAX_POINTS_LIMIT}`;
}

/**
 * Offers the common points limits, and a typed one.
 *
 * @param {{pointsLimit: number, onChange: (pointsLimit: number) => void}} props
 */
export function PointsLimitField({pointsLimit, onChange}) {
    const [isTyping, setIsTyping] = useState(false);
    const isCommon = COMMON_LIMITS.includes(pointsLimit);

    return (
        <Field label="Points limit">
            <SegmentedControl
                accessibilityLabel="Points limit"
                options={[
                    ...COMMON_LIMITS.map((value) => ({value, label: String(value)})),
                    {value: CUSTOM, label: isCommon ? 'Custom' : String(pointsLimit)},
                ]}
                value={isCommon ? pointsLimit : CUSTOM}
                onChange={(value) => (value === CUSTOM ? setIsTyping(true) : onChange(value))}
            />
            {isTyping && (
                <TextEntrySheet
                    title="Custom limit"
                    label="Points"
                    initialText={String(pointsLimit)}
                    inputMode="numeric"
                    maxLength={MAX_TEXT_LENGTH}
                    findError={findLimitError}
                    onSubmit={(text) => onChange(parsePointsLimit(text))}
                    onClose={() => setIsTyping(false)}
                />
            )}
        </Field>
    );
}
