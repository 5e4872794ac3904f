import {formatCount} from '../../text/index.js';
import {allowsMember, findExceededLimits, findMissingCompanionIds, getSlotCount, selectUnits} from '../composition.js';
import {createViolation, summarizeNames} from './violation.js';

function createMoveFix(unit) {
    return {kind: 'moveUnit', label: 'Move', unitId: unit.id};
}

function hasRegimentOptions({leader}) {
    return Boolean(leader.armyUnit?.regimentOptions);
}

function checkLeaders({regiments}) {
    return regiments
        .filter((regiment) => regiment.leader.armyUnit && !hasRegimentOptions(regiment))
        .map(({leader}) =>
            createViolation('ineligibleLeader', {
                units: [leader],
                title: `${leader.name} can’t lead a regiment`,
                detail: 'Only a hero with regiment options can.',
                fix: createMoveFix(leader),
            }),
        );
}

function checkRegimentSizes({regiments}) {
    return regiments
        .filter(({freeSlotCount}) => freeSlotCount < 0)
        .map(({id, leader, members, freeSlotCount}) => {
            const excessUnits = members.filter(({armyUnit}) => !armyUnit?.isSlotFree).slice(freeSlotCount);
            return createViolation('regimentTooLarge', {
                subjectId: id,
                units: excessUnits,
                title: `${leader.name} leads ${formatCount(-freeSlotCount, 'unit')} too many`,
                detail: `A hero leads up to ${getSlotCount(false)} units, and the general up to ${getSlotCount(true)}.`,
                fix: createMoveFix(excessUnits.at(-1)),
            });
        });
}

function checkAllowedMembers({regiments}) {
    return regiments.filter(hasRegimentOptions).flatMap(({leader, members}) =>
        members
            .filter(({armyUnit}) => armyUnit && !allowsMember(leader.armyUnit, armyUnit))
            .map((member) =>
                createViolation('unitNotAllowedInRegiment', {
                    units: [member],
                    title: `${member.name} can’t join ${leader.name}`,
                    detail: 'It isn’t among that hero’s regiment options.',
                    fix: createMoveFix(member),
                }),
            ),
    );
}

function checkRegimentLimits({regiments}) {
    return regiments.filter(hasRegimentOptions).flatMap(({id, leader, members}) =>
        findExceededLimits(leader.armyUnit, members).map((limit, index) => {
            const limitedUnits = selectUnits(members, limit.unitIds);
            return createViolation('regimentOptionLimit', {
                subjectId: `${id}/${index}`,
                units: limitedUnits.slice(limit.max),
                title: `${leader.name} can lead only ${limit.max} × ${summarizeNames(limitedUnits, 'or')}`,
                detail: `That hero’s regiment options set the limit, and the regiment has ${limitedUnits.length}.`,
                fix: createMoveFix(limitedUnits.at(-1)),
            });
        }),
    );
}

function createCompanionFix(unit, companion, units) {
    const [existingCompanion] = selectUnits(units, [companion.id]);
    if (existingCompanion) {
        return unit.regimentId || existingCompanion.regimentId
            ? createMoveFix(unit.role === 'leader' ? existingCompanion : unit)
            : {kind: 'arrange', label: 'Arrange'};
    }
    const memberPlacement = {role: unit.regimentId ? 'member' : 'unassigned', regimentId: unit.regimentId};
    const placement = companion.regimentOptions ? {role: 'leader'} : memberPlacement;
    return {kind: 'pickUnit', label: 'Add', placement, armyUnitIds: [companion.id]};
}

/** An unassigned unit has its own violation, so for it a companion anywhere in the list suffices. */
function checkCompanions({units, regiments, army}) {
    return units
        .filter(({armyUnit}) => armyUnit?.requiredUnitIds)
        .flatMap((unit) => {
            const regimentUnits = regiments.find(({id}) => id === unit.regimentId)?.units ?? [];
            const missingIds = findMissingCompanionIds(
                unit.armyUnit,
                unit.role === 'unassigned' ? units : regimentUnits,
            );
            const companions = missingIds.map((id) => army.unitsById.get(id));
            if (companions.length === 0) {
                return [];
            }
            return createViolation('missingCompanion', {
                units: [unit],
                title: `${unit.name} must be with ${summarizeNames(companions)}`,
                detail: 'They are fielded together, in one regiment.',
                fix: createCompanionFix(unit, companions[0], units),
            });
        });
}

function checkAuxiliaries({auxiliaries}) {
    return auxiliaries
        .filter(({armyUnit}) => armyUnit?.cannotBeAuxiliary)
        .map((unit) =>
            createViolation('ineligibleAuxiliary', {
                units: [unit],
                title: `${unit.name} can’t be an auxiliary`,
                detail: 'It must be part of a regiment.',
                fix: createMoveFix(unit),
            }),
        );
}

function checkAssignments({unassignedUnits}) {
    if (unassignedUnits.length === 0) {
        return [];
    }
    return [
        createViolation('unassignedUnit', {
            units: unassignedUnits,
            title: `No regiment for ${summarizeNames(unassignedUnits)}`,
            detail: 'Every unit is part of a regiment or is an auxiliary.',
            fix: unassignedUnits.length === 1 ? createMoveFix(unassignedUnits[0]) : {kind: 'arrange', label: 'Arrange'},
        }),
    ];
}

export const REGIMENT_RULES = [
    checkLeaders,
    checkRegimentSizes,
    checkAllowedMembers,
    checkRegimentLimits,
    checkCompanions,
    checkAuxiliaries,
    checkAssignments,
];
