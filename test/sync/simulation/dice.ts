import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export function createDice(seed: number) {
  // Neighbouring seeds start alike, and part ways after a jump.
  const generator = xoroshiro128plus(seed).jump();
  const between = (least: number, most: number) =>
    unsafeUniformIntDistribution(least, most, generator);
  return {
    between,
    oneIn: (count: number) => between(1, count) === 1,
    pick: <Item>(items: readonly Item[]) => items[between(0, Math.max(0, items.length - 1))],
  };
}

export type Dice = ReturnType<typeof createDice>;
