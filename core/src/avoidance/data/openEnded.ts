import { lazy } from '../../caching/index.ts';
import { catalogue } from '../../ingredients/catalogue.ts';
import type { Family } from '../../ingredients/families.ts';
import { genusOf } from '../../ingredients/plants.ts';
import type { Listing } from '../listing.ts';

// No catalogue holds every scent, animal or nut, and their names share no telltale letters as
// parabens do. These tests say what a name outside the catalogue could be, going by its form.

type Test = (listing: Listing) => boolean;

const CHEMICAL_ENDING =
  /(ols?|al|[aeiouy]nes?|[ai]tes?|ides?|[oi]les?|[aio]n|yl|ether|ester|yde|oxime|acid|musk|essence|\d)\b/;
/** Salts, polymers, proteins, sugars, fats and minerals, none of which evaporates. */
const HEAVY = new RegExp(
  [
    'ium\\b|\\b(zinc|copper|iron|aluminum|hcl|tea|mea|mipa|ci)\\b|phosph|sulf(on)?ate|sil(ic|ox|an|yl)',
    'poly|\\bp[ep]g|methicon|eth \\d|glyc(?!.*acetal)|gluc|sacchar|dextr|cellulos|ose\\b|oside|hyaluron|sorb',
    'peptide|protein|collagen|hydrolyzed|ferment|ase\\b|arginine|lysin|tocopher',
    'stear|palmit|behen|cet(ear)?yl(?<!acetyl)|linole|oleate|coco|\\b(extract|powder|serum|cream)',
  ].join('|'),
);
const PREPARATION =
  /\b(oils?|extracts?|butter|wax|cera|powder|flour|juice|resin|balsam|absolute|concrete|protein|lipids|(flower|leaf|root|peel|fruit) water)\b/;
const PLANT_PART = /\b(leaf|flower|seed|kernel|root|rhizome|bark|fruit|peel|stem|wood|callus)\b/;
const ENDS_AS_A_CHEMICAL =
  /(ol|al|[aeo]ne|[ai]te|(?<!pept)ide|yl|ether|ester|polymer|ic acid)s?( \d+)* $/;
const MINERAL = /ium\b|\b(zinc|copper|iron|water|earth|clay|p[ep]g|pvp)\b|ite powder/;
const FATTY_PART = /\b(seed|kernel|nut|germ|bran)\b/;
const SHORT_ESTER = /^ (iso)?(methyl|ethyl|propyl|butyl|amyl|allyl|benzyl|phenethyl) .*ate $/;
const LONG_CHAIN = /stear|palm|ole|behen|coco|lanol|myrist|seedate/;

const wordsIn = ({ spellings }: Listing): string => spellings[0] ?? '';

const unrecognised =
  (fits: (words: string) => boolean): Test =>
  (listing) =>
    !listing.identity && fits(wordsIn(listing));

const anyOf =
  (...tests: Test[]): Test =>
  (listing) =>
    tests.some((test) => test(listing));

const isUnknownSmallMolecule = unrecognised(
  (words) => CHEMICAL_ENDING.test(words.replace(/( \d+)+ $/, '')) && !HEAVY.test(words),
);
const isUnknownPreparation = unrecognised((words) => PREPARATION.test(words));
const isUnknownOil = unrecognised((words) => /\b(oils?|butter|oleum)\b/.test(words));

const namesNoPlant: Test = (listing) =>
  !listing.plants.length && !PLANT_PART.test(wordsIn(listing));

export const isOfUnknownSpecies: Test = (listing) =>
  isUnknownPreparation(listing) && namesNoPlant(listing);

const isNoChemical = unrecognised(
  (words) => !ENDS_AS_A_CHEMICAL.test(words) && !MINERAL.test(words),
);
const isOfUnknownOrigin: Test = (listing) => isNoChemical(listing) && namesNoPlant(listing);

/** The rule for emollients also fits some fruity scents, such as Ethyl Laurate. */
const isLightEster: Test = (listing) =>
  listing.identity?.general === true &&
  listing.identity.kind === 'emollient' &&
  SHORT_ESTER.test(wordsIn(listing)) &&
  !LONG_CHAIN.test(wordsIn(listing));

const fattyOilGenera = lazy(() => {
  const oils = catalogue().filter(({ kind }) => kind === 'plantOil' || kind === 'butter');
  return new Set(oils.map(({ inci }) => genusOf({ latin: inci })));
});

/** Unless the plant is known for a fatty oil, one that is not from the seed may be distilled. */
const mayBeDistilled: Test = (listing) =>
  listing.identity?.general === true &&
  listing.identity.kind === 'plantOil' &&
  !listing.families.has('algae') &&
  !FATTY_PART.test(wordsIn(listing)) &&
  !listing.plants.some((plant) => fattyOilGenera().has(genusOf(plant)));

/** For each open-ended family, the names that could belong to it although nothing says so. */
export const COULD_BELONG: Partial<Record<Family, Test>> = {
  fragrance: anyOf(isUnknownSmallMolecule, isLightEster),
  preservative: isUnknownSmallMolecule,
  cooling: isUnknownSmallMolecule,
  banned: isUnknownSmallMolecule,
  restricted: isUnknownSmallMolecule,
  medicine: isUnknownSmallMolecule,
  prescription: isUnknownSmallMolecule,
  pregnancyCaution: isUnknownSmallMolecule,
  essentialOil: anyOf(isUnknownPreparation, mayBeDistilled),
  fragrantPlant: isUnknownPreparation,
  phototoxic: isUnknownPreparation,
  botanical: isUnknownPreparation,
  treeNut: isUnknownPreparation,
  compositae: isUnknownPreparation,
  oil: isUnknownOil,
  plantOil: isUnknownOil,
  algae: isOfUnknownSpecies,
  mushroom: isOfUnknownSpecies,
  animalDerived: anyOf(isOfUnknownSpecies, isOfUnknownOrigin),
};
