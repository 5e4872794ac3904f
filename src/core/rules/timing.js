import capitalize from 'lodash/capitalize.js';

/** @typedef {import('../ports/apiSchema').RuleText} RuleText */
/** @typedef {'start' | 'hero' | 'movement' | 'shooting' | 'charge' | 'combat' | 'end'} TurnPhase */

/**
 * @typedef {object} UsageLimit
 * @property {'phase' | 'turn' | 'round' | 'battle'} period The ability can be used once in this period.
 * @property {boolean} isArmyWide False when each unit has its own use.
 */

/**
 * @typedef {object} AbilityTiming
 * @property {TurnPhase | 'deployment' | 'reaction' | 'passive' | 'anyTime'} phase `anyTime` when unrecognised.
 * @property {TurnPhase[]} turnPhases For a reaction, its trigger's phases, or all when those are unknown.
 *     Empty for `deployment`, `passive` and `anyTime`.
 * @property {'own' | 'enemy' | 'any'} turn Relative to the ability's owner.
 * @property {UsageLimit | null} limit Null for a passive ability.
 */

/** @type {TurnPhase[]} */
export const TURN_PHASES = ['start', 'hero', 'movement', 'shooting', 'charge', 'combat', 'end'];

// The patterns tolerate the source's misspellings of "once" and its missing spaces.
const LIMIT_PATTERN = /^on\w{1,2} per (?:battle (?=round))?(phase|turn|round|battle)\s*(\(army,?\))?[,\s]*/i;
const REACTION_PATTERN = /reaction:\s*/i;
const UNLABELLED_TRIGGER_PATTERN = /^(?:you|opponent) declared/i;
const PHASE_PATTERN = /^(start|end) of|(deployment|hero|movement|shooting|charge|combat) ?phase/i;
const TURN_PATTERN = /(your|enemy) ?(?:turn|(?:hero|movement|shooting|charge|combat) ?phase)/i;
const TRIGGER_SUBJECT_PATTERN = / (?:for|that) .*/i;

const TRIGGER_PATTERNS_BY_PHASE = {
    hero: /\b(spell|prayer|unbind|chanting|rally)\b/i,
    movement: /\b(move|run|retreat|redeploy)\b/i,
    shooting: /\b(shoot|attack|all-out defence|covering fire)\b/i,
    charge: /(?<!non-)\bcharge\b|\ba move\b/i,
    combat: /\b(fight|attack|all-out defence)\b/i,
};

function splitTiming(timing = 'Passive') {
    const [limitPrefix = '', period, armySuffix] = timing.match(LIMIT_PATTERN) ?? [];
    const [phaseText, triggerText] = timing
        .slice(limitPrefix.length)
        .replace(UNLABELLED_TRIGGER_PATTERN, 'Reaction: $&')
        .split(REACTION_PATTERN);
    return {
        printedLimit: period ? {period: period.toLowerCase(), isArmyWide: Boolean(armySuffix)} : null,
        phaseText: phaseText.trim(),
        triggerText,
    };
}

function findNamedPhase(text) {
    const match = text.match(PHASE_PATTERN);
    return match && (match[1] ?? match[2]).toLowerCase();
}

function classifyPhase({phaseText, triggerText}) {
    if (triggerText !== undefined) {
        return 'reaction';
    }
    return phaseText.toLowerCase() === 'passive' ? 'passive' : (findNamedPhase(phaseText) ?? 'anyTime');
}

function findTriggerPhases(timing, triggerText) {
    const namedPhase = findNamedPhase(timing);
    if (TURN_PHASES.includes(namedPhase)) {
        return [namedPhase];
    }
    const declaration = triggerText.replace(TRIGGER_SUBJECT_PATTERN, '');
    const phases = TURN_PHASES.filter((phase) => TRIGGER_PATTERNS_BY_PHASE[phase]?.test(declaration));
    return phases.length > 0 ? phases : TURN_PHASES;
}

function classifyTurn(timing = '') {
    const owner = timing.match(TURN_PATTERN)?.[1].toLowerCase();
    return owner === 'your' ? 'own' : (owner ?? 'any');
}

/** Returns the core rules' limit for an ability whose timing prints none. */
function getDefaultLimit(ability, phase, phaseText) {
    if (ability.kind === 'spell' || ability.kind === 'prayer') {
        const isUnlimited = ability.keywords?.some((keyword) => keyword.toUpperCase() === 'UNLIMITED');
        return {period: 'turn', isArmyWide: !isUnlimited};
    }
    const isArmyWide = ability.kind === 'command';
    if (phase === 'deployment' || /first battle round|battle$/i.test(phaseText)) {
        return {period: 'battle', isArmyWide};
    }
    return {period: /battle round/i.test(phaseText) ? 'round' : 'phase', isArmyWide};
}

/**
 * Classifies an ability's free-text timing.
 *
 * @param {RuleText} ability
 * @returns {AbilityTiming}
 */
export function classifyTiming(ability) {
    const parts = splitTiming(ability.timing);
    const phase = classifyPhase(parts);
    return {
        phase,
        turnPhases:
            phase === 'reaction'
                ? findTriggerPhases(ability.timing, parts.triggerText)
                : TURN_PHASES.filter((turnPhase) => turnPhase === phase),
        turn: classifyTurn(ability.timing),
        limit: parts.printedLimit ?? (phase === 'passive' ? null : getDefaultLimit(ability, phase, parts.phaseText)),
    };
}

/**
 * Divides an ability's timing into the parts that a card shows. `conditionText` is a reaction's trigger, or an
 * unrecognised timing in full.
 *
 * @param {RuleText} ability
 * @returns {{label: string, limitText: string | null, conditionText: string | null}}
 */
export function describeTiming(ability) {
    const parts = splitTiming(ability.timing);
    const {printedLimit, phaseText, triggerText} = parts;
    const limitText = printedLimit && `Once per ${printedLimit.period}${printedLimit.isArmyWide ? ' (army)' : ''}`;

    switch (classifyPhase(parts)) {
        case 'reaction':
            return {label: capitalize(`${phaseText} reaction`.trim()), limitText, conditionText: triggerText};
        case 'anyTime':
            return {label: 'Any time', limitText, conditionText: phaseText || null};
        default:
            return {label: capitalize(phaseText), limitText, conditionText: null};
    }
}
