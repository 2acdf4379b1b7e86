import type { Tables } from '../tables.ts';

export const HUMECTANTS: Tables = {
  humectant: `
    Glycerin | 7 | | Glycerine; Glycerol; Vegetable Glycerin; Vegetable Glycerine; Glicerina
    Sodium Hyaluronate | 6
    Panthenol | 5 | soothing allergen:low | D-Panthenol; DL-Panthenol; Dexpanthenol; Provitamin B5; Vitamin B5
    Sodium PCA | 5
    Betaine | 5 | | Trimethylglycine
    Urea | 4 | | Carbamide
    Saccharide Isomerate | 4
    Hyaluronic Acid | 4
    Hydrolyzed Hyaluronic Acid | 4
    PEG-8 | 4
    Glycereth-26 | 4
    Sodium Hyaluronate Crosspolymer | 4
    Sodium Lactate | 4
    Methyl Gluceth-20 | 3
    Biosaccharide Gum-1 | 3
    Glyceryl Polymethacrylate | 3
    Sodium Acetylated Hyaluronate | 3
    Polyquaternium-51 | 3
    Glyceryl Acrylate/Acrylic Acid Copolymer | 3
    Diglycerin | 3
    Hydroxyethyl Urea | 3
    PEG/PPG-14/7 Dimethyl Ether | 3
    Hydrolyzed Sodium Hyaluronate | 3
    Mel | 3 | soothing | Honey; Miel; Manuka Honey
    Mel Extract | 3 | | Honey Extract
    PEG-32 | 3
    PEG-6 | 3
    PEG-75 | 3
    Polyglycerin-3 | 3
    PCA | 3 | | Pyroglutamic Acid
    Pantolactone | 3
    Glyceryl Polyacrylate | 3
    Polyglutamic Acid | 3
    Sodium Polyaspartate | 3
    PEG-150 | 2
    PEG-400 | 2
    PEG/PPG-17/4 Dimethyl Ether | 2
    PEG/PPG-17/6 Copolymer | 2
    PEG/PPG/Polybutylene Glycol-8/5/3 Glycerin | 2
    Natto Gum | 2 | soy
    Sodium Polyglutamate | 2
    Phytantriol | 2
    Glyceryl Glucoside | 2
    Glycosaminoglycans | 2 | maybeAnimal
    Hydrolyzed Glycosaminoglycans | 2 | maybeAnimal
    Magnesium PCA | 2
    Copper PCA | 2
    Polyglycerin-6 | 2
    Polyglycerin-10 | 2
    Methyl Gluceth-10 | 2
    Biosaccharide Gum-2 | 2
    Potassium Lactate | 2
    Sodium Chondroitin Sulfate | 2
    Methylsilanol Mannuronate | 2
    Calcium PCA | 1
    Manganese PCA | 1
    Potassium PCA | 1
    Arginine PCA | 1
    Potassium Hyaluronate | 1
    Hydroxypropyltrimonium Hyaluronate | 1
    Dimethylsilanol Hyaluronate | 1
    Acetamide MEA | 1
    Lactamide MEA | 1
    Acetamidoethoxyethanol | 1
    Polyethylene Glycol | 1 | | Macrogol
    Polyglucuronic Acid | 1
    Biosaccharide Gum | 2
    Levan | 1
    Glucosamine | 1 | maybeAnimal
    Polyphosphorylcholine Glycol Acrylate | 1
  `,
  glycol: `
    Butylene Glycol | 6 | | 1,3-Butylene Glycol; 1,3-Butanediol
    Propanediol | 6 | | 1,3-Propanediol
    Pentylene Glycol | 5 | | 1,2-Pentanediol
    Propylene Glycol | 5 | allergen:moderate irritant:low | 1,2-Propanediol
    Hexylene Glycol | 5
    Dipropylene Glycol | 5
    Methylpropanediol | 3
    Isopentyldiol | 2
    2,3-Butanediol | 1
  `,
  sugar: `
    Trehalose | 5
    Sorbitol | 4
    Sucrose | 4 | | Sugar; Cane Sugar; Brown Sugar
    Glucose | 4 | | Dextrose
    Xylitol | 4
    Inositol | 4
    Mannitol | 3
    Alpha-Glucan Oligosaccharide | 3
    Anhydroxylitol | 3
    Xylitylglucoside | 3
    Inulin | 3
    Erythritol | 3
    Hydrogenated Starch Hydrolysate | 3
    Glucosamine HCl | 3 | maybeAnimal
    Fructose | 3
    Lactose | 3
    Galactoarabinan | 3
    Fructooligosaccharides | 2
    Maltooligosyl Glucoside | 2
    Polydextrose | 2
    Isomalt | 2
    Ribose | 2
    Glycogen | 2 | maybeAnimal
    Mannan | 2
    Saccharide Hydrolysate | 2
    Mannose | 2
    Maltose | 2
    Rhamnose | 2
    Maltitol | 2
    Molasses Extract | 2
    Glycosyl Trehalose | 1
    Raffinose | 1
    Xylose | 1
    Galactose | 1
    Lactitol | 1
    Fructan | 1
    Glucuronic Acid | 1
  `,
  aminoAcid: `
    Arginine | 4
    Glycine | 4
    Serine | 4
    Proline | 3
    Alanine | 3
    Threonine | 3
    Taurine | 3
    Yeast Amino Acids | 3
    Glutamic Acid | 3
    Phenylalanine | 3
    Aspartic Acid | 3
    Hydroxyproline | 3
    Isoleucine | 3
    Valine | 3
    Histidine | 3
    Lysine | 3
    Collagen Amino Acids | 3
    Leucine | 2
    Lysine HCl | 2
    Acetyl Glutamine | 2
    Alanyl Glutamine | 2
    Tyrosine | 2
    Rice Amino Acids | 2
    Soy Amino Acids | 2
    Wheat Amino Acids | 2
    Theanine | 2
    Tryptophan | 2
    Sarcosine | 2
    Silk Amino Acids | 1
    Methionine | 1
    Cysteine | 1
    Cystine | 1
    Glutamine | 1
    Asparagine | 1
    Citrulline | 1
    Ornithine | 1
    Arginine HCl | 1
    Histidine HCl | 1
    Acetyl Tyrosine | 1
    Sodium Glutamate | 1
    Glycyl Glycine | 1
  `,
  protein: `
    Whey Protein | 3
    Hydrolyzed Collagen | 3 | humectant
    Hydrolyzed Soy Protein | 3
    Hydrolyzed Rice Protein | 3
    Hydrolyzed Silk | 3
    Glycine Soja Protein | 3 | | Soy Protein
    Hydrolyzed Wheat Protein | 3
    Collagen | 3 | humectant | Marine Collagen
    Sericin | 2
    Soluble Collagen | 2 | humectant
    Hydrolyzed Vegetable Protein | 2
    Hydrolyzed Yeast Protein | 2
    Hydrolyzed Elastin | 2
    Vegetable Collagen | 2 | | Vegan Collagen; Plant Collagen
    Hydrolyzed Lupine Protein | 2
    Lactis Proteinum | 2 | | Milk Protein
    Hydrolyzed Quinoa | 1
    Hydrolyzed Keratin | 1
    Hydrolyzed Oat Protein | 1
    Hydrolyzed Pea Protein | 1
    Hydrolyzed Milk Protein | 1
    Hydrolyzed Conchiolin Protein | 1
    Hydrolyzed Extensin | 1
    Keratin | 1
    Elastin | 1
    Atelocollagen | 1
    Lactoferrin | 1
    Casein | 1
    Albumen | 1 | | Egg White
    Glycoproteins | 1 | maybeAnimal
    Zein | 1
    Milk Protein Extract | 1
    Lactoferricin | 1
  `,
};
