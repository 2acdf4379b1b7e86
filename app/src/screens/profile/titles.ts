import type { Goal, Sensitivity, SkinType } from '@dewprint/core/records';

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
