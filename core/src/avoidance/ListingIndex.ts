import type { Family } from '../ingredients/families.ts';
import { isOrIsWithin } from '../ingredients/plants.ts';
import { wordsOf } from '../ingredients/spelling.ts';
import type { Identity, Plant } from '../ingredients/types.ts';
import { sumOf } from '../lists/index.ts';
import { foldText } from '../text/index.ts';
import { Postings } from '../text/Postings.ts';
import type { Listing } from './listing.ts';
import type { Members } from './members.ts';
import { concernsOf, readTag } from './readTag.ts';

const sizeOf = (lists: number[][]): number => sumOf(lists, ({ length }) => length);

/** Narrows thousands of listings to the few that are worth putting to `findTag`. */
export class ListingIndex {
  private readonly families = new Postings<Family>();
  private readonly names = new Postings<string>();
  private readonly identities = new Postings<Identity>();
  private readonly plants = new Postings<Plant>();
  private readonly spellings = new Postings<string>();
  private readonly words = new Postings<string>();

  add({ folded, families, identities, plants, spellings }: Listing, number: number): void {
    const names = identities.map(({ inci }) => inci);
    this.families.add(families, number);
    this.names.add(names, number);
    this.identities.add(identities, number);
    this.plants.add(plants, number);
    this.spellings.add(spellings, number);
    this.words.add(wordsOf([folded, ...spellings].join(' ')), number);
  }

  /** Lists that hold the number of every listing that the tag flags, and of some others. */
  candidatesFor(tag: string): number[][] {
    const texts = new Set([foldText(tag), ...readTag(tag).map(({ text }) => text)]);
    return [
      ...concernsOf(tag).flatMap((concern) => this.among(concern.members())),
      ...[...texts].flatMap((text) => this.holdingRarestWordOf(text)),
    ];
  }

  private among({ families, names, plants, pattern, trait }: Members): number[][] {
    return [
      families && this.families.where((family) => families.includes(family)),
      names && this.names.where((name) => names.includes(name)),
      plants && this.plants.where((plant) => plants.some((latin) => isOrIsWithin(plant, latin))),
      pattern && this.spellings.where((spelling) => pattern.test(spelling)),
      trait && this.identities.where(trait),
    ].flatMap((lists) => lists ?? []);
  }

  private holdingRarestWordOf(text: string): number[][] {
    const byWord = wordsOf(text).map((part) => this.words.where((word) => word.includes(part)));
    return byWord.sort((a, b) => sizeOf(a) - sizeOf(b))[0] ?? [];
  }
}
