// Checks as much of a release build as runs without Xcode or the Android SDK.

import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTE_COUNT = 6 * BYTES_PER_MEGABYTE;
const PLACEHOLDER_API_URL = 'https://api.warhost.invalid';
const HERMESC_PATHS_BY_HOST = {darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe'};

const projectDirectory = path.resolve(import.meta.dirname, '..');

function getPackageDirectory(packageName) {
    return path.join(projectDirectory, 'node_modules', packageName);
}

function readJsonFile(filePath) {
    return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function formatMegabytes(byteCount) {
    return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function runReactNativeCli(cliArguments) {
    return execFileSync(process.execPath, [path.join(getPackageDirectory('react-native'), 'cli.js'), ...cliArguments], {
        cwd: projectDirectory,
        encoding: 'utf8',
        env: {WARHOST_API_URL: PLACEHOLDER_API_URL, ...process.env},
        stdio: ['ignore', 'pipe', 'inherit'],
    });
}

function hasNativeCode(packageName) {
    return fs
        .readdirSync(getPackageDirectory(packageName))
        .some((name) => name === 'android' || name.endsWith('.podspec'));
}

function checkAutolinking() {
    const {dependencies} = readJsonFile(path.join(projectDirectory, 'package.json'));
    const libraryNames = Object.keys(dependencies).filter((name) => name !== 'react-native' && hasNativeCode(name));
    const config = JSON.parse(runReactNativeCli(['config']));
    console.log(`autolinking: ${libraryNames.length} native libraries`);

    return PLATFORMS.flatMap((platform) => {
        if (!config.project[platform]) {
            return [`${platform}: react-native config found no project`];
        }
        return libraryNames
            .filter((name) => !config.dependencies[name]?.platforms[platform])
            .map((name) => `${platform}: ${name} is not autolinked`);
    });
}

// The options match those of the Gradle plugin and the Xcode build phase.
function buildBundle(platform) {
    const outputDirectory = path.join(projectDirectory, 'build', platform);
    const bundlePath = path.join(outputDirectory, 'index.bundle');
    const sourceMapPath = `${bundlePath}.map`;
    fs.mkdirSync(outputDirectory, {recursive: true});
    runReactNativeCli([
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        '--minify=false',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
        `--assets-dest=${outputDirectory}`,
    ]);
    return {bundlePath, sourceMapPath};
}

function compileBytecode(bundlePath) {
    const hermescPath = path.join(
        getPackageDirectory('hermes-compiler'),
        'hermesc',
        HERMESC_PATHS_BY_HOST[process.platform],
    );
    const bytecodePath = `${bundlePath}.hbc`;
    execFileSync(hermescPath, ['-O', '-w', '-output-source-map', '-emit-binary', '-out', bytecodePath, bundlePath], {
        stdio: 'inherit',
    });
    return bytecodePath;
}

function checkBundle(platform) {
    const {bundlePath, sourceMapPath} = buildBundle(platform);
    const modulePaths = readJsonFile(sourceMapPath).sources.map((source) => path.relative(projectDirectory, source));
    const byteCount = fs.statSync(compileBytecode(bundlePath)).size;
    console.log(`${platform}: ${modulePaths.length} modules, ${formatMegabytes(byteCount)} of bytecode`);

    const errors = modulePaths
        .filter((modulePath) => modulePath.startsWith(`dev${path.sep}`))
        .map((modulePath) => `${platform}: the release bundle contains ${modulePath}`);
    if (byteCount > MAX_BYTECODE_BYTE_COUNT) {
        errors.push(`${platform}: the bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTE_COUNT)}`);
    }
    return errors;
}

const errors = [...checkAutolinking(), ...PLATFORMS.flatMap(checkBundle)];
if (errors.length > 0) {
    console.error(errors.join('\n'));
    process.exitCode = 1;
}
