import { FAMILIES, type Family } from '../../ingredients/families.ts';
import { isFragrant } from '../../ingredients/plants.ts';
import type { Listing } from '../listing.ts';
import { isMember, type Members } from '../members.ts';
import {
  ACRYLATE_MONOMERS,
  ALKYL_GLUCOSIDES,
  AMIDOPROPYL_AMINES,
  BALSAM_OF_PERU,
  BENZOATES,
  BENZOPHENONES,
  COLOPHONY,
  GALLATES,
  SORBATES,
  SORBITAN_ESTERS,
  SULFITES,
} from './patchTestGroups.ts';

type Test = (listing: Listing) => boolean;

/** Why a listed ingredient leaves an avoided one in doubt. */
interface Relation {
  cause: 'hidden' | 'related';
  avoided: Test;
  listed: Test;
  /** Follows the listed ingredient's name. */
  why: string;
}

const among =
  (members: Members): Test =>
  (listing) =>
    isMember(listing, members);
const inFamily = (...families: Family[]) => among({ families });
const named = (...names: string[]) => among({ names });
const from = (...plants: string[]) => among({ plants });
const spelt =
  (...patterns: RegExp[]): Test =>
  (listing) =>
    patterns.some((pattern) => isMember(listing, { pattern }));
const except =
  (test: Test, exception: Test): Test =>
  (listing) =>
    test(listing) && !exception(listing);

const isOnePlant: Test = ({ plants }) => plants.length > 0;
const carriesPlantScent: Test = ({ families, plants }) =>
  families.has('fragrantPlant') || (families.has('ferment') && plants.some(isFragrant));
const isSyntheticScent = spelt(
  /(amyl|hexyl) ?cinnam|hydroxycitronellal|carboxaldehyde|methylpropional|isomethyl ionone|octynoate|naphthalenes|indanopyran|trimethyl|acetyl cedrene|musk/,
);
const isNaturalScent = except(
  except(inFamily('fragrance', 'fragranceAllergen'), isOnePlant),
  isSyntheticScent,
);

const hiddenIn = (listed: Test, avoided: Test, why: string): Relation => ({
  cause: 'hidden',
  avoided,
  listed,
  why,
});
const related = (listed: Test, avoided: Test, why: string): Relation => ({
  cause: 'related',
  avoided,
  listed,
  why,
});
const crossReacting = (group: Test, one: string) =>
  related(group, group, `is ${one}, and some people who react to one react to the other`);
const sameFamily = (family: Family) =>
  related(inFamily(family), inFamily(family), `is also ${FAMILIES[family].one}`);

