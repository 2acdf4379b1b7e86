import { sum } from '../../lists/index.ts';
import { TROUBLE_KINDS, type TroubleKind } from '../entries.ts';
import { daysWith, rateOf, type DiaryDay, type Use } from './diary.ts';

// Set by simulation, to keep false patterns under 3% of diaries: see `npm run bench:insights`.
const BASE_ODDS = 8;
const ODDS_PER_PRODUCT = 4.2;
/** For two kinds of trouble together, in a day. */
const USUAL = { onsets: 0.09, badDays: 0.27 };

const onsetsOf = (days: readonly DiaryDay[], kind: TroubleKind): number =>
  days.filter(({ kinds }, day) => kinds.includes(kind) && !days[day - 1]?.kinds.includes(kind))
    .length;

/**
 * Each product is another chance of a fluke, unless it is seldom skipped. Flukes also come more
 * easily to restless skin, which is judged on the other kinds so that a real trigger adds nothing.
 */
export function oddsNeeded(
  days: readonly DiaryDay[],
  products: readonly { use: Use }[],
  kind: TroubleKind,
): number {
  const chances = sum(products.map(({ use }) => Math.min(1, 2 * (1 - rateOf(use)))));
  const otherKinds = TROUBLE_KINDS.filter((other) => other !== kind);
  const daily = (count: typeof daysWith) =>
    sum(otherKinds.map((other) => count(days, other))) / days.length;
  const restlessness = Math.max(1, daily(onsetsOf) / USUAL.onsets, daily(daysWith) / USUAL.badDays);
  return restlessness * (BASE_ODDS + ODDS_PER_PRODUCT * chances);
}
