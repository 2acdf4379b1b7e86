import { addDays, dayNumber } from '../../calendar/index.ts';
import type { SkinContext } from '../../context/index.ts';
import { groupBy, mean, shareOf } from '../../lists/index.ts';
import type { EntryKind } from '../../records/index.ts';
import type { TroubleKind } from '../entries.ts';
import { routineUseOf, type Usage } from '../usage.ts';

const PATTERN_DAYS = 180;

export interface DiaryDay {
  number: number;
  hasTicks: boolean;
  kinds: readonly EntryKind[];
  /** Part of a week or more in which nothing was ticked or logged. */
  isAway: boolean;
}

/** What a day shows of one kind of trouble. */
export interface Sighting {
  isLogged: boolean;
  /** Where it is not logged, from 0 (it would have been) to 1 (the day says nothing). */
  doubt: number;
  /** The day belongs in the counts that are shown. */
  isCounted: boolean;
}

/** Whether a product was used on each day: 1, 0, or null where the ticks don't say. */
export type Use = readonly (number | null)[];

const DAYS_AWAY = 7;
/** The chance that trouble is left out of a day with no entry, a good day, or another kind's day. */
const OVERLOOKED = { unlogged: 0.12, goodDay: 0.02, otherKind: 0.2 };
export const UNSEEN: Sighting = { isLogged: false, doubt: 1, isCounted: false };

/** Each day of the last six months, from the first to the last with a tick or an entry. */
export function readDiary(context: SkinContext): DiaryDay[] {
  const { journal, today } = context;
  const { tickedDays } = routineUseOf(context);
  const before = addDays(today, -PATTERN_DAYS);
  const recent = journal.filter(({ date }) => date > before && date <= today);
  const entriesByDay = groupBy(recent, ({ date }) => dayNumber(date));
  const isActive = (number: number) => tickedDays.has(number) || entriesByDay.has(number);

  const days: DiaryDay[] = [];
  const first = dayNumber(before) + 1;
  for (let number = first; number < first + PATTERN_DAYS; number++) {
    if (!isActive(number)) continue;
    const silence = number - (days.at(-1)?.number ?? number) - 1;
    for (let back = silence; back > 0; back--) {
      days.push({
        number: number - back,
        hasTicks: false,
        kinds: [],
        isAway: silence >= DAYS_AWAY,
      });
    }
    const kinds = entriesByDay.get(number)?.map(({ kind }) => kind) ?? [];
    days.push({ number, hasTicks: tickedDays.has(number), kinds, isAway: false });
  }
  return days;
}

/**
 * An unlogged day is not a good day. It says little of someone who usually logs good days, and
 * nothing of someone who logs only when they tick, and did not tick.
 */
export function sightingsOf(days: readonly DiaryDay[], kind: TroubleKind): Sighting[] {
  const hasEntry = ({ kinds }: DiaryDay) => kinds.length > 0;
  const ticked = days.filter(({ hasTicks }) => hasTicks);
  const unticked = days.filter(({ hasTicks, isAway }) => !hasTicks && !isAway);
  const untroubled = ticked.filter(({ kinds }) => kinds.every((other) => other === 'goodDay'));
  const skipsGoodDays = 1 - shareOf(untroubled, hasEntry);
  const logsUnticked = Math.min(1, shareOf(unticked, hasEntry) / shareOf(ticked, hasEntry) || 0);

  return days.map(({ kinds, hasTicks, isAway }) => {
    if (isAway) return UNSEEN;
    if (kinds.length) {
      const doubt = kinds.includes('goodDay') ? OVERLOOKED.goodDay : OVERLOOKED.otherKind;
      return { isLogged: kinds.includes(kind), doubt, isCounted: true };
    }
    const attention = hasTicks ? 1 : logsUnticked;
    const skipsTrouble = 1 - attention * (1 - OVERLOOKED.unlogged);
    const doubt = Math.min(1, skipsTrouble / skipsGoodDays);
    return { isLogged: false, doubt, isCounted: attention >= 0.5 };
  });
}

/** For someone who ticks most days, a day with no tick is a day not recorded, not one without. */
export function usesOf(days: readonly DiaryDay[], usage: Usage): Use {
  const afterTicks = days.filter((_, index) => days[index - 1]?.hasTicks);
  const ticksDaily = shareOf(afterTicks, ({ hasTicks }) => hasTicks) >= 0.5;
  const used = new Set(usage.days.slice(-PATTERN_DAYS));
  return days.map(({ number, hasTicks, isAway }) =>
    isAway || (ticksDaily && !hasTicks) ? null : Number(used.has(number)),
  );
}

export const daysWith = (days: readonly DiaryDay[], kind: TroubleKind): number =>
  days.filter(({ kinds }) => kinds.includes(kind)).length;

export const rateOf = (use: Use): number => mean(use.filter((day) => day !== null));

/** Lines each day up with the use `delay` days before it. */
export const delayed = (use: Use, delay: number): Use =>
  use.map((_, index) => use[index - delay] ?? null);
