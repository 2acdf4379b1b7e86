import { identify } from '@dewprint/core/ingredients';
import { capitalise } from '@dewprint/core/text';

/** Shorter runs of capitals are codes, as in "CI 77891". */
const WORD = /[a-zà-ÿ]{3,}/gi;

/**
 * An ingredient that was printed in capitals, made easier to read. An unrecognised one is left
 * alone, for comparing with the pack.
 */
export function inMixedCase(printed: string): string {
  const identity = printed === printed.toUpperCase() && identify(printed);
  if (!identity) return printed;
  const standardWords = identity.inci.match(WORD);
  return printed.replace(
    WORD,
    (word) =>
      standardWords?.find((standard) => standard.toUpperCase() === word) ??
      capitalise(word.toLowerCase()),
  );
}
