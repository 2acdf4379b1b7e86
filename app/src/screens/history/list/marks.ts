import { avoidedIn, describeBadDays, type Links, type ScoredScan } from '@dewprint/core/history';
import { SHELF_TITLES } from '@dewprint/core/titles';
import type { IconName } from '#app/components/base/Icon.tsx';
import { SHELF_ICONS } from '#app/history/shelf.ts';
import { inMixedCase } from '#app/lib/inMixedCase.ts';
import type { Tone } from '#app/theme/index.ts';

export interface Mark {
  label: string;
  tone: Tone;
  icon: IconName;
}

const firstOf = ([first, ...rest]: string[]) => (rest.length ? `${first} +${rest.length}` : first);

function avoidanceMark({ summary }: ScoredScan, avoidances: readonly string[]): Mark | null {
  const { found, unsure } = avoidedIn(summary, avoidances);
  if (found.length)
    return { label: `You avoid ${firstOf(found.map(inMixedCase))}`, tone: 'poor', icon: 'warning' };
  if (!unsure.length) return null;
  const what = unsure.length > 1 ? 'avoidances' : firstOf(unsure);
  return { label: `Can’t rule out ${what}`, tone: 'mixed', icon: 'help-circle' };
}

/** The pills under a product's name, the most pressing first. */
export function marksOf(scan: ScoredScan, links: Links, avoidances: readonly string[]): Mark[] {
  const { shelf, summary } = scan;
  const badDays = describeBadDays(links.entries);
  const inRoutine = links.steps.length > 0;
  const showsShelf = shelf !== null && !(inRoutine && shelf === 'using');
  const marks: (Mark | null)[] = [
    avoidanceMark(scan, avoidances),
    summary.read === 'partial' ? { label: 'Partial read', tone: 'mixed', icon: 'cut' } : null,
    badDays ? { label: badDays, tone: 'poor', icon: 'flame' } : null,
    inRoutine ? { label: 'In my routine', tone: 'accent', icon: 'list-circle' } : null,
    showsShelf ? { label: SHELF_TITLES[shelf], tone: 'neutral', icon: SHELF_ICONS[shelf] } : null,
  ];
  return marks.filter((mark) => mark !== null);
}
