import { distance } from 'fastest-levenshtein';
import { lazy, memoised, obtain } from '../caching/index.ts';
import { catalogue } from './catalogue.ts';
import { ENDINGS, ROOTS, WORDS } from './data/wordParts.ts';
import { plantGenera, plants } from './plants.ts';
import { plantDescriptions, plantForms, plantParts } from './plantWords.ts';
import { tidy, wordsOf } from './spelling.ts';
import { tokensIn } from './tables.ts';

const LONGEST_PART = 11;
const SHORTEST_MENDED = 5;
const MOST_WORDS_MENDED = 2;
const LONG_WORD = 13;
// In chemistry the ending is the meaning: retinal and retinol, sulfite and sulfate.
const MEANINGFUL_ENDING = /(al|ol|[aeio]ne|[ai]te|ide|[ao]se|yl|in|ic|eth)s?$/;

const LOST_LAST_LETTER = /(en|on|id|at|[cn]o)$/;

const roots = lazy(() => new Set(tokensIn(ROOTS)));
const endings = lazy(() => new Set(tokensIn(ENDINGS)));

const listedWords = lazy(() => {
  const names = [
    ...catalogue().flatMap(({ inci, synonyms }) => [inci, ...synonyms]),
    ...plants().flatMap(({ latin, otherLatin, common }) => [latin, ...otherLatin, ...common]),
    ...plantGenera(),
    ...plantParts(),
    ...plantDescriptions(),
    ...plantForms().keys(),
    WORDS,
  ];
  return new Set(wordsOf(tidy(names.join(' '))));
});

/** Whether a word is a run of roots, each followed by at most two endings. */
function isBuiltFromParts(word: string): boolean {
  // For each position reached, the fewest endings in a row that lead there.
  const endingsBefore = new Map([[0, Infinity]]);
  for (let start = 0; start < word.length; start++) {
    const run = endingsBefore.get(start);
    if (run === undefined) continue;
    for (let end = start + 1; end <= Math.min(word.length, start + LONGEST_PART); end++) {
      const part = word.slice(start, end);
      if (roots().has(part)) endingsBefore.set(end, 0);
      else if (run < 2 && endings().has(part)) {
        endingsBefore.set(end, Math.min(run + 1, endingsBefore.get(end) ?? Infinity));
      }
    }
  }
  return endingsBefore.has(word.length) && !LOST_LAST_LETTER.test(word);
}

export const isListedWord = (word: string): boolean =>
  listedWords().has(word) || /^\d+$/.test(word);

/** Whether a word can be part of an ingredient's name. Numbers and locants always can. */
export const isKnownWord = (word: string): boolean =>
  word
    .split(/\d+/)
    .every((run) => run.length < 2 || listedWords().has(run) || isBuiltFromParts(run));

const sortedLetters = (word: string) => [...word].sort().join('');

function isSlipOf(typed: string, word: string): boolean {
  if (typed[0] !== word[0] || Math.abs(typed.length - word.length) > 2) return false;
  const edits = distance(typed, word);
  if (edits > 2) return false;
  const ending = MEANINGFUL_ENDING.exec(typed)?.[1];
  if (ending && !word.replace(/s$/, '').endsWith(ending) && typed !== `${word}e`) return false;
  const isLongAndAlike = typed.length >= LONG_WORD && typed.slice(0, 5) === word.slice(0, 5);
  return edits === 1 || isLongAndAlike || sortedLetters(typed) === sortedLetters(word);
}

/** Listed words under their first letter, and under their second in case the first was lost. */
const wordsByOpening = lazy(() => {
  const index = new Map<string, string[]>();
  for (const word of listedWords()) {
    for (const letter of new Set(word.slice(0, 2))) obtain(index, letter, () => []).push(word);
  }
  return index;
});

const wordsNear = memoised((typed): readonly string[] => {
  if (typed.length < SHORTEST_MENDED || /\d/.test(typed) || isKnownWord(typed)) return [];
  const candidates = wordsByOpening().get(typed.charAt(0)) ?? [];
  // A word that lost its start may have lost more: "thylparaben" could be ethyl or methyl.
  if (candidates.some((listed) => listed.endsWith(typed))) return [];
  return candidates.filter((listed) => isSlipOf(typed, listed));
});

/** The ways of reading a name if its unknown words are slips of listed ones. */
export function respellingsOf(text: string): string[] {
  const slips = wordsOf(text).filter((word) => wordsNear(word).length > 0);
  if (!slips.length || slips.length > MOST_WORDS_MENDED) return [];
  return slips.reduce(
    (texts, slip) => texts.flatMap((one) => wordsNear(slip).map((word) => one.replace(slip, word))),
    [text],
  );
}
