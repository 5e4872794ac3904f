import {formatThreshold} from 'core/damage';
import {joinDetails} from 'core/text';

/**
 * Returns a caption such as "Health 2 · Save 4+ · No ward".
 *
 * @param {import('core/ports/apiSchema').Warscroll} warscroll
 * @returns {string}
 */
export function describeDefences({health, save, wardSave}) {
    return joinDetails([
        health ? `Health ${health}` : 'No health',
        save ? `Save ${formatThreshold(save)}` : 'No save',
        wardSave ? `Ward ${formatThreshold(wardSave)}` : 'No ward',
    ]);
}
