import { z } from 'zod';
import {
  READ_STATES,
  scanSchema,
  skinProfileSchema,
  slotSchema,
  type ScanSummary,
} from '../records/index.ts';
import { SUB_SCORE_KEYS } from './scores.ts';

export const CONTAINERS = [
  'airless',
  'pump',
  'tube',
  'dropper',
  'bottle',
  'jar',
  'spray',
  'stick',
  'sachet',
] as const;
const CLAIM_VERDICTS = ['consistent', 'inconsistent', 'unclear'] as const;
export const EVIDENCE_LEVELS = ['strong', 'moderate', 'limited'] as const;

const scoreSchema = z.int().min(0).max(100);

const factorSchema = z.object({
  label: z.string(),
  points: z.int(),
  /** Printed names of the ingredients behind it. */
  ingredients: z.array(z.string()),
  /** The fact about the user that makes it count, if one does. */
  because: z.string().nullable(),
});

const subScoreSchema = z.object({
  key: z.enum(SUB_SCORE_KEYS),
  /** Null when it cannot be judged; the reason then says what would let us. */
  score: scoreSchema.nullable(),
  reason: z.string(),
  factors: z.array(factorSchema),
});

const reportIngredientSchema = z.object({
  /** As printed, with misread letters mended. */
  name: z.string(),
  /** The standard name; null when unrecognised. */
  inci: z.string().nullable(),
  role: z.string(),
  whyItMatters: z.string(),
  caution: z.string(),
  avoidMatch: z.boolean(),
  /** What it means for the profile that the report was built for. */
  forYou: z.string().nullable(),
  evidence: z.enum(EVIDENCE_LEVELS).nullable(),
  /** The text describes the ingredient's kind and not the ingredient itself. */
  general: z.boolean(),
  key: z.boolean(),
  /** The reader was unsure of the letters. */
  doubtful: z.boolean(),
  mayContain: z.boolean(),
  /** The stated strength, in percent. */
  strength: z.number().nullable(),
});

const claimSchema = z.object({
  text: z.string(),
  verdict: z.enum(CLAIM_VERDICTS),
  reason: z.string(),
});

export const reportSchema = z
  .object({
    scanId: z.string(),
    overall: scoreSchema,
    read: z.enum(READ_STATES),
    /** For a partial read, what looks missing: a sentence each. */
    gaps: z.array(z.string()),
    /** One sentence for this user. It never speaks of avoidances, which the phone works out. */
    verdict: z.string(),
    /** Serious findings, which stand at the top whatever the mean. */
    alerts: z.array(z.string()),
    subScores: z.array(subScoreSchema).length(SUB_SCORE_KEYS.length),
    ingredients: z.array(reportIngredientSchema),
    claims: z.array(claimSchema),
    container: z.enum(CONTAINERS).nullable(),
    bestSlot: slotSchema,
    /** The profile that the scores were worked out for. */
    builtFor: skinProfileSchema.omit({ avoidances: true }),
    modelVersion: z.string(),
  })
  .meta({ id: 'Report' });

export const scanWithReportSchema = scanSchema
  .extend({ report: reportSchema.nullable() })
  .meta({ id: 'ScanWithReport' });

export type Container = (typeof CONTAINERS)[number];
export type ClaimVerdict = (typeof CLAIM_VERDICTS)[number];
export type Evidence = (typeof EVIDENCE_LEVELS)[number];
export type ScoreFactor = z.infer<typeof factorSchema>;
export type SubScore = z.infer<typeof subScoreSchema>;
export type ReportIngredient = z.infer<typeof reportIngredientSchema>;
export type Claim = z.infer<typeof claimSchema>;
export type Report = z.infer<typeof reportSchema>;
export type ScanWithReport = z.infer<typeof scanWithReportSchema>;

export const summarise = ({ overall, read, ingredients }: Report): ScanSummary => ({
  overall,
  read,
  ingredients: ingredients.map(({ name }) => name),
});
