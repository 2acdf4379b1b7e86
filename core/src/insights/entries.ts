import type { Day } from '../calendar/index.ts';
import type { SkinContext } from '../context/index.ts';

/** A journal entry, stamped or not. */
export type Entry = SkinContext['journal'][number];

export const TROUBLE_KINDS = ['reaction', 'breakout', 'drySpell'] as const;
export type TroubleKind = (typeof TROUBLE_KINDS)[number];

export const MAX_SEVERITY = 5;
export const MAX_JOURNAL_PHOTOS = 1000;
export const PHOTO_LIMIT_REACHED = `A journal holds up to ${MAX_JOURNAL_PHOTOS} photos. Remove an older one to make room.`;

/** The entry that stands for each logged day: its most severe. */
export function worstByDay(journal: readonly Entry[]): Map<Day, Entry> {
  const worst = new Map<Day, Entry>();
  for (const entry of journal) {
    const other = worst.get(entry.date);
    if (!other || isWorse(entry, other)) worst.set(entry.date, entry);
  }
  return worst;
}

/** The id settles a tie, so that every phone picks the same entry. */
const isWorse = (a: Entry, b: Entry): boolean =>
  a.severity === b.severity ? a.id < b.id : (a.severity ?? 0) > (b.severity ?? 0);

export type ProductNames = ReadonlyMap<string, string>;

export const namesById = (scans: readonly { id: string; productName: string }[]): ProductNames =>
  new Map(scans.map(({ id, productName }) => [id, productName]));

export const linkedNames = ({ scanIds, formerProducts }: Entry, names: ProductNames): string[] => [
  ...scanIds.flatMap((id) => names.get(id) ?? []),
  ...formerProducts,
];
