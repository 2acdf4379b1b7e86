export const SUB_SCORE_KEYS = [
  'safety',
  'irritation',
  'acneFit',
  'ingredientQuality',
  'packaging',
  'marketing',
  'routineFit',
] as const;

export type SubScoreKey = (typeof SUB_SCORE_KEYS)[number];

/** In hundredths, so that a mean of exactly x.5 rounds the same way everywhere. */
export const SUB_SCORE_WEIGHTS: Record<SubScoreKey, number> = {
  safety: 20,
  irritation: 20,
  acneFit: 15,
  ingredientQuality: 15,
  packaging: 10,
  marketing: 10,
  routineFit: 10,
};

export const SUB_SCORE_TITLES: Record<SubScoreKey, string> = {
  safety: 'Safety',
  irritation: 'Irritation risk',
  acneFit: 'Acne fit',
  ingredientQuality: 'Formula quality',
  packaging: 'Packaging',
  marketing: 'Marketing accuracy',
  routineFit: 'Routine fit',
};

export const BANDS = ['good', 'mixed', 'poor'] as const;
export type Band = (typeof BANDS)[number];

export const bandOf = (score: number): Band =>
  score >= 70 ? 'good' : score >= 40 ? 'mixed' : 'poor';

/** The weighted mean of the sub-scores that could be judged. */
export function overallScore(
  subScores: readonly { key: SubScoreKey; score: number | null }[],
): number {
  let points = 0;
  let weight = 0;
  for (const { key, score } of subScores) {
    if (score === null) continue;
    points += score * SUB_SCORE_WEIGHTS[key];
    weight += SUB_SCORE_WEIGHTS[key];
  }
  return weight ? Math.round(points / weight) : 0;
}

export const DISCLAIMER =
  'Dewprint gives informational guidance only and does not provide medical advice or diagnosis. For a skin concern or an allergy, see a doctor or pharmacist.';
