import fc from 'fast-check';
import partition from 'lodash/partition.js';
import {
    addRegimentOfRenown,
    addUnitWithCompanions,
    ARMY_OPTION_KINDS,
    assignEnhancement,
    createList,
    listEnhancementTables,
    listOptionChoices,
    listRegimentOfRenownChoices,
    listUnitChoices,
    listWeaponChoices,
    markListReviewed,
    MAX_POINTS_LIMIT,
    resolveList,
    setGeneral,
    setOption,
    setUnitSize,
    setWeaponOptionCount,
    toggleBattleTacticCard,
    validateList,
} from '../../src/core/armyLists/index.js';

const MAX_ATTEMPT_COUNT = 50;
const MAX_FIX_COUNT = 8;
const EDIT_COUNT = 30;
const RANDOM_VALUE_COUNT = 499;

function createRandomPicker(seed) {
    const values = fc.sample(fc.noBias(fc.nat()), {seed, numRuns: RANDOM_VALUE_COUNT});
    let callCount = 0;
    return (items) => items[values[callCount++ % values.length] % items.length];
}

function addRandomUnit(resolvedList, {placement, armyUnitIds}, {pickRandom, environment}) {
    const {list, factionRules} = resolvedList;
    const choices = listUnitChoices(resolvedList, placement).filter(
        ({armyUnit, objection}) => !objection && (armyUnitIds?.includes(armyUnit.id) ?? true),
    );
    const choice = pickRandom(choices);
    return choice ? addUnitWithCompanions(list, choice.armyUnit, placement, factionRules, environment) : list;
}

function addRandomMember(resolvedList, context, armyUnitIds) {
    const regiment = context.pickRandom(resolvedList.regiments);
    const placement = regiment ? {role: 'member', regimentId: regiment.id} : {role: 'leader'};
    return addRandomUnit(resolvedList, {placement, armyUnitIds: regiment && armyUnitIds}, context);
}

function addRandomLeader(resolvedList, context) {
    return addRandomUnit(resolvedList, {placement: {role: 'leader'}}, context);
}

function addRandomAuxiliary(resolvedList, context) {
    return addRandomUnit(resolvedList, {placement: {role: 'auxiliary'}}, context);
}

function reinforceRandomUnit({list, units}, {pickRandom}) {
    const unit = pickRandom(units);
    return setUnitSize(list, unit.id, unit.armyUnit.unitSizeMax);
}

function enhanceRandomUnit(resolvedList, {pickRandom}) {
    const {list, units, factionRules} = resolvedList;
    const unit = pickRandom(units);
    const option = pickRandom(listEnhancementTables(resolvedList, unit).flatMap(({options}) => options));
    return option ? assignEnhancement(list, unit.id, option.id, factionRules) : list;
}

function setRandomWeaponOption({list, units}, {pickRandom}) {
    const choice = pickRandom(units.flatMap((unit) => listWeaponChoices(unit).map((weapon) => ({unit, weapon}))));
    return choice ? setWeaponOptionCount(list, choice.unit.id, choice.weapon.id, choice.weapon.maxCount) : list;
}

function addRandomRegimentOfRenown(resolvedList, {pickRandom}) {
    const regiment = pickRandom([true, false, false, false]) && pickRandom(listRegimentOfRenownChoices(resolvedList));
    return regiment ? addRegimentOfRenown(resolvedList.list, regiment.id) : resolvedList.list;
}

/** An edit is repeated to make it more likely. */
const RANDOM_EDITS = [
    ...Array(6).fill(addRandomMember),
    ...Array(2).fill(addRandomLeader),
    ...Array(3).fill(enhanceRandomUnit),
    addRandomAuxiliary,
    reinforceRandomUnit,
    setRandomWeaponOption,
    addRandomRegimentOfRenown,
];

