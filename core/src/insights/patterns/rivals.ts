import { mean, sum } from '../../lists/index.ts';
import { rateOf, type DiaryDay, type Use } from './diary.ts';
import type { FlareModel } from './flareModel.ts';

/** How much credit each other explanation starts with, where plain chance has 1. */
const CREDIT = { season: 0.12, weekend: 0.1, week: 0.02 };

const WEEK = [0, 1, 2, 3, 4, 5, 6];
/** Day number 0, 1 January 1970, was a Thursday. */
const WEEKEND = [2, 3];

const rateAround = (use: Use, day: number, reach: number): number =>
  rateOf(use.slice(Math.max(0, day - reach), day + reach + 1));

/** For any day, the rate of use on its day of the week. */
function weekdayRates(use: Use): (day: number) => number {
  const rates = WEEK.map((weekday) => rateOf(use.filter((_, day) => day % 7 === weekday)));
  return (day) => rates.at(day % 7) ?? 0;
}

/** The day of the week accounts for most of when it is used. */
export function keepsToWeekdays(use: Use): boolean {
  const rate = rateOf(use);
  const rateOn = weekdayRates(use);
  return mean(WEEK.map((day) => (rateOn(day) - rate) ** 2)) > (rate * (1 - rate)) / 2;
}

/** Where the ticks don't say, the product was used as often as in the weeks around. */
export const presenceOf = (use: Use): number[] =>
  use.map((used, day) => used ?? rateAround(use, day, 14));

/**
 * How likely the sightings are with no part for the product: by chance, or through something that
 * only keeps it company. That may be the weeks in which it was used (a season, a trend, a monthly
 * cycle), the weekend, or its part of the week.
 */
export function likelihoodOtherwise(
  model: FlareModel,
  days: readonly DiaryDay[],
  use: Use,
): number {
  const presence = presenceOf(use);
  const rateOn = weekdayRates(use);
  const season = presence.map((_, day) => rateAround(presence, day, 3));
  const weekend = days.map(({ number }) => Number(WEEKEND.includes(number % 7)));
  const week = days.map((_, day) => mean([day - 1, day, day, day + 1].map(rateOn)));
  return sum([
    model.byChance,
    CREDIT.season * model.given(season),
    CREDIT.weekend * model.given(weekend),
    CREDIT.week * model.given(week),
  ]);
}
