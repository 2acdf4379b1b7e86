import type { Category } from '@dewprint/core/records';
import type { KnownStep, Usage } from '../report/routine/routine.ts';

/** Thin before thick, and sunscreen on top. */
const LAYERS: Record<Category, number | null> = {
  cleanser: 0,
  serum: 1,
  treatment: 1,
  moisturizer: 2,
  sunscreen: 3,
  other: null,
};

const layerOf = ({ formula: { wholeFace, sunscreen, category } }: Usage) =>
  wholeFace ? LAYERS[sunscreen ? 'sunscreen' : category] : null;

/** Treatments are often put over a moisturiser on purpose, to soften them. */
const isBuffered = (first: Usage, second: Usage): boolean =>
  layerOf(first) === LAYERS.moisturizer &&
  (second.formula.category === 'treatment' || second.actives.includes('retinoid'));

export function isOutOfOrder(first: Usage, second: Usage): boolean {
  const [under, over] = [layerOf(first), layerOf(second)];
  return under !== null && over !== null && under > over && !isBuffered(first, second);
}

/** For each place among `others`, first to last, how many of them `usage` would be at odds with. */
export function faultsByPlace(others: readonly KnownStep[], usage: Usage): number[] {
  let faults = others.filter((other) => isOutOfOrder(usage, other)).length;
  const byPlace = [faults];
  for (const other of others) {
    faults += Number(isOutOfOrder(other, usage)) - Number(isOutOfOrder(usage, other));
    byPlace.push(faults);
  }
  return byPlace;
}

/** The place with the fewest faults: of several, the one just under the next layer, or the last. */
export function bestPlace(others: readonly KnownStep[], usage: Usage) {
  const byPlace = faultsByPlace(others, usage);
  const faults = Math.min(...byPlace);
  const nextLayer = others.find(
    (other, place) =>
      byPlace[place] === faults && (layerOf(other) ?? 0) > (layerOf(usage) ?? Infinity),
  );
  return { faults, before: nextLayer ?? others[byPlace.lastIndexOf(faults)] ?? null };
}
