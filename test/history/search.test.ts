import { checkAvoidances, matchTag, suggestTags } from '@dewprint/core/avoidance';
import { ScanIndex, screenScan, searchScans, withDoubts } from '@dewprint/core/history';
import { catalogue } from '@dewprint/core/ingredients';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { failedScan, namesByGroup, scanOf } from './support.ts';

const SCANS = [
  scanOf('L’Orée Crème Réparatrice', 'Aqua, Cetyl Alcohol, Parfum'),
  scanOf('Søren Glow Drops', 'Water, Ascorbyl Glucoside, Alcohol Denat.', { category: 'serum' }),
  scanOf('Sun-Screen SPF50', 'Aqua, Zinc Oxide, Sodium Hyaluronate', { note: 'From the airport' }),
  scanOf('Retinol Night Oil', 'Squalane, Retinol, Linalool'),
  scanOf('수분크림', 'Aqua, Niacinamide', { read: 'partial' }),
  failedScan(),
];
const [CREME, DROPS, SUNSCREEN, OIL, PARTIAL] = SCANS.map(({ productName }) => productName);

const search = (query) => searchScans(new ScanIndex(), SCANS, query);
const found = (query) => namesByGroup(search(query).groups);
function searchFully(query) {
  const doubtful = SCANS.map((scan) => screenScan(scan, [query])).filter((hit) => hit?.doubt);
  return withDoubts(search(query).groups, doubtful);
}

test.each([
  ['loree', CREME],
  ["  L'ORÉE  creme ", CREME],
  ['reparatrice cr', CREME],
  ['soren', DROPS],
  ['sorenglow', DROPS],
  ['spf 50', SUNSCREEN],
  ['sunscreen', SUNSCREEN],
  ['크림', PARTIAL],
])('“%s” finds a name whatever its case, accents and spacing', (query, name) => {
  expect(found(query)['In the name']).toEqual([name]);
});

test.each([
  'reparatirce',
  'reparatrce',
  'repparatrice',
  'teparatrice',
  'repra',
  'cremereparatrice',
])('“%s” finds a name despite the typo', (query) =>
  expect(found(query)).toEqual({ 'Similar names': [CREME] }),
);

test('a number and a short word get no benefit of the doubt', () => {
  expect(found('sun-screen spf30')['Similar names']).toBeUndefined();
  expect(found('sin')).toEqual({});
});

test.each([
  ['vitamin c', DROPS, 'Lists Ascorbyl Glucoside'],
  ['HA', SUNSCREEN, 'Lists Sodium Hyaluronate'],
  ['fragrance', CREME, 'Lists Parfum'],
  ['niacinamde', PARTIAL, 'Lists Niacinamide'],
  ['squal', OIL, 'Lists Squalane'],
  ['retinol', OIL, 'Lists Retinol'],
  ['airport', SUNSCREEN, '“From the airport”'],
])('“%s” says why its first row matched', (query, productName, why) => {
  expect(search(query).groups[0].hits[0]).toMatchObject({ scan: { productName }, why });
});

test('a category is found by its title', () => {
  expect(found('serums')).toEqual({ 'In this category': [DROPS] });
});

test('an ingredient that only shares the letters is set apart', () => {
  expect(found('alcohol')).toEqual({
    'In the ingredients': [DROPS],
    'Other ingredients with these letters': [CREME],
  });
  expect(found('mi')).toEqual({});
});

test('Parfum and a partial read are listed as unable to rule an ingredient out', () => {
  expect(search('linalool').namesIngredient).toBe(true);
  expect(namesByGroup(searchFully('linalool'))).toEqual({
    'In the ingredients': [OIL],
    'Can’t rule out': [CREME, PARTIAL],
  });
});

test('a search leaves out only what the same avoidance would clear', () => {
  for (const tag of ['fragrance', 'limonene', 'retinoids', 'alcohol', 'parabens', 'water']) {
    const shown = searchFully(tag).flatMap(({ hits }) => hits.map(({ scan }) => scan));
    const flagged = SCANS.filter(
      ({ summary }) =>
        summary && checkAvoidances(summary.ingredients, [tag], summary.read).state !== 'none',
    );
    expect(new Set(shown)).toEqual(new Set(flagged));
  }
});

test('the index misses nothing that avoidance matching flags', () => {
  const names = catalogue().flatMap(({ inci, synonyms }, at) =>
    at % 3 ? [] : [inci, ...synonyms.slice(0, 1)],
  );
  const scans = [...names, 'Parfum (Linalool)', 'Shea Butter*', 'Xyzzyparaben'].map((name) =>
    scanOf('.', name),
  );
  const index = new ScanIndex();
  const indexed = scans.map((scan) => index.add(scan));
  const tags = [...'abcdefghilmnopstvwz']
    .flatMap((letter) => suggestTags(letter, 4))
    .map(({ tag }) => tag);
  for (const tag of [
    ...tags,
    'lavender oil',
    'citrus',
    'linalol',
    'peg-',
    'nuts & parabens',
    'comedogenic',
    'yl alc',
  ]) {
    const match = matchTag(tag);
    const flagged = scans.filter(({ summary }) => summary.ingredients.some(match));
    expect(indexed.filter(index.ingredientFinder(tag)), tag).toHaveLength(flagged.length);
  }
});

test('any text can be searched for, and lists a scan once at most', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
      const ids = search(query).groups.flatMap(({ hits }) => hits.map(({ scan }) => scan.id));
      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 6, numRuns: 100 },
  );
});

test('other products with an ingredient are found under any of its names', () => {
  expect(new ScanIndex().listing('AQUA (WATER)', SCANS)).toHaveLength(4);
  expect(new ScanIndex().listing('Retinal', SCANS)).toEqual([]);
});
