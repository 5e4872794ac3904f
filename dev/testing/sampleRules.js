import {createFactionRules} from 'core/rules';
import snapshot from '../../assets/rules/snapshot.json';

/** @type {import('core/ports/apiSchema').RulesSnapshot} */
export const SAMPLE_SNAPSHOT = snapshot;

/**
 * Returns the rules of one sample faction.
 *
 * @param {string} factionId
 * @returns {import('core/rules/factionRules').FactionRules}
 */
export function getSampleRules(factionId) {
    return createFactionRules(SAMPLE_SNAPSHOT, factionId);
}
