export * from './fields.ts';
export * from './journal.ts';
export * from './kinds.ts';
export * from './profile.ts';
export * from './routine.ts';
export * from './scan.ts';
export * from './suggestion.ts';
