import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { catalogue } from '../ingredients/index.ts';
import { namesIn, rowsOf } from '../ingredients/tables.ts';
import { checkAvoidances, matchTag } from './index.ts';

const SEEDED = { seed: 4, numRuns: 200 };
const BLAND = ['Aqua', 'Squalane', 'Xanthan Gum'];

const rows = (table: string) => rowsOf(table) as [string, string, string][];
const check = (name: string, tag: string) => checkAvoidances([...BLAND, name], [tag], 'complete');

/** A name with one letter replaced or dropped. */
const misspelt = (name: string) =>
  fc
    .tuple(fc.nat(name.length - 1), fc.constantFrom('', 'e', 'l', 'n'))
    .map(([at, letters]) =>
      /[a-z]/i.test(name.charAt(at)) ? name.slice(0, at) + letters + name.slice(at + 1) : name,
    );

describe('a tag', () => {
  it.each(
    rows(`
      Fragrance-free | Parfum; Aroma; Linalool; Lavandula Angustifolia Oil | Tocopherol; Cetyl Alcohol
      essential oil | Mentha Piperita Oil; Thymus Zygis Herb Oil; Cocos Nucifera Oil Thymus Vulgaris Oil | Simmondsia Chinensis Seed Oil
      No Parabens | Methylparaben; Potassium Butylparaben | Sodium Benzoate
      sulphates | Sodium Laureth Sulfate; Ammonium Lauryl Sulphate | Magnesium Sulfate
      nut allergy | Prunus Amygdalus Dulcis Oil; Arachis Hypogaea Oil | Helianthus Annuus Seed Oil
      MCI/MI | Methylchloroisothiazolinone; Methylisothiazolinone | Niacinamide
      Methylisothiazolinone (MI) | Methylisothiazolinone | Niacinamide
      SLS & SLES | Sodium Lauryl Sulfate; Sodium Laureth Sulfate | Sodium Lauroyl Sarcosinate
      Vit. C | Ascorbyl Glucoside; 3-O-Ethyl Ascorbic Acid | Sorbic Acid; Citric Acid
      b3 | Niacinamide | Panthenol
      BHA | Salicylic Acid; Butylated Hydroxyanisole | Glycolic Acid
      acids | Lactic Acid; Gluconolactone | Stearic Acid; Hyaluronic Acid
      tea-tree | Melaleuca Alternifolia Leaf Water | Camellia Sinensis Leaf Extract
      Tea tree oil, oxidised | Melaleuca Alternifolia Leaf Oil | Olea Europaea Fruit Oil
      lavender oil | Lavandula Hybrida Oil; Lavandula Stoechas Extract | Rosa Canina Fruit Oil
      coconut | Cocos Nucifera Oil; Cocamidopropyl Betaine | Cocoa Butter; Poria Cocos Extract
      Aloé | Aloe Barbadensis Leaf Juice | Allantoin
      strawberries | Fragaria Vesca Fruit Extract | Rubus Idaeus Fruit Extract
      soya | Glycine Soja Oil; Hydrolyzed Soy Protein | Glycine
      gluten | Triticum Vulgare Germ Oil; Hordeum Vulgare Extract | Oryza Sativa Starch
      seaweed | Laminaria Digitata Extract; Algin | Maris Sal
      beeswax | Cera Alba | Cera Microcristallina
      Fragrance mix I | Evernia Prunastri (Oakmoss) Extract; Isoeugenol | Linalool
      FM 2 | Citral; Lyral | Geraniol
      Hydroperoxides of linalool | Linalool; Parfum (Linalool, Citral) | Limonene
      Lanolin alcohol (Amerchol L-101) | Lanolin; Laneth-16 | Cetyl Alcohol
      Balsam of Peru 25% pet. | Myroxylon Pereirae Resin Extract | Commiphora Myrrha Oil
      colophony | Rosin; Glyceryl Hydrogenated Rosinate | Rosa Damascena Flower Water
      DMAPA | Cocamidopropyl Betaine; Oleamidopropyl Dimethylamine | Betaine
      sorbic acid | Potassium Sorbate | Polysorbate 20
      Sesquiterpene lactone mix | Arnica Montana Flower Extract | Centella Asiatica Extract
      bronopol | 2-Bromo-2-Nitropropane-1,3-Diol | Propanediol
      PPD | p-Phenylenediamine | Phenoxyethanol
      carmine | CI 75470 | CI 77491
      titanium dioxide | CI 77891 | Zinc Oxide
      EDTA | Edetate Disodium | Sodium Phytate
      linalol | Linalool | Limonene
      fragrance | Linalool Citral; Octanal | Glycerin Squalane
    `),
  )('“%s” flags %s and not %s', (tag, flagged, others) => {
    const reasonFor = matchTag(tag);
    for (const name of namesIn(flagged)) {
      expect(check(name, tag).matches, name).toMatchObject([{ index: 3, tag, lettersOnly: false }]);
    }
    expect(namesIn(others).filter(reasonFor)).toEqual([]);
  });

  it('gives the reason for a flag', () => {
    expect(matchTag('retinoids')('Retinyl Palmitate')).toBe(
      'It is a retinoid, a form of vitamin A.',
    );
    expect(matchTag('SLS')('Sodium Lauryl Sulfate')).toBe(
      '“SLS” is another name for Sodium Lauryl Sulfate.',
    );
    expect(matchTag('alcohol')('Cetyl Alcohol')).toMatch(/^Only the letters match.*fatty alcohol/);
    expect(matchTag('EDTA')('Disodium EDTA')).toBe('Its name contains “EDTA”.');
  });

  it('always flags a name that contains it', () => {
    const names = fc.constantFrom(
      ...catalogue().flatMap(({ inci, synonyms }) => [inci, ...synonyms]),
    );
    fc.assert(
      fc.property(names, fc.nat(8), fc.integer({ min: 2, max: 12 }), (name, start, length) => {
        const tag = name.slice(start, start + length).trim();
        fc.pre(tag.length >= 2);
        expect(check(name, tag.toUpperCase()).state).toBe('found');
      }),
      SEEDED,
    );
  });
});

