import { memoised } from '../caching/index.ts';
import { catalogue } from '../ingredients/catalogue.ts';
import { complete } from '../ingredients/names.ts';
import { keyOfName } from '../ingredients/spelling.ts';
import type { Entry } from '../ingredients/types.ts';
import { avoidanceSchema } from '../records/index.ts';
import { capitalise, listOf } from '../text/index.ts';
import { concernNames, type ConcernName } from './concerns.ts';
import { listingOf } from './listing.ts';
import { findTag } from './matchTag.ts';
import { readTag, type Term } from './readTag.ts';

const EXAMPLES_SHOWN = 3;
const SYSTEMATIC = /^\d/;

interface TagDescription {
  /** False when some part of the tag names nothing known. */
  isKnown: boolean;
  /** What the tag will catch, or that it matches nothing known, in a sentence or two. */
  summary: string;
  /** A known tag that an unknown one nearly spells. */
  didYouMean: string | null;
}

export interface TagSuggestion {
  tag: string;
  /** What it stands for, where its name doesn't say. */
  detail: string | null;
}

const displayed = (name: string) => (/^[a-z]{1,2}-/.test(name) ? name : capitalise(name));

/** A tag for single ingredients need not be tried against the whole catalogue. */
function candidatesFor(terms: readonly Term[]): readonly Entry[] {
  const concerns = terms.flatMap((term) => term.concerns);
  if (concerns.some(({ kind }) => kind !== 'ingredient')) return catalogue();
  return catalogue().filter(
    ({ inci }) =>
      concerns.some(({ title }) => title === inci) ||
      terms.some(({ text }) => inci.toLowerCase().includes(text)),
  );
}

/** The commonest ingredients that a tag flags, rightly and by its letters alone. */
function examplesOf(tag: string) {
  const find = findTag(tag);
  const caught: Entry[] = [];
  let stray: string | undefined;
  for (const entry of candidatesFor(readTag(tag))) {
    const finding = find(listingOf(entry.inci));
    if (finding?.lettersOnly) stray ??= entry.inci;
    else if (finding) caught.push(entry);
    if (caught.length > EXAMPLES_SHOWN) break;
  }
  return { caught, stray };
}

function namesCaught(tag: string, caught: readonly Entry[]): string[] {
  const [first, second] = caught;
  if (second) return caught.map(({ inci }) => inci);
  if (first) return [first.inci, ...first.synonyms.filter((name) => !SYSTEMATIC.test(name))];
  return readTag(tag)
    .flatMap(({ concerns }) => concerns.filter(({ kind }) => kind === 'plant'))
    .flatMap(({ samples }) => samples().map(({ printed }) => printed));
}

function describeCatch(tag: string): string {
  const { caught, stray } = examplesOf(tag);
  const names = namesCaught(tag, caught);
  const shown = names.length > EXAMPLES_SHOWN ? [...names.slice(0, EXAMPLES_SHOWN), 'more'] : names;
  const catches = listOf(shown).replace(/\.$/, '') || 'it wherever a label names it';
  const strays = stray ? ` Its letters also match names such as ${stray}.` : '';
  return `Catches ${catches}.${strays}`;
}

export const isKnownTag = (tag: string): boolean => readTag(tag).every(({ isKnown }) => isKnown);

export const describeTag = memoised((tag): TagDescription => {
  const terms = readTag(tag);
  const unknown = terms.find(({ isKnown }) => !isKnown);
  if (!unknown) return { isKnown: true, summary: describeCatch(tag), didYouMean: null };
  const isWhole = terms.length === 1;
  const guess = unknown.guess?.name ?? suggestTags(unknown.text, 1)[0]?.tag;
  return {
    isKnown: false,
    summary: `${isWhole ? 'This' : `“${unknown.text}”`} matches no ingredient that Dewprint knows, so reports can’t rule it out.`,
    didYouMean: isWhole && guess ? displayed(guess) : null,
  };
});

function suggestionFor({ name, key, concern }: ConcernName): TagSuggestion {
  if (keyOfName(concern.title) === key) return { tag: concern.title, detail: null };
  // An abbreviation's letters would also flag unrelated names, as "MI" does Niacinamide.
  const isAbbreviation = name === name.toUpperCase();
  return isAbbreviation && avoidanceSchema.safeParse(concern.title).success
    ? { tag: concern.title, detail: name }
    : { tag: displayed(name), detail: concern.title };
}

/** Known tags that complete what has been typed. */
export function suggestTags(typed: string, limit: number): TagSuggestion[] {
  const suggestions = complete(concernNames(), typed, limit)
    .map(suggestionFor)
    .filter(({ tag }) => avoidanceSchema.safeParse(tag).success);
  return suggestions.filter(
    ({ tag }, at) => suggestions.findIndex((one) => one.tag === tag) === at,
  );
}
