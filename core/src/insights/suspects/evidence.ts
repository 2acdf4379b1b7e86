import { onceFor } from '../../caching/index.ts';
import type { Product, SkinContext } from '../../context/index.ts';
import { ingredientKey } from '../../ingredients/index.ts';
import { groupBy, sum } from '../../lists/index.ts';
import { compareText } from '../../text/index.ts';
import { routineUseOf } from '../usage.ts';

/** A formula that the skin has met, and how that went. */
export interface Trial {
  product: Product;
  /** The printed names, by ingredient key. */
  names: ReadonlyMap<string, string>;
  /** The chance that it really was behind a reaction; 0 if it is linked to none. */
  blame: number;
  daysUsed: number;
}

export type Trials = Record<'blamed' | 'tolerated', Trial[]>;

/** About one product in five is blamed wrongly. */
const RIGHTLY_BLAMED = 0.8;

/** Products linked to one reaction share its blame. Logging a flare daily adds none. */
function blameByProduct({ journal }: SkinContext): Map<string, number> {
  const blame = new Map<string, number>();
  for (const { kind, scanIds } of journal) {
    if (kind !== 'reaction') continue;
    const share = RIGHTLY_BLAMED / scanIds.length;
    for (const id of scanIds) blame.set(id, Math.max(blame.get(id) ?? 0, share));
  }
  return blame;
}

/** Products that are linked to a reaction or were ticked. Two scans of one formula count once. */
export const trialsOf = onceFor((context: SkinContext): Trials => {
  const blame = blameByProduct(context);
  const daysUsed = new Map(routineUseOf(context).usages.map(({ key, days }) => [key, days.length]));
  const met = context.products
    .filter(({ id }) => blame.has(id) || daysUsed.get(id))
    .sort((a, b) => compareText(a.productName, b.productName) || compareText(a.id, b.id))
    .map((product) => ({
      product,
      names: new Map(product.ingredients.map((name) => [ingredientKey(name), name])),
    }));

  const formulas = groupBy(met, ({ names }) => [...names.keys()].join());
  const trials = [...formulas.values()].map((scans) => ({
    ...scans[0],
    blame: Math.max(...scans.map(({ product }) => blame.get(product.id) ?? 0)),
    daysUsed: sum(scans.map(({ product }) => daysUsed.get(product.id) ?? 0)),
  }));
  return {
    blamed: trials.filter((trial) => trial.blame > 0),
    tolerated: trials.filter((trial) => trial.blame === 0),
  };
});
