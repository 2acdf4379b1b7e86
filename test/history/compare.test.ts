import { candidatesOf, ingredientTable, recommend } from '@dewprint/core/history';
import { expect, test } from 'vitest';
import { CREAM, entryWith, linksOf, PROFILE, reportOf, scanOf } from './support.ts';

function compare(scans, { others = [], journal = [], first = {}, suspects = [], ...changes } = {}) {
  const profile = { ...PROFILE, avoidances: ['linalool'], ...changes };
  const products = scans.map((scan, at) =>
    at
      ? { scan, report: reportOf(scan), suspects: [] }
      : { scan, report: reportOf(scan, first), suspects },
  );
  const shopper = { profile, scans: [...scans, ...others], linksOf: linksOf({ journal }) };
  const candidates = candidatesOf(products, shopper);
  const { pick, verdict, reason } = recommend(candidates, profile);
  const sentence = `${verdict}: ${reason}.`;
  return { pick: pick?.scan.productName ?? null, sentence, ...ingredientTable(candidates) };
}

const top = (list = CREAM, options = {}) => scanOf('Top', list, { overall: 95, ...options });
const plain = (options = {}) => scanOf('Plain', 'Aqua, Squalane', { overall: 60, ...options });

test('the higher score wins, and the sentence says on what', () => {
  const first = { scores: { irritation: 90, acneFit: 80, marketing: 70, packaging: null } };
  expect(compare([top(), plain()], { first })).toMatchObject({
    pick: 'Top',
    sentence:
      'Top suits you better: it scores 95 against 60, and does better on irritation risk and acne fit.',
  });
});

const blamed = top();

test.each([
  ['contains Linalool, which you avoid', top('Aqua, Linalool'), {}],
  ['may contain linalool, which you avoid', top('Aqua, Parfum'), {}],
  ['was only partly read', top(CREAM, { read: 'partial' }), { avoidances: [] }],
  ['didn’t suit you before', top(CREAM, { shelf: 'unsuited' }), {}],
  [
    'is linked to 1 breakout in your journal',
    blamed,
    { journal: [entryWith([blamed], 'breakout')] },
  ],
  [
    'is linked to 1 reaction in your journal',
    top(),
    { others: [blamed], journal: [entryWith([blamed])] },
  ],
  ['contains Allantoin, which your journal suspects', top(), { suspects: ['Allantoin'] }],
  ['has a warning on its report', top(), { first: { alerts: ['It is banned.'] } }],
  ['lists other ingredients in a newer scan', top(), { others: [top(`${CREAM}, Linalool`)] }],
])('the higher score loses when it %s', (reason, scan, context) => {
  const { pick, sentence } = compare([scan, plain()], context);
  expect(pick).toBe('Plain');
  expect(sentence).toContain(`Top ${reason}.`);
});

test('a good day counts against nothing', () => {
  expect(compare([blamed, plain()], { journal: [entryWith([blamed], 'goodDay')] }).pick).toBe(
    'Top',
  );
});

test.each([
  ['Neither is a clear fit', [top('Aqua, Linalool'), plain({ overall: 39 })], {}],
  ['about equally', [top(), plain({ overall: 93 })], {}],
  ['your profile has changed', [top(), plain()], { skinType: 'oily' }],
])('it can pick none: %s', (words, scans, context) => {
  expect(compare(scans, context)).toMatchObject({
    pick: null,
    sentence: expect.stringContaining(words),
  });
});

test('of three, the one set aside is named, and namesakes get letters', () => {
  expect(compare([top('Urea, Linalool'), top(), plain()]).sentence).toBe(
    'Top (B) suits you best: it scores 95 against 60, while Top (A) contains Linalool, which you avoid.',
  );
});

test('a shared ingredient is not given one product’s strength', () => {
  const { shared } = compare([top('Retinol 0.3%'), scanOf('Strong', 'Retinol 1%')]);
  expect(shared).toMatchObject([{ name: 'Retinol' }]);
});

test('an ingredient is absent only from a list that was read in full and clearly', () => {
  const { shared, differing } = compare([
    top('Aqua, Niacinamide, Linalool'),
    scanOf('Misread', 'WATER, Nlaclnarnide'),
    scanOf('Half', 'Aqua/Water/Eau', { read: 'partial' }),
  ]);
  expect(shared).toMatchObject([{ name: 'Aqua' }]);
  expect(differing.slice(0, 2)).toMatchObject([
    { name: 'Linalool', avoided: true, presence: ['listed', 'absent', 'unknown'] },
    { name: 'Niacinamide', presence: ['listed', 'unknown', 'unknown'] },
  ]);
});
