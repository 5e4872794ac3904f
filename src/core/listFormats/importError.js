/** The largest pasted text or file. */
export const MAX_INPUT_BYTE_COUNT = 200 * 1024;

/** The largest roster inside an archive. */
export const MAX_INFLATED_BYTE_COUNT = 5 * 1024 * 1024;

/**
 * @typedef {'empty' | 'tooLarge' | 'archiveTooLarge' | 'tooManyLines' | 'binary' | 'truncated' | 'notAList'
 *     | 'webAddress' | 'summary' | 'damagedLink' | 'newerLink' | 'unknownFaction' | 'ambiguousFaction'} ImportErrorCode
 */

/** Input that cannot become a list. */
export class ListImportError extends Error {
    /**
     * @param {ImportErrorCode} code
     * @param {{byteCount?: number, fileName?: string, factionName?: string | null}} [details]
     */
    constructor(code, details = {}) {
        super(`list import failed with code ${code}`);
        this.name = 'ListImportError';
        this.code = code;
        this.details = details;
    }
}

function formatKilobytes(byteCount) {
    return `${Math.ceil(byteCount / 1024)} KB`;
}

function describeTooLarge({byteCount, fileName}) {
    const sizes = `It’s ${formatKilobytes(byteCount)}. Lists can be up to ${formatKilobytes(MAX_INPUT_BYTE_COUNT)}.`;
    const isUncompressedRoster = /\.(ros|json)$/i.test(fileName ?? '');
    return {
        title: fileName ? 'That file is too large' : 'That text is too long',
        detail: isUncompressedRoster ? `${sizes} Export it as .rosz or as text instead.` : sizes,
    };
}

function describeUnknownFaction({factionName}) {
    return {
        title: factionName ? `“${factionName}” isn’t in the loaded rules` : 'That faction isn’t in the loaded rules',
        detail: 'No faction in the rules on this phone has these units.',
    };
}

const DESCRIBERS_BY_CODE = {
    tooLarge: describeTooLarge,
    unknownFaction: describeUnknownFaction,
    empty: () => ({title: 'There’s nothing to import', detail: 'The text or file is empty.'}),
    archiveTooLarge: () => ({
        title: 'That archive is too large',
        detail: `It unpacks to more than ${MAX_INFLATED_BYTE_COUNT / 1024 / 1024} MB. Export the list as text instead.`,
    }),
    tooManyLines: () => ({
        title: 'That list is too long',
        detail: 'It has more units and options than one army can hold.',
    }),
    binary: () => ({
        title: 'That isn’t plain text',
        detail: 'Use a text file saved as UTF-8, or a .ros, .rosz or .json roster. From a PDF or a document, copy the text and paste it.',
    }),
    truncated: () => ({title: 'That list is cut off or damaged', detail: 'Copy or export the whole list again.'}),
    notAList: () => ({
        title: 'No army list found',
        detail: 'Start with the faction, then one unit a line, like “Unit name (120 points)”.',
    }),
    webAddress: () => ({title: 'That’s a web address', detail: 'Open it, copy the list’s text and paste that here.'}),
    summary: () => ({title: 'That’s only a short summary', detail: 'Ask for the full list, its link or its QR code.'}),
    damagedLink: () => ({
        title: 'That link is cut off or damaged',
        detail: 'Scan the code again, or ask for the list as text.',
    }),
    newerLink: () => ({
        title: 'That link is from a newer Warhost',
        detail: 'Update the app, or ask for the list as text.',
    }),
    ambiguousFaction: () => ({
        title: 'Which faction is this?',
        detail: 'The list doesn’t say, and more than one has these units.',
    }),
};

/**
 * Returns the cause of a failed import and its remedy, in the player's words.
 *
 * @param {ListImportError} error
 * @returns {{title: string, detail: string}}
 */
export function describeImportError({code, details}) {
    return DESCRIBERS_BY_CODE[code](details);
}
