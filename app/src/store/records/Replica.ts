import {
  RECORD_KINDS,
  type AnyRecord,
  type RecordKind,
  type RecordsByKind,
} from '@dewprint/core/records';
import type { Report } from '@dewprint/core/report';
import type { Change } from '@dewprint/core/sync';
import { packReport, unpackReport, type PackedReport } from './packReport.ts';
import { SharedValues } from './SharedValues.ts';
import type { OpenTable, Table } from './tables.ts';

/** A deleted record leaves just the stamp of its deletion. */
type Held = AnyRecord | string;

/** The account's records as the server last gave them. */
export class Replica {
  private readonly reports: Table<PackedReport>;
  private readonly shared: SharedValues;

  constructor(private readonly openTable: OpenTable) {
    this.reports = openTable('reports');
    this.shared = new SharedValues(openTable('shared'));
  }

  keys(kind: RecordKind): Iterable<string> {
    return this.table(kind).keys;
  }

  get<Kind extends RecordKind>(kind: Kind, key: string): RecordsByKind[Kind] | undefined {
    const held = this.table(kind).get(key);
    return typeof held === 'object' ? (held as RecordsByKind[Kind]) : undefined;
  }

  readReport(scanId: string): Report | undefined {
    const packed = this.reports.get(scanId);
    return packed && unpackReport(packed, this.shared);
  }

  stampOf(kind: RecordKind, key: string): string | undefined {
    const held = this.table(kind).get(key);
    return typeof held === 'object' ? held.updatedAt : held;
  }

  isDeleted(kind: RecordKind, key: string): boolean {
    return typeof this.table(kind).get(key) === 'string';
  }

  everything(): Change[] {
    return RECORD_KINDS.flatMap((kind) =>
      this.table(kind)
        .entries()
        .map(([key, held]) =>
          typeof held === 'string'
            ? { kind, key, updatedAt: held, record: null }
            : { kind, key, updatedAt: held.updatedAt, record: held },
        ),
    );
  }

  /** A report is written before its scan and removed after it, so a listed scan always opens. */
  apply({ kind, key, updatedAt, record, report }: Change): void {
    // Scans also arrive as replies to other calls, which can overtake one another.
    if (record && 'revision' in record) {
      if (record.revision < (this.get('scans', key)?.revision ?? 0)) return;
    }
    if (report) this.reports.set(key, packReport(report, this.shared));
    this.table(kind).set(key, record ?? updatedAt);
    if (kind === 'scans' && !report) this.reports.remove(key);
  }

  /** A restored server counts revisions from an earlier point. */
  forgetRevisions(): void {
    for (const key of this.keys('scans')) {
      const scan = this.get('scans', key);
      if (scan) this.table('scans').set(key, { ...scan, revision: 0 });
    }
  }

  private table(kind: RecordKind): Table<Held> {
    return this.openTable(kind);
  }
}
