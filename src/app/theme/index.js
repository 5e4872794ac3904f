export * from './colors';
export * from './layout';
export * from './theme';
export * from './tones';
export * from './typography';
