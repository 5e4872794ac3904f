/** @typedef {{text: string, isBold: boolean, isItalic: boolean, isKeyword: boolean}} MarkupRun */
/** @typedef {{isBullet: boolean, runs: MarkupRun[]}} MarkupParagraph */

const MARKER_PATTERN = /(\*\*|\*|\^\^)/g;
const PARAGRAPH_BOUNDARY_PATTERN = /\n|(?=•)/;
const BULLET = '•';

const FLAGS_BY_MARKER = new Map([
    ['**', 'isBold'],
    ['*', 'isItalic'],
    ['^^', 'isKeyword'],
]);

/**
 * Parses rule text. Each marker is an independent toggle, so crossed and unbalanced markers never reach the player.
 *
 * @param {string} text
 * @returns {MarkupParagraph[]} Without blank paragraphs.
 */
export function parseMarkup(text) {
    const flags = {isBold: false, isItalic: false, isKeyword: false};

    function parseParagraph(line) {
        const runs = [];
        for (const token of line.replace(BULLET, '').trim().split(MARKER_PATTERN)) {
            const flag = FLAGS_BY_MARKER.get(token);
            if (flag) {
                flags[flag] = !flags[flag];
            } else if (token) {
                runs.push({text: token, ...flags});
            }
        }
        return {isBullet: line.startsWith(BULLET), runs};
    }

    return text
        .split(PARAGRAPH_BOUNDARY_PATTERN)
        .map(parseParagraph)
        .filter(({runs}) => runs.some((run) => run.text.trim()));
}

/**
 * Returns the terms that rule text marks as bold or as keywords, such as "Ward (5+)" and "Crit (Mortal)".
 *
 * @param {string} text
 * @returns {string[]}
 */
export function listMarkedTerms(text) {
    return parseMarkup(text)
        .flatMap(({runs}) => runs)
        .filter(({isBold, isItalic, isKeyword}) => isKeyword || (isBold && !isItalic))
        .map((run) => run.text.trim());
}
