import cloneDeep from 'lodash/cloneDeep.js';
import {resolveList, validateList} from 'core/armyLists';
import {createFactionRules} from 'core/rules';
import {createFakeEnvironment} from 'dev/environment.fake';
import {buildList} from 'dev/seed/buildList';
import {getSampleRules, SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';

export const environment = createFakeEnvironment();

export const WARDENS = getSampleRules('highbeacon-wardens');
export const REAVERS = getSampleRules('cinderpact-reavers');
export const COURT = getSampleRules('gloamtide-court');
export const CLANS = getSampleRules('mosstusk-clans');

/** Builds a list from a `ListDefinition` and resolves it. */
export function buildResolvedList(factionRules, definition) {
    return resolveList(buildList(factionRules, definition, environment), factionRules);
}

/** Returns the violation codes of a list body. */
export function getViolationCodes(list, factionRules) {
    return validateList(resolveList(list, factionRules)).map(({code}) => code);
}

/** Returns the first unit of a list, army or resolved list with this warscroll. */
export function findUnit({units}, warscrollId) {
    return units.find((unit) => unit.warscrollId === warscrollId);
}

/** Returns the unit with which a faction's main army offers a warscroll. */
export function getArmyUnit({faction}, warscrollId) {
    return findUnit(faction.armies[0], warscrollId);
}

/** Returns a later version of a sample faction's rules, after `modifyRules({snapshot, faction, army})`. */
export function updateRules(factionRules, modifyRules) {
    const snapshot = {...cloneDeep(SAMPLE_SNAPSHOT), version: 'updated'};
    const faction = snapshot.factions.find(({id}) => id === factionRules.faction.id);
    modifyRules({snapshot, faction, army: faction.armies[0]});
    return createFactionRules(snapshot, faction.id);
}
