import type { Line } from '#server/domain/reader/types.ts';
import { FREE_CLAIM, OTHER_SECTION } from '../list/markers.ts';
import { isUsualLast, PERFUME_WORDS } from '../vocabulary/avoided.ts';
import { lexicon } from '../vocabulary/lexicon.ts';
import { printOf, type Letter } from './letters.ts';
import { isInName, tokenOf, type Token } from './tokens.ts';

const LONGEST_CLAIM = 60;
const LONGEST_SUBJECT = 3;
const SHORTEST_CODE = 5;
const LARGER_TYPE = 1.5;
const WELL_WITHIN = 0.85;
/** A full stop or a new row, and no mark that would carry a list on. */
const NEW_SENTENCE = /^[^,•·:-]*[.\n][^,•·]*$/;
/** What shows that the name before it is the subject of a sentence, or part of a product's name. */
const PREDICATE =
  /^(?:is|are|helps?|can|may(?! contain| also)|(?:day |night |eye |face |body |hand )?(?:cream|serum|lotion))\b/;

const printFrom = ({ start }: Token, letters: Letter[]) =>
  printOf(letters, start, start + LONGEST_CLAIM);

/** "Fragrance" straight after a list is its last name, unless a phrase goes on from it. */
function isLastName(token: Token, letters: Letter[]): boolean {
  if (!PERFUME_WORDS.includes(token.proseWord ?? '')) return false;
  if (FREE_CLAIM.test(printFrom(token, letters))) return false;
  const rest = printOf(letters, token.end, token.end + LONGEST_CLAIM);
  const isClosed = /[.*(\n]/.test(letters[token.end]?.gap ?? '');
  return isClosed || /^\d/.test(rest) || rest.search(OTHER_SECTION) === 0;
}

/** A maker's code after the last name: "Parfum 80196.987". */
const isCode = ({ kind, start, end }: Token, { word }: Token, letters: Letter[]) =>
  kind === 'figure' &&
  end - start >= SHORTEST_CODE &&
  !letters[end]?.gap.includes('%') &&
  /^(?!colou?r)[a-z]{3}/.test(word?.text ?? '');

function settleAfterName(token: Token, index: number, tokens: Token[], letters: Letter[]): Token {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (!previous || !isInName(previous)) return token;
  if (isLastName(token, letters)) {
    const word = lexicon().nameWords.get(token.proseWord ?? '') ?? null;
    return { ...token, kind: 'word', word, proseWord: null, opensName: true };
  }
  const isLast = !next || !isInName(next);
  return isLast && isCode(token, previous, letters)
    ? tokenOf('noise', token.start, token.end)
    : token;
}

const widthOf = ({ box }: Line) => box.right - box.left;

/** A row with no marks after a list's full stop, in other type or where the list had room for it. */
function isCaption(place: number, lines: Line[]): boolean {
  const [earlier, above, row] = [lines[place - 2], lines[place - 1], lines[place]];
  if (!earlier || !above || !row || !/,.*\. ?$/.test(above.text) || /[,.:·•]/.test(row.text))
    return false;
  const wouldHaveFitted = widthOf(above) + widthOf(row) < WELL_WITHIN * widthOf(earlier);
  return wouldHaveFitted || row.height > LARGER_TYPE * above.height;
}

/** Where a caption ends that starts here. A scent or preservative is never risked as one. */
function endOfCaption({ start }: Token, letters: Letter[], lines: Line[]): number {
  const place = letters[start]?.place ?? 0;
  if (!isCaption(place, lines) || isUsualLast(lines[place]?.text ?? '')) return 0;
  return letters.findLastIndex((letter) => letter.place === place) + 1;
}

/** Where the names end that open a sentence here: "Fragrance & paraben free", "Retinol helps…". */
function endOfSubject(first: Token, following: Token[], letters: Letter[]): number {
  const [claim] = FREE_CLAIM.exec(printFrom(first, letters)) ?? [];
  if (claim) return first.start + claim.replace(/[^\p{L}\d]/gu, '').length;

  const subjectLength = following.findIndex((token) => !isInName(token) || token.opensName);
  const rest = following.slice(subjectLength);
  const start = rest[0]?.start ?? 0;
  const isAttached = subjectLength >= 0 && /^ ?$/.test(letters[start]?.gap ?? '');
  return isAttached && PREDICATE.test(rest.map(({ proseWord }) => proseWord).join(' ')) ? start : 0;
}

const asProse = ({ word, start, end, mending }: Token): Token =>
  word
    ? { ...tokenOf('prose', start, end), proseWord: word.text, mending }
    : tokenOf('noise', start, end);

/** The decoder sees only words. Where a list meets other print, this goes by the sense as well. */
export function settleBorders(tokens: Token[], letters: Letter[], lines: Line[]): Token[] {
  let proseTo = 0;
  return tokens
    .map((token, index) => {
      if (token.opensName && NEW_SENTENCE.test(letters[token.start]?.gap ?? '')) {
        const following = tokens.slice(index + 1, index + 2 + LONGEST_SUBJECT);
        proseTo = Math.max(
          proseTo,
          endOfSubject(token, following, letters),
          endOfCaption(token, letters, lines),
        );
      }
      return token.start < proseTo && isInName(token) ? asProse(token) : token;
    })
    .map((token, index, all) => settleAfterName(token, index, all, letters));
}
