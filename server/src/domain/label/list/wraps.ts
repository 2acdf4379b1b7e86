import { lexicon } from '../vocabulary/lexicon.ts';
import { canOpenName, wordsOf } from '../vocabulary/words.ts';
import { isKnownName, judge } from './judge.ts';

const DANGLES = /(?:[-/\\([&]|\b(?:and|or|nor|of|from|with|without|no)|(?<![\d.,])0 ?%)$/i;
const OPEN_BRACKET = /\([^()]*$/;

const isWord = (letters: string) => lexicon().nameWords.has(letters.toLowerCase());

/** Puts wrapped text on one line. A hyphen goes only where it breaks a word: Niacin-amide. */
export function unwrap(text: string): string {
  if (!/-\s|\s\s|[\n\t]/.test(text)) return text;
  return text
    .replace(
      /(?<![\p{L}\d])([\p{L}\d]+)-\s(?=([\p{L}\d]+))/gu,
      (_, left: string, right: string) => {
        const isBroken =
          isWord(left + right) || (/^\p{Ll}/u.test(right) && !isWord(left) && !isWord(right));
        return isBroken && !/\d/.test(left + right) ? left : `${left}-`;
      },
    )
    .replace(/(?<=\S[/\\]|\d,)\n/g, '')
    .replace(/\s+/g, ' ');
}

/**
 * Whether the line break between two texts is a mere wrap. Where commas divide the names that is
 * the rule; where each name has its own line it is the exception.
 */
export function isWrap(left: string, right: string, amongCommas: boolean): boolean {
  if (DANGLES.test(left) || /^(?:[/\\()]|free$)/i.test(right)) return true;
  if (OPEN_BRACKET.test(left) && /^[^(]*\)/.test(right)) return true;
  if (isKnownName(left) && isKnownName(right) && !amongCommas) return false;
  if (isKnownName(`${left} ${right}`)) return true;

  const [first, second] = [judge(left), judge(right)];
  if (first === 'prose' || second === 'prose') return false;
  const next = lexicon().nameWords.get(wordsOf(right)[0] ?? '');
  if (next && !canOpenName(next) && second !== 'name') return true;
  if (!amongCommas || isKnownName(left) || isKnownName(right)) return false;
  return judge(`${left} ${right}`) === 'name' || (first !== 'name' && second !== 'name');
}
