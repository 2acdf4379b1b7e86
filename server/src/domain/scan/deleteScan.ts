import type { Transaction } from '#server/global/database.ts';
import { discardImages } from '#server/global/images/lifecycle.ts';
import { unlinkScan } from '../records/index.ts';
import { findScan, updateScan } from './queries.ts';
import { AT_REST, keysOf, toScan } from './rows.ts';
import type { ScanRow } from './tables.ts';

type Kept = 'id' | 'userId' | 'revision' | 'createdAt' | 'updatedAt' | 'clamped' | 'deletedAt';

/** Typed so that a new column cannot be forgotten here. */
const BLANK: Omit<ScanRow, Kept> = {
  ...AT_REST,
  status: 'failed',
  today: null,
  givenName: null,
  shelf: null,
  note: '',
  corrections: {},
  photos: [],
  label: null,
  report: null,
  readName: null,
  category: 'other',
  summary: null,
};

/** Harmless twice. The scan stays in the ledger. The caller holds the account's lock. */
export async function deleteScan(tx: Transaction, userId: string, id: string, now: Date) {
  const scan = await findScan(tx, { id, userId });
  if (!scan || scan.deletedAt) return;
  await discardImages(tx, keysOf(scan.photos));
  await unlinkScan(tx, userId, toScan(scan));
  await updateScan(tx, scan, { ...BLANK, deletedAt: now });
}
