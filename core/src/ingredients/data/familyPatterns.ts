import type { Family } from '../families.ts';

interface FamilyPattern {
  family: Family;
  /** Tested on lower-case words and spaces; one fit is enough. */
  forms: readonly RegExp[];
  except?: RegExp;
}

const shownBy = (family: Family, ...forms: RegExp[]): FamilyPattern => ({ family, forms });
const unless = (except: RegExp, pattern: FamilyPattern): FamilyPattern => ({ ...pattern, except });

export const DAIRY =
  /\b(lac|whey|lactose|yogurt|colostrum|kefir|butyrum|buttermilk)\b|casein|lactis (proteinum|lipida)|lacto(ferri|peroxidase|globulin)|(^|goat|sheep|donkey|camel|mare|yak|dry|fat|ed|us|ces) ?\bmilk(?! thistle)/;

const ACTIVES = [
  shownBy(
    'retinoid',
    /retin(ol|al|yl|oate|oic|oyl|oxy|amid|oid)|tretinoin|adapalene|(taz|trif)arotene/,
  ),
  shownBy('retinylEster', /^retinyl (?!retinoate)/),
  unless(/isoascorb/, shownBy('vitaminC', /ascorb/)),
  shownBy('vitaminE', /tocopher|tocotrien/),
  shownBy('vitaminB3', /niacin|nicotin(amide|ate|ic|oyl)/),
  shownBy('vitaminB5', /panthen[oy]l|pantothen|pantethe?ine/),
  shownBy('hyaluronic', /hyaluron(?!idase)/),
  shownBy('ceramide', /\b(glucosyl|phyto)?ceramide/),
  shownBy('peptide', /peptide/),
  shownBy('copperPeptide', /copper.*peptide|peptide.*copper/),
  unless(
    /polymer|esters?\b/,
    shownBy('aha', /\b(glycolic|lactic|mandelic|malic|tartaric|hydroxycapr(yl)?ic) acid/),
  ),
  unless(/polymer/, shownBy('bha', /\bsalicylic acid/)),
  shownBy('benzoylPeroxide', /benzoyl peroxide/),
];

const BASE = [
  unless(/tetrabutyl/, shownBy('paraben', /paraben|yl (p |para ?|4 )?hydroxybenzoate/)),
  shownBy('isothiazolinone', /isothiazol/),
  shownBy(
    'formaldehydeReleaser',
    /formaldehyde|formalin|^methylene glycol|polyoxymethylene|hemiformal|methenamine/,
    /\b(dm|m|de)dm hydantoin|\bdmhf\b|azolidinyl urea|dimethylol (\w+ )?(thio)?urea/,
    /\bquaternium ?15\b|bromo \d nitro|hydroxymethylglycinate|(dimethyl |bicyclo)oxazolidine/,
  ),
  shownBy('phthalate', /\bphthalate|\bphthalyl|alcohol 39 [bc]/),
  shownBy('pfas', /(per|poly|tetra|nona)fluor|\bptfe\b|fluoro(alcohol|alkyl)|trifluoropropyl/),
  shownBy(
    'sulfate',
    /(lauryl|coco|cet(ear)?yl|myristyl|stearyl|oleyl|decyl|alkyl|caprylyl|hexyl|glyceride) ?sulfate/,
    /(eth|oxynol)( \d+)? ?sulfate/,
  ),
  shownBy('silicone', /meth?icon|silox|sesquiox|silicone|silane|silanol|\bquaternium 8[06]\b/),
  shownBy(
    'peg',
    /\bpeg\b|\bpeg\d|polyethylene glycol|macrogol/,
    /[a-z]eth \d|(laur|myr|dec|par)eth\b|polysorbate|poloxam|oxynol/,
  ),
  shownBy('dryingAlcohol', /^(sd alcohol|alcohol denat)|\b(denatured|ethyl|isopropyl) alcohol/),
  shownBy(
    'mineralOil',
    /\bparaffin|petrolatum|petroleum|mineral oil/,
    /microcristallina|microcrystalline wax|ozokerite|\bceresin/,
  ),
];

const DENIED = /\b(free|no|without|sans)\b/;

const SCENT = [
  unless(DENIED, shownBy('fragrance', /\b(parfum|fragrances?|perfume)\b/)),
  shownBy(
    'fragrance',
    /\b(methyl)?ionone|damasc(en)?one|jasmone|^musk (?!rose|mallow)|cedr(ol|en|yl)|(dec|non)alactone/,
    /linal(ool|yl)|\bgeran(iol|yl )|citronell(ol|yl|al)|terpin(ene|eol|yl)|cinnam(al|yl)|eugenol/,
    /hexenyl|(oct|non|dec)(adi)?[ae]nal\b|(carbox|carb|benz|propion|anis)aldehyde/,
  ),
  unless(DENIED, shownBy('essentialOil', /\bessential oils?\b/)),
  unless(
    /callus|cell|ferment|seed|bulb/,
    shownBy(
      'fragranceAllergen',
      /damasc(en)?one|rose ketone|evernia|myroxylon.*pereirae|turpentine|citriodora absolute/,
      /pinus (mugo|pumila)|cedrus atlantica|cananga odorata/,
      /(jasmine|jasminum|lavandula|lavender|narcissus)\b.*(oil|extract|absolute)/,
      /(cinnamomum (cassia|zeylanicum)|citrus (aurantium|limon|sinensis)|lemongrass).* oil/,
      /(cymbopogon (schoenanthus|flexuosus|citratus)|mentha (piperita|viridis)).* oil/,
      /(eucalyptus globulus|eugenia caryophyllus|juniperus virginiana|laurus nobilis).* oil/,
      /(pelargonium graveolens|pogostemon cablin|santalum album).* oil/,
      /\bros[ae] (\w+ )?flower oil|rosa (damascena|alba|centifolia) flower extract|moschata oil/,
    ),
  ),
];

const ORIGIN = [
  shownBy('lanolin', /lanolin|lanolate|laneth|lanosterol|lanae\b|\bwool (wax|fat|alcohol)/),
  unless(
    /synthetic|honey (locust|bush|dew|suckle)/,
    shownBy(
      'beeProduct',
      /\bbees? ?(wax|venom|pollen|larva)|\bcera (alba|flava)/,
      /\bhoney(comb)?\b|\bmel\b|propolis|royal jelly/,
    ),
  ),
  unless(
    /vegetable|vegan|plant|synthetic|zea mays|corn|silk tree|horse chestnut/,
    shownBy(
      'animalDerived',
      DAIRY,
      /collagen|elastin|keratin\b|gelatin\b|tallow|\blard\b|\badeps\b|chondroitin|cartilage/,
      /\b(mink|emu|snail|horse|pig|calf|bovine|wool|human|egg|ovum|albumen|placental?)\b/,
      /\b(shark|fish|cod|salmon|piscum|caviar|roe|oyster|pearl)\b|conchiolin|(liver|iecur) oil/,
      /\b(silk|serica)\b|sericin|fibroin|shellac|carmine|cochineal/,
    ),
  ),
  unless(/corn|zea mays|free/, shownBy('gluten', /\bgluten\b/)),
];

/** What a name alone gives away, so that a family also holds members that the catalogue lacks. */
export const FAMILY_PATTERNS = [...ACTIVES, ...BASE, ...SCENT, ...ORIGIN];
