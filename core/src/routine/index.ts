export * from './adherence.ts';
export * from './edits.ts';
export * from './schedule.ts';
