import { lazy } from '@dewprint/core/ingredients';
import { lexicon } from '../vocabulary/lexicon.ts';
import type { Word } from '../vocabulary/words.ts';
import { codeOf, isDigit, type Letter } from './letters.ts';

/** A node of the tree of all spellings. */
export interface Spelling {
  code: number;
  length: number;
  longer: Spelling[];
  /** More than one only for numbers: 12 and 1,2. */
  nameWords: Word[];
  proseWord: string | null;
}

export interface Match {
  spelling: Spelling;
  /** The index of the letter after it. */
  end: number;
  /** Of the misreadings that it supposes. */
  cost: number;
}

const OPENING_BUDGET = 7.5;
const BUDGET_PER_LETTER = 0.9;
const GREATEST_BUDGET = 20;
const ACCEPTED_COST_PER_LETTER = 1.45;
/** A well-read word yields to another only where the reader itself wavered between them. */
const COST_OF_A_CLOSE_CALL = 2.3;
const SHORTEST_PROTECTED_WORD = 4;
const COST_OF_CROSSING_A_COMMA = 6;

const newSpelling = (code: number, length: number): Spelling => ({
  code,
  length,
  longer: [],
  nameWords: [],
  proseWord: null,
});

const spellingTree = lazy(() => {
  const root = newSpelling(-1, 0);
  function nodeOf(text: string): Spelling {
    let node = root;
    for (const code of [...text].map(codeOf).filter((code) => code >= 0)) {
      let next = node.longer.find((child) => child.code === code);
      if (!next) node.longer.push((next = newSpelling(code, node.length + 1)));
      node = next;
    }
    return node;
  }
  for (const word of lexicon().nameWords.values()) nodeOf(word.text).nameWords.push(word);
  for (const word of lexicon().proseWords) nodeOf(word).proseWord = word;
  return root;
});

/** The budget grows along the word, which keeps the search narrow near the root. */
const budgetAt = (length: number) =>
  Math.min(GREATEST_BUDGET, OPENING_BUDGET + BUDGET_PER_LETTER * Math.max(0, length - 3));

const mostEditsAt = (length: number) => Math.min(4, 2 + Math.floor(length / 6));

/** Every word that the letters from `start` could spell, allowing for misreadings. */
export function matchWords(letters: Letter[], start: number): Match[] {
  const matches: Match[] = [];
  const exact: Match[] = [];

  function record(spelling: Spelling, end: number, cost: number, isExact: boolean): void {
    if (end === start || cost > ACCEPTED_COST_PER_LETTER * spelling.length) return;
    const match = { spelling, end, cost };
    const same = matches.find((other) => other.spelling === spelling && other.end === end);
    if (same) same.cost = Math.min(same.cost, cost);
    else matches.push(match);
    if (isExact && spelling.nameWords.length && spelling.length >= SHORTEST_PROTECTED_WORD) {
      exact.push(match);
    }
  }

  function search(node: Spelling, at: number, cost: number, edits: number): void {
    if (node.proseWord || node.nameWords.length) record(node, at, cost, edits === 0);
    const letter = letters[at];
    if (!letter) return;
    const budget = budgetAt(node.length + 1);
    const isInNumber = isDigit(node.code) && isDigit(letter.code);
    const joined = at === start || isInNumber ? cost : cost + letter.withinWord;

    if (joined <= budget) {
      const same = node.longer.find(({ code }) => code === letter.code);
      if (same) search(same, at + 1, joined, edits);
    }
    if (edits >= mostEditsAt(node.length + 1) || cost + letter.cheapestEdit > budget) return;

    for (const child of node.longer) {
      const replaced = joined + (letter.replace[child.code] ?? Infinity);
      if (replaced <= budget && child.code !== letter.code)
        search(child, at + 1, replaced, edits + 1);
      const inserted = cost + (letter.insertBefore[child.code] ?? Infinity);
      if (inserted <= budget) search(child, at, inserted, edits + 1);
    }
    const dropped = (letter.withinWord >= COST_OF_CROSSING_A_COMMA ? joined : cost) + letter.drop;
    if (dropped <= budget) search(node, at + 1, dropped, edits + 1);
  }

  search(spellingTree(), start, 0, 0);
  return matches.filter(({ end, cost }) =>
    exact.every((word) => word.end !== end || cost <= word.cost + COST_OF_A_CLOSE_CALL),
  );
}
