import {defineAccountContract} from './accountContract.js';
import {defineConflictContract} from './conflictContract.js';
import {createContractClient} from './contractClient.js';
import {defineSyncContract} from './syncContract.js';

/** @typedef {{test: (name: string, body: () => Promise<void>) => void, expect: any}} TestRunner Jest's or Playwright's. */

/**
 * Defines the tests that both the in-memory server and the real one must pass.
 *
 * @param {TestRunner} runner
 * @param {import('./contractClient.js').ServerConnection} connection
 */
export function defineContractSuite(runner, connection) {
    const client = createContractClient(connection);
    defineAccountContract(runner, client);
    defineSyncContract(runner, client);
    defineConflictContract(runner, client);
}
