import {hasKeyword} from 'core/rules';
import {createTextFilter} from 'core/text';
import {ChipRow, FilterChip, SearchField} from 'app/components';

/** @typedef {import('core/armyLists/unitChoices').UnitChoice & {ownedCount: number}} UnitChoice */
/** @typedef {{query: string, keyword: string | null, isOwnedOnly: boolean}} UnitFilter */

/** @type {UnitFilter} */
export const EMPTY_FILTER = {query: '', keyword: null, isOwnedOnly: false};

const KEYWORD_CHIPS = [
    {keyword: 'HERO', label: 'Heroes'},
    {keyword: 'INFANTRY', label: 'Infantry'},
    {keyword: 'CAVALRY', label: 'Cavalry'},
    {keyword: 'MONSTER', label: 'Monsters'},
    {keyword: 'WAR MACHINE', label: 'War machines'},
    {keyword: 'BEAST', label: 'Beasts'},
    {keyword: 'WIZARD', label: 'Wizards'},
    {keyword: 'PRIEST', label: 'Priests'},
];

/**
 * Returns the choices that pass a filter.
 *
 * @param {UnitChoice[]} choices
 * @param {UnitFilter} filter
 * @returns {UnitChoice[]}
 */
export function filterUnitChoices(choices, {query, keyword, isOwnedOnly}) {
    const matchesQuery = createTextFilter(query);
    return choices.filter(
        (choice) =>
            (!isOwnedOnly || choice.ownedCount > 0) &&
            (!keyword || hasKeyword(choice, keyword)) &&
            matchesQuery([choice.armyUnit.name, ...choice.keywords].join(' ')),
    );
}

/**
 * The picker's search field, a chip for owned units, and one for each keyword that narrows `choices`.
 *
 * @param {{choices: UnitChoice[], filter: UnitFilter, onChange: (filter: UnitFilter) => void}} props
 */
export function UnitFilters({choices, filter, onChange}) {
    const chips = KEYWORD_CHIPS.filter(({keyword}) => {
        const isMatch = (choice) => hasKeyword(choice, keyword);
        return choices.some(isMatch) && !choices.every(isMatch);
    });
    return (
        <>
            <SearchField
                placeholder="Search name or keyword"
                value={filter.query}
                onChangeText={(query) => onChange({...filter, query})}
            />
            <ChipRow isScrollable>
                <FilterChip
                    label="All"
                    isSelected={!filter.keyword && !filter.isOwnedOnly}
                    onPress={() => onChange({...EMPTY_FILTER, query: filter.query})}
                />
                {choices.some(({ownedCount}) => ownedCount > 0) && (
                    <FilterChip
                        label="Owned"
                        isSelected={filter.isOwnedOnly}
                        onPress={() => onChange({...filter, isOwnedOnly: !filter.isOwnedOnly})}
                    />
                )}
                {chips.map(({keyword, label}) => (
                    <FilterChip
                        key={label}
                        label={label}
                        isSelected={keyword === filter.keyword}
                        onPress={() => onChange({...filter, keyword})}
                    />
                ))}
            </ChipRow>
        </>
    );
}
