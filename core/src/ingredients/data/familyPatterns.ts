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
  /\b(lac|whey|lactose|yogurt|colostrum|kefir|butyrum|buttermilk|cheese|ghee)\b|casein|lactalbumin|lactis (proteinum|lipida)|lacto(ferri|peroxidase|globulin)|(^|goat |cow )butter( extract)? ?$|milk (solids|protein|fat|lipids)|(^|goat|cows?|buffalo|sheep|donkey|camel|mare|horse|yak|whole|skim|dry|fat|ed|us|ces) ?\bmilk(?! thistle)/;
export const EGG = /\b(eggs?|eggshell|ovum|ovi|albumen|lysozyme|yolk)\b|ovalbumin|ovotransferrin/;
export const FISH =
  /\b(fish|pisc(um|es)|cod|gadi|salmon?|caviar|roe|shark|squali|sturgeon|menhaden|trout|herring)\b/;
export const SHELLFISH =
  /conchiolin|\b(oyster|ostrea|shrimp|krill|crab|lobster|mussel|clam|abalone|artemia|pearl|nacre|snail)\b/;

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
  unless(
    /tetrabutyl/,
    shownBy(
      'paraben',
      /paraben|germaben|phenonip|nipa(gin|sol)|\be21[4-9]\b|yl (p |para ?|4 )?hydroxybenzoate/,
    ),
  ),
  shownBy('isothiazolinone', /isothiazol|kathon|neolone/),
  shownBy(
    'formaldehydeReleaser',
    /formaldehyde|formalin|^methylene glycol|polyoxymethylene|hemiformal|methenamine/,
    /germall|germaben|glydant|dowicil|suttocide/,
    /\b(dm|m|de)dm hydantoin|\bdmhf\b|azolidinyl urea|dimethylol (\w+ )?(thio)?urea/,
    /\bquaternium ?15\b|bromo \d nitro|hydroxymethylglycinate|(dimethyl |bicyclo)oxazolidine/,
  ),
  shownBy('phthalate', /\bphthalate|\bphthalyl|alcohol 39 [bc]/),
  shownBy('pfas', /(per|poly|tetra|nona)fluor|\bptfe\b|fluoro(alcohol|alkyl)|trifluoropropyl/),
  shownBy(
    'sulfate',
    /(lauryl|coco|cet(ear)?yl|myristyl|stearyl|oleyl|decyl|alkyl|caprylyl|hexyl|glyceride) ?sulfate/,
    /(eth|oxynol)( \d+)? ?sulfate|\b(coco|tallow|cocamide|lauramide)( (?!\w+ium|zinc)\w+){0,2} sulfate/,
  ),
  shownBy('silicone', /meth?icon|silox|sesquiox|silicone|silane|silanol|\bquaternium 8[06]\b/),
  shownBy(
    'peg',
    /\bpeg\b|\bpeg\d|polyethylene glycol|macrogol/,
    /[a-z]eth \d|(laur|myr|dec|par|alk|coc|cet|tear|ole)eth\b|copolyol|polysorbate|poloxam|oxynol/,
  ),
  shownBy('dryingAlcohol', /^(sd alcohol|alcohol denat)|\b(denatured|ethyl|isopropyl) alcohol/),
  shownBy(
    'mineralOil',
    /\bparaffin|petrolatum|petroleum|mineral oil/,
    /microcristallina|microcrystalline wax|ozokerite|\bceresin/,
  ),
  shownBy(
    'syntheticDye',
    /\bci ([1-6]\d|7[0-4])\d{3}|\b(red|yellow|blue|green|orange|violet|brown) \d|\w black \d/,
    /phenylenediamine|toluene.*diamine|naphth(ol|alenediol)|hydroxyindol|aniline|anthraquinone/,
    /(amino|nitro).*(phenol|cresol|anisole|toluene|pyridine|pyrazole|phenoxyethanol)/,
  ),
  shownBy(
    'preservative',
    /^(\w+ium|mea) (benzoate|sorbate|propionate|undecylenate)$(?<!denatonium benzoate)|^propionic acid/,
    /chlorhexidine|hexamidine|hexetidine|^benzalkonium|phenylphen(ol|ate)|chlorobutanol|chlorophene|phenyl ?mercuric/,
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
    /ambrettolide|ambrox|cashmeran|muscone|jasmonate(?<!ium \w+)|^(allyl|phenethyl|vetiveryl) \w+ate$/,
  ),
  unless(DENIED, shownBy('essentialOil', /\bessential oils?\b/)),
  unless(
    /callus|cell|ferment|seed|bulb/,
    shownBy(
      'fragranceAllergen',
      /damasc(en)?one|rose ketone|evernia|myroxylon.*pereirae|turpentine|citriodora absolute/,
      /pinus (mugo|pumila)|cedrus atlantica|cananga odorata/,
      /(jasmine|jasminum|lavandula|lavender|narcissus)\b.*(oil|extract|absolute)/,
      /(cinnamomum (cassia|zeylanicum)|citrus (aurantium|limon|sinensis)(?!.* leaf)|lemongrass).* oil/,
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
      /\bhoney(comb)?\b|\bmel\b|\bapis\b|melittin|propolis|royal jelly/,
    ),
  ),
  unless(
    /vegetable|vegan|plant|synthetic|zea mays|corn|silk tree|horse (chestnut|radish|tail)|mushroom|pearl (barley|millet)|crab apple|lime (pearl|caviar)|caviar lime/,
    shownBy(
      'animalDerived',
      DAIRY,
      EGG,
      FISH,
      SHELLFISH,
      /collagen|elastin|keratin\b|gelatin\b|tallow|\blard\b|\badeps\b|chondroitin|cartilage/,
      /\bmink|\b(emu|ostrich|struthio|horse|equine|pig|porcine|calf|bovine|goat|sheep|wool|human)\b/,
      /\b(deer|antler|rabbit|chicken|donkey|camel|turtle|crocodile|swiftlet|(star|jelly)fish)\b/,
      /\b(placental?|umbilical|amniotic|marrow|spleen|serum albumin|larvae?|pupa|cocoon)\b|worm\b/,
      /(liver|iecur) oil|spermaceti|castoreum|\bcivet\b|ambergris/,
      /\b(silk|serica)\b|sericin|fibroin|shellac|carmine|cochineal/,
    ),
  ),
  shownBy('maybeAnimal', /chit(in|osan)|cerebroside|cholest|squalene|\bquaternium (16|18|27)\b/),
  shownBy('algae', /\balgin|carrageenan|\bagar(ose)?\b|fucoidan|phycocyanin/),
  unless(/corn|zea mays|free/, shownBy('gluten', /\bgluten\b/)),
];

