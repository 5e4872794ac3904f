import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {LoadingState, Notice, Section, SegmentedControl} from 'app/components';
import {useTextFit} from 'app/hooks/useTextFit';
import {SPACING} from 'app/theme';
import {UnitPickerSheet} from '../unitPicker/UnitPickerSheet';

const SOURCE_OPTIONS = [
    {value: 'warscroll', label: 'Warscroll'},
    {value: 'manual', label: 'Manual'},
];

function UnavailableUnit({loadedSide, onChoose}) {
    if (loadedSide.isError) {
        return (
            <Notice
                tone="danger"
                title="This warscroll couldn’t be read"
                actionLabel="Retry"
                onAction={loadedSide.refetch}
            />
        );
    }
    if (loadedSide.isLoading) {
        return <LoadingState rowCount={2} />;
    }
    return (
        <Notice
            tone="warning"
            title="This unit is no longer in the rules data"
            actionLabel="Change"
            onAction={onChoose}
        />
    );
}

/**
 * The section of one side: its Warscroll or Manual control, the content for that source, and the unit picker.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {'attacker' | 'target'} props.sideName
 * @param {{source: 'warscroll' | 'manual', unit: import('core/damage/combatants').UnitReference | null}} props.setup
 * @param {import('../useCalculator').LoadedSide<unknown>} props.loadedSide
 * @param {(source: 'warscroll' | 'manual') => void} props.onChangeSource
 * @param {(unit: import('core/damage/combatants').UnitReference) => void} props.onSelectUnit
 * @param {(openPicker: () => void) => React.ReactNode} props.renderUnit
 * @param {React.ReactNode} props.children The manual entry.
 */
export function SourceSection({
    title,
    sideName,
    setup,
    loadedSide,
    onChangeSource,
    onSelectUnit,
    renderUnit,
    children,
}) {
    const [isPicking, setIsPicking] = useState(false);
    const isControlInHeader = !useTextFit().isNarrow;
    const openPicker = () => setIsPicking(true);

    function renderContent() {
        if (setup.source === 'manual') {
            return children;
        }
        return loadedSide.unit ? (
            renderUnit(openPicker)
        ) : (
            <UnavailableUnit loadedSide={loadedSide} onChoose={openPicker} />
        );
    }

    const sourceControl = (
        <SegmentedControl
            accessibilityLabel={`${title} source`}
            options={SOURCE_OPTIONS}
            value={setup.source}
            onChange={(source) => (source === 'warscroll' && !setup.unit ? openPicker() : onChangeSource(source))}
            style={isControlInHeader && styles.source}
        />
    );

    return (
        <Section title={title} trailing={isControlInHeader && sourceControl}>
            {!isControlInHeader && sourceControl}
            {renderContent()}
            {isPicking && (
                <UnitPickerSheet
                    sideName={sideName}
                    initialFactionId={loadedSide.unit?.factionId}
                    onSelect={onSelectUnit}
                    onClose={() => setIsPicking(false)}
                />
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    source: {width: 180, marginVertical: SPACING.gap},
});
