// Publishes a compiled snapshot to DATABASE_URL, or else to the development database.

import path from 'node:path';
import {buildDevServer, ensureDevDatabase} from '../dev/devServer.js';
import {runCargo} from './support/cargo.js';

const [snapshotFile] = process.argv.slice(2);
if (!snapshotFile) {
    console.error('Usage: npm run rules:publish -- SNAPSHOT_FILE');
    process.exit(2);
}

const databaseUrl = process.env.DATABASE_URL ?? ensureDevDatabase(buildDevServer());
runCargo(['run', '--bin', 'warhost-server', '--', 'publish', path.resolve(snapshotFile)], {
    env: {...process.env, DATABASE_URL: databaseUrl},
});
