import type { ScanSource } from '@dewprint/app/api/Api.ts';
import type { RebuildRequest } from '@dewprint/core/api';
import {
  isInProgress,
  SCAN_LIMIT,
  SCAN_LIMIT_DAYS,
  UNREADABLE_LABEL,
} from '@dewprint/core/records';
import { summarise } from '@dewprint/core/report';
import dayjs from 'dayjs';
import { cannedReport } from './cannedReport.ts';
import type { createRecords } from './records.ts';
import { refuse } from './refusal.ts';

/** A photo whose address holds this word can't be read. */
export const BLURRY = 'blurry';

const STARTED = { status: 'processing', stage: 'reading', failReason: null, failTip: null };

/** One account's scans. Each is seen in progress once, and has ended at the next look. */
export function createScans(records: ReturnType<typeof createRecords>) {
  const counted = new Set<string>();
  const unreadable = new Set<string>();

  const scanOf = (id: string) => records.find('scans', id)?.record ?? refuse('not_found');
  const withReport = (id: string) => ({
    ...scanOf(id),
    report: records.find('scans', id).report ?? null,
  });
  const update = (id: string, change: object, report = records.find('scans', id).report) =>
    records.put('scans', id, {
      record: { ...scanOf(id), ...change, summary: report ? summarise(report) : null },
      report,
    });

  const quota = () => ({
    scansLeft: SCAN_LIMIT - counted.size,
    scansResetAt: counted.size ? dayjs().add(SCAN_LIMIT_DAYS, 'day').toISOString() : null,
  });

  function count(id: string) {
    if (counted.size >= SCAN_LIMIT) refuse('scan_limit', quota().scansResetAt);
    counted.add(id);
  }

  function finish(id: string) {
    if (!unreadable.has(id)) return update(id, { status: 'ready', stage: null }, cannedReport(id));
    counted.delete(id);
    update(id, {
      status: 'failed',
      stage: null,
      failReason: UNREADABLE_LABEL,
      failTip: 'Hold the phone still.',
    });
  }

  return {
    quota,
    create(id: string, source: ScanSource) {
      if (records.find('scans', id)) return;
      count(id);
      const photos = source.photos ?? [];
      if (photos.some((uri) => uri.includes(BLURRY))) unreadable.add(id);
      const record = {
        ...STARTED,
        id,
        productName: 'Daily Serum',
        category: 'serum',
        shelf: null,
        note: '',
        summary: null,
        imageKey: photos.length ? id : null,
        photoCount: photos.length,
        createdAt: new Date().toISOString(),
      };
      records.put('scans', id, { record });
      if (!photos.length) finish(id);
    },
    addPhotos: (id: string, photos: string[]) =>
      update(id, { ...STARTED, photoCount: scanOf(id).photoCount + photos.length }),
    get(id: string) {
      const scan = withReport(id);
      if (isInProgress(scan)) finish(id);
      return scan;
    },
    retry(id: string) {
      if (scanOf(id).status !== 'failed') return;
      count(id);
      update(id, STARTED);
    },
    cancel(id: string) {
      const { record, report } = records.find('scans', id) ?? {};
      if (!record || !isInProgress(record)) return;
      if (report) return update(id, { status: 'ready', stage: null });
      counted.delete(id);
      records.removeScan(id);
    },
    rebuild(id: string, { category = scanOf(id).category, container = null }: RebuildRequest) {
      update(id, { category }, { ...cannedReport(id), container });
      return withReport(id);
    },
  };
}
