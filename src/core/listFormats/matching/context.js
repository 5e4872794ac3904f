import memoize from 'lodash/memoize.js';
import uniq from 'lodash/uniq.js';
import without from 'lodash/without.js';
import {getCurrentSeason} from '../../rules/index.js';
import {removeTrailingNote} from '../reading/textEntries.js';
import {createDraft} from './draft.js';
import {analyzeName, findByName, indexNames} from './names.js';
import {createUnitFinder} from './unitFinder.js';
import {joinWrappedEntries} from './wrappedEntries.js';

/**
 * The look-up tables of one army, and the draft that the matchers fill.
 *
 * @typedef {ReturnType<typeof createMatchContext>} MatchContext
 */

/** @typedef {import('../reading/parsedList.js').ParsedEntry & {analyzedName: import('./names.js').AnalyzedName}} Entry */

const LEADING_LABEL_PATTERN = /^[\p{L} ]{3,30}?(?::| \p{Pd}) /u;

/** Returns a printed name, then that name without a player's note, then without a label such as `Artefact:`. */
function listNameForms(printedName) {
    return uniq([printedName, removeTrailingNote(printedName), printedName.replace(LEADING_LABEL_PATTERN, '')]);
}

/**
 * Returns a function that gives the current names for an alias, or none.
 *
 * @param {import('../../ports/apiSchema').NameAlias[]} aliases
 * @returns {(name: import('./names.js').AnalyzedName) => string[]}
 */
export function createAliasResolver(aliases) {
    const namesByKey = new Map(aliases.map(({alias, names}) => [analyzeName(alias).key, names]));
    return (name) => namesByKey.get(name.key) ?? [];
}

function indexOptions(factionRules, army) {
    return indexNames(army.optionIds.map((id) => factionRules.optionsById.get(id)));
}

/** A name that is both a formation and an Army of Renown means the formation, unless the list says otherwise. */
function findArmyOfRenown(entry, parsedList, factionRules) {
    const [mainArmy, ...armiesOfRenown] = factionRules.armiesById.values();
    const [army] = listNameForms(entry.name).flatMap((name) =>
        findByName(indexNames(armiesOfRenown), analyzeName(name)),
    );
    const isFormation = army && findByName(indexOptions(factionRules, mainArmy), analyzeName(army.name)).length > 0;
    return isFormation && !parsedList.isArmyOfRenown ? undefined : army;
}

/** Without a handbook line, a card or a seasonal unit gives the season. */
function inferSeason(entries, army, seasons) {
    const realms = entries.map((entry) => entry.analyzedName.realm).filter(Boolean);
    const seasonalUnit = indexNames(army.units).find((name) => realms.some((realm) => name.realm.startsWith(realm)));
    const headerKeys = entries.filter((entry) => entry.points === null).map((entry) => entry.analyzedName.key);
    const hasCard = (season) =>
        indexNames(season.battleTacticCards).some((card) => headerKeys.some((key) => key.includes(card.key)));
    return (
        seasons.find(hasCard) ??
        seasons.find((season) => seasonalUnit?.item.seasonIds?.includes(season.id)) ??
        getCurrentSeason(seasons)
    );
}

/**
 * Chooses the army and season of a parsed list, and indexes what they offer.
 *
 * @param {import('../reading/parsedList.js').ParsedList} parsedList
 * @param {import('../../rules/factionRules.js').FactionRules} factionRules
 * @param {{aliases: import('../../ports/apiSchema').NameAlias[], corrections: Map<string, string>}} renames
 */
export function createMatchContext(parsedList, factionRules, {aliases, corrections}) {
    const resolveAlias = createAliasResolver(aliases);
    const analyzePrintedName = memoize((name) => analyzeName(corrections.get(name) ?? name));
    const entries = parsedList.entries.map((entry) => ({...entry, analyzedName: analyzePrintedName(entry.name)}));
    const armyEntry = entries.find(
        (entry) => entry.section === 'header' && !entry.optionKind && findArmyOfRenown(entry, parsedList, factionRules),
    );
    const army = armyEntry
        ? findArmyOfRenown(armyEntry, parsedList, factionRules)
        : factionRules.armiesById.get(factionRules.faction.id);
    const season =
        factionRules.seasonsById.get(parsedList.seasonId) ?? inferSeason(entries, army, factionRules.seasons);
    const unitFinder = createUnitFinder(factionRules, army, resolveAlias);

    return {
        draft: createDraft(parsedList, army, season),
        parsedList,
        factionRules,
        hasCosts: entries.some((entry) => entry.points !== null),
        hasRegiments: entries.some((entry) => entry.section === 'regiment'),
        /** @type {Entry[]} */
        entries: joinWrappedEntries(without(entries, armyEntry), {unitFinder, analyzePrintedName}),
        unitFinder,
        optionIndex: indexOptions(factionRules, army),
        analyzePrintedName,
        /** Looks up a printed name, then its alias, then its other forms. */
        findItems(index, printedName) {
            const [name, ...otherForms] = listNameForms(printedName).map((form) => analyzePrintedName(form));
            const names = [name, ...resolveAlias(name).map(analyzeName), ...otherForms];
            return names.flatMap((candidate) => findByName(index, candidate));
        },
    };
}
