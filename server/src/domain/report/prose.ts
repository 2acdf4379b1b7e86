import { foldText } from '@dewprint/core/text';

const DASHES = /[\u2010-\u2015\u2212]/g;
const APOSTROPHES = /['’`´]/g;
const BULLETS = /[•·●▪|✓✔*]/g;
/** Negations and advice stand this close before what they govern, in characters. */
const LEAD_IN_LENGTH = 60;

export const foldProse = (prose: string): string =>
  prose
    .replace(DASHES, '-')
    .replace(APOSTROPHES, '')
    .replace(BULLETS, '•')
    .split('\n')
    .map(foldText)
    .filter(Boolean)
    .join('\n');

/** In `source` a space stands for any gap between words, or for none: the reader often loses them. */
export const phrase = (source: string, flags = ''): RegExp =>
  new RegExp(source.replaceAll(' ', '[\\s-]{0,3}'), flags);

/** What its sentence says before `index`. */
export function leadInTo(text: string, index: number): string {
  const before = text.slice(Math.max(0, index - LEAD_IN_LENGTH), index);
  return before.split(/[.!?;•]/).at(-1) ?? '';
}

const NEGATION = phrase(
  '(\\bnon|(\\bnot|isnot|doesnot|never|isnt|arent|doesnt|wont|\\bno|without)' +
    '( (an?|be|for|use|on|as|yet|100 %|fully|entirely|certified|considered|suitable|recommended|intended|provide|offer)){0,4}' +
    '|\\bun(suitable( for)?)?) $',
);

export const isNegated = (leadIn: string): boolean => NEGATION.test(leadIn);
