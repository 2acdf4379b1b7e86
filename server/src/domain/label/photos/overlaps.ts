import type { Glyph, Line } from '#server/domain/reader/types.ts';
import { distance } from 'fastest-levenshtein';
import { ALPHABET, codeOf } from '../mending/alphabet.ts';

/** A glyph, and where it stands. */
export interface Spot {
  line: Line;
  at: number;
  glyph: Glyph;
}

/** One printed letter, as each of two photos shows it. */
export interface Overlap {
  first: Spot;
  second: Spot;
  /** Roughly the number of letters around it on which both photos agree. */
  strength: number;
}

const SEED_LENGTH = 3;
const COST_OF_DISAGREEING = 2;
const WEAKEST_OVERLAP = 3;
/** The letters at the very edge of a photo or a bottle are often misread. */
const UNRELIABLE_LETTERS = 1;

function spell(line: Line) {
  const spots = line.glyphs.flatMap((glyph, at) =>
    codeOf(glyph.char) < 0 ? [] : { line, at, glyph },
  );
  const letters = spots.map(({ glyph }) => ALPHABET[codeOf(glyph.char)]).join('');
  return { spots, letters: letters.replaceAll('0', 'o').replace(/[1l]/g, 'i') };
}

/** How well two texts agree from where both start until the shorter ends. */
function agreement(a: string, b: string): number {
  const length = Math.min(a.length, b.length);
  const over = (count: number) =>
    count - COST_OF_DISAGREEING * distance(a.slice(0, count), b.slice(0, count));
  return Math.max(over(length), over(Math.max(0, length - UNRELIABLE_LETTERS)));
}

const backwards = (text: string) => [...text].reverse().join('');

function overlapOf(a: ReturnType<typeof spell>, b: ReturnType<typeof spell>): Overlap | undefined {
  const seedsByShift = new Map<number, number[]>();
  for (let inA = 0; inA + SEED_LENGTH <= a.letters.length; inA++) {
    const seed = a.letters.slice(inA, inA + SEED_LENGTH);
    for (let inB = b.letters.indexOf(seed); inB >= 0; inB = b.letters.indexOf(seed, inB + 1)) {
      seedsByShift.set(inA - inB, [...(seedsByShift.get(inA - inB) ?? []), inA + 1]);
    }
  }
  const overlaps = [...seedsByShift].flatMap(([shift, seeds]) => {
    const inA = seeds[Math.floor(seeds.length / 2)] ?? 0;
    const inB = inA - shift;
    const strength =
      agreement(a.letters.slice(inA), b.letters.slice(inB)) +
      agreement(backwards(a.letters.slice(0, inA)), backwards(b.letters.slice(0, inB)));
    const [first, second] = [a.spots[inA], b.spots[inB]];
    return first && second && strength >= WEAKEST_OVERLAP ? { first, second, strength } : [];
  });
  return overlaps.sort(strongestFirst)[0];
}

const strongestFirst = (a: Overlap, b: Overlap) => b.strength - a.strength;

/** Every pair of lines that may be parts of one printed line, the likeliest first. */
export function findOverlaps(first: Line[], second: Line[]): Overlap[] {
  const others = second.map(spell);
  return first
    .map(spell)
    .flatMap((line) => others.flatMap((other) => overlapOf(line, other) ?? []))
    .sort(strongestFirst);
}
