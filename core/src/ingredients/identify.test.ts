import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { catalogue, familiesOf, identify, ingredientKey, suggestIngredients } from './index.ts';
import type { Family } from './index.ts';
import { numbersOf } from './spelling.ts';
import { namesIn, rowsOf } from './tables.ts';

const SEEDED = { seed: 4, numRuns: 300 };
const rows = (table: string) => rowsOf(table) as [string, string, string][];

describe('identify', () => {
  it.each(
    rows(`
      Aqua/Water/Eau | Aqua
      WATER\\AQUA\\EAU | Aqua
      Purified water (aqua) | Aqua
      Parfum / Fragrance* | Parfum
      Zinc Oxide [nano] 20% | Zinc Oxide
      Avobenzone 3% w/w | Butyl Methoxydibenzoylmethane
      Sodium Laureth Sulphate | Sodium Laureth Sulfate
      Methyl Paraben | Methylparaben
      1, 2 Hexanediol | 1,2-Hexanediol
      L-Ascorbic Acid | Ascorbic Acid
      FD&C Yellow No. 5 (CI 19140) | CI 19140
      C.I. 77491/Iron Oxides | CI 77491
      Organic Helianthus Annuus (Sunflower) Seed Oil† | Helianthus Annuus Seed Oil
      cold-pressed sweet almond oil | Prunus Amygdalus Dulcis Oil
      Butyrospermum Parkii Butter/Shea Butter | Butyrospermum Parkii Butter
      Lavandula Angustifolia (Lavender Oil) | Lavandula Angustifolia Oil
      Lavender Essential Oil | Lavandula Angustifolia Oil
      Citrus Medica Limonum (Lemon) Peel Oil | Citrus Limon Peel Oil
      Whey Protein/Lactis Protein/Protéine du Petit-Lait | Whey Protein
      Hydrogenated Poly(C6-14 Olefin) | Hydrogenated Poly(C6-14 Olefin)
      Vitamin B (Niacinamide) | Niacinamide
      Ethylhexyglycerin | Ethylhexylglycerin
      Helianthus Annus Seed Oil | Helianthus Annuus Seed Oil
    `),
  )('reads %s as the entry %s', (printed, inci) => {
    expect(identify(printed)).toMatchObject({ inci, general: false });
    expect(ingredientKey(printed)).toBe(ingredientKey(inci));
  });

  it.each(
    rows(`
      PEG-35 Castor Oil | emulsifier
      PEG-8 Caprylic/Capric Glycerides | emulsifier
      Acetyl Heptapeptide-4 | peptide
      Acrylates/Beheneth-25 Methacrylate Copolymer | polymer
      Behenoxy Dimethicone | silicone
      CI 42051 | dye
      Polyquaternium-22 | conditioner
      Ammonium Coco-Sulfate | harshSurfactant
      Sodium Sunflowerseedate | soap
      Isostearyl Behenate | emollient
      Lactobacillus/Punica Granatum Fruit Ferment Extract | ferment
      Rehmannia Glutinosa Root Extract | plantExtract
      Ascophyllum Nodosum/Fucus Vesiculosus Extract | algaExtract
      Thymus Zygis Herb Oil | essentialOil
      Coriandrum Sativum Seed Oil | essentialOil
      Perilla Frutescens Leaf Oil | essentialOil
      Citrus Junos Seed Oil | plantOil
      Calendula Officinalis Flower Oil | plantOil
    `),
  )('places %s by its form as %s', (inci, kind) => {
    expect(identify(inci.toUpperCase())).toMatchObject({ inci, kind, general: true });
  });

  it.each([
    '',
    'Zorblax Extract',
    'Rosa Xqzzt Flower Extract',
    'PEG-40 Blorbate',
    'Blorp Copolymer',
    'Keep out of reach of children',
    'Fragrance free',
    'rich in peptides',
    'Iris Smith',
    'Leaf Extract',
    'Linalool Citral',
    'Linalool PEG-40 Stearate',
    'Glycerin/Phenoxyethanol',
    'Cocos Nucifera Oil Thymus Vulgaris Oil',
    'Salicylic Acid (2%) Water (Aqua)',
    // Each of these is one slip from two different ingredients.
    'Retinl',
    'Sodium Sulfte',
    'scorbic Acid',
    'Nethylparaben',
    'thylparaben',
  ])('leaves “%s” unrecognised', (printed) => {
    expect(identify(printed)).toBeNull();
  });

  it.each([
    'Glutaric Acid',
    'Methyl Oleate',
    'Marrow Extract',
    'Barberry Root Extract',
    'Rutinyl Succinate',
    'Oatamidopropyl Betaine',
    'Abronia Villosa Leaf Extract',
    'Lolium Perenne Leaf Extract',
    'Sea Cucumber Extract',
    'Dimethicone/Bis-Isobutyl PPG-20 Crosspolymer',
  ])('never turns the valid name %s into another', (name) => {
    expect(identify(name)?.inci ?? name).toBe(name);
  });

  it('never changes a number', () => {
    const numbered = catalogue().filter(({ inci }) => /[a-z][ -]\d/i.test(inci));
    fc.assert(
      fc.property(fc.constantFrom(...numbered), fc.integer({ min: 7, max: 900 }), (entry, n) => {
        const printed = entry.inci.replace(/\d+/, String(n));
        expect(numbersOf(identify(printed)?.inci ?? printed)).toBe(numbersOf(printed));
      }),
      SEEDED,
    );
  });

  it('recognises no random letters, and throws on no text', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[a-z]{7,12}( [a-z]{4,9})?$/), (text) => !identify(text)),
      SEEDED,
    );
    fc.assert(
      fc.property(
        fc.string({ unit: 'binary', minLength: 1 }),
        (text) => ingredientKey(text) !== '',
      ),
      SEEDED,
    );
  });
});

