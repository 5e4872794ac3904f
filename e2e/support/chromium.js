import fs from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
    const executablePath = process.env.PATH.split(path.delimiter)
        .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
        .find((candidate) => fs.existsSync(candidate));
    if (!executablePath) {
        throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
    }
    return executablePath;
}

export const LAUNCH_OPTIONS = {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: ['--disable-quic', '--font-render-hinting=none'],
};
