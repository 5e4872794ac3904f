export * from './factionRules.js';
export * from './snapshot.js';
export * from './versionLabels.js';
export * from './warscrolls.js';
