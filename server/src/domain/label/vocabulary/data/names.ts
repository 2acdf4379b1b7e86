/** Whole names that the ingredient catalogue lacks, divided by semicolons or lines. */

const WATER_AND_SYNONYM_PAIRS = `
Water; Fragrance; Aqua (Water); Water (Aqua); Aqua/Water/Eau; Water/Aqua/Eau; Water/Eau
Parfum (Fragrance); Fragrance (Parfum)
`;

/** The catalogue recognises these by rule. Here they teach the grammar their patterns. */
const BUILT_FROM_PARTS = `
Ceramide II; Ceramide III; Ceramide VI; C.I. 77891
PEG-4; PEG-12; PEG-90; PEG-2 Stearate; PEG-6 Stearate; PEG-20 Stearate; PEG-30 Stearate
PEG-32 Stearate; PEG-50 Stearate; PEG-4 Laurate; PEG-4 Dilaurate; PEG-8 Laurate; PEG-6 Isostearate
PEG-8 Distearate; PEG-8 Diisostearate; PEG-12 Diisostearate; PEG-5 Cocamide; PEG-15 Cocamine
PEG-30 Castor Oil; PEG-33 Castor Oil; PEG-35 Castor Oil; PEG-40 Castor Oil
PEG-7 Hydrogenated Castor Oil; PEG-25 Hydrogenated Castor Oil; PEG-5 Glyceryl Stearate
PEG-30 Glyceryl Cocoate; PEG-80 Glyceryl Cocoate; PEG-8 Glyceryl Isostearate
PEG-12 Glyceryl Dimyristate; PEG-8 Caprylic/Capric Glycerides; PEG-45 Palm Kernel Glycerides
PEG-10 Olive Glycerides; PEG-75 Shea Butter Glycerides; PEG-50 Shea Butter; PEG-5 Rapeseed Sterol
PEG-10 Soy Sterol; PEG-9 Cocoglycerides; PEG-40 Sorbitan Peroleate; PEG-160 Sorbitan Triisostearate
PEG-120 Methyl Glucose Trioleate; PEG-20 Methyl Glucose Sesquistearate; PEG-3 Dimethicone
PEG-14 Dimethicone; PEG-7 Amodimethicone; Bis-PEG-12 Dimethicone; PEG/PPG-20/15 Dimethicone
PEG/PPG-19/19 Dimethicone; PEG/PPG-14/4 Dimethicone; Bis-PEG/PPG-14/14 Dimethicone
Dimethicone PEG-7 Phosphate; Dimethicone PEG-8 Meadowfoamate
Methoxy PEG/PPG-7/3 Aminopropyl Dimethicone; PEG-45/Dodecyl Glycol Copolymer
Apricot Kernel Oil PEG-6 Esters; Avocado Oil PEG-8 Esters; Coconut Oil PEG-10 Esters
Jojoba Oil PEG-150 Esters; Jojoba Wax PEG-120 Esters; Olive Oil PEG-8 Esters; Olive Oil PEG-6 Esters
Sunflower Seed Oil PEG-8 Esters; Argan Oil Polyglyceryl-6 Esters; Shea Butter Glycereth-8 Esters
Macadamia Seed Oil Polyglyceryl-6 Esters Behenate; Shea Butter Cetyl Esters
Sodium PEG-7 Olive Oil Carboxylate; Hydrogenated Castor Oil Isostearate
Hydrogenated Olive Oil Stearyl Esters; Sunflower Seed Oil Glyceride; PPG-3 Myristyl Ether
PPG-2 Myristyl Ether Propionate; PPG-20 Methyl Glucose Ether; PPG-5-Laureth-5; PPG-2-Deceth-30
Polyglyceryl-2 Caprate; Polyglyceryl-2 Stearate; Polyglyceryl-2 Sesquioleate
Polyglyceryl-3 Caprylate; Polyglyceryl-4 Oleate; Polyglyceryl-5 Laurate; Polyglyceryl-6 Dioleate
Polyglyceryl-10 Distearate; Polyglyceryl-4 Laurate/Sebacate; Polyglyceryl-6 Caprylate/Caprate
Glycereth-2 Cocoate; Glycereth-7 Triacetate; Glycereth-18 Ethylhexanoate; Oleth-3 Phosphate
Trideceth-6 Phosphate; Laureth-7 Citrate; C9-11 Alketh-6; C12-14 Alketh-12; C20-40 Pareth-10
C18-36 Acid Triglyceride; C30-45 Alkyl Methicone; Colour CI 42090; Color C.I. 19140; 1,10-Decanediol
Glycine Max Peptide; Acrylates Crosspolymer-4; Sodium Acrylates Crosspolymer-2
Polyacrylate-1 Crosspolymer; Polyacrylate Crosspolymer-11; Dimethicone Crosspolymer-3
Acrylic Acid/VP Crosspolymer; Ethylene/Methacrylate Copolymer; Dilinoleic Acid/Butanediol Copolymer
Hydrolyzed Wheat Protein/PVP Crosspolymer; Polyacrylate-33; Polyester-5; Polyurethane-35
Polyamide-3; Polysilicone-2; Palmitoyl Dipeptide-10; Acetyl Tetrapeptide-9
Rosa Canina Flower/Leaf/Stem Extract; Citrus Limon Leaf/Twig Oil; Citrus Limon Peel Oil Expressed
Vitis Vinifera Fruit Cell Extract; Panax Ginseng Callus Culture Extract
Gardenia Jasminoides Meristem Cell Culture; Olea Europaea Oil Unsaponifiables
Rosa Damascena Flower Wax; Lactobacillus/Rice Ferment Filtrate
Saccharomyces/Barley Seed Ferment Filtrate; Bacillus/Soybean Ferment Extract
Hydrolyzed Opuntia Ficus-Indica Flower Extract
`;

