import type { Members } from './listing.ts';

/** Something that people avoid under one name, beyond the catalogue's families. */
export interface Group extends Members {
  /** Its usual name, then the others, separated by semicolons. */
  called: string;
  /** Completes "It is …". */
  one: string;
}

export const BALSAM_OF_PERU = /myroxylon|balsam (of )?peru|peru balsam/;
export const COLOPHONY = /colophon|\brosin|abiet(ate|ic|yl)|\btall oil/;
export const SULFITES = /sulfite/;
export const SALICYLATES = /salicyl/;
export const GALLATES = /\b(propyl|octyl|dodecyl|lauryl|ethyl|ethylhexyl) gallate/;
export const BENZOATES = /^ ((sodium|potassium|calcium|ammonium) benzoate|benzoic acid)/;
export const SORBATES = /\bsorb(ate|ic acid)/;
export const SORBITAN_ESTERS = /sorbitan/;
export const AMIDOPROPYL_AMINES = /amido ?propyl/;
export const ALKYL_GLUCOSIDES =
  /\b(decyl|lauryl|coco|cetearyl|capryl|caprylyl|myristyl|arachidyl|alkyl|undecyl|octyl|heptyl) ?glucoside/;
export const BENZOPHENONES = /benzophenone|oxybenzone|sulisobenzone/;
export const ACRYLATE_MONOMERS = /^(?!.*(poly|acrylates)).*(\bhema\b|[^o]acrylate\b)/;

