import {AllianceMark, FilterChip, GRAND_ALLIANCES} from 'app/components';

/**
 * One chip per grand alliance. A tap on the selected one clears the filter.
 *
 * @param {{value: string | null, onChange: (grandAlliance: string | null) => void}} props
 */
export function AllianceChips({value, onChange}) {
    return GRAND_ALLIANCES.map((grandAlliance) => (
        <FilterChip
            key={grandAlliance}
            label={grandAlliance}
            leading={<AllianceMark grandAlliance={grandAlliance} width={11} />}
            isSelected={grandAlliance === value}
            onPress={() => onChange(grandAlliance === value ? null : grandAlliance)}
        />
    ));
}
