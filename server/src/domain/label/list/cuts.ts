import { identify } from '@dewprint/core/ingredients';
import {
  ABSENCE,
  DRUG_PURPOSE,
  FOOTNOTE,
  HEADING,
  kindOfHeading,
  MAY_CONTAIN,
  NEGATION,
  OTHER_SECTION,
  type Heading,
} from './markers.ts';

export interface Span {
  start: number;
  end: number;
}

/** What stands before a piece of text. The last three are phrases that belong to the piece. */
export type Lead = Heading | 'comma' | 'stop' | 'mayContain' | 'section' | 'absence' | 'negation';

export interface Cut extends Span {
  lead: Lead;
}

const NEARBY = 20;
const LONGEST_LEAD_IN = 80;
const LONGEST_BRACKET = 160;
const LONGEST_ACTIVES_PANEL = 600;

const SEPARATOR = /[,;|•·●▪■◦∙⋅‧・、\t]|(?<=\n|^)[-–—](?= ?\p{L}| )|\( ?(?:and|et|&) ?\)/giu;
const DASH = / [-–—](?=\s)/g;
/** "Formulated without the following ingredients:" heads no list. */
const NAMES_WHAT_IS_ABSENT =
  /(?:without|free (?:of|from)|not contain) (?:any of )?(?:the following|these)[^.:\n]*$/i;
const STOP = /\.{2,}|[.!?]|(?<!\d):|:(?!\d)|\n\n/g;
const ABBREVIATION =
  /(?<![\p{L}\d-])(?:\p{L}|no|ext|st|spp?|ssp|var|subsp|vit|alc|sod|ci|dr|incl)$/iu;

export const spansOf = (text: string, pattern: RegExp): Span[] =>
  Array.from(text.matchAll(pattern), ({ index, 0: match }) => ({
    start: index,
    end: index + match.length,
  }));

const before = (text: string, at: number) => text.slice(Math.max(0, at - NEARBY), at);
const after = (text: string, at: number) => text.slice(at, at + NEARBY);

/** Positions in a molecule rise, and name a diol or the like: 1,2-Hexanediol, but not Red 4,2-Bromo. */
function isBetweenLocants(left: string, right: string): boolean {
  const first = /(?<!\d)(\d) ?$/.exec(left)?.[1];
  const second = /^\s?(\d\d?)(?:,\d)?[\s-]{0,3}\p{L}*(?:di|tri|ene|ole)/iu.exec(right)?.[1];
  return Number(first) < Number(second);
}

/** The commas of 1,2-Hexanediol, N,N-Dimethyl, 0,5% and 10,000 ppm. */
function isCommaInName(text: string, { start, end }: Span): boolean {
  if (text[start] !== ',') return false;
  const [left, right] = [before(text, start), after(text, end)];
  const isInStrength =
    /(?<![\d-])\d{1,3}$/.test(left) && /^\d{1,3}(?:[,.]\d+)? ?(?:%|pp[mb]|iu|mg)/i.test(right);
  return (
    isInStrength || isBetweenLocants(left, right) || (/\bN'?$/i.test(left) && /^N'?-/i.test(right))
  );
}

