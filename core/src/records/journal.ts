import { z } from 'zod';
import { daySchema } from '../calendar/index.ts';
import { idSchema, nameSchema, noteSchema, stampSchema } from './fields.ts';

export const ENTRY_KINDS = ['reaction', 'breakout', 'drySpell', 'goodDay'] as const;
const BODY_AREAS = [
  'forehead',
  'eyes',
  'nose',
  'cheeks',
  'lips',
  'chin',
  'neck',
  'scalp',
  'chest',
  'back',
  'arms',
  'hands',
  'legs',
] as const;
export const SYMPTOMS = [
  'redness',
  'itching',
  'stinging',
  'peeling',
  'tightness',
  'bumps',
  'spots',
  'hives',
  'blisters',
  'swelling',
  'troubleBreathing',
] as const;
const LIFE_FACTORS = ['period', 'stress', 'sleep', 'weather'] as const;
export const MAX_ENTRY_PHOTOS = 3;
export const MAX_ENTRY_PRODUCTS = 30;

const someOf = <const Values extends readonly string[]>(values: Values) =>
  z.array(z.enum(values)).max(values.length).default([]);

export const journalEntrySchema = z
  .object({
    id: idSchema,
    kind: z.enum(ENTRY_KINDS),
    date: daySchema,
    severity: z.int().min(1).max(5).nullable().default(null),
    note: noteSchema.default(''),
    scanIds: z.array(idSchema).max(MAX_ENTRY_PRODUCTS).default([]),
    /** Names of linked products whose scans have been deleted. */
    formerProducts: z.array(nameSchema).max(MAX_ENTRY_PRODUCTS).default([]),
    areas: someOf(BODY_AREAS),
    symptoms: someOf(SYMPTOMS),
    factors: someOf(LIFE_FACTORS),
    photoIds: z.array(idSchema).max(MAX_ENTRY_PHOTOS).default([]),
    createdAt: stampSchema,
    updatedAt: stampSchema,
  })
  .refine(({ kind, severity }) => kind !== 'goodDay' || severity === null, {
    path: ['severity'],
    error: 'A good day has no severity',
  })
  .refine(({ kind, severity }) => kind === 'goodDay' || severity !== null, {
    path: ['severity'],
    error: 'Choose a severity from 1 to 5',
  })
  .meta({ id: 'JournalEntry' });

export type EntryKind = (typeof ENTRY_KINDS)[number];
export type BodyArea = (typeof BODY_AREAS)[number];
export type Symptom = (typeof SYMPTOMS)[number];
export type LifeFactor = (typeof LIFE_FACTORS)[number];
export type JournalEntry = z.infer<typeof journalEntrySchema>;
