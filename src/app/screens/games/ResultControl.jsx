import {SegmentedControl} from 'app/components';
import {RESULT_LABELS} from 'app/components/games/ResultMarker';

const OPTIONS = Object.entries(RESULT_LABELS).map(([value, label]) => ({value, label}));

/**
 * A choice of win, draw or loss.
 *
 * @param {{result: import('core/ports/apiSchema').GameResult | null, onChange: (result: string) => void}} props
 */
export function ResultControl({result, onChange}) {
    return <SegmentedControl accessibilityLabel="Result" options={OPTIONS} value={result} onChange={onChange} />;
}
