import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';

/** @typedef {import('../ports/apiSchema').RulesSnapshot} RulesSnapshot */
/** @typedef {import('../ports/apiSchema').Faction} Faction */

/**
 * @typedef {Omit<Faction, 'warscrolls' | 'options' | 'armies'> & {
 *     armies: Pick<import('../ports/apiSchema').Army, 'id' | 'name' | 'isArmyOfRenown' | 'isLegends'>[],
 * }} FactionSummary
 */

/**
 * The small part of a snapshot that the app reads at launch.
 *
 * @typedef {Pick<RulesSnapshot, 'schemaVersion' | 'version' | 'publishedAt' | 'isSample' | 'sourceCredit' | 'seasons'>
 *     & {factions: FactionSummary[]}} RulesManifest
 */

export const SNAPSHOT_SCHEMA_VERSION = 1;

const MANIFEST_FIELDS = ['schemaVersion', 'version', 'publishedAt', 'isSample', 'sourceCredit', 'seasons'];

function summarizeFaction(faction) {
    return {
        ...omit(faction, ['warscrolls', 'options']),
        armies: faction.armies.map((army) => pick(army, ['id', 'name', 'isArmyOfRenown', 'isLegends'])),
    };
}

/**
 * Divides a snapshot into the parts that are stored and loaded separately.
 *
 * @param {RulesSnapshot} snapshot
 * @returns {{manifest: RulesManifest, shared: Partial<RulesSnapshot>, factions: Faction[]}}
 */
export function splitSnapshot(snapshot) {
    return {
        manifest: {...pick(snapshot, MANIFEST_FIELDS), factions: snapshot.factions.map(summarizeFaction)},
        shared: omit(snapshot, [...MANIFEST_FIELDS, 'factions']),
        factions: snapshot.factions,
    };
}

/**
 * Returns the season that new lists and games use.
 *
 * @param {import('../ports/apiSchema').Season[]} seasons
 * @returns {import('../ports/apiSchema').Season}
 */
export function getCurrentSeason(seasons) {
    return seasons.find((season) => season.isCurrent);
}
