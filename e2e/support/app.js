import {test as baseTest, expect} from '@playwright/test';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../../scripts/support/cargo.js';
import {findLayoutFaults} from './layoutAudit.js';

const MONTH_MS = 30 * 24 * 60 * 60 * 1000;
const ANIMATION_SETTLE_MS = 400;

/** Chromium logs these for a request that fails or is refused, which flows provoke on purpose. */
const NETWORK_MESSAGE_PATTERN = /^(Failed to load resource|WebSocket connection)/;

/**
 * @typedef {object} LaunchOptions
 * @property {{id?: string, kind: string, body: object}[]} [records] Saved on the device before the launch.
 * @property {Record<string, unknown>} [preferences] Welcome is skipped unless `hasSeenWelcome` is false here.
 * @property {boolean} [isPremium]
 * @property {import('@playwright/test').Page} [page] Another device. The default is the test's own page.
 */

async function writeDeviceState(stateJson) {
    const {records, preferences, premiumUntil} = JSON.parse(stateJson);
    const {services} = window;
    for (const [name, value] of Object.entries(preferences)) {
        await services.preferences.setPreference(name, value);
    }
    for (const record of records) {
        await services.records.activeStore.getValue().saveRecord({id: crypto.randomUUID(), ...record});
    }
    if (premiumUntil) {
        await services.billing.setExpiry(premiumUntil);
    }
}

/**
 * Stores records, preferences and a subscription on a launched device.
 *
 * @param {import('@playwright/test').Page} page
 * @param {Omit<LaunchOptions, 'page'>} options
 * @returns {Promise<void>}
 */
export async function prepareDevice(page, {records = [], preferences, isPremium = false}) {
    const premiumUntil = isPremium && new Date(Date.now() + MONTH_MS).toISOString();
    // Playwright transfers one string much faster than thousands of objects.
    await page.evaluate(
        writeDeviceState,
        JSON.stringify({records, preferences: {hasSeenWelcome: true, ...preferences}, premiumUntil}),
    );
}

async function waitForLaunch(page) {
    await page.waitForFunction(() => window.services?.records.activeStore.getValue());
}

function collectErrors(page, errors) {
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_MESSAGE_PATTERN.test(message.text())) {
            errors.push(message.text());
        }
    });
}

export const test = baseTest.extend({
    textScale: [1, {option: true}],
    safeAreaInsets: [{top: 47, bottom: 34}, {option: true}],

    /** Gives a function that takes `LaunchOptions` and opens the app. The test fails if the app logs an error. */
    async launchApp({page: defaultPage, textScale, safeAreaInsets}, provideFixture) {
        const errors = [];

        await provideFixture(async ({page = defaultPage, preferences, ...options} = {}) => {
            collectErrors(page, errors);
            const session = await page.context().newCDPSession(page);
            await session.send('Emulation.setSafeAreaInsetsOverride', {insets: safeAreaInsets});
            await page.goto('/');
            await waitForLaunch(page);
            await prepareDevice(page, {...options, preferences: {textScale, ...preferences}});
            await relaunchApp(page);
        });

        expect(errors).toEqual([]);
    },
});

/**
 * Kills the app once its queued writes are done, and launches it again.
 *
 * @param {import('@playwright/test').Page} page
 * @returns {Promise<void>}
 */
export async function relaunchApp(page) {
    await page.evaluate(() => window.services.records.activeStore.getValue().readRecords([]));
    await page.reload();
    await waitForLaunch(page);
}

/**
 * Answers this page's rules requests with `snapshot`, leaving the server that other tests share unchanged.
 * The app adopts it at its next launch.
 *
 * @param {import('@playwright/test').Page} page
 * @param {import('../../src/core/ports/apiSchema').RulesSnapshot} snapshot
 * @returns {Promise<void>}
 */
export async function serveSnapshot(page, snapshot) {
    await page.route('**/rules/latest', (route) => route.fulfill({json: snapshot}));
}

/**
 * Taps the one control with this exact accessible name.
 *
 * @param {import('@playwright/test').Page} page
 * @param {string | RegExp} name
 * @param {string} [role]
 * @returns {Promise<void>}
 */
export function tapControl(page, name, role = 'button') {
    return page.getByRole(role, {name, exact: true}).click();
}

/**
 * Locates text on the current screen, ignoring the screens beneath it.
 *
 * @param {import('@playwright/test').Page} page
 * @param {string | RegExp} text
 * @returns {import('@playwright/test').Locator}
 */
export function findText(page, text) {
    return page.getByText(text).filter({visible: true}).first();
}

/**
 * Locates the button with this exact accessible name.
 *
 * @param {import('@playwright/test').Page} page
 * @param {string | RegExp} name
 * @returns {import('@playwright/test').Locator}
 */
export function findButton(page, name) {
    return page.getByRole('button', {name, exact: true});
}

/**
 * Scrolls the current screen to `text`.
 *
 * @param {import('@playwright/test').Page} page
 * @param {string | RegExp} text
 * @returns {Promise<void>}
 */
export async function scrollToText(page, text) {
    await findText(page, text).evaluate((element) => element.scrollIntoView());
}

/**
 * Saves `build/screenshots/<project>/<name>.png`, and checks the screen's controls and text.
 *
 * @param {import('@playwright/test').Page} page
 * @param {string} name
 * @returns {Promise<void>}
 */
export async function captureScreen(page, name) {
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await page.screenshot({
        path: path.join(PROJECT_DIRECTORY, 'build/screenshots', test.info().project.name, `${name}.png`),
    });
    expect.soft(await page.evaluate(findLayoutFaults), `layout faults of ${name}`).toEqual([]);
}

export {expect};
