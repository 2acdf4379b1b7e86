import { daysBetween } from '@dewprint/core/calendar';
import { JOURNAL_DAYS, type Product, type SkinContext } from '@dewprint/core/context';
import { symptomsOf, type Entry } from '@dewprint/core/insights';
import { sumOf } from '@dewprint/core/lists';
import type { EntryKind, Symptom } from '@dewprint/core/records';
import { countOf, listOf } from '@dewprint/core/text';

/** One kind of trouble in the recent journal. */
export interface Trouble {
  count: number;
  /** From 0 to 1: higher for more, worse and newer entries. */
  weight: number;
  /** "You logged 2 dry spells in the last 30 days". */
  fact: string;
}

export interface RecentSkin {
  reactions: Trouble | null;
  breakouts: Trouble | null;
  drySpells: Trouble | null;
  /** Stinging, peeling and the like, ticked or written in a note. */
  soreness: Trouble | null;
  reactedTo: Product[];
  brokeOutWith: Product[];
}

const USUAL_SEVERITY = 3;
/** Two severe entries from today give a trouble its full weight. */
const FULL_SEVERITY = 10;

const SORENESS: Symptom[] = ['stinging', 'peeling', 'tightness', 'redness', 'itching'];

const sorenessIn = (entry: Entry): Symptom[] =>
  entry.kind === 'goodDay' ? [] : symptomsOf(entry).filter((it) => SORENESS.includes(it));

export const recentEntries = ({ journal, today }: SkinContext): Entry[] =>
  // A night's entry can be dated tomorrow while the routine's day has not yet turned.
  journal.filter(({ date }) => {
    const age = daysBetween(date, today);
    return age >= -1 && age < JOURNAL_DAYS;
  });

export function readRecentSkin(context: SkinContext): RecentSkin {
  const entries = recentEntries(context);
  const ofKind = (kind: EntryKind) => entries.filter((entry) => entry.kind === kind);

  function weightOf({ date, severity }: Entry): number {
    const freshness = 1 - daysBetween(date, context.today) / (2 * JOURNAL_DAYS);
    return ((severity ?? USUAL_SEVERITY) / FULL_SEVERITY) * freshness;
  }

  function trouble(found: Entry[], what: string): Trouble | null {
    if (!found.length) return null;
    const total = sumOf(found, weightOf);
    const fact = `You logged ${what} in the last ${JOURNAL_DAYS} days`;
    return { count: found.length, weight: Math.min(1, total), fact };
  }

  const counted = (kind: EntryKind, noun: string) =>
    trouble(ofKind(kind), countOf(ofKind(kind).length, noun));
  const symptoms = entries.map(sorenessIn);
  const sore = entries.filter((_, index) => symptoms[index]?.length);

  function linkedTo(kind: EntryKind): Product[] {
    const blamed = new Set(ofKind(kind).flatMap(({ scanIds }) => scanIds));
    return context.products.filter(({ id }) => blamed.has(id));
  }

  return {
    reactions: counted('reaction', 'reaction'),
    breakouts: counted('breakout', 'breakout'),
    drySpells: counted('drySpell', 'dry spell'),
    soreness: trouble(sore, listOf([...new Set(symptoms.flat())])),
    reactedTo: linkedTo('reaction'),
    brokeOutWith: linkedTo('breakout'),
  };
}
