import {expect} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {MAILBOX_URL} from './ports.js';

export const TEST_PASSWORD = 'correct horse';

/**
 * Returns an address that no other test uses, because the server limits mails and failed sign-ins per address.
 *
 * @returns {string}
 */
export function createTestEmail() {
    return `player-${randomUUID().slice(0, 8)}@example.com`;
}

/**
 * Signs a launched app in without its screens. The account is registered unless the server has it.
 *
 * @param {import('@playwright/test').Page} page
 * @param {string} email
 * @returns {Promise<void>}
 */
export function signInDevice(page, email) {
    return page.evaluate(
        (credentials) => {
            const {account} = window.services;
            return account.registerAccount(credentials).catch(() => account.signInWithPassword(credentials));
        },
        {email, password: TEST_PASSWORD},
    );
}

/**
 * Waits until the mail catcher has received a mail over SMTP, and returns its link.
 *
 * @param {string} email
 * @param {number} [mailIndex] Counts the mails to `email` from 0. Registration sends one.
 * @returns {Promise<string>}
 */
export async function waitForMailedLink(email, mailIndex = 0) {
    async function findLink() {
        const response = await fetch(`${MAILBOX_URL}/messages?to=${encodeURIComponent(email)}`);
        return (await response.json())[mailIndex]?.link;
    }
    await expect.poll(findLink).toBeTruthy();
    return findLink();
}

/**
 * Waits for a mail as `waitForMailedLink` does, and returns the token in its link.
 *
 * @param {string} email
 * @returns {Promise<string>}
 */
export async function waitForMailedToken(email) {
    return new URL(await waitForMailedLink(email)).hash.slice(1);
}

/**
 * Replaces the text of the visible input with this exact label.
 *
 * @param {import('@playwright/test').Page} page
 * @param {string} label
 * @param {string} text
 * @returns {Promise<void>}
 */
export function fillInput(page, label, text) {
    return page.getByLabel(label, {exact: true}).filter({visible: true}).fill(text);
}
