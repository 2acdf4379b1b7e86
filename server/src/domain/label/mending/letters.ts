import type { Glyph, Guess, Line } from '#server/domain/reader/types.ts';
import { gapCosts, NO_TYPED_GAP, TYPED_GAP, type GapCosts } from './gaps.ts';

export const ALPHABET = 'abcdefghijklmnopqrstuvwxyz0123456789';
const FIRST_DIGIT = ALPHABET.indexOf('0');

const LAST_LATIN_CHARACTER = 0x24f;
const CODES = Array.from({ length: LAST_LATIN_CHARACTER }, (_, unit) =>
  ALPHABET.indexOf(String.fromCharCode(unit).normalize('NFD').charAt(0).toLowerCase()),
);

/** A character's place in the alphabet, or -1 for a space or mark. */
export const codeOf = (char: string): number => CODES[char.charCodeAt(0)] ?? -1;

export const isDigit = (code: number): boolean => code >= FIRST_DIGIT;

/** What it costs to suppose that the reader erred here. The arrays run by letter code. */
interface EditCosts {
  replace: number[];
  insertBefore: number[];
  drop: number;
  cheapestEdit: number;
}

/** A letter or digit of the print, with the spaces and marks that stand before it. */
export interface Letter extends EditCosts, GapCosts {
  char: string;
  code: number;
  probability: number;
  gap: string;
  /** The index of its line or, in typed text, of the character itself. */
  place: number;
}

export const SURE = 0.9;
const CERTAIN = 0.98;
/** The reader's second choice is right less often than its figure says. */
const RIVAL_DISTRUST = 1.5;
const LOOK_ALIKES = [
  'o0',
  'dq0o',
  'il1',
  'it',
  'lt',
  'ij',
  'ft',
  's5',
  'b8',
  'g6',
  'z2',
  'ce',
  'cg',
  'uv',
  'vy',
];
/** Letters that the reader makes of two characters printed close together. */
const FUSED_PAIRS: Record<string, string> = { m: 'rn', U: 'li', O: 'ci', d: 'cl', N: '/v' };
const ZEROS_READ_AS_LETTERS = /(?<=\d\.?)o+(?![a-z\d])/gi;
const THIN_LETTERS = [...'ilt'].map(codeOf);
const COST = {
  lookAlike: 4.5,
  digitForLetter: 1.4,
  overruleUnsure: 5.5,
  overruleSure: 7.5,
  overruleCertain: 10,
  dropStroke: 4.5,
  dropDigit: 4,
  insertAmidUnsure: 3.2,
  insertAmidSure: 6,
  insertOutOfSight: 2.5,
  insertDouble: 2.5,
  insertAmidStrokes: 3,
  thinLetterDiscount: 1,
};
/** Below this mean probability nearby, the reader is losing letters freely. */
const UNSURE_STRETCH = 0.8;
const NEIGHBOURS = 3;

const LOOK_ALIKE_CODES = [...ALPHABET].map((char) =>
  [...LOOK_ALIKES.filter((group) => group.includes(char)).join('')].map(codeOf),
);
const NEVER = [...ALPHABET].map(() => Infinity);
const NO_EDITS: EditCosts = {
  replace: NEVER,
  insertBefore: NEVER,
  drop: Infinity,
  cheapestEdit: Infinity,
};

/** A digit is never guessed: it must look like what was read, or have been nearly read. */
const forAnyLetter = (cost: number) => NEVER.slice().fill(cost, 0, FIRST_DIGIT);

function lower(costs: number[], code: number, cost: number): void {
  if (code >= 0) costs[code] = Math.min(costs[code] ?? Infinity, cost);
}

const costAgainst = (glyph: Glyph, rival: Guess) =>
  RIVAL_DISTRUST * Math.max(0, Math.log(glyph.probability / rival.probability));

function costOfOverruling({ probability }: Glyph): number {
  if (probability >= CERTAIN) return COST.overruleCertain;
  return probability >= SURE ? COST.overruleSure : COST.overruleUnsure;
}

function replaceCosts(glyph: Glyph, code: number): number[] {
  const isSure = glyph.probability >= SURE;
  const costs = forAnyLetter(costOfOverruling(glyph));
  for (const other of LOOK_ALIKE_CODES[code] ?? []) {
    lower(costs, other, isDigit(other) || isDigit(code) ? COST.digitForLetter : COST.lookAlike);
  }
  lower(costs, codeOf(FUSED_PAIRS[glyph.char]?.charAt(1) ?? ''), COST.lookAlike);
  for (const rival of glyph.alternatives) {
    const other = codeOf(rival.char);
    if (!(isSure && isDigit(code) && isDigit(other)))
      lower(costs, other, costAgainst(glyph, rival));
  }
  return costs;
}

function dropCost(glyph: Glyph, code: number): number {
  if (isDigit(code) && glyph.probability >= SURE) return Infinity;
  const mark = glyph.alternatives.find(({ char }) => codeOf(char) < 0);
  // A slash or a bracket is often read as one of these.
  const blind = /[IlJ]/.test(glyph.char) ? COST.dropStroke : costOfOverruling(glyph);
  const cost = mark ? Math.min(blind, costAgainst(glyph, mark)) : blind;
  return isDigit(code) ? cost + COST.dropDigit : cost;
}

