import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {PROJECT_DIRECTORY, runCargo} from '../scripts/support/cargo.js';

const HEALTH_POLL_INTERVAL_MS = 200;

/** Opens the app on a phone, once the sign-in token is appended. */
export const APP_LINK_BASE = 'warhost://auth?token=';

/**
 * Builds the server's development entry point, unless `SERVER_EXECUTABLE` names an existing build of it.
 *
 * @param {'dev' | 'release'} [profile]
 * @returns {string} Path of the executable.
 */
export function buildDevServer(profile = 'dev') {
    if (process.env.SERVER_EXECUTABLE) {
        return path.resolve(process.env.SERVER_EXECUTABLE);
    }
    const output = runCargo(
        ['build', '--example', 'dev-server', '--profile', profile, '--message-format', 'json-render-diagnostics'],
        {stdio: ['ignore', 'pipe', 'inherit']},
    );
    const messages = output
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));
    return messages.findLast((message) => message.executable).executable;
}

/**
 * Runs a command of the development server to completion. Exits the process when the command fails.
 *
 * @param {string} executable
 * @param {string[]} commandArguments
 * @returns {string} Standard output.
 */
export function runDevCommand(executable, commandArguments) {
    const {error, status, stdout} = spawnSync(executable, commandArguments, {
        stdio: ['ignore', 'pipe', 'inherit'],
        encoding: 'utf8',
        maxBuffer: Infinity,
    });
    if (error) {
        throw error;
    }
    if (status !== 0) {
        process.exit(status ?? 1);
    }
    return stdout;
}

/**
 * Creates the database at `DATABASE_URL` unless it exists. The default is `warhost_dev` on localhost.
 *
 * @param {string} executable
 * @returns {string} The database's URL.
 */
export function ensureDevDatabase(executable) {
    return runDevCommand(executable, ['create-database']).trim();
}

/**
 * Creates an empty database on the same PostgreSQL server, dropping any other of that name.
 *
 * @param {string} executable
 * @param {string} databaseName
 * @returns {string} The database's URL.
 */
export function createEmptyDatabase(executable, databaseName) {
    return runDevCommand(executable, ['create-database', '--name', databaseName, '--reset']).trim();
}

/**
 * Returns the environment of the development server's `serve` command.
 *
 * @param {object} settings
 * @param {string} settings.databaseUrl
 * @param {string} settings.apiUrl A loopback address, whose port the server binds.
 * @param {string} settings.previewUrl The sign-in page opens this in place of the app.
 * @param {number} settings.smtpPort
 * @param {string} settings.photoDirectory
 * @returns {Record<string, string>}
 */
export function buildServerEnvironment({databaseUrl, apiUrl, previewUrl, smtpPort, photoDirectory}) {
    return {
        DATABASE_URL: databaseUrl,
        LISTEN_ADDRESS: `127.0.0.1:${new URL(apiUrl).port}`,
        PUBLIC_URL: apiUrl,
        APP_LINK_BASE: `${previewUrl}/?link=${encodeURIComponent(APP_LINK_BASE)}`,
        JWT_SECRET: 'development-only-secret-of-32-bytes',
        SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
        MAIL_FROM: 'Warhost <hello@example.com>',
        CONTACT_EMAIL: 'hello@example.com',
        PHOTO_DIRECTORY: path.resolve(PROJECT_DIRECTORY, photoDirectory),
    };
}

/**
 * Resolves once the server at `apiUrl` is healthy. The wait does not keep the process alive.
 *
 * @param {string} apiUrl
 * @returns {Promise<void>}
 */
export async function waitUntilHealthy(apiUrl) {
    const isHealthy = () =>
        fetch(`${apiUrl}/health`).then(
            (response) => response.ok,
            () => false,
        );
    while (!(await isHealthy())) {
        await sleep(HEALTH_POLL_INTERVAL_MS, undefined, {ref: false});
    }
}
