import type { Category } from '@dewprint/core/records';
import { phrase } from '../prose.ts';

// Where a product goes and how long it stays, from its folded name and the text around its list.

const NOT_RINSED = phrase('(no|not|dont|without|no need to) rins|sans rincage');
const LEAVE_ON = phrase('leave (on|in)\\b(?![^.]{0,20}(\\d|minute))');
const NAMED_AS_STAYING = phrase('wipes?\\b|towelette|overnight|sleep|sheet mask');
const NAMED_AS_RINSED = phrase(
  'shampoo|\\bscrub\\b|\\bwash\\b|shower|(clay|mud|charcoal)\\b.*mas[kq]',
);
const NAMED_AS_A_MASK = /\bmas(k|que)/;
const RINSE = phrase('rinse|wash off');
/** Rinsing the eyes after a mishap, or the face beforehand, is on every kind of product. */
const OTHER_RINSING =
  /\b(if|in case|in the event|should|accidental|contact|before (apply|us)\w*|in the morning)\b|to remove/;
const ONE_AREA = /\b(eyes?|lips?|hands?|foot|feet|body|neck|hair|scalp|nails?|cuticles?|shower)\b/;
const FACE = /\bfac(e|ial)\b/;

const directsRinsing = (text: string): boolean =>
  text.split('.').some((sentence) => RINSE.test(sentence) && !OTHER_RINSING.test(sentence));

export function isRinsedOff(category: Category, name: string, text: string): boolean {
  if (NOT_RINSED.test(text) || LEAVE_ON.test(text) || NAMED_AS_STAYING.test(name)) return false;
  if (category === 'cleanser') return true;
  const couldBeEither =
    category === 'treatment' || category === 'other' || NAMED_AS_A_MASK.test(name);
  return couldBeEither && (NAMED_AS_RINSED.test(name) || directsRinsing(text));
}

export const coversTheFace = (name: string): boolean => FACE.test(name) || !ONE_AREA.test(name);
