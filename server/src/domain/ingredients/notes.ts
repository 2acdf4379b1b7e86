import { lazy } from '@dewprint/core/caching';
import { namesIn, rowsOf } from '@dewprint/core/ingredients';
import type { Evidence } from '@dewprint/core/report';
import { ACTIVES } from './texts/actives.ts';
import { BASES } from './texts/bases.ts';
import { BOTANICALS } from './texts/botanicals.ts';
import { FILTERS } from './texts/filters.ts';
import { FRAGRANCE } from './texts/fragrance.ts';
import { HAIR_AND_NAILS } from './texts/hairAndNails.ts';
import { MOISTURISERS } from './texts/moisturisers.ts';
import { PRESERVATION } from './texts/preservation.ts';

/** An ingredient's own text. */
export interface Note {
  inci: string;
  /** How well its benefit to skin is shown; null where it only serves the formula. */
  evidence: Evidence | null;
  why: string;
  /** Null where there is nothing to add to what holds for its kind. */
  caution: string | null;
}

const TABLES = [
  MOISTURISERS,
  ACTIVES,
  FILTERS,
  BASES,
  PRESERVATION,
  FRAGRANCE,
  BOTANICALS,
  HAIR_AND_NAILS,
];

/**
 * Rows are `names | evidence | why it matters | what to watch for`, and the tests check them
 * against a schema. Only near twins, such as two salts of one acid, share a row.
 */
export const allNotes = (): Note[] =>
  TABLES.flatMap(rowsOf).flatMap(([names, evidence, why = '', caution]) =>
    namesIn(names).map((inci) => ({
      inci,
      evidence: evidence ? (evidence as Evidence) : null,
      why,
      caution: caution ?? null,
    })),
  );

export const notesByName = lazy(() => new Map(allNotes().map((note) => [note.inci, note])));
