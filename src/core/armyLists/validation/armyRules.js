import {formatCount} from '../../text/index.js';
import {evaluateCountLimit, MAX_REGIMENT_COUNT} from '../composition.js';
import {createChoiceRemovalFix, createViolation, summarizeNames} from './violation.js';

function checkPointsLimit({list, totalPoints, remainingPoints}) {
    if (remainingPoints >= 0) {
        return [];
    }
    return [
        createViolation('overLimit', {
            title: `${formatCount(-remainingPoints, 'point')} over limit`,
            detail: `The list costs ${totalPoints} and its limit is ${list.pointsLimit}.`,
            fix: {kind: 'showPoints', label: 'Details'},
        }),
    ];
}

function checkRegimentCount({regimentCount}) {
    if (regimentCount <= MAX_REGIMENT_COUNT) {
        return [];
    }
    return [
        createViolation('tooManyRegiments', {
            title: `${formatCount(regimentCount - MAX_REGIMENT_COUNT, 'regiment')} too many`,
            detail: `An army has at most ${MAX_REGIMENT_COUNT}, counting a Regiment of Renown.`,
            fix: {kind: 'arrange', label: 'Arrange'},
        }),
    ];
}

function checkRegimentOfRenownCount({regimentsOfRenown}) {
    return regimentsOfRenown.slice(1).map((regiment) =>
        createViolation('tooManyRegimentsOfRenown', {
            subjectId: regiment.id,
            title: `${regiment.name} can’t join ${regimentsOfRenown[0].name}`,
            detail: 'An army can hire one Regiment of Renown.',
            fix: createChoiceRemovalFix(regiment),
        }),
    );
}

function checkRegimentOfRenownMembers({regimentsOfRenown}) {
    return regimentsOfRenown
        .filter(({regiment, units}) => regiment && units.length === 0)
        .map(({id, name}) =>
            createViolation('emptyRegimentOfRenown', {
                subjectId: id,
                title: `${name} has no units`,
                detail: 'Choose which of its members join the army.',
                fix: {kind: 'editRegimentOfRenown', label: 'Choose', regimentId: id},
            }),
        );
}

function checkCardCount({battleTacticCards, season}) {
    if (battleTacticCards.filter(({card}) => card).length <= season.battleTacticCardCount) {
        return [];
    }
    return [
        createViolation('tooManyTacticCards', {
            title: 'Too many battle tactic cards',
            detail: `A list has at most ${season.battleTacticCardCount}.`,
            fix: {kind: 'chooseOptions', label: 'Choose', optionKinds: ['battleTacticCard']},
        }),
    ];
}

function describeUnitGroup(armyUnitIds, label, army) {
    return (
        label ??
        summarizeNames(
            armyUnitIds.map((id) => army.unitsById.get(id)),
            'or',
        )
    );
}

/**
 * States one bound of a count limit, such as "at most 1 Ardboyz for each Brutes".
 *
 * @param {import('../../ports/apiSchema').CountLimit} limit
 * @param {'min' | 'max'} bound
 * @param {import('../../rules/factionRules.js').IndexedArmy} army
 * @returns {string}
 */
export function describeCountLimit(limit, bound, army) {
    const group = describeUnitGroup(limit.unitIds, limit.label, army);
    const ratio = limit.perUnitIds
        ? ` for each of its ${describeUnitGroup(limit.perUnitIds, limit.perLabel, army)}`
        : '';
    const scope = limit.leadersOnly ? ', counting regiment leaders only' : '';
    return `${bound === 'min' ? 'at least' : 'at most'} ${limit[bound]} × ${group}${ratio}${scope}`;
}

function checkCountLimit(limit, {army, units, regiments}) {
    const leaders = regiments.map(({leader}) => leader);
    const {countedUnits, max, isMet} = evaluateCountLimit(limit, limit.leadersOnly ? leaders : units);
    if (isMet) {
        return [];
    }
    const group = describeUnitGroup(limit.unitIds, limit.label, army);
    const subjectId = `${army.countLimits.indexOf(limit)}`;
    if (countedUnits.length > max) {
        return [
            createViolation('armyUnitLimit', {
                subjectId,
                units: countedUnits.slice(max),
                title: `Too many: ${group}`,
                detail: `${army.name} can have ${describeCountLimit(limit, 'max', army)}.`,
                fix: {kind: 'editUnit', label: 'Edit', unitId: countedUnits.at(-1).id},
            }),
        ];
    }
    const role = limit.unitIds.some((id) => army.unitsById.get(id).regimentOptions) ? 'leader' : 'unassigned';
    return [
        createViolation('missingRequiredUnit', {
            subjectId,
            title: `Missing: ${group}`,
            detail: `${army.name} needs ${describeCountLimit(limit, 'min', army)}.`,
            fix: {kind: 'pickUnit', label: 'Add', placement: {role}, armyUnitIds: limit.unitIds},
        }),
    ];
}

function checkCountLimits(resolvedList) {
    return resolvedList.army.countLimits.flatMap((limit) => checkCountLimit(limit, resolvedList));
}

export const ARMY_RULES = [
    checkPointsLimit,
    checkRegimentCount,
    checkRegimentOfRenownCount,
    checkRegimentOfRenownMembers,
    checkCardCount,
    checkCountLimits,
];
