import type { Tables } from '../tables.ts';

export const FRAGRANCE: Tables = {
  perfume: `
    Parfum | 6 | allergen:high irritant:moderate | Fragrance; Perfume; Perfum; Fragancia; Profumo; Fragrance Oil; Fragrances of Natural Origin; Synthetic Fragrance; Parfum Naturel
    Aroma | 3 | allergen:moderate | Flavor; Flavoring; Arôme
  `,
  aromaChemical: `
    Linalool | 6 | fragranceAllergen | Allo-Ocimenol
    Limonene | 6 | fragranceAllergen | Dipentene; 1-Methyl-4-Methylvinyl-Cyclohexene
    Geraniol | 5 | fragranceAllergen
    Citronellol | 5 | fragranceAllergen
    Citral | 5 | fragranceAllergen | Geranial; Neral
    Benzyl Benzoate | 4 | fragranceAllergen allergen:low
    Benzyl Salicylate | 4 | fragranceAllergen
    Hexyl Cinnamal | 4 | fragranceAllergen | Hexyl Cinnamaldehyde; Hexyl Cinnamic Aldehyde; Alpha-Hexylcinnamaldehyde
    Butylphenyl Methylpropional | 4 | fragranceAllergen banned | Lilial
    Eugenol | 4 | fragranceAllergen
    Coumarin | 4 | fragranceAllergen
    Alpha-Isomethyl Ionone | 4 | fragranceAllergen allergen:low
    Farnesol | 3 | fragranceAllergen
    Hydroxycitronellal | 3 | fragranceAllergen allergen:high
    Hydroxyisohexyl 3-Cyclohexene Carboxaldehyde | 3 | fragranceAllergen banned allergen:high | Lyral
    Vanillin | 3 | fragranceAllergen allergen:low
    Amyl Cinnamal | 2 | fragranceAllergen | Amyl Cinnamaldehyde; Amyl Cinnamic Aldehyde
    Isoeugenol | 2 | fragranceAllergen allergen:high
    Cinnamyl Alcohol | 2 | fragranceAllergen allergen:high | Cinnamic Alcohol
    Cinnamal | 2 | fragranceAllergen allergen:high irritant:moderate | Cinnamaldehyde; Cinnamic Aldehyde
    Benzyl Cinnamate | 2 | fragranceAllergen allergen:low
    Amylcinnamyl Alcohol | 1 | fragranceAllergen
    Anise Alcohol | 1 | fragranceAllergen allergen:low | Anisyl Alcohol
    Methyl 2-Octynoate | 1 | fragranceAllergen | Methyl Heptine Carbonate
    Evernia Prunastri Extract | 1 | fragranceAllergen allergen:high | Oakmoss; Oakmoss Extract; Oakmoss Absolute; Evernia Prunastri Lichen Extract
    Evernia Furfuracea Extract | 1 | fragranceAllergen allergen:high | Treemoss; Treemoss Extract; Evernia Furfuracea Lichen Extract
    6-Methylcoumarin | 1 | fragranceAllergen
    Alpha-Terpinene | 1 | fragranceAllergen
    Terpinolene | 1 | fragranceAllergen
    Rose Ketones | 1 | fragranceAllergen
    Alpha-Damascone | 1 | fragranceAllergen
    Delta-Damascone | 1 | fragranceAllergen
    3-Propylidenephthalide | 1 | fragranceAllergen
    Methyl Salicylate | 1 | fragranceAllergen cooling allergen:low
    Acetyl Cedrene | 1 | fragranceAllergen allergen:low
    Amyl Salicylate | 1 | fragranceAllergen allergen:low
    Anethole | 1 | fragranceAllergen allergen:low
    Benzaldehyde | 1 | fragranceAllergen allergen:low
    Beta-Caryophyllene | 1 | fragranceAllergen allergen:low
    Carvone | 1 | fragranceAllergen
    Dimethyl Phenethyl Acetate | 1 | fragranceAllergen allergen:low
    Hexadecanolactone | 1 | fragranceAllergen allergen:low
    Hexamethylindanopyran | 1 | fragranceAllergen allergen:low | Galaxolide
    Linalyl Acetate | 2 | fragranceAllergen
    Trimethylcyclopentenyl Methylisopentenol | 1 | fragranceAllergen allergen:low
    Salicylaldehyde | 1 | fragranceAllergen
    Santalol | 1 | fragranceAllergen
    Sclareol | 1 | fragranceAllergen allergen:low
    Terpineol | 1 | fragranceAllergen allergen:low | Alpha-Terpineol
    Tetramethyl Acetyloctahydronaphthalenes | 2 | fragranceAllergen allergen:low | Iso E Super
    Trimethylbenzenepropanol | 1 | fragranceAllergen | Majantol
    Eugenyl Acetate | 1 | fragranceAllergen
    Geranyl Acetate | 1 | fragranceAllergen allergen:low
    Isoeugenyl Acetate | 1 | fragranceAllergen
    Pinene | 1 | fragranceAllergen | Alpha-Pinene; Beta-Pinene
    Turpentine | 1 | fragranceAllergen allergen:high irritant:moderate | Turpentine Oil
    Ethylene Brassylate | 2
    Methyldihydrojasmonate | 2 | | Hedione
    Cinnamic Acid | 2
    Raspberry Ketone | 2
    Ethyl Vanillin | 1
    Hexyl Salicylate | 1 | restricted
    Benzyl Acetate | 1
    Citronellal | 1
    Eucalyptol | 1 | cooling | Cineole
    Thymol | 1
    Nerol | 1
    Nerolidol | 1
    Menthone | 1
    Maltol | 1
    Heliotropine | 1 | | Piperonal
    Ionone | 1
    Gamma-Undecalactone | 1
    Gamma-Decalactone | 1
    Pentadecalactone | 1
    4-Terpineol | 1 | | Terpinen-4-ol
    Musk Ketone | 1 | restricted
    Musk Ambrette | 1 | banned allergen:high
    Methyl Eugenol | 1 | restricted
    Dimethylhydroxy Furanone | 1
    Longifolene | 1
    Cedrol | 1
    Hexenyl Acetate | 1
    3-Hexenol | 1
    Dimethyl Heptenal | 1
    Beta-Ionone | 1
    Sclareolide | 1
    Musk | 1
  `,
  essentialOil: `
    Lavandula Angustifolia Oil | 4 | | Lavender Oil; Lavandula Angustifolia Flower Oil
    Citrus Aurantium Dulcis Peel Oil | 4 | | Orange Oil; Orange Peel Oil; Citrus Aurantium Dulcis Oil
    Pelargonium Graveolens Flower Oil | 4 | | Geranium Oil
    Citrus Limon Peel Oil | 4 | phototoxic | Lemon Oil
    Citrus Aurantium Bergamia Fruit Oil | 4 | phototoxic | Bergamot Oil
    Rosmarinus Officinalis Leaf Oil | 4 | allergen:low | Rosemary Oil
    Rosa Damascena Flower Oil | 4 | | Rose Otto
    Citrus Grandis Peel Oil | 3 | phototoxic
    Eucalyptus Globulus Leaf Oil | 3 | cooling | Eucalyptus Globulus Oil
    Anthemis Nobilis Flower Oil | 3
    Mentha Piperita Oil | 3 | cooling
    Melaleuca Alternifolia Leaf Oil | 3 | acneActive airSensitive | Tea Tree Oil
    Citrus Nobilis Peel Oil | 3
    Cananga Odorata Flower Oil | 3 | allergen:high | Ylang-Ylang Oil
    Pogostemon Cablin Oil | 3 | | Pogostemon Cablin Leaf Oil
    Citrus Aurantifolia Oil | 3 | phototoxic
    Lavandula Hybrida Oil | 3
    Mentha Viridis Leaf Oil | 3 | cooling | Spearmint Oil
    Salvia Officinalis Oil | 3
    Citrus Aurantium Amara Flower Oil | 3 | | Neroli Oil
    Salvia Sclarea Oil | 3
    Cymbopogon Martini Oil | 3
    Daucus Carota Sativa Seed Oil | 2 | allergen:low irritant:low
    Litsea Cubeba Fruit Oil | 2
    Pelargonium Graveolens Oil | 2
    Boswellia Carterii Oil | 2
    Amyris Balsamifera Bark Oil | 2
    Cymbopogon Schoenanthus Oil | 2 | allergen:high
    Citrus Tangerina Peel Oil | 2
    Aniba Rosaeodora Wood Oil | 2
    Citrus Paradisi Peel Oil | 2 | phototoxic
    Santalum Album Oil | 2
    Cedrus Atlantica Bark Oil | 2
    Vetiveria Zizanoides Root Oil | 2
    Myristica Fragrans Kernel Oil | 2
    Zingiber Officinale Root Oil | 2
    Chamomilla Recutita Flower Oil | 2
    Citrus Aurantium Amara Leaf/Twig Oil | 2 | | Petitgrain Oil
    Jasminum Officinale Oil | 2
    Citrus Aurantium Bergamia Peel Oil | 2 | phototoxic
    Cymbopogon Citratus Leaf Oil | 2 | allergen:high
    Mentha Arvensis Leaf Oil | 2 | cooling
    Eugenia Caryophyllus Bud Oil | 2 | allergen:high
    Eugenia Caryophyllus Leaf Oil | 2 | allergen:high
    Citrus Aurantium Amara Peel Oil | 2 | phototoxic
    Juniperus Virginiana Oil | 2
    Cinnamomum Cassia Leaf Oil | 1 | allergen:high irritant:high
    Cinnamomum Zeylanicum Bark Oil | 1 | allergen:high irritant:high
    Laurus Nobilis Leaf Oil | 1
    Prunus Amygdalus Amara Kernel Oil | 1 | allergen:low treeNut | Bitter Almond Oil
    Hibiscus Abelmoschus Seed Oil | 1 | allergen:low | Ambrette Seed Oil
    Myroxylon Pereirae Resin | 1 | allergen:high restricted | Balsam of Peru; Peru Balsam; Balsam Peru
    Myroxylon Pereirae Oil | 1 | allergen:high restricted
    Lippia Citriodora Absolute | 1 | restricted | Verbena Absolute
    Essential Oil Blend | 1 | | Essential Oils; Essential Oil
  `,
  sensate: `
    Menthol | 3 | fragranceAllergen allergen:low
    Menthyl Lactate | 3 | irritant:low
    Menthoxypropanediol | 3 | irritant:low
    Menthone Glycerin Acetal | 2 | irritant:low
    Camphor | 2 | fragranceAllergen allergen:low
    Vanillyl Butyl Ether | 1
    Ethyl Menthane Carboxamide | 1 | irritant:low
    Benzyl Nicotinate | 1
    Methyl Nicotinate | 1
    Capsaicin | 1 | irritant:high
    Isopulegol | 1 | irritant:low
    Menthanediol | 1 | irritant:low
    Methyl Diisopropyl Propionamide | 1 | irritant:low
    Hexyl Nicotinate | 1
  `,
};
