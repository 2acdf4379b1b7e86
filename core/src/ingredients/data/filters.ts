import type { Tables } from '../tables.ts';

export const FILTERS: Tables = {
  mineralFilter: `
    Titanium Dioxide | 5 | uvbFilter
    Zinc Oxide | 3 | uvaFilter uvbFilter
  `,
  organicFilter: `
    Ethylhexyl Salicylate | 4 | uvbFilter | Octisalate; Octyl Salicylate
    Butyl Methoxydibenzoylmethane | 4 | uvaFilter allergen:low | Avobenzone
    Homosalate | 3 | uvbFilter restricted
    Octocrylene | 3 | uvbFilter allergen:low | Octocrilene
    Ethylhexyl Methoxycinnamate | 3 | uvbFilter allergen:low | Octinoxate; Octyl Methoxycinnamate
    Benzophenone-4 | 3 | uvbFilter allergen:moderate | Sulisobenzone
    Benzophenone-3 | 2 | uvbFilter restricted allergen:moderate | Oxybenzone
    Ethylhexyl Triazone | 2 | uvbFilter | Octyl Triazone; Uvinul T 150
    Bis-Ethylhexyloxyphenol Methoxyphenyl Triazine | 2 | uvaFilter uvbFilter | Bemotrizinol; Tinosorb S
    Diethylamino Hydroxybenzoyl Hexyl Benzoate | 2 | uvaFilter | Uvinul A Plus
    Methylene Bis-Benzotriazolyl Tetramethylbutylphenol | 1 | uvaFilter uvbFilter allergen:low | Bisoctrizole; Tinosorb M
    Phenylbenzimidazole Sulfonic Acid | 2 | uvbFilter | Ensulizole
    Terephthalylidene Dicamphor Sulfonic Acid | 1 | uvaFilter | Ecamsule; Mexoryl SX
    Drometrizole Trisiloxane | 1 | uvaFilter uvbFilter | Mexoryl XL
    Methoxypropylamino Cyclohexenylidene Ethoxyethylcyanoacetate | 1 | uvaFilter | Mexoryl 400
    Diethylhexyl Butamido Triazone | 1 | uvbFilter | Iscotrizinol
    Disodium Phenyl Dibenzimidazole Tetrasulfonate | 1 | uvaFilter | Bisdisulizole Disodium
    Tris-Biphenyl Triazine | 1 | uvaFilter uvbFilter
    Phenylene Bis-Diphenyltriazine | 1 | uvaFilter uvbFilter
    Bis-(Diethylaminohydroxybenzoyl Benzoyl) Piperazine | 1 | uvaFilter
    Polysilicone-15 | 1 | uvbFilter
    Isoamyl p-Methoxycinnamate | 1 | uvbFilter allergen:low | Amiloxate
    Ethylhexyl Dimethyl PABA | 1 | uvbFilter allergen:moderate | Padimate O
    PEG-25 PABA | 1 | uvbFilter
    Benzophenone-5 | 1 | uvbFilter allergen:low
    Benzophenone-8 | 1 | uvbFilter allergen:low | Dioxybenzone
    Menthyl Anthranilate | 1 | | Meradimate
    Camphor Benzalkonium Methosulfate | 1 | uvbFilter
    Benzylidene Camphor Sulfonic Acid | 1 | uvbFilter
    Polyacrylamidomethyl Benzylidene Camphor | 1 | uvbFilter
    4-Methylbenzylidene Camphor | 1 | uvbFilter banned | Enzacamene
    3-Benzylidene Camphor | 1 | uvbFilter banned
    PABA | 1 | uvbFilter banned allergen:high | Aminobenzoic Acid; Para-Aminobenzoic Acid
  `,
};
