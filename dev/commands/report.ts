import { CATEGORIES, MAX_SCAN_PHOTOS, UNREADABLE_LABEL } from '@dewprint/core/records';
import {
  correctLabel,
  loadVocabulary,
  parseLabelText,
  readLabel,
  type LabelOutcome,
} from '@dewprint/server/domain/label/index.ts';
import { normalisePhoto } from '@dewprint/server/domain/photo/normalisePhoto.ts';
import { createReader } from '@dewprint/server/domain/reader/index.ts';
import type { Reader } from '@dewprint/server/domain/reader/types.ts';
import { buildReport } from '@dewprint/server/domain/report/index.ts';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { labelTextOf, SAMPLE_LABELS } from '../samples/labels.ts';
import { parseContext } from './contextFile.ts';
import { printEach, readText, WORKING_DIRECTORY } from './eachFile.ts';

const USAGE =
  'Usage: npm run -s report -- FILE...\nGive photos, typed labels (.txt) or requests (.json).';

const requestSchema = z
  .object({
    photos: z
      .array(z.string())
      .max(MAX_SCAN_PHOTOS, `A scan takes up to ${MAX_SCAN_PHOTOS} photos`)
      .default([]),
    labelText: z.string().nullish(),
    category: z.enum(CATEGORIES).nullish(),
    context: z.unknown().optional(),
  })
  .refine(
    ({ photos, labelText }) => photos.length || typeof labelText === 'string',
    'Give photos or labelText',
  );

type ScanRequest = z.infer<typeof requestSchema>;

let reader: Reader | undefined;

async function readRequest(file: string): Promise<ScanRequest> {
  const extension = path.extname(file).toLowerCase();
  if (extension === '.txt') return { photos: [], labelText: await readText(file) };
  if (extension !== '.json') return { photos: [file] };

  const request = requestSchema.parse(JSON.parse(await readText(file)));
  const locate = (photo: string) => {
    const besideFile = path.resolve(path.dirname(file), photo);
    return existsSync(besideFile) ? besideFile : path.resolve(WORKING_DIRECTORY, photo);
  };
  return { ...request, photos: request.photos.map(locate) };
}

/** Typed text corrects a photo, so it is the one that counts where a request has both. */
async function prepareReading({
  photos,
  labelText,
}: ScanRequest): Promise<() => Promise<LabelOutcome>> {
  if (labelText || !photos.length) return () => Promise.resolve(parseLabelText(labelText ?? ''));
  const uploads = await Promise.all(photos.map((photo) => readFile(photo)));
  const loaded = (reader ??= await createReader());
  return async () => readLabel(loaded, await Promise.all(uploads.map(normalisePhoto)));
}

const failure = (failReason: string, failTip: string | null = null, ms = 0) => ({
  status: 'failed',
  failReason,
  failTip,
  ms,
  productName: null,
  category: null,
  report: null,
});

async function scan(file: string) {
  const request = await readRequest(file);
  const context = parseContext(request.context);
  const read = await prepareReading(request);

  const started = performance.now();
  const elapsed = () => Number((performance.now() - started).toFixed(2));
  const outcome = await read();
  if (!outcome.found) return failure(UNREADABLE_LABEL, outcome.tip, elapsed());
  const label = correctLabel(outcome.label, { category: request.category ?? undefined });
  const report = buildReport(randomUUID(), label, context);
  const { productName, category } = label;
  return {
    status: 'ready',
    failReason: null,
    failTip: null,
    ms: elapsed(),
    productName,
    category,
    report,
  };
}

/** As on a running server, the tables are in memory before the clock starts. */
function warmUp(): void {
  loadVocabulary();
  const today = '2027-01-01';
  const context = parseContext({
    today,
    profile: { goals: ['acne'], avoidances: ['fragrance'] },
    steps: [{ id: 'step', slot: 'evening', name: 'Retinol serum' }],
    journal: [{ kind: 'reaction', date: today, severity: 3, note: 'Stinging, no rash' }],
  });
  for (const sample of SAMPLE_LABELS) {
    const outcome = parseLabelText(labelTextOf(sample));
    if (outcome.found) buildReport(sample.key, outcome.label, context);
  }
}

warmUp();
await printEach(USAGE, scan, failure);
await reader?.close();