const PATCH_TEST: readonly Group[] = [
  {
    called: 'Fragrance mix I; fragrance mix 1; fragrance mix; FM I; FM 1; FM; perfume mix',
    one: 'one of the eight in fragrance mix I',
    names: [
      'Amyl Cinnamal',
      'Cinnamal',
      'Cinnamyl Alcohol',
      'Eugenol',
      'Isoeugenol',
      'Geraniol',
      'Hydroxycitronellal',
      'Evernia Prunastri Extract',
    ],
    pattern: /evernia prunastri/,
  },
  {
    called: 'Fragrance mix II; fragrance mix 2; fragrance mix; FM II; FM 2; FM; perfume mix',
    one: 'one of the six in fragrance mix II',
    names: [
      'Citral',
      'Citronellol',
      'Coumarin',
      'Farnesol',
      'Hexyl Cinnamal',
      'Hydroxyisohexyl 3-Cyclohexene Carboxaldehyde',
    ],
  },
  {
    called: 'Rose ketones; damascones',
    one: 'one of the rose ketones',
    names: ['Rose Ketones'],
    pattern: /rose ketone|damasc(en)?one/,
  },
  {
    called: 'MCI/MI; MI/MCI; CMIT/MIT; Kathon; Kathon CG; Cl+Me-isothiazolinone; Euxyl K 100',
    one: 'one of the two preservatives in MCI/MI',
    names: ['Methylchloroisothiazolinone', 'Methylisothiazolinone'],
  },
  {
    called: 'Euxyl K 400',
    one: 'one of the two preservatives in Euxyl K 400',
    names: ['Methyldibromo Glutaronitrile', 'Phenoxyethanol'],
  },
  {
    called: 'Balsam of Peru; Peru balsam; balsam Peru; Myroxylon pereirae resin; BoP',
    one: 'a form of balsam of Peru',
    names: ['Myroxylon Pereirae Resin'],
    pattern: BALSAM_OF_PERU,
  },
  {
    called: 'Colophony; colophonium; rosin; abietic acid; pine resin',
    one: 'colophony (rosin) or made from it',
    names: ['Colophonium'],
    pattern: COLOPHONY,
  },
  {
    called: 'Propolis; bee glue; propolis extract; propolis cera',
    one: 'a form of propolis',
    names: ['Propolis Extract'],
    pattern: /propolis/,
  },
  { called: 'Sorbates; sorbic acid', one: 'sorbic acid or a salt of it', pattern: SORBATES },
  { called: 'Benzoates', one: 'benzoic acid or a salt of it', pattern: BENZOATES },
  {
    called: 'Chlorhexidine; chlorhexidine digluconate; chlorhexidine gluconate; CHG; CHX',
    one: 'a form of chlorhexidine',
    pattern: /chlorhexidine/,
  },
  {
    called: 'Chlorophenols',
    one: 'a chlorophenol preservative',
    names: ['Chloroxylenol', 'p-Chloro-m-Cresol'],
  },
  { called: 'Sulfites; metabisulfites; bisulfites', one: 'a sulfite', pattern: SULFITES },
  { called: 'Gallates; gallate mix', one: 'a gallate antioxidant', pattern: GALLATES },
  {
    called: 'Sorbitan esters; sorbitans',
    one: 'a sorbitan ester',
    names: ['Sorbitan Oleate'],
    pattern: SORBITAN_ESTERS,
  },
  {
    called:
      'Amidoamine; dimethylaminopropylamine; 3-dimethylaminopropylamine; 3-(dimethylamino)-1-propylamine; DMAPA; amidopropyl amines',
    one: 'made from DMAPA, and can hold traces of it and of amidoamine',
    pattern: AMIDOPROPYL_AMINES,
  },
  { called: 'Alkyl glucosides; glucosides', one: 'an alkyl glucoside', pattern: ALKYL_GLUCOSIDES },
  {
    called: 'Benzophenones',
    one: 'a benzophenone',
    names: ['Benzophenone-3'],
    pattern: BENZOPHENONES,
  },
  { called: 'Cinnamates', one: 'a cinnamate', pattern: /(methoxy|\b)cinnamate|cinoxate/ },
  {
    called: 'Acrylates; methacrylates; acrylics',
    one: 'an acrylate or a polymer made from one',
    names: ['HEMA'],
    pattern: /acrylate|acrylic|\bhema\b/,
  },
  { called: 'Acrylate monomers', one: 'an acrylate monomer', pattern: ACRYLATE_MONOMERS },
  { called: 'Caine mix; caine mix III; caines', one: 'a local anaesthetic', pattern: /caine\b/ },
  {
    called: 'Hair dyes; para-amino compounds; para-amino',
    one: 'an oxidative hair dye',
    names: ['p-Phenylenediamine'],
    pattern: /phenylenediamine|toluene \d \d diamine|aminophenol/,
  },
  {
    called: 'Corticosteroids; steroids; topical steroids; tixocortol pivalate; budesonide',
    one: 'a corticosteroid',
    pattern: /cortisone|clobetas|met(h)?asone|cinolone|desonide|prednis|fluticasone/,
  },
  { called: 'Nickel; nickel sulfate', one: 'a nickel compound', pattern: /nickel/ },
  { called: 'Cobalt; cobalt chloride', one: 'a cobalt compound', pattern: /cobal[ta]|ci 77346/ },
  {
    called: 'Chromium; chrome; chromate; potassium dichromate',
    one: 'a chromium compound',
    pattern: /chromium|ci 7728[89]/,
  },
];

