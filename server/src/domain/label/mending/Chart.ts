import type { Context } from '../vocabulary/grammar.ts';
import type { Token } from './tokens.ts';

/** A way to explain the letters up to some point, as a chain of tokens from the last backwards. */
export interface Path {
  cost: number;
  token: Token | null;
  previous: Path | null;
}

/** A path that is ready for a name's next word. */
export interface Opening {
  path: Path;
  cost: number;
  context: Context;
  opensName: boolean;
}

export const cheapest = <Option extends { cost: number }>(options: (Option | null)[]) =>
  options.reduce(
    (best, option) => (option && option.cost < (best?.cost ?? Infinity) ? option : best),
    null,
  );

/** The grammar's context within a name, or `null` outside one. */
type State = Context | null;

/** For each letter and each state, the cheapest path found that stops there. */
export class Chart {
  private readonly columns: Map<State, Path>[] = [];

  at(letter: number): Map<State, Path> {
    return (this.columns[letter] ??= new Map());
  }

  wouldTake(state: State, end: number, cost: number): boolean {
    return cost < (this.at(end).get(state)?.cost ?? Infinity);
  }

  offer(state: State, path: Path): void {
    const end = path.token?.end ?? 0;
    if (this.wouldTake(state, end, path.cost)) this.at(end).set(state, path);
  }
}
