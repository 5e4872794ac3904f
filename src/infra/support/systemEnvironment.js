import {v4 as createUuid} from 'uuid';

/** @type {import('core/sync/records').Environment} */
export const systemEnvironment = {
    getTimestamp: () => new Date().toISOString(),
    createId: () => createUuid(),
};
