import {suggestName} from 'core/armyLists';
import {Button} from 'app/components';

/**
 * Offers the nearest name after a search without results. It renders nothing when no name is near.
 *
 * @param {{query: string, names: string[], onSelect: (name: string) => void}} props
 */
export function NameSuggestion({query, names, onSelect}) {
    const name = suggestName(query, names);
    return name ? <Button label={`Did you mean ${name}?`} variant="secondary" onPress={() => onSelect(name)} /> : null;
}
