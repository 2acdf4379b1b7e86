import { daysBetween } from '@dewprint/core/calendar';
import type { Product, SkinContext } from '@dewprint/core/context';
import type { EntryKind, Symptom } from '@dewprint/core/records';
import { countOf, listOf } from '@dewprint/core/text';
import { foldProse, leadInTo } from '../prose.ts';

type Entry = SkinContext['journal'][number];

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
}

export const JOURNAL_DAYS = 30;
const USUAL_SEVERITY = 3;
/** Two severe entries from today give a trouble its full weight. */
const FULL_SEVERITY = 10;

const SORE_WORDS: [Symptom, RegExp][] = [
  ['stinging', /\b(sting(s|ing|y)?|stung|burn(s|ing|ed|t)?|sore|raw)\b/g],
  ['peeling', /\b(peel(s|ing|ed)|flak(e|es|ed|y|ey|ing|iness))\b/g],
  ['tightness', /\btight(ness)?\b/g],
  ['redness', /\b(red(ness)?(?! wine| meat| light)|flush(ed|ing))\b/g],
  ['itching', /\bitch(y|es|ed|ing|iness)?\b/g],
];
const DENIED =
  /\b(no|not|never|without|didnt|doesnt|isnt|wasnt|zero|stopped)( (?!but|and)\w+){0,3} $/;
const OVER = /^ (has |is |had )?(stopped|gone|cleared)/;

function mentions(note: string, words: RegExp): boolean {
  return [...note.matchAll(words)].some(
    ({ index, 0: word }) =>
      !DENIED.test(leadInTo(note, index)) && !OVER.test(note.slice(index + word.length)),
  );
}

function sorenessIn({ kind, note, symptoms }: Entry): Symptom[] {
  if (kind === 'goodDay') return [];
  const text = foldProse(note);
  return SORE_WORDS.filter(
    ([symptom, words]) => symptoms.includes(symptom) || mentions(text, words),
  ).map(([symptom]) => symptom);
}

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
    const total = found.reduce((sum, entry) => sum + weightOf(entry), 0);
    const fact = `You logged ${what} in the last ${JOURNAL_DAYS} days`;
    return { count: found.length, weight: Math.min(1, total), fact };
  }

  const counted = (kind: EntryKind, noun: string) =>
    trouble(ofKind(kind), countOf(ofKind(kind).length, noun));
  const sore = entries.filter((entry) => sorenessIn(entry).length);
  const blamed = new Set(ofKind('reaction').flatMap(({ scanIds }) => scanIds));

  return {
    reactions: counted('reaction', 'reaction'),
    breakouts: counted('breakout', 'breakout'),
    drySpells: counted('drySpell', 'dry spell'),
    soreness: trouble(sore, listOf([...new Set(sore.flatMap(sorenessIn))])),
    reactedTo: context.products.filter(({ id }) => blamed.has(id)),
  };
}
