import {expect, relaunchApp, test} from '../support/app.js';

test('a launch with the published rules already stored downloads nothing', async ({page, launchApp}) => {
    await launchApp();
    const responsePromise = page.waitForResponse('**/rules/latest');

    await relaunchApp(page);

    expect((await responsePromise).status()).toBe(304);
});
