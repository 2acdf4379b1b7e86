import type { Tables } from '../tables.ts';

export const EMULSIFIERS: Tables = {
  emulsifier: `
    Glyceryl Stearate | 5 | | Glyceryl Monostearate; Glycerol Monostearate
    Lecithin | 5
    Polysorbate 20 | 5
    PEG-100 Stearate | 5
    Hydrogenated Lecithin | 4
    Polysorbate 60 | 4
    Cetearyl Glucoside | 4 | allergen:low
    Sorbitan Isostearate | 4
    PEG-40 Hydrogenated Castor Oil | 4
    Polysorbate 80 | 4
    Sorbitan Olivate | 4
    Ceteareth-20 | 4
    Cetearyl Olivate | 4
    Glyceryl Stearate SE | 4
    Potassium Cetyl Phosphate | 4
    PEG-60 Hydrogenated Castor Oil | 4
    Sodium Stearoyl Glutamate | 4
    Steareth-20 | 4
    Sorbitan Stearate | 4 | | Sorbitan Monostearate
    Polyhydroxystearic Acid | 4
    Sorbitan Oleate | 3 | allergen:low | Sorbitan Monooleate
    Laureth-7 | 3
    Glyceryl Stearate Citrate | 3
    Steareth-21 | 3
    PEG-40 Stearate | 3
    PEG-7 Glyceryl Cocoate | 3
    PPG-26-Buteth-26 | 3
    Polyglyceryl-10 Laurate | 3
    Sodium Lauroyl Lactylate | 3
    Polyglyceryl-3 Methylglucose Distearate | 3
    Arachidyl Glucoside | 3
    Steareth-2 | 3
    Glyceryl Oleate | 3
    Polyglyceryl-10 Stearate | 3
    Glycol Distearate | 3
    Sorbitan Laurate | 3
    C12-20 Alkyl Glucoside | 3
    Laureth-4 | 3 | comedogenic
    Polyglyceryl-3 Diisostearate | 3
    PEG-6 Caprylic/Capric Glycerides | 3
    Polyglyceryl-4 Caprate | 3
    Polyglyceryl-3 Beeswax | 3
    Sorbitan Palmitate | 3
    Sodium Stearoyl Lactylate | 3
    Ceteth-20 | 3
    Polyglyceryl-2 Diisostearate | 2
    Polyglyceryl-3 Polyricinoleate | 2
    Sorbitan Tristearate | 2
    Laureth-23 | 2
    Ceteareth-25 | 2
    Isoceteth-20 | 2
    Polyglyceryl-6 Polyricinoleate | 2
    Inulin Lauryl Carbamate | 2
    Polyglyceryl-6 Distearate | 2
    Beheneth-20 | 2
    Cetyl Phosphate | 2
    Polyglyceryl-10 Myristate | 2
    PPG-5-Ceteth-20 | 2
    Sucrose Palmitate | 2
    Sucrose Stearate | 2
    Glyceryl Behenate | 2
    Glyceryl Laurate | 2
    Glycol Stearate | 2
    Lysolecithin | 2
    Methyl Glucose Sesquistearate | 2
    Sorbitan Sesquioleate | 2 | allergen:moderate
    Polyglyceryl-10 Oleate | 2
    Oleth-10 | 2
    Polyglyceryl-10 Dioleate | 2
    Polyglyceryl-4 Isostearate | 2
    Sucrose Laurate | 2
    Sodium Stearate | 2
    Laureth-12 | 2
    PEG-75 Stearate | 2
    Polyglyceryl-2 Triisostearate | 2
    Laureth-2 | 2
    PEG-10 Rapeseed Sterol | 2
    PEG-8 Beeswax | 2
    Polyglyceryl-6 Caprylate | 2
    Propylene Glycol Stearate | 2
    Sodium Cetearyl Sulfate | 2
    Oleth-20 | 2
    PEG-10 Phytosterol | 2
    PEG-60 Glyceryl Isostearate | 2
    Sucrose Cocoate | 2
    Trideceth-6 | 2
    Sodium Dilauramidoglutamide Lysine | 2
    PEG-60 Almond Glycerides | 2
    PEG-20 Glyceryl Triisostearate | 2
    Stearamide AMP | 2
    Ceteareth-12 | 2
    Laureth-3 | 2
    PEG-30 Dipolyhydroxystearate | 2
    Sodium Surfactin | 2
    Sucrose Polystearate | 2
    Octoxynol-9 | 2
    Polysorbate 40 | 2
    Ceteth-24 | 2
    Choleth-24 | 2 | maybeAnimal
    Sorbeth-30 Tetraoleate | 2
    Polyglyceryl-2 Dipolyhydroxystearate | 2
    Trideceth-9 | 2
    Oleth-5 | 2
    Oleth-3 | 1 | comedogenic
    Polysorbate 85 | 1
    PEG-8 Stearate | 1
    PEG-75 Lanolin | 1
    Laneth-16 | 1
    Ceteareth-6 | 1
    Glyceryl Isostearate | 1
    Sorbitan Caprylate | 1
    Dicetyl Phosphate | 1
    Emulsifying Wax | 1
    Soy Lecithin | 1
    Hydroxylated Lecithin | 1
    TEA-Stearate | 1
  `,
};
