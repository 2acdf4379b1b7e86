export { correctLabel } from './correctLabel.ts';
export { loadVocabulary } from './loadVocabulary.ts';
export { parseLabelText } from './parseLabelText.ts';
export { labelOfPages, readLabel } from './readLabel.ts';
export type { Label, LabelOutcome, ListedIngredient } from './types.ts';
export { guide } from './vocabulary/guide.ts';
