import dayjs from 'dayjs';
import type { Category, EntryKind, ShelfStatus } from '../records/index.ts';
import type { Band } from '../report/index.ts';

export const CATEGORY_TITLES: Record<Category, string> = {
  cleanser: 'Cleanser',
  serum: 'Serum',
  moisturizer: 'Moisturiser',
  sunscreen: 'Sunscreen',
  treatment: 'Treatment',
  other: 'Other',
};

export const SHELF_TITLES: Record<ShelfStatus, string> = {
  using: 'Using',
  want: 'Want',
  finished: 'Finished',
  unsuited: 'Didn’t suit me',
};

export const BAND_TITLES: Record<Band, string> = { good: 'Good', mixed: 'Mixed', poor: 'Poor' };

export const ENTRY_KIND_TITLES: Record<EntryKind, string> = {
  reaction: 'Reaction',
  breakout: 'Breakout',
  drySpell: 'Dry spell',
  goodDay: 'Good day',
};

/** "8 Jan 2027", from a calendar day or, in the phone's time zone, a stamp. */
export const formatDate = (dayOrStamp: string): string => dayjs(dayOrStamp).format('D MMM YYYY');

const UNNAMED: Record<Category, string> = { ...CATEGORY_TITLES, other: 'Product' };

/** "Serum" or "Serum with Niacinamide", for a product whose label shows no name. */
export const defaultProductName = (category: Category, ingredient?: string): string =>
  ingredient ? `${UNNAMED[category]} with ${ingredient}` : UNNAMED[category];

/** Two products can share such a name, so it says nothing of which product a scan is. */
export const isDefaultProductName = (name: string): boolean =>
  Object.values(UNNAMED).some((kind) => name === kind || name.startsWith(`${kind} with `));
