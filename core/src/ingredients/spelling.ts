import { capitalise, foldText } from '../text/index.ts';

const FOOTNOTE_MARKS = /[*†‡°•●^™®©¹²³⁺"“”'’`]/g;
const STRENGTH = /[<>~]?(\d{0,3}[.,])?\d{1,6} ?(%|ppm\b|ppb\b)( ?[wv]\/[wv]\b)?/g;
const CERTIFIED_COLOUR = /\b(?:f ?)?d ?(?:&|and) ?c\b\.? ?/g;
const COLOUR_NUMBER =
  /\b(red|yellow|blue|green|orange|violet|black|brown) ?(?:no\.?|#)? ?(\d+)(?: (?:aluminum |al |calcium |barium )?lake)?/g;

const AMERICAN: Record<string, string> = {
  sulph: 'sulf',
  aluminium: 'aluminum',
  lysed: 'lyzed',
  ised: 'ized',
  colour: 'color',
  flavour: 'flavor',
  yoghurt: 'yogurt',
  ' hydrochloride': ' hcl',
  ' hci': ' hcl',
  α: 'alpha',
  β: 'beta',
  γ: 'gamma',
};
const RESPELT = new RegExp(Object.keys(AMERICAN).join('|'), 'g');

const PLAIN_NAME = /^[a-z]+([ /-][a-z]+|-\d+)*$/i;

const respelt = (text: string) => text.replace(RESPELT, (found) => AMERICAN[found] ?? found);

const tidyThoroughly = (printed: string): string =>
  respelt(foldText(printed.replace(FOOTNOTE_MARKS, '')))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[[{]/g, '(')
    .replace(/[\]}]/g, ')')
    .replace(STRENGTH, '')
    .replace(/ ?[\\/|] ?/g, '/')
    .replace(CERTIFIED_COLOUR, '')
    .replace(COLOUR_NUMBER, '$1 $2')
    .replace(/\bc\.? ?[il1]\.? ?(?:no\.?)?[ :-]?(\d{5})\b/g, 'ci $1')
    .replace(/\( ?\)/g, '')
    .replace(/ {2,}/g, ' ')
    .replace(/^[ .,:;+/-]+|[ .,:;+/-]+$/g, '');

/** A printed name in lower case and INCI's spelling, without footnote marks or a strength. */
export const tidy = (printed: string): string =>
  PLAIN_NAME.test(printed) ? respelt(printed.toLowerCase()) : tidyThoroughly(printed);

export const wordsOf = (text: string): string[] => text.match(/[a-z0-9\u00c0-\uffff]+/g) ?? [];

/** Tidy text without spaces or punctuation, except between digits: C12-15 is not C1-215. */
export const keyOf = (text: string): string =>
  text.replace(/(\d)[^a-z0-9]+(?=\d)/g, '$1_').replace(/[^a-z0-9_\u00c0-\uffff]+/g, '');

export const keyOfName = (name: string): string => keyOf(tidy(name));

export const numbersOf = (text: string): string => text.match(/\d+/g)?.join() ?? '';

// A bracket that is never closed runs to the end, as when a line is cut off.
const BRACKETED = /\(([^()]*)(?:\)|$)/g;

export const outsideBrackets = (text: string): string =>
  text
    .replace(BRACKETED, ' ')
    .replace(BRACKETED, ' ')
    .replace(/[ )]+/g, ' ')
    .replace(/ ?\/ ?/g, '/')
    .trim();

export const insideBrackets = (text: string): string[] =>
  [...text.matchAll(BRACKETED)].map((match) => match[1]?.trim() ?? '');

const ACRONYM =
  /^(peg|ppg|pg|pca|pvp|pvm|vp|va|ma|mea|dea|mipa|amp|edta|hdi|ipdi|smdi|ci|hc|se|dna|rna|c\d+|\d+m)$/;

/** Tidy text as INCI prints it. */
export const titleOf = (text: string): string =>
  text
    .replace(/[a-z0-9]+/g, (word) => (ACRONYM.test(word) ? word.toUpperCase() : capitalise(word)))
    .replace(/^Tea-/, 'TEA-')
    .replace(/\b[SR]h-/g, (prefix) => prefix.toLowerCase())
    .replace(/^(Ceramide )(.+)/, (_all, word: string, code: string) => word + code.toUpperCase());
