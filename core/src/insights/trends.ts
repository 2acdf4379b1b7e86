import { daysBetween, type Day } from '../calendar/index.ts';
import type { SkinContext } from '../context/index.ts';
import { groupBy, mean } from '../lists/index.ts';
import type { EntryKind } from '../records/index.ts';
import { adherenceOver, adherenceUpTo, type DayAdherence } from '../routine/index.ts';
import { compareText, countOf, listOf } from '../text/index.ts';
import { TROUBLE_KINDS, worstByDay, type Entry } from './entries.ts';
import { milestonesOf } from './spells.ts';
import { kindNoun } from './titles.ts';

/** A run of days. Each logged day counts once, as its most severe entry. */
export interface Period {
  from: Day;
  to: Day;
  days: number;
  daysByKind: Record<EntryKind, number>;
  loggedDays: number;
  /** The mean over its bad days; 0 without any. */
  severity: number;
  /** In percent; null when no step was scheduled. */
  adherence: number | null;
}

export interface Trend extends Period {
  /** Oldest first, of equal length give or take a day. */
  bars: Period[];
  /** `place` runs from 0 at the start of the range to 1 at its end. */
  starts: { date: Day; place: number; names: string[] }[];
  sentence: string;
  /** Sets the second half against the first, where both have enough logged days. */
  direction: string | null;
}

export const TREND_RANGES = {
  month: { days: 30, bars: 30 },
  quarter: { days: 90, bars: 13 },
  year: { days: 365, bars: 12 },
};

export type TrendRange = keyof typeof TREND_RANGES;

const LEAST_DAYS_TO_COMPARE = 5;
const NOTABLE_SHIFT = 0.2;

function periodOf(days: DayAdherence[], worst: ReadonlyMap<Day, Entry>): Period {
  const entries = days.flatMap(({ day }) => worst.get(day) ?? []);
  const daysByKind = { goodDay: 0, reaction: 0, breakout: 0, drySpell: 0 };
  for (const { kind } of entries) daysByKind[kind] += 1;
  return {
    from: days[0]?.day ?? '',
    to: days.at(-1)?.day ?? '',
    days: days.length,
    daysByKind,
    loggedDays: entries.length,
    severity: mean(entries.flatMap(({ severity }) => severity ?? [])),
    adherence: adherenceOver(days).percent,
  };
}

function split<Item>(items: readonly Item[], count: number): Item[][] {
  const edge = (index: number) => Math.round((index * items.length) / count);
  return Array.from({ length: count }, (_, index) => items.slice(edge(index), edge(index + 1)));
}

function describeCounts({ days, loggedDays, daysByKind }: Period): string {
  if (!loggedDays) return `You logged nothing in the last ${days} days.`;
  const good = daysByKind.goodDay ? [countOf(daysByKind.goodDay, 'good day')] : [];
  const bad = TROUBLE_KINDS.filter((kind) => daysByKind[kind]).map(
    (kind) => `${daysByKind[kind]} with a ${kindNoun(kind)}`,
  );
  return `You logged ${loggedDays} of the last ${days} days: ${listOf([...good, ...bad])}.`;
}

function describeDirection([earlier, later]: Period[]): string | null {
  if (!earlier || !later) return null;
  if (Math.min(earlier.loggedDays, later.loggedDays) < LEAST_DAYS_TO_COMPARE) return null;
  const badDays = ({ loggedDays, daysByKind }: Period) => loggedDays - daysByKind.goodDay;
  if (!badDays(earlier) && !badDays(later)) return null;
  const shift = badDays(later) / later.loggedDays - badDays(earlier) / earlier.loggedDays;
  const direction = shift > 0 ? 'more common' : 'less common';
  const verdict = Math.abs(shift) < NOTABLE_SHIFT ? 'about as common' : direction;
  return `Bad days were ${verdict} in the second half: ${badDays(later)} of ${later.loggedDays} logged days, against ${badDays(earlier)} of ${earlier.loggedDays} in the first.`;
}

export function trendOf(context: SkinContext, range: TrendRange): Trend {
  const { steps, checks, journal, today } = context;
  const { days } = adherenceUpTo(steps, checks, today, TREND_RANGES[range].days);
  const worst = worstByDay(journal);
  const inParts = (count: number) => split(days, count).map((part) => periodOf(part, worst));
  const whole = periodOf(days, worst);

  const started = milestonesOf(context)
    .filter(({ change, date }) => change !== 'Stopped' && date >= whole.from)
    .sort((a, b) => compareText(a.date, b.date));
  return {
    ...whole,
    bars: inParts(TREND_RANGES[range].bars),
    starts: [...groupBy(started, ({ date }) => date)].map(([date, products]) => ({
      date,
      place: (daysBetween(whole.from, date) + 0.5) / days.length,
      names: products.map(({ name }) => name),
    })),
    sentence: describeCounts(whole),
    direction: describeDirection(inParts(2)),
  };
}
