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

/** In letters that a line is expected to have wrong. */
const DOUBTFUL = 1.6;
const MOST_REREADS = 8;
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

/** Several plans as one, so that the threads have work to share. The first to want a line gets it. */
const together =
  (...plans: Plan[]): Plan =>
  (blocks) =>
    plans
      .flatMap((plan) => plan(blocks))
      .filter((read, at, all) => all.findIndex(({ draft }) => draft === read.draft) === at);

/** Reads outwards from each line of a list. */
export const followLists: Plan = (blocks) => whole(near(blocks, 'list', 1));

/** One odd line, such as a row of colour numbers, need not be the end of a list. */
const lookPastLists: Plan = (blocks) => sample(near(blocks, 'list', 2));

/** Sparse samples come first, since the lines next to a hit are read in full anyway. */
export const FIND_LISTS = [followLists, sampleEvery(4), together(lookPastLists, sampleEvery(2))];

const followProse: Plan = (blocks) => whole(near(blocks, 'prose', 1));

/** Letters that ran together often come apart when a line is read wider. */
const rereadDoubtful: Plan = (blocks) => {
  const spent = blocks.flat().filter(({ isReread }) => isReread).length;
  return near(blocks, 'list', 0)
    .filter(({ glyphs, isReread }) => doubtOf(glyphs) > DOUBTFUL && !isReread)
    .sort((a, b) => doubtOf(b.glyphs) - doubtOf(a.glyphs))
    .slice(0, MOST_REREADS - spent)
    .map((draft) => ({ draft, extent: 'wider' }));
};

/** The largest print, where the product's name is. */
const readHeadlines: Plan = (blocks) => {
  const words = blocks.flat().filter(isWord);
  const usual = median(words.map(({ track }) => track.height));
  const large = words.filter(({ track }) => track.height >= HEADLINE_SIZE * usual);
  return whole(large.sort((a, b) => b.track.height - a.track.height).slice(0, HEADLINES));
};

export const READ_THE_REST = [...FIND_LISTS, together(rereadDoubtful, followProse, readHeadlines)];
