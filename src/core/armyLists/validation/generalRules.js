import {canBeGeneral, findGeneralCandidates} from '../composition.js';
import {createViolation, summarizeNames} from './violation.js';

const GENERAL_RULE = 'The general must be a hero who leads a regiment.';

/**
 * Explains why a unit is not a legal general.
 *
 * @param {import('../resolveUnits.js').ResolvedUnit} unit
 * @param {import('../resolveList.js').ResolvedList} resolvedList
 * @returns {string | null} Null for a legal general, and for a unit whose rules are unknown.
 */
export function explainIneligibleGeneral(unit, resolvedList) {
    const {army} = resolvedList;
    const {armyUnit} = unit;
    if (!armyUnit) {
        return null;
    }
    if (army.generalUnitIds && !army.generalUnitIds.includes(armyUnit.id)) {
        const permittedUnits = army.generalUnitIds.map((id) => army.unitsById.get(id));
        return `The general of ${army.name} must be ${summarizeNames(permittedUnits, 'or')}.`;
    }
    if (!canBeGeneral(armyUnit, army)) {
        return armyUnit.regimentOptions ? 'This hero can never be the general.' : GENERAL_RULE;
    }
    const candidates = findGeneralCandidates(resolvedList);
    if (!candidates.includes(unit)) {
        return `${summarizeNames(candidates, 'or')} outranks other heroes and must be the general.`;
    }
    return unit.role === 'leader' ? null : GENERAL_RULE;
}

function createGeneralFix(resolvedList) {
    const candidates = findGeneralCandidates(resolvedList);
    const leaders = candidates.filter(({role}) => role === 'leader');
    if (candidates.length === 0) {
        const armyUnitIds = resolvedList.army.generalUnitIds;
        return {kind: 'pickUnit', label: 'Add hero', placement: {role: 'leader'}, armyUnitIds};
    }
    if (leaders.length === 0) {
        return {
            kind: 'moveUnit',
            label: 'Move',
            unitId: (candidates.find((unit) => unit.isGeneral) ?? candidates[0]).id,
        };
    }
    return leaders.length === 1
        ? {kind: 'setGeneral', label: 'Appoint', unitId: leaders[0].id}
        : {kind: 'chooseGeneral', label: 'Choose'};
}

function checkGeneralExists(resolvedList) {
    if (resolvedList.general) {
        return [];
    }
    const fix = createGeneralFix(resolvedList);
    const onlyCandidate = fix.kind === 'setGeneral' && resolvedList.units.find(({id}) => id === fix.unitId);
    const detail = onlyCandidate ? `${onlyCandidate.name} can take command.` : GENERAL_RULE;
    return [createViolation('missingGeneral', {title: 'This list needs a general', detail, fix})];
}

function checkGeneralCount({units}) {
    const generals = units.filter((unit) => unit.isGeneral);
    if (generals.length <= 1) {
        return [];
    }
    return [
        createViolation('multipleGenerals', {
            units: generals,
            title: `${summarizeNames(generals)} share the command`,
            detail: 'An army has exactly one general.',
            fix: {kind: 'chooseGeneral', label: 'Choose'},
        }),
    ];
}

function checkGeneralEligibility(resolvedList) {
    const {general} = resolvedList;
    const reason = general && explainIneligibleGeneral(general, resolvedList);
    if (!reason) {
        return [];
    }
    return [
        createViolation('ineligibleGeneral', {
            units: [general],
            title: `${general.name} can’t be the general`,
            detail: reason,
            fix: createGeneralFix(resolvedList),
        }),
    ];
}

export const GENERAL_RULES = [checkGeneralExists, checkGeneralCount, checkGeneralEligibility];
