import {Field, SegmentedControl} from 'app/components';
import {getSideName, SIDES} from 'core/games';

/**
 * A labelled choice between the two sides.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {import('core/games/setup').GameSetup} props.setup
 * @param {import('core/games/sides').Side | null} props.side
 * @param {(side: import('core/games/sides').Side) => void} props.onChange
 */
export function SideControl({label, setup, side, onChange}) {
    const options = SIDES.map((value) => ({value, label: getSideName(setup, value)}));

    return (
        <Field label={label}>
            <SegmentedControl accessibilityLabel={label} options={options} value={side} onChange={onChange} />
        </Field>
    );
}
