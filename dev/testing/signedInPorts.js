import {createSessionStore} from 'infra/account/sessionStore';
import {createTestPorts} from './testPorts';

export const TEST_CREDENTIALS = {email: 'general@example.com', password: 'correct horse'};

/**
 * Creates the ports of one fresh phone that can reach an in-memory server.
 *
 * @param {ReturnType<typeof import('../server/memoryServer').createMemoryServer>} server
 * @returns {import('app/composition/createServices').Ports}
 */
export function createConnectedPorts(server) {
    return {...createTestPorts(server.adapter), openWebSocket: server.openWebSocket};
}

/**
 * Creates the ports of a phone with a stored session. The account is registered unless the server has it.
 *
 * @param {ReturnType<typeof import('../server/memoryServer').createMemoryServer>} server
 * @param {{email?: string}} [options]
 * @returns {Promise<import('app/composition/createServices').Ports>}
 */
export async function createSignedInPorts(server, {email = TEST_CREDENTIALS.email} = {}) {
    const ports = createConnectedPorts(server);
    const url = server.findAccount(email) ? '/auth/login' : '/auth/register';
    const response = await ports.apiClient.post(url, {...TEST_CREDENTIALS, email});
    await createSessionStore(ports).saveSession(response.data);
    return ports;
}
