import type { Family } from '../ingredients/families.ts';
import { isOrIsWithin } from '../ingredients/plants.ts';
import type { Identity } from '../ingredients/types.ts';
import type { Listing } from './listing.ts';

/** A set of ingredients: whatever fits any one of these. */
export interface Members {
  families?: readonly Family[];
  /** Standard names. */
  names?: readonly string[];
  /** Latin names of species or genera. */
  plants?: readonly string[];
  /** Tested on lower-case words between spaces. */
  pattern?: RegExp;
  trait?: (identity: Identity) => boolean;
}

/** Something that people avoid under one name, beyond the catalogue's families. */
export interface Group extends Members {
  /** Its usual name, then the others, separated by semicolons. */
  called: string;
  /** Completes "It is …". */
  one: string;
  /** Whether a name that fits none of the above could still be a member. */
  couldHold?: (listing: Listing) => boolean;
}

export const isMember = (
  listing: Listing,
  { families, names, plants, pattern, trait }: Members,
): boolean =>
  Boolean(
    families?.some((family) => listing.families.has(family)) ||
    (names && listing.identities.some(({ inci }) => names.includes(inci))) ||
    plants?.some((latin) => listing.plants.some((plant) => isOrIsWithin(plant, latin))) ||
    (trait && listing.identities.some(trait)) ||
    (pattern && listing.spellings.some((spelling) => pattern.test(spelling))),
  );

const PREPARED_FAMILIES: readonly Family[] = ['botanical', 'plantOil', 'essentialOil', 'wax'];

/** Whether it is a plant's own oil, wax or extract, and not a chemical made from one. */
export const isPreparation = (listing: Listing): boolean =>
  listing.plants.length > 0 && isMember(listing, { families: PREPARED_FAMILIES });
