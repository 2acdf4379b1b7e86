export * from './colours.ts';
export * from './layout.ts';
export * from './type.ts';
