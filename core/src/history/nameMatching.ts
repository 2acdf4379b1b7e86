import { hasDigit, wordsOf } from './words.ts';

/** Fewer letters turn up inside, or one slip away from, too many words. */
const SHORTEST_LOOSE_WORD = 4;
/** Some scripts put no spaces between words. */
const OTHER_SCRIPT = /[^a-z0-9]/;

/** A text's letters from the start of each word on, so that "cerave" finds "Cera Ve". */
export function tailsOf(text: string): string[] {
  const words = wordsOf(text);
  return words.map((_, at) => words.slice(at).join(''));
}

/** True after one letter is changed, added, dropped or swapped with the next. */
function startsWithOneSlip(tail: string, typed: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === tail[at]) at += 1;
  const agreeFrom = (inTyped: number, inTail: number) => {
    while (inTyped < typed.length) if (typed[inTyped++] !== tail[inTail++]) return false;
    return true;
  };
  const isSwap = typed[at] === tail[at + 1] && typed[at + 1] === tail[at];
  return (
    agreeFrom(at + 1, at + 1) ||
    agreeFrom(at + 1, at) ||
    agreeFrom(at, at + 1) ||
    (isSwap && agreeFrom(at + 2, at + 2))
  );
}

type Test = (tails: readonly string[]) => boolean;

function holds(word: string): Test {
  if (word.length >= SHORTEST_LOOSE_WORD || OTHER_SCRIPT.test(word) || hasDigit(word)) {
    return (tails) => tails[0]?.includes(word) ?? false;
  }
  return (tails) => tails.some((tail) => tail.startsWith(word));
}

function nearlyHolds(word: string): Test {
  const exactly = holds(word);
  if (word.length < SHORTEST_LOOSE_WORD || hasDigit(word)) return exactly;
  return (tails) => exactly(tails) || tails.some((tail) => startsWithOneSlip(tail, word));
}

/** Tests for whether a text holds every typed word, in any order. */
export function wordMatcher(typed: string): { exactly: Test; nearly: Test } {
  const words = wordsOf(typed);
  const allOf =
    (tests: Test[]): Test =>
    (tails) =>
      tests.length > 0 && tests.every((test) => test(tails));
  return { exactly: allOf(words.map(holds)), nearly: allOf(words.map(nearlyHolds)) };
}
