import { genusOf } from '../ingredients/plants.ts';
import { RELATIONS } from './data/relations.ts';
import { listingOf, type Listing } from './listing.ts';
import { lookalikesOf } from './lookalikes.ts';
import { findTag } from './matchTag.ts';
import { isPreparation } from './members.ts';
import { readTag } from './readTag.ts';

export interface Suspicion {
  cause: 'hidden' | 'related' | 'unrecognised';
  reason: string;
}

const UNNAMED_MIXTURE =
  /\b(blend|complex|proprietary|base|excipients?|formula|preservatives?|colou?rs?|herbs|botanicals)\b/;
const PLANT_PREPARATION = /\b(oils?|extracts?|butter)\b/;
const PLANT_FAMILIES = ['essentialOil', 'treeNut', 'compositae'] as const;

const generaOf = ({ plants }: Listing) => plants.map(genusOf);

/** The test for whether a listed item, which a tag doesn't flag, still leaves it in doubt. */
export function suspectTag(tag: string): (listing: Listing) => Suspicion | null {
  const find = findTag(tag);
  const samples = readTag(tag)
    .flatMap(({ concerns, guess }) => [...concerns, ...(guess?.concerns ?? [])])
    .flatMap((concern) => concern.samples());
  const relations = RELATIONS.filter(({ avoided }) => samples.some(avoided));
  const genera = samples.filter(isPreparation).flatMap(generaOf);
  const coversManyPlants = samples.some(
    ({ plants, families }) => !plants.length && PLANT_FAMILIES.some((one) => families.has(one)),
  );

  function whyUnsure({ printed, folded, identity }: Listing): string | null {
    const lookalike = lookalikesOf(printed).find(
      (known) => find(listingOf(known))?.lettersOnly === false,
    );
    if (lookalike) return `“${printed}” could be a misreading of ${lookalike}.`;
    if (identity) return null;
    if (UNNAMED_MIXTURE.test(folded)) return `“${printed}” does not say what it is made of.`;
    const isUnknownPlant = coversManyPlants && PLANT_PREPARATION.test(folded);
    return isUnknownPlant ? `“${printed}” comes from a source that was not recognised.` : null;
  }

  return (listing) => {
    const { printed } = listing;
    const relation = relations.find(({ listed }) => listed(listing));
    if (relation) return { cause: relation.cause, reason: `${printed} ${relation.why}.` };
    if (generaOf(listing).some((genus) => genera.includes(genus))) {
      return {
        cause: 'related',
        reason: `${printed} comes from the same or a closely related plant.`,
      };
    }
    const reason = whyUnsure(listing);
    return reason ? { cause: 'unrecognised', reason } : null;
  };
}
