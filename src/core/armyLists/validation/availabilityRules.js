import {isInSeason} from '../composition.js';
import {OPTION_KIND_LABELS} from '../labels.js';
import {createChoiceRemovalFix, createRemovalFix, createViolation, summarizeNames} from './violation.js';

/**
 * Returns the only violation of a list whose faction or army the rules lack.
 *
 * @param {import('../resolveList.js').ResolvedList} resolvedList
 * @returns {import('./violation.js').Violation}
 */
export function createRemovedArmyViolation({list}) {
    return createViolation('removedArmy', {
        title: `${list.armyName} is no longer in data`,
        detail: 'The list keeps its units and last known points, but can’t be checked.',
        fix: {kind: 'editSettings', label: 'Change'},
    });
}

/**
 * Explains why a list's army or season does not offer an option.
 *
 * @param {import('../../ports/apiSchema').ArmyOption} option
 * @param {Pick<import('../resolveList.js').ResolvedList, 'army' | 'season'>} resolvedList
 * @returns {string | null}
 */
export function explainUnavailableOption(option, {army, season}) {
    if (!army.optionIds.includes(option.id)) {
        return `${army.name} can’t use it.`;
    }
    return season.id in option.pointsBySeasonId ? null : `It isn’t part of the ${season.id} season.`;
}

/**
 * Explains why a list's army or season does not offer a Regiment of Renown.
 *
 * @param {import('../../ports/apiSchema').RegimentOfRenown} regiment
 * @param {Pick<import('../resolveList.js').ResolvedList, 'army' | 'season'>} resolvedList
 * @returns {string | null}
 */
export function explainUnavailableRegiment(regiment, {army, season}) {
    if (!regiment.armyIds.includes(army.id)) {
        return `${army.name} can’t hire it.`;
    }
    return isInSeason(regiment, season) ? null : `It isn’t part of the ${season.id} season.`;
}

function checkSeasonExists({list, season}) {
    if (season.id === list.seasonId) {
        return [];
    }
    return [
        createViolation('removedSeason', {
            title: `The ${list.seasonId} season is no longer in data`,
            detail: `The list is priced and checked for ${season.id}.`,
            fix: {kind: 'editSettings', label: 'Change'},
        }),
    ];
}

function checkUnitsExist({units}) {
    return units
        .filter((unit) => unit.isRemoved)
        .map((unit) =>
            createViolation('removedUnit', {
                units: [unit],
                title: `${unit.name} is no longer in data`,
                detail: `It counts as its last known ${unit.points} points.`,
                fix: createRemovalFix([unit]),
            }),
        );
}

function checkUnitsInArmy({units, army}) {
    const foreignUnits = units.filter((unit) => !unit.armyUnit && !unit.isRemoved);
    if (foreignUnits.length === 0) {
        return [];
    }
    return [
        createViolation('unitNotInArmy', {
            units: foreignUnits,
            title: `${summarizeNames(foreignUnits)} can’t join ${army.name}`,
            detail: 'An army fields only its own units and a Regiment of Renown.',
            fix: createRemovalFix(foreignUnits),
        }),
    ];
}

function checkUnitSeasons({units, season}) {
    return units
        .filter(({armyUnit}) => armyUnit && !isInSeason(armyUnit, season))
        .map((unit) =>
            createViolation('unitOutOfSeason', {
                units: [unit],
                title: `${unit.name} is out of season`,
                detail: `It belongs to ${unit.armyUnit.seasonIds.join(' and ')}, and this list is for ${season.id}.`,
                fix: createRemovalFix([unit]),
            }),
        );
}

function createChoiceViolation(code, choice, detail) {
    return createViolation(code, {
        subjectId: choice.id,
        title: `${OPTION_KIND_LABELS[choice.kind]} not available: ${choice.name}`,
        detail,
        fix: createChoiceRemovalFix(choice),
    });
}

function checkChoicesExist({options, regimentsOfRenown, battleTacticCards, army, season}) {
    return [
        ...options.filter(({option}) => !option),
        ...regimentsOfRenown.filter(({regiment}) => !regiment),
        ...battleTacticCards.filter(({card}) => !card),
    ].map((choice) =>
        createChoiceViolation('removedOption', choice, `It isn’t in the ${season.id} rules for ${army.name}.`),
    );
}

function checkChoicesOffered(resolvedList) {
    return [...resolvedList.options, ...resolvedList.regimentsOfRenown].flatMap((choice) => {
        const reason =
            (choice.option && explainUnavailableOption(choice.option, resolvedList)) ??
            (choice.regiment && explainUnavailableRegiment(choice.regiment, resolvedList));
        return reason ? [createChoiceViolation('unavailableOption', choice, reason)] : [];
    });
}

/**
 * Returns the army, units, options and Regiments of Renown of a list that are Legends.
 *
 * @param {import('../resolveList.js').ResolvedList} resolvedList
 * @returns {{name: string}[]}
 */
export function findLegendsItems({army, units, options, regimentsOfRenown}) {
    return [
        army,
        ...units.map(({armyUnit}) => armyUnit),
        ...[...options, ...units.flatMap((unit) => unit.enhancements)].map(({option}) => option),
        ...regimentsOfRenown.map(({regiment}) => regiment),
    ].filter((item) => item?.isLegends);
}

function checkLegends(resolvedList) {
    const items = resolvedList.list.allowLegends ? [] : findLegendsItems(resolvedList);
    if (items.length === 0) {
        return [];
    }
    return [
        createViolation('legendsNotAllowed', {
            units: resolvedList.units.filter(({armyUnit}) => armyUnit?.isLegends),
            title: `Legends: ${summarizeNames(items)}`,
            detail: 'Legends aren’t legal in matched play unless both players agree.',
            fix: {kind: 'allowLegends', label: 'Allow'},
        }),
    ];
}

export const AVAILABILITY_RULES = [
    checkSeasonExists,
    checkUnitsExist,
    checkUnitsInArmy,
    checkUnitSeasons,
    checkChoicesExist,
    checkChoicesOffered,
    checkLegends,
];
