import { distance } from 'fastest-levenshtein';
import { isAvoidedWord } from '../vocabulary/avoided.ts';
import { lettersOf } from '../vocabulary/words.ts';
import { printOf, type Letter } from './letters.ts';
import type { Passage } from './passages.ts';
import { spellKnownName, tokenOf, type Token } from './tokens.ts';

const GREATEST_SHARE_GUESSED = 1 / 3;

/** Leaves as printed an often avoided word that is only a guess: "Lnol" need not be Lanolin. */
export function withdrawGuesses(passage: Passage, letters: Letter[]): Passage {
  const { tokens } = passage;
  const isVouchedFor = tokens.length > 1 && spellKnownName(tokens);

  function isGuess({ word, mending, start, end, opensName }: Token): boolean {
    if (!word || !mending || isVouchedFor || !isAvoidedWord(word.text)) return false;
    const errors = distance(word.text, lettersOf(printOf(letters, start, end)));
    const endsLongerWord = !opensName && !letters[start]?.gap;
    return errors > (endsLongerWord ? 0 : GREATEST_SHARE_GUESSED * word.text.length);
  }

  return {
    ...passage,
    tokens: tokens.map((token) =>
      isGuess(token) ? tokenOf('strange', token.start, token.end, token.opensName) : token,
    ),
  };
}
