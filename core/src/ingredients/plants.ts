import { lazy, memoised, obtain } from '../caching/index.ts';
import { entriesByKey } from './catalogue.ts';
import { AROMATIC_PLANTS, SPICES } from './data/aromaticPlants.ts';
import { ALGA_GENERA, AROMATIC_GENERA, COMPOSITAE_GENERA, OTHER_GENERA } from './data/genera.ts';
import { ALGAE, FUNGI, PLAIN_PLANTS } from './data/plainPlants.ts';
import type { Family } from './families.ts';
import { isPlantWord } from './plantWords.ts';
import { keyOfName, titleOf, wordsOf } from './spelling.ts';
import { namesIn, RARE, rowsOf, commonnessOf, tokensIn, traitsIn } from './tables.ts';
import type { Plant, PlantGroup } from './types.ts';

/** The families that follow a plant into anything made from it. */
export const ORIGIN_FAMILIES: readonly Family[] = [
  'treeNut',
  'peanut',
  'soy',
  'gluten',
  'compositae',
  'algae',
  'mushroom',
];

const LONGEST_NAME = 5;
const NOT_LATIN =
  /[^aeiouy]{5}|^[^aeiouy]+$|q(?!u)|(ed|ing|ly)$|^(free|and|with|for|from|the|not)$/;
// These genera are also words of chemistry or plain English.
const NOT_ALONE = new Set(['glycine', 'beta', 'lens', 'tuber', 'phoenix']);

/** Chemical names that give away the plant which supplied the fatty acids. */
const DERIVATIVES: readonly [RegExp, string][] = [
  [/(^|[^a-z]|di|tri|poly)coc(o(?!a\b|a ?butter|s\b|on)|am|eth|ate)/, 'coconut'],
  [/oliv(ate|oyl|am|oam)/, 'olive'],
  [/\bshea ?(butter)?(ate|am)/, 'shea'],
  [/macadamia[a-z]|macademia/, 'macadamia'],
  [/hazel(nut|seed)[a-z]/, 'hazelnut'],
  [/almond(ate|am|oyl|eth)/, 'almond'],
  [/\bargan(ate|am|oyl)/, 'argan'],
  [/peanut(ate|am)/, 'peanut'],
  [/avocad(ate|am|oate|oam)/, 'avocado'],
  [/jojob(ate|am)/, 'jojoba'],
  [/soy[a-z]/, 'soy'],
  [/\bwheat[a-z]/, 'wheat'],
  [/sunflower[a-z]/, 'sunflower'],
  [/sesam(ate|id|eseed)/, 'sesame'],
  [/\bpalm(ate|amid|oyl)/, 'palm'],
  [/castorate|ricinole/, 'castor'],
  [/glycyrrh[ie]/, 'liquorice'],
  [/madecass|asiaticoside|asiatic acid/, 'centella'],
];

/** Whether a plant is the named species, or belongs to the named genus. */
export const isOrIsWithin = (plant: Plant, latin: string): boolean =>
  `${plant.latin} `.startsWith(`${latin} `);

export const genusOf = ({ latin }: Pick<Plant, 'latin'>): string => latin.split(' ')[0] ?? latin;

export const isFragrant = ({ group }: Plant): boolean => group === 'aromatic' || group === 'spice';

const plantsOf = (table: string, group: PlantGroup, ...shared: Family[]): Plant[] =>
  rowsOf(table).map(([latinNames, tier, common, families]) => {
    const [latin = '', ...otherLatin] = namesIn(latinNames);
    return {
      latin,
      otherLatin,
      common: namesIn(common),
      commonness: commonnessOf(tier),
      families: [...traitsIn(families).families, ...shared],
      group,
    };
  });

export const plants = lazy((): readonly Plant[] => [
  ...plantsOf(PLAIN_PLANTS, 'plain'),
  ...plantsOf(AROMATIC_PLANTS, 'aromatic'),
  ...plantsOf(SPICES, 'spice'),
  ...plantsOf(ALGAE, 'alga', 'algae'),
  ...plantsOf(FUNGI, 'fungus', 'mushroom'),
]);

