import { z } from 'zod';
import { stampSchema, textSchema } from './fields.ts';

export const SKIN_TYPES = ['dry', 'oily', 'combination', 'normal', 'sensitive'] as const;
export const SENSITIVITIES = ['low', 'medium', 'high'] as const;
export const GOALS = ['acne', 'hydration', 'brightening', 'anti-aging', 'barrier'] as const;
export const MAX_AVOIDANCES = 30;

export const avoidanceSchema = textSchema(60).min(2, 'Use at least 2 characters');

export const skinProfileSchema = z.object({
  skinType: z.enum(SKIN_TYPES),
  sensitivity: z.enum(SENSITIVITIES).default('medium'),
  goals: z.array(z.enum(GOALS)).max(GOALS.length).default([]),
  avoidances: z
    .array(avoidanceSchema)
    .max(MAX_AVOIDANCES, `You can avoid up to ${MAX_AVOIDANCES} ingredients`)
    .default([]),
});

export const profileRecordSchema = skinProfileSchema
  .extend({ updatedAt: stampSchema })
  .meta({ id: 'SkinProfile' });

export type SkinType = (typeof SKIN_TYPES)[number];
export type Sensitivity = (typeof SENSITIVITIES)[number];
export type Goal = (typeof GOALS)[number];
export type SkinProfile = z.infer<typeof skinProfileSchema>;
export type ProfileRecord = z.infer<typeof profileRecordSchema>;

export const DEFAULT_PROFILE: SkinProfile = skinProfileSchema.parse({ skinType: 'normal' });
