import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {compileSnapshots} from './support.js';

const [dataDirectory] = process.argv.slice(2);
if (!dataDirectory || !fs.existsSync(dataDirectory)) {
    console.error('Usage: npm run test:corpus -- DATA_DIRECTORY');
    process.exit(2);
}
process.env.DATA_DIRECTORY = path.resolve(dataDirectory);

compileSnapshots();

const testPaths = fs
    .readdirSync(import.meta.dirname)
    .filter((fileName) => fileName.endsWith('.test.js'))
    .map((fileName) => path.join(import.meta.dirname, fileName));
const {status} = spawnSync(process.execPath, ['--test', '--test-reporter=spec', ...testPaths], {stdio: 'inherit'});
process.exitCode = status ?? 1;
