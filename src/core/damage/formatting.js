/** Within this of 1, a sum of probabilities is certain and differs only by rounding. */
const CERTAINTY_TOLERANCE = 1e-10;

/**
 * Returns a whole percentage. An outcome that is possible never reads 0%, and one that can fail never reads 100%.
 *
 * @param {number} probability
 * @returns {string}
 */
export function formatProbability(probability) {
    if (probability > 0 && probability < 0.005) {
        return '<1%';
    }
    if (probability >= 0.995 && probability < 1 - CERTAINTY_TOLERANCE) {
        return '>99%';
    }
    return `${Math.round(100 * probability)}%`;
}

/**
 * Returns the roll that a characteristic needs, such as "4+", or a dash for none.
 *
 * @param {number | null} threshold
 * @returns {string}
 */
export function formatThreshold(threshold) {
    return threshold === null ? '–' : `${threshold}+`;
}
