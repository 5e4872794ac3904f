/**
 * One name in a list. Whether it is a unit, an option or a weapon is decided later, against the rules.
 *
 * @typedef {object} ParsedEntry
 * @property {string} name Without bullet, count and cost.
 * @property {string} text As printed.
 * @property {number | null} lineNumber Null in a roster file.
 * @property {number | null} points
 * @property {number | null} count The number before the name: models, weapons or units.
 * @property {'header' | 'regiment' | 'auxiliary' | 'unassigned' | 'regimentOfRenown' | 'options'} section
 * @property {number | null} regimentIndex
 * @property {string | null} optionKind An `ArmyOptionKind` or `battleTacticCard`, when a label gives one.
 * @property {boolean} isNested True for a bullet or a child selection.
 * @property {boolean} isCostAdditional True when the cost of the unit above excludes `points`.
 */

/**
 * A list as its source states it, in one shape for every format.
 *
 * @typedef {object} ParsedList
 * @property {string} title
 * @property {string | null} factionId Null when the list names no faction of the loaded rules.
 * @property {boolean} hasFactionLine Stays false when the caller later fills in `factionId`.
 * @property {string | null} factionName As printed.
 * @property {string | null} seasonId
 * @property {number | null} printedPoints
 * @property {number | null} pointsLimit
 * @property {boolean} isArmyOfRenown True when the list says so.
 * @property {boolean} allowLegends
 * @property {ParsedEntry[]} entries
 */

/** Longer text is prose. Only its start is kept, which bounds the cost of matching it. */
export const MAX_ENTRY_LENGTH = 400;

const SEASON_PATTERN = /(20\d\d) ?[\p{Pd}−/] ?(?:20)?(\d\d)/u;

const OPTION_LABEL_PATTERNS = [
    ['formation', /^(battle )?formation$/i],
    ['spellLore', /^spell lores?$/i],
    ['prayerLore', /^prayer lores?$/i],
    ['manifestationLore', /^manifestation lores?$/i],
    ['terrain', /^(faction )?terrain$/i],
    ['battleTacticCard', /^(battle )?tactics?( cards?)?$/i],
];

/**
 * Creates an entry, with defaults for the fields that `fields` omits.
 *
 * @param {Partial<ParsedEntry> & {name: string}} fields
 * @returns {ParsedEntry}
 */
export function createEntry(fields) {
    return {
        text: fields.name,
        lineNumber: null,
        points: null,
        count: null,
        section: 'header',
        regimentIndex: null,
        optionKind: null,
        isNested: false,
        isCostAdditional: false,
        ...fields,
    };
}

/**
 * Returns the season id in a handbook's name, such as `2026-27`.
 *
 * @param {string} text
 * @returns {string | null}
 */
export function findSeasonId(text) {
    const match = SEASON_PATTERN.exec(text);
    return match && `${match[1]}-${match[2]}`;
}

/**
 * Returns the kind of option that a label such as "Spell Lore" introduces.
 *
 * @param {string} label
 * @returns {string | null}
 */
export function findOptionKind(label) {
    return OPTION_LABEL_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? null;
}
