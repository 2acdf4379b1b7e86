import { factorsNaming } from '@dewprint/core/report';
import type { IconName } from '#app/components/base/Icon.tsx';
import type { Tone } from '#app/theme/index.ts';
import type { OpenReport } from '../useOpenReport.ts';

interface Mark {
  label: string;
  tone: Tone;
  icon: IconName;
  /** Tints the whole row. */
  highlights?: boolean;
}

/** Smaller losses are explained in the sub-scores, but are no cause for a warning sign. */
const WORTH_WATCHING = -8;

/** The one thing most worth knowing about an ingredient at a glance. */
export function markOf({ report, avoidance, suspects }: OpenReport, index: number): Mark | null {
  const ingredient = report.ingredients[index];
  const isThis = (flag: { index: number | null }) => flag.index === index;
  if (!ingredient) return null;
  if (avoidance.matches.some(isThis)) {
    return { label: 'You avoid', tone: 'poor', icon: 'hand-left', highlights: true };
  }
  if (avoidance.doubts.some(isThis)) {
    return { label: 'Can’t rule out', tone: 'mixed', icon: 'help-circle', highlights: true };
  }
  if (suspects.has(index)) return { label: 'Suspect', tone: 'mixed', icon: 'search' };
  if (ingredient.inci === null || ingredient.doubtful) {
    return { label: 'Check name', tone: 'neutral', icon: 'help-circle' };
  }
  const costs = factorsNaming(report, ingredient.name).some(
    ({ key, points }) => (key === 'safety' || key === 'irritation') && points <= WORTH_WATCHING,
  );
  if (costs) return { label: 'Watch', tone: 'mixed', icon: 'eye' };
  return ingredient.key ? { label: 'Key', tone: 'accent', icon: 'sparkles' } : null;
}
