import {formatProbability, MAX_ATTACK_COUNT} from 'core/damage';

/** Text that keeps the height of a line without showing anything. */
export const BLANK_LINE = '\u00a0';

/** What the player reads for each `AnalysisErrorCode`. */
export const NOTICES_BY_ERROR_CODE = {
    noAttacker: {title: 'Choose an attacker', detail: 'Pick a unit below, or switch to manual entry.'},
    noTarget: {title: 'Choose a target', detail: 'Pick a unit that has Health, or switch to manual entry.'},
    noWeapons: {title: 'No weapon to attack with', detail: 'Tick a weapon below, or choose another attacker.'},
    missingValues: {title: 'This weapon needs its numbers', detail: 'Enter the missing values below.'},
    tooManyAttacks: {
        tone: 'danger',
        title: 'Too many attacks',
        detail: `The calculator handles up to ${MAX_ATTACK_COUNT.toLocaleString('en-GB')} attacks, counting dice at their highest. Use fewer models or attacks.`,
    },
};

/**
 * Returns a mean damage with two decimals, or one from 100 upwards.
 *
 * @param {number} meanDamage
 * @returns {string}
 */
export function formatMeanDamage(meanDamage) {
    return meanDamage.toFixed(meanDamage >= 100 ? 1 : 2);
}

/**
 * Returns a caption such as "3.49 per 100 pts".
 *
 * @param {import('core/damage/analysis').Odds} odds
 * @returns {string | null} Null for an attacker without a price.
 */
export function formatDamagePer100Points({meanDamagePer100Points}) {
    return meanDamagePer100Points === null ? null : `${formatMeanDamage(meanDamagePer100Points)} per 100 pts`;
}

/**
 * Returns the figures beside the mean damage. Models slain appears twice when the two ways of counting it differ.
 *
 * @param {import('core/damage/analysis').Odds} odds
 * @returns {{value: string, label: string, qualifier?: string}[]}
 */
export function listCasualtyFigures(odds) {
    const withoutCarryOver = odds.meanSlainWithoutCarryOver.toFixed(1);
    const withCarryOver = odds.meanSlainWithCarryOver.toFixed(1);
    const slainFigures =
        withoutCarryOver === withCarryOver
            ? [{value: withoutCarryOver, label: 'models slain'}]
            : [
                  {value: withoutCarryOver, label: 'slain', qualifier: 'no carry-over'},
                  {value: withCarryOver, label: 'slain', qualifier: 'tabletop'},
              ];
    return [...slainFigures, {value: formatProbability(odds.destroyProbabilityWithCarryOver), label: 'to destroy'}];
}
