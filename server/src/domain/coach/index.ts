export { suggestChanges } from './suggestChanges.ts';
export { loadUnsuitedProducts } from './unsuitedProducts.ts';
