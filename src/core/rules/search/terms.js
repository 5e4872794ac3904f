import {normalizeName} from '../../text/index.js';

const STOP_WORDS = ['of', 'the', 'and', 'on', 'with'];

/** A shorter word would match a large part of the rules as a prefix. */
const MIN_TERM_LENGTH = 2;

function splitWords(text) {
    return normalizeName(text).split(' ').filter(Boolean);
}

/**
 * Returns the terms under which a text is indexed.
 *
 * @param {string} text
 * @returns {string[]}
 */
export function tokenizeText(text) {
    return splitWords(text).filter((word) => !STOP_WORDS.includes(word));
}

/**
 * Returns the terms of a query. Single letters are dropped, and so is a half-typed stop word at its end, so that
 * "lore of th" keeps its results.
 *
 * @param {string} query
 * @returns {string[]} Empty while the query is too short to search for.
 */
export function tokenizeQuery(query) {
    const words = splitWords(query);
    const terms = words.filter((word, index) =>
        STOP_WORDS.every((stopWord) => (index === words.length - 1 ? !stopWord.startsWith(word) : stopWord !== word)),
    );
    const isSearchable = (word) => word.length >= MIN_TERM_LENGTH;
    if (terms.some(isSearchable)) {
        return [...new Set(terms.filter((term) => isSearchable(term) || /\d/.test(term)))];
    }
    // Alone, "th" is the start of a name rather than of "the".
    return words.length === 1 && !STOP_WORDS.includes(words[0]) ? words.filter(isSearchable) : [];
}

/**
 * Divides a text into the runs that match `terms` and the runs between them.
 *
 * @param {string} text
 * @param {string[]} terms Normalised words, or their starts.
 * @returns {{text: string, isMatch: boolean}[]}
 */
export function highlightTerms(text, terms) {
    return text
        .split(/([^\p{L}\p{M}\p{N}'‘’]+)/u)
        .flatMap((word) => {
            const normalizedWord = normalizeName(word);
            const termLength = Math.max(
                0,
                ...terms.filter((term) => normalizedWord.startsWith(term)).map((term) => term.length),
            );
            let endIndex = 0;
            while (normalizeName(word.slice(0, endIndex)).length < termLength) {
                endIndex++;
            }
            return [
                {text: word.slice(0, endIndex), isMatch: true},
                {text: word.slice(endIndex), isMatch: false},
            ];
        })
        .filter((run) => run.text);
}
