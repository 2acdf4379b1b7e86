import { memoised } from '../ingredients/caching.ts';
import type { Family } from '../ingredients/families.ts';
import { familiesByName } from '../ingredients/familyPatterns.ts';
import { familiesOf, identify } from '../ingredients/identify.ts';
import { plantsIn } from '../ingredients/plants.ts';
import { insideBrackets, outsideBrackets, tidy, wordsOf } from '../ingredients/spelling.ts';
import type { Identity, Plant } from '../ingredients/types.ts';
import { foldText } from '../text/index.ts';

/** All that one item of a label's list is known to hold. */
export interface Listing {
  printed: string;
  /** As printed, in lower case and without accents. */
  folded: string;
  identity: Identity | null;
  /** Its own identity, and any in its brackets or run together with it. */
  identities: readonly Identity[];
  families: ReadonlySet<Family>;
  plants: readonly Plant[];
  /** The printed and the standard names, each as words between spaces. */
  spellings: readonly string[];
}

const JOINER = /, | ?[/;&+:] ?|\. | and /;

export const spacedOut = (text: string): string => ` ${wordsOf(text).join(' ')} `;

/** "Parfum (Linalool, Citral)" holds three ingredients, and so may a badly split line. */
function partsOf(text: string, identity: Identity | null): string[] {
  const isOneSubstance = identity?.inci.includes('/') ?? false;
  const pieces = [...insideBrackets(text), ...(isOneSubstance ? [] : [outsideBrackets(text)])];
  return pieces.flatMap((piece) => piece.split(JOINER));
}

export const listingOf = memoised((printedName): Listing => {
  const text = tidy(printedName).replaceAll('(and)', 'and');
  const identity = identify(printedName);
  const parts = /[(/;&+:,.]| and /.test(text) ? partsOf(text, identity).map(identify) : [];
  const identities = [...new Set([identity, ...parts.filter((part) => !part?.general)])].filter(
    (found) => found !== null,
  );
  const standardNames = identities.map(({ inci }) => tidy(inci));
  // The Latin name settles the plant, where "(Orange)" could be one of several.
  const ownPlants = identity ? plantsIn(tidy(identity.inci)) : [];
  return {
    printed: printedName,
    folded: foldText(printedName),
    identity,
    identities,
    families: new Set([
      ...familiesOf(printedName),
      ...(ownPlants.length ? [] : familiesByName(text)),
      ...identities.flatMap(({ families }) => families),
    ]),
    plants: ownPlants.length ? ownPlants : [text, ...standardNames].flatMap(plantsIn),
    spellings: [...new Set([text, outsideBrackets(text), ...standardNames])].map(spacedOut),
  };
});

const PREPARED_FAMILIES: readonly Family[] = ['botanical', 'plantOil', 'essentialOil', 'wax'];

/** Whether it is a plant's own oil, wax or extract, and not a chemical made from one. */
export const isPreparation = (listing: Listing): boolean =>
  listing.plants.length > 0 && isMember(listing, { families: PREPARED_FAMILIES });

/** A set of ingredients: whatever fits any one of these. */
export interface Members {
  families?: readonly Family[];
  /** Standard names. */
  names?: readonly string[];
  /** Latin names of species or genera. */
  plants?: readonly string[];
  /** Tested on lower-case words between spaces. */
  pattern?: RegExp;
}

const isOrIsWithin = (plant: Plant, latin: string) => `${plant.latin} `.startsWith(`${latin} `);

export const isMember = (
  listing: Listing,
  { families, names, plants, pattern }: Members,
): boolean =>
  Boolean(
    families?.some((family) => listing.families.has(family)) ||
    (names && listing.identities.some(({ inci }) => names.includes(inci))) ||
    plants?.some((latin) => listing.plants.some((plant) => isOrIsWithin(plant, latin))) ||
    (pattern && listing.spellings.some((spelling) => pattern.test(spelling))),
  );
