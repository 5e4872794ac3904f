import range from 'lodash/range.js';
import {formatCount} from '../text/index.js';
import {isInRound} from './objectives.js';

/**
 * Returns how many objectives are on the battlefield at a time, such as "5 objectives" or "1–4 objectives".
 *
 * @param {import('../ports/apiSchema').Battleplan} battleplan
 * @param {import('../ports/apiSchema').Season} season
 * @returns {string}
 */
export function describeObjectiveCount({objectives}, {roundCount}) {
    const counts = range(1, roundCount + 1).map(
        (round) => objectives.filter((objective) => isInRound(objective, round)).length,
    );
    const [minCount, maxCount] = [Math.min(...counts), Math.max(...counts)];
    return minCount === maxCount ? formatCount(maxCount, 'objective') : `${minCount}–${maxCount} objectives`;
}
