import { lazy, obtain } from '@dewprint/core/caching';
import { lexicon, type Name } from './lexicon.ts';
import { WORD_CLASSES, type Word, type WordClass } from './words.ts';

/**
 * How likely each word is to come next in a name. Three views are blended, each falling back on
 * the next: the known names that begin this way, what follows the last word in any name, and what
 * class of word follows its class. The last keeps the vocabulary open.
 */
export interface Context {
  /** The weight of each word seen here. The end of the name is `null`. */
  seen: Map<Word | null, number>;
  total: number;
  /** The contexts one word further into a known name. */
  longer: Map<Word, Context>;
  fallback: Context | null;
  last: Word | null;
}

type Slot = WordClass | 'edge';

/** However familiar a context, something new may follow. */
const LEAST_NOVELTY = 0.02;
const UNSEEN_CLASS_PAIR = 0.5;
/** Odd orders of classes occur in a few known names, but new names keep to the usual ones. */
const SHARPENING = 1.4;

const STRANGER: Word = { text: '', spelling: '', class: 'substance', weight: 0 };
/** A word that the vocabulary lacks is most often a plant's name, or the first half of an ester. */
const AFTER_STRANGER: Partial<Record<Slot, number>> = {
  edge: 0.3,
  form: 0.22,
  part: 0.15,
  species: 0.08,
  plant: 0.08,
  ester: 0.07,
  number: 0.03,
};
const UNLIKELY_AFTER_STRANGER = 0.008;

const newContext = (last: Word | null, fallback: Context | null): Context => ({
  seen: new Map(),
  total: 0,
  longer: new Map(),
  fallback,
  last,
});

function observe(context: Context, word: Word | null, weight: number): void {
  context.seen.set(word, (context.seen.get(word) ?? 0) + weight);
  context.total += weight;
}

/** Witten-Bell smoothing: the more kinds of word seen here, the likelier yet another. */
const noveltyOf = ({ seen, total }: Context) =>
  total ? Math.max(LEAST_NOVELTY, seen.size / (seen.size + total)) : 1;

/** The chance of each class after each other, counting every name once. */
function learnClassPairs(examples: Name[]): Record<Slot, Record<Slot, number>> {
  const slots: Slot[] = [...WORD_CLASSES, 'edge'];
  const table = <Value>(fill: () => Value) =>
    Object.fromEntries(slots.map((slot) => [slot, fill()])) as Record<Slot, Value>;
  const pairs = table(() => table(() => UNSEEN_CLASS_PAIR));
  for (const { words } of examples) {
    for (let at = 0; at <= words.length; at++) {
      pairs[words[at - 1]?.class ?? 'edge'][words[at]?.class ?? 'edge'] += 1;
    }
  }
  for (const row of Object.values(pairs)) {
    slots.forEach((slot) => (row[slot] **= SHARPENING));
    const total = Object.values(row).reduce((sum, count) => sum + count);
    slots.forEach((slot) => (row[slot] /= total));
  }
  return pairs;
}

class Grammar {
  readonly start = newContext(null, null);
  /** After a word that the vocabulary lacks. */
  readonly afterStranger = newContext(STRANGER, null);
  private readonly afterWord = new Map<Word, Context>();
  /** What follows a number depends on the word before it: PEG-20 goes on, Polysorbate 20 ends. */
  private readonly afterNumberOf = new Map<Word | null, Context>();
  private readonly classPairs: Record<Slot, Record<Slot, number>>;
  private readonly classWeights = new Map<WordClass, number>();

  constructor(examples: Name[], words: Iterable<Word>) {
    this.classPairs = learnClassPairs(examples);
    examples.forEach((name) => this.learn(name));
    for (const word of words) {
      const sum = this.classWeights.get(word.class) ?? 0;
      this.classWeights.set(word.class, sum + Math.sqrt(word.weight));
    }
  }

  /** Minus the log of the chance that `word` comes next or, for `null`, that the name ends. */
  cost(context: Context, word: Word | null): number {
    return -Math.log(this.chance(context, word));
  }

  /** The cost of leaving every known way to go on. */
  costOfStranger(context: Context): number {
    const { fallback, last } = context;
    const broader = fallback
      ? this.costOfStranger(fallback)
      : -Math.log(1 - this.chanceByClass(last, null));
    return broader - Math.log(noveltyOf(context));
  }

  advance(context: Context, word: Word): Context {
    return context.longer.get(word) ?? this.shortContext(context.last, word);
  }

  private shortContext(previous: Word | null, word: Word): Context {
    const create = () => newContext(word, null);
    return word.class === 'number'
      ? obtain(this.afterNumberOf, previous, create)
      : obtain(this.afterWord, word, create);
  }

  private learn({ words, weight }: Name): void {
    let context = this.start;
    for (const word of [...words, null]) {
      observe(context, word, weight);
      // A common name says little about how its words behave in other names.
      if (context.fallback) observe(context.fallback, word, Math.sqrt(weight));
      if (!word) break;
      const fallback = this.shortContext(context.last, word);
      context = obtain(context.longer, word, () => newContext(word, fallback));
    }
  }

  private chance(context: Context, word: Word | null): number {
    const { seen, total, fallback, last } = context;
    const broader = fallback ? this.chance(fallback, word) : this.chanceByClass(last, word);
    if (!total) return broader;
    const novelty = noveltyOf(context);
    return ((1 - novelty) * (seen.get(word) ?? 0)) / total + novelty * broader;
  }

  private chanceByClass(last: Word | null, word: Word | null): number {
    const slot = word?.class ?? 'edge';
    const ofClass =
      last === STRANGER
        ? (AFTER_STRANGER[slot] ?? UNLIKELY_AFTER_STRANGER)
        : this.classPairs[last?.class ?? 'edge'][slot];
    if (!word) return ofClass;
    return (ofClass * Math.sqrt(word.weight)) / (this.classWeights.get(word.class) ?? 1);
  }
}

export const grammar = lazy(() => new Grammar(lexicon().examples, lexicon().nameWords.values()));
