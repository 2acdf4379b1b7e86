import { milestonesOf, whatChanged } from '@dewprint/core/insights';
import { expect, it } from 'vitest';
import { ago, contextOf, logged, reactionTo, span } from './support.ts';

const OLD = { Cream: { list: 'Aqua, Glycerin, Parfum', ticked: span(200) } };

const milestonesFor = (serum) =>
  milestonesOf(contextOf({ ...OLD, Serum: serum }))
    .filter(({ name }) => name === 'Serum')
    .map(({ change, date }) => [change, date]);

it('marks starts, stops and returns from the routine and its ticks', () => {
  expect(
    milestonesFor({ added: 150, ticked: [...span(120, 90), ...span(9, 4)], removed: 4 }),
  ).toEqual([
    ['Started', ago(120)],
    ['Stopped', ago(90)],
    ['Resumed', ago(9)],
    ['Stopped', ago(4)],
  ]);
  expect(milestonesFor({ added: 5 })).toEqual([['Started', ago(5)]]);
  expect(milestonesFor({ added: 5, removed: 5 })).toEqual([]);
});

it('takes neither a break from the app nor a change of step for a stop', () => {
  const things = {
    Serum: { ticked: [...span(100, 80), ...span(20, 10)], removed: 9 },
    serum: { ticked: span(9) },
  };
  expect(milestonesOf(contextOf(things))).toMatchObject([{ change: 'Started', date: ago(100) }]);
});

it('looks back eight weeks from a breakout, and four from anything else', () => {
  const context = contextOf({
    ...OLD,
    Retinol: { list: 'Aqua, Retinol 0.3%, Parfum', ticked: span(50) },
    Balm: { list: 'Isopropyl Myristate, Lanolin, Parfum', ticked: span(10) },
    Later: { list: 'Aqua, Geraniol', ticked: span(1) },
  });
  expect(whatChanged(context, logged(2, 'reaction'))).toMatchObject([
    {
      name: 'Balm',
      how: 'started',
      daysBefore: 8,
      newIngredients: [{ reason: 'Known allergen', names: ['Lanolin'] }],
    },
  ]);
  expect(whatChanged(context, logged(2, 'breakout'))).toMatchObject([
    { mayPurge: false, newIngredients: [{ names: ['Isopropyl Myristate'] }, {}] },
    { mayPurge: true, newIngredients: [{ reason: 'Retinoid', names: ['Retinol'] }] },
  ]);
});

it('finds nothing new in a resumed product', () => {
  const Balm = { list: 'Lanolin', ticked: [...span(120, 90), ...span(3)] };
  expect(whatChanged(contextOf({ ...OLD, Balm }), logged(0, 'reaction'))).toMatchObject([
    { how: 'resumed', daysBefore: 3, newIngredients: [] },
  ]);
});

it('is of use on a first entry, with no routine', () => {
  const entry = reactionTo(0, 'Sample');
  expect(
    whatChanged(contextOf({ Sample: { list: 'Aqua, Citral' } }, [entry]), entry),
  ).toMatchObject([{ how: 'tried', newIngredients: [{ names: ['Citral'] }] }]);
});

it.each([
  ['Tretinoin 0.025%', undefined, true],
  ['Hyaluronic acid serum', undefined, false],
  ['Toner', 'Aqua, Glycolic Acid', true],
  ['Lotion', 'Aqua, Retinyl Palmitate, Citric Acid', false],
  ['Lotion', `${'Glycerin, '.repeat(15)}Lactic Acid`, false],
])('judges whether %s (%s) may purge', (name, list, mayPurge) => {
  const context = contextOf({ ...OLD, [name]: { list, added: 12 } });
  expect(whatChanged(context, logged(0, 'breakout'))).toMatchObject([{ mayPurge }]);
});
