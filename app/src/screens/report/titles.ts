import type { Evidence, SubScoreKey } from '@dewprint/core/report';
import type { IconName } from '#app/components/base/Icon.tsx';

export const EVIDENCE_TITLES: Record<Evidence, string> = {
  strong: 'Strong evidence',
  moderate: 'Moderate evidence',
  limited: 'Limited evidence',
};

export const SUB_SCORE_ICONS: Record<SubScoreKey, IconName> = {
  safety: 'shield-checkmark-outline',
  irritation: 'flame-outline',
  acneFit: 'radio-button-on-outline',
  ingredientQuality: 'flask-outline',
  packaging: 'cube-outline',
  marketing: 'megaphone-outline',
  routineFit: 'repeat-outline',
};

export const SUB_SCORE_MEANINGS: Record<SubScoreKey, string> = {
  safety: 'Looks for banned or tightly limited ingredients, medicines and known allergens.',
  irritation: 'A higher score means that it is less likely to sting, dry or redden your skin.',
  acneFit: 'Weighs what acts against spots, and what may clog pores or feel heavy.',
  ingredientQuality:
    'Rewards well-studied ingredients at a useful amount, above all those that serve your goals.',
  packaging: 'Sets how much shelter the formula needs against what its container gives.',
  marketing: 'Holds each claim on the label against the ingredient list.',
  routineFit: 'Looks for clashes with your other steps, and for gaps that this would fill.',
};
