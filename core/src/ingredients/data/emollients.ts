import type { Tables } from '../tables.ts';

export const EMOLLIENTS: Tables = {
  emollient: `
    Caprylic/Capric Triglyceride | 6 | | Capric/Caprylic Triglyceride; Fractionated Coconut Oil; MCT Oil; Medium Chain Triglycerides
    Squalane | 5 | | Phytosqualane; Olive Squalane
    C12-15 Alkyl Benzoate | 4
    Isohexadecane | 4
    Coco-Caprylate/Caprate | 4
    Ethylhexyl Palmitate | 4 | comedogenic | Octyl Palmitate
    Jojoba Esters | 4
    Isododecane | 4
    Hydrogenated Polyisobutene | 4 | occlusive
    Dicaprylyl Carbonate | 4
    Isononyl Isononanoate | 4
    Octyldodecanol | 4
    Hydrogenated Polydecene | 4 | occlusive
    Butyloctyl Salicylate | 4
    Cetyl Ethylhexanoate | 3 | | Cetyl Octanoate
    Isopropyl Palmitate | 3 | comedogenic
    C13-14 Isoparaffin | 3
    Myristyl Myristate | 3 | comedogenic
    Cetyl Palmitate | 3
    Triethylhexanoin | 3
    Propylene Glycol Dicaprate | 3
    Pentaerythrityl Tetraethylhexanoate | 3
    Isopropyl Myristate | 3 | comedogenic
    Dicaprylyl Ether | 3
    Tribehenin | 3
    Neopentyl Glycol Diheptanoate | 3
    Coconut Alkanes | 3
    C9-12 Alkane | 3
    Diisostearyl Malate | 3
    Isopropyl Isostearate | 3 | comedogenic
    Triheptanoin | 3
    Bis-Diglyceryl Polyacyladipate-2 | 3 | occlusive
    Isodecyl Neopentanoate | 3
    Caprylic/Capric/Myristic/Stearic Triglyceride | 3
    Diheptyl Succinate | 3
    Cetearyl Ethylhexanoate | 3
    Cetyl Esters | 3
    Hydrogenated Palm Glycerides Citrate | 3
    Isoamyl Laurate | 3
    Pentaerythrityl Tetraisostearate | 3
    Hydrolyzed Jojoba Esters | 3
    C10-18 Triglycerides | 3
    Cetearyl Isononanoate | 3
    Coco-Caprylate | 3
    Phytosteryl Macadamiate | 3
    Phytosteryl/Octyldodecyl Lauroyl Glutamate | 3
    Diisopropyl Sebacate | 3
    Ethylhexyl Stearate | 3 | comedogenic | Octyl Stearate
    Squalene | 3 | maybeAnimal
    Hydrogenated Olive Oil Unsaponifiables | 3
    Hydrogenated Ethylhexyl Olivate | 2
    Isostearyl Isostearate | 2 | comedogenic
    C13-15 Alkane | 2 | | Hemisqualane
    Cocoglycerides | 2
    Butylene Glycol Dicaprylate/Dicaprate | 2
    Ethyl Linoleate | 2
    Hexyl Laurate | 2
    Hydrogenated Coco-Glycerides | 2
    Octyldodecyl Myristate | 2
    Pentaerythrityl Distearate | 2
    Hydrogenated Poly(C6-14 Olefin) | 2
    Octyldodecyl Neopentanoate | 2
    Ethylhexyl Isononanoate | 2
    Triolein | 2
    Hexyldecanol | 2
    Hydrogenated Palm Glycerides | 2
    Isostearyl Neopentanoate | 2
    Lauryl Laurate | 2
    PPG-3 Dipivalate | 2
    Propylene Glycol Dicaprylate/Dicaprate | 2
    Sucrose Tetrastearate Triacetate | 2
    Cetyl Ricinoleate | 2
    Heptyl Undecylenate | 2
    PPG-15 Stearyl Ether | 2
    Shea Butter Ethyl Esters | 2
    Ethyl Macadamiate | 2
    Hexyldecyl Stearate | 2
    Neopentyl Glycol Diethylhexanoate | 2
    Lauryl Lactate | 2
    Phytosteryl Canola Glycerides | 2
    Phytosteryl/Isostearyl/Cetyl/Stearyl/Behenyl Dimer Dilinoleate | 2
    Decyl Oleate | 2
    Hydrogenated Vegetable Glycerides | 2
    Tridecyl Stearate | 2
    Tridecyl Trimellitate | 3
    Glyceryl Linoleate | 2
    C15-19 Alkane | 2
    Caprylyl Caprylate/Caprate | 2
    Ethylhexyl Hydroxystearate | 2
    Di-C12-15 Alkyl Fumarate | 2
    Di-PPG-2 Myreth-10 Adipate | 2
    Dipentaerythrityl Hexacaprylate/Hexacaprate | 2
    Ethylhexyl Olivate | 2
    Isocetyl Stearate | 2 | comedogenic
    Isostearyl Palmitate | 2
    Octyldodecyl Stearoyl Stearate | 2
    Stearyl Heptanoate | 2 | comedogenic
    Trioctyldodecyl Citrate | 2
    Undecane | 2
    Tridecane | 2
    Diisopropyl Adipate | 2
    Meadowfoam Estolide | 2
    Triisostearin | 2
    Dibutyl Adipate | 2
    Ethyl Oleate | 2
    Ethylhexyl Cocoate | 2
    Butyl Avocadate | 2
    Isopropyl Jojobate | 2
    Octadecene | 2
    C13-16 Isoparaffin | 2
    C10-30 Cholesterol/Lanosterol Esters | 1
    Cetyl Lactate | 1
    Myristyl Lactate | 1 | comedogenic
    Isodecyl Oleate | 1 | comedogenic
    Isopropyl Linoleate | 1 | comedogenic
    Myreth-3 Myristate | 1 | comedogenic
    Diethylhexyl Succinate | 1
    Diethylhexyl Carbonate | 1
    Isoamyl Cocoate | 1
    Glyceryl Linolenate | 1
    Ethyl Linolenate | 1
    Cetyl Acetate | 1
    Tricaprylin | 1
    Trilaurin | 1
    Dodecane | 1
    PPG-14 Butyl Ether | 1
    PPG-3 Benzyl Ether Myristate | 1
    Dodecene | 1
  `,
  occlusive: `
    Petrolatum | 4 | | Petroleum Jelly; White Petrolatum; White Soft Paraffin; Vaseline
    Paraffinum Liquidum | 4 | oil | Mineral Oil; Liquid Paraffin; Light Liquid Paraffin; Huile Minérale; Paraffin Oil
    Hydrogenated Vegetable Oil | 3 | plantOil
    Polyisobutene | 3
    Polybutene | 3
    Hydrogenated Castor Oil | 3
    Lanolin | 2 | | Adeps Lanae; Wool Wax; Wool Fat; Anhydrous Lanolin
    Lanolin Alcohol | 2 | | Wool Alcohols; Wool Wax Alcohol
    Hydrogenated Palm Oil | 2 | plantOil
    Lanolin Oil | 1 | oil
    Acetylated Lanolin | 1 | comedogenic
    Acetylated Lanolin Alcohol | 1 | comedogenic
    Polydecene | 1
    Tallow | 1 | | Adeps Bovis; Beef Tallow
    Mink Oil | 1 | oil
    Emu Oil | 1 | oil
    Shark Liver Oil | 1 | oil | Squali Iecur Oil
    Cod Liver Oil | 1 | oil | Gadi Iecur Oil
  `,
  wax: `
    Cera Alba | 4 | | Beeswax; Cire d'Abeille; Cera Flava; White Beeswax; Yellow Beeswax
    Cera Microcristallina | 3 | | Microcrystalline Wax; Cire Microcristalline
    Copernicia Cerifera Cera | 3 | | Copernicia Cerifera Wax; Carnauba Wax; Carnauba; Cera Carnauba
    Helianthus Annuus Seed Wax | 3 | | Helianthus Annuus Seed Cera; Sunflower Wax
    Paraffin | 2 | | Paraffin Wax
    Synthetic Wax | 2
    Euphorbia Cerifera Cera | 2 | | Euphorbia Cerifera Wax; Candelilla Wax; Candelilla Cera
    Acacia Decurrens Flower Wax | 2
    Synthetic Beeswax | 2
    Ceresin | 2
    Ozokerite | 2
    Oryza Sativa Bran Wax | 1
    Hydrogenated Jojoba Oil | 1
    Hydrogenated Microcrystalline Wax | 1
  `,
  fattyAlcohol: `
    Cetearyl Alcohol | 5 | allergen:low | Cetostearyl Alcohol; Cetyl Stearyl Alcohol
    Cetyl Alcohol | 5
    Behenyl Alcohol | 4
    Stearyl Alcohol | 4
    Arachidyl Alcohol | 3
    C14-22 Alcohols | 3
    Myristyl Alcohol | 3
    C12-16 Alcohols | 3
    Oleyl Alcohol | 2 | comedogenic
    Batyl Alcohol | 2
    Isostearyl Alcohol | 2
    Lauryl Alcohol | 2
    Jojoba Alcohol | 2
    Coconut Alcohol | 2
    C20-22 Alcohols | 2
    Isocetyl Alcohol | 1 | comedogenic
    Brassica Alcohol | 1
    Hydrogenated Rapeseed Alcohol | 1
    Decyl Alcohol | 1
  `,
  fattyAcid: `
    Stearic Acid | 5
    Linoleic Acid | 4 | barrierLipid
    Palmitic Acid | 4
    Isostearic Acid | 3
    Linolenic Acid | 3 | barrierLipid
    Myristic Acid | 3
    Lauric Acid | 3 | comedogenic
    Oleic Acid | 3
    Behenic Acid | 3
    Coconut Acid | 3
    Arachidic Acid | 2
    10-Hydroxydecanoic Acid | 2
    Hydroxystearic Acid | 2
    Caprylic Acid | 2
    Docosahexaenoic Acid | 2
    Eicosapentaenoic Acid | 2
    Capric Acid | 1
    Sebacic Acid | 1
    Arachidonic Acid | 1
    Palm Acid | 1
    Palm Kernel Acid | 1
    Hydrogenated Coconut Acid | 1
  `,
  lipid: `
    Ceramide NP | 4 | | Ceramide 3; Ceramide III
    Cholesterol | 4 | maybeAnimal
    Phospholipids | 4
    Phytosphingosine | 4
    Ceramide AP | 3 | | Ceramide 6 II; Ceramide 6
    Ceramide EOP | 3 | | Ceramide 1
    Glycine Soja Sterols | 3 | | Soy Sterols
    Ceramide NG | 3
    Phytosterols | 3
    Ceramide NS | 3
    Ceramide 2 | 2
    Glycolipids | 2
    Punica Granatum Sterols | 2
    Brassica Campestris Sterols | 2
    Ceramide EOS | 2
    Caprooyl Phytosphingosine | 2 | ceramide
    Caprooyl Sphingosine | 2 | ceramide
    Hydroxypropyl Bispalmitamide MEA | 2
    Sphingolipids | 2
    Glycosphingolipids | 2
    Phosphatidylcholine | 2
    Hydrogenated Phosphatidylcholine | 2
    Beta-Sitosterol | 2
    Cetylhydroxyproline Palmitamide | 2
    Hydroxypalmitoyl Sphinganine | 2 | ceramide
    Ceramide AS | 2
    Salicyloyl Phytosphingosine | 2
    Ceramides | 1
    Phosphatidylglycerol | 1
    Cetyl-PG Hydroxyethyl Palmitamide | 1
    Glucosyl Ceramide | 1
    2-Oleamido-1,3-Octadecanediol | 1
  `,
};
