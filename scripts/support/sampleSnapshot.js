import fs from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from './cargo.js';

/**
 * Parses the bundled sample, for code that plain Node runs.
 *
 * @returns {import('../../src/core/ports/apiSchema').RulesSnapshot}
 */
export function readSampleSnapshot() {
    return JSON.parse(fs.readFileSync(path.join(PROJECT_DIRECTORY, 'assets/rules/snapshot.json'), 'utf8'));
}