const HAIR = `
Bis-Aminopropyl Dimethicone; Aminopropyl Dimethicone; Bis-Cetearyl Amodimethicone
Cetrimonium Methosulfate; Steartrimonium Chloride; Stearalkonium Chloride; Dicetyldimonium Chloride
Behenamidopropyl Dimethylamine; Brassicamidopropyl Dimethylamine
Hydroxypropyl Guar Hydroxypropyltrimonium Chloride; Starch Hydroxypropyltrimonium Chloride
Cassia Hydroxypropyltrimonium Chloride; Dipalmitoylethyl Hydroxyethylmonium Methosulfate
Distearoylethyl Hydroxyethylmonium Methosulfate; Distearoylethyl Dimonium Chloride
Dicocoylethyl Hydroxyethylmonium Methosulfate; Cinnamidopropyltrimonium Chloride; Quaternium-18
Quaternium-22; Quaternium-26; Quaternium-33; Quaternium-52; Quaternium-80; Quaternium-87
Quaternium-91; Quaternium-95; Polyquaternium-2; Polyquaternium-16; Polyquaternium-22
Polyquaternium-28; Polyquaternium-32; Polyquaternium-44; Polyquaternium-46; Polyquaternium-47
Polyquaternium-53; Polyquaternium-55; Polyquaternium-59; Polyquaternium-67; Polyquaternium-68
Polyquaternium-70; Polyquaternium-76; Silicone Quaternium-8; Silicone Quaternium-16
Silicone Quaternium-18; Silicone Quaternium-22; Silicone Quaternium-26; Trideceth-3; Trideceth-5
Trideceth-7; Trideceth-10; Trideceth-12; Trideceth-15; Undeceth-5; Undeceth-11; C11-15 Pareth-7
C11-15 Pareth-5; C11-15 Pareth-9; C12-13 Pareth-3; C12-13 Pareth-23; C12-14 Sec-Pareth-7
C12-15 Pareth-3; TEA-Sulfate; Ammonium Xylenesulfonate; Sodium Cumenesulfonate; Zinc Carbonate
Magnesium Carbonate Hydroxide; Selenium Sulfide; Sodium Polynaphthalenesulfonate; PEG-3 Distearate
Cocamide Methyl MEA; PEG-4 Rapeseedamide; PPG-2 Hydroxyethyl Coco/Isostearamide
Trideceth-2 Carboxamide MEA; PPG-1 Trideceth-6; PPG-3 Caprylyl Ether; PPG-9; PPG-12; PPG-6; PPG-26
PPG-34; PEG-45M; PEG-90M; PEG-7M; PEG-2M; PEG-23M; PEG-55 Propylene Glycol Oleate
PEG-18 Glyceryl Oleate/Cocoate; PEG-200 Hydrogenated Glyceryl Palmate; PEG-90 Glyceryl Isostearate
PEG-15 Cocopolyamine; Keratin Amino Acids; Cocodimonium Hydroxypropyl Hydrolyzed Keratin
Hydroxypropyltrimonium Hydrolyzed Wheat Protein; Laurdimonium Hydroxypropyl Hydrolyzed Wheat Protein
Hydrolyzed Vegetable Protein PG-Propyl Silanetriol; Cystine Bis-PG-Propyl Silanetriol
Hydrolyzed Wheat Starch; Hydrolyzed Sweet Almond Protein; Hydrolyzed Pearl
Panthenyl Hydroxypropyl Steardimonium Chloride; Bis-Aminopropyl Diglycol Dimaleate
Hydroxypropylgluconamide; Hydroxypropylammonium Gluconate
VP/Dimethylaminoethylmethacrylate Copolymer; VA/Crotonates/Vinyl Neodecanoate Copolymer
Octylacrylamide/Acrylates/Butylaminoethyl Methacrylate Copolymer
Amodimethicone/Morpholinomethyl Silsesquioxane Copolymer
Acrylamidopropyltrimonium Chloride/Acrylamide Copolymer
Acrylates/Beheneth-25 Methacrylate Copolymer; Acrylates/Steareth-20 Methacrylate Copolymer
Acrylates/Palmeth-25 Acrylate Copolymer; Dimethylpabamidopropyl Laurdimonium Tosylate
Linoleamidopropyl PG-Dimonium Chloride Phosphate; Stearoxypropyl Dimethylamine
Hydroxyethyl Cetyldimonium Phosphate; Dimethiconol/Silsesquioxane Copolymer; Thiolactic Acid
Thioglycerin; 2-Methylresorcinol; 4-Chlororesorcinol; 4-Amino-2-Hydroxytoluene
2,4-Diaminophenoxyethanol HCl; 1-Naphthol; Sodium Stannate; Sodium Metasilicate
Oxyquinoline Sulfate; Basic Red 51; Basic Yellow 87; Basic Brown 17; Basic Blue 99; HC Blue No. 2
HC Yellow No. 4; Diaminopyrimidine Oxide; Biotinoyl Tripeptide-1; Maleic Acid
Sodium Laureth-5 Carboxylate; Laureth-5 Carboxylic Acid; Laureth-11 Carboxylic Acid
Sodium Laureth-8 Sulfate; Sodium Diethylenetriamine Pentamethylene Phosphonate; Methyl Cocoate
`;

