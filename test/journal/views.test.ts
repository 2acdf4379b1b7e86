import {
  filterEntries,
  gatherSummary,
  NO_FILTER,
  summaryCsv,
  summaryText,
  timelineOf,
  trendOf,
} from '@dewprint/core/insights';
import { describe, expect, it } from 'vitest';
import { ago, contextOf, logged, reactionTo, span, TODAY } from './support.ts';

describe('trends', () => {
  const journal = [
    ...span(29, 24).map((age) => logged(age, 'breakout', { severity: 3 })),
    logged(24, 'goodDay'),
    ...span(4).map((age) => logged(age, 'goodDay')),
    logged(30, 'reaction', { severity: 5 }),
  ];
  const context = contextOf({ Serum: { ticked: span(9, 5) } }, journal);

  it('count a day once, as its worst entry, and an unlogged day not at all', () => {
    const trend = trendOf(context, 'month');
    expect(trend).toMatchObject({ loggedDays: 11, severity: 3, adherence: 50 });
    expect(trend.bars[10]).toMatchObject({ loggedDays: 0, adherence: null });
    expect(trend.starts).toEqual([{ date: ago(9), place: 20.5 / 30, names: ['Serum'] }]);
    expect(trend.sentence).toBe(
      'You logged 11 of the last 30 days: 5 good days and 6 with a breakout.',
    );
    expect(trend.direction).toBe(
      'Bad days were less common in the second half: 0 of 5 logged days, against 6 of 6 in the first.',
    );
  });

  it.each([
    ['quarter', 90],
    ['year', 365],
  ])('share the days of a %s among their bars', (range, days) => {
    const { bars } = trendOf(context, range);
    const total = (part: string) => bars.reduce((sum, bar) => sum + bar[part], 0);
    expect([total('days'), total('loggedDays'), bars.at(-1).to]).toEqual([days, 12, TODAY]);
  });

  it('claim no improvement when the logging simply stopped', () => {
    expect(trendOf(contextOf({}, journal.slice(0, 6)), 'month').direction).toBeNull();
  });
});

describe('the timeline', () => {
  const entries = [
    logged(2, 'reaction', { note: 'Didn’t like it', scanIds: ['a'], areas: ['neck'] }),
    logged(0, 'breakout', { formerProducts: ['Old Gel'], factors: ['sleep'] }),
  ];

  it.each([
    [{ query: ' CREME  didnt' }, ['reaction']],
    [{ query: 'neck' }, ['reaction']],
    [{ query: 'old gel, sleep' }, ['breakout']],
    [{ kinds: ['breakout'] }, ['breakout']],
    [{ scanIds: ['a'] }, ['reaction']],
    [{ scanIds: ['a'], kinds: ['breakout'] }, []],
  ])('filters by %j', (filter, kinds) => {
    const found = filterEntries(entries, { ...NO_FILTER, ...filter }, new Map([['a', 'Crème']]));
    expect(found.map(({ kind }) => kind)).toEqual(kinds);
  });

  it('runs newest first, with the products of one day on one line', () => {
    const starts = ['A', 'B'].map((name) => ({ change: 'Started', date: ago(2), name }));
    expect(timelineOf(entries, starts)).toMatchObject([
      { date: TODAY },
      { entry: { kind: 'breakout' } },
      { date: ago(2) },
      { entry: { kind: 'reaction' } },
      { change: 'Started', names: ['A', 'B'] },
    ]);
  });
});

describe('the summary', () => {
  const context = contextOf(
    {
      Cream: { list: 'Aqua, Squalane', ticked: span(60) },
      Finished: { list: 'Aqua, Urea', ticked: span(60, 50), removed: 49 },
      '=Sample': { list: 'Aqua, Citral' },
      Soap: { added: 10, removed: 5 },
    },
    [
      { ...reactionTo(3, '=Sample'), note: '=1+1\n"sore"', symptoms: ['itching'] },
      logged(40, 'breakout', { note: 'Private' }),
    ],
  );
  context.products[0].read = 'partial';
  const summary = gatherSummary(context, ago(29), TODAY);

  it('gives products with dates and lists, entries and suspects as text', () => {
    const text = summaryText(summary);
    expect(text).toContain(
      '• Cream, from 30 Jan 2027 and still in use\n  Ticked on 30 days in this period\n  Ingredients: Aqua, Squalane (partly read',
    );
    expect(text).toMatch(/Soap, from 21 Mar 2027 to 26 Mar 2027\n.*\n {2}Ingredients: Not scanned/);
    expect(text).toContain('• 28 Mar 2027: Reaction (mild, 2 of 5)\n  Symptoms: Itching');
    expect(text).toContain('• Citral\n  Weak lead.');
    expect(text).not.toMatch(/Private|Finished/);
  });

  it('keeps notes and names from running as formulas in the CSV', () => {
    const csv = summaryCsv(summary);
    expect(csv).toContain(`Reaction,${ago(3)},,2,Symptoms: Itching,"'=Sample","'=1+1\n""sore""",`);
    expect(csv).toMatch(/Product,"'=Sample",.*"Aqua, Citral"/);
  });
});
