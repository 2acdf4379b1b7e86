import { HEADING_WORDS } from '../vocabulary/data/prose.ts';
import { lexicon } from '../vocabulary/lexicon.ts';
import { wordsOf, type Word } from '../vocabulary/words.ts';

/**
 * A stretch of letters and what it is taken for. Within a name: a `word` of the vocabulary, a
 * `strange` word that it lacks, a `figure` kept as read, or a bracketed `gloss` in any language.
 * Outside: a `prose` word, or `noise`.
 */
export interface Token {
  kind: 'word' | 'strange' | 'figure' | 'gloss' | 'prose' | 'noise';
  start: number;
  end: number;
  opensName: boolean;
  word: Word | null;
  proseWord: string | null;
  /** The cost of the misreadings that it supposes. */
  mending: number;
}

export const tokenOf = (
  kind: Token['kind'],
  start: number,
  end: number,
  opensName = false,
): Token => ({
  kind,
  start,
  end,
  opensName,
  word: null,
  proseWord: null,
  mending: 0,
});

export const isInName = ({ kind }: Token): boolean => kind !== 'prose' && kind !== 'noise';

export const spellKnownName = (tokens: Token[]): boolean =>
  tokens.every(({ word }) => word) &&
  lexicon().names.has(tokens.map(({ word }) => word?.text).join(''));

const HEADINGS = new Set(wordsOf(HEADING_WORDS));

export const isHeadingWord = (token: Token | null | undefined): boolean =>
  HEADINGS.has(token?.proseWord ?? '');