/** In order: the first that fits a pair gives the reason. */
export const RELATIONS: readonly Relation[] = [
  hiddenIn(
    named('Parfum', 'Aroma'),
    inFamily('fragrance', 'fragranceAllergen', 'essentialOil', 'phototoxic', 'phthalate'),
    'is a blend whose parts need not all be listed, so it may contain it',
  ),
  hiddenIn(
    named('Essential Oil Blend'),
    inFamily('essentialOil', 'phototoxic'),
    'does not say which oils it holds',
  ),
  hiddenIn(inFamily('essentialOil'), isNaturalScent, 'is an essential oil, which may contain it'),
  hiddenIn(
    carriesPlantScent,
    isNaturalScent,
    'comes from a fragrant plant, and may carry some of its scent compounds',
  ),
  hiddenIn(
    carriesPlantScent,
    except(inFamily('essentialOil'), isOnePlant),
    'comes from a fragrant plant, and may carry some of its essential oil',
  ),
  hiddenIn(inFamily('beeProduct'), spelt(/propolis/), 'comes from the hive, and may hold propolis'),
  hiddenIn(spelt(/lecithin|phospholipids|phosphatid/), inFamily('soy'), 'is often made from soy'),
  hiddenIn(
    spelt(/vegetable (protein|oil)|olus oil/),
    inFamily('soy', 'peanut'),
    'does not say which plant it comes from',
  ),
  hiddenIn(spelt(/vegetable protein/), inFamily('gluten'), 'is sometimes made from wheat'),
  hiddenIn(from('Avena'), inFamily('gluten'), 'comes from oats, which are often milled with wheat'),
  hiddenIn(
    spelt(/capr(yl|ic)|laur(yl|eth|ate|ic|oyl|am)|myrist|palmit|cet(ear)?yl|vegetable oil/),
    from('Cocos Nucifera', 'Elaeis Guineensis'),
    'is often made from coconut or palm oil',
  ),
  hiddenIn(
    inFamily('maybeAnimal'),
    spelt(/^ animal/),
    'can be made from animals, and the label does not say',
  ),
  hiddenIn(
    spelt(/^(?! vegetable).*collagen|squalene|glucosamine|sodium dna/),
    spelt(/^ (shell)?fish/),
    'is sometimes made from fish or shellfish',
  ),
  hiddenIn(
    spelt(/iron oxide|\bci 77[0245]|\bmica\b/),
    spelt(/^ (nickel|cobalt|chromium)/),
    'is a mineral pigment, which can hold traces of other metals',
  ),
  hiddenIn(
    named('Emulsifying Wax', 'Cetearyl Alcohol'),
    named('Cetearyl Alcohol', 'Cetyl Alcohol', 'Stearyl Alcohol'),
    'is a blend that usually contains it',
  ),

  related(
    named('Phenethyl Alcohol', 'Phenylpropanol'),
    spelt(/^ fragrance $/),
    'is there to preserve the product, but is also a scent compound',
  ),
  related(named('Citric Acid'), spelt(/^ ahas/), 'is an AHA, but is usually there only to set pH'),
  related(spelt(/ium glycolate/), spelt(/^ ahas|glycolic/), 'is a salt of glycolic acid'),
  related(
    among({ plants: ['Salix'], pattern: /ium (methoxy)?salicylate/ }),
    inFamily('bha'),
    'supplies a close relative of salicylic acid',
  ),
  related(
    spelt(/butyrospermum|\bshea\b|cocos nucifera|orbignya/),
    except(inFamily('treeNut'), isOnePlant),
    'is sometimes classed with tree nuts, though it seldom affects people with a nut allergy',
  ),
  related(
    spelt(/prunus \w+ (kernel|seed)/),
    inFamily('treeNut'),
    'comes from a fruit stone that is closely related to the almond',
  ),
  related(
    from('Lupinus'),
    inFamily('peanut'),
    'comes from lupin, which can cross-react with peanut',
  ),
  related(
    spelt(BENZOATES, /cinnamic acid/),
    spelt(BALSAM_OF_PERU),
    'is close to a natural part of balsam of Peru',
  ),

  crossReacting(spelt(BALSAM_OF_PERU, COLOPHONY, /propolis|styrax|liquidambar/), 'a related resin'),
  crossReacting(inFamily('fragranceAllergen'), 'another fragrance allergen'),
  crossReacting(inFamily('formaldehydeReleaser'), 'another source of formaldehyde'),
  crossReacting(inFamily('isothiazolinone'), 'another isothiazolinone'),
  crossReacting(inFamily('paraben'), 'another paraben'),
  crossReacting(
    except(inFamily('compositae'), inFamily('plantOil')),
    'from another plant of the daisy family',
  ),
  crossReacting(inFamily('treeNut'), 'from another tree nut'),
  crossReacting(spelt(BENZOATES), 'another benzoate'),
  crossReacting(spelt(SORBATES), 'another sorbate'),
  crossReacting(spelt(SULFITES), 'another sulfite'),
  crossReacting(spelt(GALLATES), 'another gallate'),
  crossReacting(spelt(/persulfate/), 'another persulfate'),
  crossReacting(named('Chloroxylenol', 'p-Chloro-m-Cresol'), 'another chlorophenol'),
  crossReacting(spelt(SORBITAN_ESTERS, /polysorbate/), 'another sorbitan emulsifier'),
  crossReacting(spelt(AMIDOPROPYL_AMINES), 'made by the same route, with the same impurities'),
  crossReacting(spelt(ALKYL_GLUCOSIDES), 'another alkyl glucoside'),
  crossReacting(spelt(BENZOPHENONES, /octocrylene/), 'a related UV filter'),
  crossReacting(spelt(/methoxycinnamate|cinoxate/), 'another cinnamate filter'),
  crossReacting(spelt(ACRYLATE_MONOMERS), 'another acrylate monomer'),
  crossReacting(
    spelt(/phenylenediamine|toluene \d \d diamine|aminophenol|benzocaine|procaine|\bpaba\b/),
    'another para-amino compound',
  ),
  related(named('BHA', 'TBHQ'), named('BHT', 'TBHQ'), 'is a closely related antioxidant'),
  crossReacting(
    named('Cetearyl Alcohol', 'Cetyl Alcohol', 'Stearyl Alcohol'),
    'one half of cetearyl alcohol',
  ),

  ...(['retinoid', 'vitaminC', 'vitaminE', 'lanolin', 'sulfate', 'bha', 'hyaluronic'] as const).map(
    sameFamily,
  ),
];
