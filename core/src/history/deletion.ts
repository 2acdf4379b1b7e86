import { sumOf } from '../lists/index.ts';
import type { Scan } from '../records/index.ts';
import { countOf, listOf } from '../text/index.ts';
import { describeBadDays, type LinksOf } from './links.ts';
import { isScored } from './scored.ts';

const NAMES_SHOWN = 5;

interface Consequence {
  about: 'scans' | 'steps' | 'journal';
  title: string;
  detail: string;
}

function whatGoes(scans: readonly Scan[]): Consequence {
  const counts: [number, string][] = [
    [scans.filter(isScored).length, 'report'],
    [sumOf(scans, ({ photoCount }) => photoCount), 'photo'],
    [scans.filter(({ note }) => note).length, 'note'],
  ];
  const erased = counts.filter(([count]) => count).map(([count, noun]) => countOf(count, noun));
  return {
    about: 'scans',
    title: `${listOf(erased) || countOf(scans.length, 'scan')} will be erased`,
    detail: 'From this phone and from your account. This can’t be undone.',
  };
}

/** What to tell the user before deleting scans. */
export function describeDeletion(scans: readonly Scan[], linksOf: LinksOf) {
  const steps = scans.flatMap(({ id }) => linksOf(id).steps);
  const entries = [...new Set(scans.flatMap(({ id }) => linksOf(id).entries))];
  const consequences = [whatGoes(scans)];

  if (steps.length) {
    const stepNames = steps.map(({ name, slot }) => `${name} (${slot})`);
    consequences.push({
      about: 'steps',
      title: `${countOf(steps.length, 'routine step')} will stay, unlinked`,
      detail: listOf(stepNames, NAMES_SHOWN),
    });
  }
  if (entries.length) {
    const badDays = describeBadDays(entries);
    const lostEvidence =
      badDays && ` Insights will no longer know the ingredients behind ${badDays}.`;
    consequences.push({
      about: 'journal',
      title: `${countOf(entries.length, 'journal entry', 'journal entries')} will stay, unlinked`,
      detail: `The journal keeps the product’s name.${lostEvidence}`,
    });
  }
  const names = scans.map(({ productName }) => productName);
  return { names: listOf(names, NAMES_SHOWN), consequences };
}
