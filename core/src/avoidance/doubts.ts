import { distance } from 'fastest-levenshtein';
import { memoised } from '../ingredients/caching.ts';
import { searchableIngredients } from '../ingredients/names.ts';
import { genusOf, plantGenera } from '../ingredients/plants.ts';
import { keyOf, outsideBrackets, tidy, wordsOf } from '../ingredients/spelling.ts';
import { isPreparation, listingOf, type Listing } from './listing.ts';
import { findTag } from './matchTag.ts';
import { readTag } from './readTag.ts';
import { RELATIONS } from './relations.ts';

export interface Suspicion {
  cause: 'hidden' | 'related' | 'unrecognised';
  reason: string;
}

const SHORTEST_FRAGMENT = 5;
const MISREAD_SHARE = 0.3;
const UNNAMED_MIXTURE =
  /\b(blend|complex|proprietary|base|excipients?|formula|preservatives?|colou?rs?|herbs|botanicals)\b/;
const PLANT_PREPARATION = /\b(oils?|extracts?|butter)\b/;
const PLANT_FAMILIES = ['essentialOil', 'treeNut', 'compositae'] as const;

/** Whether a key could be a name misread, cut short or run into its neighbour. */
function resembles(key: string, name: string): boolean {
  const [shorter, longer] = key.length < name.length ? [key, name] : [name, key];
  if (distance(key, name) <= longer.length * MISREAD_SHARE) return true;
  if (shorter.length < SHORTEST_FRAGMENT) return false;
  const slips = Math.floor((shorter.length * MISREAD_SHARE) / 2);
  return (
    longer.includes(shorter) ||
    distance(shorter, longer.slice(0, shorter.length)) <= slips ||
    distance(shorter, longer.slice(-shorter.length)) <= slips
  );
}

/** The known names that an unrecognised one could be. */
const lookalikesOf = memoised((printedName): string[] => {
  const text = outsideBrackets(tidy(printedName));
  const key = keyOf(text);
  const [firstWord = ''] = wordsOf(text);
  const ingredients = searchableIngredients().filter((name) => resembles(key, name.key));
  const genera = plantGenera().filter(
    (genus) => distance(firstWord, genus.toLowerCase()) <= genus.length * MISREAD_SHARE,
  );
  return [
    ...new Set(ingredients.map(({ meaning }) => meaning)),
    ...genera.map((genus) => `${genus} Extract`),
  ];
});

/** The test for whether a listed item, which a tag doesn't flag, still leaves it in doubt. */
export function suspectTag(tag: string): (listing: Listing) => Suspicion | null {
  const find = findTag(tag);
  const samples = readTag(tag)
    .flatMap(({ concerns, guess }) => [...concerns, ...(guess?.concerns ?? [])])
    .flatMap((concern) => concern.samples());
  const relations = RELATIONS.filter(({ avoided }) => samples.some(avoided));
  const genera = samples.flatMap((sample) => (isPreparation(sample) ? generaOf(sample) : []));
  const coversManyPlants = samples.some(
    ({ plants, families }) => !plants.length && PLANT_FAMILIES.some((one) => families.has(one)),
  );

  function whyUnknown({ printed: name, folded }: Listing): string | null {
    const lookalike = lookalikesOf(name).find(
      (known) => find(listingOf(known))?.lettersOnly === false,
    );
    if (lookalike) return `“${name}” was not recognised, and could be ${lookalike}.`;
    if (UNNAMED_MIXTURE.test(folded)) return `“${name}” does not say what it is made of.`;
    const isUnknownPlant = coversManyPlants && PLANT_PREPARATION.test(folded);
    return isUnknownPlant ? `“${name}” comes from a source that was not recognised.` : null;
  }

  return (listing) => {
    const name = listing.printed;
    const relation = relations.find(({ listed }) => listed(listing));
    if (relation) return { cause: relation.cause, reason: `${name} ${relation.why}.` };
    if (generaOf(listing).some((genus) => genera.includes(genus))) {
      return {
        cause: 'related',
        reason: `${name} comes from the same or a closely related plant.`,
      };
    }
    const reason = listing.identity ? null : whyUnknown(listing);
    return reason ? { cause: 'unrecognised', reason } : null;
  };
}

const generaOf = ({ plants }: Listing) => plants.map(genusOf);
