import type { Context } from '../vocabulary/grammar.ts';
import type { Word } from '../vocabulary/words.ts';
import { isDigit } from './alphabet.ts';
import type { Letter } from './letters.ts';

/** Whether what was read may be taken for this number, at this point of a name. */
export function canBeNumber(
  read: Letter[],
  number: Word,
  { last, seen, fallback }: Context,
): boolean {
  if (last?.text === 'ci' && !/^\d{5}$/.test(number.text)) return false;
  // A lost mark may be restored, but one that was read is never ignored.
  const marks = read.slice(1).filter(({ gap }) => gap.trim()).length;
  if (marks >= number.text.split(/\D/).length) return false;
  // The 12 of Oleth-12 is not the 1,2 of 1,2-Hexanediol, nor is a plural's S a 5.
  const endsWord = read.every(({ code, gap }) => !gap && !isDigit(code));
  const needsPrecedent = endsWord || number.text.includes(',');
  return !needsPrecedent || (fallback?.seen ?? seen).has(number);
}
