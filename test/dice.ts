import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const GRAINS = 2 ** 30;

/** Random choices that are the same on every run with the same seed. */
export function createDice(seed: number) {
  // Neighbouring seeds start alike, and part ways after a jump.
  const generator = xoroshiro128plus(seed).jump();
  const between = (least: number, most: number) =>
    unsafeUniformIntDistribution(least, most, generator);
  const fraction = () => between(1, GRAINS - 1) / GRAINS;
  return {
    between,
    chance: (probability: number) => fraction() < probability,
    normal: () => Math.sqrt(-2 * Math.log(fraction())) * Math.cos(2 * Math.PI * fraction()),
    oneIn: (count: number) => between(1, count) === 1,
    pick: <Item>(items: readonly Item[]) => items[between(0, Math.max(0, items.length - 1))],
  };
}

export type Dice = ReturnType<typeof createDice>;
