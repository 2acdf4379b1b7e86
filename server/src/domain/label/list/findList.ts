import { foldText } from '@dewprint/core/text';
import { markAsides } from './asides.ts';
import { chooseRuns, dropRepeats } from './chooseRuns.ts';
import { splitIntoPieces, type Piece } from './pieces.ts';
import { tidyName } from './printedName.ts';
import { findRuns, namesIn, opensWithWater, type Item, type Run } from './runs.ts';

export interface FoundList {
  /** Each ingredient once, in order. Places refer to the text that was searched. */
  items: Item[];
  end: number;
  headings: Run['heading'][];
  /** Text in the midst of the list that is no part of any item. */
  skipped: Piece[];
  /** Names that stand elsewhere, and in no claim or direction. */
  unlistedNames: Item[];
  /** It holds the lists of more than one product, as a gift set's does. */
  isSeveral: boolean;
  /** Everything else. */
  prose: string;
}

const SHORTEST_SECOND_LIST = 5;

function distinct(items: Item[]): Item[] {
  const byLetters = new Map<string, Item>();
  for (const item of items) {
    const text = tidyName(item.text);
    const letters = foldText(text).replace(/[^\p{L}\d]/gu, '');
    const isName = /\p{L}/u.test(letters) || item.verdict === 'name';
    if (isName && !byLetters.has(letters)) byLetters.set(letters, { ...item, text });
  }
  return [...byLetters.values()];
}

function textOutside(text: string, runs: Run[]): string {
  let position = 0;
  const stretches = runs.map(({ items }) => {
    const stretch = text.slice(position, items[0]?.start);
    position = items.at(-1)?.end ?? position;
    return stretch;
  });
  return [...stretches, text.slice(position)]
    .map((stretch) => stretch.replace(/^[\s.,;]+/, '').trim())
    .filter(Boolean)
    .join('\n');
}

/** Finds the ingredient list in a label's text, whether typed or read from a photo. */
export function findList(text: string): FoundList {
  const pieces = markAsides(splitIntoPieces(text), text);
  const everyRun = findRuns(pieces);
  const runs = chooseRuns(everyRun, pieces);
  const kept = dropRepeats(runs);
  const unrepeated = runs.filter((run, index) => run === kept[index]);
  return {
    items: distinct(kept.flatMap(({ items }) => items)),
    end: runs.at(-1)?.items.at(-1)?.end ?? 0,
    headings: runs.map(({ heading }) => heading),
    skipped: unrepeated
      .flatMap((run, index) =>
        index && !run.heading ? pieces.slice(unrepeated[index - 1]?.to, run.from) : [],
      )
      .filter(
        ({ isAside, verdict, isBeforeColon }) =>
          !isAside && !(verdict === 'prose' && isBeforeColon),
      ),
    unlistedNames: everyRun.filter((run) => !runs.includes(run)).flatMap(namesIn),
    isSeveral:
      unrepeated.filter((run) => opensWithWater(run) && run.items.length >= SHORTEST_SECOND_LIST)
        .length > 1,
    prose: textOutside(text, runs),
  };
}
