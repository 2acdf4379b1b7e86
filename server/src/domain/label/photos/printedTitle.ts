import type { Line } from '#server/domain/reader/types.ts';
import { capitalise, foldText } from '@dewprint/core/text';
import { decode } from '../mending/decode.ts';
import { lettersOfLines, printOf, type Letter } from '../mending/letters.ts';
import type { Token } from '../mending/tokens.ts';
import { TELLING_WORD } from '../mending/WordFinder.ts';
import { isInCapitals } from '../mending/writeName.ts';
import { categoryOfName } from '../pack/category.ts';
import { couldBeTitle, LONGEST_TITLE } from '../pack/productName.ts';
import { lexicon } from '../vocabulary/lexicon.ts';

const CLEAR_LINE = 0.9;
const CLEAR_LETTER = 0.75;
const SLIGHT_MENDING = 4.5;
const MOST_LINES = 3;
const MOST_CANDIDATES = 12;
const LONGEST_BRAND_WORD = 14;
/** In heights of the line that names the kind of product. */
const NEIGHBOUR = { above: 0.65, below: 0.88, farthest: 1.5 };
/** What ™ and ® are read as. */
const STRAY_MARKS = /[^-&+%'./ ]/g;
const BRAND_WORD = /^(?:\p{Lu}\p{Ll}+(?:\p{Lu}\p{Ll}+)?|\p{Lu}+|\p{Lu}?\d{1,3}(?:ml|g)?)$/u;
/** The reader turns Cyrillic and Greek into the Latin letters that they resemble. */
const MAY_BE_ANOTHER_SCRIPT = /^[ABCEHKMNOPRTUWXYabcegmnoprtuwxy]+$/;
const SAYS_WHOM_IT_SUITS = /(?:for .*skin|skin types)$/i;
const LEADS_TO_PRODUCT =
  /(?:with|your|after|before|\b(?:use|try|apply|our|of|and|by|an?)|,)[ :]*$|best ?results|also ?(?:try|available)/i;

const isKnown = ({ word, proseWord, mending }: Token) =>
  Boolean(word ?? proseWord) && mending <= SLIGHT_MENDING;

function isInVocabulary(print: string): boolean {
  const { nameWords, proseWords } = lexicon();
  return nameWords.has(foldText(print)) || proseWords.has(foldText(print));
}

function spell(token: Token, letters: Letter[]): string {
  const print = printOf(letters, token.start, token.end);
  if (!token.mending) return print;
  const word = token.word?.text ?? token.proseWord ?? print;
  return isInCapitals(print) ? word.toUpperCase() : capitalise(word);
}

/** The letters between two spaces, if they are known words or a clearly read brand's name. */
function titleWord(start: number, end: number, tokens: Token[], letters: Letter[]): string | null {
  const print = printOf(letters, start, end);
  if (isInVocabulary(print)) return print;
  const words = tokens.filter((token) => token.start < end && token.end > start);
  const fillsSpace = words[0]?.start === start && words.at(-1)?.end === end;
  const hasLostSpaces =
    !/^\p{Lu}?\p{Ll}+$/u.test(print) && words.every((word) => word.end - word.start > 2);
  if (fillsSpace && words.every(isKnown) && (words.length === 1 || hasLostSpaces)) {
    return words.map((word) => spell(word, letters)).join(' ');
  }
  const brand = isInCapitals(print) ? print.toUpperCase() : print;
  const isLatinLine = tokens.some(
    (token) => isKnown(token) && token.end - token.start >= TELLING_WORD,
  );
  const isBrand =
    BRAND_WORD.test(brand) &&
    print.length <= LONGEST_BRAND_WORD &&
    (isLatinLine || !MAY_BE_ANOTHER_SCRIPT.test(print)) &&
    letters.slice(start, end).every(({ probability }) => probability >= CLEAR_LETTER);
  return isBrand ? brand : null;
}

/** The line with its spaces restored, unless any of it could be noise. */
function titleText(line: Line): string | null {
  if (/[,:;]|\.(?!\d)/.test(line.text)) return null;
  const letters = lettersOfLines([line]);
  const tokens = decode(letters);
  let text = '';
  let start = 0;
  for (const [end, { gap }] of letters.entries()) {
    if (!gap || end === 0) continue;
    const word = titleWord(start, end, tokens, letters);
    if (!word) return null;
    text += word + gap.replace(STRAY_MARKS, ' ');
    start = end;
  }
  const title = text.replace(/ +/g, ' ').replace(/[-'/ ]+$/, '');
  return couldBeTitle(title) ? title : null;
}

const areNeighbours = (a: Line, b: Line, reach: number) =>
  a.box.left < b.box.right &&
  b.box.left < a.box.right &&
  Math.max(a.box.top, b.box.top) - Math.min(a.box.bottom, b.box.bottom) < reach;

/** A pack beside this one, cut by the photo's edge; a run of translations; the end of a sentence. */
function belongsToOtherText(line: Line, lines: Line[]): boolean {
  if (line.start === 'edge' || line.end === 'edge' || /[-/] ?$/.test(line.text)) return true;
  const above = lines[lines.indexOf(line) - 1];
  return Boolean(
    above && areNeighbours(above, line, line.height) && LEADS_TO_PRODUCT.test(above.text),
  );
}

/** The largest line that names a kind of product, with the large lines next to it. */
export function findPrintedTitle(lines: Line[]): string | null {
  const titles = lines
    .filter(({ read, confidence }) => read === 'whole' && confidence >= CLEAR_LINE)
    .sort((a, b) => b.height - a.height)
    .slice(0, MOST_CANDIDATES)
    .flatMap((line) => {
      const text = titleText(line);
      return text ? { line, text } : [];
    });
  const kind = titles.find(({ text }) => /^[\p{Lu}\d]/u.test(text) && categoryOfName(text));
  if (!kind) return null;

  const { height } = kind.line;
  // Claims come under a name more often than over it.
  const smallestFor = ({ box }: Line) =>
    height * (box.top < kind.line.box.top ? NEIGHBOUR.above : NEIGHBOUR.below);
  const chosen = [kind];
  while (chosen.length < MOST_LINES) {
    const next = titles.find(
      (title) =>
        !chosen.includes(title) &&
        !SAYS_WHOM_IT_SUITS.test(title.text) &&
        title.line.height >= smallestFor(title.line) &&
        chosen.some(({ line }) => areNeighbours(line, title.line, NEIGHBOUR.farthest * height)),
    );
    if (!next || [...chosen, next].map(({ text }) => text).join(' ').length > LONGEST_TITLE) break;
    chosen.push(next);
  }
  if (chosen.some(({ line }) => belongsToOtherText(line, lines))) return null;
  const name = chosen
    .sort((a, b) => a.line.box.top - b.line.box.top)
    .map(({ text }) => text)
    .join(' ');
  return name.includes(' ') ? name : null;
}
