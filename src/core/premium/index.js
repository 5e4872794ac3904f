export * from './premiumStatus.js';
