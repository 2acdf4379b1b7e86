import type { Formula } from '../formula/formula.ts';
import { foldProse } from '../prose.ts';
import { findFreeFrom } from './findFreeFrom.ts';
import { findPromises } from './findPromises.ts';
import type { FoundClaim, JudgedClaim } from './judgement.ts';

const LINKING_WORDS =
  /\b(no|not|does|contains?|free|from|of|formulated|made|with(out)?|added|any|zero|0)\b/g;
/** Dewprint never says these of a product, even in quotes. */
const REASSURANCES = /safe|toxic|clean/;

const INITIALS = /\b(spf|uv[ab]?|mci|c?mit?)(?![a-z])/g;

const lettersOf = (text: string): string => text.toLowerCase().replace(/s\b|[^a-z\d]/g, '');

/** "Fragrance-free (“sans parfum”)", so that the claim can be found on the pack. */
function textOf({ title, wording }: FoundClaim): string {
  const addsNothing = lettersOf(title).includes(lettersOf(wording.replace(LINKING_WORDS, '')));
  if (addsNothing || REASSURANCES.test(wording)) return title;
  const words = wording
    .replace(/[\s:•]+/g, ' ')
    .replace(/\b(won|doesn)t\b/, '$1’t')
    .replace(INITIALS, (letters) => letters.toUpperCase());
  return `${title} (“${words}”)`;
}

/** Finds the claims in the text around a list, and holds each against the formula. */
export function judgeClaims(prose: string, formula: Formula): JudgedClaim[] {
  const folded = foldProse(prose);
  const judged = new Map<string, JudgedClaim>();
  for (const claim of [...findFreeFrom(folded), ...findPromises(folded)]) {
    const { title, judge } = claim;
    if (!judged.has(title)) judged.set(title, { title, text: textOf(claim), ...judge(formula) });
  }
  return [...judged.values()];
}
