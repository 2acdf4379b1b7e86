import type { Line } from '#server/domain/reader/types.ts';
import { MAX_NAME_LENGTH } from '@dewprint/core/records';
import { decode } from '../mending/decode.ts';
import { lettersOfLines, printOf } from '../mending/letters.ts';
import { categoryOfName } from '../pack/category.ts';
import { couldBeTitle } from '../pack/productName.ts';

const CLEAR_LINE = 0.9;
const CLEAR_LETTER = 0.75;
const MOST_LINES = 3;
const MOST_CANDIDATES = 12;
const LONGEST_BRAND_WORD = 14;
/** In heights of the line that names the kind of product. */
const NEIGHBOUR = { smallest: 0.75, farthest: 1.5 };
/** What ™ and ® are read as. */
const STRAY_MARKS = /[^-&+%'./ ]/g;
const BRAND_WORD = /^(?:\p{Lu}\p{Ll}+(?:\p{Lu}\p{Ll}+)?|\p{Lu}+|\p{Lu}?\d{1,3}(?:ml|g)?)$/u;
/** The reader turns Cyrillic and Greek into the Latin letters that they resemble. */
const MAY_BE_ANOTHER_SCRIPT = /^[ABCEHKMNOPRTUWXYabcegmnoprtuwxy]+$/;

/** The line with its spaces restored, unless any of it could be noise. */
function titleText(line: Line): string | null {
  const letters = lettersOfLines([line]);
  const tokens = decode(letters);
  const isKnown = ({ word, proseWord, mending }: (typeof tokens)[number]) => Boolean(word ?? proseWord) && mending === 0;
  const starts = letters.flatMap(({ gap }, index) => (gap || index === 0 ? index : []));

  let text = '';
  for (const [index, start] of starts.slice(0, -1).entries()) {
    const end = starts[index + 1] ?? start;
    const within = tokens.filter((token) => token.start < end && token.end > start);
    const print = printOf(letters, start, end);
    const isSpelt = within.every((token) => isKnown(token) && token.start >= start && token.end <= end && (within.length === 1 || token.end - token.start > 2));
    const isBrand =
      BRAND_WORD.test(print) &&
      print.length <= LONGEST_BRAND_WORD &&
      !MAY_BE_ANOTHER_SCRIPT.test(print) &&
      letters.slice(start, end).every(({ probability }) => probability >= CLEAR_LETTER);
    if (!isSpelt && !isBrand) return null;
    const isRunTogether = isSpelt && !/^\p{Lu}?\p{Ll}+$/u.test(print);
    text += index ? letters[start]?.gap.replace(STRAY_MARKS, ' ').replace(/ +/g, ' ') : '';
    text += isRunTogether ? within.map((token) => printOf(letters, token.start, token.end)).join(' ') : print;
  }
  text += /^[%+]/.exec(letters.at(-1)?.gap ?? '')?.[0] ?? '';
  return couldBeTitle(text) && !/[,:;]|\.(?!\d)/.test(line.text) ? text : null;
}

const areNeighbours = (a: Line, b: Line, reach: number) =>
  a.box.left < b.box.right &&
  b.box.left < a.box.right &&
  Math.max(a.box.top, b.box.top) - Math.min(a.box.bottom, b.box.bottom) < reach;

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
  const chosen = [kind];
  while (chosen.length < MOST_LINES) {
    const next = titles.find(
      (title) =>
        !chosen.includes(title) &&
        title.line.height >= NEIGHBOUR.smallest * height &&
        chosen.some(({ line }) => areNeighbours(line, title.line, NEIGHBOUR.farthest * height)),
    );
    if (!next) break;
    chosen.push(next);
  }
  const name = chosen.sort((a, b) => a.line.box.top - b.line.box.top).map(({ text }) => text).join(' ');
  return name.includes(' ') ? name.slice(0, MAX_NAME_LENGTH) : null;
}
