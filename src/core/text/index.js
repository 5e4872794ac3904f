import deburr from 'lodash/deburr.js';

/**
 * Returns a count with its noun, such as "1 unit" or "3 units".
 *
 * @param {number} count
 * @param {string} singular
 * @param {string} [plural]
 * @returns {string}
 */
export function formatCount(count, singular, plural = `${singular}s`) {
    return `${count} ${count === 1 ? singular : plural}`;
}

/**
 * Joins names as a sentence does: "A, B and C".
 *
 * @param {string[]} names
 * @param {string} [conjunction]
 * @returns {string}
 */
export function joinNames(names, conjunction = 'and') {
    return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} ${conjunction} ${names.at(-1)}`;
}

/**
 * Joins the truthy parts of a caption with middle dots.
 *
 * @param {Array<string | false | null | undefined>} parts
 * @returns {string}
 */
export function joinDetails(parts) {
    return parts.filter(Boolean).join(' · ');
}

/**
 * Returns lower-case words without accents, apostrophes or punctuation, for comparing names.
 *
 * @param {string} text
 * @returns {string}
 */
export function normalizeName(text) {
    return deburr(text)
        .toLowerCase()
        .replace(/['‘’ʼ`´]/g, '')
        .replace(/[^\p{L}\p{N}]+/gu, ' ')
        .trim();
}

/**
 * Returns a predicate that accepts text containing every word of `query`.
 *
 * @param {string} query
 * @returns {(text: string) => boolean}
 */
export function createTextFilter(query) {
    const words = normalizeName(query).split(' ').filter(Boolean);
    if (words.length === 0) {
        return () => true;
    }
    return (text) => {
        const normalizedText = normalizeName(text);
        return words.every((word) => normalizedText.includes(word));
    };
}
