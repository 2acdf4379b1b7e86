import { z } from 'zod';
import { daySchema } from '../calendar/index.ts';
import { idSchema, nameSchema, noteSchema, stampSchema } from './fields.ts';

export const SLOTS = ['morning', 'evening', 'night'] as const;
export const slotSchema = z.enum(SLOTS);

export const stepSchema = z
  .object({
    id: idSchema,
    slot: slotSchema,
    order: z.int().min(0).max(1_000_000),
    scanId: idSchema.nullable().default(null),
    name: nameSchema,
    note: noteSchema.default(''),
    createdOn: daySchema,
    /** The first day on which the step is no longer scheduled. */
    endedOn: daySchema.nullable().default(null),
    updatedAt: stampSchema,
  })
  .meta({ id: 'RoutineStep' });

export const reminderSchema = z
  .object({
    slot: slotSchema,
    time: z.iso.time({ precision: -1, error: 'Write the time as HH:mm' }),
    enabled: z.boolean(),
    updatedAt: stampSchema,
  })
  .meta({ id: 'SlotReminder' });

export const checkSchema = z
  .object({ stepId: idSchema, date: daySchema, done: z.boolean(), updatedAt: stampSchema })
  .meta({ id: 'StepCheck' });

export type Slot = (typeof SLOTS)[number];
export type RoutineStep = z.infer<typeof stepSchema>;
export type SlotReminder = z.infer<typeof reminderSchema>;
export type StepCheck = z.infer<typeof checkSchema>;
