import { describeRescan, findRescans, notableRescans } from '@dewprint/core/history';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CREAM, scanOf } from './support.ts';

const NAME = 'Stillwater Barrier Cream';
const REFORMULATED = `${CREAM.replace('Petrolatum', 'Butyrospermum Parkii Butter')}, Parfum`;

function rescan(list, { names = [NAME, NAME], ...options } = {}) {
  const older = scanOf(names[0], CREAM, { photoCount: options.photoCount ?? 1 });
  const newer = scanOf(names[1], list, options);
  return findRescans(newer, [older, newer])[0];
}

test('a changed formula shows what came and went, and what of it is avoided', () => {
  expect(describeRescan(rescan(REFORMULATED), ['fragrance'])).toMatchObject({
    title: 'The formula has changed',
    changes: [
      { label: 'Added', names: ['Butyrospermum Parkii Butter', 'Parfum'] },
      { label: 'Removed', names: ['Petrolatum'] },
    ],
    warning: 'The newer list has Parfum, which you avoid.',
  });
});

test('a product is known again by a name in capitals with a misread letter', () => {
  const names = [NAME, 'STILLWATER BARRIER CREAN'];
  expect(rescan(REFORMULATED, { names }).finding).toBe('changed');
});

test.each([
  ['capitals and synonyms', CREAM.replace('Aqua', 'Water').toUpperCase()],
  ['another order', CREAM.split(', ').reverse().join(', ')],
  ['misread letters', CREAM.replace('Dimethicone', 'Dlmethicorie')],
])('%s leave the formula the same', (_, list) => expect(rescan(list).finding).toBe('same'));

test.each([
  ['one real name read as another', CREAM.replace('Ceramide NP', 'Ceramide AP')],
  ['a lost comma', CREAM.replace('Allantoin, Carbomer', 'Allantoin Carbomer')],
  ['a stray comma', CREAM.replace('Cetearyl Alcohol', 'Cetearyl, Alcohol')],
  ['a garbled name', CREAM.replace('Cholesterol', 'Gh0iexxcnal')],
  ['a skipped line', CREAM.replace('Cholesterol, Sodium Hyaluronate, ', '')],
  ['a batch code', `${CREAM}, 36M41N`],
])('%s is neither a reformulation nor proof of the same formula', (_, list) => {
  expect(rescan(list).finding).toBe('unclear');
});

test('no misreading of a few letters is a reformulation', () => {
  const slip = fc.tuple(
    fc.nat(CREAM.length - 1),
    fc.constantFrom('', ' ', ', ', 'l', '0', 'rn', 'a'),
  );
  fc.assert(
    fc.property(fc.array(slip, { minLength: 1, maxLength: 3 }), (slips) => {
      const list = slips.reduce(
        (text, [at, put]) => text.slice(0, at) + put + text.slice(at + 1),
        CREAM,
      );
      expect(rescan(list)?.finding).not.toBe('changed');
    }),
    { seed: 6, numRuns: 300 },
  );
});

test('one added name is a new formula between typed lists, and is shown between photos', () => {
  expect(rescan(`${CREAM}, Parfum`, { photoCount: 0 }).finding).toBe('changed');
  expect(describeRescan(rescan(`${CREAM}, Parfum`), ['fragrance'])).toMatchObject({
    title: 'You have scanned this before',
    changes: [{ label: 'Only in the newer scan', names: ['Parfum'] }],
    warning: 'The newer list has Parfum, which you avoid.',
  });
});

test.each([CREAM, REFORMULATED, 'Aqua, Glycerin, Cetearyl Alcohol'])(
  'a partial read says nothing of the formula (%#)',
  (list) => {
    expect(rescan(list, { read: 'partial' })).toMatchObject({
      finding: 'partial',
      added: [],
      removed: [],
    });
  },
);

test.each([
  ['Moisturiser', 'Moisturiser'],
  ['Moisturiser with Niacinamide', 'Moisturiser with Niacinamide'],
  ['Stillwater Cream SPF 30', 'Stillwater Cream SPF 50'],
  ['Stillwater Retinol Cream', 'Stillwater Retinal Cream'],
  ['Stillwater AM Cream', 'Stillwater PM Cream'],
])('“%s” and “%s” are not one product with two formulas', (...names) => {
  expect(rescan(REFORMULATED, { names })).toMatchObject({ finding: 'unclear', sameProduct: false });
  expect(rescan(CREAM, { names })).toMatchObject({ finding: 'same', sameProduct: true });
});

test('a shared name alone, or a shared start alone, is not a rescan', () => {
  expect(rescan('Aqua, Glycerin, Squalane, Urea, Lactic Acid, Sodium Benzoate')).toBeUndefined();
  expect(rescan('Aqua, Glycerin', { read: 'partial', names: [NAME, 'Serum'] })).toBeUndefined();
});

test('an old report points to the newer formula, past a partial read of it', () => {
  const scans = [
    scanOf(NAME),
    scanOf(NAME, REFORMULATED),
    scanOf(NAME, CREAM, { read: 'partial' }),
  ];
  expect(notableRescans(findRescans(scans[0], scans))).toMatchObject([
    { other: scans[1], isNewer: true, finding: 'changed' },
  ]);
});