describe('the verdict', () => {
  it('is “none” when a whole list holds nothing in doubt', () => {
    const names = [...BLAND, 'Cetearyl Olivate', 'Rehmannia Glutinosa Root Extract', 'Hadasei-3'];
    const tags = ['fragrance', 'linalool', 'nuts', 'MCI/MI', 'retinoids', 'lanolin'];
    expect(checkAvoidances(names, tags, 'complete')).toEqual({
      state: 'none',
      matches: [],
      doubts: [],
    });
  });

  it.each(
    rows(`
      fragrance | Magnesium Carboxymethyl Beta-Glucan
      fragrance | Methoxy PEG-114/Polyepsilon Caprolactone
      fragrance | Octyldodecyl Erucate
      linalool | Cyclohexylethyl Butyrate
      essential oils | Kaempferia Galanga Seed Oil
      essential oils | Helianthus Annuus Oil
      vegan | Tambourissa Trichophylla Leaf Extract
      vegan | Tributyl Citrate
      parabens | Connective Tissue Extract
    `),
  )('rules out “%s” beside %s, which cannot be it', (tag, name) => {
    expect(check(name, tag).state).toBe('none');
  });

  it.each(
    rows(`
      linalool | Parfum | hidden
      limonene | Citrus Grandis Peel Oil | hidden
      geraniol | Rosa Damascena Flower Water | hidden
      essential oils | Fragrance | hidden
      phthalates | Parfum | hidden
      propolis | Cera Alba | hidden
      soy | Lecithin | hidden
      vegan | Cholesterol | hidden
      MI | Benzisothiazolinone | related
      Quaternium-15 | DMDM Hydantoin | related
      oxybenzone | Octocrylene | related
      Balsam of Peru | Propolis Extract | related
      decyl glucoside | Coco-Glucoside | related
      PPD | Benzocaine | related
      retinol | Retinal | related
      fragrance | Jasminum Sambac Flower Wax | hidden
      linalool | Lactobacillus/Lavandula Angustifolia Flower Ferment | hidden
      vegan | Chitosan Glycolate | hidden
      nuts | Butyrospermum Parkii Butter | related
      AHA | Citric Acid | related
      parabens | Methylpar | unrecognised
      MI | Methyl1sothlazollnone | unrecognised
      nuts | Prunus Amigdalis Oil | unrecognised
      nuts | Zorblax Kernel Oil | unrecognised
      fragrance | Cyclohexylethyl Butyrate | unrecognised
      perfume | 2,6-Dimethyl-7-Octen-2-ol | unrecognised
      fragrance | Indole | unrecognised
      fragrance | Ethyl Pelargonate | unrecognised
      essential oils | Kaempferia Galanga Oil | unrecognised
      essential oils | Humulus Lupulus Oil | unrecognised
      vegan | Connective Tissue Extract | unrecognised
      vegan | Sr-Hydrozoan Polypeptide-1 | unrecognised
      fish | Brevoortia Oil | unrecognised
      seaweed | Papenfussiella Kuromo Extract | unrecognised
      oils | Dicrateria Rotunda Oil | unrecognised
      preservatives | Hydroxyethoxyphenyl Butanone | unrecognised
      peanut | Huile d’arachide | unrecognised
      nuts | Mandelöl | unrecognised
      fragrance | Phenethyl Alcohol | related
      MI | Kathon CG | related
      lanolin | ланолин | unrecognised
      parabens | メチルパラベン | unrecognised
      lanolin | Cream base | unrecognised
      fragrence | Glycerin | unknownTag
      xyzzy | Glycerin | unknownTag
      parabens and xyzzy | Glycerin | unknownTag
    `),
  )('can’t rule out “%s” beside %s (%s)', (tag, name, cause) => {
    expect(check(name, tag)).toMatchObject({ state: 'uncertain', doubts: [{ tag, cause }] });
  });

  it('can’t rule out any tag that a partial read lacks', () => {
    const { state, doubts } = checkAvoidances(['Lanolin'], ['lanolin', 'talc'], 'partial');
    expect(state).toBe('found');
    expect(doubts).toMatchObject([{ tag: 'talc', index: null, cause: 'partial' }]);
  });

  it('keeps its doubts when only the letters match', () => {
    const verdict = checkAvoidances(['Niacinamide', 'Octylisothiazolinone'], ['MI'], 'complete');
    expect(verdict).toMatchObject({
      matches: [{ index: 0, lettersOnly: true }],
      doubts: [{ index: 1, cause: 'related' }],
    });
  });

  it('is never “none” after a slip in the name or in the tag', () => {
    const pairs = fc
      .constantFrom(...catalogue().filter(({ traits }) => traits.allergen))
      .chain(({ inci }) => fc.tuple(fc.constant(inci), misspelt(inci)));
    fc.assert(
      fc.property(pairs, ([name, slip]) => {
        expect(check(slip, name).state).not.toBe('none');
        expect(check(name, slip).state).not.toBe('none');
      }),
      SEEDED,
    );
  });

  it('copes with a name as long as a whole label', () => {
    for (const name of ['1'.repeat(20_000), 'ab cd ('.repeat(3000)]) {
      expect(check(`${name} lanolin`, 'lanolin').state).toBe('found');
      expect(check(`${name} Laneth-16`, 'lanolin').state).toBe('uncertain');
    }
  });

  it('takes any text as a name or a tag', () => {
    const text = fc.string({ unit: 'grapheme', minLength: 2 }).map((rest) => `x${rest}`);
    fc.assert(
      fc.property(text, (tag) => check(tag, tag).state === 'found'),
      SEEDED,
    );
  });
});
