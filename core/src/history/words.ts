import { foldText } from '../text/index.ts';

const APOSTROPHES_AND_MARKS = /['’‘`´™®©]/g;
const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/u;
/** Letters that Unicode does not treat as a plain letter with an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** "L’Oréal Crème-Gel" gives loreal, creme and gel. */
export const wordsOf = (text: string): string[] =>
  foldText(text.replace(APOSTROPHES_AND_MARKS, ''))
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .split(SEPARATORS)
    .filter(Boolean);

export const hasDigit = (word: string): boolean => /\d/.test(word);