const EVERYDAY: readonly Group[] = [
  {
    called:
      'Fragrance; parfum; perfume; scent; scented; fragranced; perfumed; added fragrance; synthetic fragrance; artificial fragrance',
    one: 'a fragrance ingredient',
    families: ['fragrance', 'essentialOil', 'fragranceAllergen'],
  },
  { called: 'Nuts; nut oils', one: 'from a nut', families: ['treeNut', 'peanut'] },
  {
    called: 'Exfoliating acids; acids; hydroxy acids; chemical exfoliants; acid exfoliants',
    one: 'an exfoliating acid',
    families: ['aha', 'bha', 'pha'],
  },
  {
    called: 'Dairy; milk; cows milk',
    one: 'made from milk',
    pattern:
      /\b(lac|whey|lactose|yogurt|colostrum|kefir|butyrum|buttermilk)\b|casein|lactis (proteinum|lipida)|lacto(ferrin|peroxidase|globulin)|(^|goat|donkey|camel|dry|hydrolyzed|lactobacillus|saccharomyces) milk(?! thistle)/,
  },
  { called: 'Egg', one: 'made from egg', pattern: /\b(egg|eggshell|ovum|albumen|lysozyme)\b/ },
  {
    called: 'Fish; seafood',
    one: 'made from fish',
    pattern: /\b(fish|piscum|cod|gadi|salmo|salmon|caviar|roe|shark|squali)\b/,
  },
  {
    called: 'Shellfish; seafood; crustaceans; molluscs',
    one: 'usually made from shellfish or other molluscs',
    pattern: /chit(in|osan)|conchiolin|\b(oyster|ostrea|shrimp|krill|artemia|pearl|snail)\b/,
  },
  { called: 'Honey; mel', one: 'honey or made from it', pattern: /\b(honey|mel)\b/ },
  {
    called: 'Beeswax; cera alba',
    one: 'beeswax or made from it',
    pattern: /^(?! synthetic).*(beeswax|cera alba|cera flava)/,
  },
  {
    called: 'Silk',
    one: 'made from silk',
    pattern: /^(?!.*(corn|mays)).*\b(silk|seric[ai]|fibroin)/,
  },
  { called: 'Latex; rubber', one: 'made from natural rubber', pattern: /\b(latex|hevea)\b/ },
  {
    called: 'Salicylates; aspirin',
    one: 'a salicylate or a source of one',
    plants: ['Salix', 'Gaultheria Procumbens', 'Spiraea Ulmaria'],
    pattern: SALICYLATES,
  },
  { called: 'Glycols', one: 'a glycol', pattern: /glycol\b|^ (\d \d )?[a-z]+anediol/ },
  {
    called: 'Ethanolamines',
    one: 'an ethanolamine or made from one',
    pattern: /ethanolamine|\b(mea|dea)\b|^ tea (?!tree)/,
  },
  {
    called: 'Quaternary ammonium compounds; quats',
    one: 'a quaternary ammonium compound',
    pattern: /quaternium|(tri|di)monium|alkonium|benzethonium/,
  },
  {
    called: 'Microplastics; microbeads; plastics',
    one: 'a solid plastic',
    pattern:
      /\b(polyethylene|polypropylene)\b(?! glycol)|\bnylon|polymethyl methacrylate|methacrylate crosspolymer|\bptfe\b|polystyrene|terephthalate/,
  },
  { called: 'Aluminium', one: 'an aluminium compound', pattern: /\balum(in|\b)|ci 77000/ },
  { called: 'Mercury', one: 'a mercury compound', pattern: /mercur[yio]|thimerosal/ },
  { called: 'Iron oxides', one: 'an iron oxide', pattern: /iron oxide|ci 7749[129]/ },
  {
    called: 'Titanium dioxide; CI 77891; TiO2',
    one: 'titanium dioxide',
    pattern: /ci 77891|titanium dioxide/,
  },
  {
    called: 'Zinc oxide; CI 77947; ZnO',
    one: 'zinc oxide',
    pattern: /ci 77947|zinc oxide|calamine/,
  },
  { called: 'Red 6; Red 7; CI 15850', one: 'the dye CI 15850', pattern: /ci 15850|\bred [67]\b/ },
  {
    called: 'Red 21; Red 22; CI 45380',
    one: 'the dye CI 45380',
    pattern: /ci 45380|\bred 2[12]\b/,
  },
  {
    called: 'Red 27; Red 28; CI 45410',
    one: 'the dye CI 45410',
    pattern: /ci 45410|\bred 2[78]\b/,
  },
  {
    called: 'Clay',
    one: 'a clay',
    pattern: /\b(clay|argilla|kaolin|bentonite|illite|montmorillonite)\b/,
  },
  {
    called: 'Nanoparticles; nano',
    one: 'listed as a nanomaterial',
    pattern: /^(?!.* non nano).* nano /,
  },
  {
    called: 'Vitamin B; B vitamins; vitamin B complex',
    one: 'a B vitamin',
    families: ['vitaminB3', 'vitaminB5'],
    pattern: /thiamin|riboflavin|pyridox|biotin|folic acid|cobalamin/,
  },
  { called: 'Vitamin B6', one: 'a form of vitamin B6', pattern: /pyridox/ },
  { called: 'Vitamin D', one: 'a form of vitamin D', pattern: /calciferol/ },
  { called: 'Vitamin F', one: 'a form of vitamin F', pattern: /\blinole(n?ic acid|n?ate)/ },
  { called: 'Vitamin K', one: 'a form of vitamin K', pattern: /phytonadione|mena(dione|quinone)/ },
];