const BODY = `
Sodium C12-13 Pareth Sulfate; Sodium C12-15 Pareth Sulfate; Sodium Oleth Sulfate
Magnesium Laureth-8 Sulfate; Magnesium Oleth Sulfate; TIPA-Laureth Sulfate; Zinc Coceth Sulfate
Sodium Coceth Sulfate; Sodium C14-17 Sec-Alkyl Sulfonate; Sodium Castorate; Sodium Shea Butterate
Sodium Lardate; Sodium Rosinate; Tallow Acid; Aluminum Zirconium Pentachlorohydrate
Zinc Phenolsulfonate; Zinc Neodecanoate; PPG-11 Stearyl Ether; Gelatin Crosspolymer
Calcium Silicate; Butyloctanoic Acid; Lanolin Alcohol (Eucerit); Aluminum Stearates
Methyl Palmitate; Dihydroxypropyltrimonium Chloride; Calcium Thioglycolate; Potassium Thioglycolate
Octenidine HCl; Buteth-3; Tributyl Citrate; Sodium Styrene/Acrylates Copolymer
Acrylates/PEG-10 Maleate/Styrene Copolymer; Dimethylol Glycol; Laureth-9; Laureth-10; Laureth-16
Steareth-4; Steareth-6; Steareth-10; Steareth-100; Ceteareth-15; Ceteareth-30; Ceteareth-33
Ceteth-2; Ceteth-10; Coceth-7; PPG-1-PEG-9 Lauryl Glycol Ether; Poloxamer 101; Poloxamer 124
Poloxamer 182; Poloxamer 234; Polysorbate 21; Polysorbate 65; Paraffinum Liquidum (Mineral Oil)
Mineral Oil (Paraffinum Liquidum); Cera Alba (Beeswax); Beeswax (Cera Alba); Olus (Vegetable) Oil
Faex (Yeast) Extract; Mel (Honey); Maris Sal (Sea Salt); Aroma (Flavor); Parfum (Perfume)
Sodium Ethylparaben; Sodium Butylparaben; Sodium Isobutylparaben; Potassium Methylparaben
`;

const ORAL_CARE = `
Sodium Fluoride; Stannous Fluoride; Sodium Monofluorophosphate; Stannous Chloride; Olaflur
Potassium Nitrate; Dicalcium Phosphate Dihydrate; Calcium Glycerophosphate; Calcium Pyrophosphate
Calcium Sodium Phosphosilicate; Tetrapotassium Pyrophosphate; Disodium Pyrophosphate
Pentasodium Triphosphate; Sodium Hexametaphosphate; Trisodium Phosphate; Zinc Citrate; Zinc Lactate
Zinc Phosphate; Strontium Acetate; Cetylpyridinium Chloride; Potassium Acesulfame
`;

