import { lazy } from '../caching/index.ts';
import { ACTIVES } from './data/actives.ts';
import { BOTANICALS } from './data/botanicals.ts';
import { CLEANSING } from './data/cleansing.ts';
import { COLOURS } from './data/colours.ts';
import { EMOLLIENTS } from './data/emollients.ts';
import { EMULSIFIERS } from './data/emulsifiers.ts';
import { FILTERS } from './data/filters.ts';
import { FRAGRANCE } from './data/fragrance.ts';
import { HAIR_AND_NAILS } from './data/hairAndNails.ts';
import { HUMECTANTS } from './data/humectants.ts';
import { OILS } from './data/oils.ts';
import { PEPTIDES } from './data/peptides.ts';
import { PRESERVATION } from './data/preservation.ts';
import { SILICONES } from './data/silicones.ts';
import { SOLVENTS } from './data/solvents.ts';
import { TEXTURES } from './data/textures.ts';
import type { Kind } from './kinds.ts';
import { keyOfName } from './spelling.ts';
import { namesIn, rowsOf, commonnessOf, traitsIn, type Tables } from './tables.ts';
import type { Entry } from './types.ts';

const FILES = [
  SOLVENTS,
  HUMECTANTS,
  EMOLLIENTS,
  OILS,
  SILICONES,
  EMULSIFIERS,
  CLEANSING,
  TEXTURES,
  PRESERVATION,
  ACTIVES,
  PEPTIDES,
  FILTERS,
  FRAGRANCE,
  BOTANICALS,
  COLOURS,
  HAIR_AND_NAILS,
];

const entriesIn = (tables: Tables): Entry[] =>
  Object.entries(tables).flatMap(([kind, table]) =>
    rowsOf(table).map(([inci = '', tier, traits, synonyms]) => ({
      inci,
      kind: kind as Kind,
      commonness: commonnessOf(tier),
      traits: traitsIn(traits),
      synonyms: namesIn(synonyms),
      general: false,
    })),
  );

/** Every entry, commonest first. */
export const catalogue = lazy((): readonly Entry[] =>
  FILES.flatMap(entriesIn).sort((a, b) => b.commonness - a.commonness),
);

export const entriesByKey = lazy((): ReadonlyMap<string, Entry> => {
  const index = new Map<string, Entry>();
  for (const entry of catalogue()) {
    for (const name of [entry.inci, ...entry.synonyms]) index.set(keyOfName(name), entry);
  }
  return index;
});
