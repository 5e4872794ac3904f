// Runs `cargo test` with its arguments. Each test creates its own database beside `warhost_test`.

import {buildDevServer, runDevCommand} from '../dev/devServer.js';
import {runCargo} from './support/cargo.js';

const databaseUrl = runDevCommand(buildDevServer(), ['create-database', '--name', 'warhost_test']).trim();
runCargo(['test', ...process.argv.slice(2)], {env: {...process.env, DATABASE_URL: databaseUrl}});
