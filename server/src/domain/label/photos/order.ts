import { LIKELY } from '#server/domain/reader/ratings.ts';
import type { Line } from '#server/domain/reader/types.ts';
import { guide } from '../vocabulary/guide.ts';

const FEWEST_LIST_LINES = 2;
const OPENS_LIST = /ingr[eé]di|(?:^|:) ?(?:aqua|water)/i;

function rankOf(sheet: Line[]): number {
  if (sheet.some(({ text }) => OPENS_LIST.test(text))) return 1;
  const listLines = sheet.filter(
    ({ text }) => /[,·•]/.test(text) && guide.listLikeness(text) >= LIKELY,
  );
  return listLines.length >= FEWEST_LIST_LINES ? 2 : 0;
}

/** Orders photos that share no print: the front, then the list's start, then the rest of it. */
export const inListOrder = (sheets: Line[][]): Line[][] =>
  sheets.toSorted((a, b) => rankOf(a) - rankOf(b));
