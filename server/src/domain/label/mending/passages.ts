import type { Token } from './decode.ts';
import { DIVIDES_NAMES } from './gaps.ts';
import type { Letter } from './letters.ts';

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

const isInName = ({ kind }: Token) => kind !== 'prose' && kind !== 'noise';

/** Whether the nearest bracket before the token opens and the nearest after it closes. */
function isBracketed(gaps: string[], index: number): boolean {
  const before = gaps.slice(Math.max(0, index - MOST_TOKENS_IN_BRACKETS), index + 1).join('');
  const after = gaps.slice(index + 1, index + 1 + MOST_TOKENS_IN_BRACKETS).join('');
  return /\([^()]*$/.test(before) && /^[^()]*\)/.test(after);
}

export function passagesOf(tokens: Token[], letters: Letter[]): Passage[] {
  const gaps = [...tokens.map(({ start }) => letters[start]), letters.at(-1)].map(
    (letter) => letter?.gap ?? '',
  );
  const passages: Passage[] = [];

  /** "Aqua/Water", "Aqua (Water, Eau)" and "(Titanium Dioxide) CI 77891" are one ingredient each. */
  function isSynonym(index: number, passage: Passage): boolean {
    const gap = gaps[index] ?? '';
    if (gap.includes('+')) return false;
    if (isBracketed(gaps, index) && !gap.includes('(')) return true;
    const isAfterOpeningBracket = gap.includes(')') && letters[passage.from]?.gap.includes('(');
    return !DIVIDES_NAMES.test(gap) && (LINKS_SYNONYMS.test(gap) || Boolean(isAfterOpeningBracket));
  }

  tokens.forEach((token, index) => {
    const last = passages.at(-1);
    const isName = isInName(token);
    if (last?.isName === isName && (!token.opensName || isSynonym(index, last))) {
      last.tokens.push(token);
      last.to = token.end;
    } else {
      passages.push({ isName, tokens: [token], from: token.start, to: token.end });
    }
  });
  return passages;
}
