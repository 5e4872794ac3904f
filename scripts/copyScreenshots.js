// Copies the captures that the README shows into docs/images.

import fs from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from './support/cargo.js';

const README_CAPTURES = [
    'dark/lists.png',
    'dark/list-editor.png',
    'dark/tracker.png',
    'dark/phases-hero.png',
    'light/warscroll.png',
    'light/calculator.png',
    'light/statistics.png',
    'light/collection.png',
];

for (const capture of README_CAPTURES) {
    fs.cpSync(
        path.join(PROJECT_DIRECTORY, 'build/screenshots', capture),
        path.join(PROJECT_DIRECTORY, 'docs/images', path.basename(capture)),
    );
}
