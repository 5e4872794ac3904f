export * from './protocol.js';
export * from './records.js';
export * from './syncStatus.js';
