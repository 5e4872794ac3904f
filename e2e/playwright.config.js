import {defineConfig} from '@playwright/test';
import {PROJECT_DIRECTORY} from '../scripts/support/cargo.js';
import {LAUNCH_OPTIONS} from './support/chromium.js';
import {API_URL, PREVIEW_PORT, PREVIEW_URL} from './support/ports.js';

const COLD_BUILD_TIMEOUT_MS = 30 * 60 * 1000;

/** Each project of this list captures every screen and state into `build/screenshots/<name>`. */
const SCREENSHOT_VARIANTS = {
    dark: {},
    light: {colorScheme: 'light', viewport: {width: 430, height: 932}},
    small: {viewport: {width: 360, height: 640}, safeAreaInsets: {top: 24, bottom: 0}, textScale: 1.3},
};

export default defineConfig({
    outputDir: '../build/e2e',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 180000,
    expect: {timeout: 20000},
    use: {
        baseURL: PREVIEW_URL,
        launchOptions: LAUNCH_OPTIONS,
        actionTimeout: 20000,
        viewport: {width: 390, height: 844},
        colorScheme: 'dark',
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        permissions: ['clipboard-read', 'clipboard-write'],
        contextOptions: {reducedMotion: 'reduce'},
        screenshot: 'only-on-failure',
    },
    projects: [
        {name: 'flows', testDir: 'flows'},
        ...Object.entries(SCREENSHOT_VARIANTS).map(([name, use]) => ({
            name,
            testDir: 'screenshots',
            use: {deviceScaleFactor: 2, ...use},
        })),
    ],
    webServer: [
        {
            command: 'node e2e/support/startServer.js',
            cwd: PROJECT_DIRECTORY,
            url: `${API_URL}/health`,
            timeout: COLD_BUILD_TIMEOUT_MS,
        },
        {
            command: `npm run -s preview -- build --logLevel error && npm run -s preview -- preview --host 127.0.0.1 --port ${PREVIEW_PORT}`,
            cwd: PROJECT_DIRECTORY,
            env: {WARHOST_API_URL: API_URL},
            url: PREVIEW_URL,
            timeout: COLD_BUILD_TIMEOUT_MS,
        },
    ],
});
