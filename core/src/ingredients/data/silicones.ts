import type { Tables } from '../tables.ts';

export const SILICONES: Tables = {
  silicone: `
    Dimethicone | 6 | emollient occlusive | Dimeticone; Polydimethylsiloxane
    Cyclopentasiloxane | 5 | | Decamethylcyclopentasiloxane
    Polysilicone-11 | 4
    Polymethylsilsesquioxane | 4
    Dimethicone/Vinyl Dimethicone Crosspolymer | 4
    Dimethiconol | 4
    Cyclohexasiloxane | 4
    Triethoxycaprylylsilane | 4
    Dimethicone Crosspolymer | 3
    Bis-PEG-18 Methyl Ether Dimethyl Silane | 3
    Phenyl Trimethicone | 3 | emollient
    Methyl Trimethicone | 3
    Caprylyl Methicone | 3 | emollient
    Cyclomethicone | 3
    Diphenylsiloxy Phenyl Trimethicone | 3
    Vinyl Dimethicone/Methicone Silsesquioxane Crosspolymer | 3
    Methicone | 3
    Trimethylsiloxysilicate | 3
    Trisiloxane | 3
    Simethicone | 2
    Hydrogen Dimethicone | 2
    Bis-Stearyl Dimethicone | 2
    PCA Dimethicone | 2
    Amodimethicone | 2
    Silanetriol | 2
    Stearyl Dimethicone | 2
    Cyclotetrasiloxane | 2 | banned | Octamethylcyclotetrasiloxane
    Disiloxane | 2
    Diphenyl Dimethicone | 2
    Cetyl Dimethicone | 1
    Polypropylsilsesquioxane | 1
    Stearoxytrimethylsilane | 1
  `,
  emulsifier: `
    PEG-10 Dimethicone | 3
    Lauryl PEG-9 Polydimethylsiloxyethyl Dimethicone | 3
    PEG/PPG-18/18 Dimethicone | 3
    Cetyl PEG/PPG-10/1 Dimethicone | 3
    Dimethicone/PEG-10/15 Crosspolymer | 3
    PEG-12 Dimethicone | 2
    PEG-9 Polydimethylsiloxyethyl Dimethicone | 2
    PEG-8 Dimethicone | 2
    PEG-11 Methyl Ether Dimethicone | 2
    Lauryl PEG/PPG-18/18 Methicone | 2
    Dimethicone Copolyol | 1
  `,
};
