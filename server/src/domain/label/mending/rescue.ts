import { distance } from 'fastest-levenshtein';
import { grammar } from '../vocabulary/grammar.ts';
import { lexicon } from '../vocabulary/lexicon.ts';
import { lettersOf } from '../vocabulary/words.ts';
import { isReadClearly, printOf, type Letter } from './letters.ts';
import type { Passage } from './passages.ts';

/** The share of a word's letters that may be wrong. The rest of a longer name vouches for it. */
const TOLERANCE = { alone: 0.3, inName: 0.5 };
const COST_PER_LETTER = 6;
const SHORTEST_WORD = 5;

/**
 * A second chance for a name with one badly misread word, such as "Hexyl Gnamil": where just one
 * known name fits around that word, it is taken. The cost is high, so the name is marked as doubtful.
 */
export function rescue(passage: Passage, letters: Letter[]): Passage {
  const [token, ...others] = passage.tokens.filter(({ word }) => !word);
  if (token?.kind !== 'strange' || others.length || isReadClearly(letters, token.start, token.end))
    return passage;

  const at = passage.tokens.indexOf(token);
  const words = passage.tokens.flatMap(({ word }) => word ?? []);
  const context = words
    .slice(0, at)
    .reduce((before, word) => grammar().advance(before, word), grammar().start);
  const read = lettersOf(printOf(letters, token.start, token.end));
  const tolerance = words.length ? TOLERANCE.inName : TOLERANCE.alone;
  const [best, rival] = [...context.seen.keys()]
    .flatMap((word) =>
      word && word.text.length >= SHORTEST_WORD && word.class !== 'number'
        ? { word, errors: distance(word.text, read) }
        : [],
    )
    .filter(({ word, errors }) => errors <= tolerance * word.text.length)
    .filter(({ word }) =>
      lexicon().names.has(
        words
          .toSpliced(at, 0, word)
          .map(({ text }) => text)
          .join(''),
      ),
    )
    .sort((a, b) => a.errors - b.errors);
  if (!best || rival?.errors === best.errors) return passage;

  const mended = {
    ...token,
    kind: 'word' as const,
    word: best.word,
    mending: COST_PER_LETTER * best.errors,
  };
  return { ...passage, tokens: passage.tokens.with(at, mended) };
}
