import type { Group } from '../members.ts';

export const BALSAM_OF_PERU = /myroxylon|balsam (of )?peru|peru balsam/;
export const COLOPHONY = /colophon|\brosin|abiet(ate|ic|yl)|\btall oil/;
export const SULFITES = /sulfite/;
export const GALLATES = /\b(propyl|octyl|dodecyl|lauryl|ethyl|ethylhexyl) gallate/;
export const BENZOATES = /^ ((sodium|potassium|calcium|ammonium) benzoate|benzoic acid)/;
export const SORBATES = /\bsorb(ate|ic acid)/;
export const SORBITAN_ESTERS = /sorbitan/;
export const AMIDOPROPYL_AMINES = /amido ?propyl/;
export const ALKYL_GLUCOSIDES =
  /\b(decyl|lauryl|coco|cetearyl|capryl|caprylyl|myristyl|arachidyl|alkyl|undecyl|octyl|heptyl) ?glucoside/;
export const BENZOPHENONES = /benzophenone|oxybenzone|sulisobenzone/;
export const ACRYLATE_MONOMERS = /^(?!.*(poly|acrylates)).*(\bhema\b|[^o]acrylate\b)/;

/** Mixes and allergens as patch-test reports name them. */
export const PATCH_TEST_GROUPS: readonly Group[] = [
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
