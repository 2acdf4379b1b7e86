import { identify } from '@dewprint/core/ingredients';
import { isKnownName } from '../list/judge.ts';
import type { Item } from '../list/runs.ts';
import type { Token } from '../mending/tokens.ts';
import { overlaps, type Reading } from './reading.ts';

/**
 * `sure`: read as it stands, or nearly. `check`: probably right, and worth a glance.
 * `illegible`: it could be something else altogether.
 */
type Certainty = 'sure' | 'check' | 'illegible';

/** Mending costs: about two blind guesses, and about one in every three letters. */
const HEAVY_MENDING = 10;
const GUESSWORK_PER_LETTER = 1.2;
const CLEAR_LETTER = 0.8;

export function certaintyOf(item: Item, { listed, letters }: Reading): Certainty {
  const tokens = listed.filter((passage) => overlaps(passage, item)).flatMap((name) => name.tokens);
  const length = tokens.reduce((sum, { start, end }) => sum + end - start, 0);
  const mending = tokens.reduce((sum, token) => sum + token.mending, 0);
  const isClear = ({ start, end }: Token) =>
    letters.slice(start, end).every(({ probability }) => probability >= CLEAR_LETTER);
  const unplaced = tokens.filter(({ kind }) => kind === 'strange' || kind === 'figure');
  const isGuesswork = mending > GUESSWORK_PER_LETTER * length;

  if (isKnownName(item.text)) return isGuesswork || mending > HEAVY_MENDING ? 'check' : 'sure';
  if (identify(item.text)) {
    if (isGuesswork) return 'illegible';
    return unplaced.every(isClear) && mending <= HEAVY_MENDING ? 'sure' : 'check';
  }
  const isOfPlant = tokens.at(-1)?.word?.text === 'extract';
  const isReadClearly = (isOfPlant || unplaced.every(isClear)) && mending <= HEAVY_MENDING / 2;
  return item.verdict === 'name' && isReadClearly ? 'check' : 'illegible';
}
