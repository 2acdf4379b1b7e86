import { dayNumber, type Day } from '../../calendar/index.ts';
import type { Product, SkinContext } from '../../context/index.ts';
import type { SkinProfile } from '../../records/index.ts';
import { compareText } from '../../text/index.ts';
import { analyseJournal } from '../analyse.ts';
import { linkedNames, namesById, type Entry } from '../entries.ts';
import type { Pattern } from '../patterns/findPatterns.ts';
import { spellsOf } from '../spells.ts';
import type { Suspect } from '../suspects/findSuspects.ts';

export interface ProductUse {
  name: string;
  product: Product | null;
  /** Null for a product that is only linked to an entry. `to` is null while it goes on. */
  spell: { from: Day; to: Day | null; tickedDays: number } | null;
}

/** Products and entries are those of the range, oldest first. The findings reach further back. */
export interface Summary {
  from: Day;
  to: Day;
  profile: SkinProfile;
  uses: ProductUse[];
  entries: (Entry & { products: string[] })[];
  suspects: Suspect[];
  patterns: Pattern[];
}

function routineUses(context: SkinContext, first: Day, last: Day): ProductUse[] {
  return spellsOf(context)
    .filter(({ from, to }) => from <= last && (to ?? last) >= first)
    .sort((a, b) => compareText(a.from, b.from) || compareText(a.usage.name, b.usage.name))
    .map(({ usage: { name, product, days }, from, to }) => {
      const start = Math.max(dayNumber(from), dayNumber(first));
      const end = Math.min(dayNumber(to ?? last), dayNumber(last));
      const tickedDays = days.filter((day) => day >= start && day <= end).length;
      return { name, product, spell: { from, to, tickedDays } };
    });
}

export function gatherSummary(context: SkinContext, from: Day, to: Day): Summary {
  const names = namesById(context.products);
  const entries = context.journal
    .filter(({ date }) => date >= from && date <= to)
    .sort((a, b) => compareText(a.date, b.date) || compareText(a.id, b.id))
    .map((entry) => ({ ...entry, products: linkedNames(entry, names) }));

  const inRoutine = routineUses(context, from, to);
  const onlyLinked = new Set(entries.flatMap(({ scanIds }) => scanIds));
  for (const { product } of inRoutine) if (product) onlyLinked.delete(product.id);
  const linked = context.products
    .filter(({ id }) => onlyLinked.has(id))
    .map((product) => ({ name: product.productName, product, spell: null }));

  const { suspects, patterns } = analyseJournal(context);
  const { profile } = context;
  return { from, to, profile, uses: [...inRoutine, ...linked], entries, suspects, patterns };
}
