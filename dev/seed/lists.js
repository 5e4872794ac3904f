import {createFactionRules} from '../../src/core/rules/index.js';
import {buildList} from './buildList.js';

/** @typedef {import('../../src/core/ports/apiSchema').ArmyList} ArmyList */
/** @typedef {import('../../src/core/ports/apiSchema').RulesSnapshot} RulesSnapshot */
/** @typedef {import('../../src/core/sync/records.js').Environment} Environment */

const DEFINITIONS_BY_FACTION_ID = {
    'highbeacon-wardens': {
        name: 'The Long Vigil',
        regiments: [
            [
                'ysolde-varr',
                {warscrollId: 'bastion-guard', size: 10, weaponOptionCounts: {'gatebreaker-hammer': 2}},
                'beacon-spears',
                'marchland-arbalests',
            ],
            [
                {warscrollId: 'marshal-on-dawnwing', enhancementIds: ['unsleeping-sentinel', 'mirrored-aegis']},
                'lantern-knights',
                'signal-outriders',
            ],
            ['lampwright', 'sunlens-engine', 'lamp-bearers'],
        ],
        optionIds: [
            'shieldwall-garrison',
            'lore-of-the-lens',
            'litanies-of-the-vigil',
            'lights-of-the-high-tower',
            'watchfire-tower-terrain',
        ],
        cardIds: ['break-the-line', 'hold-the-crossroads'],
    },
    'cinderpact-reavers': {
        name: 'Debts Come Due',
        regiments: [
            [
                'vorrakh-the-unquenched',
                {warscrollId: 'oathburnt-warriors', size: 20},
                'char-riders',
                'brand-keeper',
                'soot-hounds',
            ],
            [
                {warscrollId: 'pactlord', enhancementIds: ['burning-ambition', 'the-unpaid-blade']},
                'cinder-thralls',
                'furnace-colossus',
                'pitch-hurler',
            ],
        ],
        optionIds: [
            'furnace-host',
            'lore-of-smoke-and-slag',
            'terms-of-the-pact',
            'debts-made-manifest',
            'oath-forge-terrain',
        ],
        cardIds: ['a-price-on-their-head', 'trial-by-fire'],
    },
    'gloamtide-court': {
        name: 'Midnight Tide',
        regiments: [
            [
                'queen-maren',
                'the-pale-handmaidens',
                {warscrollId: 'barnacle-guard', size: 10},
                'carrion-leviathan',
                'knell-ringer',
            ],
            [
                {warscrollId: 'wreck-captain', enhancementIds: ['old-navigator', 'ferrymans-coin']},
                {warscrollId: 'drowned-crew', size: 20},
                {warscrollId: 'gallows-harpooners', size: 10},
                'kelpie-riders',
            ],
        ],
        optionIds: [
            'wreckers-coast',
            'lore-of-black-water',
            'shanties-of-the-lost',
            'things-from-the-trench',
            'sunken-belfry-terrain',
        ],
        cardIds: ['the-long-march', 'guard-the-baggage'],
    },
    'mosstusk-clans': {
        name: 'Grull’s Big Stomp',
        regiments: [
            ['old-mother-grull', {warscrollId: 'bracken-stompers', size: 20}, 'barkhide-maulers', 'wandering-hillback'],
            [
                {warscrollId: 'chief-on-thunderhog', enhancementIds: ['loudest-bellow', 'grandfathers-tusk']},
                {warscrollId: 'thunderhog-riders', size: 6},
            ],
            ['bog-mumbler', 'burrlings'],
        ],
        optionIds: [
            'thundering-herd',
            'lore-of-the-deep-bog',
            'stomping-songs',
            'things-the-bog-coughed-up',
            'scratching-stone-terrain',
        ],
        cardIds: ['break-the-line', 'the-long-march'],
    },
};

/**
 * Returns the valid list of about 2,000 points for one sample faction.
 *
 * @param {RulesSnapshot} snapshot The sample.
 * @param {Environment} environment
 * @param {string} factionId
 * @param {import('./buildList.js').ListDefinition} [overrides]
 * @returns {ArmyList}
 */
export function createSeedList(snapshot, environment, factionId, overrides = {}) {
    const definition = {...DEFINITIONS_BY_FACTION_ID[factionId], ...overrides};
    return buildList(createFactionRules(snapshot, factionId), definition, environment);
}

/**
 * Returns a list of 2,040 points whose only violation is `overLimit`.
 *
 * @param {RulesSnapshot} snapshot The sample.
 * @param {Environment} environment
 * @returns {ArmyList}
 */
export function createOverLimitList(snapshot, environment) {
    return createSeedList(snapshot, environment, 'gloamtide-court', {
        name: 'False Lights',
        auxiliaries: ['wrecker-lights'],
    });
}

/**
 * Returns a valid list that was built on earlier rules, in which three of its units had other points.
 *
 * @param {RulesSnapshot} snapshot The sample.
 * @param {Environment} environment
 * @returns {ArmyList}
 */
export function createListAwaitingReview(snapshot, environment) {
    const pointsDifferences = {'ysolde-varr': 20, 'lantern-knights': 20, 'sunlens-engine': -10};
    const list = createSeedList(snapshot, environment, 'highbeacon-wardens', {name: 'Ninth Tower Garrison'});
    return {
        ...list,
        dataVersion: 'earlier-sample',
        dataPublishedAt: '2026-06-15T00:00:00Z',
        units: list.units.map((unit) => ({
            ...unit,
            savedPoints: unit.savedPoints + (pointsDifferences[unit.warscrollId] ?? 0),
        })),
    };
}

/**
 * Returns a valid list for each sample faction, then one over its limit and one that awaits a points review.
 *
 * @param {RulesSnapshot} snapshot The sample.
 * @param {Environment} environment
 * @returns {ArmyList[]}
 */
export function createSeedLists(snapshot, environment) {
    return [
        ...Object.keys(DEFINITIONS_BY_FACTION_ID).map((factionId) => createSeedList(snapshot, environment, factionId)),
        createOverLimitList(snapshot, environment),
        createListAwaitingReview(snapshot, environment),
    ];
}
