import type { JournalEntry, Scan, SkinProfile } from '../records/index.ts';
import type { Report } from '../report/index.ts';
import { avoidedIn, type Avoided } from './avoided.ts';
import type { LinksOf } from './links.ts';
import { findRescans } from './rescans.ts';
import type { ScoredScan } from './scored.ts';

export const FEWEST_COMPARED = 2;
export const MOST_COMPARED = 3;
const LETTERS = 'ABC';

interface ComparedProduct {
  scan: ScoredScan;
  report: Report;
  /** Its printed names that the journal's analysis suspects. */
  suspects: readonly string[];
}

interface Shopper {
  profile: SkinProfile;
  scans: readonly Scan[];
  linksOf: LinksOf;
}

/** A compared product, with what the user's other records say of it. */
export interface Candidate extends ComparedProduct {
  letter: string;
  /** Its name, with its letter where two have the same. */
  title: string;
  avoided: Avoided;
  /** Linked to any scan of the product. */
  entries: JournalEntry[];
  /** Any scan of the product is shelved as "didn't suit me". */
  unsuited: boolean;
  /** A newer scan of the product lists other ingredients. */
  superseded: boolean;
}

export function candidatesOf(
  products: readonly ComparedProduct[],
  { profile, scans, linksOf }: Shopper,
): Candidate[] {
  return products.map((product, at) => {
    const { scan } = product;
    const letter = LETTERS.charAt(at);
    const namesakes = products.filter((other) => other.scan.productName === scan.productName);
    const rescans = findRescans(scan, scans).filter(({ sameProduct }) => sameProduct);
    const allScans = [scan, ...rescans.map(({ other }) => other)];
    return {
      ...product,
      letter,
      title: namesakes.length > 1 ? `${scan.productName} (${letter})` : scan.productName,
      avoided: avoidedIn(scan.summary, profile.avoidances),
      entries: [...new Set(allScans.flatMap(({ id }) => linksOf(id).entries))],
      unsuited: allScans.some(({ shelf }) => shelf === 'unsuited'),
      superseded: rescans.some(
        ({ isNewer, sameName, added, other }) =>
          isNewer && sameName && added.length > 0 && !products.some((each) => each.scan === other),
      ),
    };
  });
}
