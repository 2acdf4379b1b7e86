import { pathOf, type RecordKind } from '@dewprint/core/records';
import {
  judgeWrite,
  validateWrite,
  withoutScans,
  type SyncRequest,
  type SyncResponse,
  type Write,
} from '@dewprint/core/sync';

/** One account's records in memory, merged by the same rules as on the server. */
export function createRecords() {
  const rows = new Map();
  const deletedScans = new Map<string, string>();
  let revision = 0;

  const find = (kind: RecordKind, key: string) => rows.get(pathOf(kind, key));

  function put(kind: RecordKind, key: string, change) {
    const row = {
      kind,
      key,
      deleted: false,
      clamped: [],
      updatedAt: new Date(0).toISOString(),
      ...find(kind, key),
      ...change,
      revision: ++revision,
    };
    row.record &&= {
      ...withoutScans(row.record, deletedScans),
      updatedAt: row.updatedAt,
      ...(kind === 'scans' && { revision }),
    };
    rows.set(pathOf(kind, key), row);
  }

  function removeScan(id: string) {
    deletedScans.set(id, find('scans', id)?.record?.productName);
    put('scans', id, { record: null, report: undefined, deleted: true });
    for (const { kind, key, record } of rows.values()) {
      if (record && withoutScans(record, deletedScans) !== record) put(kind, key, {});
    }
  }

  function apply(write: Write) {
    const { kind, key } = write;
    const checked = validateWrite(write, new Date());
    if ('refusal' in checked) return checked.refusal;
    const stored = find(kind, key);
    const verdict = judgeWrite(stored, write, new Date());
    if (verdict.outcome !== 'wins') return verdict.refusal;
    if (kind === 'scans' && !checked.written) removeScan(key);
    put(kind, key, {
      ...verdict.version,
      record: checked.written && { ...stored?.record, ...checked.written },
    });
  }

  function sync({ cursor, writes }: SyncRequest): SyncResponse {
    const refused = writes
      .map((write, index) => ({ index, ...apply(write) }))
      .filter(({ code }) => code);
    const written = writes.map(({ kind, key }) => find(kind, key));
    const changes = [...rows.values()]
      .filter((row) => row.revision > Number(cursor) || written.includes(row))
      .map(({ kind, key, updatedAt, record, report }) => ({
        kind,
        key,
        updatedAt,
        record,
        report,
      }));
    return { changes, refused, cursor: String(revision), more: false, restarted: false };
  }

  const list = (kind: RecordKind) =>
    [...rows.values()].filter((row) => row.kind === kind && row.record).map(({ record }) => record);

  return { find, put, list, removeScan, sync };
}
