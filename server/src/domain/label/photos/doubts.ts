import { identify } from '@dewprint/core/ingredients';
import { distance } from 'fastest-levenshtein';
import type { Span } from '../list/cuts.ts';
import { isKnownName, judge } from '../list/judge.ts';
import { isBlurred, isReadClearly } from '../mending/letters.ts';
import { avoidedNamesIn, isOftenAvoided, resemblesAvoidedName } from '../vocabulary/avoided.ts';
import { canCloseName, canOpenName, lettersOf } from '../vocabulary/words.ts';
import { evidenceFor, spell, type Evidence } from './evidence.ts';
import { intersects, type Reading } from './reading.ts';
import { mayHideAvoidedName, repeatMayHideAvoidedName } from './rivals.ts';

/**
 * `sure`: read as it stands, or nearly. `check`: probably right, and worth a glance.
 * `illegible`: it could be something else altogether.
 */
type Certainty = 'sure' | 'check' | 'illegible';

/** Mending costs: about one blind guess, about two, and about one in every four letters. */
const LIGHT_MENDING = 5.5;
const HEAVY_MENDING = 10;
const GUESSWORK_PER_LETTER = 1.1;
const CLEAR_LETTER = 0.8;
const SHORTEST_NEW_WORD = 4;
const UNPRONOUNCEABLE = /[^aeiouy]{5}|\d/i;

/** Even light mending is worth a glance where it overrules plain print. */
const isWorthAGlance = ({ mending, read }: Evidence) =>
  mending > (isReadClearly(read) ? LIGHT_MENDING : HEAVY_MENDING);

function certaintyOfKnown(evidence: Evidence): Certainty {
  const { text, tokens, read, mending } = evidence;
  // Well-read words make a guess at the name's other words safer.
  const vouching = tokens.flatMap((token) => (token.mending ? [] : token.read)).length;
  if (mending > 0 && !vouching && isBlurred(read)) return 'illegible';
  if (mending <= GUESSWORK_PER_LETTER * read.length + vouching) {
    return isWorthAGlance(evidence) ? 'check' : 'sure';
  }
  const isNear = mending <= LIGHT_MENDING || distance(spell(read), lettersOf(text)) <= 1;
  return isNear ? 'check' : 'illegible';
}

/** Every letter is plain, and the words have the shape of a whole name that we merely don't know. */
function isNewName({ text, tokens, read, mending }: Evidence): boolean {
  const [first, last] = [tokens[0]?.word, tokens.at(-1)?.word];
  const newWords = tokens
    .filter(({ kind }) => kind === 'strange')
    .map((token) => spell(token.read));
  return (
    !mending &&
    isReadClearly(read) &&
    (!first || canOpenName(first)) &&
    (!last || canCloseName(last, tokens.length)) &&
    newWords.some(({ length }) => length >= SHORTEST_NEW_WORD) &&
    !newWords.some((word) => UNPRONOUNCEABLE.test(word)) &&
    !avoidedNamesIn(text).length &&
    ![text, ...newWords].some(resemblesAvoidedName)
  );
}

function certaintyOfUnknown(evidence: Evidence): Certainty {
  const { text, tokens, read, mending } = evidence;
  if (mending > GUESSWORK_PER_LETTER * read.length || isBlurred(read)) return 'illegible';
  if (mending > HEAVY_MENDING && isOftenAvoided(text)) return 'illegible';
  const isNewPartClear = tokens
    .flatMap((token) => (token.word ? [] : token.read))
    .every(({ probability }) => probability >= CLEAR_LETTER);
  if (identify(text)) return isNewPartClear && !isWorthAGlance(evidence) ? 'sure' : 'check';
  const isOfPlant = tokens.at(-1)?.word?.text === 'extract';
  const isPlausible =
    (isOfPlant || isNewPartClear) && mending <= LIGHT_MENDING && judge(text) === 'name';
  return isPlausible || isNewName(evidence) ? 'check' : 'illegible';
}

export function certaintyOf(name: Span & { text: string }, reading: Reading): Certainty {
  const evidence = evidenceFor(name, reading);
  if (mayHideAvoidedName(evidence, reading.list)) return 'illegible';
  return isKnownName(name.text) ? certaintyOfKnown(evidence) : certaintyOfUnknown(evidence);
}

/** Looks at the print and not at the items, since a wrong guess may have repeated a name. */
export function hasIllegibleName(reading: Reading): boolean {
  const { list, listed, passages, text } = reading;
  const whole = { start: listed[0]?.start ?? 0, end: list.end };
  const repeats = passages
    .filter((passage) => passage.isName && intersects(passage, whole) && !listed.includes(passage))
    .map(({ start, end }) => ({ start, end, text: text.slice(start, end) }))
    .filter(({ start }) => text.endsWith(', ', start));
  const isSuspect = (repeat: Span & { text: string }) =>
    repeatMayHideAvoidedName(repeat.text, list) ||
    (isOftenAvoided(repeat.text) && certaintyOf(repeat, reading) !== 'sure');
  if (repeats.some(isSuspect)) return true;
  return [...list.items, ...repeats].some((name) => certaintyOf(name, reading) === 'illegible');
}
