import { doubtOf } from './glyphs.ts';
import { lengthOf, type Track } from './layout/track.ts';
import { median } from './numbers.ts';
import { type Extent, SAMPLE_LENGTH } from './strip/prepareStrip.ts';
import type { Glyph, Line } from './types.ts';

/** A line while it is being read. */
export interface Draft {
  track: Track;
  read: Line['read'];
  glyphs: Glyph[];
  /** What the guide made of the glyphs. */
  kind: 'list' | 'prose' | 'other';
  isReread: boolean;
}

export interface PlannedRead {
  draft: Draft;
  extent: Extent;
}

/** Given what is known so far, what to read next. A plan is done when it has nothing to add. */
export type Plan = (blocks: Draft[][]) => PlannedRead[];

const DOUBTFUL = 1.6;
const HEADLINES = 4;
const HEADLINE_SIZE = 1.25;
/** In heights of the print. Shorter marks away from a list are mostly symbols. */
const SHORTEST_WORD = 1.5;
const WORTH_SAMPLING = 1.3 * SAMPLE_LENGTH;

const heightsLong = ({ track }: Draft): number => lengthOf(track) / track.height;
const isWord = (draft: Draft): boolean => heightsLong(draft) >= SHORTEST_WORD;

const whole = (drafts: Draft[]): PlannedRead[] =>
  drafts.filter(({ read }) => read !== 'whole').map((draft) => ({ draft, extent: 'whole' }));

const sample = (drafts: Draft[]): PlannedRead[] =>
  drafts
    .filter(({ read }) => read === 'none')
    .map((draft) => ({ draft, extent: heightsLong(draft) > WORTH_SAMPLING ? 'sample' : 'whole' }));

/** The lines at most `reach` rows from one of this kind. */
const near = (blocks: Draft[][], kind: Draft['kind'], reach: number): Draft[] =>
  blocks.flatMap((block) =>
    block.filter((_, row) =>
      block.slice(Math.max(0, row - reach), row + reach + 1).some((other) => other.kind === kind),
    ),
  );

export const sampleEvery =
  (rows: number): Plan =>
  (blocks) =>
    sample(blocks.flatMap((block) => block.filter(isWord).filter((_, row) => row % rows === 0)));

/** Reads outwards from each line of a list, and looks one line further in case it goes on. */
export const followLists: Plan = (blocks) => {
  const next = whole(near(blocks, 'list', 1));
  return next.length ? next : sample(near(blocks, 'list', 2));
};

/** Sparse samples come first, since the lines next to a hit are read in full anyway. */
export const FIND_LISTS = [followLists, sampleEvery(4), sampleEvery(2)];

export const followProse: Plan = (blocks) => whole(near(blocks, 'prose', 1));

/** Letters that ran together often come apart when a line is read wider. */
export const rereadDoubtful: Plan = (blocks) =>
  near(blocks, 'list', 0)
    .filter(({ glyphs, isReread }) => doubtOf(glyphs) > DOUBTFUL && !isReread)
    .map((draft) => ({ draft, extent: 'wider' }));

/** The largest print, where the product's name is. */
export const readHeadlines: Plan = (blocks) => {
  const words = blocks.flat().filter(isWord);
  const usual = median(words.map(({ track }) => track.height));
  const large = words.filter(({ track }) => track.height >= HEADLINE_SIZE * usual);
  return whole(large.sort((a, b) => b.track.height - a.track.height).slice(0, HEADLINES));
};
