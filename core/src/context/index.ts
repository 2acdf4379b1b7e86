import type { Day } from '../calendar/index.ts';
import type {
  Category,
  JournalEntry,
  ReadState,
  RoutineStep,
  Scan,
  SkinProfile,
  StepCheck,
} from '../records/index.ts';

/** How far back a report and the coach look. */
export const JOURNAL_DAYS = 30;

/** A scan that has an ingredient list. */
export interface Product {
  id: string;
  productName: string;
  category: Category;
  read: ReadState;
  /** The names as printed, in order. */
  ingredients: readonly string[];
}

/** What reports, the coach and journal insights know of a person. */
export interface SkinContext {
  today: Day;
  profile: SkinProfile;
  products: readonly Product[];
  steps: readonly Omit<RoutineStep, 'updatedAt'>[];
  checks: readonly Omit<StepCheck, 'updatedAt'>[];
  journal: readonly Omit<JournalEntry, 'createdAt' | 'updatedAt'>[];
}

export const productsOf = (scans: readonly Scan[]): Product[] =>
  scans.flatMap(({ id, productName, category, summary }) =>
    summary
      ? { id, productName, category, read: summary.read, ingredients: summary.ingredients }
      : [],
  );
