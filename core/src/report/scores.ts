import { sumOf } from '../lists/index.ts';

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

export const BAND_STARTS: Record<Band, number> = { good: 70, mixed: 40, poor: 0 };

export const bandOf = (score: number): Band =>
  BANDS.find((band) => score >= BAND_STARTS[band]) ?? 'poor';

type Scores = readonly { key: SubScoreKey; score: number | null }[];

const judgedWeight = (subScores: Scores): number =>
  sumOf(subScores, ({ key, score }) => (score === null ? 0 : SUB_SCORE_WEIGHTS[key]));

/** The weighted mean of the sub-scores that could be judged. */
export function overallScore(subScores: Scores): number {
  const points = sumOf(subScores, ({ key, score }) => (score ?? 0) * SUB_SCORE_WEIGHTS[key]);
  return points && Math.round(points / judgedWeight(subScores));
}

/** How much of that mean one judged sub-score makes up, in percent. */
export const shareOfOverall = (subScores: Scores, key: SubScoreKey): number =>
  Math.round((100 * SUB_SCORE_WEIGHTS[key]) / judgedWeight(subScores));

export const DISCLAIMER =
  'Dewprint gives informational guidance only and does not provide medical advice or diagnosis. For a skin concern or an allergy, see a doctor or pharmacist.';
