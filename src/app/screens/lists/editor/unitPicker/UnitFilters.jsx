import {hasKeyword} from 'core/rules';
import {createTextFilter} from 'core/text';
import {ChipRow, FilterChip, SearchField} from 'app/components';

/** @typedef {import('core/armyLists/unitChoices').UnitChoice} UnitChoice */
/** @typedef {{query: string, keyword: string | null}} UnitFilter */

/** @type {UnitFilter} */
export const EMPTY_FILTER = {query: '', keyword: null};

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
export function filterUnitChoices(choices, {query, keyword}) {
    const matchesQuery = createTextFilter(query);
    return choices.filter(
        (choice) =>
            (!keyword || hasKeyword(choice, keyword)) &&
            matchesQuery([choice.armyUnit.name, ...choice.keywords].join(' ')),
    );
}

/**
 * The picker's search field, and a chip for each keyword that narrows `choices`.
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
                {[{keyword: null, label: 'All'}, ...chips].map(({keyword, label}) => (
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
