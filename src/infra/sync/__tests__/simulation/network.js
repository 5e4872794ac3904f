import noop from 'lodash/noop.js';

/** Holds every request and response until a step decides its fate, so that messages of all devices interleave. */
export function createNetwork(server) {
    const messages = [];

    function queueResponse(response, {resolve, reject}) {
        response.catch(noop);
        messages.push({deliver: () => resolve(response), reject});
    }

    return {
        adapter: (config) =>
            new Promise((resolve, reject) => {
                messages.push({deliver: () => queueResponse(server.adapter(config), {resolve, reject}), reject});
            }),

        hasMessages: () => messages.length > 0,

        /** With `delay`, the sender times out and the message stays in flight. */
        processMessage(selector, fate) {
            const [message] = messages.splice(selector % Math.max(messages.length, 1), 1);
            if (fate === 'deliver') {
                message?.deliver();
                return;
            }
            message?.reject(new Error('simulated timeout'));
            if (message && fate === 'delay') {
                messages.push(message);
            }
        },
    };
}
