export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key) {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const sum = (numbers: readonly number[]): number =>
  numbers.reduce((total, number) => total + number, 0);

export const sumOf = <Item>(items: readonly Item[], valueOf: (item: Item) => number): number =>
  items.reduce((total, item) => total + valueOf(item), 0);

export const mean = (numbers: readonly number[]): number =>
  numbers.length ? sum(numbers) / numbers.length : 0;

export const shareOf = <Item>(items: readonly Item[], counts: (item: Item) => boolean): number =>
  items.length ? items.filter(counts).length / items.length : 0;
