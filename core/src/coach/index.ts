export * from './accept.ts';
export * from './open.ts';
