import { obtain } from '../caching/index.ts';
import type { Day } from '../calendar/index.ts';
import { ENTRY_KINDS, SLOTS, type JournalEntry, type RoutineStep } from '../records/index.ts';
import { currentSteps } from '../routine/index.ts';
import { countOf, listOf } from '../text/index.ts';
import { ENTRY_KIND_TITLES } from '../titles/index.ts';

/** Where a product appears in the current routine and in the journal. */
export interface Links {
  steps: RoutineStep[];
  entries: JournalEntry[];
}

export type LinksOf = (scanId: string) => Links;

const NO_LINKS: Links = { steps: [], entries: [] };

export function gatherLinks(
  steps: readonly RoutineStep[],
  journal: readonly JournalEntry[],
  today: Day,
): LinksOf {
  const byScan = new Map<string, Links>();
  const linksFor = (scanId: string) => obtain(byScan, scanId, () => ({ steps: [], entries: [] }));
  for (const step of currentSteps(steps, today)) {
    if (step.scanId) linksFor(step.scanId).steps.push(step);
  }
  for (const entry of journal) {
    for (const scanId of new Set(entry.scanIds)) linksFor(scanId).entries.push(entry);
  }
  return (scanId) => byScan.get(scanId) ?? NO_LINKS;
}

/** "1 reaction and 2 breakouts"; empty when there are only good days. */
export function describeBadDays(entries: readonly JournalEntry[]): string {
  const counts = ENTRY_KINDS.flatMap((kind) => {
    const count = entries.filter((entry) => entry.kind === kind).length;
    return kind !== 'goodDay' && count ? countOf(count, ENTRY_KIND_TITLES[kind].toLowerCase()) : [];
  });
  return listOf(counts);
}

/** "morning and night". */
export const describeSlots = (steps: readonly RoutineStep[]): string =>
  listOf(SLOTS.filter((slot) => steps.some((step) => step.slot === slot)));
