// Runs the app's importer and validator on list files, and prints one JSON line per file.
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {resolveList, validateList} from '../src/core/armyLists/index.js';
import {describeImportError, importList, ListImportError, readListFile} from '../src/core/listFormats/index.js';

const EMPTY_REPORT = {
    error: null,
    factionName: null,
    generalName: null,
    totalPoints: null,
    dropCount: null,
    units: [],
    unmatchedLines: [],
    violationCodes: [],
};

/** npm runs a script in the project directory, and records the caller's in `INIT_CWD`. */
function readFile(file) {
    return fs.readFileSync(path.resolve(process.env.INIT_CWD ?? '.', file));
}

function inspectFile(file, snapshot) {
    const [sourceList] = readListFile({name: file, bytes: readFile(file)}, snapshot.factions);
    const {list, factionRules, unmatchedLines} = importList(sourceList, snapshot, {createId: randomUUID});
    const resolvedList = resolveList(list, factionRules);
    return {
        factionName: resolvedList.factionName,
        generalName: resolvedList.general?.name ?? null,
        totalPoints: resolvedList.totalPoints,
        dropCount: resolvedList.dropCount,
        units: resolvedList.units.map(({name, points}) => ({name, points})),
        unmatchedLines: unmatchedLines.map(({text}) => text),
        violationCodes: validateList(resolvedList).map(({code}) => code),
    };
}

function describeFailure(error) {
    if (error instanceof ListImportError) {
        const {title, detail} = describeImportError(error);
        return `${error.code}: ${title}. ${detail}`;
    }
    if (error.syscall) {
        return error.message;
    }
    throw error;
}

function createReport(file, snapshot) {
    try {
        return {file, ...EMPTY_REPORT, ...inspectFile(file, snapshot)};
    } catch (error) {
        return {file, ...EMPTY_REPORT, error: describeFailure(error)};
    }
}

function exitWithMessage(message) {
    console.error(message);
    process.exit(2);
}

function readSnapshot(file) {
    try {
        const snapshot = JSON.parse(readFile(file));
        return Array.isArray(snapshot.factions) ? snapshot : exitWithMessage(`SNAPSHOT_FILE ${file} has no factions`);
    } catch (error) {
        return exitWithMessage(`SNAPSHOT_FILE ${file} is unreadable: ${error.message}`);
    }
}

const [snapshotFile, ...listFiles] = process.argv.slice(2);
if (listFiles.length === 0) {
    exitWithMessage('Usage: npm run -s list:inspect -- SNAPSHOT_FILE LIST_FILE...');
}
const rulesSnapshot = readSnapshot(snapshotFile);
for (const listFile of listFiles) {
    const report = createReport(listFile, rulesSnapshot);
    console.log(JSON.stringify(report));
    if (report.error) {
        process.exitCode = 1;
    }
}
