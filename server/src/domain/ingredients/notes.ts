import { lazy, rowsOf } from '@dewprint/core/ingredients';
import type { Evidence } from '@dewprint/core/report';

/** An ingredient's own text. */
export interface Note {
  inci: string;
  /** How well its benefit to skin is shown; null where it only serves the formula. */
  evidence: Evidence | null;
  why: string;
  /** Null where there is nothing to add to what holds for its kind. */
  caution: string | null;
}

const TABLES: string[] = [];

/** Rows are `name | evidence | why it matters | what to watch for`; the tests check them. */
export const allNotes = (): Note[] =>
  TABLES.flatMap(rowsOf).map(([inci = '', evidence, why = '', caution]) => ({
    inci,
    evidence: evidence ? (evidence as Evidence) : null,
    why,
    caution: caution ?? null,
  }));

export const notesByName = lazy(() => new Map(allNotes().map((note) => [note.inci, note])));
