import fs from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from './cargo.js';

/**
 * @typedef {object} GeneratedFile
 * @property {string} relativePath Relative to the repository root.
 * @property {string} content
 */

/**
 * Returns the assets that bundle `snapshot` into the app. The version has its own file, so that a launch can compare
 * it without parsing the snapshot.
 *
 * @param {import('../../src/core/ports/apiSchema').RulesSnapshot} snapshot
 * @returns {GeneratedFile[]}
 */
export function buildRulesAssets(snapshot) {
    return [
        {relativePath: 'assets/rules/snapshot.json', content: `${JSON.stringify(snapshot)}\n`},
        {relativePath: 'assets/rules/version.json', content: `${JSON.stringify({version: snapshot.version})}\n`},
    ];
}

/**
 * Writes `files`, creating their directories.
 *
 * @param {GeneratedFile[]} files
 * @returns {void}
 */
export function writeProjectFiles(files) {
    for (const {relativePath, content} of files) {
        const filePath = path.join(PROJECT_DIRECTORY, relativePath);
        fs.mkdirSync(path.dirname(filePath), {recursive: true});
        fs.writeFileSync(filePath, content);
    }
}
