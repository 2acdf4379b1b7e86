import { useEffect, useMemo, useState } from 'react';

/** A third of a frame, so that a tap or a keystroke never waits long behind the work. */
const SLICE_MS = 5;

class SlicedMap<Item, Result> {
  readonly results: Result[] = [];

  constructor(
    private readonly items: readonly Item[],
    readonly map: (item: Item) => Result,
  ) {}

  /** Works for one slice, and says whether it has finished. */
  advance(): boolean {
    const { items, results } = this;
    const deadline = performance.now() + SLICE_MS;
    while (results.length < items.length && performance.now() < deadline) {
      results.push(this.map(items[results.length] as Item));
    }
    return results.length === items.length;
  }
}

/**
 * Maps a list a slice at a time, between frames. Until it has finished, `results` are those of the
 * last list that the same `map` finished. Both arguments must keep their identity between renders.
 */
export function useSlicedMap<Item, Result>(items: readonly Item[], map: (item: Item) => Result) {
  const job = useMemo(() => new SlicedMap(items, map), [items, map]);
  const [finished, setFinished] = useState<SlicedMap<Item, Result>>();

  useEffect(() => {
    if (!items.length) return;
    const work = () => {
      if (job.advance()) setFinished(job);
      else timer = setTimeout(work);
    };
    let timer = setTimeout(work);
    return () => clearTimeout(timer);
  }, [items, job]);

  const isDone = !items.length || finished === job;
  const earlier = finished?.map === map ? finished.results : undefined;
  return { isDone, results: isDone ? job.results : earlier };
}
