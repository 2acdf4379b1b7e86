import { isDigit } from './alphabet.ts';
import { isReadClearly, type Letter } from './letters.ts';
import { EXACT, matchWords, QUICK, THOROUGH, type Match } from './matchWords.ts';
import { isCommon } from './spellingTree.ts';
import { isHeadingWord, type Token } from './tokens.ts';

/** A word this long is not spelt by chance. */
export const TELLING_WORD = 5;
const SHORT_WORD = 3;
const LONG_WORD = 7;
const LONGEST_GARBLED_STRETCH = 30;

/** Allowing for misreadings is slow, so this decides, from left to right, where it is worth it. */
export class WordFinder {
  /** Where the last long word ends that needed no mending, and the last that was part of a name. */
  private speltTo = 0;
  private listedTo = 0;
  private plainTo = 0;

  constructor(private readonly letters: Letter[]) {}

  /** Nothing starts or ends inside a typed word, or inside one that is plainly there. */
  isInsideWord(at: number): boolean {
    return (
      at > 0 &&
      (at < this.plainTo || this.letters[at]?.betweenWords === Infinity) &&
      !this.hasGapBefore(at)
    );
  }

  /** `before` is the likeliest token to end at this letter. */
  wordsAt(at: number, before: Token | null): Match[] {
    const length = before ? before.end - before.start : 0;
    if ((before?.word && length >= TELLING_WORD) || isHeadingWord(before)) this.listedTo = at;
    const followsWord =
      (before?.word ?? before?.proseWord) && length >= SHORT_WORD && at >= this.speltTo;
    const isInList = at - this.listedTo <= LONGEST_GARBLED_STRETCH;
    const mayStartWord =
      at === 0 ||
      this.hasGapBefore(at) ||
      followsWord ||
      (isInList && this.isBesideNumber(at, before));

    const exact = matchWords(this.letters, at, EXACT);
    for (const { spelling, end } of exact) {
      if (spelling.length >= TELLING_WORD) this.speltTo = Math.max(this.speltTo, end - 1);
    }
    const plain = mayStartWord && exact.find((match) => this.isPlain(at, match));
    if (plain) this.plainTo = plain.end;
    if (!this.letters[at]?.editCosts || !mayStartWord || plain) return exact;
    return matchWords(this.letters, at, isInList ? THOROUGH : QUICK);
  }

  private hasGapBefore(at: number): boolean {
    return (this.letters[at]?.withinWord ?? 0) > 0;
  }

  /** A number's first digit is often read as a letter: "Cl2-15". */
  private isBesideNumber(at: number, before: Token | null): boolean {
    const digits = this.letters.slice(Math.max(0, at - 1), at + 3).map(({ code }) => isDigit(code));
    return digits.includes(true) && (!(digits[0] && digits[1]) || before?.word?.class === 'stem');
  }

  /** Whether the word is surely there, and is not the start of a longer one that was misread. */
  private isPlain(start: number, { spelling, end }: Match): boolean {
    if (spelling.length < (isCommon(spelling) ? SHORT_WORD : TELLING_WORD)) return false;
    if (!isCommon(spelling) && !isReadClearly(this.letters, start, end)) return false;
    return (
      this.hasGapBefore(end) ||
      matchWords(this.letters, end, EXACT).some(
        (next) => next.spelling.length >= (this.hasGapBefore(next.end) ? SHORT_WORD : LONG_WORD),
      )
    );
  }
}
