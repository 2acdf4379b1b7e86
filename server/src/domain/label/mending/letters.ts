import { lazy } from '@dewprint/core/caching';
import { sumOf } from '@dewprint/core/lists';
import type { Guess, Line } from '#server/domain/reader/types.ts';
import { codeOf } from './alphabet.ts';
import { editCostsAt, SURE, type EditCosts } from './editCosts.ts';
import { gapCosts, NO_TYPED_GAP, TYPED_GAP, type GapCosts } from './gapCosts.ts';

/**
 * A letter or digit of the print, with the spaces and marks that stand before it. An empty one
 * follows the last, to hold the marks after it.
 */
export interface Letter extends GapCosts {
  char: string;
  code: number;
  gap: string;
  /** The index of its line or, in typed text, of the character itself. */
  place: number;
  probability: number;
  /** Typed letters have none, so that no typed name can be mended into another. */
  editCosts: (() => EditCosts) | null;
}

/** Cyrillic comes out with capitals and digits in the middle of words. */
export const ANOTHER_SCRIPT = /\p{Ll}[\p{Lu}\d]\p{L}/u;
const ZEROS_READ_AS_LETTERS = /(?<=\do{0,3}\.?)o+(?=m?(?![a-z\d]))/gi;
const CHAIN_LENGTHS = /(?<=C)[1Iil][\dOoIil]-[\dIil][\dOo]/g;
const I_OF_COLOUR_INDEX = /(?<=C)1(?= ?[1-7]\d{4}(?!\d))/g;
/** The mean probability of letters that the reader could only guess at. */
const BLURRED = 0.72;

const letterOf = (char: string, gap: string, place: number, costs: GapCosts): Letter => ({
  char,
  code: codeOf(char),
  gap,
  place,
  probability: 1,
  editCosts: null,
  withinWord: costs.withinWord,
  betweenWords: costs.betweenWords,
  betweenNames: costs.betweenNames,
});

const withDigitsMended = (line: Line): Line => ({
  ...line,
  text: line.text
    .replace(ZEROS_READ_AS_LETTERS, (zeros) => '0'.repeat(zeros.length))
    .replace(CHAIN_LENGTHS, (range) => range.replace(/[il]/gi, '1').replace(/o/gi, '0'))
    .replace(I_OF_COLOUR_INDEX, 'I'),
});

export function lettersOfLines(lines: Line[]): Letter[] {
  const letters: Letter[] = [];
  let gap = '';
  let faint: Guess[] = [];
  let isOutOfSight = false;

  function addLetter(line: Line, place: number, at: number): void {
    const char = line.text.charAt(at);
    const previous = letters.at(-1);
    const approach = { previousCode: previous?.code ?? -1, faint, isOutOfSight };
    const letter = letterOf(char, gap, place, gapCosts(gap, (previous?.char ?? '') + char, faint));
    letter.probability = line.glyphs[at]?.probability ?? 1;
    letter.editCosts = lazy(() => editCostsAt(line, at, approach));
    letters.push(letter);
    [gap, faint, isOutOfSight] = ['', [], false];
  }

  lines.map(withDigitsMended).forEach((line, place) => {
    isOutOfSight ||= line.start !== 'clear';
    line.glyphs.forEach(({ char, missedBefore, alternatives }, at) => {
      faint.push(...missedBefore);
      if (codeOf(char) >= 0) return addLetter(line, place, at);
      gap += char;
      faint.push(...alternatives);
    });
    gap += '\n';
    isOutOfSight = line.end !== 'clear';
    if (place === lines.length - 1) addLetter(line, place, line.glyphs.length);
  });
  return letters;
}

export function lettersOfText(text: string): Letter[] {
  const letters: Letter[] = [];
  for (let place = 0; place <= text.length; place++) {
    const char = text.charAt(place);
    if (char && codeOf(char) < 0) continue;
    const gap = text.slice((letters.at(-1)?.place ?? -1) + 1, place);
    const isWithinWord = char && letters.length && !gap;
    letters.push(letterOf(char, gap, place, isWithinWord ? NO_TYPED_GAP : TYPED_GAP));
  }
  return letters;
}

export const isReadClearly = (letters: Letter[], start = 0, end = letters.length): boolean =>
  letters.slice(start, end).every(({ probability }) => probability >= SURE);

export const isBlurred = (letters: Letter[]): boolean =>
  sumOf(letters, ({ probability }) => probability) < BLURRED * letters.length;

/** The letters from `start` up to `end`, as they were read. */
export const printOf = (letters: Letter[], start: number, end: number): string =>
  letters
    .slice(start, end)
    .map(({ gap, char }, index) => (index ? gap + char : char))
    .join('');
