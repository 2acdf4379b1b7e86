interface FamilyNames {
  /** For headings and tags: "Retinoids". */
  title: string;
  /** Completes "It is …": "a retinoid". */
  one: string;
  /** What else people call it. */
  aliases: readonly string[];
}

const named = (title: string, one: string, aliases?: string): FamilyNames => ({
  title,
  one,
  aliases: aliases?.split(', ') ?? [],
});

const MOISTURISING = {
  humectant: named('Humectants', 'a humectant'),
  emollient: named('Emollients', 'an emollient'),
  occlusive: named('Occlusives', 'an occlusive'),
  barrierLipid: named('Barrier lipids', 'a barrier lipid'),
  ceramide: named('Ceramides', 'a ceramide'),
  hyaluronic: named('Hyaluronic acid', 'a form of hyaluronic acid', 'HA, hyaluronic, hyaluronan'),
  soothing: named('Soothing ingredients', 'a soothing ingredient'),
};

const ACTIVES = {
  brightening: named('Brightening ingredients', 'a brightening ingredient', 'skin lighteners'),
  acneActive: named('Acne actives', 'used against acne'),
  antiAging: named('Anti-ageing actives', 'used against signs of ageing'),
  antioxidant: named('Antioxidants', 'an antioxidant'),
  peptide: named('Peptides', 'a peptide'),
  copperPeptide: named('Copper peptides', 'a copper peptide'),
  retinoid: named('Retinoids', 'a retinoid, a form of vitamin A', 'vitamin A'),
  retinylEster: named('Retinyl esters', 'one of the weakest retinoids'),
  vitaminC: named('Vitamin C', 'a form of vitamin C', 'ascorbates'),
  vitaminE: named('Vitamin E', 'a form of vitamin E'),
  vitaminB3: named('Vitamin B3', 'a form of vitamin B3', 'vitamin PP'),
  vitaminB5: named('Vitamin B5', 'a form of vitamin B5', 'provitamin B5'),
  exfoliant: named('Exfoliants', 'an exfoliant', 'exfoliators'),
  aha: named('AHAs', 'an alpha hydroxy acid (AHA)', 'alpha hydroxy acids, fruit acids'),
  bha: named('BHAs', 'a beta hydroxy acid (BHA)', 'beta hydroxy acids'),
  pha: named('PHAs', 'a polyhydroxy acid (PHA)', 'polyhydroxy acids'),
  enzymeExfoliant: named('Exfoliating enzymes', 'an exfoliating enzyme', 'enzymes, fruit enzymes'),
  scrub: named('Scrub particles', 'a scrub particle', 'scrubs, physical exfoliants, abrasives'),
  benzoylPeroxide: named('Benzoyl peroxide', 'benzoyl peroxide', 'BPO, BP'),
  selfTan: named('Self-tanners', 'a self-tanner', 'self tan, fake tan, DHA'),
  ferment: named('Ferments', 'a ferment', 'fermented, probiotics, postbiotics'),
  absorbent: named('Oil absorbers', 'an oil absorber'),
};

const SUN = {
  uvFilter: named('UV filters', 'a UV filter', 'sunscreens, sun filters, sunscreen filters, SPF'),
  mineralFilter: named(
    'Mineral UV filters',
    'a mineral UV filter',
    'mineral sunscreens, mineral filters, physical sunscreens, physical filters, physical UV filters',
  ),
  organicFilter: named(
    'Chemical UV filters',
    'a chemical UV filter',
    'chemical sunscreens, chemical filters, chemical sunscreen filters, chemical SPF, organic UV filters',
  ),
  uvaFilter: named('UVA filters', 'a UVA filter'),
  uvbFilter: named('UVB filters', 'a UVB filter'),
};

const BASE = {
  surfactant: named('Surfactants', 'a cleansing agent', 'detergents'),
  harshSurfactant: named(
    'Strong cleansing agents',
    'a strong cleansing agent',
    'harsh surfactants',
  ),
  mildSurfactant: named('Mild cleansing agents', 'a mild cleansing agent'),
  sulfate: named('Sulfates', 'a sulfate cleansing agent', 'sulfate surfactants'),
  soap: named('Soap', 'a soap'),
  dryingAlcohol: named(
    'Drying alcohols',
    'a drying alcohol',
    'alcohol, ethanol, ethyl alcohol, alcohol denat, denatured alcohol, SD alcohol, simple alcohols',
  ),
  fattyAlcohol: named('Fatty alcohols', 'a fatty alcohol'),
  silicone: named('Silicones', 'a silicone', 'siloxanes, cones, Silikone'),
  peg: named('PEGs', 'a PEG compound', 'polyethylene glycols, macrogols, ethoxylated'),
  oil: named('Oils', 'an oil'),
  plantOil: named('Plant oils and butters', 'a plant oil or butter', 'plant oils, carrier oils'),
  mineralOil: named(
    'Mineral oils',
    'a mineral oil or wax',
    'petroleum, paraffins, petrochemicals, petroleum derivatives',
  ),
  wax: named('Waxes', 'a wax', 'wax'),
  botanical: named('Botanicals', 'made from a plant', 'plant extracts, botanical extracts'),
  colourant: named('Colourants', 'a colourant', 'colours, colourings, pigments'),
  syntheticDye: named(
    'Synthetic dyes',
    'a synthetic dye',
    'dyes, artificial colours, artificial dyes, synthetic colours, coal tar dyes, azo dyes',
  ),
  preservative: named('Preservatives', 'a preservative'),
  paraben: named('Parabens', 'a paraben', 'paraben mix'),
  isothiazolinone: named('Isothiazolinones', 'an isothiazolinone', 'thiazolinones, isothiazolones'),
  formaldehydeReleaser: named(
    'Formaldehyde releasers',
    'a source of formaldehyde',
    'formaldehyde, formalin, formol, formaldehyde donors, formaldehyde releasing preservatives, FRPs',
  ),
  phthalate: named('Phthalates', 'a phthalate'),
  pfas: named('PFAS', 'a fluorinated (PFAS) compound', 'forever chemicals, fluorocarbons, PFCs'),
};

