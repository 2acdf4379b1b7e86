import { dayFromNumber, dayNumber, type Day } from '../calendar/index.ts';
import type { SkinContext } from '../context/index.ts';
import { routineUseOf } from './usage.ts';

/** The last day, up to `date`, on which each scanned product was ticked. */
export function lastTickedDays(context: SkinContext, date: Day): Map<string, Day> {
  const limit = dayNumber(date);
  const lastDays = new Map<string, Day>();
  for (const { product, days } of routineUseOf(context).usages) {
    const last = days.filter((day) => day <= limit).at(-1);
    if (product && last !== undefined) lastDays.set(product.id, dayFromNumber(last));
  }
  return lastDays;
}
