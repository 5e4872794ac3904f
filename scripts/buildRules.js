// Compiles community BattleScribe files into a snapshot.

import path from 'node:path';
import {runCargo} from './support/cargo.js';

const paths = process.argv.slice(2).map((argument) => path.resolve(argument));
if (paths.length !== 2) {
    console.error('Usage: npm run rules:build -- SOURCE OUTPUT_FILE');
    process.exit(2);
}

runCargo(['run', '--release', '--package', 'rules-compiler', '--', 'build', ...paths]);
