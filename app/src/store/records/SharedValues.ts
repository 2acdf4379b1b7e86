import type { Table } from './tables.ts';

/** The number under which a value is stored. */
export type Shared<Value> = number & { readonly refersTo?: Value };

/** Stores each distinct value once. Values are only ever added, so a number never changes meaning. */
export class SharedValues {
  private numbers: Map<string, number> | undefined;

  constructor(private readonly table: Table<unknown>) {}

  share<Value>(value: Value): Shared<Value> {
    this.numbers ??= new Map(
      this.table.entries().map(([key, stored]) => [JSON.stringify(stored), Number(key)]),
    );
    const json = JSON.stringify(value);
    const known = this.numbers.get(json);
    if (known !== undefined) return known;

    const number = this.table.keys.size;
    this.table.set(String(number), value);
    this.numbers.set(json, number);
    return number;
  }

  read<Value>(number: Shared<Value>): Value {
    return this.table.get(String(number)) as Value;
  }
}
