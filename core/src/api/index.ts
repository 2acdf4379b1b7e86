export * from './account.ts';
export * from './errors.ts';
export * from './scans.ts';
