import { z } from 'zod';
import { daySchema } from '../calendar/index.ts';
import {
  CATEGORIES,
  idSchema,
  MAX_INGREDIENT_NAME_LENGTH,
  MAX_LABEL_TEXT_LENGTH,
  MAX_LISTED_INGREDIENTS,
  SCAN_STATUSES,
  textSchema,
} from '../records/index.ts';
import { CONTAINERS } from '../report/index.ts';

/** The phone's date picks the current routine and the journal's window. It defaults to UTC's. */
export const datedRequestSchema = z.object({ today: daySchema.optional() });

export const labelTextSchema = textSchema(MAX_LABEL_TEXT_LENGTH).min(
  1,
  'Enter the ingredient list',
);

/** Sent as multipart beside `photos`, or as JSON with `labelText`. */
export const newScanRequestSchema = datedRequestSchema.extend({
  id: idSchema,
  labelText: labelTextSchema.optional(),
});

export const scanProgressSchema = z
  .object({ id: idSchema, status: z.enum(SCAN_STATUSES) })
  .meta({ id: 'ScanProgress' });

/** Rebuilds a report with the current profile, routine and journal. With no field, a refresh. */
export const rebuildRequestSchema = datedRequestSchema.extend({
  ingredients: z
    .array(textSchema(MAX_INGREDIENT_NAME_LENGTH).min(1))
    .min(1, 'Keep at least one ingredient')
    .max(MAX_LISTED_INGREDIENTS, `List at most ${MAX_LISTED_INGREDIENTS} ingredients`)
    .refine((names) => names.join('').length <= MAX_LABEL_TEXT_LENGTH, 'That list is too long')
    .optional(),
  /** The user's word that the list is whole. Without it a partial read stays partial. */
  complete: z.boolean().optional(),
  category: z.enum(CATEGORIES).optional(),
  container: z.enum(CONTAINERS).nullable().optional(),
});

export type RebuildRequest = z.infer<typeof rebuildRequestSchema>;
