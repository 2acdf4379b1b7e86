import { listOf } from '../text/index.ts';
import { formatDate } from '../titles/index.ts';
import { avoidedIn } from './avoided.ts';
import type { Difference } from './listChanges.ts';
import type { Rescan } from './rescans.ts';

interface RescanText {
  title: string;
  detail: string;
  /** Labelled lists of names, such as what was added. */
  changes: { label: string; names: string[] }[];
  /** Set when the newer list alone has something that the user avoids. */
  warning: string | null;
}

const namesOf = (differences: Difference[]): string[] => differences.map(({ name }) => name);
const isCertain = ({ certain }: Difference): boolean => certain;

function changesOf({ finding, added, removed }: Rescan): RescanText['changes'] {
  if (finding !== 'changed') {
    return [
      { label: 'Only in the newer scan', names: namesOf(added) },
      { label: 'Only in the older scan', names: namesOf(removed) },
    ];
  }
  const unsure = [...added, ...removed].filter((difference) => !isCertain(difference));
  return [
    { label: 'Added', names: namesOf(added.filter(isCertain)) },
    { label: 'Removed', names: namesOf(removed.filter(isCertain)) },
    { label: 'Changed or misread', names: namesOf(unsure) },
  ];
}

function titleOf({ finding, sameName, sameProduct, isNewer }: Rescan): string {
  if (finding === 'changed') return 'The formula has changed';
  if (!sameProduct) return 'Much like another of your scans';
  if (sameName) return isNewer ? 'You have scanned this again' : 'You have scanned this before';
  return isNewer ? 'You may have scanned this again' : 'You may have scanned this before';
}

function detailOf({ other, finding, sameName, isNewer }: Rescan): string {
  const which = sameName ? '' : ` of ${other.productName}`;
  const thatScan = `your ${isNewer ? 'newer ' : ''}scan${which} on ${formatDate(other.createdAt)}`;
  const cause = sameName ? 'a new formula' : 'another version';
  switch (finding) {
    case 'same':
      return `It has the same ingredients as ${thatScan}.`;
    case 'changed':
      return `It differs from ${thatScan}.`;
    case 'unclear':
      return `It differs a little from ${thatScan}. That could be ${cause} or a misread label, so check the pack.`;
    case 'partial':
      return `It looks like ${thatScan}. One of the lists was only partly read, so we can’t tell whether the formula is the same.`;
  }
}

export function describeRescan(rescan: Rescan, avoidances: readonly string[]): RescanText {
  const { found } = avoidedIn({ ingredients: namesOf(rescan.added), read: 'complete' }, avoidances);
  return {
    title: titleOf(rescan),
    detail: detailOf(rescan),
    changes: changesOf(rescan).filter(({ names }) => names.length),
    warning: found.length ? `The newer list has ${listOf(found)}, which you avoid.` : null,
  };
}
