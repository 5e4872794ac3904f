import Clock from 'lucide-react-native/icons/clock';
import {ChipRow, FilterChip, Icon} from 'app/components';
import {createTextFilter} from 'core/text';

const MAX_CHIP_COUNT = 6;

/**
 * Offers the recent names that match what is typed so far.
 *
 * @param {{names: string[], typedText: string, onSelect: (name: string) => void}} props
 */
export function RecentNameChips({names, typedText, onSelect}) {
    const suggestions = names.includes(typedText) ? [] : names.filter(createTextFilter(typedText));

    return (
        suggestions.length > 0 && (
            <ChipRow isScrollable>
                {suggestions.slice(0, MAX_CHIP_COUNT).map((name) => (
                    <FilterChip
                        key={name}
                        label={name}
                        leading={<Icon source={Clock} size={14} color="textTertiary" />}
                        onPress={() => onSelect(name)}
                    />
                ))}
            </ChipRow>
        )
    );
}
