import type { Amount, Component } from './formula.ts';

export type Identified = Omit<Component, 'amount'>;

const MAIN_PLACES = 5;
const MIDDLE_PLACES = 18;
const MAIN_PERCENT = 2;
const TRACE_PERCENT = 0.5;
const SHORTEST_ALPHABETICAL_LIST = 6;
/** Makers disagree on where "PEG-8" or "dl-Panthenol" sorts, so one name in this many may stray. */
const NAMES_PER_STRAY = 8;
const ONE_PERCENT_KINDS = ['preservative', 'chelator', 'perfume'];
const ONE_PERCENT_NAMES = ['Xanthan Gum', 'Carbomer'];

/** These are seldom used above 1%, and below 1% a label may list names in any order. */
const marksOnePercent = ({ identity }: Identified): boolean =>
  !!identity &&
  (ONE_PERCENT_KINDS.includes(identity.kind) || ONE_PERCENT_NAMES.includes(identity.inci));

function isAlphabetical(list: readonly Identified[]): boolean {
  const keys = list
    .filter(({ identity }) => identity?.kind !== 'water')
    .map(({ name }) => /[a-z]/i.exec(name)?.[0].toLowerCase() ?? '');
  const strays = keys.filter((key, index) => key < (keys[index - 1] ?? '')).length;
  return (
    keys.length >= SHORTEST_ALPHABETICAL_LIST && strays <= Math.floor(keys.length / NAMES_PER_STRAY)
  );
}

function amountOfStrength(percent: number): Amount {
  if (percent >= MAIN_PERCENT) return 'main';
  return percent >= TRACE_PERCENT ? 'middle' : 'trace';
}

/** An acid that a product is named for is there to exfoliate, wherever the list puts it. */
const isNamesakeAcid = ({ identity, families }: Identified, productName: string): boolean =>
  (families.includes('aha') || families.includes('bha')) &&
  !!identity &&
  productName.includes(identity.inci.toLowerCase());

/** Adds each ingredient's amount, from its stated strength or else its place in the list. */
export function withAmounts(list: readonly Identified[], productName: string): Component[] {
  const ranked = list.filter(({ drugActive, mayContain }) => !drugActive && !mayContain);
  const places = new Map(ranked.map((item, place) => [item, place]));
  const alphabetical = isAlphabetical(ranked);
  const marker = ranked.findIndex((item, place) => place > 1 && marksOnePercent(item));
  const tracesFrom = marker < 0 ? MIDDLE_PLACES : Math.min(marker, MIDDLE_PLACES);

  function amountOf(item: Identified): Amount {
    if (item.drugActive) return 'main';
    if (item.strength !== null) return amountOfStrength(item.strength);
    if (isNamesakeAcid(item, productName)) return 'main';
    const place = places.get(item);
    if (place === undefined) return 'trace';
    if (alphabetical) return 'unknown';
    if (place >= tracesFrom) return 'trace';
    return place < MAIN_PLACES ? 'main' : 'middle';
  }

  return list.map((item) => ({ amount: amountOf(item), ...item }));
}
