import { daysBetween, type Day } from '../calendar/index.ts';
import type { Product, SkinContext } from '../context/index.ts';
import { familiesOf, identify, ingredientKey, type Family } from '../ingredients/index.ts';
import { groupBy } from '../lists/index.ts';
import { compareText } from '../text/index.ts';
import type { Entry, TroubleKind } from './entries.ts';
import { plainName, reputationOf } from './ingredientNames.ts';
import { mentions, phrases } from './notes.ts';
import { spellsOf } from './spells.ts';

export interface Change {
  key: string;
  name: string;
  product: Product | null;
  /**
   * `listed`: it was in the routine from its first day, so it may be older than that.
   * `tried`: it is known only from being linked to an entry.
   */
  how: 'started' | 'resumed' | 'listed' | 'tried';
  daysBefore: number;
  hadStopped: boolean;
  /** Notable ingredients that no earlier product had, by what makes them notable. */
  newIngredients: { reason: string; names: string[] }[];
  /** The entry is a breakout, and this product speeds up the skin's renewal. */
  mayPurge: boolean;
}

type Start = Pick<Change, 'key' | 'name' | 'product' | 'how'> & { date: Day; to: Day | null };

/** A clogged pore takes weeks to become a spot. */
export const LOOK_BACK_WEEKS: Record<TroubleKind, number> = {
  reaction: 4,
  drySpell: 4,
  breakout: 8,
};

export const PURGING_NOTE =
  'Retinoids and exfoliating acids speed up the skin’s renewal, so early breakouts may be purging: spots that were already forming come up sooner, where you usually get them, and settle within six to eight weeks. Spots in new places, itching or burning point to irritation instead.';

const PURGE_OUTLASTS_DAYS = 14;
const ACIDS: readonly Family[] = ['aha', 'bha', 'pha'];
const RENEWING_STEP = phrases(
  'retin(ol|al|oid|oin| a)s?',
  'tret(inoin)?|adapalene|differin|tazarotene',
  '[abp]has?|glycolic|lactic|mandelic|salicylic|azelaic',
  'acid (toner|peel)',
);
/** Further down a list, an alpha hydroxy acid is only there to adjust the pH. */
const ACTIVE_ACID_PLACES = 10;

function renewsSkin(name: string, place: number): boolean {
  const families = familiesOf(name);
  if (families.includes('retinoid')) return !families.includes('retinylEster');
  if (families.includes('bha')) return true;
  return place < ACTIVE_ACID_PLACES && ACIDS.some((acid) => families.includes(acid));
}

function whyNotable(name: string, place: number, kind: TroubleKind): string | null {
  const identity = identify(name);
  if (renewsSkin(name, place)) return identity?.role ?? null;
  if (kind === 'breakout' && identity?.comedogenic) return 'May clog pores';
  return reputationOf(identity);
}

/** Every time that a product came into use, oldest first. */
function startsOf(context: SkinContext): Start[] {
  const firstDay = context.steps.map(({ createdOn }) => createdOn).sort()[0];
  const inRoutine = spellsOf(context).map(({ usage, from, to, isResumed }): Start => {
    const { key, name, product, steps } = usage;
    const firstTime = steps[0]?.createdOn === firstDay ? 'listed' : 'started';
    return { key, name, product, date: from, to, how: isResumed ? 'resumed' : firstTime };
  });

  const firstLinked = new Map<string, Day>();
  for (const { scanIds, date } of context.journal) {
    for (const id of scanIds) if (date <= (firstLinked.get(id) ?? date)) firstLinked.set(id, date);
  }
  const startsByKey = groupBy(inRoutine, ({ key }) => key);
  const tried = context.products.flatMap((product): Start[] => {
    const { id: key, productName: name } = product;
    const date = firstLinked.get(key);
    if (!date || startsByKey.get(key)?.some((start) => start.date <= date)) return [];
    return [{ key, name, product, date, to: null, how: 'tried' }];
  });
  return [...inRoutine, ...tried].sort((a, b) => compareText(a.date, b.date));
}

function firstDayByIngredient(starts: readonly Start[]): Map<string, Day> {
  const firstDays = new Map<string, Day>();
  for (const { product, date } of starts) {
    for (const key of product?.ingredients.map((name) => ingredientKey(name)) ?? []) {
      if (!firstDays.has(key)) firstDays.set(key, date);
    }
  }
  return firstDays;
}

/** The products started or resumed in the weeks up to an entry, latest first. */
export function whatChanged(
  context: SkinContext,
  { kind, date }: Pick<Entry, 'kind' | 'date'>,
): Change[] {
  if (kind === 'goodDay') return [];
  const starts = startsOf(context).filter((start) => start.date <= date);
  const firstDays = firstDayByIngredient(starts);
  const latestStarts = new Map(starts.map((start) => [start.key, start]));

  return [...latestStarts.values()]
    .filter((start) => daysBetween(start.date, date) <= LOOK_BACK_WEEKS[kind] * 7)
    .map(({ date: since, to, ...start }): Change => {
      const ingredients = start.product?.ingredients;
      const notable = (ingredients ?? []).flatMap((name, place) => {
        const reason = whyNotable(name, place, kind);
        const isNew = firstDays.get(ingredientKey(name)) === since;
        return reason && isNew ? { name: plainName(name), reason } : [];
      });
      const newIngredients = [...groupBy(notable, ({ reason }) => reason)].map(
        ([reason, group]) => ({ reason, names: group.map(({ name }) => name) }),
      );
      const renews = ingredients?.some(renewsSkin) ?? mentions(start.name, RENEWING_STEP);
      const daysStopped = to ? daysBetween(to, date) : 0;
      const mayPurge = kind === 'breakout' && renews && daysStopped <= PURGE_OUTLASTS_DAYS;
      return {
        ...start,
        daysBefore: daysBetween(since, date),
        hadStopped: daysStopped > 0,
        newIngredients,
        mayPurge,
      };
    })
    .sort((a, b) => a.daysBefore - b.daysBefore || compareText(a.name, b.name));
}
