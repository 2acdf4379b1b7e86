import { findTag, listingOf, type Listing } from '../avoidance/index.ts';
import { ListingIndex } from '../avoidance/ListingIndex.ts';
import { ingredientKey } from '../ingredients/index.ts';
import type { Scan } from '../records/index.ts';
import { WordIndex } from './WordIndex.ts';

export interface IndexedScan {
  scan: Scan;
  number: number;
  /** The numbers of its printed names. */
  ingredients: number[];
}

export interface IngredientHit {
  name: string;
  lettersOnly: boolean;
}

/** Scans made ready for searching. Products repeat the same names, so each is worked out once. */
export class ScanIndex {
  readonly productNames = new WordIndex();
  readonly notes = new WordIndex();
  private readonly scans = new Map<Scan, IndexedScan>();
  private readonly listings = new ListingIndex();
  private readonly printed: { name: string; key: string; listing: Listing }[] = [];
  private readonly printedNumbers = new Map<string, number>();

  has(scan: Scan): boolean {
    return this.scans.has(scan);
  }

  /** Adding a scan again costs nothing. An edited scan is another object, and so is added afresh. */
  add(scan: Scan): IndexedScan {
    const known = this.scans.get(scan);
    if (known) return known;
    const ingredients = scan.summary?.ingredients.map((name) => this.numberOf(name)) ?? [];
    const indexed = { scan, number: this.scans.size, ingredients };
    this.scans.set(scan, indexed);
    this.productNames.add(scan.productName, indexed.number);
    this.notes.add(scan.note, indexed.number);
    return indexed;
  }

  /** Finds an added scan's first ingredient that a term means or, failing that, merely spells. */
  ingredientFinder(term: string): (scan: IndexedScan) => IngredientHit | null {
    const isCandidate = new Uint8Array(this.printed.length);
    for (const numbers of this.listings.candidatesFor(term)) {
      for (const number of numbers) isCandidate[number] = 1;
    }
    const judge = this.judgeFor(term);
    return ({ ingredients }) => {
      let byLetters: IngredientHit | null = null;
      for (let at = 0; at < ingredients.length; at += 1) {
        const number = ingredients[at]!;
        if (!isCandidate[number]) continue;
        const hit = judge(number);
        if (hit && !hit.lettersOnly) return hit;
        byLetters ??= hit;
      }
      return byLetters;
    };
  }

  /** The scans that list this very ingredient, however they spell it. */
  listing(printedName: string, scans: readonly Scan[]): Scan[] {
    const key = ingredientKey(printedName);
    const isSame = (number: number) => this.printed[number]?.key === key;
    return scans.filter((scan) => this.add(scan).ingredients.some(isSame));
  }

  private judgeFor(term: string): (number: number) => IngredientHit | null {
    const find = findTag(term);
    const hits = new Map<number, IngredientHit | null>();
    return (number) => {
      const known = hits.get(number);
      if (known !== undefined) return known;
      const { name, listing } = this.printed[number]!;
      const finding = find(listing);
      const hit = finding && { name, lettersOnly: finding.lettersOnly };
      hits.set(number, hit);
      return hit;
    };
  }

  private numberOf(name: string): number {
    const known = this.printedNumbers.get(name);
    if (known !== undefined) return known;
    const listing = listingOf(name);
    const number = this.printed.push({ name, key: ingredientKey(name), listing }) - 1;
    this.printedNumbers.set(name, number);
    this.listings.add(listing, number);
    return number;
  }
}
