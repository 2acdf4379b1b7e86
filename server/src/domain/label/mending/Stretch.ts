import type { Path } from './Chart.ts';
import { tokenOf } from './tokens.ts';

/** The cheapest unfinished run of letters that spell no known word. It grows a letter at a time. */
export class Stretch {
  start = 0;
  cost = Infinity;
  private previous: Path | null = null;
  private opensName = false;

  constructor(private readonly kind: 'strange' | 'noise') {}

  /** Starts afresh at `start`, if that is cheaper than going on. */
  restart(start: number, previous: Path, cost: number, opensName = false): void {
    if (cost >= this.cost) return;
    this.start = start;
    this.previous = previous;
    this.cost = cost;
    this.opensName = opensName;
  }

  endingAt(end: number, extraCost = 0): Path {
    const token = tokenOf(this.kind, this.start, end, this.opensName);
    return { cost: this.cost + extraCost, token, previous: this.previous };
  }
}