describe('families', () => {
  it.each(
    rows(`
      fragrance | Parfum; Linalool; Cedrenyl Acetate | Benzyl Alcohol; Glycerin; Citric Acid
      fragranceAllergen | Benzyl Alcohol; Menthol; Pinus Mugo Twig Oil | Rosa Canina Fruit Oil
      essentialOil | Mentha Piperita Oil; Citrus Unshiu Peel Oil | Jojoba Oil; Salvia Hispanica Seed Oil
      retinoid | Adapalene; Retinyl Soyate; Sodium Retinoyl Hyaluronate | Bakuchiol; Glycyrrhetinic Acid; Phloretin
      sulfate | Sodium Coco-Sulfate; Zinc Coceth Sulfate | Magnesium Sulfate; Behentrimonium Methosulfate
      silicone | Trimethylsiloxysilicate; Drometrizole Trisiloxane | Silica; Magnesium Aluminum Silicate
      dryingAlcohol | SD Alcohol 40-B; Ethanol | Cetyl Alcohol; Benzyl Alcohol; Phenethyl Alcohol
      formaldehydeReleaser | Bronopol; MDM Hydantoin | Polyquaternium-15; Urea; Allantoin
      paraben | Potassium Butylparaben; Methyl Hydroxybenzoate | Sodium Benzoate
      lanolin | Laneth-5; Isopropyl Lanolate | Laureth-4; Cera Alba
      treeNut | Polyglyceryl-4 Hazelnutseedate; PEG-60 Almond Glycerides | Witch Hazel; Horse Chestnut Extract; Nutmeg Oil
      gluten | Hydrolyzed Wheat Protein; Hordeum Distichon Extract | Buckwheat Seed Extract; Maltodextrin
      soy | Glycine Max Seed Extract; Soytrimonium Chloride | Glycine
      compositae | Artemisia Princeps Leaf Extract; Eremanthus Erythropappus Oil | Centella Asiatica Extract
      animalDerived | Carmine; Sodium Tallowate; Goat Milk | Synthetic Beeswax; Vegetable Collagen; Coconut Milk; Opuntia Tuna Extract; Milk Thistle Extract
      aha | Glycolic Acid; Hydroxycaprylic Acid | Citric Acid; Hyaluronic Acid; Polylactic Acid
    `),
  )('%s holds %s and not %s', (family, members, lookalikes) => {
    const belongs = (name: string) => familiesOf(name).includes(family as Family);
    expect(namesIn(members).filter((name) => !belongs(name))).toEqual([]);
    expect(namesIn(lookalikes).filter(belongs)).toEqual([]);
  });
});

describe('suggestIngredients', () => {
  it('completes a name, commonest first, once each and despite a slip', () => {
    expect(suggestIngredients('glyc', 2)).toEqual(['Glycerin', 'Glyceryl Stearate']);
    expect(suggestIngredients('niacinim', 3)).toEqual(['Niacinamide']);
    expect(suggestIngredients(' ', 3)).toEqual([]);
  });
});
