import { identify, ingredientKey } from '@dewprint/core/ingredients';
import { distance } from 'fastest-levenshtein';
import type { FoundList } from '../list/findList.ts';
import { isKnownName } from '../list/judge.ts';
import { isReadClearly } from '../mending/letters.ts';
import {
  avoidedNamesIn,
  avoidedNamesNear,
  isOftenAvoided,
  isPartOfAvoidedName,
} from '../vocabulary/avoided.ts';
import { lexicon } from '../vocabulary/lexicon.ts';
import { lettersOf, wordsOf } from '../vocabulary/words.ts';
import { spell, type Evidence } from './evidence.ts';

/** How many more misread letters a rival may need, and still be the likelier reading. */
const FURTHER_SLIPS = { thanKnownName: 1, thanNewName: 3 };

const commonnessOf = (name: string) => identify(name)?.commonness ?? 0;

/** Whether the letters are near a commoner, often avoided name, which the list lacks. */
function hasRival(name: string, letters: string, slips: number, { items }: FoundList): boolean {
  return avoidedNamesNear(letters, slips).some(
    (rival) =>
      commonnessOf(rival) > commonnessOf(name) &&
      !items.some(({ text }) => ingredientKey(text) === ingredientKey(rival)),
  );
}

/** "Gum (Fragrance)", "Hexylene Limonene": a garbled word or a lost comma has buried a name. */
function buriesAvoidedName(text: string): boolean {
  const isPartOfWord = (name: string) =>
    wordsOf(text).some((word) => word !== name && word.includes(name));
  if (avoidedNamesIn(text).every(isPartOfWord)) return false;
  const [beforeBracket = ''] = text.split(/(?<=.)\(/);
  if (/^preservatives? ?$/i.test(beforeBracket)) return false;
  return !isOftenAvoided(beforeBracket) && (beforeBracket !== text || !isKnownName(text));
}

/** "Onene" is nearer to Nonene than to Limonene, but Nonene is far less likely. */
export function mayHideAvoidedName({ text, read, mending }: Evidence, list: FoundList): boolean {
  if (buriesAvoidedName(text)) return true;
  const isKnown = lexicon().names.has(lettersOf(text));
  if (!mending && (isKnown || isReadClearly(read))) return false;
  if (!isKnown && isPartOfAvoidedName(spell(read))) return true;
  const further = isKnown ? FURTHER_SLIPS.thanKnownName : FURTHER_SLIPS.thanNewName;
  return hasRival(text, spell(read), distance(spell(read), lettersOf(text)) + further, list);
}

/** A second Ethylparaben is a Methylparaben that has lost its first letter. */
export const repeatMayHideAvoidedName = (name: string, list: FoundList): boolean =>
  hasRival(name, lettersOf(name), 1, list);
