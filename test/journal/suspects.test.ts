import {
  analyseJournal,
  describeAlike,
  describeSuspect,
  findSuspects,
} from '@dewprint/core/insights';
import { expect, it } from 'vitest';
import { contextOf, logged, reactionTo, reversed, span } from './support.ts';

const SHELF = {
  Wash: { list: 'Aqua, Glycerin, Limonene, LINALOOL*, Phenoxyethanol' },
  Cream: { list: 'Water, Glycerin, Lanolin, Linalool, Phenoxyethanol' },
  Oil: { list: 'Squalane, Glycerin, linalool, Phenoxyethanol' },
  Innocent: { list: 'Aqua, Glycerin, Methylisothiazolinone, Phenoxyethanol' },
  Daily: { list: 'Aqua, Glycerin, Retinol, Phenoxyethanol', ticked: span(30) },
};
const blaming = (...names: string[]) => names.map((name, index) => reactionTo(200 * index, name));
const namesOf = (...given: Parameters<typeof contextOf>) =>
  findSuspects(contextOf(...given)).map(({ name }) => name);

it('finds the shared allergen across years, spellings and a wrong blame', () => {
  const context = contextOf(SHELF, blaming('Wash', 'Cream', 'Oil', 'Innocent'));
  const [first, ...others] = findSuspects(context);
  expect(first).toMatchObject({ name: 'Linalool', lead: 'strong', alike: [] });
  expect(describeSuspect(first)).toBe(
    'In 3 of 4 products linked to reactions, and in none used without one.',
  );
  expect(others).toEqual([]);
  expect(findSuspects(reversed(context))).toEqual([first]);
});

it('has only weak leads after one reaction, however often it is logged or scanned', () => {
  const flare = [...span(9).map((age) => reactionTo(age, 'Wash')), reactionTo(20, 'Rescan')];
  const suspects = findSuspects(contextOf({ ...SHELF, Rescan: SHELF.Wash }, flare));
  expect(suspects.map(({ name }) => name).sort()).toEqual(['Limonene', 'Linalool']);
  expect(suspects).toMatchObject([{ lead: 'weak', blamedCount: 1 }, { lead: 'weak' }]);
  expect(describeAlike(suspects[0])).toContain(`Can’t be told apart from ${suspects[1].name}`);
});

it('prefers an allergen to a bland ingredient, and a rare one to a common one', () => {
  const list = 'Aqua, Butylene Glycol, Ectoin, Geraniol';
  const things = { A: { list }, B: { list: `${list}, Silica` }, C: { list: `${list}, Mica` } };
  expect(namesOf(things, blaming('A', 'B', 'C')).at(-1)).toBe('Butylene Glycol');
  expect(namesOf(things, blaming('A'))[0]).toBe('Geraniol');
});

it('clears an ingredient by use, not by a scan or a step that was never ticked', () => {
  const withBalm = (use) =>
    namesOf({ ...SHELF, Balm: { list: 'Petrolatum, Linalool', ...use } }, blaming('Wash'));
  expect(withBalm({ ticked: span(30) })).toEqual(['Limonene']);
  expect(withBalm({ added: 30 })).toContain('Linalool');
});

it('finds a second allergy beside a better documented one', () => {
  const fillers = [
    'Silica',
    'Mica',
    'Carbomer',
    'Squalane',
    'Betaine',
    'Allantoin',
    'Urea',
    'Talc',
  ];
  const things = Object.fromEntries(
    fillers.map((name, index) => [
      name,
      { list: `${name}, ${index < 6 ? 'Geraniol' : 'Lanolin'}` },
    ]),
  );
  expect(namesOf(things, blaming(...fillers))).toEqual(['Geraniol', 'Lanolin']);
});

it('suspects a name that it does not recognise', () => {
  const things = { A: { list: 'Aqua, Zorbexyl 2%' }, B: { list: 'Glycerin, Zorbexyl' } };
  expect(namesOf(things, blaming('A', 'B'))).toEqual(['Zorbexyl']);
});

it('takes only reactions as blame', () => {
  const linked = ['breakout', 'goodDay'].map((kind) => logged(1, kind, { scanIds: ['Wash'] }));
  expect(namesOf(SHELF, linked)).toEqual([]);
});

it('calls tolerated only what was used for a week with no linked reaction', () => {
  const things = {
    ...SHELF,
    Wash: { ...SHELF.Wash, ticked: span(30) },
    Cream: { ...SHELF.Cream, ticked: span(2) },
  };
  const { tolerated } = analyseJournal(contextOf(things, blaming('Wash')));
  expect(tolerated.products).toEqual([{ scanId: 'Daily', daysUsed: 31 }]);
  expect(tolerated.ingredients).toEqual(['Retinol', 'Aqua', 'Glycerin', 'Phenoxyethanol']);
});
