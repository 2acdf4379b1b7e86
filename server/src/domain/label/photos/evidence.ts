import { sumOf } from '@dewprint/core/lists';
import type { Span } from '../list/cuts.ts';
import type { Letter } from '../mending/letters.ts';
import type { Token } from '../mending/tokens.ts';
import { lettersOf } from '../vocabulary/words.ts';
import { intersects, type Reading } from './reading.ts';

/** A name, the letters that it was made from, and what mending them cost. */
export interface Evidence {
  text: string;
  tokens: (Token & { read: Letter[] })[];
  read: Letter[];
  mending: number;
}

export const spell = (letters: Letter[]): string =>
  lettersOf(letters.map(({ char }) => char).join(''));

export function evidenceFor(
  name: Span & { text: string },
  { passages, letters }: Reading,
): Evidence {
  const tokens = passages
    .filter((passage) => passage.isName && intersects(passage, name))
    .flatMap((passage) => passage.tokens)
    .filter(({ kind }) => kind !== 'gloss')
    .map((token) => ({ ...token, read: letters.slice(token.start, token.end) }));
  const mending = sumOf(tokens, (token) => token.mending);
  return { text: name.text, tokens, read: tokens.flatMap(({ read }) => read), mending };
}
