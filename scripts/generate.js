// Writes the files that derive from the server's Rust code and from package.json. With --check, fails if any is stale.

import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import openapiTypescript, {astToString, COMMENT_HEADER} from 'openapi-typescript';
import {buildDevServer, runDevCommand} from '../dev/devServer.js';
import {PROJECT_DIRECTORY} from './support/cargo.js';
import {buildRulesAssets, writeProjectFiles} from './support/generatedFiles.js';
import {buildLicenceAsset} from './support/licences.js';

async function generateTypes(openapiJson) {
    const syntaxTree = await openapiTypescript(openapiJson, {rootTypes: true, rootTypesNoSchemaPrefix: true});
    return COMMENT_HEADER + astToString(syntaxTree);
}

function isStale({relativePath, content}) {
    const filePath = path.join(PROJECT_DIRECTORY, relativePath);
    return !fs.existsSync(filePath) || fs.readFileSync(filePath, 'utf8') !== content;
}

const {values} = parseArgs({options: {check: {type: 'boolean'}}});
// An existing build may predate the Rust code.
delete process.env.SERVER_EXECUTABLE;
const executable = buildDevServer();
const openapiJson = runDevCommand(executable, ['print-openapi']);
const files = [
    {relativePath: 'server/openapi.json', content: openapiJson},
    {relativePath: 'src/core/ports/apiSchema.d.ts', content: await generateTypes(openapiJson)},
    ...buildRulesAssets(JSON.parse(runDevCommand(executable, ['print-sample-rules']))),
    buildLicenceAsset(),
];

if (values.check) {
    for (const {relativePath} of files.filter(isStale)) {
        console.error(`${relativePath} is stale. Run: npm run generate`);
        process.exitCode = 1;
    }
} else {
    writeProjectFiles(files);
}
