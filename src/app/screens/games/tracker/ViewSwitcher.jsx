import Hourglass from 'lucide-react-native/icons/hourglass';
import Shield from 'lucide-react-native/icons/shield';
import Trophy from 'lucide-react-native/icons/trophy';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {SegmentedControl, useBottomPadding} from 'app/components';
import {SPACING} from 'app/theme';

/** @typedef {import('./useTrackerPosition').TrackerViewName} TrackerViewName */

const VIEW_OPTIONS = [
    {value: 'score', label: 'Score', icon: Trophy},
    {value: 'phases', label: 'Phases', icon: Hourglass},
    {value: 'armies', label: 'Armies', icon: Shield},
];

/**
 * The choice of the tracker's view, at the bottom edge of the display.
 *
 * @param {{viewName: TrackerViewName, onChange: (viewName: TrackerViewName) => void}} props
 */
export const ViewSwitcher = memo(function ViewSwitcherContent({viewName, onChange}) {
    return (
        <SegmentedControl
            accessibilityLabel="Tracker view"
            options={VIEW_OPTIONS}
            value={viewName}
            onChange={onChange}
            style={[styles.switcher, {marginBottom: useBottomPadding()}]}
        />
    );
});

const styles = StyleSheet.create({
    switcher: {marginHorizontal: SPACING.card},
});
