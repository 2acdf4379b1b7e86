import { identify, ingredientKey } from '@dewprint/core/ingredients';
import { INTRODUCES_NAMES } from './markers.ts';
import type { Piece } from './pieces.ts';
import { isBoast, namesIn, opensWithWater, type Run } from './runs.ts';

const HEADING_WORTH_IN_NAMES = 3;
/** Prose rarely strings this many names together. */
const NAMES_THAT_MAKE_A_LIST = 4;
const LONGEST_INTERRUPTION = 120;
const NEW_SHARE_OF_A_REPEAT = 0.25;

/** "*Naturally occurring: Linalool, Limonene". */
const NAMES_MORE = /(?<!not |n't )(?:contains?|occurring|allergens|essential oils)$/i;

const isHeaded = ({ heading }: Run) => heading !== null && heading !== 'key';
const hasStrength = ({ items }: Run) => items.some(({ text }) => text.includes('%'));
const isMostlyNames = (run: Run) => namesIn(run).length * 2 >= run.items.length;

function worthOf(run: Run): number {
  const names = namesIn(run).length;
  if (run.heading === 'full' || run.heading === 'inactive') return names + HEADING_WORTH_IN_NAMES;
  return run.heading ? names / 2 : names;
}

/** A few names belong to the list beside them when little stands between, and no prose. */
function adjoins(run: Run, neighbour: Run, pieces: Piece[]): boolean {
  const [earlier, later] = run.from < neighbour.from ? [run, neighbour] : [neighbour, run];
  const distance = (pieces[later.from]?.start ?? 0) - (pieces[earlier.to - 1]?.end ?? 0);
  if (distance > LONGEST_INTERRUPTION || (later.heading && later.heading !== 'mayContain'))
    return false;
  const between = pieces.slice(earlier.to, later.from);
  if (opensWithWater(later) && !hasStrength(earlier)) return false;
  const isSubheading =
    between.length === 1 &&
    between.some(({ lead, text }) => lead === 'comma' || NAMES_MORE.test(text));
  const isRemark = between.length === 1 && later.items[0]?.lead === 'comma' && between[0]?.isAside;
  if (!between.length || isSubheading || isRemark) return true;
  return namesIn(run).length > 1 && between.every(({ verdict }) => verdict !== 'prose');
}

/** "Other ingredients" are all but the key or active ones named before them. */
const isPartOfList = (run: Run, main: Run) =>
  main.heading === 'inactive' &&
  run.to <= main.from &&
  (run.heading === 'key' || (run.to === main.from && hasStrength(run)));

/** Names above the list's heading, or that a sentence leads to, are only talked about. */
function isAdvertised(run: Run, main: Run, pieces: Piece[]): boolean {
  const isAboveHeading = main.heading === 'full' && run.to <= main.from;
  const opening = pieces.slice(Math.max(0, run.from - 1), run.from + 1);
  const isInSentence = opening.some(
    ({ lead, text }) => lead !== 'comma' && INTRODUCES_NAMES.test(text),
  );
  return (isAboveHeading || isInSentence) && !hasStrength(run) && isBoast(run);
}

/** The list, with its actives, its may-contain colours and any stretch that noise has cut off. */
export function chooseRuns(runs: Run[], pieces: Piece[]): Run[] {
  const [main] = runs.toSorted((a, b) => worthOf(b) - worthOf(a));
  if (!main) return [];
  const chosen = new Set([main]);
  const at = runs.indexOf(main);
  for (const outwards of [runs.slice(at + 1), runs.slice(0, at).reverse()]) {
    let neighbour = main;
    for (const run of outwards) {
      if (run.heading === 'key' && !isPartOfList(run, main)) continue;
      const isLong = namesIn(run).length >= NAMES_THAT_MAKE_A_LIST;
      if (isLong && !run.heading && isAdvertised(run, main, pieces)) continue;
      if (
        isHeaded(run) ||
        isPartOfList(run, main) ||
        (isMostlyNames(run) && (isLong || adjoins(run, neighbour, pieces)))
      ) {
        chosen.add(run);
        neighbour = run;
      }
    }
  }
  return runs.filter((run) => chosen.has(run));
}

/** Of a list printed again, as in a second language, keeps only known ingredients that are new. */
export function dropRepeats(runs: Run[]): Run[] {
  const seen = new Set<string>();
  return runs.map((run) => {
    const isSeen = ({ text }: Piece) => seen.has(ingredientKey(text));
    const added = run.items.filter((item) => identify(item.text) && !isSeen(item));
    const isRepeat =
      run.items.some(isSeen) && added.length <= NEW_SHARE_OF_A_REPEAT * run.items.length;
    run.items.forEach(({ text }) => seen.add(ingredientKey(text)));
    return isRepeat ? { ...run, items: added.filter(({ text }) => !identify(text)?.general) } : run;
  });
}