const MAKE_UP = `
Calcium Titanium Borosilicate; Zinc Laurate; Red 6 Lake; Red 7 Lake; Red 22 Lake; Red 27 Lake
Red 28 Lake; Red 30 Lake; Red 34 Lake; Orange 5; Yellow 5 Lake; Yellow 6 Lake; Blue 1 Lake
FD&C Blue No. 1; FD&C Yellow No. 5; FD&C Red No. 40; D&C Red No. 33; D&C Orange No. 4
D&C Green No. 5; CI 10316; CI 11680; CI 11710; CI 12490; CI 13015; CI 15880; CI 16185; CI 18050
CI 20470; CI 28440; CI 42051; CI 42080; CI 45100; CI 45350; CI 45370; CI 45430; CI 51319; CI 59040
CI 73015; CI 74160; CI 74260; CI 75130; CI 77004; CI 77120; CI 77220; CI 77267; CI 77268; CI 77400
CI 77713; Trimethyl Pentanyl Diisobutyrate; Diacetone Alcohol
Adipic Acid/Neopentyl Glycol/Trimellitic Anhydride Copolymer; Stearalkonium Bentonite
Polybutylene Terephthalate; Triisostearyl Citrate; Sucrose Acetate Isobutyrate
Hydrogenated Polycyclopentadiene; Hydrogenated Styrene/Methyl Styrene/Indene Copolymer
Acrylates/Polytrimethylsiloxymethacrylate Copolymer; Trimethylsiloxyphenyl Dimethicone
Trimethyl Pentaphenyl Trisiloxane; Perfluorooctyl Triethoxysilane
Bis-Behenyl/Isostearyl/Phytosteryl Dimer Dilinoleyl Dimer Dilinoleate; Polyvinyl Laurate
Shellac Cera; Quaternium-18 Bentonite; Quaternium-18 Hectorite
Silica Cetyl Silylate; Silica Caprylyl Silylate; C12-20 Acid PEG-8 Ester; C18-36 Acid Glycol Ester
`;

const KOREAN_AND_JAPANESE = `
Octyldodeceth-16; PPG-13-Decyltetradeceth-24; PPG-6-Decyltetradeceth-30
Glycereth-25 PCA Isostearate; Phytosteryl/Behenyl/Octyldodecyl Lauroyl Glutamate
Hydroxypropyl Bislauramide MEA; Myristoyl/Palmitoyl Oxostearamide/Arachamide MEA
Trimethoxybenzyl Acetylsinapate; Thymol Trimethoxycinnamate
Methoxy PEG-114/Polyepsilon Caprolactone; Lauryl Polyglyceryl-3 Polydimethylsiloxyethyl Dimethicone
Acrylates/Ethylhexyl Acrylate/Dimethicone Methacrylate Copolymer; Swiftlet Nest Extract; Donkey Milk
Horse Fat; Hydrolyzed Sponge; Loess; Sodium Guaiazulene Sulfonate
`;

const INDIAN = `
Demineralised Water; Heavy Liquid Paraffin; Ethylene Glycol Monostearate; Ethylene Glycol Distearate
Sodium Lauryl Ether Sulphate; Sodium Lauryl Sulphate; Sodium Laureth Sulphate; Coco Diethanolamide
Coco Monoethanolamide; Ethylhexyl Glycerine; Yashad Bhasma; Tankana; Sphatika; Kumkumadi Taila
Til Taila; Cow Ghee; Gulab Jal; Base Q.S.; Excipients Q.S.; Permitted Colours; Hydrolysed Collagen
Hydrolysed Keratin; Hydrolysed Wheat Protein; Aluminium Hydroxide; Perfume Q.S.; Fragrance Q.S.
`;

const TRANSLATED = `
Cire de Carnauba; Cire de Candelilla; Extrait de Miel; Extrait d'Orge; Poudre de Soie
Protéine du Lait; Eau Purifiée; Acide Citrique; Acide Stéarique; Acide Salicylique; Alcool Cétylique
Alcool Cétéarylique; Alcool Benzylique; Gomme de Xanthane; Dioxyde de Titane; Oxyde de Zinc
Oxydes de Fer; Chlorure de Sodium; Hydroxyde de Sodium; Aqua Destillata
`;

/** Each list with the rough share of products that print one of its names. */
export const NAMES_BY_COMMONNESS: [number, string][] = [
  [0.1, WATER_AND_SYNONYM_PAIRS],
  [0.003, BUILT_FROM_PARTS + HAIR + BODY],
  [0.001, ORAL_CARE + MAKE_UP + KOREAN_AND_JAPANESE + INDIAN + TRANSLATED],
];
