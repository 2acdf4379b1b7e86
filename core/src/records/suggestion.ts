import { z } from 'zod';
import { idSchema, nameSchema, stampSchema, textSchema } from './fields.ts';
import { slotSchema } from './routine.ts';

export const suggestionSchema = z
  .object({
    id: idSchema,
    action: z.enum(['add', 'remove', 'reorder', 'swapSlot']),
    stepId: idSchema.nullable(),
    /** The slot that the step ends up in, or is removed from. */
    slot: slotSchema,
    text: textSchema(400),
    status: z.enum(['open', 'accepted', 'dismissed']),
    /** Why, from the user's own data. */
    reason: textSchema(1000).default(''),
    /** 0 is the most pressing. */
    rank: z.int().min(0).default(0),
    /** For `add`: the new step's name and product. */
    name: nameSchema.nullable().default(null),
    scanId: idSchema.nullable().default(null),
    /** The step to place it before; null puts it last. */
    beforeStepId: idSchema.nullable().default(null),
    updatedAt: stampSchema,
  })
  .meta({ id: 'CoachSuggestion' });

export type CoachSuggestion = z.infer<typeof suggestionSchema>;
