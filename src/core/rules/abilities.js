import startCase from 'lodash/startCase.js';
import {classifyTiming, TURN_PHASES} from './timing.js';

/**
 * Returns the colour that the rules data gives an ability, or else the colour of its timing.
 *
 * @param {import('../ports/apiSchema').RuleText} ability
 * @returns {import('../ports/apiSchema').PhaseColor}
 */
export function getAbilityColor(ability) {
    if (ability.color) {
        return ability.color;
    }
    const {phase, turnPhases} = classifyTiming(ability);
    if (phase === 'passive') {
        return 'passive';
    }
    return turnPhases.length > 0 && turnPhases.length < TURN_PHASES.length ? turnPhases.at(-1) : 'start';
}

/**
 * Returns the roll or points that an ability needs, such as "Cast 6+" or "1 CP".
 *
 * @param {import('../ports/apiSchema').RuleText} ability
 * @returns {string | null}
 */
export function formatAbilityCost({kind, cost}) {
    if (cost === undefined) {
        return null;
    }
    switch (kind) {
        case 'spell':
            return `Cast ${cost}+`;
        case 'prayer':
            return `Chant ${cost}+`;
        case 'command':
            return `${cost} CP`;
        default:
            return `${cost} ${startCase(kind)}`;
    }
}
