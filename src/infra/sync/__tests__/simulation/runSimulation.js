import intersection from 'lodash/intersection.js';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import {setImmediate as flushPromises} from 'node:timers/promises';
import {createFakeEnvironment} from 'dev/environment.fake';
import {createMemoryServer} from 'dev/server/memoryServer';
import {createSignedInPorts} from 'dev/testing/signedInPorts';
import {ApiError} from 'infra/api/apiError';
import {ANONYMOUS_NAMESPACE} from 'infra/storage/recordRepository';
import {createNetwork} from './network';
import {createPhone} from './phone';
import {createWorkload} from './workload';

const PREMIUM_EMAIL = 'premium@example.com';
const FREE_EMAIL = 'free@example.com';
const EMAILS = [PREMIUM_EMAIL, FREE_EMAIL];
const PREMIUM_UNTIL = '2099-01-01T00:00:00.000Z';
const MAX_CALLS_BEFORE_CRASH = 20;

function skewClock(environment, offsetMs) {
    return {
        ...environment,
        getTimestamp: () => new Date(Date.parse(environment.getTimestamp()) + offsetMs).toISOString(),
    };
}

/** Favours one account, so that phones often share it and conflict. */
function selectEmail(selector) {
    return selector % 4 === 0 ? FREE_EMAIL : PREMIUM_EMAIL;
}

function createActions({server, network, workload}) {
    return {
        deliver: (_, selector) => network.processMessage(selector, 'deliver'),
        drop: (_, selector) => network.processMessage(selector, 'drop'),
        delay: (_, selector) => network.processMessage(selector, 'delay'),
        sync: (phone) => phone.runCycle(),
        create: (phone, selector) => workload.createRecord(phone.getDevice(), selector),
        edit: (phone, selector) => workload.editRecord(phone.getDevice(), selector),
        delete: (phone, selector) => workload.deleteRecord(phone.getDevice(), selector),
        corrupt: (phone, selector) => workload.corruptRecord(phone.getDevice(), selector),
        signIn: (phone, selector) => phone.getDevice().signIn(selectEmail(selector)),
        signOut: (phone) => phone.getDevice().account.signOut(),
        revoke: (_, selector) => server.revokeTokens(selectEmail(selector)),
        crash: (phone, selector) => phone.scheduleCrash(selector % MAX_CALLS_BEFORE_CRASH),
    };
}

async function runSteps(world, steps) {
    const actions = createActions(world);
    const errors = [];
    for (const {action, phoneIndex, selector} of steps) {
        Promise.resolve(actions[action](world.phones[phoneIndex], selector)).catch((error) => errors.push(error));
        await flushPromises();
        for (const phone of world.phones.filter(({hasCrashed}) => hasCrashed())) {
            await phone.relaunchProcess();
        }
    }
    return errors.filter((error) => !(error instanceof ApiError));
}

/** Delivers every message, late ones included, until `operation` is done. */
async function completeReliably(network, operation) {
    await flushPromises();
    while (network.hasMessages()) {
        network.processMessage(0, 'deliver');
        await flushPromises();
    }
    await operation;
}

/** Signs each phone in to each account and syncs it, and returns the concatenated results of `inspectDevice`. */
async function syncEveryNamespace({network, phones}, inspectDevice = () => []) {
    const results = [];
    for (const email of EMAILS) {
        for (const device of phones.map((phone) => phone.getDevice())) {
            await completeReliably(
                network,
                device.signIn(email).then(() => device.runCycle()),
            );
            results.push(...(await inspectDevice({device, email, records: await device.readRecords()})));
        }
    }
    return results;
}

function findBlockedRecords({email, records}) {
    const hasCause = ({kind, body}) =>
        body?.notes === '\0' || (body && kind === 'collectionItem' && email === FREE_EMAIL);
    return records.filter((record) => record.changeId && !hasCause(record));
}

function repairInvalidRecords({device, records}) {
    return Promise.all(
        records.filter(({rejection}) => rejection === 'invalid').map(({id}) => device.editRecord(id, {notes: ''})),
    );
}

function findDivergence(server, {email, records}) {
    const serverRecords = sortBy(server.findAccount(email).records.listRecords(), 'id');
    const localRecords = records.map((record) => omit(record, ['changeId', 'rejection']));
    return isEqual(localRecords, serverRecords) ? [] : [{localRecords, serverRecords}];
}

function auditEdits({server, workload: {namespacesByEditId, deletedEditIds}}) {
    const accounts = EMAILS.map(server.findAccount).map(({user, records}) => ({
        permittedNamespaces: [user.id, ANONYMOUS_NAMESPACE, undefined],
        editIds: records.listRecords().flatMap(({body}) => body?.editIds ?? []),
    }));
    const storedEditIds = new Set(accounts.flatMap(({editIds}) => editIds));
    const misplacedEditIds = accounts.flatMap(({editIds, permittedNamespaces}) =>
        editIds.filter((editId) => !permittedNamespaces.includes(namespacesByEditId.get(editId))),
    );
    return {
        lostEditIds: [...namespacesByEditId.keys()].filter((id) => !storedEditIds.has(id) && !deletedEditIds.has(id)),
        leakedEditIds: [...misplacedEditIds, ...intersection(...accounts.map(({editIds}) => editIds))],
    };
}

/** Runs a scenario, then heals the network and removes each cause of rejection, and reports what went wrong. */
export async function runSimulation({clockOffsetsMs, steps}) {
    const environment = createFakeEnvironment();
    const server = createMemoryServer({environment});
    const network = createNetwork(server);
    await Promise.all(EMAILS.map((email) => createSignedInPorts(server, {email})));
    server.findAccount(PREMIUM_EMAIL).user.premiumUntil = PREMIUM_UNTIL;
    const phones = await Promise.all(
        clockOffsetsMs.map((offsetMs) =>
            createPhone({adapter: network.adapter, environment: skewClock(environment, offsetMs)}),
        ),
    );
    const world = {server, network, phones, workload: createWorkload()};

    try {
        const unexpectedErrors = await runSteps(world, steps);
        await Promise.all(phones.map((phone) => phone.relaunchProcess()));
        const blockedRecords = await syncEveryNamespace(world, findBlockedRecords);
        server.findAccount(FREE_EMAIL).user.premiumUntil = PREMIUM_UNTIL;
        await syncEveryNamespace(world, repairInvalidRecords);
        await syncEveryNamespace(world);
        const divergences = await syncEveryNamespace(world, (state) => findDivergence(server, state));

        const serverRecords = EMAILS.flatMap((email) => server.findAccount(email).records.listRecords());
        return {
            faults: {unexpectedErrors, blockedRecords, divergences, ...auditEdits(world)},
            editCount: world.workload.namespacesByEditId.size,
            conflictCopyCount: serverRecords.filter(({conflictOf}) => conflictOf).length,
        };
    } finally {
        phones.forEach((phone) => phone.killProcess());
    }
}
