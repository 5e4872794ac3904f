import range from 'lodash/range.js';

export const PLOT_HEIGHT = 124;

const BAR_GAP = 2;
const HEADROOM_FACTOR = 1.04;
const MAX_GRID_LINE_COUNT = 5;
const GRID_STEPS = [1, 2, 5, 10, 20, 25];
const MIN_LABEL_SPACING = 26;
const LABEL_SPACING_PER_DIGIT = 10;

function layOutGridLines(maxProbability) {
    const maxPercentage = 100 * maxProbability;
    const step = GRID_STEPS.find((candidate) => maxPercentage / candidate < MAX_GRID_LINE_COUNT) ?? GRID_STEPS.at(-1);
    return range(0, maxPercentage, step).map((percentage) => ({
        percentage,
        y: PLOT_HEIGHT * (1 - percentage / maxPercentage),
    }));
}

/**
 * Positions a histogram's bars and grid lines in a plot of `width` by `PLOT_HEIGHT`.
 *
 * @param {Pick<import('core/damage/analysis').Odds, 'histogram' | 'destroyDamage'>} odds
 * @param {number} width
 * @returns {{
 *     slotWidth: number,
 *     destroyIndex: number,
 *     bars: {x: number, y: number, width: number, height: number, hasLabel: boolean}[],
 *     gridLines: {percentage: number, y: number}[],
 * }} `destroyIndex` is that of the first bar that destroys the target, or -1.
 */
export function layOutChart({histogram, destroyDamage}, width) {
    const slotWidth = width / histogram.length;
    const maxProbability = HEADROOM_FACTOR * Math.max(...histogram.map(({probability}) => probability));
    const destroyIndex = histogram.findIndex(({minDamage}) => minDamage >= destroyDamage);
    const digitCount = String(histogram.at(-1).minDamage).length;
    const labelInterval = Math.ceil((MIN_LABEL_SPACING + LABEL_SPACING_PER_DIGIT * (digitCount - 1)) / slotWidth);

    const bars = histogram.map(({probability}, index) => {
        const height = probability > 0 ? Math.max(1, (PLOT_HEIGHT * probability) / maxProbability) : 0;
        return {
            x: index * slotWidth + BAR_GAP / 2,
            y: PLOT_HEIGHT - height,
            width: slotWidth - BAR_GAP,
            height,
            hasLabel: (index - Math.max(0, destroyIndex)) % labelInterval === 0,
        };
    });
    return {slotWidth, destroyIndex, bars, gridLines: layOutGridLines(maxProbability)};
}
