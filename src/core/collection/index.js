export * from './coverage.js';
export * from './items.js';
export * from './miniatures.js';
export * from './photos.js';
export * from './progress.js';
export * from './stages.js';
