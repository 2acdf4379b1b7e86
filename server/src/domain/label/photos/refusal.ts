import { BLURRED } from '#server/domain/reader/ratings.ts';
import type { Page } from '#server/domain/reader/types.ts';
import { TIPS } from '../advice.ts';
import { isKnownName } from '../list/judge.ts';
import { isBoast, namesIn } from '../list/runs.ts';
import { isHeadingWord } from '../mending/tokens.ts';
import { categoryOfName } from '../pack/category.ts';
import { findOtherGoods } from '../pack/otherGoods.ts';
import { certaintyOf } from './doubts.ts';
import type { Reading } from './reading.ts';

const FEWEST_NAMES_WITHOUT_HEADING = 4;
const FEWEST_KEY_INGREDIENTS = 3;
const FEWEST_LETTERS_OF_PRINT = 15;
const MOST_LETTERS_ON_A_FRONT = 400;

/** A pack's front names a few ingredients too, so a short list counts only under its heading. */
function hasList(reading: Reading): boolean {
  const { items, headings } = reading.list;
  const legible = namesIn(reading.list).filter(
    (item) => certaintyOf(item, reading) !== 'illegible',
  );
  if (!legible.length || legible.length * 3 < items.length) return false;
  if (headings.some((heading) => heading === 'full' || heading === 'inactive')) return true;
  if (legible.some(({ drugActive, text }) => drugActive && text.includes('%'))) return true;
  if (headings.some(Boolean)) return legible.length >= FEWEST_KEY_INGREDIENTS;
  return (
    legible.length >= FEWEST_NAMES_WITHOUT_HEADING &&
    !isBoast(reading.list) &&
    legible.some(({ text }) => isKnownName(text))
  );
}

/** Why the photos give no report, as a tip for the next try; null when they do give one. */
export function findRefusal(reading: Reading, pages: Page[]): string | null {
  const { text, letters, passages, list } = reading;
  const otherGoods = findOtherGoods(
    text,
    list.items.map((item) => item.text),
  );
  if (otherGoods) return TIPS[otherGoods];
  if (hasList(reading)) return null;
  if (pages.some(({ sharpness }) => sharpness < BLURRED)) return TIPS.blurred;
  if (letters.filter(({ char }) => /\p{L}/u.test(char)).length < FEWEST_LETTERS_OF_PRINT)
    return TIPS.noText;
  if (letters.length <= MOST_LETTERS_ON_A_FRONT && categoryOfName(text)) return TIPS.front;
  return passages.some(({ tokens }) => tokens.some(isHeadingWord)) ? TIPS.unclear : TIPS.noList;
}
