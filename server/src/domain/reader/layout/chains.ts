/** Strings items together. Links are offered best first, and each item takes one on either side. */
export function buildChains<Item>(items: Item[], links: { from: Item; to: Item }[]): Item[][] {
  const chainOf = new Map(items.map((item) => [item, [item]]));
  for (const { from, to } of links) {
    const head = chainOf.get(from)!;
    const tail = chainOf.get(to)!;
    if (head === tail || head.at(-1) !== from || tail[0] !== to) continue;
    head.push(...tail);
    for (const item of tail) chainOf.set(item, head);
  }
  return [...new Set(chainOf.values())];
}
