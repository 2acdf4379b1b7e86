import { dayNumber } from '../calendar/index.ts';
import type { Product, SkinContext } from '../context/index.ts';
import type { Step } from '../routine/index.ts';
import { foldText } from '../text/index.ts';
import { compareText, groupBy } from './lists.ts';

/** One product's place in the routine, over all the steps that have held it. */
export interface Usage {
  key: string;
  name: string;
  /** Null for a step that was added by name. */
  product: Product | null;
  /** Oldest first. */
  steps: readonly Step[];
  /** The numbers of the days on which it was ticked, in order. */
  days: readonly number[];
}

export interface RoutineUse {
  usages: readonly Usage[];
  /** How many products were ticked, by the number of each day on which any was. */
  ticksByDay: ReadonlyMap<number, number>;
}

function readRoutineUse({ steps, checks, products, today }: SkinContext): RoutineUse {
  const productsById = new Map(products.map((product) => [product.id, product]));
  const ticks = checks.filter(({ done, date }) => done && date <= today);
  const ticksByStep = groupBy(ticks, ({ stepId }) => stepId);
  const stepsByProduct = groupBy(
    [...steps].sort((a, b) => compareText(a.createdOn, b.createdOn) || compareText(a.id, b.id)),
    ({ scanId, name }) => scanId ?? foldText(name),
  );

  const usages = [...stepsByProduct].map(([key, held]): Usage => {
    const product = productsById.get(key) ?? null;
    const days = new Set<number>();
    for (const { id } of held) {
      for (const { date } of ticksByStep.get(id) ?? []) days.add(dayNumber(date));
    }
    const name = product?.productName ?? held[0].name;
    return { key, name, product, steps: held, days: [...days].sort((a, b) => a - b) };
  });

  const ticksByDay = new Map<number, number>();
  for (const { days } of usages) {
    for (const day of days) ticksByDay.set(day, (ticksByDay.get(day) ?? 0) + 1);
  }
  return { usages, ticksByDay };
}

const known = new WeakMap<SkinContext, RoutineUse>();

/** Nearly every insight starts from this, so it is worked out once for a context. */
export function routineUseOf(context: SkinContext): RoutineUse {
  const use = known.get(context) ?? readRoutineUse(context);
  known.set(context, use);
  return use;
}
