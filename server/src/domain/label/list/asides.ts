import { hasTechnicalWord, judge } from './judge.ts';
import { ENDS_IN_FREE, INTRODUCES_NAMES } from './markers.ts';
import type { Piece } from './pieces.ts';

/** A sentence with more names than this is the list itself, whatever opened it. */
const MOST_NAMES_IN_ASIDE = 5;
const MOST_NAMES_IN_PROSE = 3;
const ASIDE_LEADS: Piece['lead'][] = ['negation', 'absence', 'section'];
const FREE_OF_SOMETHING = /(?:^| )\S+[ -]free$/i;
const HAS_CONJUNCTION = /(?:^| )(?:and|or|nor|&) /i;
const AWAITS_ITEMS = /\b(?:without|from|of|contains?|no)$/i;

const countNames = (pieces: Piece[]) => pieces.filter(({ verdict }) => verdict === 'name').length;
const asProse = (piece: Piece): Piece => ({ ...piece, verdict: 'prose', isAside: true });

/** "Free from:" governs the sentence or the lines after it. */
function continuesAbsence(sentence: Piece[], { lead }: Piece): boolean {
  const last = sentence.at(-1);
  if (sentence[0]?.lead !== 'absence' || !last) return false;
  if (lead === 'negation') return true;
  if (last.isBeforeColon || AWAITS_ITEMS.test(last.text)) return lead === 'stop' || lead === 'line';
  return lead === 'line' && sentence.length > 1 && last.lead !== 'comma';
}

function sentencesOf(pieces: Piece[]): Piece[][] {
  const sentences: Piece[][] = [];
  for (const piece of pieces) {
    const open = sentences.at(-1);
    if (open && (piece.lead === 'comma' || continuesAbsence(open, piece))) open.push(piece);
    else sentences.push([piece]);
  }
  return sentences;
}

function isAside([first, ...rest]: Piece[]): boolean {
  if (!first) return false;
  const last = rest.at(-1) ?? first;
  const names = countNames(rest);
  switch (first.lead) {
    case 'absence':
      return true;
    case 'negation':
    case 'section':
      return names <= MOST_NAMES_IN_ASIDE;
    case 'stop':
    case 'line':
      if (ENDS_IN_FREE.test(last.text) && HAS_CONJUNCTION.test(last.text)) {
        return names <= MOST_NAMES_IN_ASIDE;
      }
      if (first.verdict !== 'prose') return false;
      return (
        names < (INTRODUCES_NAMES.test(first.text) ? MOST_NAMES_IN_ASIDE : MOST_NAMES_IN_PROSE)
      );
    default:
      return false;
  }
}

/** "Fragrance free" is a claim; "Bergamot Oil bergaptene free" is a name. */
const isClaim = ({ lead, text }: Piece) =>
  ASIDE_LEADS.includes(lead) ||
  (ENDS_IN_FREE.test(text) &&
    !(lead === 'comma' && judge(text.replace(FREE_OF_SOMETHING, '')) === 'name'));

/** "…, Fragrance without phthalates, Limonene": the list goes on after a remark in its midst. */
function interruptsList(
  [first, ...rest]: Piece[],
  previous: Piece | undefined,
  text: string,
): boolean {
  if (!first || previous?.lead !== 'comma' || previous.verdict === 'prose') return false;
  const isUnbroken = !/[.\n]/.test(text.slice(previous.end, first.start));
  return (
    isUnbroken &&
    !/ n?or /i.test(rest.at(-1)?.text ?? '') &&
    rest.some((piece) => hasTechnicalWord(piece.text))
  );
}

/** Marks as prose the names that a label only talks about: "made without alcohol, silicones". */
export const markAsides = (pieces: Piece[], text: string): Piece[] =>
  sentencesOf(pieces).flatMap((sentence, index, sentences) =>
    isAside(sentence) && !interruptsList(sentence, sentences[index - 1]?.at(-1), text)
      ? sentence.map(asProse)
      : sentence.map((piece) => (isClaim(piece) ? asProse(piece) : piece)),
  );
