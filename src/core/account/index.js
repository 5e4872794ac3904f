export * from './authLink.js';
export * from './credentials.js';
