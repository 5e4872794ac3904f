// Playwright's `webServer` command: the development server with an empty database, and a mail catcher.

import {spawn} from 'node:child_process';
import fs from 'node:fs';
import {buildDevServer, buildServerEnvironment, createEmptyDatabase} from '../../dev/devServer.js';
import {startMailbox, startMailCatcher} from '../../dev/mailCatcher.js';
import {API_PORT, API_URL, MAILBOX_PORT, PREVIEW_URL, SMTP_PORT} from './ports.js';

// Binding first makes a second run on these ports fail before it drops the database of the first.
const messages = [];
await startMailCatcher(SMTP_PORT, (message) => messages.push(message));
await startMailbox(MAILBOX_PORT, messages);

const executable = buildDevServer();
const environment = {
    ...process.env,
    ...buildServerEnvironment({
        databaseUrl: createEmptyDatabase(executable, `warhost_e2e_${API_PORT}`),
        apiUrl: API_URL,
        previewUrl: PREVIEW_URL,
        smtpPort: SMTP_PORT,
        photoDirectory: `build/photos/e2e-${API_PORT}`,
    }),
    DATABASE_POOL_SIZE: '8',
    // All browser contexts have one IP address. The limits per email keep their defaults.
    AUTH_RATE_LIMIT: '100000',
    // Lets a test observe the erasure of a deleted account.
    MAINTENANCE_SCHEDULE: '*/2 * * * * *',
};
fs.rmSync(environment.PHOTO_DIRECTORY, {recursive: true, force: true});

const server = spawn(executable, ['serve'], {env: environment, stdio: 'inherit'});
server.on('exit', (exitCode) => process.exit(exitCode ?? 1));
for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => server.kill(signal));
}