const SCENT = {
  /** Perfume blends and the aroma chemicals that are used for their scent. */
  fragrance: named('Fragrance', 'a fragrance ingredient'),
  /** Those that EU labels must name, including Benzyl Alcohol, which is mostly a preservative. */
  fragranceAllergen: named(
    'Fragrance allergens',
    'a fragrance allergen that EU labels must name',
    'EU allergens, EU fragrance allergens, perfume allergens',
  ),
  essentialOil: named(
    'Essential oils',
    'an essential oil',
    'EOs, volatile oils, aromatic oils, huiles essentielles, ätherische Öle, aceites esenciales',
  ),
  fragrantPlant: named('Fragrant plant extracts', 'an extract or water of a fragrant plant'),
  cooling: named('Cooling agents', 'a cooling or warming agent'),
};

const ORIGIN = {
  animalDerived: named(
    'Animal-derived ingredients',
    'of animal origin',
    'animal, animal products, animal byproducts, non-vegan, not vegan, vegan',
  ),
  maybeAnimal: named('Possibly animal-derived', 'made from animals or plants'),
  lanolin: named(
    'Lanolin',
    'lanolin (wool wax) or made from it',
    'wool, wool wax, wool fat, wool grease, wool alcohols, wool wax alcohols, lanolin alcohol, Amerchol, Amerchol L-101, Wollwachs',
  ),
  beeProduct: named('Bee products', 'a bee product', 'bees'),
  algae: named('Algae', 'made from algae', 'seaweed'),
  mushroom: named('Mushrooms', 'made from a mushroom', 'fungi'),
  treeNut: named('Tree nuts', 'from a tree nut'),
  peanut: named('Peanut', 'from the peanut', 'groundnut, arachis'),
  gluten: named('Gluten', 'from a cereal that contains gluten', 'coeliac, celiac'),
  soy: named('Soy', 'from soy', 'soya, soybean, soya bean, soja'),
  compositae: named(
    'Daisy family (Compositae)',
    'from a plant of the daisy family (Compositae)',
    'compositae, compositae mix, compositae mix I, compositae mix II, asteraceae, daisy family, ragweed, sesquiterpene lactones, sesquiterpene lactone mix, SL mix, SQL mix, parthenolide',
  ),
};

const CAUTIONS = {
  airSensitive: named('Air-sensitive ingredients', 'weakened by air'),
  lightSensitive: named('Light-sensitive ingredients', 'weakened by light'),
  banned: named('Banned in the EU', 'not allowed in EU skincare', 'banned, EU banned'),
  /** Only limits set for a health concern: nearly every preservative and filter has some ceiling. */
  restricted: named('Restricted in the EU', 'tightly limited in the EU', 'restricted'),
  rinseOffOnly: named('Rinse-off only in the EU', 'not allowed in EU leave-on skincare'),
  medicine: named('Medicines', 'allowed in the EU only as a medicine'),
  prescription: named('Prescription medicines', 'a prescription medicine in most countries'),
  pregnancyCaution: named(
    'Pregnancy cautions',
    'usually avoided in pregnancy',
    'pregnancy, pregnant, breastfeeding',
  ),
  sunSensitising: named('Sun-sensitising ingredients', 'able to raise sun sensitivity'),
  phototoxic: named(
    'Phototoxic oils',
    'able to react with sunlight on the skin',
    'furocoumarins, furanocoumarins, psoralens',
  ),
};

export const FAMILIES = {
  ...MOISTURISING,
  ...ACTIVES,
  ...SUN,
  ...BASE,
  ...SCENT,
  ...ORIGIN,
  ...CAUTIONS,
};

export type Family = keyof typeof FAMILIES;

/** Membership of one family brings these too. */
export const IMPLIED_FAMILIES: Partial<Record<Family, readonly Family[]>> = {
  ceramide: ['barrierLipid'],
  hyaluronic: ['humectant'],
  copperPeptide: ['peptide'],
  retinoid: ['antiAging', 'pregnancyCaution', 'airSensitive', 'lightSensitive'],
  vitaminC: ['antioxidant'],
  vitaminE: ['antioxidant'],
  aha: ['exfoliant', 'sunSensitising'],
  bha: ['exfoliant', 'acneActive'],
  pha: ['exfoliant'],
  enzymeExfoliant: ['exfoliant'],
  scrub: ['exfoliant'],
  benzoylPeroxide: ['acneActive'],
  mineralFilter: ['uvFilter'],
  organicFilter: ['uvFilter'],
  harshSurfactant: ['surfactant'],
  mildSurfactant: ['surfactant'],
  lanolin: ['animalDerived'],
  beeProduct: ['animalDerived'],
  syntheticDye: ['colourant'],
  paraben: ['preservative'],
  isothiazolinone: ['preservative'],
  prescription: ['medicine'],
};
