import type { Category, ReadState } from '@dewprint/core/records';
import type { Container } from '@dewprint/core/report';

export interface ListedIngredient {
  /** As printed, with misread letters mended. */
  name: string;
  /** The reader was unsure of the letters, or could not place them. */
  doubtful: boolean;
  mayContain: boolean;
  /** Listed as an active ingredient in a Drug Facts panel. */
  drugActive: boolean;
  /** The stated strength, in percent. */
  strength: number | null;
}

/** What a label says. It is plain JSON: a scan stores it, so that a report can be rebuilt. */
export interface Label {
  ingredients: ListedIngredient[];
  read: ReadState;
  /** For a partial read, what looks missing: a sentence each, fit to show. */
  gaps: string[];
  /** The text outside the ingredient list, in which claims are found. */
  prose: string;
  /** The printed name or, where none is visible, a default to edit. */
  productName: string;
  category: Category;
  container: Container | null;
}

export type LabelOutcome = { found: true; label: Label } | { found: false; tip: string };
