import { lazy } from '@dewprint/core/caching';
import { lexicon } from '../vocabulary/lexicon.ts';
import { WORD, type Word } from '../vocabulary/words.ts';
import type { Token } from './tokens.ts';
import { DIVIDES_NAMES } from './gapCosts.ts';
import { ANOTHER_SCRIPT, printOf, type Letter } from './letters.ts';
import type { Passage } from './passages.ts';

const CAPITALS_SHARE = 0.7;
/** A colour index whose "CI" was read as a bracket, or with its "I" twice. */
const MISREAD_COLOUR_INDEX = /^\(([1-7]\d{4})\)$|\bCI 1([1-7]\d{4})\b/;

const pairKey = (...words: (Word | null | undefined)[]) =>
  words.map((word) => (word && word.class !== 'number' ? word.text : '#')).join(' ');

/** The hyphen, slash or nothing that known names put between two words. */
const usualJoints = lazy(() => {
  const joints = new Map<string, string>();
  for (const { spelling, words } of lexicon().examples) {
    spelling
      .split(WORD)
      .slice(1, -1)
      .forEach((joint, index) => {
        const key = pairKey(words[index], words[index + 1]);
        if (!joints.has(key)) joints.set(key, /^[-/'&.]?$/.test(joint) ? joint : ' ');
      });
  }
  return joints;
});

export function isInCapitals(print: string): boolean {
  const count = (pattern: RegExp) => print.match(pattern)?.length ?? 0;
  return count(/\p{Lu}/gu) > CAPITALS_SHARE * count(/\p{L}/gu);
}

function jointBefore(token: Token, previous: Token, { gap, withinWord }: Letter): string {
  const closing = gap.replaceAll(']', ')').replace(/[^%)]/g, '');
  if (/[([]/.test(gap)) return `${closing} (`;
  if (/[/\\]/.test(gap)) return `${closing}/`;
  if (token.opensName && !closing && DIVIDES_NAMES.test(gap)) return ', ';
  if (closing) return `${closing} `;
  if (gap.includes('-')) return '-';
  if (token.kind === 'strange' || previous.kind === 'strange') return withinWord ? ' ' : '';
  const usual = usualJoints().get(pairKey(previous.word, token.word)) ?? ' ';
  return usual === '/' && gap === ' ' ? gap : usual;
}

/** Restores a lost bracket where the grammar puts it: Butyrospermum Parkii (Shea) Butter. */
function pairBrackets(joints: string[], tokens: Token[]): string[] {
  const paired = [...joints];
  const classAt = (index: number) => tokens[index]?.word?.class;
  const closeAfter = (opening: number, limit: number) => {
    let at = opening + 1;
    while (
      at < limit &&
      (tokens[opening]?.opensName || !['part', 'form'].includes(classAt(at) ?? ''))
    )
      at++;
    paired[at] = (paired[at] ?? '').replace(/^%?/, '$&)');
  };
  const openBefore = (closing: number) => {
    let at = closing - 1;
    while (at > 0 && !tokens[at]?.opensName && classAt(at - 1) !== 'species') at--;
    if (at > 0) paired[at] = ' (';
    else paired[closing] = (paired[closing] ?? '').replace(')', '');
  };

  let opening = -1;
  joints.forEach((joint, index) => {
    if (joint.includes(')')) {
      if (opening < 0) openBefore(index);
      opening = -1;
    }
    if (joint.includes('(')) {
      if (opening >= 0) closeAfter(opening, index);
      opening = index;
    }
  });
  if (opening >= 0) closeAfter(opening, tokens.length);
  return paired;
}

const asRead = ({ kind, start, end }: Token, letters: Letter[]) =>
  printOf(letters, start, end)
    .replace(/-?\n/g, kind === 'gloss' ? ' ' : '')
    .replace(/[;:()[\]|]|[,.](?!\d)/g, '');

/** The name as printed: known words in their right spelling, and the rest as it was read. */
export function writeName({ tokens, from, to }: Passage, letters: Letter[]): string {
  const joints = tokens.map((token, index) => {
    const [previous, letter] = [tokens[index - 1], letters[token.start]];
    if (previous && letter) return jointBefore(token, previous, letter);
    return letter?.gap.endsWith('(') ? '(' : '';
  });
  const ending = (letters[to]?.gap ?? '').replaceAll(']', ')').replace(/[^%)]/g, '');
  const words = tokens.map((token) => token.word?.spelling ?? asRead(token, letters));
  const name = pairBrackets([...joints, ending], tokens)
    .map((joint, index) => joint + (words[index] ?? ''))
    .join('');
  const latin = name
    .replace(MISREAD_COLOUR_INDEX, 'CI $1$2')
    .replace(/ ?\([^()]*\)/g, (gloss) => (ANOTHER_SCRIPT.test(gloss) ? '' : gloss));
  return isInCapitals(printOf(letters, from, to)) ? latin.toUpperCase() : latin;
}
