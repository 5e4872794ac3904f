import {tapControl} from './app.js';

const PHOTO_MARKUP = `<svg width="1600" height="1200" viewBox="0 0 400 300">
    <radialGradient id="backdrop"><stop stop-color="#8b97a3"/><stop offset="1" stop-color="#39424d"/></radialGradient>
    <rect x="-100" y="-100" width="600" height="500" fill="url(#backdrop)"/>
    <defs><g id="model">
        <ellipse cy="8" rx="46" ry="13" fill="#17140f"/><ellipse rx="44" ry="12" fill="#66753a"/>
        <path d="M-18-112L-34-14H34L18-112Z" fill="#8a2424"/>
        <path d="M-19 0L-14-62H14L19 0H6L0-44L-6 0Z" fill="#aeb6bf"/>
        <path d="M-24-112H24L14-58H-14Z" fill="#d5dbe1"/><path d="M-16-66H16V-58H-16Z" fill="#d9ab4e"/>
        <path d="M-12-112V-132L0-146L12-132V-112Z" fill="#d5dbe1"/><path d="M-8-128H8V-124H-8Z" fill="#17140f"/>
        <path d="M-34 0V-170" stroke="#5b3d22" stroke-width="4"/><path d="M-34-198L-27-170H-41Z" fill="#eef1f4"/>
        <path d="M4-100H44V-66Q44-44 24-34Q4-44 4-66Z" fill="#22478c" stroke="#d9ab4e" stroke-width="3"/>
        <path d="M24-86L33-71L24-56L15-71Z" fill="#d9ab4e"/>
    </g></defs>
    <use href="#model" transform="translate(92 226) scale(.86)"/><use href="#model" transform="translate(312 226) scale(.86)"/>
    <use href="#model" transform="translate(202 254) scale(1.1)"/>
</svg>`;

async function drawPhoto(page) {
    const drawingPage = await page.context().newPage();
    await drawingPage.setContent(PHOTO_MARKUP);
    const buffer = await drawingPage.locator('svg').screenshot({scale: 'css'});
    await drawingPage.close();
    return {name: 'miniatures.png', mimeType: 'image/png', buffer};
}

/**
 * Opens the collection from any tab.
 *
 * @param {import('@playwright/test').Page} page
 * @returns {Promise<void>}
 */
export async function openCollection(page) {
    await tapControl(page, 'More', 'tab');
    await tapControl(page, /^Collection/);
}

/**
 * Chooses a drawing of three miniatures as the photo of the open item.
 *
 * @param {import('@playwright/test').Page} page
 * @returns {Promise<void>}
 */
export async function choosePhoto(page) {
    const photo = await drawPhoto(page);
    const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        tapControl(page, 'Choose a photo from the library'),
    ]);
    await fileChooser.setFiles(photo);
    await page.getByRole('button', {name: 'Remove photo'}).scrollIntoViewIfNeeded();
}
