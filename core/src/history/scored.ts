import type { Scan, ScanSummary } from '../records/index.ts';
import { bandOf } from '../report/index.ts';
import { BAND_TITLES } from '../titles/index.ts';

/** A scan that has a report. It keeps that report while an added photo is being read. */
export type ScoredScan = Scan & { summary: ScanSummary };

export const isScored = (scan: Scan): scan is ScoredScan => scan.summary !== null;

/** A partial read is never called good: what was missed could change its score. */
export const bandTitleOf = ({ overall, read }: Pick<ScanSummary, 'overall' | 'read'>): string =>
  read === 'partial' ? 'Provisional' : BAND_TITLES[bandOf(overall)];
