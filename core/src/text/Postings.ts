/** An inverted index: for each key, the numbers of the things that have it. */
export class Postings<Key> {
  private readonly numbers = new Map<Key, number[]>();
  private readonly keys: Key[] = [];

  add(keys: Iterable<Key>, number: number): void {
    for (const key of keys) {
      const numbers = this.numbers.get(key);
      if (!numbers) {
        this.keys.push(key);
        this.numbers.set(key, [number]);
      } else if (numbers.at(-1) !== number) {
        numbers.push(number);
      }
    }
  }

  /** A list for each key that fits, so a number can come more than once. */
  where(fits: (key: Key) => boolean): number[][] {
    return this.keys.filter(fits).map((key) => this.numbers.get(key) ?? []);
  }
}
