import {test as appTest} from './app.js';

export const test = appTest.extend({
    /** A second phone: a page in a browser context of its own. Pass it to `launchApp`. */
    async otherPage({browser}, provideFixture) {
        const context = await browser.newContext();
        await provideFixture(await context.newPage());
        await context.close();
    },
});
