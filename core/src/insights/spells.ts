import { dayFromNumber, dayNumber, type Day } from '../calendar/index.ts';
import type { SkinContext } from '../context/index.ts';
import { routineUseOf, type Usage } from './usage.ts';

/** An unbroken time in which a product was in use. */
interface Spell {
  usage: Usage;
  from: Day;
  /** Null while it goes on. */
  to: Day | null;
  /** The product had an earlier spell. */
  isResumed: boolean;
}

export interface Milestone {
  change: 'Started' | 'Resumed' | 'Stopped';
  date: Day;
  name: string;
  scanId: string | undefined;
}

/** In day numbers; `end` is infinite while it goes on. */
interface Span {
  start: number;
  end: number;
}

/** Three weeks without a tick are a pause, if other products were ticked on a week's worth of them. */
const PAUSE_DAYS = 21;
const TRACKED_DAYS_IN_PAUSE = 7;
/** A first tick this soon after the step was added leaves that day as the start. */
const SLACK_DAYS = 2;

function scheduledSpans({ steps }: Usage): Span[] {
  const spans: Span[] = [];
  for (const { createdOn, endedOn } of steps) {
    const span = { start: dayNumber(createdOn), end: endedOn ? dayNumber(endedOn) : Infinity };
    const last = spans.at(-1);
    if (last && span.start <= last.end) last.end = Math.max(last.end, span.end);
    else spans.push(span);
  }
  return spans;
}

/** Ticks say when a product was really used. Without any, its time in the routine stands. */
function usedSpans(
  scheduled: Span,
  days: readonly number[],
  isPause: (after: number, until: number) => boolean,
): Span[] {
  const spans: Span[] = [];
  for (const day of days.filter((day) => day >= scheduled.start && day <= scheduled.end)) {
    const last = spans.at(-1);
    if (last && !isPause(last.end, day)) last.end = day;
    else
      spans.push({ start: day - scheduled.start > SLACK_DAYS ? day : scheduled.start, end: day });
  }
  const last = spans.at(-1);
  if (!last) return scheduled.end > scheduled.start ? [scheduled] : [];
  if (!isPause(last.end, scheduled.end)) last.end = scheduled.end;
  return spans;
}

export function spellsOf(context: SkinContext): Spell[] {
  const { usages, tickedDays } = routineUseOf(context);
  const today = dayNumber(context.today);
  const trackedDays = [...tickedDays];
  const isPause = (after: number, until: number) =>
    Math.min(until, today) - after > PAUSE_DAYS &&
    trackedDays.filter((day) => day > after && day < until).length >= TRACKED_DAYS_IN_PAUSE;

  return usages.flatMap((usage) =>
    scheduledSpans(usage)
      .flatMap((scheduled) => usedSpans(scheduled, usage.days, isPause))
      .filter(({ start }) => start <= today)
      .map(({ start, end }, index) => ({
        usage,
        from: dayFromNumber(start),
        to: end <= today ? dayFromNumber(end) : null,
        isResumed: index > 0,
      })),
  );
}

/** When each product was started, stopped and resumed, in no particular order. */
export const milestonesOf = (context: SkinContext): Milestone[] =>
  spellsOf(context).flatMap(({ usage, from, to, isResumed }): Milestone[] => {
    const product = { name: usage.name, scanId: usage.product?.id };
    const start: Milestone = { ...product, change: isResumed ? 'Resumed' : 'Started', date: from };
    return to ? [start, { ...product, change: 'Stopped', date: to }] : [start];
  });
