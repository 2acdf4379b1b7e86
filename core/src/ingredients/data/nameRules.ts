import type { Kind } from '../kinds.ts';

/** A kind, and the forms of name that give it. They are tested on lower-case words and spaces. */
type Rule = readonly [Kind, ...RegExp[]];

const anyOf = (stems: string) => `(${stems.trim().split(/\s+/).join('|')})`;
const form = (source: string) => new RegExp(source);

const FAT = anyOf(`
  capr(yl|at|ic) laur myr palm cet[ye] stear ole[aiyot] linol behen arachid eruc lignocer pelargon
  coc[oa] oliv tallow lanol soy seedate butterate jojob macadami avocad almond castor kernel babassu
`);
/** Shorter chains make an oil when there are several. Alone they make a scent. */
const CHAIN = anyOf('ethylhex isonon isodec tridec dodec octyl hexyldec neopent alkyl adip sebac');
const METAL = `(mono|di|tri|tetra|penta)?${anyOf(`
  sodium potassium calcium magnesium ammonium zinc copper manganese aluminum lithium ferrous ferric
`)}`;
const ANION = anyOf(`
  chloride iodide bromide nitrate sulfate carbonate silicate (tri|poly|hexameta|glycero)?phosphate
  citrate acetate lactate gluconate glucuronate aspartate succinate tartrate malate glycinate
  propionate pca
`);
const NOT_AN_OIL = `(?!${METAL}|.*${anyOf('acryl phthal sulf amin ium phosph cyclo \\btea\\b')})`;

const COLOURS: Rule[] = [
  ['pigment', /^ci 7[57]\d{3}$/],
  [
    'dye',
    /^ci [1-7]\d{4}$/,
    /^((ext|acid|basic|direct|disperse|hc|solvent) )?(red|yellow|blue|green|orange|violet|brown) \d{1,3}$/,
  ],
];

const BIOLOGICALS: Rule[] = [
  ['ferment', /\w (ferment|lysate)( (extract|filtrate|lysate|oil))*$/],
  ['peptide', /[a-z]peptide \d+\b/, /\w \w*peptides?$/],
  ['lipid', /^ceramide \w{1,3}$/, /\w (phyto)?sphingosine$/, /^(phyto|chole)steryl .*(ate|ide)$/],
];

const POLYMERS: Rule[] = [
  ['emulsifier', /\b(peg|ppg|polyglyceryl|polyglycerin) ?\d.*(methicone|siloxane)/],
  ['silicone', /methicon(e|ol)\b|siloxane|silsesquioxane|siloxysilicate|silane$|^polysilicone \d/],
  ['thickener', /\w (hectorite|bentonite|guar|alginate)$/, /\w ?cellulose$/, /^peg ?\d+m$/],
  ['conditioner', /^(poly)?quaternium \d+$/, /(imonium|alkonium) \w/, /amidopropyl dimethylamine/],
  [
    'polymer',
    /\w (co|cross ?)polymer( \d+)?$/,
    /^(polyacrylate|polyester|polyurethane|polyamide|polyimide|nylon) \d+( \d+)?$/,
    /\bpoly[a-z0-9 ]*(acrylate|acrylamide|vinyl \w+|styrene|lactone|terephthalate)/,
  ],
  ['humectant', /^(peg|polyglycerin|glycereth|methyl gluceth) ?\d+$/, /\w hyaluronate$/],
  ['solvent', /^ppg ?\d+$/],
];

