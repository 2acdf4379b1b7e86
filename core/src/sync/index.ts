export * from './links.ts';
export * from './merge.ts';
export * from './protocol.ts';
export * from './validate.ts';
