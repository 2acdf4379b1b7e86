import { Postings } from '../text/Postings.ts';
import { hasDigit, wordsOf } from './words.ts';

/** Fewer letters turn up inside, or one slip away from, too many words. */
const SHORTEST_LOOSE_WORD = 4;
/** Some scripts put no spaces between words. */
const OTHER_SCRIPT = /[^a-z0-9]/;

/** "SPF50" is "SPF 50". */
const partsOf = (text: string): string[] =>
  wordsOf(text).flatMap((word) => word.match(/\d+|\D+/g) ?? []);

function agreeFrom(typed: string, inTyped: number, word: string, inWord: number): boolean {
  while (inTyped < typed.length) if (typed[inTyped++] !== word[inWord++]) return false;
  return true;
}

/** True after one letter is changed, added, dropped or swapped with the next. */
function startsWithOneSlip(word: string, typed: string): boolean {
  if (word.length < typed.length - 1) return false;
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at += 1;
  const isSwap = typed[at] === word[at + 1] && typed[at + 1] === word[at];
  return (
    agreeFrom(typed, at + 1, word, at + 1) ||
    agreeFrom(typed, at + 1, word, at) ||
    agreeFrom(typed, at, word, at + 1) ||
    (isSwap && agreeFrom(typed, at + 2, word, at + 2))
  );
}

function testFor(typed: string, forgiving: boolean): (word: string) => boolean {
  if (OTHER_SCRIPT.test(typed)) return (word) => word.includes(typed);
  if (typed.length < SHORTEST_LOOSE_WORD || hasDigit(typed))
    return (word) => word.startsWith(typed);
  if (!forgiving) return (word) => word.includes(typed);
  return (word) =>
    word.includes(typed) ||
    startsWithOneSlip(word, typed) ||
    (word.length >= SHORTEST_LOOSE_WORD && typed.startsWith(word));
}

/** Numbered texts, searched by their words. */
export class WordIndex {
  private readonly words = new Postings<string>();
  private size = 0;

  add(text: string, number: number): void {
    const words = partsOf(text);
    // People type "antiaging" for "Anti-Aging", and run a brand's two words together.
    const joined = [...partsOf(text.replaceAll('-', '')), words.slice(0, 2).join('')];
    this.words.add([...words, ...joined], number);
    this.size = Math.max(this.size, number + 1);
  }

  /** Tells whether a text has every typed word, in any order. `forgiving` allows a slip in each. */
  finder(typed: string, { forgiving = false } = {}): (number: number) => boolean {
    const wanted = partsOf(typed);
    const wordsFound = new Uint16Array(this.size);
    wanted.forEach((word, before) => {
      for (const numbers of this.words.where(testFor(word, forgiving))) {
        for (const number of numbers) if (wordsFound[number] === before) wordsFound[number] += 1;
      }
    });
    return (number) => wanted.length > 0 && wordsFound[number] === wanted.length;
  }
}
