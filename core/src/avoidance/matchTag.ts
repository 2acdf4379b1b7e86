import { keyOf, keyOfName } from '../ingredients/spelling.ts';
import { foldText } from '../text/index.ts';
import type { Concern } from './concerns.ts';
import { listingOf, spacedOut, type Listing } from './listing.ts';
import { asTyped, readTag, type Term } from './readTag.ts';

// Shorter terms are abbreviations, whose letters turn up everywhere.
const SHORTEST_TERM_BY_LETTERS = 4;

export interface Finding {
  /** A sentence fit to show beside the ingredient. */
  reason: string;
  /** The name holds the tag's letters, but the ingredient is something else. */
  lettersOnly: boolean;
}

function firstMatch(concerns: readonly Concern[], listing: Listing): string | null {
  for (const concern of concerns) {
    const what = concern.match(listing);
    if (what) return what;
  }
  return null;
}

function byMeaning(tag: string, term: Term, listing: Listing): string | null {
  const { text, concerns, guess } = term;
  const what = firstMatch(concerns, listing);
  if (!what) {
    const isGuessed = guess && firstMatch(guess.concerns, listing);
    return isGuessed
      ? `“${asTyped(term, tag)}” looks like a misspelling of ${guess.name}, which this is.`
      : null;
  }
  if (keyOfName(listing.folded) === keyOf(text)) return 'It is on your list by this name.';
  const isSameIngredient = listing.identities.some(({ inci }) => inci === what);
  if (!isSameIngredient) return `It is ${what}.`;
  return keyOfName(what) !== keyOf(text)
    ? `“${asTyped(term, tag)}” is another name for ${what}.`
    : `It is ${what} under another name.`;
}

const holdsWords = (listing: Listing, words: string) =>
  listing.spellings.some((spelling) => spelling.includes(words));

function describeLetters(tag: string, terms: readonly Term[], listing: Listing): Finding {
  // "EDTA" in Disodium EDTA is a relative. "Alcohol" in Cetyl Alcohol is not one of its group.
  const isSomethingElse = ({ text, concerns }: Term) =>
    concerns.some(({ kind }) => kind === 'group') ||
    (concerns.length > 0 && !holdsWords(listing, spacedOut(text)));
  const { identity } = listing;
  if (!identity || !terms.every(isSomethingElse)) {
    return { reason: `Its name contains “${tag}”.`, lettersOnly: false };
  }
  const role = identity.role.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
  return {
    reason: `Only the letters match: its name contains “${tag}”, but it is a different ingredient (${role}).`,
    lettersOnly: true,
  };
}

/** The test for one tag: by what it means, and then by its letters. */
export function findTag(tag: string): (listing: Listing) => Finding | null {
  const letters = foldText(tag);
  if (!letters) return () => null;
  const terms = readTag(tag);
  const needles = terms
    .filter(({ text }) => keyOf(text))
    .map(({ text }) => {
      const words = spacedOut(text);
      return { text, words: text.length < SHORTEST_TERM_BY_LETTERS ? words : words.trim() };
    });
  return (listing) => {
    for (const term of terms) {
      const reason = byMeaning(tag, term, listing);
      if (reason) return { reason, lettersOnly: false };
    }
    if (listing.folded.includes(letters)) return describeLetters(tag.trim(), terms, listing);
    const needle = needles.find(({ words }) => holdsWords(listing, words));
    return needle ? describeLetters(needle.text, terms, listing) : null;
  };
}

/** Gives the reason why a printed name falls under a tag, or null. */
export function matchTag(tag: string): (printedName: string) => string | null {
  const find = findTag(tag);
  return (printedName) => find(listingOf(printedName))?.reason ?? null;
}
