import { between, endOf, startOf, type Track } from './track.ts';

// In heights of the print.
export const COLUMN_ALIGNMENT = 0.4;
const LEAST_DROP = 0.45;
const MOST_DROP = 1.9;

/** So many rows don't start at one place by chance, even in justified text. */
export const SURELY_A_COLUMN = 5;

/** How many rows, one under another, start where this piece does. It counts itself. */
export function rowsStartingWith(piece: Track, all: Track[]): number {
  const rowsBeyond = (row: Track, direction: number): number => {
    const next = all.find((other) => {
      const drop = (direction * (startOf(other).y - startOf(row).y)) / piece.height;
      const indent = Math.abs(startOf(other).x - startOf(row).x) / piece.height;
      return indent <= COLUMN_ALIGNMENT && drop > LEAST_DROP && drop <= MOST_DROP;
    });
    return next ? 1 + rowsBeyond(next, direction) : 0;
  };
  return 1 + rowsBeyond(piece, -1) + rowsBeyond(piece, 1);
}

/** Cuts lines that the detector ran across a narrow gutter. `piecesOf` parts a line at wide gaps. */
export function splitColumns(lines: Track[], piecesOf: (line: Track) => Track[]): Track[] {
  const pieces = lines.map(piecesOf);
  const all = pieces.flat();
  return lines.flatMap((line, row) => {
    const columns: Track[][] = [];
    for (const piece of pieces[row]!) {
      if (!columns.length || rowsStartingWith(piece, all) >= SURELY_A_COLUMN) columns.push([]);
      columns.at(-1)!.push(piece);
    }
    if (columns.length <= 1) return line;
    return columns.map((column) => between(line, startOf(column[0]!).x, endOf(column.at(-1)!).x));
  });
}
