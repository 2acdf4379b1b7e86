import { isNegated, leadInTo, phrase } from '../prose.ts';
import type { FoundClaim } from './judgement.ts';
import { PROMISES } from './promises.ts';

/** Directions and warnings name other products: "use a broad spectrum sunscreen". */
const ADVICE = phrase(
  [
    '\\b(use|wear|apply|using) (an?|your)\\b',
    '\\b(use|wear|apply) (a )?(daily )?(sun|spf|broad)',
    '\\b(use|wear|before|after) $',
    '\\b(before|after|under) (your|an?|applying|using)\\b',
    'follow(ed)? (up )?(with|by|$)',
    '\\b(using|used|mix|pairs?|combines?|layers?|works|together|conjunction|compatible) (it|well)? $',
    '\\b(with|any|using) other',
    '\\bavoid|\\bif you|\\buse of\\b',
    '(minimum|at least) (of)? $',
  ].join('|'),
);
/** A line that stops on one of these words runs on into the next. */
const FINISHED_LINE =
  /(?<!\b(?:an?|your|other|with|by|use|wear|spectrum|minimum|least|before|after))\n/;
const REST_OF_WORD = /^[a-z\d]{1,6}\b/;

/** The promises that folded prose makes, in the order in which it makes them. */
export function findPromises(text: string): FoundClaim[] {
  const isClaimed = ({ index }: { index: number }) => {
    const leadIn = leadInTo(text, index);
    return !isNegated(leadIn) && !ADVICE.test(leadIn.split(FINISHED_LINE).at(-1) ?? '');
  };
  return PROMISES.flatMap(({ title, pattern, judge }) => {
    // Most labels make few promises, and a search is much cheaper than a list of matches.
    if (text.search(pattern) < 0) return [];
    const match = [...text.matchAll(pattern)].find(isClaimed);
    if (!match) return [];
    const { index, 0: words } = match;
    const wording = words + (REST_OF_WORD.exec(text.slice(index + words.length))?.[0] ?? '');
    return { title, judge, wording, index };
  }).sort((a, b) => a.index - b.index);
}
