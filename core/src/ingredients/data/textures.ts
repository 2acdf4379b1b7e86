import type { Tables } from '../tables.ts';

export const TEXTURES: Tables = {
  thickener: `
    Xanthan Gum | 6 | | Xantham Gum; Xanthan
    Carbomer | 5 | | Carbomer 940; Carbomer 980; Carbopol
    Acrylates/C10-30 Alkyl Acrylate Crosspolymer | 5
    Ammonium Acryloyldimethyltaurate/VP Copolymer | 4
    Hydroxyethyl Acrylate/Sodium Acryloyldimethyl Taurate Copolymer | 4
    Hydroxyethylcellulose | 4
    Polyacrylate Crosspolymer-6 | 4
    Sodium Polyacrylate | 4
    Sclerotium Gum | 4
    Magnesium Aluminum Silicate | 4
    Cellulose Gum | 4 | | Sodium Carboxymethylcellulose; Carboxymethylcellulose
    Disteardimonium Hectorite | 4
    Algin | 4 | | Sodium Alginate
    Polyacrylamide | 3
    Acacia Senegal Gum | 3 | | Gum Arabic
    Sodium Acrylates Copolymer | 3
    Sodium Acrylate/Sodium Acryloyldimethyl Taurate Copolymer | 3
    Acrylamide/Sodium Acryloyldimethyltaurate Copolymer | 3
    Polyacrylate-13 | 3
    Carrageenan | 3
    Hydroxypropyl Methylcellulose | 3 | | Hypromellose
    Ceratonia Siliqua Gum | 3 | | Locust Bean Gum
    Dextrin Palmitate | 3
    Ammonium Acryloyldimethyltaurate/Beheneth-25 Methacrylate Crosspolymer | 3
    PEG-150 Pentaerythrityl Tetrastearate | 3
    Sodium Polyacrylate Starch | 3
    Trihydroxystearin | 3
    Butylene/Ethylene/Styrene Copolymer | 3
    Ethylene/Propylene/Styrene Copolymer | 3
    PEG-120 Methyl Glucose Dioleate | 2
    Amylopectin | 2
    Cetyl Hydroxyethylcellulose | 2
    Ammonium Polyacryloyldimethyl Taurate | 2 | | Ammonium Polyacryldimethyltauramide
    Stearalkonium Hectorite | 2
    Hydroxypropyl Starch Phosphate | 2
    PEG-150 Distearate | 2
    PEG-240/HDI Copolymer Bis-Decyltetradeceth-20 Ether | 2
    Caesalpinia Spinosa Gum | 2
    Succinoglycan | 2
    Dehydroxanthan Gum | 2
    Gellan Gum | 2
    Hectorite | 2
    Agar | 2
    Sodium Polyacryloyldimethyl Taurate | 2
    Alcaligenes Polysaccharides | 2
    PEG-14M | 2
    Sodium Carbomer | 2
    Sodium Magnesium Silicate | 2
    Dibutyl Lauroyl Glutamide | 2
    Ethylcellulose | 2
    Glucomannan | 2
    Quaternium-90 Bentonite | 2
    Pectin | 2
    Cyamopsis Tetragonoloba Gum | 2 | | Guar Gum
    Hydroxypropyl Guar | 1
    Hydroxypropylcellulose | 1
    Methylcellulose | 1
    Polyacrylic Acid | 1
    Potassium Alginate | 1
    Calcium Alginate | 1
    Lithium Magnesium Sodium Silicate | 1
    Dibutyl Ethylhexanoyl Glutamide | 1
    Rhizobian Gum | 1
    Gelatin | 1
    Sodium Carrageenan | 1
    Potassium Carbomer | 1
    TEA-Carbomer | 1
    Sodium Magnesium Fluorosilicate | 1
    Sodium Hydroxypropyl Starch Phosphate | 1
    Hydroxypropyl Methylcellulose Stearoxy Ether | 1
  `,
  filmFormer: `
    Acrylates Copolymer | 4
    Pullulan | 3
    Polyvinyl Alcohol | 3
    Capryloyl Glycerin/Sebacic Acid Copolymer | 3
    PVP | 3 | | Polyvinylpyrrolidone; Povidone
    Polyester-8 | 3
    Biosaccharide Gum-4 | 2
    Styrene/Acrylates Copolymer | 2
    PPG-12/SMDI Copolymer | 2
    Chitosan | 2 | maybeAnimal
    PVM/MA Copolymer | 2
    Pistacia Lentiscus Gum | 2
    VP/Eicosene Copolymer | 2
    Methyl Dihydroabietate | 2 | allergen:low
    Polyester-7 | 2
    VP/Hexadecene Copolymer | 1
    VP/VA Copolymer | 1
    Triacontanyl PVP | 1
    Acrylates/Octylacrylamide Copolymer | 1
    Nitrocellulose | 1
    Shellac | 1 | allergen:moderate
    Colophonium | 1 | allergen:high | Rosin; Colophony
    Glyceryl Rosinate | 1 | allergen:moderate
    Tosylamide/Formaldehyde Resin | 1 | allergen:high | Toluenesulfonamide Formaldehyde Resin
    Tosylamide/Epoxy Resin | 1 | allergen:low
  `,
  powder: `
    Silica | 5 | absorbent | Silicon Dioxide
    Polyethylene | 4
    Polymethyl Methacrylate | 3
    Cellulose | 3
    Microcrystalline Cellulose | 3
    Alumina | 3 | | Aluminum Oxide
    Methyl Methacrylate Crosspolymer | 3
    HDI/Trimethylol Hexyllactone Crosspolymer | 3
    Nylon-12 | 3
    Silica Dimethyl Silylate | 3
    Aluminum Starch Octenylsuccinate | 3 | absorbent
    Talc | 3 | absorbent | Talcum; Talcum Powder
    Tapioca Starch | 3 | absorbent
    Zea Mays Starch | 3 | absorbent | Cornstarch
    Lauroyl Lysine | 3
    Boron Nitride | 3
    Hydrated Silica | 2
    Ethylene/Acrylic Acid Copolymer | 2
    Lactic Acid/Glycolic Acid Copolymer | 2
    Barium Sulfate | 2
    Magnesium Stearate | 2
    Calcium Carbonate | 2
    Silica Silylate | 2
    Oryza Sativa Starch | 2 | absorbent
    Calcium Stearate | 2
    Aluminum Stearate | 2
    Cellulose Acetate | 2
    Distarch Phosphate | 2
    Sodium Starch Octenylsuccinate | 2
    Polylactic Acid | 2
    Serica Powder | 2 | | Silk Powder; Silk; Serica
    Zinc Stearate | 1
    Magnesium Carbonate | 1
    Magnesium Myristate | 1
    Aluminum Dimyristate | 1
    Corn Starch Modified | 1
    Potato Starch Modified | 1
    Polypropylene | 1
    Polyethylene Terephthalate | 1
    PTFE | 1 | | Polytetrafluoroethylene
    Oxidized Polyethylene | 1
    Fluorphlogopite | 1
    Dimethylimidazolidinone Rice Starch | 1 | absorbent
  `,
  clay: `
    Kaolin | 4 | | Kaolin Clay; China Clay; White Clay
    Bentonite | 3 | | Bentonite Clay
    Charcoal Powder | 3 | | Charcoal; Activated Charcoal; Bamboo Charcoal
    Montmorillonite | 3
    Illite | 2 | | French Green Clay
    Silt | 2 | | Mud
    Moroccan Lava Clay | 2 | | Rhassoul Clay
    Zeolite | 2
    Maris Limus Extract | 2 | | Sea Silt Extract
    Maris Limus | 1 | | Sea Silt; Dead Sea Mud
    Solum Fullonum | 1 | | Fuller's Earth; Multani Mitti
    Argilla | 1 | | Clay
    Canadian Colloidal Clay | 1
    Heilmoor Clay | 1
    Volcanic Soil | 1
    Peat | 1
  `,
  scrub: `
    Solum Diatomeae | 2 | | Diatomaceous Earth
    Pumice | 2
    Juglans Regia Shell Powder | 2 | irritant:moderate
    Prunus Armeniaca Seed Powder | 2 | irritant:moderate
    Volcanic Ash | 2
    Perlite | 1
    Volcanic Sand | 1
    Lava Powder | 1
  `,
  mineral: `
    Zinc Gluconate | 3
    Copper Gluconate | 3
    Magnesium Aspartate | 3
    Gold | 3 | | CI 77480; 24K Gold
    Zinc Sulfate | 2
    Malachite Extract | 2
    Diamond Powder | 2
    Quartz | 2
    Amber Powder | 2
    Pearl Powder | 2
    Olivine Extract | 2
    Tourmaline | 2
    Magnesium Gluconate | 2
    Colloidal Gold | 2 | restricted
    Colloidal Silver | 1 | restricted
    Colloidal Platinum | 1 | restricted
    Manganese Gluconate | 1
    Hematite Extract | 1
    Smithsonite Extract | 1
    Rhodochrosite Extract | 1
    Amethyst Powder | 1
    Amber Extract | 1
    Magnesium Oxide | 1
    Hydroxyapatite | 1
    Ruby Powder | 1
    Platinum Powder | 1
    Sapphire Powder | 1
    Synthetic Sapphire | 1
    Malachite | 1
    Iron Powder | 1
    Mineral Salts | 1
  `,
};
