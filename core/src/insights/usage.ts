import { memoised, onceFor } from '../caching/index.ts';
import { dayNumber } from '../calendar/index.ts';
import type { Product, SkinContext } from '../context/index.ts';
import { groupBy } from '../lists/index.ts';
import type { Step } from '../routine/index.ts';
import { compareText, foldText } from '../text/index.ts';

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

interface RoutineUse {
  usages: readonly Usage[];
  /** The numbers of the days on which anything was ticked. */
  tickedDays: ReadonlySet<number>;
}

const ascending = (a: number, b: number) => a - b;

const numberOfDay = memoised(dayNumber);

/** Years of ticks are the bulk of a context, and every screen's context shares one list of them. */
const tickedDaysByStep = onceFor((checks: SkinContext['checks']) => {
  const daysByStep = new Map<string, number[]>();
  checks.forEach(({ stepId, date, done }) => {
    if (!daysByStep.has(stepId)) daysByStep.set(stepId, []);
    if (done) daysByStep.get(stepId)?.push(numberOfDay(date));
  });
  return daysByStep;
});

export const routineUseOf = onceFor((context: SkinContext): RoutineUse => {
  const { steps, checks, products } = context;
  const today = dayNumber(context.today);
  const productsById = new Map(products.map((product) => [product.id, product]));
  const daysByStep = tickedDaysByStep(checks);
  const stepsByProduct = groupBy(
    [...steps].sort((a, b) => compareText(a.createdOn, b.createdOn) || compareText(a.id, b.id)),
    ({ scanId, name }) => scanId ?? foldText(name),
  );

  const usages = [...stepsByProduct].map(([key, held]): Usage => {
    const product = productsById.get(key) ?? null;
    const days = ([] as number[])
      .concat(...held.map(({ id }) => daysByStep.get(id) ?? []))
      .sort(ascending)
      .filter((day, index, all) => day <= today && day !== all[index + 1]);
    return { key, name: product?.productName ?? held[0].name, product, steps: held, days };
  });

  const tickedDays = new Set<number>();
  for (const { days } of usages) days.forEach((day) => tickedDays.add(day));
  return { usages, tickedDays };
});