/** The dots of 0.5%, C.I. 77491, Yellow No. 5, St. John's Wort and example.com. */
function isDotInName(text: string, { start, end }: Span): boolean {
  if (text.slice(start, end) !== '.') return false;
  const [left, right] = [before(text, start), after(text, end)];
  if (/[\d (]$/.test(left) && /^\d/.test(right)) return true;
  if (/^(?:com|net|org|co)\b|^ ?[,;)/]/i.test(right) || /www$/i.test(left)) return true;
  if (/denat$/i.test(left)) return /^ ?\(/.test(right);
  return ABBREVIATION.test(left) && !/vitamin \p{L}$/iu.test(left);
}

/** "Blend (Lanolin, Limonene)" holds ingredients; "Aqua (Water, Eau)" holds other names for one. */
function holdsIngredients(inside: string): boolean {
  if (!inside.includes(',')) return false;
  const parts = inside
    .replace(/^contains:? /i, '')
    .split(',')
    .filter((part) => !/\d{5}/.test(part));
  return new Set(parts.flatMap((part) => identify(part)?.inci ?? [])).size > 1;
}

/** Marks the characters in brackets that belong to the name outside, and finds those that open a list. */
function readBrackets(text: string) {
  const listOpenings: Span[] = [];
  const bracketed = new Uint8Array(text.length);
  const opened: number[] = [];
  for (const { index, 0: bracket } of text.matchAll(/[()[\]]/g)) {
    if ('(['.includes(bracket)) {
      opened.push(index);
      continue;
    }
    const start = opened.pop();
    if (start === undefined || index - start > LONGEST_BRACKET) continue;
    const inside = text.slice(start + 1, index);
    if (inside.search(MAY_CONTAIN) >= 0) continue;
    if (holdsIngredients(inside)) listOpenings.push({ start, end: start + 1 });
    else bracketed.fill(1, start + 1, index);
  }
  return { bracketed, listOpenings };
}

/** Without a colon, "ingredients" heads a list only where it opens a line or a sentence. */
function isHeading(text: string, { start, end }: Span): boolean {
  const opensLine = /(?:^|[\n.:)#*•] ?)$/.test(before(text, start));
  const isFootnote = /(?<!\*)\* ?$/.test(before(text, start));
  const sentence = text.slice(Math.max(0, start - LONGEST_LEAD_IN), start);
  if (NAMES_WHAT_IS_ABSENT.test(sentence)) return false;
  if (text[end - 1] === ':') return true;
  return (
    opensLine &&
    !isFootnote &&
    !/^ (?:are|is|may|from|of|that|in|with|lists)\b/i.test(after(text, end))
  );
}

function purposeCuts(text: string, headings: Cut[]): Cut[] {
  return headings.flatMap(({ lead, end: from }, index) => {
    if (lead !== 'active') return [];
    const to = Math.min(from + LONGEST_ACTIVES_PANEL, headings[index + 1]?.start ?? Infinity);
    return spansOf(text.slice(from, to), DRUG_PURPOSE).map(({ start, end }) => ({
      start: from + start,
      end: from + end,
      lead: 'stop' as const,
    }));
  });
}

/** Every place where punctuation or a phrase surely divides the text, in order. */
export function findCuts(text: string): Cut[] {
  const { bracketed, listOpenings } = readBrackets(text);
  const inTheOpen = (pattern: RegExp) =>
    spansOf(text, pattern).filter(({ start }) => !bracketed[start]);
  const as = (lead: Lead) => (span: Span) => ({ ...span, lead });
  const opening = (pattern: RegExp, lead: Lead) =>
    inTheOpen(pattern).map(({ start }) => ({ start, end: start, lead }));

  const headings = spansOf(text, HEADING)
    .filter((span) => isHeading(text, span))
    .map((span) => ({ ...span, lead: kindOfHeading(text.slice(span.start, span.end)) }));
  const separators = inTheOpen(SEPARATOR).filter((span) => !isCommaInName(text, span));
  // Among commas, a stray dash is more often a broken name: "PEG - 8".
  const dashes = inTheOpen(DASH);
  const dividingDashes = dashes.length * 3 > separators.length ? dashes : [];
  const candidates: Cut[] = [
    ...headings,
    ...spansOf(text, MAY_CONTAIN).map(as('mayContain')),
    ...purposeCuts(text, headings),
    ...spansOf(text, DRUG_PURPOSE)
      .filter(({ start }) => /%\)? $/.test(before(text, start)))
      .map(as('comma')),
    ...opening(ABSENCE, 'absence'),
    ...opening(NEGATION, 'negation'),
    ...opening(OTHER_SECTION, 'section'),
    ...opening(FOOTNOTE, 'section'),
    ...[...separators, ...dividingDashes, ...listOpenings].map(as('comma')),
    ...inTheOpen(STOP)
      .filter((span) => !isDotInName(text, span))
      .map(as('stop')),
  ];

  const cuts: Cut[] = [];
  for (const cut of candidates.sort((a, b) => a.start - b.start)) {
    if (cut.start >= (cuts.at(-1)?.end ?? 0)) cuts.push(cut);
  }
  return cuts;
}
