import { memoised } from '../caching/index.ts';
import type { ReadState } from '../records/index.ts';
import { suspectTag, type Suspicion } from './doubts.ts';
import { listingOf } from './listing.ts';
import { findTag, type Finding } from './matchTag.ts';
import { asTyped, readTag } from './readTag.ts';

export interface AvoidanceMatch extends Finding {
  index: number;
  tag: string;
}

export interface AvoidanceDoubt {
  tag: string;
  /** The item that raises the doubt; null where it concerns the tag or the whole list. */
  index: number | null;
  cause: Suspicion['cause'] | 'partial' | 'unknownTag';
  /** A sentence fit to show under the tag. Every tag has the same one for a partial read. */
  reason: string;
}

export interface AvoidanceVerdict {
  state: 'found' | 'none' | 'uncertain';
  matches: AvoidanceMatch[];
  doubts: AvoidanceDoubt[];
}

const PARTIAL_READ = 'Only part of the list was read, so it may be in the rest.';
const TAGS_REMEMBERED = 100;

// A shelf of products repeats the same few thousand names.
const testsFor = memoised((tag) => {
  const find = findTag(tag);
  const suspect = suspectTag(tag);
  return {
    find: memoised((name) => find(listingOf(name))),
    suspect: memoised((name) => suspect(listingOf(name))),
  };
}, TAGS_REMEMBERED);

function doubtsAbout(tag: string, names: readonly string[], read: ReadState): AvoidanceDoubt[] {
  const doubts: AvoidanceDoubt[] = [];
  for (const term of readTag(tag)) {
    const { isKnown, guess } = term;
    if (isKnown) continue;
    const advice = guess ? `Did you mean ${guess.name}?` : 'Check its spelling in your profile.';
    const reason = `“${asTyped(term, tag)}” is not a name that Dewprint knows, so it could be listed under another. ${advice}`;
    doubts.push({ tag, index: null, cause: 'unknownTag', reason });
  }
  const { suspect } = testsFor(tag);
  names.forEach((name, index) => {
    const suspicion = suspect(name);
    if (suspicion) doubts.push({ tag, index, ...suspicion });
  });
  if (read === 'partial') doubts.push({ tag, index: null, cause: 'partial', reason: PARTIAL_READ });
  return doubts;
}

/** Whether any of the tags flags a name, which is quicker to tell than the whole verdict. */
export const isAvoided = (name: string, tags: readonly string[]): boolean =>
  tags.some((tag) => testsFor(tag).find(name));

/** Checks a list against a user's tags. `none` means that nothing leaves any tag in doubt. */
export function checkAvoidances(
  names: readonly string[],
  tags: readonly string[],
  read: ReadState,
): AvoidanceVerdict {
  const matches: AvoidanceMatch[] = [];
  const doubts: AvoidanceDoubt[] = [];
  for (const tag of new Set(tags)) {
    const { find } = testsFor(tag);
    let isSettled = false;
    names.forEach((name, index) => {
      const finding = find(name);
      if (!finding) return;
      matches.push({ index, tag, ...finding });
      isSettled ||= !finding.lettersOnly;
    });
    if (!isSettled) doubts.push(...doubtsAbout(tag, names, read));
  }
  matches.sort((a, b) => a.index - b.index);
  const state = matches.length ? 'found' : doubts.length ? 'uncertain' : 'none';
  return { state, matches, doubts };
}
