export * from './schema.ts';
export * from './scores.ts';
