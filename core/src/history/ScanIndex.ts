import { findTag, listingOf, type Finding, type Listing } from '../avoidance/index.ts';
import { ingredientKey } from '../ingredients/index.ts';
import type { Scan } from '../records/index.ts';
import { tailsOf } from './nameMatching.ts';

interface PrintedName {
  number: number;
  text: string;
  key: string;
  listing: Listing;
}

export interface IndexedScan {
  name: string[];
  note: string[];
  ingredients: PrintedName[];
}

export interface IngredientHit {
  name: string;
  lettersOnly: boolean;
}

/**
 * Scans made ready for searching. Products repeat the same names, so each name is worked out once,
 * and judged once for a query. A scan is added when first met; `add` does that ahead of time.
 */
export class ScanIndex {
  private readonly names = new Map<string, PrintedName>();
  private readonly scans = new WeakMap<Scan, IndexedScan>();

  has(scan: Scan): boolean {
    return this.scans.has(scan);
  }

  add(scan: Scan): IndexedScan {
    const known = this.scans.get(scan);
    if (known) return known;
    const indexed = {
      name: tailsOf(scan.productName),
      note: tailsOf(scan.note),
      ingredients: scan.summary?.ingredients.map((text) => this.nameOf(text)) ?? [],
    };
    this.scans.set(scan, indexed);
    return indexed;
  }

  /** Finds a scan's first ingredient that a term means or, failing that, merely spells. */
  ingredientFinder(term: string): (scan: IndexedScan) => IngredientHit | null {
    const find = findTag(term);
    const findings = new Array<Finding | false | undefined>(this.names.size);
    return ({ ingredients }) => {
      let byLetters: IngredientHit | null = null;
      for (const { number, text, listing } of ingredients) {
        const finding = (findings[number] ??= find(listing) ?? false);
        if (!finding) continue;
        if (!finding.lettersOnly) return { name: text, lettersOnly: false };
        byLetters ??= { name: text, lettersOnly: true };
      }
      return byLetters;
    };
  }

  /** The scans that list this very ingredient, however they spell it. */
  listing(printedName: string, scans: readonly Scan[]): Scan[] {
    const wanted = ingredientKey(printedName);
    return scans.filter((scan) => this.add(scan).ingredients.some(({ key }) => key === wanted));
  }

  private nameOf(text: string): PrintedName {
    const known = this.names.get(text);
    if (known) return known;
    const number = this.names.size;
    const name = { number, text, key: ingredientKey(text), listing: listingOf(text) };
    this.names.set(text, name);
    return name;
  }
}