const unlisted = (latin: string, group: PlantGroup, families: readonly Family[]): Plant => ({
  latin,
  otherLatin: [],
  common: [],
  commonness: RARE,
  families,
  group,
});

/** A genus without a row of its own takes after its first listed species. */
const genera = lazy(() => {
  const index = new Map<string, Plant>();
  const add = (name: string, plant: Plant) => {
    const key = name.toLowerCase();
    if (!index.has(key) && !NOT_ALONE.has(key)) index.set(key, plant);
  };
  const named = plants().flatMap((plant) =>
    [plant.latin, ...plant.otherLatin].map((latin) => ({ latin, plant })),
  );
  for (const { latin, plant } of named) if (!latin.includes(' ')) add(latin, plant);
  for (const name of tokensIn(OTHER_GENERA)) add(name, unlisted(name, 'plain', []));
  for (const name of tokensIn(AROMATIC_GENERA)) add(name, unlisted(name, 'aromatic', []));
  for (const name of tokensIn(ALGA_GENERA)) add(name, unlisted(name, 'alga', ['algae']));
  for (const name of tokensIn(COMPOSITAE_GENERA)) {
    add(name, unlisted(name, 'plain', ['compositae']));
  }
  for (const { latin, plant } of named) {
    const origins = plant.families.filter((family) => ORIGIN_FAMILIES.includes(family));
    add(genusOf({ latin }), unlisted(genusOf({ latin }), plant.group, origins));
  }
  return index;
});

export const plantGenera = lazy((): readonly string[] => [...genera().keys()].map(titleOf));

const species = lazy(() => {
  const index = new Map<string, Plant>();
  for (const plant of plants()) {
    for (const name of [plant.latin, ...plant.otherLatin]) {
      if (name.includes(' ')) index.set(keyOfName(name), plant);
    }
  }
  return index;
});

const byCommonName = lazy(() => {
  const index = new Map<string, Plant[]>();
  for (const plant of plants()) {
    for (const key of plant.common.map(keyOfName)) obtain(index, key, () => []).push(plant);
  }
  return index;
});

export interface PlantMention {
  /** Several where an everyday name covers more than one species. */
  plants: readonly Plant[];
  wordCount: number;
}

/** The longest plant name that starts at a word. */
export function plantAt(words: readonly string[], start: number): PlantMention | null {
  for (let wordCount = Math.min(LONGEST_NAME, words.length - start); wordCount > 0; wordCount--) {
    const key = words.slice(start, start + wordCount).join('');
    const listed = species().get(key);
    if (listed) return { plants: [listed], wordCount };

    const genus = wordCount === 1 ? genera().get(key) : undefined;
    const next = words[start + 1] ?? '';
    if (genus && looksLatin(next)) {
      const latin = titleOf(`${key} ${next}`);
      return { plants: [{ ...genus, latin, commonness: RARE }], wordCount: 2 };
    }
    const named = byCommonName().get(key) ?? (genus && [genus]);
    if (named) return { plants: named, wordCount };
  }
  return null;
}

/** Whether a word could name a species or variety: pronounceable, and with no other meaning here. */
export const looksLatin = (word: string): boolean =>
  /^[a-z]{3,}$/.test(word) &&
  !NOT_LATIN.test(word) &&
  !isPlantWord(word) &&
  !entriesByKey().has(word);

export function startsWithListedSpecies(text: string): boolean {
  const words = wordsOf(text);
  return words.some((_word, at) => species().has(words.slice(0, at + 1).join('')));
}

/** Every plant that a tidy name mentions or is made from. */
export const plantsIn = memoised((text): readonly Plant[] => {
  const words = wordsOf(text);
  const found: Plant[] = [];
  for (let at = 0; at < words.length;) {
    const mention = plantAt(words, at);
    found.push(...(mention?.plants ?? []));
    at += mention?.wordCount ?? 1;
  }
  for (const [pattern, name] of DERIVATIVES) {
    if (pattern.test(text)) found.push(...(byCommonName().get(name) ?? []));
  }
  return found;
});
