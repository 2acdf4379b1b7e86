export * from './privacy.ts';
export * from './terms.ts';
export type * from './types.ts';
