import type { Report, ReportIngredient } from '@dewprint/core/report';
import type { OpenTable, Table } from './tables.ts';

type PackedReport = Omit<Report, 'ingredients'> & { ingredients: number[] };

/** Reports, with what they say of each ingredient stored once for all of them. */
export class Reports {
  private readonly reports: Table<PackedReport>;
  private readonly shared: Table<ReportIngredient>;
  private numbers: Map<string, number> | undefined;

  constructor(openTable: OpenTable) {
    this.reports = openTable('reports');
    this.shared = openTable('shared');
  }

  get(scanId: string): Report | undefined {
    const packed = this.reports.get(scanId);
    if (!packed) return undefined;
    const ingredients = packed.ingredients.flatMap((number) => this.shared.get(`${number}`) ?? []);
    return { ...packed, ingredients };
  }

  set(scanId: string, report: Report): void {
    const ingredients = report.ingredients.map((ingredient) => this.share(ingredient));
    this.reports.set(scanId, { ...report, ingredients });
  }

  remove(scanId: string): void {
    this.reports.remove(scanId);
  }

  private share(value: ReportIngredient): number {
    this.numbers ??= new Map(
      this.shared.entries().map(([key, stored]) => [JSON.stringify(stored), Number(key)]),
    );
    const json = JSON.stringify(value);
    const known = this.numbers.get(json);
    if (known !== undefined) return known;
    const number = this.numbers.size;
    this.shared.set(`${number}`, value);
    this.numbers.set(json, number);
    return number;
  }
}
