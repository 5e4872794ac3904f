import concurrently from 'concurrently';
import {PROJECT_DIRECTORY} from '../scripts/support/cargo.js';
import {
    APP_LINK_BASE,
    buildDevServer,
    buildServerEnvironment,
    ensureDevDatabase,
    waitUntilHealthy,
} from './devServer.js';
import {DEV_LOGINS} from './logins.js';
import {startMailCatcher} from './mailCatcher.js';
import {seedAccounts} from './seed/seedAccounts.js';

const API_URL = 'http://localhost:8080';
const PREVIEW_URL = 'http://localhost:5173';
const METRO_URL = 'http://localhost:8081';
const SMTP_PORT = 2525;

function printMessage({recipient, subject, link}) {
    // Opening a seeded account's confirmation link while signed out would clear its password.
    if (subject.startsWith('Confirm') && Object.values(DEV_LOGINS).some(({email}) => email === recipient)) {
        return;
    }
    console.log(`\n[mail] To ${recipient}: ${subject}\n[mail] In a browser: ${link}`);
    const {pathname, hash} = new URL(link);
    if (pathname === '/auth/link') {
        console.log(`[mail] On a phone:   ${APP_LINK_BASE}${hash.slice(1)}\n`);
    }
}

/** Resolves with the text to print. A failure, such as a changed password, does not stop the servers. */
async function prepareLogins() {
    try {
        await seedAccounts(API_URL, DEV_LOGINS);
    } catch (error) {
        return `  Seeding the accounts of dev/logins.js failed: ${error.response?.data.message ?? error.message}`;
    }
    const {free, premium} = DEV_LOGINS;
    return [
        `  Free login     ${free.email}, password ${free.password}`,
        `  Premium login  ${premium.email}, password ${premium.password}`,
    ].join('\n');
}

function printSummary(loginsText) {
    console.log(`
Warhost is running. Mailed links are printed here.

  Preview  ${PREVIEW_URL}
  API      ${API_URL}
  Metro    ${METRO_URL}

${loginsText}
`);
}

const executable = buildDevServer();
const serverDefaults = buildServerEnvironment({
    databaseUrl: ensureDevDatabase(executable),
    apiUrl: API_URL,
    previewUrl: PREVIEW_URL,
    smtpPort: SMTP_PORT,
    photoDirectory: 'build/photos/dev',
});
await startMailCatcher(SMTP_PORT, printMessage);

// The working directory makes a relative RULES_SOURCE relative to the repository root.
const {result} = concurrently(
    [
        {name: 'server', command: `"${executable}" serve`, env: {...serverDefaults, ...process.env}},
        {name: 'metro', command: 'npm start --silent'},
        {name: 'preview', command: 'npm run preview --silent'},
    ],
    {cwd: PROJECT_DIRECTORY, killOthersOn: ['success', 'failure'], prefixColors: ['auto']},
);
waitUntilHealthy(API_URL).then(prepareLogins).then(printSummary);
result.then(
    () => process.exit(0),
    () => process.exit(1),
);
