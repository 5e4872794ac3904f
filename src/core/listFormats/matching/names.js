import {distance} from 'fastest-levenshtein';
import minBy from 'lodash/minBy.js';
import {normalizeName} from '../../text/index.js';

/**
 * @typedef {object} AnalyzedName
 * @property {string} spelling Ignores case, punctuation, spaces and qualifiers.
 * @property {string} key Also ignores plurals, "the" and "and".
 * @property {string} unorderedKey Also ignores word order: "X Spell Lore" is "Spell Lore: X".
 * @property {string[]} words The words of `key`.
 * @property {string} realm The season qualifier: `ghyran` for "Scourge of Ghyran", `g` for "SoG", or empty.
 * @property {number | null} modelCount The size qualifier, as in "(2 models)".
 */

/**
 * @template Item
 * @typedef {AnalyzedName & {item: Item}} IndexedName
 */

const SEASON_QUALIFIER_PATTERN = /^(?:scourge of (\w+)|so([a-z])) | (?:scourge of (\w+)|so([a-z]))$/;
const SIZE_QUALIFIER_PATTERN = / (\d{1,3}) models?$/;
const FILLER_WORDS = new Set(['the', 'and']);

/** A suggestion may differ from the printed name by this fraction of its letters. */
const MAX_EDIT_FRACTION = 0.3;

/** Gives a singular and its plural the same stem: wolf and wolves, fury and furies, git and gitz. */
function stemWord(word) {
    return word.length < 4
        ? word
        : word
              .replace(/ves$/, 'f')
              .replace(/men$/, 'man')
              .replace(/ies?$/, 'y')
              .replace(/(ch|sh|ss|x|o)es$|([^s])[sz]$/, '$1$2');
}

/**
 * Reduces a name to the parts that identify it.
 *
 * @param {string} name
 * @returns {AnalyzedName}
 */
export function analyzeName(name) {
    const normalizedName = normalizeName(name);
    const size = SIZE_QUALIFIER_PATTERN.exec(normalizedName);
    const unsizedName = size ? normalizedName.slice(0, size.index) : normalizedName;
    const season = SEASON_QUALIFIER_PATTERN.exec(unsizedName);
    const allWords = (season ? unsizedName.replace(SEASON_QUALIFIER_PATTERN, '') : unsizedName).split(' ');
    const words = allWords.filter((word) => !FILLER_WORDS.has(word)).map(stemWord);

    return {
        spelling: allWords.join(''),
        key: words.join(''),
        unorderedKey: [...words].sort().join(' '),
        words,
        realm: season?.slice(1).find(Boolean) ?? '',
        modelCount: size && Number(size[1]),
    };
}

const indexedNamesByItem = new WeakMap();

/**
 * Analyzes the names of rules objects, once per object.
 *
 * @template {{name: string}} Item
 * @param {Item[]} items
 * @returns {IndexedName<Item>[]}
 */
export function indexNames(items) {
    return items.map((item) => {
        if (!indexedNamesByItem.has(item)) {
            indexedNamesByItem.set(item, {...analyzeName(item.name), item});
        }
        return indexedNamesByItem.get(item);
    });
}

/**
 * Returns the items that have a name. A singular matches a plural only when no spelling is equal.
 *
 * @template Item
 * @param {IndexedName<Item>[]} index
 * @param {AnalyzedName} name
 * @returns {Item[]}
 */
export function findByName(index, name) {
    const candidates = index.filter(
        ({spelling, key, unorderedKey}) =>
            spelling === name.spelling || key === name.key || unorderedKey === name.unorderedKey,
    );
    const exactCandidates = candidates.filter((candidate) => candidate.spelling === name.spelling);
    return (exactCandidates.length > 0 ? exactCandidates : candidates).map((candidate) => candidate.item);
}

/**
 * Tests whether `name` has every word of `shortName`.
 *
 * @param {{words: string[]}} name
 * @param {{words: string[]}} shortName
 * @returns {boolean} False when `shortName` has only words too short to identify anything.
 */
export function containsWords(name, shortName) {
    return (
        shortName.words.every((word) => name.words.includes(word)) && shortName.words.some((word) => word.length > 2)
    );
}

/**
 * Returns the item that a name most probably meant: a near spelling, or else a longer or shorter form.
 *
 * @template Item
 * @param {IndexedName<Item>[]} index
 * @param {AnalyzedName} name
 * @returns {Item | undefined}
 */
export function findNearest(index, name) {
    const maxDistance = Math.floor(name.spelling.length * MAX_EDIT_FRACTION);
    const getDistance = (candidate) => distance(candidate.spelling, name.spelling);
    const nearSpellings = index.filter(
        (candidate) =>
            Math.abs(candidate.spelling.length - name.spelling.length) <= maxDistance &&
            getDistance(candidate) <= maxDistance,
    );
    const candidates =
        nearSpellings.length > 0
            ? nearSpellings
            : index.filter((candidate) => containsWords(candidate, name) || containsWords(name, candidate));
    return minBy(candidates, getDistance)?.item;
}