/** Annex II bans most of these as a class, with all their salts and esters. */
const LAW = [
  unless(
    /phenyl ?mercuric|non nano|\b(free|no|without)\b/,
    shownBy(
      'banned',
      /\bmercur(y|ic|ous)\b|\blead (acetate|oxide)|(ium|mea|mipa|zinc) (per|tetra)?borate/,
      /butylphenyl ?methylprop|hydroxyisohexyl|iso(butyl|propyl) ?paraben|\bpyrithione|pentetic acid/,
      /^(phenol|benzophenone|chloroform|styrene|catalase|theophylline|thiourea|diethanolamine)$/,
      /^(dmso|dimethyl sulfoxide|(hexa)?chlorophene|bithionol|dihydrocoumarin|choline chloride)$/,
      /^(m?ethyl pyrrolidone|trisodium nta|ethylhexyl ethylhexanoate|(glyceryl|pentyl dimethyl) paba)$/,
      /urocanic acid|ethyl urocanate|aminocaproic acid$|trimethylbenzoyl diphenylphosphine|^triphenyl phosphate/,
      /\bci (12075|13065|15585|26105|42535|42555|45170|61554)|rhodamine b|musk (moskene|tibetene)/,
      /\b(gold|platinum|silver|copper|styrene acrylates copolymer) nano\b/,
    ),
  ),
  shownBy(
    'prescription',
    /clobetas|met(h)?asone|cinolone|cinonide|desonide|predniso|fluticasone|monobenzone|mequinol/,
    /\b(progesterone|testosterone|o?estr(adiol|iol|one)|spironolactone|bimatoprost|latanoprost)\b/,
    /(clinda|erythro)mycin|gentamicin|cycline\b|mupirocin|fusidic/,
  ),
  shownBy('medicine', /cortisone|(lido|prilo|tetra|benzo|pro|dibu)caine|minoxidil|polymyxin/),
];

/** What a name alone gives away, so that a family also holds members that the catalogue lacks. */
export const FAMILY_PATTERNS = [...ACTIVES, ...BASE, ...SCENT, ...ORIGIN, ...LAW];
