import type { Tables } from '../tables.ts';

export const PRESERVATION: Tables = {
  preservative: `
    Phenoxyethanol | 7 | allergen:low | 2-Phenoxyethanol
    Potassium Sorbate | 6 | allergen:low
    Sodium Benzoate | 6 | allergen:low
    Chlorphenesin | 5 | allergen:low
    Benzyl Alcohol | 5 | fragranceAllergen allergen:low
    Methylparaben | 4 | allergen:low | Methyl Hydroxybenzoate; Methyl Parahydroxybenzoate; Methyl 4-Hydroxybenzoate
    Propylparaben | 4 | allergen:low restricted | Propyl Hydroxybenzoate; Propyl Parahydroxybenzoate
    Benzoic Acid | 4 | allergen:low
    Dehydroacetic Acid | 4
    Sorbic Acid | 4 | allergen:low
    Sodium Dehydroacetate | 4
    Ethylparaben | 3 | allergen:low | Ethyl Hydroxybenzoate
    Methylisothiazolinone | 3 | rinseOffOnly restricted | 2-Methyl-4-Isothiazolin-3-One; 2-Methyl-2H-Isothiazolin-3-One
    Chlorhexidine Digluconate | 3 | allergen:moderate | Chlorhexidine Gluconate
    DMDM Hydantoin | 3
    Butylparaben | 3 | allergen:low restricted
    Diazolidinyl Urea | 3
    Methylchloroisothiazolinone | 3 | rinseOffOnly restricted | Chloromethylisothiazolinone
    Isobutylparaben | 2 | allergen:low banned
    Sodium Hydroxymethylglycinate | 2 | restricted allergen:moderate
    Iodopropynyl Butylcarbamate | 2 | allergen:high restricted
    Sodium Salicylate | 2
    Polyaminopropyl Biguanide | 2 | allergen:low restricted | Polyhexanide
    Imidazolidinyl Urea | 2 | | Imidurea
    o-Cymen-5-ol | 2 | | Isopropyl Methylphenol
    Benzalkonium Chloride | 2 | allergen:moderate irritant:moderate
    Silver Citrate | 2
    Triclosan | 2 | allergen:low restricted
    Triclocarban | 1 | restricted
    Isopropylparaben | 1 | allergen:low banned
    Benzylparaben | 1 | allergen:low banned
    Phenylparaben | 1 | allergen:low banned
    Pentylparaben | 1 | allergen:low banned
    Sodium Methylparaben | 1 | allergen:low
    Sodium Propylparaben | 1 | allergen:low restricted
    Formaldehyde | 1 | banned irritant:high | Formalin
    Methylene Glycol | 1 | banned irritant:high
    Quaternium-15 | 1 | banned
    2-Bromo-2-Nitropropane-1,3-Diol | 1 | | Bronopol
    5-Bromo-5-Nitro-1,3-Dioxane | 1 | rinseOffOnly | Bronidox
    Methenamine | 1
    Benzylhemiformal | 1 | rinseOffOnly
    Benzisothiazolinone | 1 | banned
    Octylisothiazolinone | 1 | banned
    Methyldibromo Glutaronitrile | 1 | allergen:high banned | Dibromodicyanobutane
    Chloroacetamide | 1 | allergen:high banned
    Chloroxylenol | 1 | allergen:moderate
    p-Chloro-m-Cresol | 1 | allergen:moderate | Chlorocresol
    Chlorhexidine | 1 | allergen:moderate
    Chlorhexidine Dihydrochloride | 1 | allergen:moderate
    Glutaral | 1 | allergen:high | Glutaraldehyde
    Thimerosal | 1 | allergen:moderate restricted | Thiomersal
    Benzethonium Chloride | 1 | irritant:moderate
    Dichlorobenzyl Alcohol | 1
    Hexamidine Diisethionate | 1
    Piroctone Olamine | 1
    Climbazole | 1
    Ethyl Lauroyl Arginate HCl | 1
    Undecylenic Acid | 1
    Potassium Benzoate | 1
    Phenoxyisopropanol | 1 | rinseOffOnly
    Glyoxal | 1
    Formic Acid | 1
  `,
  booster: `
    Ethylhexylglycerin | 6 | allergen:low | Octoxyglycerin
    Caprylyl Glycol | 6 | | 1,2-Octanediol
    1,2-Hexanediol | 5
    Leuconostoc/Radish Root Ferment Filtrate | 4
    Glyceryl Caprylate | 4
    Hydroxyacetophenone | 4
    Caprylhydroxamic Acid | 4 | allergen:low
    Phenethyl Alcohol | 3 | | Phenylethyl Alcohol
    Sodium Levulinate | 3
    Glyceryl Undecylenate | 3
    Sodium Anisate | 3
    p-Anisic Acid | 3 | | Anisic Acid
    Phenylpropanol | 2
    Leuconostoc Ferment Filtrate | 2
    Capryloyl Glycine | 2
    Levulinic Acid | 2
    Polylysine | 2
    Decylene Glycol | 1
    Hexanediol | 1
    Glyceryl Caprate | 1
    Undecylenoyl Glycine | 1
    Methylheptylglycerin | 1
    Tropolone | 1
    Glucose Oxidase | 1
    Lactoperoxidase | 1 | animalDerived
  `,
  chelator: `
    Disodium EDTA | 6 | | Edetate Disodium; Disodium Edetate
    Sodium Phytate | 4
    Tetrasodium EDTA | 4
    Trisodium EDTA | 4
    Trisodium Ethylenediamine Disuccinate | 4
    Tetrasodium Glutamate Diacetate | 4
    Phytic Acid | 3
    Sodium Metaphosphate | 3
    EDTA | 3 | | Edetic Acid
    Sodium Gluconate | 3
    Gluconic Acid | 2
    Pentasodium Pentetate | 2 | banned
    Tetrasodium Etidronate | 2
    Etidronic Acid | 1
    Calcium Disodium EDTA | 1
    Dipotassium EDTA | 1
    Trisodium HEDTA | 1
    Tetrasodium Pyrophosphate | 1
    Trisodium Dicarboxymethyl Alaninate | 1
    Tetrahydroxypropyl Ethylenediamine | 1
  `,
  stabiliser: `
    BHT | 5 | allergen:low | Butylated Hydroxytoluene; Butylhydroxytoluene
    Sodium Metabisulfite | 4 | allergen:moderate | Sodium Disulfite
    Pentaerythrityl Tetra-Di-t-Butyl Hydroxyhydrocinnamate | 3
    Propyl Gallate | 3 | allergen:moderate
    Diethylhexyl Syringylidenemalonate | 3
    Sodium Sulfite | 3 | allergen:low
    Sodium Benzotriazolyl Butylphenol Sulfonate | 2
    Ethylhexyl Methoxycrylene | 2
    BHA | 2 | allergen:low | Butylated Hydroxyanisole; Butylhydroxyanisole
    Sodium Bisulfite | 2 | allergen:low
    Tris(Tetramethylhydroxypiperidinol) Citrate | 2
    Benzotriazolyl Dodecyl p-Cresol | 2
    Diethylhexyl 2,6-Naphthalate | 1
    Potassium Metabisulfite | 1 | allergen:moderate
    Dodecyl Gallate | 1 | allergen:moderate | Lauryl Gallate
    Octyl Gallate | 1 | allergen:moderate
    TBHQ | 1 | allergen:low | t-Butyl Hydroquinone
    Benzophenone-1 | 1 | allergen:low
    Benzophenone-2 | 1 | allergen:low
    Sodium Thiosulfate | 1
    Benzylidene Dimethoxydimethylindanone | 1
  `,
  phAdjuster: `
    Citric Acid | 6
    Sodium Hydroxide | 6 | | Lye; Caustic Soda
    Sodium Citrate | 5 | | Trisodium Citrate
    Tromethamine | 4
    Potassium Hydroxide | 4
    Triethanolamine | 4 | allergen:low | Trolamine
    Aminomethyl Propanol | 4
    Disodium Phosphate | 3
    Sodium Phosphate | 3
    Potassium Phosphate | 3
    Sodium Bicarbonate | 3 | | Baking Soda
    Sodium Carbonate | 2
    Sodium Acetate | 2
    Sodium Glycolate | 2
    Acetic Acid | 2
    Dipotassium Phosphate | 2
    Potassium Citrate | 2
    Fumaric Acid | 2
    Ammonium Hydroxide | 2
    Succinic Acid | 2
    Aminomethyl Propanediol | 1
    Phosphoric Acid | 1
    Hydrochloric Acid | 1
    Calcium Hydroxide | 1
    Magnesium Hydroxide | 1
    Monosodium Citrate | 1
    Acetum | 1 | | Vinegar; Apple Cider Vinegar
    Boric Acid | 1 | banned
    Sodium Borate | 1 | banned | Borax
  `,
  salt: `
    Sodium Chloride | 5 | | Salt; Himalayan Salt; Rock Salt
    Magnesium Sulfate | 3 | | Epsom Salt
    Calcium Chloride | 3
    Calcium Gluconate | 3
    Magnesium Chloride | 3
    Maris Sal | 3 | | Sea Salt; Dead Sea Salt; Sel Marin
    Sodium Sulfate | 3
    Potassium Chloride | 3
    Potassium Sulfate | 2
    Sodium Isethionate | 2
    Manganese Sulfate | 2
    Sodium Nitrate | 2
    Sodium Formate | 2
    Calcium Lactate | 2
    Magnesium Nitrate | 1
    Ammonium Chloride | 1
  `,
  aid: `
    Maltodextrin | 4
    Dextrin | 4
    Aluminum Hydroxide | 3 | | CI 77002
    Cyclodextrin | 3
    Dextran | 3
    Hydroxypropyl Cyclodextrin | 3
    Hydrolyzed Corn Starch | 3
    Isopropyl Titanium Triisostearate | 2
    Sodium Propoxyhydroxypropyl Thiosulfate Silica | 2
    Denatonium Benzoate | 2
    Sodium Xylenesulfonate | 1
    Disodium Carboxyethyl Siliconate | 1
    Disodium Distyrylbiphenyl Disulfonate | 1
  `,
  sweetener: `
    Sodium Saccharin | 1
    Saccharin | 1
    Sucralose | 1
    Stevioside | 1
    Rebaudioside A | 1
  `,
};
