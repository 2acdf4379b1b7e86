import {
  analyseJournal,
  describePattern,
  patternCaveats,
  patternTitle,
  whatWouldHelp,
} from '@dewprint/core/insights';
import { expect, it } from 'vitest';
import { HARD_SHAPES, ORDINARY_SHAPES } from '../bench/insights/diaryShapes.ts';
import { measurePatterns } from '../bench/insights/measurePatterns.ts';
import { ago, contextOf, logged, reversed, span } from './support.ts';

const USES = [86, 83, 78, 74, 71, 65, 62, 57, 51, 48, 44, 37, 34, 29, 22, 19, 13, 8];
const DAILY = { Cleanser: { ticked: span(89) } };
const dryOn = (ages: number[]) => ages.map((age) => logged(age, 'drySpell'));
const twoDaysOn = dryOn(USES.slice(0, 12).map((age) => age - 2));
const patternsOf = (...given: Parameters<typeof contextOf>) =>
  analyseJournal(contextOf(...given)).patterns;
const onWeekdays = (...weekdays: number[]) =>
  span(89).filter((age) => weekdays.includes(new Date(ago(age)).getUTCDay()));

function meanRates(shapes: typeof ORDINARY_SHAPES, runs: number) {
  const rows = shapes.map(([, shape], index) => measurePatterns(shape, runs, 1000 * index));
  const mean = (rate: string) => rows.reduce((sum, row) => sum + row[rate], 0) / rows.length;
  return { falsePatterns: mean('falsePatterns'), found: mean('found') };
}

it('meets both targets on simulated diaries', () => {
  const { falsePatterns, found } = meanRates(ORDINARY_SHAPES, 30);
  expect(falsePatterns).toBeLessThanOrEqual(0.03);
  expect(found).toBeGreaterThanOrEqual(0.85);
  expect(meanRates(HARD_SHAPES, 15).falsePatterns).toBeLessThanOrEqual(0.03);
});

it('gives the delay and plain counts, whatever the order of the records', () => {
  const context = contextOf({ ...DAILY, Peel: { ticked: USES } }, [...twoDaysOn, ...dryOn([1])]);
  const [pattern, ...others] = analyseJournal(context).patterns;
  expect(others).toEqual([]);
  expect(patternTitle(pattern)).toBe('Dry spells 2 days after use');
  expect(describePattern(pattern)).toBe(
    'A dry spell was logged on 12 of 18 days after it, against 1 of 70 without.',
  );
  expect(analyseJournal(reversed(context))).toEqual(analyseJournal(context));
});

it('finds a pattern in a routine of one step', () => {
  expect(patternsOf({ Peel: { ticked: USES } }, twoDaysOn)).toMatchObject([{ delay: 2 }]);
});

it('follows a product through every step that has held it', () => {
  const halves = { Peel: { ticked: USES.slice(0, 9) }, ' peel': { ticked: USES.slice(9) } };
  expect(patternsOf({ ...DAILY, ...halves }, twoDaysOn)).toMatchObject([
    { stepIds: ['Peel', ' peel'] },
  ]);
});

it('names both of two products that are always used together', () => {
  const [mask, peel] = patternsOf(
    { ...DAILY, Mask: { ticked: USES }, Peel: { ticked: USES } },
    twoDaysOn,
  );
  expect(patternCaveats(mask)).toContain('can’t be told apart from Peel');
  expect(peel.alike).toEqual(['Mask']);
});

it('drops a product that only shares some days with the trigger', () => {
  const things = { ...DAILY, Mask: { ticked: USES.slice(0, 7) }, Peel: { ticked: USES } };
  expect(patternsOf(things, twoDaysOn)).toMatchObject([{ name: 'Peel' }]);
});

it.each([
  ['one long flare during a short trial', span(50, 38), span(48, 37)],
  ['skin that was bad in the half of the diary when it was used', span(40), span(39)],
  ['bad weekends and a weekend product', onWeekdays(6, 0), onWeekdays(6, 0)],
  ['a treatment for the odd bad day', [70, 51, 33, 20, 9], [70, 51, 33, 20, 9]],
])('sees no pattern in %s', (_, ticked, badDays) => {
  expect(patternsOf({ ...DAILY, Mask: { ticked } }, dryOn(badDays))).toEqual([]);
});

it('sees no pattern where entries are made only on days with ticks', () => {
  expect(patternsOf({ Cleanser: { ticked: USES } }, dryOn(USES.slice(0, 12)))).toEqual([]);
});

it('says what would help', () => {
  const help = (things, journal) =>
    whatWouldHelp(analyseJournal(contextOf(things, journal))).join();
  expect(help({}, [])).toMatch(/0 days so far.*at least 4 of one kind/);
  expect(help(DAILY, twoDaysOn)).toMatch(/^Tick only.*no days to compare with\.$/);
  expect(help({ ...DAILY, Peel: { ticked: USES } }, dryOn(span(30, 22)))).toMatch(/stands out/);
});
