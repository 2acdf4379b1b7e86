import { mean, sum } from '@dewprint/core/lists';
import type { Glyph, Guess } from './types.ts';

const isLetterOrDigit = ({ char }: Guess): boolean => /[\p{L}\d]/u.test(char);

export const textOf = (glyphs: Glyph[]): string => glyphs.map(({ char }) => char).join('');

export const confidenceOf = (glyphs: Glyph[]): number =>
  mean(glyphs.map(({ probability }) => probability));

/** How many letters the recogniser itself expects to have misread or dropped. */
export const doubtOf = (glyphs: Glyph[]): number =>
  sum(glyphs.filter(isLetterOrDigit).map(({ probability }) => 1 - probability)) +
  sum(glyphs.map(({ missedBefore }) => missedBefore.find(isLetterOrDigit)?.probability ?? 0));