function insertCosts(blind: number, previousCode: number, faint: Guess[]): number[] {
  const costs = forAnyLetter(blind);
  const thin = THIN_LETTERS.includes(previousCode) ? COST.insertAmidStrokes : Infinity;
  THIN_LETTERS.forEach((code) =>
    lower(costs, code, Math.min(thin, blind - COST.thinLetterDiscount)),
  );
  if (!isDigit(previousCode)) lower(costs, previousCode, COST.insertDouble);
  faint.forEach(({ char, probability }) => lower(costs, codeOf(char), -Math.log(probability)));
  return costs;
}

/** Two letters may be read as one, and a colour index that is a digit short has lost a double. */
function oftenLostBefore(text: string, at: number): Guess[] {
  const char = text.charAt(at);
  const firstHalf = FUSED_PAIRS[char]?.charAt(0);
  if (firstHalf) return [{ char: firstHalf, probability: 0.3 }];
  const around = isDigit(codeOf(char)) ? text.slice(Math.max(0, at - 8), at + 6) : '';
  return /C[.Il ]{1,4}\d{4}(?![\dOo])/.test(around) ? [{ char, probability: 0.1 }] : [];
}

function blindInsertCost(glyphs: Glyph[], at: number): number {
  const near = glyphs.slice(Math.max(0, at - NEIGHBOURS), at + NEIGHBOURS);
  const mean = near.reduce((sum, { probability }) => sum + probability, 0) / near.length;
  const sureness = Math.max(0, (mean - UNSURE_STRETCH) / (1 - UNSURE_STRETCH));
  return COST.insertAmidUnsure + sureness * (COST.insertAmidSure - COST.insertAmidUnsure);
}

const leastOf = (costs: number[]) => costs.reduce((a, b) => Math.min(a, b));

const editCosts = (replace: number[], insertBefore: number[], drop: number): EditCosts => ({
  replace,
  insertBefore,
  drop,
  cheapestEdit: Math.min(leastOf(replace), leastOf(insertBefore), drop),
});

/** It follows the last letter and holds the marks after it. */
const endMark = (gap: string, place: number, insertBefore: number[]): Letter => ({
  char: '',
  code: -1,
  probability: 1,
  gap,
  place,
  ...editCosts(NEVER, insertBefore, Infinity),
  ...gapCosts('.', '', []),
});

export function lettersOfLines(lines: Line[]): Letter[] {
  const letters: Letter[] = [];
  let gap = '';
  let faint: Guess[] = [];
  let isOutOfSight = false;
  lines.forEach((line, place) => {
    const text = line.text.replace(ZEROS_READ_AS_LETTERS, (zeros) => '0'.repeat(zeros.length));
    isOutOfSight ||= line.start !== 'clear';
    line.glyphs.forEach((glyph, at) => {
      const { probability } = glyph;
      const char = text.charAt(at);
      const code = codeOf(char);
      faint.push(...glyph.missedBefore, ...oftenLostBefore(line.text, at));
      if (code < 0) {
        gap += char;
        faint.push(...glyph.alternatives);
        return;
      }
      const previous = letters.at(-1);
      const blind = isOutOfSight ? COST.insertOutOfSight : blindInsertCost(line.glyphs, at);
      letters.push({
        char,
        code,
        probability,
        gap,
        place,
        ...editCosts(
          replaceCosts(glyph, code),
          insertCosts(blind, previous?.code ?? -1, faint),
          dropCost(glyph, code),
        ),
        ...gapCosts(gap, (previous?.char ?? '') + char, faint),
      });
      [gap, faint, isOutOfSight] = ['', [], false];
    });
    gap += '\n';
    isOutOfSight = line.end !== 'clear';
  });
  const blind = isOutOfSight ? COST.insertOutOfSight : COST.insertAmidSure;
  return [...letters, endMark(gap, lines.length - 1, insertCosts(blind, -1, faint))];
}

/** Typed letters are certain, so that nothing can be mended into another name. */
export function lettersOfText(text: string): Letter[] {
  const letters: Letter[] = [];
  for (let place = 0; place < text.length; place++) {
    const char = text.charAt(place);
    const code = codeOf(char);
    if (code < 0) continue;
    const gap = text.slice((letters.at(-1)?.place ?? -1) + 1, place);
    const costs = gap ? TYPED_GAP : NO_TYPED_GAP;
    letters.push({ char, code, probability: 1, gap, place, ...NO_EDITS, ...costs });
  }
  return [...letters, endMark(text.slice((letters.at(-1)?.place ?? -1) + 1), text.length, NEVER)];
}

/** Cyrillic comes out with capitals and digits in the middle of words. */
export const ANOTHER_SCRIPT = /\p{Ll}[\p{Lu}\d]\p{L}/u;

/** The letters from `start` up to `end`, as they were read. */
export const printOf = (letters: Letter[], start: number, end: number): string =>
  letters
    .slice(start, end)
    .map(({ gap, char }, index) => (index ? gap + char : char))
    .join('');
