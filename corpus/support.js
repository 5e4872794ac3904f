import fs from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY, runCargo} from '../scripts/support/cargo.js';

const SNAPSHOT_DIRECTORY = process.env.SNAPSHOT_DIRECTORY ?? path.join(PROJECT_DIRECTORY, 'build/corpus');
const RULES_MONTHS = ['2026-07', '2026-10'];

/**
 * Returns the path of a file in the external data directory that `DATA_DIRECTORY` names.
 *
 * @param {...string} segments
 * @returns {string}
 */
export function getDataPath(...segments) {
    return path.resolve(process.env.DATA_DIRECTORY, ...segments);
}

/**
 * Parses a JSON file of the data directory.
 *
 * @param {...string} segments
 * @returns {any}
 */
export function readDataJson(...segments) {
    return JSON.parse(fs.readFileSync(getDataPath(...segments), 'utf8'));
}

/**
 * Returns the path of the snapshot that `compileSnapshots` writes for one archive.
 *
 * @param {'2026-07' | '2026-10'} month
 * @returns {string}
 */
export function getSnapshotPath(month) {
    return path.join(SNAPSHOT_DIRECTORY, `snapshot-${month}.json`);
}

/**
 * Parses the compiled snapshot of one archive.
 *
 * @param {'2026-07' | '2026-10'} month
 * @returns {import('../src/core/ports/apiSchema').RulesSnapshot}
 */
export function loadSnapshot(month) {
    return JSON.parse(fs.readFileSync(getSnapshotPath(month), 'utf8'));
}

/** Compiles each rules archive of the data directory. */
export function compileSnapshots() {
    fs.mkdirSync(SNAPSHOT_DIRECTORY, {recursive: true});
    for (const month of RULES_MONTHS) {
        const archivePath = getDataPath(`rules-${month}.tar.gz`);
        runCargo(['run', '--quiet', '--bin', 'rules-compiler', '--', 'build', archivePath, getSnapshotPath(month)]);
    }
}
