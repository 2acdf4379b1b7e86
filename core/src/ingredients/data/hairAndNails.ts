import type { Tables } from '../tables.ts';

/** Seldom in skincare, but on patch-test series, so people avoid them by name. */
export const HAIR_AND_NAILS: Tables = {
  hairDye: `
    p-Phenylenediamine | 1 | allergen:high restricted | Para-Phenylenediamine; 4-Phenylenediamine
    Toluene-2,5-Diamine Sulfate | 1 | allergen:high restricted
    Toluene-2,5-Diamine | 1 | allergen:high restricted | p-Toluenediamine
    p-Aminophenol | 1 | allergen:high restricted
    m-Aminophenol | 1 | allergen:moderate restricted
  `,
  hairChemical: `
    Ammonium Persulfate | 1 | allergen:high irritant:high
    Potassium Persulfate | 1 | allergen:high irritant:high
    Hydrogen Peroxide | 1 | irritant:moderate
    Ammonia | 1 | irritant:high
    Ethanolamine | 1 | irritant:moderate
    Thioglycolic Acid | 1 | allergen:moderate irritant:high restricted
    Ammonium Thioglycolate | 1 | allergen:moderate irritant:high restricted
    Glyceryl Thioglycolate | 1 | allergen:high irritant:high restricted | Glyceryl Monothioglycolate
  `,
  monomer: `
    HEMA | 1 | allergen:high restricted | 2-Hydroxyethyl Methacrylate; Hydroxyethyl Methacrylate; 2-HEMA
    Di-HEMA Trimethylhexyl Dicarbamate | 1 | allergen:high restricted
    Hydroxypropyl Methacrylate | 1 | allergen:high
    Methyl Methacrylate | 1 | allergen:high
    Ethyl Methacrylate | 1 | allergen:high
    Ethyl Acrylate | 1 | allergen:high banned
    Isobornyl Acrylate | 1 | allergen:high
    Ethyl Cyanoacrylate | 1 | allergen:high irritant:moderate
  `,
};
