import Papa from 'papaparse';

export type CsvCell = string | number | null;

// Papa's own pattern misses a formula that spans lines.
const STARTS_A_FORMULA = /^(\s*[=+\-@]|[\t\r])/;

/** CSV that a spreadsheet opens as UTF-8 and in which no text runs as a formula. */
export const toCsv = (header: string[], rows: CsvCell[][]): string =>
  Papa.BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: STARTS_A_FORMULA });
