import { z } from 'zod';
import { idSchema, nameSchema, noteSchema, stampSchema } from './fields.ts';

export const CATEGORIES = [
  'cleanser',
  'serum',
  'moisturizer',
  'sunscreen',
  'treatment',
  'other',
] as const;
export const SCAN_STATUSES = ['uploading', 'processing', 'ready', 'failed'] as const;
export const SCAN_STAGES = ['uploading', 'reading', 'analysing'] as const;
export const SHELF_STATUSES = ['using', 'want', 'finished', 'unsuited'] as const;
export const READ_STATES = ['complete', 'partial'] as const;

export const MAX_SCAN_PHOTOS = 4;
export const MAX_PHOTO_EDGE = 2048;
export const MAX_PHOTO_BYTES = 4 * 1024 * 1024;
export const MAX_LABEL_TEXT_LENGTH = 20_000;
export const MAX_LISTED_INGREDIENTS = 400;
export const MAX_INGREDIENT_NAME_LENGTH = 300;
export const SCAN_LIMIT = 60;
export const SCAN_LIMIT_DAYS = 30;
export const UNREADABLE_LABEL = 'Label unreadable — try a sharper, flat photo';

/** What lists, search and insights need of a report, so that they never open one. */
const scanSummarySchema = z.object({
  overall: z.int().min(0).max(100),
  read: z.enum(READ_STATES),
  /** The names as printed, in order. */
  ingredients: z.array(z.string()),
});

/** The part of a scan that its owner edits, also offline. The server writes the rest. */
export const scanEditSchema = z.object({
  productName: nameSchema,
  shelf: z.enum(SHELF_STATUSES).nullable().default(null),
  note: noteSchema.default(''),
});

/** An edit names only what changed, so that it can't undo a name that the server has since read. */
export const scanPatchSchema = z
  .object({
    id: idSchema,
    productName: nameSchema.optional(),
    shelf: z.enum(SHELF_STATUSES).nullable().optional(),
    note: noteSchema.optional(),
    updatedAt: stampSchema,
  })
  .meta({ id: 'ScanPatch' });

export const scanSchema = scanEditSchema
  .extend({
    id: idSchema,
    /** Null for a typed list. */
    imageKey: z.string().nullable(),
    photoCount: z.int().min(0).max(MAX_SCAN_PHOTOS),
    category: z.enum(CATEGORIES),
    status: z.enum(SCAN_STATUSES),
    /** Null once the scan is ready or has failed. */
    stage: z.enum(SCAN_STAGES).nullable(),
    failReason: z.string().nullable(),
    /** Advice that fits the cause of the failure. */
    failTip: z.string().nullable(),
    summary: scanSummarySchema.nullable(),
    /** Grows with every change, so that the later of two replies can be told. */
    revision: z.int().min(0),
    createdAt: stampSchema,
    /** When its owner last edited it. The server's own changes leave this alone. */
    updatedAt: stampSchema,
  })
  .meta({ id: 'Scan' });

export type Category = (typeof CATEGORIES)[number];
export type ScanStatus = (typeof SCAN_STATUSES)[number];
export type ScanStage = (typeof SCAN_STAGES)[number];
export type ShelfStatus = (typeof SHELF_STATUSES)[number];
export type ReadState = (typeof READ_STATES)[number];
export type ScanSummary = z.infer<typeof scanSummarySchema>;
export type ScanEdit = z.infer<typeof scanEditSchema>;
export type ScanPatch = z.infer<typeof scanPatchSchema>;
export type Scan = z.infer<typeof scanSchema>;

export const isInProgress = ({ status }: Pick<Scan, 'status'>): boolean =>
  status === 'uploading' || status === 'processing';