export const GROUPS = [...EVERYDAY, ...PATCH_TEST];

/** Short forms on patch-test reports and in forums, too loose to identify a label's item by. */
export const ABBREVIATIONS = `
  Methylisothiazolinone | MI; MIT
  Methylchloroisothiazolinone | MCI; MCIT; CMI; CMIT
  Benzisothiazolinone | BIT
  Octylisothiazolinone | OIT
  Iodopropynyl Butylcarbamate | IPBC
  Methyldibromo Glutaronitrile | MDBGN; MDGN
  Quaternium-15 | Q-15; Quat-15; Dowicil 200
  DMDM Hydantoin | DMDM; DMDMH
  Diazolidinyl Urea | DU; DIAZ; Germall II
  Imidazolidinyl Urea | IU; IMID; Germall 115
  2-Bromo-2-Nitropropane-1,3-Diol | BNPD
  Hydroxyisohexyl 3-Cyclohexene Carboxaldehyde | HICC
  Butylphenyl Methylpropional | BMHCA
  Tetramethyl Acetyloctahydronaphthalenes | OTNE
  Linalool | Lin-OOH
  Limonene | Lim-OOH
  Melaleuca Alternifolia Leaf Oil | TTO
  Benzalkonium Chloride | BAK; BAC; BZK; BKC
  Chloroxylenol | PCMX
  p-Chloro-m-Cresol | PCMC
  Polyaminopropyl Biguanide | PHMB
  Ethylhexylglycerin | EHG
  Sodium Metabisulfite | SMB; SMBS
  Propylene Glycol | PG
  Sorbitan Sesquioleate | SSO
  Sorbitan Oleate | SMO
  Cocamidopropyl Betaine | CAPB
  Oleamidopropyl Dimethylamine | OAPDMA
  Cocamide DEA | CDEA
  Triethanolamine | TEA
  Ammonium Lauryl Sulfate | ALS
  Sodium Coco-Sulfate | SCS
  Sodium Cocoyl Isethionate | SCI
  Benzophenone-3 | BP-3; BZ-3; BZP-3
  Benzophenone-4 | BP-4; BZ-4; BZP-4
  Ethylhexyl Methoxycinnamate | OMC; EHMC
  Butyl Methoxydibenzoylmethane | BMDBM
  4-Methylbenzylidene Camphor | 4-MBC
  p-Phenylenediamine | PPD; PPDA
  Toluene-2,5-Diamine Sulfate | PTD; PTDS; TDA
  Toluene-2,5-Diamine | PTD; TDA
  Ammonium Persulfate | APS
  Hydroxypropyl Methacrylate | HPMA
  Methyl Methacrylate | MMA
  Ethyl Acrylate | EA
  Isobornyl Acrylate | IBOA
  Ethyl Cyanoacrylate | ECA
  Tosylamide/Formaldehyde Resin | TSFR; TSF resin
  CI 75470 | E120
  Cyclotetrasiloxane | D4
  Cyclopentasiloxane | D5
  Cyclohexasiloxane | D6
  Hydroxypinacolone Retinoate | HPR
  Tranexamic Acid | TXA
  Tretinoin | Retin-A; tret
`;
