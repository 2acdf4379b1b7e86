import { distance } from 'fastest-levenshtein';
import { identify, ingredientKey } from '../ingredients/index.ts';
import type { Scan } from '../records/index.ts';
import { isDefaultProductName } from '../titles/index.ts';
import { listChanges, type Difference } from './listChanges.ts';
import { isScored, type ScoredScan } from './scored.ts';
import { newestFirst } from './sorts.ts';
import { hasDigit, wordsOf } from './words.ts';

/** Brands share names such as "Gentle Cleanser", so the lists must agree too. */
const OVERLAP_WITH_SAME_NAME = 0.6;
const OVERLAP_WITHOUT_NAME = 0.85;
/** Counted on the printed spellings, which is quick enough for a whole history. */
const OVERLAP_WORTH_A_LOOK = 0.4;
/** Many products start alike, and many oils list the same few things. */
const FEWEST_NAMES_TO_TELL = 8;
const SHORTEST_MISREAD_WORD = 5;

/** Another scan that is, or looks like, the same product. */
export interface Rescan {
  other: ScoredScan;
  isNewer: boolean;
  /** Both carry the same real name. Otherwise only their lists are alike. */
  sameName: boolean;
  /** Likely enough for a reaction to one to count against the other. */
  sameProduct: boolean;
  /** Only `changed` is a reformulation. `unclear` lists differ, for a cause that we can't tell. */
  finding: 'same' | 'changed' | 'unclear' | 'partial';
  /** From the older of the two to the newer. */
  added: Difference[];
  removed: Difference[];
}

const isMisreadWord = (a: string, b: string): boolean =>
  a.length >= SHORTEST_MISREAD_WORD &&
  distance(a, b) === 1 &&
  !(hasDigit(a) && hasDigit(b)) &&
  !(identify(a) && identify(b));

function isSameName(a: string, b: string): boolean {
  if (isDefaultProductName(a) || isDefaultProductName(b)) return false;
  const [ours, theirs] = [wordsOf(a), wordsOf(b)];
  if (ours.join('') === theirs.join('')) return ours.length > 0;
  return (
    ours.length === theirs.length &&
    ours.every((word, at) => word === theirs[at] || isMisreadWord(word, theirs[at] ?? ''))
  );
}

/** The share of their names that two lists have in common. A partial read lacks some anyway. */
function overlapWith({ summary: ours }: ScoredScan, keyOf: (name: string) => string) {
  const ourKeys = new Set(ours.ingredients.map(keyOf));
  return ({ summary: theirs }: ScoredScan): number => {
    const shared = theirs.ingredients.filter((name) => ourKeys.has(keyOf(name))).length;
    const shorter = ours.ingredients.length < theirs.ingredients.length ? ours : theirs;
    if (shorter.read === 'partial') return shared / shorter.ingredients.length;
    return (2 * shared) / (ours.ingredients.length + theirs.ingredients.length);
  };
}

/** A reading can drop a word or a line without a trace, so one gap in a photo proves nothing. */
const couldBeSkipped = (missing: Difference[], from: ScoredScan): boolean =>
  new Set(missing.map(({ place }) => place)).size <= (from.photoCount > 0 ? 1 : 0);

/** Many doubtful differences are the sign of a poor reading, which casts doubt on the rest. */
function differBeyondDoubt(
  older: ScoredScan,
  newer: ScoredScan,
  changes: Pick<Rescan, 'added' | 'removed'>,
): boolean {
  const added = changes.added.filter(({ certain }) => certain);
  const removed = changes.removed.filter(({ certain }) => certain);
  const all = changes.added.length + changes.removed.length;
  if (added.length + removed.length <= all / 2) return false;
  if (added.length > 0 && removed.length > 0) return true;
  return !couldBeSkipped(added, older) || !couldBeSkipped(removed, newer);
}

function compareScans(scan: ScoredScan, other: ScoredScan, sameName: boolean): Rescan {
  const isNewer = newestFirst(other, scan) < 0;
  const [older, newer] = isNewer ? [scan, other] : [other, scan];
  const pair = { other, isNewer, sameName };
  if (older.summary.read === 'partial' || newer.summary.read === 'partial') {
    const isUnnamed = [older, newer].some(({ productName }) => isDefaultProductName(productName));
    const sameProduct = sameName || isUnnamed;
    return { ...pair, sameProduct, finding: 'partial', added: [], removed: [] };
  }
  const changes = listChanges(older.summary.ingredients, newer.summary.ingredients);
  if (differBeyondDoubt(older, newer, changes)) {
    const finding = sameName ? 'changed' : 'unclear';
    return { ...pair, ...changes, sameProduct: sameName, finding };
  }
  const differ = changes.added.length > 0 || changes.removed.length > 0;
  return { ...pair, ...changes, sameProduct: true, finding: differ ? 'unclear' : 'same' };
}

/** The other scans of a product, newest first. */
export function findRescans(scan: ScoredScan, scans: readonly Scan[]): Rescan[] {
  const printedOverlap = overlapWith(scan, (name) => name.toLowerCase());
  const overlap = overlapWith(scan, ingredientKey);
  const isTelling = ({ summary }: ScoredScan) => summary.ingredients.length >= FEWEST_NAMES_TO_TELL;
  return scans
    .filter(isScored)
    .filter((other) => other.id !== scan.id && printedOverlap(other) >= OVERLAP_WORTH_A_LOOK)
    .sort(newestFirst)
    .flatMap((other) => {
      const sameName = isSameName(scan.productName, other.productName);
      const isAlike = sameName
        ? overlap(other) >= OVERLAP_WITH_SAME_NAME
        : isTelling(scan) && isTelling(other) && overlap(other) >= OVERLAP_WITHOUT_NAME;
      return isAlike ? compareScans(scan, other, sameName) : [];
    });
}

/** The ones that a report mentions: the newest scan after it and the last one before it. */
export function notableRescans(rescans: readonly Rescan[]): Rescan[] {
  const mostTelling = (side: Rescan[]) =>
    side.find(({ sameName, finding }) => sameName && finding !== 'partial') ??
    side.find(({ sameProduct, finding }) => sameProduct && finding !== 'partial') ??
    side.find(({ sameProduct }) => sameProduct) ??
    side.slice(0, 1);
  const newer = rescans.filter(({ isNewer }) => isNewer);
  const older = rescans.filter(({ isNewer }) => !isNewer);
  return [newer, older].flatMap(mostTelling);
}
