import { lazy } from '@dewprint/core/caching';
import { catalogue, plantGenera, plants } from '@dewprint/core/ingredients';
import { capitalise, foldText } from '@dewprint/core/text';
import { GENERA, PLANT_WORDS, SPECIES } from './data/botany.ts';
import { NAMES_BY_COMMONNESS } from './data/names.ts';
import { FORMS, MODIFIERS, NAME_WORDS, PARTS } from './data/nameWords.ts';
import { FUNCTION_WORDS, HEADING_WORDS, LABEL_WORDS } from './data/prose.ts';
import { SPECIES_BY_GENUS } from './data/species.ts';
import { derivedWords } from './derivedWords.ts';
import { classByShape, WORD, wordsOf, type Word, type WordClass } from './words.ts';

export interface Name {
  spelling: string;
  words: Word[];
  weight: number;
}

interface Lexicon {
  /** Whole names, by their words run together. */
  names: Map<string, Name>;
  /** The names, and a typical one for each plant: what the grammar is learnt from. */
  examples: Name[];
  nameWords: Map<string, Word>;
  /** The words of the rest of a label. */
  proseWords: Set<string>;
}

/** Commonness becomes a count among this many products. */
const NOTIONAL_PRODUCTS = 2000;
const SYNONYM_SHARE = 0.03;
const LISTED_WORD_WEIGHT = 0.5;
const DERIVED_WORD_WEIGHT = 0.03;

const entriesOf = (list: string) =>
  list
    .split(/[;\n]/)
    .map((entry) => entry.trim())
    .filter(Boolean);
const spellingsOf = (text: string) => text.match(WORD) ?? [];

const binomials = () =>
  entriesOf(SPECIES_BY_GENUS).flatMap((entry) => {
    const [genus, ...species] = entry.split(/(?<=^\w+) |, /);
    return species.map((name) => `${genus} ${name}`);
  });

function plantExamples(): { name: string; commonness: number }[] {
  return [
    ...plants().flatMap(({ latin, otherLatin, common, commonness }) => [
      { name: `${latin} Extract`, commonness },
      ...common.map((everyday) => ({ name: `${everyday} Oil`, commonness: 0 })),
      ...[latin, ...otherLatin].flatMap((name) => [
        { name: `${name} Leaf Extract`, commonness: 0 },
        ...common.map((everyday) => ({ name: `${name} (${everyday}) Extract`, commonness: 0 })),
      ]),
    ]),
    ...binomials().map((name) => ({ name: `${name} Extract`, commonness: 0 })),
  ];
}

/** Where a word has two uses, such as Orange, the later list decides. */
function listedClasses(): Map<string, WordClass> {
  const latin = [
    ...plants().flatMap((plant) => [plant.latin, ...plant.otherLatin]),
    ...binomials(),
  ].map(wordsOf);
  const lists: [WordClass, string[]][] = [
    ['species', [...wordsOf(SPECIES), ...latin.flatMap((words) => words.slice(1))]],
    ['plant', wordsOf([PLANT_WORDS, ...plants().flatMap(({ common }) => common)].join(' '))],
    [
      'genus',
      [
        ...wordsOf([GENERA, ...plantGenera()].join(' ')),
        ...latin.flatMap((words) => words.slice(0, 1)),
      ],
    ],
    ['modifier', wordsOf(MODIFIERS)],
    ['part', wordsOf(PARTS)],
    ['form', wordsOf(FORMS)],
  ];
  return new Map(lists.flatMap(([wordClass, words]) => words.map((word) => [word, wordClass])));
}

function buildLexicon(): Lexicon {
  const classes = listedClasses();
  const nameWords = new Map<string, Word>();

  function addWord(spelling: string, weight: number): Word {
    const text = foldText(spelling);
    const word = nameWords.get(text) ?? {
      text,
      spelling: spelling.length === 2 ? spelling : capitalise(spelling),
      class: classes.get(text) ?? classByShape(text),
      weight: 0,
    };
    word.weight += weight;
    nameWords.set(text, word);
    return word;
  }

  function addName({ name, commonness }: { name: string; commonness: number }): Name {
    const weight = Math.max(1, commonness * NOTIONAL_PRODUCTS);
    return {
      spelling: name,
      weight,
      words: spellingsOf(name).map((word) => addWord(word, weight)),
    };
  }

  const names = [
    ...catalogue().flatMap(({ inci, synonyms, commonness }) => [
      { name: inci, commonness },
      ...synonyms.map((name) => ({ name, commonness: commonness * SYNONYM_SHARE })),
    ]),
    ...NAMES_BY_COMMONNESS.flatMap(([commonness, list]) =>
      entriesOf(list).map((name) => ({ name, commonness })),
    ),
  ].map(addName);
  const examples = [...names, ...plantExamples().map(addName)];
  const listed = [
    NAME_WORDS,
    FORMS,
    PARTS,
    MODIFIERS,
    GENERA,
    SPECIES,
    PLANT_WORDS,
    ...plantGenera(),
  ];
  spellingsOf(listed.join(' ')).forEach((word) => addWord(word, LISTED_WORD_WEIGHT));
  derivedWords().forEach((word) => addWord(word, DERIVED_WORD_WEIGHT));

  return {
    names: new Map(names.map((name) => [name.words.map(({ text }) => text).join(''), name])),
    examples,
    nameWords,
    proseWords: new Set(wordsOf([FUNCTION_WORDS, HEADING_WORDS, LABEL_WORDS].join(' '))),
  };
}

export const lexicon = lazy(buildLexicon);
