export * from '@dewprint/core/titles';
