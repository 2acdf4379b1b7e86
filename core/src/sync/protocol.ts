import { z } from 'zod';
import {
  idSchema,
  nameSchema,
  RECORD_KINDS,
  scanSchema,
  stampSchema,
  WRITABLE_SCHEMAS,
} from '../records/index.ts';
import { reportSchema } from '../report/index.ts';

export const MAX_SYNC_WRITES = 250;
const MAX_TOKEN_LENGTH = 100;

const shortTextSchema = z
  .string()
  .regex(/^[\w.:/-]*$/)
  .max(MAX_TOKEN_LENGTH);

/** What the server answers with for each kind. */
export const RECORD_SCHEMAS = { ...WRITABLE_SCHEMAS, scans: scanSchema } as const;

/** The run of the app that made a write, and the write's place among that run's. */
const originSchema = z.object({ writer: shortTextSchema, sequence: z.int().min(0) });

const writeSchema = z.object({
  kind: z.enum(RECORD_KINDS),
  key: shortTextSchema,
  updatedAt: stampSchema,
  origin: originSchema,
  /** Null deletes the record. Checked write by write, so that a bad one blocks no other. */
  fields: z.record(z.string(), z.unknown()).nullable(),
  /** By scan id, so that an entry keeps the name of a product that was deleted meanwhile. */
  productNames: z.record(idSchema, nameSchema).optional(),
});

const changeSchema = z.object({
  kind: z.enum(RECORD_KINDS),
  key: z.string(),
  updatedAt: stampSchema,
  /** Null for a deleted record. */
  record: z.union(Object.values(RECORD_SCHEMAS)).nullable(),
  /** Beside a scan that has one. */
  report: reportSchema.optional(),
});

const writeRefusalSchema = z.object({
  code: z.enum(['invalid_input', 'not_found', 'conflict']),
  message: z.string(),
});

export const syncRequestSchema = z
  .object({
    /** From the last reply. Null asks for everything. */
    cursor: shortTextSchema.nullable().default(null),
    writes: z
      .array(writeSchema)
      .max(MAX_SYNC_WRITES, `Send at most ${MAX_SYNC_WRITES} writes at a time`)
      .default([]),
  })
  .meta({ id: 'SyncRequest' });

export const syncResponseSchema = z
  .object({
    /** A page of what changed after the cursor, and the present state of each record written. */
    changes: z.array(changeSchema),
    /** By place in `writes`. Every other write is settled, whether it won or lost. */
    refused: z.array(writeRefusalSchema.extend({ index: z.int() })),
    cursor: z.string(),
    more: z.boolean(),
    /** The server was restored to before the cursor: it starts again, and wants everything back. */
    restarted: z.boolean(),
  })
  .meta({ id: 'SyncResponse' });

export type Origin = z.infer<typeof originSchema>;
export type Write = z.infer<typeof writeSchema>;
export type Change = z.infer<typeof changeSchema>;
export type WriteRefusal = z.infer<typeof writeRefusalSchema>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;
