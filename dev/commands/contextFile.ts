import { daySchema, localDay } from '@dewprint/core/calendar';
import type { Product, SkinContext } from '@dewprint/core/context';
import {
  CATEGORIES,
  checkSchema,
  DEFAULT_PROFILE,
  journalEntrySchema,
  skinProfileSchema,
  stepSchema,
} from '@dewprint/core/records';
import { parseLabelText } from '@dewprint/server/domain/label/index.ts';
import { categoryOfName } from '@dewprint/server/domain/label/pack/category.ts';
import { z } from 'zod';

/** A step with no first day has always been in the routine. */
const LONG_AGO = '2000-01-01';

const anyId = z.string();
const anyNote = z
  .string()
  .nullish()
  .transform((note) => note ?? '');

const scanSchema = z.object({
  id: anyId,
  productName: z.string().optional(),
  labelText: z.string().default(''),
  category: z.enum(CATEGORIES).optional(),
});

const contextSchema = z.object({
  today: daySchema.default(() => localDay(new Date())),
  profile: skinProfileSchema
    .extend({ skinType: skinProfileSchema.shape.skinType.default(DEFAULT_PROFILE.skinType) })
    .default(DEFAULT_PROFILE),
  scans: z.array(scanSchema).default([]),
  steps: z
    .array(
      stepSchema.omit({ updatedAt: true }).extend({
        id: anyId,
        scanId: anyId.nullable().default(null),
        name: z.string().optional(),
        note: anyNote,
        order: z.int().default(0),
        createdOn: daySchema.default(LONG_AGO),
      }),
    )
    .default([]),
  checks: z
    .array(
      checkSchema
        .omit({ updatedAt: true })
        .extend({ stepId: anyId, done: z.boolean().default(true) }),
    )
    .default([]),
  journal: z
    .array(
      z
        .object(journalEntrySchema.shape)
        .omit({ createdAt: true, updatedAt: true })
        .extend({
          id: anyId.default(() => crypto.randomUUID()),
          note: anyNote,
          scanIds: z.array(anyId).default([]),
        }),
    )
    .default([]),
});

/** A scan whose text holds no list would have failed, so it is no product. */
function productOf(scan: z.infer<typeof scanSchema>): Product[] {
  const outcome = parseLabelText(scan.labelText);
  if (!outcome.found) return [];
  const { label } = outcome;
  return [
    {
      id: scan.id,
      productName: scan.productName ?? label.productName,
      category: scan.category ?? categoryOfName(scan.productName ?? '') ?? label.category,
      read: label.read,
      ingredients: label.ingredients.map(({ name }) => name),
    },
  ];
}

/** Reads the profile, routine and journal that the measuring commands take as JSON. */
export function parseContext(json: unknown): SkinContext {
  const parsed = contextSchema.safeParse(json ?? {});
  if (!parsed.success)
    throw new Error(`The context is not valid:\n${z.prettifyError(parsed.error)}`);
  const { scans, steps, ...rest } = parsed.data;
  const nameOf = (scanId: string | null) => scans.find(({ id }) => id === scanId)?.productName;
  return {
    ...rest,
    products: scans.flatMap(productOf),
    steps: steps.map((step) => ({ ...step, name: step.name ?? nameOf(step.scanId) ?? step.id })),
  };
}
