import {resolveList} from 'core/armyLists';
import {importList, readListFile, readListText} from 'core/listFormats';
import {createFakeEnvironment} from '../environment.fake';
import {SAMPLE_SNAPSHOT} from './sampleRules';

function importFirstList([sourceList], {snapshot, corrections}) {
    const result = importList(sourceList, snapshot, createFakeEnvironment(), corrections);
    return {...result, ...resolveList(result.list, result.factionRules)};
}

/**
 * Imports the first list of a text.
 *
 * @param {string} text
 * @param {{snapshot?: import('core/ports/apiSchema').RulesSnapshot, corrections?: Map<string, string>}} [options]
 * @returns {import('core/listFormats/importList').ImportResult & import('core/armyLists/resolveList').ResolvedList}
 */
export function importText(text, {snapshot = SAMPLE_SNAPSHOT, corrections} = {}) {
    return importFirstList(readListText(text, snapshot.factions), {snapshot, corrections});
}

/**
 * Imports the first list of a file, on the sample rules.
 *
 * @param {Uint8Array} bytes
 * @param {string} [name]
 * @returns {ReturnType<typeof importText>}
 */
export function importFile(bytes, name = 'list') {
    return importFirstList(readListFile({name, bytes}, SAMPLE_SNAPSHOT.factions), {snapshot: SAMPLE_SNAPSHOT});
}
