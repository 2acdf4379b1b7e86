import { isDigit } from './alphabet.ts';
import { isReadClearly, type Letter } from './letters.ts';
import { follow, isCommon, isRare, spellingTree, type Spelling } from './spellingTree.ts';

export interface Match {
  spelling: Spelling;
  /** The index of the letter after it. */
  end: number;
  /** Of the misreadings that it supposes. */
  cost: number;
  edits: number;
}

/** How much mending a search may suppose. It grows along the word, to stay narrow near the root. */
interface Effort {
  budget: number;
  budgetPerLetter: number;
  edits: number;
  editsPerLetter: number;
}

export const EXACT: Effort = { budget: 3, budgetPerLetter: 0, edits: 0, editsPerLetter: 0 };
export const QUICK: Effort = { budget: 2, budgetPerLetter: 1.2, edits: 1, editsPerLetter: 1 / 6 };
export const THOROUGH: Effort = {
  budget: 8,
  budgetPerLetter: 1.1,
  edits: 2,
  editsPerLetter: 1 / 5,
};

const GREATEST_BUDGET = 24;
const ACCEPTED = { perLetter: 1.5, longWord: 2, commonWord: 4 };
const MOST_LETTERS_SUPPLIED = 3;
const SHORTEST_PROTECTED_WORD = 4;
const COST_OF_CROSSING_A_COMMA = 6;
/** A look-alike, or a lost double or thin letter: what the reader gets wrong even when sure. */
const DEAREST_USUAL_SLIP = 5;

/** Short, rare words would otherwise be found in any noise. */
function acceptedCost(spelling: Spelling, lettersRead: number): number {
  const length = Math.min(spelling.length, lettersRead + MOST_LETTERS_SUPPLIED);
  return (
    ACCEPTED.perLetter * length +
    (length > 2 ? ACCEPTED.longWord : 0) +
    (isCommon(spelling) && length > 1 ? ACCEPTED.commonWord : 0)
  );
}

/** A depth-first walk of the spelling tree beside the letters, paying for each difference. */
class Search {
  readonly matches: Match[] = [];

  constructor(
    private readonly letters: Letter[],
    private readonly start: number,
    private readonly effort: Effort,
  ) {}

  walk(node: Spelling, at: number, cost: number, edits: number): void {
    if (node.proseWord ?? node.nameWords) this.record({ spelling: node, end: at, cost, edits });
    const letter = this.letters[at];
    if (!letter) return;
    const { effort } = this;
    const length = node.length + 1;
    const budget = Math.min(GREATEST_BUDGET, effort.budget + effort.budgetPerLetter * length);
    const isInNumber = isDigit(node.code);
    const joined = at === this.start || isInNumber ? cost : cost + letter.withinWord;

    if (!node.length && at > this.start && letter.withinWord >= COST_OF_CROSSING_A_COMMA) return;
    const same = follow(node, letter.code);
    if (same && joined <= budget) this.walk(same, at + 1, joined, edits);
    if (edits + 1 > effort.edits + effort.editsPerLetter * length || !letter.editCosts) return;
    const { replace, insertBefore, drop, cheapestEdit } = letter.editCosts();
    if (cost + cheapestEdit > budget) return;

    for (const child of node.longer) {
      const replaced = joined + (replace[child.code] ?? Infinity);
      if (replaced <= budget && child !== same) this.walk(child, at + 1, replaced, edits + 1);
      const inserted = cost + (insertBefore[child.code] ?? Infinity);
      if (inserted <= budget) this.walk(child, at, inserted, edits + 1);
    }
    const crossesComma = at > this.start && letter.withinWord >= COST_OF_CROSSING_A_COMMA;
    const dropped = cost + drop + (crossesComma ? letter.withinWord : 0);
    if (dropped <= budget) this.walk(node, at + 1, dropped, edits + 1);
  }

  private record(match: Match): void {
    const { spelling, end, cost } = match;
    const read = end - this.start;
    if (!read || cost > acceptedCost(spelling, read)) return;
    const same = this.matches.find((other) => other.spelling === spelling && other.end === end);
    if (!same) this.matches.push(match);
    else if (cost < same.cost) Object.assign(same, match);
  }
}

/** Plain print that is near a rare word is more likely a word that the vocabulary lacks. */
export const isFarFetched = (
  letters: Letter[],
  start: number,
  { spelling, end, cost, edits }: Match,
): boolean =>
  edits > 0 && cost > DEAREST_USUAL_SLIP && isRare(spelling) && isReadClearly(letters, start, end);

/** Every word that the letters from `start` could spell, allowing for misreadings. */
export function matchWords(letters: Letter[], start: number, effort: Effort): Match[] {
  const search = new Search(letters, start, effort);
  search.walk(spellingTree(), start, 0, 0);
  if (!effort.edits) return search.matches;

  // A word that was read clearly is never turned into another, however much commoner.
  const clear = search.matches.filter(
    ({ spelling, end, edits }) =>
      !edits &&
      spelling.nameWords &&
      spelling.length >= SHORTEST_PROTECTED_WORD &&
      isReadClearly(letters, start, end),
  );
  return search.matches.filter((match) =>
    clear.every((word) => word === match || word.end !== match.end),
  );
}
