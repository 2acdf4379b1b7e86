import { NAME_RULES } from './data/nameRules.ts';
import { plantAt } from './plants.ts';
import { titleOf, wordsOf } from './spelling.ts';
import { RARE } from './tables.ts';
import type { Recognised } from './types.ts';
import { isKnownWord } from './vocabulary.ts';

/** Places a name such as "PEG-35 Castor Oil" by its form, provided that all its words are real. */
export function recogniseBuiltName(text: string): Recognised | null {
  const words = wordsOf(text);
  const isSpecies = (at: number) => at > 0 && plantAt(words, at - 1)?.wordCount === 2;
  if (!words.every((word, at) => isKnownWord(word) || isSpecies(at))) return null;
  const spaced = words.join(' ');
  const rule = NAME_RULES.find(([, ...forms]) => forms.some((form) => form.test(spaced)));
  if (!rule) return null;
  return {
    inci: titleOf(text),
    kind: rule[0],
    commonness: RARE,
    traits: { families: [] },
    general: true,
  };
}
