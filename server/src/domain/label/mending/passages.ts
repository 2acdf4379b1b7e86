import { sumOf } from '@dewprint/core/lists';
import { isInName, tokenOf, type Token } from './tokens.ts';
import { DIVIDES_NAMES } from './gapCosts.ts';
import { ANOTHER_SCRIPT, printOf, type Letter } from './letters.ts';

/** One ingredient with all its synonyms, or everything that lies between two ingredients. */
export interface Passage {
  isName: boolean;
  tokens: Token[];
  /** Indexes of its first letter, and of the letter after its last. */
  from: number;
  to: number;
}

const LINKS_SYNONYMS = /[/\\([]/;
const MOST_TOKENS_IN_BRACKETS = 10;
const MOST_TOKENS_AFTER_LOST_BRACKET = 4;
const LONGEST_UNPLACED_NAME = 40;

/** The "PEG-8 Esters" of "Avocado Oil PEG-8 Esters" never stands alone. */
const isEsterOfOil = (tokens: Token[], index: number) =>
  tokens[index]?.word?.class === 'stem' && tokens[index + 2]?.word?.text === 'esters';

/** Whether the name so far leaves a bracket open, and the next bracket closes it. */
function isBracketed(gaps: string[], index: number, tokensBefore: number): boolean {
  const before = gaps
    .slice(index - Math.min(tokensBefore, MOST_TOKENS_IN_BRACKETS), index + 1)
    .join('');
  const after = gaps.slice(index + 1, index + 1 + MOST_TOKENS_IN_BRACKETS).join('');
  return /\([^()]*$/.test(before) && /^[^()]*\)/.test(after);
}

/** A little noise between two names, closed by a comma, is a name all the same. */
function isUnplacedName({ tokens, from, to }: Passage, letters: Letter[]): boolean {
  const isWholeWord = ({ kind, start, end }: Token) =>
    kind === 'prose' && letters[start]?.gap && letters[end]?.gap;
  const noise = sumOf(tokens, (token) => (isWholeWord(token) ? 0 : token.end - token.start));
  return (
    noise * 3 >= to - from &&
    to - from <= LONGEST_UNPLACED_NAME &&
    !tokens.some(({ proseWord }) => proseWord === 'free' || proseWord === 'no') &&
    !ANOTHER_SCRIPT.test(printOf(letters, from, to)) &&
    !/[.(]/.test(letters[from]?.gap ?? '') &&
    /[,•·]/.test(letters[to]?.gap ?? '')
  );
}

const asName = ({ from, to }: Passage): Passage => ({
  isName: true,
  tokens: [tokenOf('strange', from, to, true)],
  from,
  to,
});

export function passagesOf(tokens: Token[], letters: Letter[]): Passage[] {
  const gaps = [...tokens.map(({ start }) => letters[start]), letters.at(-1)].map(
    (letter) => letter?.gap ?? '',
  );
  const passages: Passage[] = [];

  /** "Aqua/Water", "Aqua (Water, Eau)" and "(Titanium Dioxide) CI 77891" are one ingredient each. */
  function continuesName(index: number, passage: Passage): boolean {
    const gap = gaps[index] ?? '';
    if (gap.includes('+')) return false;
    if (isBracketed(gaps, index, passage.tokens.length) && !gap.includes('(')) return true;
    if (!gap.trim() && isEsterOfOil(tokens, index)) return true;
    const ahead = gaps.slice(index + 1, index + 1 + MOST_TOKENS_AFTER_LOST_BRACKET).join('');
    if (!gap.trim() && /^[^(,.•·\n]*\)/.test(ahead)) return true;
    const isAfterOpeningBracket = gap.includes(')') && letters[passage.from]?.gap.includes('(');
    return !DIVIDES_NAMES.test(gap) && (LINKS_SYNONYMS.test(gap) || Boolean(isAfterOpeningBracket));
  }

  tokens.forEach((token, index) => {
    const last = passages.at(-1);
    const isName = isInName(token);
    if (last?.isName === isName && (!token.opensName || continuesName(index, last))) {
      last.tokens.push(token);
      last.to = token.end;
    } else {
      passages.push({ isName, tokens: [token], from: token.start, to: token.end });
    }
  });
  return passages.map((passage, index) =>
    !passage.isName &&
    passages[index - 1] &&
    passages[index + 1] &&
    isUnplacedName(passage, letters)
      ? asName(passage)
      : passage,
  );
}
