import axios, {HttpStatusCode} from 'axios';
import {addYears} from 'date-fns/addYears';
import {subHours} from 'date-fns/subHours';
import {createRecord, planPush} from '../../src/core/sync/index.js';
import {systemEnvironment} from '../../src/infra/support/systemEnvironment.js';
import {createPlayerRecords} from './playerRecords.js';

function createClient(apiUrl, token) {
    return axios.create({baseURL: apiUrl, proxy: false, headers: token && {Authorization: `Bearer ${token}`}});
}

async function ensureAccount(client, credentials) {
    try {
        return (await client.post('/auth/login', credentials)).data;
    } catch (error) {
        if (error.status !== HttpStatusCode.Unauthorized) {
            throw error;
        }
        return (await client.post('/auth/register', credentials)).data;
    }
}

async function listRecordIds(client, since = 0) {
    const {records, cursor, hasMore} = (await client.get('/sync', {params: {since}})).data;
    return [...records.map(({id}) => id), ...(hasMore ? await listRecordIds(client, cursor) : [])];
}

async function pushMissingRecords(client, snapshot) {
    const existingIds = new Set(await listRecordIds(client));
    const records = createPlayerRecords(snapshot, systemEnvironment).map((content, index) => ({
        ...createRecord(content, systemEnvironment),
        updatedAt: subHours(Date.now(), index + 1).toISOString(),
    }));
    for (const changes of planPush(records.filter(({id}) => !existingIds.has(id))).batches) {
        const {results} = (await client.post('/sync', {changes})).data;
        const rejectedResult = results.find(({rejection}) => rejection);
        if (rejectedResult) {
            throw new Error(`POST /sync rejected a seed record as ${rejectedResult.rejection}`);
        }
    }
}

/**
 * Creates the logins through the API of a development server, on the rules that it publishes.
 * A record that the account already has, edited or deleted, is left as it is.
 *
 * @param {string} apiUrl
 * @param {typeof import('../logins.js').DEV_LOGINS} logins
 * @returns {Promise<void>}
 */
export async function seedAccounts(apiUrl, logins) {
    const anonymousClient = createClient(apiUrl);
    await ensureAccount(anonymousClient, logins.free);
    const {token, user} = await ensureAccount(anonymousClient, logins.premium);

    const client = createClient(apiUrl, token);
    const purchaseToken = `fake-purchase:${user.id}:${addYears(Date.now(), 1).getTime()}`;
    await client.post('/me/entitlement', {store: 'appStore', purchaseToken});
    await pushMissingRecords(client, (await client.get('/rules/latest')).data);
}
