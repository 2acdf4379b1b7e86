import type { Glyph, Guess, Line } from '#server/domain/reader/types.ts';
import { ALPHABET, codeOf, FIRST_DIGIT, isDigit } from './alphabet.ts';

/** What it costs to suppose that the reader erred here. The arrays run by letter code. */
export interface EditCosts {
  replace: number[];
  insertBefore: number[];
  drop: number;
  cheapestEdit: number;
}

/** What lies between a letter and the one before it. */
interface Approach {
  previousCode: number;
  faint: Guess[];
  /** A line ends here at the edge of the photo or the pack, so letters may be missing. */
  isOutOfSight: boolean;
}

export const SURE = 0.9;
const CERTAIN = 0.98;
/** The reader's second choice is right less often than its figure says. */
const RIVAL_DISTRUST = 1.5;
const LOOK_ALIKES = 'dq0o il1 it lt ij ft s5 b8 g6 z2 ce cg hn uv vy'.split(' ');
/** Letters that the reader makes of two characters printed close together. */
const FUSED_PAIRS: Record<string, string> = {
  m: 'rn',
  n: 'ri',
  K: 'ic',
  U: 'li',
  O: 'ci',
  d: 'cl',
  N: '/v',
};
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
  const mean =
    near.reduce((sum, { probability }) => sum + probability, 0) / Math.max(1, near.length);
  const sureness = Math.max(0, (mean - UNSURE_STRETCH) / (1 - UNSURE_STRETCH));
  return COST.insertAmidUnsure + sureness * (COST.insertAmidSure - COST.insertAmidUnsure);
}

/** `at` may be one past the line's last glyph, where letters can only be supplied. */
export function editCostsAt({ glyphs, text }: Line, at: number, approach: Approach): EditCosts {
  const glyph = glyphs[at];
  const code = codeOf(text.charAt(at));
  const blind = approach.isOutOfSight ? COST.insertOutOfSight : blindInsertCost(glyphs, at);
  const insertBefore = insertCosts(blind, approach.previousCode, [
    ...approach.faint,
    ...oftenLostBefore(text, at),
  ]);
  const replace = glyph ? replaceCosts(glyph, code) : NEVER;
  const drop = glyph ? dropCost(glyph, code) : Infinity;
  return { replace, insertBefore, drop, cheapestEdit: Math.min(...replace, ...insertBefore, drop) };
}
