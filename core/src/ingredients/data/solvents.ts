import type { Tables } from '../tables.ts';

export const SOLVENTS: Tables = {
  water: `
    Aqua | 7 | | Water; Eau; Agua; Wasser; Acqua; Purified Water; Deionized Water; Demineralized Water; Distilled Water; DM Water; Aqua Purificata; Spring Water; Thermal Water; Thermal Spring Water; Mineral Water; Glacier Water; Onsen-Sui
    Maris Aqua | 3 | | Sea Water; Eau de Mer; Aqua Maris
  `,
  volatileAlcohol: `
    Alcohol | 5 | | Ethanol; Ethyl Alcohol; Grain Alcohol; Cane Alcohol
    Alcohol Denat. | 5 | | Denatured Alcohol; Alcohol Denatured; SD Alcohol; SD Alcohol 40; SD Alcohol 40-A; SD Alcohol 40-B; SD Alcohol 39-C; SD Alcohol 38-B; SD Alcohol 3-C; SD Alcohol 40-2
    Isopropyl Alcohol | 2 | | Isopropanol; Rubbing Alcohol
    Propyl Alcohol | 1 | | Propanol
    Methyl Alcohol | 1 | restricted | Methanol
  `,
  solvent: `
    Dimethyl Isosorbide | 4
    Ethoxydiglycol | 3 | | Diethylene Glycol Monoethyl Ether
    Propylene Carbonate | 3
    Triethyl Citrate | 3
    t-Butyl Alcohol | 3 | | tert-Butyl Alcohol
    Triethylene Glycol | 2
    Triacetin | 2
    Benzyl Glycol | 2
    Ethyl Hexanediol | 2
    Glycol | 2 | | Ethylene Glycol
    Diethylene Glycol | 1 | banned
    Butoxydiglycol | 1
    Acetone | 1 | irritant:high
    Ethyl Acetate | 1 | irritant:moderate
    Butyl Acetate | 1 | irritant:moderate
    Toluene | 1 | restricted irritant:high
    Diethyl Phthalate | 1
    Dimethyl Phthalate | 1
    Dibutyl Phthalate | 1 | banned
    Diethylhexyl Phthalate | 1 | banned
    Acetyl Tributyl Citrate | 1
    Bis-Ethoxydiglycol Cyclohexane 1,4-Dicarboxylate | 1
    Isopropyl Lauroyl Sarcosinate | 1
    Phenethyl Benzoate | 1
    Perfluorodecalin | 2
    Perfluorohexane | 2
    Perfluoroperhydrophenanthrene | 1
    Perfluorodimethylcyclohexane | 1
    Methyl Perfluorobutyl Ether | 1
    Methyl Perfluoroisobutyl Ether | 1
    Ethyl Perfluorobutyl Ether | 1
    Ethyl Perfluoroisobutyl Ether | 1
    Diethoxyethyl Succinate | 1
    Propyl Acetate | 1
    Dipropylene Glycol Dibenzoate | 1
  `,
  propellant: `
    Isobutane | 2
    Isopentane | 2
    Butane | 1
    Propane | 1
    Dimethyl Ether | 1
    Nitrogen | 1
    Carbon Dioxide | 1
    Hydrofluorocarbon 152a | 1
    Pentafluoropropane | 1
    Argon | 1
    Oxygen | 1
  `,
};
