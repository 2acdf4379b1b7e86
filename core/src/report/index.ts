export * from './factors.ts';
export * from './names.ts';
export * from './profileChanges.ts';
export * from './schema.ts';
export * from './scores.ts';
