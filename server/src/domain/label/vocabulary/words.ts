import { foldText } from '@dewprint/core/text';

/** The parts of speech of an ingredient's name. */
export const WORD_CLASSES = [
  'genus', // Rosa
  'species', // Canina
  'plant', // Rosehip
  'part', // Seed
  'form', // Oil
  'modifier', // Hydrogenated
  'cation', // Sodium
  'radical', // Cetyl
  'stem', // Laureth, PEG: a number usually follows
  'acidic', // Stearic
  'ester', // Stearate, Chloride
  'polymer', // Copolymer
  'number',
  'letter',
  'substance', // Glycerin
] as const;
export type WordClass = (typeof WORD_CLASSES)[number];

export interface Word {
  /** Lower case and without accents. A number keeps its inner marks: "12-15". */
  text: string;
  /** As a label in mixed case prints it. */
  spelling: string;
  class: WordClass;
  /** Roughly how many products in a few thousand print it. */
  weight: number;
}

export const WORD = /\p{L}+|\d+(?:[-,/]\d+)*/gu;

export const wordsOf = (text: string): string[] => foldText(text).match(WORD) ?? [];

export const lettersOf = (text: string): string => foldText(text).replace(/[^a-z0-9]/g, '');

const CLASS_BY_SHAPE: [WordClass, RegExp][] = [
  ['number', /^\d/],
  ['letter', /^.$/],
  ['polymer', /polymer$/],
  [
    'stem',
    /(?:eth|peptide|quaternium|oxynol)$|^(?:peg|ppg|ci|polyglyceryl|polysorbate|poloxamer|nylon|polysilicone|benzophenone)$/,
  ],
  [
    'cation',
    /(?:sodium|potassium|calcium|magnesium|onium|dinium)$|^(?:zinc|copper|alumini?um|barium|manganese|ferric|ferrous|stannous|lithium|strontium)$/,
  ],
  ['radical', /(?:yl|ylene)$/],
  ['acidic', /..ic$/],
  ['ester', /..(?:ate|ide|ite)s?$/],
  ['modifier', /...(?:ated|[yi][sz]ed)$/],
];

export const classByShape = (text: string): WordClass =>
  CLASS_BY_SHAPE.find(([, shape]) => shape.test(text))?.[0] ?? 'substance';

export const canOpenName = (word: Word): boolean =>
  !['species', 'part', 'form', 'ester', 'polymer'].includes(word.class);

const SHORTEST_LONE_WORD = 5;

export function canCloseName(word: Word, wordCount: number): boolean {
  if (wordCount === 1) return word.class === 'substance' && word.text.length >= SHORTEST_LONE_WORD;
  return !['modifier', 'cation', 'radical', 'acidic'].includes(word.class);
}
