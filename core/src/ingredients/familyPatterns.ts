import type { Family } from './families.ts';
import { ORIGIN_FAMILIES, plantsIn } from './plants.ts';
import { wordsOf } from './spelling.ts';

/** What a name alone gives away, so that a family also holds members that the catalogue lacks. */
const PATTERNS: readonly [Family, RegExp, except?: RegExp][] = [
  ['retinoid', /retin(ol|al|yl|oate|oic|oyl|oxy|amid|oid)|tretinoin|adapalene|(taz|trif)arotene/],
  ['retinylEster', /^retinyl (?!retinoate)/],
  ['vitaminC', /ascorb/, /isoascorb/],
  ['vitaminE', /tocopher|tocotrien/],
  ['vitaminB3', /niacin|nicotin(amide|ate|ic|oyl)/],
  ['vitaminB5', /panthen[oy]l|pantothen|pantethe?ine/],
  ['hyaluronic', /hyaluron(?!idase)/],
  ['ceramide', /\b(glucosyl|phyto)?ceramide/],
  ['peptide', /peptide/],
  ['copperPeptide', /copper.*peptide|peptide.*copper/],
  ['aha', /\b(glycolic|lactic|mandelic|malic|tartaric) acid/, /polymer|esters?\b/],
  ['bha', /\bsalicylic acid/, /polymer/],
  ['benzoylPeroxide', /benzoyl peroxide/],
  ['paraben', /paraben|yl (p |para ?|4 )?hydroxybenzoate/],
  ['isothiazolinone', /isothiazol/],
  [
    'formaldehydeReleaser',
    /formaldehyde|formalin|\b(dm|m|de)dm hydantoin|azolidinyl urea|\bquaternium ?15\b|bromo \d nitro|hydroxymethylglycinate|methenamine|hemiformal|^methylene glycol|dimethyl oxazolidine|bicyclooxazolidine|polyoxymethylene|dimethylol (\w+ )?(thio)?urea/,
  ],
  ['phthalate', /\bphthalate/],
  ['pfas', /perfluor|polyfluor|\bptfe\b|tetrafluoro|fluoroalcohol|fluoroalkyl|nonafluoro/],
  [
    'sulfate',
    /(lauryl|eth( \d+)?|coco|cetearyl|cetyl|myristyl|stearyl|oleyl|decyl|alkyl|tallow|caprylyl|ethylhexyl|glyceride) ?sulfate/,
  ],
  ['silicone', /methicon|meticon|silox|silsesquiox|silicone|silane|silanol/],
  [
    'peg',
    /\bpeg\b|\bpeg\d|[a-z]eth \d|(laur|myr|dec|par)eth\b|polysorbate|poloxam|oxynol|polyethylene glycol|macrogol/,
  ],
  ['dryingAlcohol', /^(sd alcohol|alcohol denat)|\b(denatured|ethyl|isopropyl) alcohol/],
  [
    'mineralOil',
    /\bparaffin|petrolatum|petroleum|mineral oil|microcristallina|microcrystalline wax|ozokerite|\bceresin/,
  ],
  ['fragrance', /\b(parfum|fragrances?|perfume)\b/, /\b(free|no|without|sans)\b/],
  ['essentialOil', /\bessential oils?\b/, /\b(free|no|without)\b/],
  [
    'fragranceAllergen',
    /damasc(en)?one|rose ketone|evernia|myroxylon.*pereirae|turpentine|pinus (mugo|pumila)|cedrus atlantica|cananga odorata|jasmin(e|um)\b.*(oil|extract|absolute)|lavandula.*(oil|extract|absolute)|narcissus(?!.*bulb).*extract|lippia citriodora absolute/,
    /callus|cell|ferment|seed/,
  ],
  [
    'fragranceAllergen',
    /(cinnamomum (cassia|zeylanicum)|citrus (aurantium|limon|sinensis)|lemongrass|cymbopogon (schoenanthus|flexuosus|citratus)|eucalyptus globulus|eugenia caryophyllus|juniperus virginiana|laurus nobilis|mentha (piperita|viridis)|pelargonium graveolens|pogostemon cablin|santalum album).* oil|\bros[ae] (\w+ )?flower oil|rosa (damascena|alba|centifolia) flower extract|rosa moschata oil/,
    /seed|ferment/,
  ],
  ['lanolin', /\blanolin|lanolate|\blaneth|lanosterol|lanae\b|\bwool (wax|fat|alcohol)/],
  [
    'beeProduct',
    /\bbees? ?(wax|venom|pollen)|\bcera (alba|flava)|\bhoney(comb)?\b|\bmel\b|propolis|royal jelly/,
    /synthetic|honey (locust|bush|dew|suckle)/,
  ],
  [
    'animalDerived',
    /collagen|elastin|keratin|gelatin\b|tallow|\blard\b|\badeps\b|\b(mink|emu|snail|shark|fish|cod|salmon|caviar|roe|oyster|egg|ovum|albumen|silk|serica|pearl|whey|yogurt|colostrum|lactose|lac|placental?)\b|sericin|fibroin|conchiolin|casein|lactis (proteinum|lipida)|lactoferrin|chondroitin|shellac|carmine|cochineal|(^|goat |donkey |camel |dry |hydrolyzed )milk(?! thistle)/,
    /vegetable|vegan|plant|synthetic|zea mays|corn|silk tree/,
  ],
  ['gluten', /\bgluten\b/, /corn|zea mays|free/],
];

/** The families that a tidy name shows by its letters, or by the plants that it mentions. */
export function familiesByName(text: string): Family[] {
  const spaced = wordsOf(text).join(' ');
  const byPattern = PATTERNS.filter(
    ([, pattern, except]) => pattern.test(spaced) && !except?.test(spaced),
  ).map(([family]) => family);
  const byPlant = plantsIn(text).flatMap(({ families }) =>
    families.filter((family) => ORIGIN_FAMILIES.includes(family)),
  );
  return [...byPattern, ...byPlant];
}
