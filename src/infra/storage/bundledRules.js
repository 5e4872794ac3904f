import bundledVersion from '../../../assets/rules/version.json';

/** @type {import('./rulesRepository').BundledRules} */
export const bundledRules = {
    version: bundledVersion.version,
    loadSnapshot: async () => (await import('../../../assets/rules/snapshot.json')).default,
};
