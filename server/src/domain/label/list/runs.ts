import { identify, ingredientKey, type Kind } from '@dewprint/core/ingredients';
import { hasTechnicalWord, isBotanicalName } from './judge.ts';
import type { Heading } from './markers.ts';
import type { Piece } from './pieces.ts';

export interface Item extends Piece {
  mayContain: boolean;
  drugActive: boolean;
}

/** Names that follow each other with no prose between. */
export interface Run {
  heading: Heading | 'mayContain' | null;
  items: Item[];
  /** Indexes of its first piece, and of the piece after its last. */
  from: number;
  to: number;
}

const OPENERS: Piece['lead'][] = ['full', 'active', 'inactive', 'key', 'mayContain'];
const isOpener = (lead: Piece['lead']): lead is NonNullable<Run['heading']> =>
  OPENERS.includes(lead);

export const namesIn = ({ items }: Pick<Run, 'items'>): Item[] =>
  items.filter(({ verdict }) => verdict === 'name');

export const opensWithWater = ({ items }: Run): boolean =>
  items.length > 1 && ingredientKey(items[0]?.text ?? '') === ingredientKey('Aqua');

/** What holds a formula together, and no advertisement boasts of. */
const WORKING_KINDS: Kind[] = [
  'water',
  'solvent',
  'volatileAlcohol',
  'propellant',
  'glycol',
  'fattyAlcohol',
  'silicone',
  'emulsifier',
  'surfactant',
  'mildSurfactant',
  'harshSurfactant',
  'soap',
  'conditioner',
  'thickener',
  'polymer',
  'filmFormer',
  'powder',
  'phAdjuster',
  'chelator',
  'preservative',
  'booster',
  'perfume',
  'aromaChemical',
  'pigment',
  'dye',
];
const LONGEST_BOAST = 8;

/** "Shea butter, retinol, vitamin E and aloe": a few choice ingredients, by their everyday names. */
export const isBoast = ({ items }: Pick<Run, 'items'>): boolean =>
  items.length <= LONGEST_BOAST &&
  !items.some(({ text }) => {
    const kind = identify(text)?.kind;
    return (kind && WORKING_KINDS.includes(kind)) || isBotanicalName(text);
  });

/** A run goes on through commas, and through full stops or new lines where those divide it. */
function continues(run: Run, piece: Piece, next?: Piece): boolean {
  if (piece.lead === 'comma') return true;
  const divider = run.items[1]?.lead;
  return divider ? piece.lead === divider : piece.verdict === 'name' && next?.lead !== 'comma';
}

/** Wordy names occur: "Blend of Essential Oils". A comma to a name beside them keeps them listed. */
function isListed(piece: Piece, previous?: Piece, next?: Piece): boolean {
  if (piece.verdict !== 'prose') return true;
  if (piece.isAside) return false;
  const followsName = piece.lead === 'comma' && previous?.verdict !== 'prose';
  const leadsToName = next?.lead === 'comma' && next.verdict !== 'prose';
  return (
    (followsName && leadsToName) || ((followsName || leadsToName) && hasTechnicalWord(piece.text))
  );
}

export function findRuns(pieces: Piece[]): Run[] {
  const runs: Run[] = [];
  let heading: Run['heading'] = null;
  let lastOpener: Run['heading'] = null;
  pieces.forEach((piece, index) => {
    if (isOpener(piece.lead)) heading = lastOpener = piece.lead;
    // The rows of a Drug Facts table are divided by all sorts of things, but each has a strength.
    if (lastOpener === 'active' && piece.text.includes('%')) heading = 'active';
    if (!isListed(piece, pieces[index - 1], pieces[index + 1])) {
      if (!isOpener(piece.lead)) heading = null;
      return;
    }
    let run = runs.at(-1);
    if (run?.to !== index || isOpener(piece.lead) || !continues(run, piece, pieces[index + 1])) {
      run = { heading, items: [], from: index, to: index };
      runs.push(run);
    }
    run.items.push({
      ...piece,
      mayContain: run.heading === 'mayContain',
      drugActive: run.heading === 'active',
    });
    run.to = index + 1;
    if (piece.verdict === 'name') heading = null;
  });
  return runs.filter((run) => namesIn(run).length > 0);
}
