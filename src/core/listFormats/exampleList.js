import {addUnit, createList, resolveList, setOption} from '../armyLists/index.js';
import {formatListText} from './exportList.js';

const MEMBER_COUNT = 3;

function isOrdinaryUnit(armyUnit) {
    return !(armyUnit.isUnique || armyUnit.isLegends || armyUnit.seasonIds || armyUnit.requiredUnitIds);
}

/**
 * Writes a one-regiment list from the loaded rules, so that the example imports whichever rules those are.
 *
 * @param {import('../rules/factionRules.js').FactionRules} factionRules
 * @param {Pick<import('../sync/records.js').Environment, 'createId'>} environment
 * @returns {string}
 */
export function createExampleListText(factionRules, environment) {
    const {units, optionIds} = factionRules.armiesById.get(factionRules.faction.id);
    const leader = units.find((unit) => unit.regimentOptions && isOrdinaryUnit(unit)) ?? units[0];
    const members = units.filter(
        (unit) =>
            !unit.regimentOptions && isOrdinaryUnit(unit) && leader.regimentOptions?.allowedUnitIds.includes(unit.id),
    );
    const formationId = optionIds.find((id) => factionRules.optionsById.get(id).kind === 'formation');

    let list = createList(factionRules, {name: 'Example patrol', pointsLimit: 1000});
    list = addUnit(setOption(list, 'formation', formationId), leader, {role: 'leader', isGeneral: true}, environment);
    for (const [index, member] of members.slice(0, MEMBER_COUNT).entries()) {
        const size = index === 0 ? member.unitSizeMax : member.unitSizeMin;
        list = addUnit(list, member, {role: 'member', regimentId: list.units[0].regimentId, size}, environment);
    }
    return formatListText(resolveList(list, factionRules));
}
