import {normalizeName} from '../text/index.js';

const PARAMETER_PATTERN = /\s*\(.*\)$/;
const ANTI_ABILITY_PATTERN = /^anti-.*/i;

/**
 * Finds the explanation of a keyword or weapon ability. `Ward` explains `WARD (5+)`, and `Anti-X` every `Anti-` ability.
 *
 * @param {import('../ports/apiSchema').GlossaryEntry[]} glossary
 * @param {string} term
 * @returns {import('../ports/apiSchema').GlossaryEntry | undefined}
 */
export function findGlossaryEntry(glossary, term) {
    const entriesByTerm = new Map(glossary.map((entry) => [normalizeName(entry.term), entry]));
    return [term, term.replace(PARAMETER_PATTERN, ''), term.replace(ANTI_ABILITY_PATTERN, 'Anti-X')]
        .map((spelling) => entriesByTerm.get(normalizeName(spelling)))
        .find(Boolean);
}
