import type { Line } from '#server/domain/reader/types.ts';
import type { Span } from '../list/cuts.ts';
import { NO } from '../list/markers.ts';
import { settleBorders } from './borders.ts';
import { decode } from './decode.ts';
import { divide } from './divide.ts';
import { isHeadingWord, type Token } from './tokens.ts';
import { lettersOfLines, printOf, type Letter } from './letters.ts';
import { passagesOf, type Passage } from './passages.ts';
import { rescue } from './rescue.ts';
import { withdrawGuesses } from './withdraw.ts';
import { isInCapitals, writeName } from './writeName.ts';

/** The reader's lines as someone would have typed them, with the source of every part. */
export interface Transcript {
  text: string;
  passages: (Passage & Span)[];
  letters: Letter[];
  lines: Line[];
}

const NAMES_IN_A_ROW = 3;
const MOST_LETTERS_AFTER_HEADING = 40;
const SHORTEST_WORD_AMID_NOISE = 4;
const PARAGRAPH = '\n\n';
/** Names after these words belong to the sentence: "made without parabens, silicones, dyes". */
const LEADS_TO_NAMES = new RegExp(
  String.raw`\b(?:${NO}|0|without|from|of|with|avec|and|or|contains?)$`,
  'i',
);

/** A short word next to noise is more likely a part of it: the "Be" of a brand's name. */
function lostSpace(...pair: (Token | undefined)[]): string {
  const words = pair.flatMap((token) => token?.proseWord ?? []);
  return words.length > 1 || words.some(({ length }) => length >= SHORTEST_WORD_AMID_NOISE)
    ? ' '
    : '';
}

function writeProse({ tokens, to }: Passage, letters: Letter[], isBeforeList: boolean): string {
  const heading = tokens.findLast(isHeadingWord);
  const lacksColon =
    isBeforeList &&
    heading &&
    !letters[heading.end]?.gap.includes(':') &&
    to - heading.end <= MOST_LETTERS_AFTER_HEADING;
  return tokens
    .map((token, index) => {
      const print = printOf(letters, token.start, token.end);
      const mended = isInCapitals(print) ? token.proseWord?.toUpperCase() : token.proseWord;
      const gap = index ? letters[token.start]?.gap || lostSpace(tokens[index - 1], token) : '';
      return gap + (token.mending ? mended : print) + (lacksColon && token === heading ? ':' : '');
    })
    .join('')
    .replace(/[([][^)\]]*$/, (unclosed) => unclosed.replace(/[([]/g, ' '));
}

/** Restores spaces, commas and misread letters, so that a photo can be parsed like typed text. */
export function mendLines(lines: Line[]): Transcript {
  const letters = lettersOfLines(lines);
  const found = passagesOf(settleBorders(decode(letters), letters, lines), letters)
    .flatMap((passage) => divide(passage, letters))
    .map((passage) => withdrawGuesses(rescue(passage, letters), letters));
  const isRow = (from: number) =>
    from >= 0 &&
    found.slice(from, from + NAMES_IN_A_ROW).filter(({ isName }) => isName).length ===
      NAMES_IN_A_ROW;

  let text = '';
  function gapBefore(passage: Passage, index: number): string {
    const previous = found[index - 1];
    const gap = letters[passage.from]?.gap ?? '';
    if (!previous) return '';
    if (passage.isName && /\+.?-|\+\/|±/.test(gap)) return ' +/- ';
    if (passage.isName && previous.isName) return ', ';
    const asRead = (previous.isName ? gap.replace(/[%)\]]/g, '') : gap.replace(/\($/, '')) || ' ';
    if (passage.isName) {
      if (LEADS_TO_NAMES.test(text.slice(-10))) return asRead;
      return isRow(index) || previous.tokens.at(-1)?.kind === 'noise' ? asRead + PARAGRAPH : asRead;
    }
    const [first] = passage.tokens;
    if (first?.proseWord === 'free' && !/^(?:from|of)$/.test(passage.tokens[1]?.proseWord ?? ''))
      return asRead;
    return isRow(index - NAMES_IN_A_ROW) || first?.kind === 'noise' ? PARAGRAPH + asRead : asRead;
  }

  const passages = found.map((passage, index) => {
    text += gapBefore(passage, index);
    const start = text.length;
    text += passage.isName
      ? writeName(passage, letters)
      : writeProse(passage, letters, isRow(index + 1));
    return { ...passage, start, end: text.length };
  });
  return { text, passages, letters, lines };
}
