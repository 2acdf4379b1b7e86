import type { Tables } from '../tables.ts';

export const CLEANSING: Tables = {
  harshSurfactant: `
    Sodium Laureth Sulfate | 4 | irritant:low | Sodium Lauryl Ether Sulfate; SLES
    Sodium C14-16 Olefin Sulfonate | 3
    Sodium Lauryl Sulfate | 2 | irritant:high | Sodium Dodecyl Sulfate; Sodium Laurilsulfate; SLS
    Sodium Coco-Sulfate | 2
    Ammonium Lauryl Sulfate | 1 | irritant:high
    Ammonium Laureth Sulfate | 1 | irritant:low
    TEA-Lauryl Sulfate | 1
    Sodium Dodecylbenzenesulfonate | 1
    TEA-Dodecylbenzenesulfonate | 1
  `,
  soap: `
    Potassium Cocoate | 2
    Potassium Laurate | 2
    Potassium Myristate | 1
    Potassium Palmitate | 1
    Potassium Stearate | 1
    Potassium Olivate | 1
    Sodium Cocoate | 1
    Sodium Palmate | 1
    Sodium Palm Kernelate | 1
    Sodium Olivate | 1
    Sodium Tallowate | 1
    Sodium Laurate | 1
  `,
  mildSurfactant: `
    Cocamidopropyl Betaine | 4 | allergen:moderate | Cocoamidopropyl Betaine
    Decyl Glucoside | 4 | allergen:moderate
    Coco-Glucoside | 4 | allergen:low
    Lauryl Glucoside | 3 | allergen:moderate | Lauryl Polyglucose
    Sodium Cocoyl Isethionate | 3
    Sodium Methyl Cocoyl Taurate | 3
    Sodium Cocoyl Glutamate | 3
    Caprylyl/Capryl Glucoside | 3
    Cocamidopropyl Hydroxysultaine | 3
    Coco-Betaine | 3
    Disodium Cocoamphodiacetate | 3
    Sodium Lauroyl Sarcosinate | 3
    Sodium Lauroamphoacetate | 3
    Sodium Cocoamphoacetate | 2
    Lauramidopropyl Betaine | 2
    Disodium Cocoyl Glutamate | 2
    Sodium Lauroyl Glutamate | 2
    Sodium Lauroyl Methyl Isethionate | 2
    Disodium Laureth Sulfosuccinate | 2
    Lauryl Betaine | 2
    Poloxamer 338 | 2
    Sodium Lauryl Sulfoacetate | 2
    Sodium Methyl Oleoyl Taurate | 2
    Disodium Lauryl Sulfosuccinate | 2
    Sodium Cocoyl Glycinate | 2
    Potassium Cocoyl Glycinate | 2
    Sodium Lauroyl Oat Amino Acids | 2
    Poloxamer 407 | 2
    Sodium Cocoyl Sarcosinate | 2
    Sodium Methyl Stearoyl Taurate | 2
    TEA-Cocoyl Glutamate | 2
    Sodium Lauryl Glucose Carboxylate | 2
    Poloxamer 184 | 1
    Poloxamer 188 | 1
    Lauryl Hydroxysultaine | 1
    Sodium Cocoyl Apple Amino Acids | 1
    Sodium Cocoyl Alaninate | 1
    Sodium Hydrolyzed Potato Starch Dodecenylsuccinate | 1
    Disodium Coco-Glucoside Citrate | 1
    Sodium Lauryl Glycol Carboxylate | 1
  `,
  surfactant: `
    Cocamide MEA | 2
    Sodium Trideceth Sulfate | 2
    Cocamidopropyl Dimethylamine | 2 | allergen:moderate
    PPG-2 Hydroxyethyl Cocamide | 2
    MIPA-Laureth Sulfate | 2 | irritant:low
    Sodium Myreth Sulfate | 1 | irritant:low
    Magnesium Laureth Sulfate | 1
    Cocamide DEA | 1 | allergen:moderate restricted | Coconut Diethanolamide
    Lauramide DEA | 1 | allergen:low restricted
    Cocamide MIPA | 1
    Lauramine Oxide | 1
    Saponins | 1
  `,
  conditioner: `
    Polyquaternium-7 | 3
    Distearyldimonium Chloride | 3
    Guar Hydroxypropyltrimonium Chloride | 3
    Polyquaternium-10 | 2
    Behentrimonium Methosulfate | 2
    Polyquaternium-39 | 2
    Stearamidopropyl Dimethylamine | 2
    Behentrimonium Chloride | 2 | irritant:low
    Polyquaternium-4 | 2
    Cetrimonium Chloride | 1 | irritant:low
    Cetrimonium Bromide | 1 | irritant:low
    Oleamidopropyl Dimethylamine | 1 | allergen:moderate
    Polyquaternium-6 | 1
    Polyquaternium-11 | 1
    Polyquaternium-37 | 1
    Palmitamidopropyltrimonium Chloride | 1
    Cocamidopropyl PG-Dimonium Chloride Phosphate | 1
  `,
};
