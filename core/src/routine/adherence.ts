import { daysUpTo, type Day } from '../calendar/index.ts';
import { sumOf } from '../lists/index.ts';
import type { StepCheck } from '../records/index.ts';
import { isScheduled, type Step } from './schedule.ts';

export const ADHERENCE_DAYS = 7;

type Check = Omit<StepCheck, 'updatedAt'>;

export interface DayAdherence {
  day: Day;
  scheduled: number;
  done: number;
}

export interface Adherence {
  /** Oldest first. */
  days: DayAdherence[];
  scheduled: number;
  done: number;
  /** Null when no step was scheduled. */
  percent: number | null;
}

export function adherenceOver(days: DayAdherence[]): Adherence {
  const scheduled = sumOf(days, (day) => day.scheduled);
  const done = sumOf(days, (day) => day.done);
  const percent = scheduled ? Math.round((100 * done) / scheduled) : null;
  return { days, scheduled, done, percent };
}

/** Ticked steps against scheduled ones, over the days that end with `last`. */
export function adherenceUpTo(
  steps: readonly Step[],
  checks: readonly Check[],
  last: Day,
  dayCount = ADHERENCE_DAYS,
): Adherence {
  const tickedByDay = new Map(daysUpTo(last, dayCount).map((day) => [day, new Set<string>()]));
  for (const { stepId, date, done } of checks) {
    if (done) tickedByDay.get(date)?.add(stepId);
  }

  const days = [...tickedByDay].map(([day, ticked]) => {
    const due = steps.filter((step) => isScheduled(step, day));
    return { day, scheduled: due.length, done: due.filter(({ id }) => ticked.has(id)).length };
  });
  return adherenceOver(days);
}
