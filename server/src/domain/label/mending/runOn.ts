import { decode } from './decode.ts';
import { lettersOfText } from './letters.ts';
import { passagesOf } from './passages.ts';

/** Where each further name starts, in typed text that has no commas between its names. */
export function findNameStarts(text: string): number[] {
  const letters = lettersOfText(text);
  return passagesOf(decode(letters), letters)
    .slice(1)
    .map(({ from }) => letters[from]?.place ?? text.length);
}
