import type { Guess } from '#server/domain/reader/types.ts';

/**
 * What it costs to take the space between two letters in each of three ways. Every cost in this
 * folder is minus the log of a chance, so that costs add up.
 */
export interface GapCosts {
  withinWord: number;
  betweenWords: number;
  betweenNames: number;
}

const costs = (withinWord: number, betweenWords: number, betweenNames: number): GapCosts => ({
  withinWord,
  betweenWords,
  betweenNames,
});

export const DIVIDES_NAMES = /[,;.:•·|]/;

/** The first mark that fits decides. The reader loses some marks, so their absence rules nothing out. */
const BY_MARK: [RegExp, GapCosts][] = [
  [/[,;•·]/, costs(8, 6.5, 0)],
  [/[.:|]/, costs(6, 5, 0)],
  [/-\n/, costs(0, 0, 3)],
  [/[([/\\&]/, costs(5, 0, 0.5)],
  [/[*%+]/, costs(6, 2, 0)],
  [/[)\]]/, costs(5, 0, 2.5)],
  [/\n/, costs(2.5, 0, 2.5)],
  [/-/, costs(3, 0, 3)],
  [/./, costs(3, 0, 5)],
];
const BEFORE_CAPITAL = costs(1.5, 0, 4.5);
const BEFORE_SMALL_LETTER = costs(0, 2.5, 8);
const AMID_NUMBER = costs(0, 12, 6);
const UNMARKED = costs(0, 0.7, 5);
export const TYPED_GAP = costs(Infinity, 0, 1);
export const NO_TYPED_GAP = costs(0, Infinity, Infinity);
/** A mark that the reader nearly saw is far likelier than its own figure says. */
const FAINT_MARK_BOOST = 5;

function costsWithoutMark(pair: string): GapCosts {
  if (/\d\d/.test(pair)) return AMID_NUMBER;
  if (/\p{Ll}\p{Lu}/u.test(pair)) return BEFORE_CAPITAL;
  // The other small letters look like their capitals.
  return /.[abdefghnqrt]/.test(pair) ? BEFORE_SMALL_LETTER : UNMARKED;
}

export function gapCosts(gap: string, pair: string, faint: Guess[]): GapCosts {
  const plain = gap
    ? (BY_MARK.find(([mark]) => mark.test(gap))?.[1] ?? UNMARKED)
    : costsWithoutMark(pair);
  const comma = faint.find(({ char }) => DIVIDES_NAMES.test(char));
  if (!comma) return plain;
  const withComma = Math.max(0, -Math.log(comma.probability * FAINT_MARK_BOOST));
  return { ...plain, betweenNames: Math.min(plain.betweenNames, withComma) };
}
