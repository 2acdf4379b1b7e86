import { userSchema } from '@dewprint/core/api';
import { stampSchema, type JournalEntry, type Scan } from '@dewprint/core/records';
import { scanWithReportSchema } from '@dewprint/core/report';
import { RECORD_SCHEMAS } from '@dewprint/core/sync';
import { z } from 'zod';
import type { UserRow } from '#server/domain/account/tables.ts';
import { exportRecords } from '#server/domain/records/index.ts';
import { listScans } from '#server/domain/scan/queries.ts';
import { toScanWithReport } from '#server/domain/scan/rows.ts';
import type { Services } from '#server/global/services.ts';
import { countTowards } from '../accountLimits.ts';
import { describeUser } from './describeUser.ts';

export const accountExportSchema = z
  .object({
    exportedAt: stampSchema,
    user: userSchema,
    profile: RECORD_SCHEMAS.profile.nullable(),
    steps: z.array(RECORD_SCHEMAS.steps),
    reminders: z.array(RECORD_SCHEMAS.reminders),
    checks: z.array(RECORD_SCHEMAS.checks),
    journal: z.array(RECORD_SCHEMAS.journal),
    suggestions: z.array(RECORD_SCHEMAS.suggestions),
    scans: z.array(scanWithReportSchema),
    photos: z.array(z.string()),
  })
  .meta({ id: 'AccountExport' });

const scanPhotos = ({ id, photoCount }: Scan) =>
  Array.from({ length: photoCount }, (_, index) => `/scans/${id}/photos/${index}`);

const entryPhotos = ({ id, photoIds }: JournalEntry) =>
  photoIds.map((photoId) => `/journal/${id}/photos/${photoId}`);

export async function exportAccount(
  services: Services,
  user: UserRow,
): Promise<z.infer<typeof accountExportSchema>> {
  const { db, now } = services;
  await countTowards(services, 'exports', user.id);
  const records = await exportRecords(db, user.id);
  const scans = (await listScans(db, user.id)).map(toScanWithReport);
  return {
    exportedAt: now().toISOString(),
    user: await describeUser(services, user),
    ...records,
    scans,
    photos: [...scans.flatMap(scanPhotos), ...records.journal.flatMap(entryPhotos)],
  };
}
