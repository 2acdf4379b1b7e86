import { lazy } from '@dewprint/core/caching';
import { lexicon } from '../vocabulary/lexicon.ts';
import type { Word } from '../vocabulary/words.ts';
import { codeOf } from './alphabet.ts';

/** A node of the tree of all spellings: the letters from the root down to it. */
export interface Spelling {
  code: number;
  length: number;
  longer: Spelling[];
  /** More than one only for numbers: 12 and 1,2. */
  nameWords: Word[] | null;
  proseWord: string | null;
}

const newSpelling = (code: number, length: number): Spelling => ({
  code,
  length,
  longer: [],
  nameWords: null,
  proseWord: null,
});

const COMMON_WORD_WEIGHT = 100;
const RARE_WORD_WEIGHT = 20;

/** Any species counts as rare, since it is common only after its own genus. */
export const isRare = ({ nameWords, proseWord }: Spelling): boolean =>
  !proseWord &&
  (nameWords ?? []).every(
    (word) =>
      word.class === 'species' || (word.weight < RARE_WORD_WEIGHT && word.class !== 'number'),
  );

export const isCommon = ({ nameWords }: Spelling): boolean =>
  nameWords?.some((word) => word.weight >= COMMON_WORD_WEIGHT && word.class !== 'number') ?? false;

export function follow(node: Spelling, code: number): Spelling | undefined {
  for (const child of node.longer) if (child.code === code) return child;
  return undefined;
}

function add(root: Spelling, text: string): Spelling {
  let node = root;
  for (const char of text) {
    const code = codeOf(char);
    if (code < 0) continue;
    const existing = follow(node, code);
    const next = existing ?? newSpelling(code, node.length + 1);
    if (!existing) node.longer = [...node.longer, next];
    node = next;
  }
  return node;
}

export const spellingTree = lazy(() => {
  const root = newSpelling(-1, 0);
  for (const word of lexicon().nameWords.values())
    (add(root, word.text).nameWords ??= []).push(word);
  for (const word of lexicon().proseWords) add(root, word).proseWord = word;
  return root;
});
