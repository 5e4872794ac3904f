// Replaces the bundled sample with a compiled snapshot, for a release build.

import Ajv from 'ajv/dist/2020.js';
import fs from 'node:fs';
import path from 'node:path';
import {SERVER_DIRECTORY} from './support/cargo.js';
import {buildRulesAssets, writeProjectFiles} from './support/generatedFiles.js';

function readJson(filePath) {
    return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function readSnapshot(filePath) {
    const snapshot = readJson(filePath);
    const ajv = new Ajv({strict: false, validateFormats: false});
    ajv.addSchema(readJson(path.join(SERVER_DIRECTORY, 'openapi.json')), 'api');
    if (!ajv.validate('api#/components/schemas/RulesSnapshot', snapshot)) {
        throw new Error(ajv.errorsText(ajv.errors, {dataVar: 'snapshot'}));
    }
    return snapshot;
}

const [snapshotFile] = process.argv.slice(2);
if (!snapshotFile) {
    console.error('Usage: npm run rules:bundle -- SNAPSHOT_FILE');
    process.exit(2);
}

try {
    const snapshot = readSnapshot(snapshotFile);
    writeProjectFiles(buildRulesAssets(snapshot));
    console.log(`Bundled rules ${snapshot.version}. Before committing, restore the sample with: npm run generate`);
} catch (error) {
    console.error(`Cannot bundle ${snapshotFile}: ${error.message}`);
    process.exit(1);
}
