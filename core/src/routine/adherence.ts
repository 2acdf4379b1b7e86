import { daysUpTo, type Day } from '../calendar/index.ts';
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
  const scheduled = days.reduce((sum, day) => sum + day.scheduled, 0);
  const done = days.reduce((sum, day) => sum + day.done, 0);
  return {
    days,
    scheduled,
    done,
    percent: scheduled ? Math.round((100 * done) / scheduled) : null,
  };
}