const SURFACTANTS: Rule[] = [
  ['harshSurfactant', /\b(lauryl|coco|myristyl|alkyl|olefin) (sulfate|sulfonate)$/],
  ['surfactant', /eth( \d+)? sulfate$/, form(`^${FAT}\\w*(mide (mea|dea|mipa)|amine oxide)$`)],
  [
    'mildSurfactant',
    /^poloxamer \d{3}$/,
    /(yl|o) (betaine|(hydroxy)?sultaine)$|ampho\w+ate$/,
    / sulfo(succinate|acetate|laurate)$|eth \d+ carboxyl(ate|ic acid)$/,
    form(`^(${METAL}|tea) (methyl )?${FAT}\\w*yl .*(ate|amino acids|protein)$`),
    form(`(${FAT}|decyl|alkyl)\\w* glucoside$`),
  ],
  ['emollient', /^ppg ?\d+ (?!.*(eth \d|acryl|phosph)).*(ether|ate)$/],
  [
    'emulsifier',
    /\b(peg|polyglyceryl) ?\d+ [a-z]|^peg ppg \d+ \d+ [a-z]/,
    /[a-z]eth \d+\b|^(polysorbate|octoxynol|nonoxynol) \d+$/,
    form(`^(sorbitan|sucrose|glyceryl|methyl glucose) .*${FAT}\\w*( se)?$`),
    form(`(${FAT}|alkyl)\\w* (phosphate|lactylate)$`),
  ],
  ['soap', form(`^(sodium|potassium) (palm |shea )?\\w*${FAT}(\\w*te|e)?$`)],
];

const DERIVATIVES: Rule[] = [
  ['vitaminC', /\bascorb(yl \w|ate$)|\w ascorbic acid$/],
  ['retinoid', /^retinyl \w+ate$|\w retinoate$/],
  ['antioxidant', /\btocopheryl \w|\w (ferulate|gallate)$/],
  [
    'aromaChemical',
    /^(linalyl|geranyl|citronellyl|terpinyl|cinnamyl|anisyl|bornyl) \w+ate$/,
    /^((cis|trans) )?rose ketone \d$/,
  ],
  ['sensate', /^menthyl \w+$/],
  ['aminoAcid', /\w amino acids$/],
  ['protein', /^hydrolyzed .*(protein|collagen|keratin|elastin|silk|gluten|actin|fibroin)s?$/],
  [
    'active',
    /^hydrolyzed \w{3}/,
    /^(acetyl|\w+oyl) (glycine|(hydroxy)?proline|isoleucine|tyrosine|methionine)$/,
  ],
  ['salt', form(`^(${METAL} )+${ANION}$`)],
  ['powder', form(`^${METAL} (di|tri)?(stearate|myristate|laurate|palmitate)$`)],
];

const OILS: Rule[] = [
  ['fattyAlcohol', form(`^(c\\d+ \\d+|(iso)?${FAT}\\w*) alcohols?$`)],
  ['fattyAcid', form(`^(c\\d+ \\d+|(iso|di|ricin)?${FAT}\\w*) acid$`)],
  ['occlusive', /^hydrogenated .+ (oil|butter|wax)$/, /\w lanolin$|^lanolin (wax|cera)$/],
  [
    'emollient',
    /^c\d+ \d+ (iso)?(alkane|paraffin|olefin)s?$|^(iso|tetra|hexa|octa)?(dec|eicos)[ae]ne$/,
    /\w (tri|poly)?glycerides?( citrate)?$|\w esters$|^hydrogenated poly\w+$/,
    form(`^tri(iso)?${FAT}\\w*in$`),
    form(`^(di)?(${FAT}|${CHAIN})\\w* (pca|(glyceryl )?ether)$`),
    form(`^${NOT_AN_OIL}(?=.*${FAT}).*(yl|glycol|diol|propane|isosorbide|oil) .*ate$`),
    form(
      `^${NOT_AN_OIL}(?=.*${CHAIN})(?!.*(acet|form|propion|butyr|valer)ate).*(yl|ol|ane) .*ate$`,
    ),
  ],
];

/** In order: the first rule that fits gives the kind. */
export const NAME_RULES = [
  ...COLOURS,
  ...BIOLOGICALS,
  ...POLYMERS,
  ...SURFACTANTS,
  ...DERIVATIVES,
  ...OILS,
];
