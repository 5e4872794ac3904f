import {spawnSync} from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

/**
 * Runs Cargo in `server/`, where it finds `.cargo/config.toml`. Exits the process when Cargo fails.
 *
 * @param {string[]} cargoArguments
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 * @returns {string | null} Standard output, when `options.stdio` pipes it.
 */
export function runCargo(cargoArguments, options = {}) {
    const {error, status, stdout} = spawnSync('cargo', cargoArguments, {
        cwd: SERVER_DIRECTORY,
        stdio: 'inherit',
        encoding: 'utf8',
        maxBuffer: Infinity,
        ...options,
    });
    if (error) {
        console.error(`Cannot run cargo (${error.code}). Install Rust 1.95 or later.`);
    }
    if (status !== 0) {
        process.exit(status ?? 1);
    }
    return stdout;
}