/** Follows the fixes that add required units and appoint a general. Returns null when the list stays invalid. */
function completeList(initialList, factionRules, context) {
    let list = initialList;
    for (let fixCount = 0; fixCount < MAX_FIX_COUNT; fixCount++) {
        const resolvedList = resolveList(list, factionRules);
        const fix = validateList(resolvedList)[0]?.fix;
        if (!fix) {
            return resolvedList;
        }
        if (fix.kind === 'pickUnit') {
            list =
                fix.placement.role === 'leader'
                    ? addRandomUnit(resolvedList, fix, context)
                    : addRandomMember(resolvedList, context, fix.armyUnitIds);
        } else if (fix.kind === 'setGeneral' || fix.kind === 'chooseGeneral') {
            list = setGeneral(list, fix.unitId ?? context.pickRandom(resolvedList.regiments).leader.id);
        } else {
            return null;
        }
    }
    return null;
}

function chooseRandomOptions(resolvedList, {pickRandom}) {
    const {season} = resolvedList;
    let {list} = resolvedList;
    for (const kind of ARMY_OPTION_KINDS) {
        list = setOption(list, kind, pickRandom(listOptionChoices(resolvedList, kind))?.id ?? null);
    }
    for (let cardCount = 0; cardCount < season.battleTacticCardCount; cardCount++) {
        const chosenIds = list.battleTacticCardIds;
        const card = pickRandom(season.battleTacticCards.filter(({id}) => !chosenIds.includes(id)));
        list = toggleBattleTacticCard(list, card.id);
    }
    return list;
}

/**
 * Generates a valid list for any army. The same seed gives the same list.
 *
 * @param {import('../../src/core/rules/factionRules.js').FactionRules} factionRules
 * @param {{seed: number, name?: string, armyId?: string, seasonId?: string, pointsLimit?: number}} settings
 * @param {import('../../src/core/sync/records.js').Environment} environment
 * @returns {import('../../src/core/ports/apiSchema').ArmyList}
 */
export function generateValidList(factionRules, {seed, ...settings}, environment) {
    const context = {pickRandom: createRandomPicker(seed), environment};
    const emptyList = chooseRandomOptions(resolveList(createList(factionRules, settings), factionRules), context);

    let resolvedList = null;
    for (let attemptCount = 0; !resolvedList; attemptCount++) {
        if (attemptCount === MAX_ATTEMPT_COUNT) {
            throw new Error(`no valid list for army ${emptyList.armyName} with seed ${seed}`);
        }
        resolvedList = completeList(emptyList, factionRules, context);
    }
    for (let editCount = 0; editCount < EDIT_COUNT; editCount++) {
        const editedList = context.pickRandom(RANDOM_EDITS)(resolvedList, context);
        resolvedList = completeList(editedList, factionRules, context) ?? resolvedList;
    }
    return markListReviewed(resolvedList.list, factionRules);
}

/**
 * Generates a list of unassigned units with no effective points limit. Companions can exceed `unitCount`.
 *
 * @param {import('../../src/core/rules/factionRules.js').FactionRules} factionRules
 * @param {{seed: number, heroCount: number, unitCount: number, armyId?: string}} settings
 * @param {import('../../src/core/sync/records.js').Environment} environment
 * @returns {import('../../src/core/ports/apiSchema').ArmyList}
 */
export function generateUnarrangedList(factionRules, {seed, heroCount, unitCount, armyId}, environment) {
    const pickRandom = createRandomPicker(seed);
    let list = createList(factionRules, {armyId, pointsLimit: MAX_POINTS_LIMIT, allowLegends: true});
    const [heroes, troops] = partition(factionRules.armiesById.get(list.armyId).units, 'regimentOptions');
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT && list.units.length < unitCount; attemptCount++) {
        const armyUnit = pickRandom(list.units.length < heroCount || troops.length === 0 ? heroes : troops);
        list = addUnitWithCompanions(list, armyUnit, {role: 'unassigned'}, factionRules, environment);
    }
    return markListReviewed(list, factionRules);
}
