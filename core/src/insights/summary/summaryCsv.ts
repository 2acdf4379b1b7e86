import { toCsv, type CsvCell } from '../../csv/index.ts';
import { ENTRY_KIND_TITLES } from '../../titles/index.ts';
import type { Summary } from './gatherSummary.ts';
import { ingredientsLine, patternLine, suspectLine, tagLines, ticksLine } from './wording.ts';

const COLUMNS = [
  'Record',
  'Name',
  'Date',
  'Until',
  'Severity',
  'Details',
  'Products',
  'Note',
  'Ingredients',
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number], CsvCell>>;

/** One table, whose first column says what each row is. */
export function summaryCsv({ uses, entries, suspects, patterns }: Summary): string {
  const rows: Row[] = [
    ...suspects.map((suspect) => ({
      Record: 'Suspect',
      Name: suspect.name,
      Details: suspectLine(suspect),
    })),
    ...patterns.map((pattern) => ({
      Record: 'Pattern',
      Name: pattern.name,
      Details: patternLine(pattern),
    })),
    ...uses.map((use) => ({
      Record: 'Product',
      Name: use.name,
      Date: use.spell?.from,
      Until: use.spell?.to,
      Details: ticksLine(use),
      Ingredients: ingredientsLine(use),
    })),
    ...entries.map((entry) => ({
      Record: 'Entry',
      Name: ENTRY_KIND_TITLES[entry.kind],
      Date: entry.date,
      Severity: entry.severity,
      Details: tagLines(entry).join('. '),
      Products: entry.products.join(', '),
      Note: entry.note,
    })),
  ];
  return toCsv(
    [...COLUMNS],
    rows.map((row) => COLUMNS.map((column) => row[column] ?? null)),
  );
}
