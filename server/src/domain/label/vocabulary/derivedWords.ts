const split = (list: string) => list.trim().split(/\s+/);

const combine = (...lists: string[][]): string[] =>
  lists.reduce((heads, tails) => heads.flatMap((head) => tails.map((tail) => head + tail)));

const FATTY_STEMS = split(`
  capr capryl undecylen laur myrist palmit stear isostear hydroxystear ole linole ricinole arachid
  behen eruc coc cet cetear oliv tallow`);
const FATTY_ENDINGS = split(`
  yl oyl ate eth amide amine amidopropyl amidoethyl amido trimonium dimonium alkonium oamphoacetate
  oamphodiacetate oamphopropionate oamphodipropionate amidopropylamine amidopropyltrimonium`);

const OIL_STEMS = split(`
  almond apricot argan avocad babassu canol cottonseed jojob macadami meadowfoam palm rapeseed
  rice safflower sesam shea soy sunflower sunflowerseed`);
const OIL_ENDINGS = split('ate amide amidopropyl oyl');

const COUNTS = split('mono di tri tetra penta hexa hepta deca sesqui poly');
const COUNTED_ESTERS = split(`
  acetate behenate benzoate caprate caprylate cocoate ethylhexanoate heptanoate hydroxystearate
  isononanoate isopalmitate isostearate laurate linoleate myristate octanoate oleate palmitate
  ricinoleate stearate acrylate methacrylate phosphate succinate`);

const ALKYL_PREFIXES = split('di tri iso diiso hydroxy');
const ALKYLS = split(`
  methyl ethyl propyl butyl amyl pentyl hexyl heptyl octyl nonyl decyl dodecyl tridecyl lauryl
  myristyl cetyl stearyl cetearyl oleyl behenyl phenyl benzyl ethylhexyl octyldodecyl`);

const CHAINS = split(`
  prop but pent hex hept oct non dec undec dodec tridec tetradec pentadec hexadec octadec eicos docos`);
const CHAIN_ENDINGS = split('ane ene anol anal anediol anoate anoic anoyl yl ylene alactone');

const PEPTIDE_LENGTHS = split('di tri tetra penta hexa hepta octa nona deca oligo poly');

/** Words that chemistry builds by rule, so that a rare one is not mistaken for a common one. */
export const derivedWords = (): string[] => [
  ...combine(FATTY_STEMS, FATTY_ENDINGS),
  ...combine(OIL_STEMS, OIL_ENDINGS),
  ...combine(COUNTS, COUNTED_ESTERS),
  ...combine(ALKYL_PREFIXES, ALKYLS),
  ...combine(CHAINS, CHAIN_ENDINGS),
  ...combine(PEPTIDE_LENGTHS, ['peptide']),
];
