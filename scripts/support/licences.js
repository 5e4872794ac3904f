import fs from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from './cargo.js';

const FONT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/fonts');
const FONT_LICENCE_SUFFIX = '-OFL.txt';

function readManifest(directory) {
    return JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Joins the lines of each paragraph, so that a narrow screen wraps the text itself. */
function readLicenceText(filePath) {
    const paragraphs = fs
        .readFileSync(filePath, 'utf8')
        .trim()
        .split(/\n\s*\n|^[-=]{4,}\s*$/m);
    return paragraphs
        .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
        .filter(Boolean)
        .join('\n\n');
}

function describeFont(fileName) {
    const name = path.basename(fileName, FONT_LICENCE_SUFFIX);
    return {name, licence: 'OFL-1.1', text: readLicenceText(path.join(FONT_DIRECTORY, fileName))};
}

function describeLibrary(name) {
    const directory = path.join(PROJECT_DIRECTORY, 'node_modules', name);
    const fileName = fs.readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
    const text = fileName ? readLicenceText(path.join(directory, fileName)) : null;
    return {name, licence: readManifest(directory).license, text};
}

/**
 * Returns the asset that the Licences screen shows: the fonts, and the dependencies of package.json.
 *
 * @returns {import('./generatedFiles.js').GeneratedFile}
 */
export function buildLicenceAsset() {
    const licences = {
        fonts: fs
            .readdirSync(FONT_DIRECTORY)
            .filter((fileName) => fileName.endsWith(FONT_LICENCE_SUFFIX))
            .map(describeFont),
        libraries: Object.keys(readManifest(PROJECT_DIRECTORY).dependencies).map(describeLibrary),
    };
    return {relativePath: 'assets/licences.json', content: `${JSON.stringify(licences, null, 4)}\n`};
}
