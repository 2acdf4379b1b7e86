import { MAX_ENTRY_PRODUCTS, type Written } from '../records/index.ts';

export function linkedScanIds(record: Written): string[] {
  if ('scanIds' in record) return record.scanIds;
  return 'scanId' in record && record.scanId ? [record.scanId] : [];
}

export function linkedStepIds(record: Written): string[] {
  const stepId = 'stepId' in record ? record.stepId : null;
  const beforeStepId = 'beforeStepId' in record ? record.beforeStepId : null;
  return [stepId, beforeStepId].filter((id) => id !== null);
}

/** The ids of deleted scans, each with its product's name where that is still known. */
type DeletedScans = ReadonlyMap<string, string | undefined>;

/** The record without its links to deleted scans; the same object if it has none. */
export function withoutScans<Linking extends Written>(
  record: Linking,
  deleted: DeletedScans,
): Linking {
  const lost = linkedScanIds(record).filter((id) => deleted.has(id));
  if (!lost.length) return record;
  if (!('scanIds' in record)) return { ...record, scanId: null };
  const names = lost.flatMap((id) => deleted.get(id) ?? []);
  return {
    ...record,
    scanIds: record.scanIds.filter((id) => !deleted.has(id)),
    formerProducts: [...new Set([...record.formerProducts, ...names])].slice(-MAX_ENTRY_PRODUCTS),
  };
}
