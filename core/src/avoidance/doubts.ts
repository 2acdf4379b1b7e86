import { genusOf } from '../ingredients/plants.ts';
import { MAX_INGREDIENT_NAME_LENGTH } from '../records/index.ts';
import { RELATIONS } from './data/relations.ts';
import { listingOf, type Listing } from './listing.ts';
import { lookalikesOf } from './lookalikes.ts';
import { findTag } from './matchTag.ts';
import { isPreparation } from './members.ts';
import { concernsOf } from './readTag.ts';

export interface Suspicion {
  cause: 'hidden' | 'related' | 'unrecognised';
  reason: string;
}

const UNNAMED_MIXTURE =
  /\b(blend|complex|proprietary|base|excipients?|formula|preservatives?|colou?rs?|herbs|botanicals)\b/;
/** Greek letters are left out, since chemical names use them. */
const OTHER_SCRIPT = /[\u0400-\u1dff\u3040-\ud7ff]{2}/;

/** Oil, extract, butter and wax in French, Spanish, Italian, Portuguese, German and Dutch. */
const OTHER_LANGUAGE =
  /^(huiles?|extraits?|beurre|cire|aceite|extracto|manteca|olio|estratto|burro|[oó]leo|extrato) |^[^/]*(öle?\b|extrakt|wachs|stoffe|olie\b)/i;

const generaOf = ({ plants }: Listing) => plants.map(genusOf);

/** The test for whether a listed item, which a tag doesn't flag, still leaves it in doubt. */
export function suspectTag(tag: string): (listing: Listing) => Suspicion | null {
  const find = findTag(tag);
  const concerns = concernsOf(tag);
  const samples = concerns.flatMap((concern) => concern.samples());
  const relations = RELATIONS.filter(({ avoided }) => samples.some(avoided));
  const genera = samples.filter(isPreparation).flatMap(generaOf);

  function whyUnsure(listing: Listing): string | null {
    const { printed, folded, identity } = listing;
    const lookalike = lookalikesOf(printed).find(
      (known) => find(listingOf(known))?.lettersOnly === false,
    );
    if (lookalike) return `“${printed}” could be a misreading of ${lookalike}.`;
    if (concerns.some(({ couldHold }) => couldHold?.(listing))) {
      return `Dewprint does not know “${printed}”, and a name like it could belong to this group.`;
    }
    if (identity) return null;
    if (printed.length >= MAX_INGREDIENT_NAME_LENGTH)
      return 'This name is too long to check in full.';
    if (OTHER_SCRIPT.test(folded) || OTHER_LANGUAGE.test(printed)) {
      return `“${printed}” is in a language that Dewprint cannot check.`;
    }
    return UNNAMED_MIXTURE.test(folded) ? `“${printed}” does not say what it is made of.` : null;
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
