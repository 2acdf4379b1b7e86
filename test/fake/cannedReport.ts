import { overallScore, SUB_SCORE_KEYS, type Report } from '@dewprint/core/report';

const SCORES = [88, 61, 80, 74, null, 70, 75];

const INGREDIENTS = [
  ['Aqua', 'Aqua', 'Solvent'],
  ['Glycerin', 'Glycerin', 'Humectant'],
  ['Niacinamide', 'Niacinamide', 'Active'],
  ['Parfum (Fragrance)', 'Parfum', 'Fragrance'],
];

export function cannedReport(scanId: string): Report {
  const subScores = SUB_SCORE_KEYS.map((key, index) => ({
    key,
    score: SCORES[index],
    reason: `The reason for ${key}.`,
    factors: [],
  }));
  return {
    scanId,
    overall: overallScore(subScores),
    read: 'complete',
    gaps: [],
    verdict: 'A good fit for your skin, though it is fragranced.',
    alerts: [],
    subScores,
    ingredients: INGREDIENTS.map(([name, inci, role]) => ({
      name,
      inci,
      role,
      whyItMatters: `Why ${inci} matters.`,
      caution: `What to watch for with ${inci}.`,
      avoidMatch: false,
      forYou: null,
      evidence: null,
      general: false,
      key: role === 'Active',
      doubtful: false,
      mayContain: false,
      strength: null,
    })),
    claims: [{ text: 'Hydrating', verdict: 'consistent', reason: 'Glycerin is high in the list.' }],
    container: null,
    bestSlot: 'evening',
    builtFor: { skinType: 'normal', sensitivity: 'medium', goals: [] },
    modelVersion: 'canned',
  };
}
