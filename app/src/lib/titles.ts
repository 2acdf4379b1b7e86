import type {
  Category,
  EntryKind,
  Goal,
  Sensitivity,
  ShelfStatus,
  SkinType,
} from '@dewprint/core/records';
import type { Band } from '@dewprint/core/report';

export const SKIN_TYPE_TITLES: Record<SkinType, string> = {
  dry: 'Dry',
  oily: 'Oily',
  combination: 'Combination',
  normal: 'Normal',
  sensitive: 'Sensitive',
};

export const SENSITIVITY_TITLES: Record<Sensitivity, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

export const GOAL_TITLES: Record<Goal, string> = {
  acne: 'Acne',
  hydration: 'Hydration',
  brightening: 'Brightening',
  'anti-aging': 'Anti-aging',
  barrier: 'Barrier',
};

export const CATEGORY_TITLES: Record<Category, string> = {
  cleanser: 'Cleanser',
  serum: 'Serum',
  moisturizer: 'Moisturiser',
  sunscreen: 'Sunscreen',
  treatment: 'Treatment',
  other: 'Other',
};

export const SHELF_TITLES: Record<ShelfStatus, string> = {
  using: 'Using',
  want: 'Want',
  finished: 'Finished',
  unsuited: 'Didn’t suit me',
};

export const BAND_TITLES: Record<Band, string> = { good: 'Good', mixed: 'Mixed', poor: 'Poor' };

export const ENTRY_KIND_TITLES: Record<EntryKind, string> = {
  reaction: 'Reaction',
  breakout: 'Breakout',
  drySpell: 'Dry spell',
  goodDay: 'Good day',
};
