export { DeleteScansSheet } from './DeleteScansSheet.tsx';
export { OtherProductsCard } from './OtherProductsCard.tsx';
export { ProductUseCard } from './ProductUseCard.tsx';
export { RescanNotice } from './RescanNotice.tsx';
export { ShelfCard } from './ShelfCard.tsx';
export { useShareReport } from './sharing.ts';
