import type { Kind } from './kinds.ts';
import { titleOf, wordsOf } from './spelling.ts';
import { shareOf } from './tables.ts';
import type { Recognised } from './types.ts';
import { isKnownWord } from './vocabulary.ts';

const FAT =
  'capr|laur|myr|palm|cet[ye]|stear|ole[aiyot]|linol|behen|arachid|eruc|coc[oa]|oliv|dec[yae]|non[ya]|oct[ya]|hex[ya]|hept[ya]|cos[ya]|tallow|lanol|soy|seedate|butterate|jojob|macadami|avocad|almond|castor|kernel|pelargon|adip|sebac|alkyl|babassu';
const METAL =
  '(mono|di|tri|tetra|penta)?(sodium|potassium|calcium|magnesium|ammonium|zinc|copper|manganese|aluminum|lithium|ferrous|ferric)';
const ANION =
  'chloride|sulfate|phosphate|carbonate|citrate|acetate|lactate|gluconate|aspartate|succinate|tartrate|malate|glycinate|glycerophosphate|propionate|silicate|iodide|bromide|pca';

/** Tried in order, on a name's words joined by spaces. The first that fits gives the kind. */
const RULES: readonly [Kind, RegExp][] = [
  ['pigment', /^ci 7[57]\d{3}$/],
  ['dye', /^ci [1-7]\d{4}$|^(ext |acid )?(red|yellow|blue|green|orange|violet) \d{1,3}$/],
  ['ferment', /\w \b(ferment|lysate)( (extract|filtrate|lysate|oil))*$/],
  ['peptide', /[a-z]peptide \d+\b|\w (poly|oligo)?peptides?$/],
  ['lipid', /^ceramide \w{1,3}$|\w (phyto)?sphingosine$|^(phyto|chole)steryl .*(ate|ide)$/],
  ['emulsifier', /\b(peg|ppg|polyglyceryl|polyglycerin) ?\d.*(methicone|siloxane)/],
  ['silicone', /methicon(e|ol)\b|siloxane|silsesquioxane|siloxysilicate|silane$|^polysilicone \d/],
  ['thickener', /\w (hectorite|bentonite|guar|alginate)$|\w ?cellulose$/],
  ['conditioner', /^(poly)?quaternium \d+$|(monium|alkonium) \w|amidopropyl dimethylamine/],
  ['polymer', /\w (co|cross ?)polymer( \d+)?$/],
  ['polymer', /^(polyacrylate|polyester|polyurethane|polyamide|polyimide|nylon) \d+( \d+)?$/],
  ['polymer', /\bpoly ?[a-z0-9 ]*(acrylate|acrylamide|vinyl \w+|styrene|lactone|terephthalate)/],
  ['humectant', /^(peg|polyglycerin|glycereth|methyl gluceth) ?\d+m?$|\w hyaluronate$/],
  ['solvent', /^ppg ?\d+$/],
  ['harshSurfactant', /\b(lauryl|coco|myristyl|alkyl|olefin) (sulfate|sulfonate)$/],
  ['surfactant', /eth( \d+)? sulfate$|amide (mea|dea|mipa)$|amine oxide$/],
  ['mildSurfactant', /^poloxamer \d{3}$|(yl|o) (betaine|(hydroxy)?sultaine)$|ampho\w+ate$/],
  ['mildSurfactant', / (sulfosuccinate|sulfoacetate|sulfolaurate)$|eth \d+ carboxyl(ate|ic acid)$/],
  ['mildSurfactant', new RegExp(`^(${METAL}|tea) (methyl )?\\w+oyl .*(ate|amino acids|protein)$`)],
  ['mildSurfactant', new RegExp(`(${FAT})\\w* glucoside$`)],
  ['emollient', /^ppg ?\d+ (?!.*eth \d).*(ether|ate)$/],
  ['emulsifier', /\b(peg|polyglyceryl) ?\d+ [a-z]|\b(peg|polyglyceryl) ?\d+ esters?$/],
  ['emulsifier', /[a-z]eth \d+\b|^(polysorbate|octoxynol|nonoxynol) \d+$|^peg ppg \d+ \d+ [a-z]/],
  ['emulsifier', new RegExp(`^(sorbitan|sucrose|glyceryl|methyl glucose) .*(${FAT})\\w*( se)?$`)],
  ['emulsifier', new RegExp(`(${FAT})\\w* (phosphate|lactylate)$`)],
  ['vitaminC', /\bascorb(yl \w|ate$)|\w ascorbic acid$/],
  ['retinoid', /^retinyl \w+ate$|\w retinoate$/],
  ['antioxidant', /\btocopheryl \w|\w (ferulate|gallate)$/],
  ['aromaChemical', /^(linalyl|geranyl|citronellyl|terpinyl|cinnamyl|anisyl|bornyl) \w+ate$/],
  ['aromaChemical', /^((cis|trans) )?rose ketone \d$/],
  ['sensate', /^menthyl \w+$/],
  ['aminoAcid', /\w amino acids$/],
  ['protein', /^hydrolyzed .*(protein|collagen|keratin|elastin|silk|gluten|actin|fibroin)s?$/],
  ['active', /^hydrolyzed \w{3}/],
  [
    'soap',
    new RegExp(
      `^(sodium|potassium) (palm )?(laur|myr|palm|coco|ol[ie]|tallow|castor|\\w*seed|\\w*butter|kernel)\\w*ate$`,
    ),
  ],
  ['salt', new RegExp(`^(${METAL} )+(${ANION})$`)],
  ['powder', new RegExp(`^${METAL} (di|tri)?(stearate|myristate|laurate|palmitate)$`)],
  ['fattyAlcohol', new RegExp(`^(c\\d+ \\d+|(iso)?(${FAT})\\w*) alcohols?$`)],
  ['fattyAcid', new RegExp(`^(c\\d+ \\d+|\\w*(${FAT})\\w*c) acid$`)],
  ['occlusive', /^hydrogenated .+ (oil|butter|wax)$|\w lanolin$|^lanolin (wax|cera|acid)$/],
  ['emollient', /^c\d+ \d+ (iso)?(alkane|paraffin|olefin)s?$|^(iso)?\w*(dec|cos)[ae]ne$/],
  ['emollient', /\w (tri)?glycerides?$|\w esters$|^hydrogenated poly\w+$/],
  ['emollient', new RegExp(`^tri(iso)?(${FAT})\\w*in$`)],
  [
    'emollient',
    new RegExp(`^(?!${METAL}|.*(acryl|phthal|sulf|amin|acetyl))(?=.*(${FAT})).*(yl|glycol) .*ate$`),
  ],
];

/** Places a name such as "PEG-35 Castor Oil" by its form, provided that all its words are real. */
export function recogniseBuiltName(text: string): Recognised | null {
  const words = wordsOf(text);
  if (!words.every(isKnownWord)) return null;
  const spaced = words.join(' ');
  const kind = RULES.find(([, pattern]) => pattern.test(spaced))?.[0];
  if (!kind) return null;
  return {
    inci: titleOf(text),
    kind,
    commonness: shareOf('1'),
    traits: { families: [] },
    general: true,
  };
}
