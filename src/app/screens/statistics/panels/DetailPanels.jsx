import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {SegmentedControl} from 'app/components';
import {SPACING} from 'app/theme';
import {DecisionsPanel} from './DecisionsPanel';
import {RecordsPanel} from './RecordsPanel';
import {TrendsPanel} from './TrendsPanel';

/**
 * @typedef {import('../overview/Overview').OverviewCallbacks & {
 *     statistics: import('core/statistics/statistics').Statistics,
 *     scoring: import('../overview/ScoringGroupSelector').ScoringChoice,
 * }} PanelProps
 */

const PANEL_OPTIONS = [
    {value: 'trends', label: 'Trends'},
    {value: 'records', label: 'Records'},
    {value: 'decisions', label: 'Decisions'},
];
const PANELS_BY_NAME = {trends: TrendsPanel, records: RecordsPanel, decisions: DecisionsPanel};

/**
 * The deeper figures, one panel at a time.
 *
 * @param {PanelProps} props
 */
export function DetailPanels(props) {
    const [panelName, setPanelName] = useState('trends');
    const Panel = PANELS_BY_NAME[panelName];

    return (
        <>
            <SegmentedControl
                accessibilityLabel="More statistics"
                options={PANEL_OPTIONS}
                value={panelName}
                onChange={setPanelName}
                style={styles.control}
            />
            <Panel {...props} />
        </>
    );
}

const styles = StyleSheet.create({
    control: {marginTop: SPACING.card},
});
