import type { Tables } from '../tables.ts';

export const ACTIVES: Tables = {
  retinoid: `
    Retinol | 4 | sunSensitising acneActive brightening irritant:high | Vitamin A
    Retinyl Palmitate | 4 | | Vitamin A Palmitate; Retinol Palmitate
    Hydroxypinacolone Retinoate | 2 | sunSensitising irritant:moderate | Granactive Retinoid
    Retinyl Acetate | 2 | | Vitamin A Acetate
    Retinyl Propionate | 2
    Retinal | 2 | sunSensitising acneActive brightening irritant:high | Retinaldehyde
    Retinyl Linoleate | 1
    Retinyl Retinoate | 1 | sunSensitising irritant:moderate
    Tretinoin | 1 | banned prescription sunSensitising acneActive brightening irritant:high | Retinoic Acid
    Isotretinoin | 1 | prescription sunSensitising acneActive irritant:high
    Adapalene | 1 | prescription sunSensitising acneActive irritant:high
    Tazarotene | 1 | prescription sunSensitising acneActive irritant:high
    Trifarotene | 1 | prescription sunSensitising acneActive irritant:high
  `,
  vitaminC: `
    Ascorbic Acid | 4 | brightening antiAging airSensitive lightSensitive irritant:moderate | Vitamin C
    Tetrahexyldecyl Ascorbate | 4 | brightening antiAging | THD Ascorbate
    Ascorbyl Palmitate | 4
    Ascorbyl Glucoside | 4 | brightening
    Magnesium Ascorbyl Phosphate | 4 | brightening
    Ascorbyl Tetraisopalmitate | 3 | brightening antiAging
    3-O-Ethyl Ascorbic Acid | 3 | brightening antiAging allergen:low irritant:low | Ethyl Ascorbic Acid
    Sodium Ascorbyl Phosphate | 3 | brightening
    Aminopropyl Ascorbyl Phosphate | 3 | brightening
    2-O-Ethyl Ascorbic Acid | 2 | brightening
    Sodium Ascorbate | 2 | airSensitive
    Ascorbyl Tocopheryl Maleate | 2
    Calcium Ascorbate | 2 | airSensitive
    Ascorbyl Methylsilanol Pectinate | 1
  `,
  acid: `
    Lactic Acid | 5 | aha humectant
    Salicylic Acid | 4 | bha irritant:moderate
    Glycolic Acid | 4 | aha brightening antiAging irritant:high
    Gluconolactone | 4 | pha humectant
    Malic Acid | 3 | aha irritant:low
    Tartaric Acid | 3 | aha irritant:low
    Mandelic Acid | 3 | aha acneActive brightening
    Capryloyl Salicylic Acid | 2 | bha allergen:low irritant:low
    Pyruvic Acid | 2 | sunSensitising irritant:high
    Lactobionic Acid | 1 | pha humectant
    Maltobionic Acid | 1 | pha humectant
    Betaine Salicylate | 1 | bha irritant:low
    Ammonium Glycolate | 1 | aha
    Ammonium Lactate | 1 | aha humectant irritant:low
    Trichloroacetic Acid | 1 | banned sunSensitising irritant:high
  `,
  enzyme: `
    Papain | 3 | enzymeExfoliant allergen:low
    Bromelain | 2 | enzymeExfoliant
    Protease | 2 | enzymeExfoliant
    Subtilisin | 1 | enzymeExfoliant
    Lipase | 1
  `,
  acneActive: `
    Zinc PCA | 3
    Azelaic Acid | 2 | brightening irritant:moderate
    Potassium Azeloyl Diglycinate | 2 | brightening
    Sulfur | 2 | irritant:moderate | Colloidal Sulfur
    Benzoyl Peroxide | 1 | benzoylPeroxide allergen:moderate irritant:high
    Resorcinol | 1 | restricted allergen:moderate irritant:moderate
    Hypochlorous Acid | 1
  `,
  brightener: `
    Acetyl Glucosamine | 4 | humectant maybeAnimal | N-Acetyl Glucosamine
    Hexylresorcinol | 2 | irritant:low
    Tranexamic Acid | 2
    Arbutin | 2 | restricted pregnancyCaution | Beta-Arbutin
    Potassium Methoxysalicylate | 2
    Dimethoxytolyl Propylresorcinol | 2
    Alpha-Arbutin | 1 | restricted pregnancyCaution
    Diglucosyl Gallic Acid | 1
    Kojic Acid | 1 | restricted airSensitive lightSensitive allergen:moderate irritant:low
    Kojic Dipalmitate | 1 | | Kojic Acid Dipalmitate
    Phenylethyl Resorcinol | 1 | allergen:low
    4-Butylresorcinol | 1 | irritant:low | Butylresorcinol; Rucinol
    Isobutylamido Thiazolyl Resorcinol | 1 | | Thiamidol
    Undecylenoyl Phenylalanine | 1
    Cysteamine HCl | 1 | airSensitive irritant:moderate | Cysteamine
    Hydroquinone | 1 | banned prescription pregnancyCaution sunSensitising airSensitive lightSensitive allergen:moderate irritant:moderate
    Tetrahydropyranyloxy Phenol | 1 | banned pregnancyCaution | Deoxyarbutin
  `,
  mercury: `
    Mercury | 1 | banned pregnancyCaution allergen:moderate irritant:high
    Mercurous Chloride | 1 | banned pregnancyCaution allergen:moderate irritant:high | Calomel
    Ammoniated Mercury | 1 | banned pregnancyCaution allergen:moderate irritant:high
  `,
  vitamin: `
    Niacinamide | 5 | brightening acneActive antiAging soothing | Nicotinamide; Vitamin B3
    Biotin | 3 | | Vitamin B7; Vitamin H
    Pantethine | 3
    Myristyl Nicotinate | 2
    Pantothenic Acid | 2
    Folic Acid | 2 | | Vitamin B9
    Pyridoxine HCl | 2
    Cyanocobalamin | 2 | | Vitamin B12
    Riboflavin | 2 | | Vitamin B2; Lactoflavin
    Calcium Pantothenate | 2
    Niacin | 2 | irritant:low | Nicotinic Acid
    Pyridoxine Dipalmitate | 2
    Pyridoxine | 1 | | Vitamin B6
    Thiamine HCl | 1 | | Vitamin B1; Thiamine
    Panthenyl Ethyl Ether | 1
    Panthenyl Triacetate | 1
    Cholecalciferol | 1 | banned | Vitamin D3; Vitamin D
    Ergocalciferol | 1 | banned | Vitamin D2
    Phytonadione | 1 | banned allergen:moderate | Vitamin K1; Vitamin K; Phytomenadione
    Sodium Riboflavin Phosphate | 1
  `,
  antioxidant: `
    Tocopherol | 6 | allergen:low | Vitamin E; Vitamin E Oil; Alpha-Tocopherol; Mixed Tocopherols
    Tocopheryl Acetate | 6 | allergen:low | Vitamin E Acetate; Tocopherol Acetate; Alpha-Tocopheryl Acetate
    Ergothioneine | 3
    Ubiquinone | 3 | antiAging lightSensitive | Coenzyme Q10; CoQ10; Q10
    Ferulic Acid | 3 | airSensitive lightSensitive
    Beta-Carotene | 3 | | CI 40800
    Resveratrol | 3 | antiAging airSensitive lightSensitive
    Chrysin | 3
    Hesperidin Methyl Chalcone | 3
    Oryzanol | 3 | | Gamma-Oryzanol
    Nordihydroguaiaretic Acid | 3
    Superoxide Dismutase | 3
    Glutathione | 3 | airSensitive
    Carnosine | 2
    Epigallocatechin Gallate | 2 | airSensitive lightSensitive | EGCG
    Soy Isoflavones | 2
    Ethylbisiminomethylguaiacol Manganese Chloride | 2
    Tocotrienols | 2
    Epigallocatechin Gallatyl Glucoside | 2
    Decarboxy Carnosine HCl | 2
    Genistein | 2
    Quercetin | 2
    Glucosyl Hesperidin | 2
    Sodium Tocopheryl Phosphate | 2
    Tetrahydrodiferuloylmethane | 2 | | Tetrahydrocurcumin
    Dimethylmethoxy Chromanol | 2
    Ethyl Ferulate | 2
    Gallyl Glucoside | 2
    Thioctic Acid | 2 | lightSensitive allergen:low irritant:low | Alpha Lipoic Acid; Lipoic Acid
    Astaxanthin | 2 | lightSensitive
    Bioflavonoids | 2
    Kaempferol | 2
    Tetrahydrobisdemethoxydiferuloylmethane | 2
    Tetrahydrodemethoxydiferuloylmethane | 2
    Hydroxymethoxyphenyl Decanone | 2
    Phloretin | 2
    Hydroxydecyl Ubiquinone | 1 | allergen:low | Idebenone
    Tocopheryl Linoleate | 1
    Tocopheryl Succinate | 1
    Tocophersolan | 1
    Acetyl Zingerone | 1
    Acetyl Cysteine | 1
    Rutin | 1
    Glucosylrutin | 1
    Hesperidin | 1
    Lycopene | 1
    Xanthophylls | 1 | | Lutein
    Ellagic Acid | 1
    Gallic Acid | 1
    Caffeic Acid | 1
    Rosmarinic Acid | 1
    Fullerenes | 1
    Melatonin | 1
    Curcumin | 1 | | CI 75300
    Thiotaurine | 1
    Baicalin | 1
    Magnolol | 1
    Honokiol | 1
    Hydroxytyrosol | 1
    Oxidized Glutathione | 1
    Disodium Rutinyl Disulfate | 1
    Troxerutin | 1
    Chlorogenic Acids | 1
    Totarol | 1
    Naringenin | 1
    Baicalein | 1
  `,
  soother: `
    Allantoin | 5
    Bisabolol | 4 | allergen:low | Alpha-Bisabolol; Levomenol
    Dipotassium Glycyrrhizate | 4 | | Dipotassium Glycyrrhizinate
    Beta-Glucan | 3 | humectant
    Colloidal Oatmeal | 3
    Avena Sativa Kernel Flour | 3 | | Oat Flour
    Ectoin | 3 | humectant
    Madecassoside | 3
    Sodium Carboxymethyl Beta-Glucan | 3
    Glycyrrhetinic Acid | 2 | | Enoxolone
    Stearyl Glycyrrhetinate | 2
    Asiaticoside | 2
    Hydroxyphenyl Propamidobenzoic Acid | 2
    Asiatic Acid | 2
    Madecassic Acid | 2
    4-t-Butylcyclohexanol | 2
    Ammonium Glycyrrhizate | 2
    Guaiazulene | 1
    Calamine | 1
    Cannabidiol | 1 | pregnancyCaution | CBD
  `,
  active: `
    Caffeine | 5 | antioxidant
    Adenosine | 4 | antiAging
    Bakuchiol | 3 | antiAging antioxidant
    N-Hydroxysuccinimide | 3
    Sodium RNA | 3
    Hydrolyzed Algin | 3
    Oleanolic Acid | 2
    Escin | 2
    Creatine | 2
    Darutoside | 2
    Copper Lysinate/Prolinate | 2
    Methylglucoside Phosphate | 2
    Adenosine Phosphate | 2
    Glutamylamidoethyl Imidazole | 2
    Carnitine | 2
    Carnitine HCl | 2
    Acetyl Carnitine HCl | 2
    Aminobutyric Acid | 2 | | GABA
    Disodium Acetyl Glucosamine Phosphate | 2
    Dipalmitoyl Hydroxyproline | 3
    Sodium Palmitoyl Proline | 2
    Sodium Dextran Sulfate | 2
    Hydroxyectoin | 2
    Hydroxyethylpiperazine Ethane Sulfonic Acid | 2 | | HEPES
    Hydroxypropyl Tetrahydropyrantriol | 1 | antiAging | Pro-Xylane
    Dimethyl MEA | 1 | irritant:low | DMAE; Dimethylaminoethanol
    Sodium DNA | 1 | maybeAnimal | PDRN
    Disodium Adenosine Triphosphate | 1
    Palmitoyl Carnitine | 1
    Palmitamide MEA | 1
    Ursolic Acid | 1
    Tannic Acid | 1
    Melanin | 1
    Calcium Ketogluconate | 1
    Methoxyphenyl t-Butylphenyl Propanediol | 2
    Piperidinepropionic Acid | 1
    Decyloxazolidinone | 1
    Teprenone | 1
    Tetrahydropiperine | 1
    Dimethyl Sulfone | 1 | | MSM; Methylsulfonylmethane
    Silanediol Salicylate | 1
    Methylsilanol Hydroxyproline Aspartate | 1
    7-Dehydrocholesterol | 1
    Prolinamidoethyl Imidazole | 1
    DNA | 1 | maybeAnimal
    Xymenynic Acid | 1
    Calcium Pantetheine Sulfonate | 1
    Homarine HCl | 1
  `,
  medicine: `
    Hydrocortisone | 1
    Hydrocortisone Acetate | 1
    Clobetasol Propionate | 1 | prescription pregnancyCaution
    Betamethasone Dipropionate | 1 | prescription pregnancyCaution
    Betamethasone Valerate | 1 | prescription pregnancyCaution
    Mometasone Furoate | 1 | prescription pregnancyCaution
    Triamcinolone Acetonide | 1 | prescription pregnancyCaution
    Fluocinolone Acetonide | 1 | prescription pregnancyCaution
    Clindamycin Phosphate | 1 | prescription acneActive | Clindamycin
    Erythromycin | 1 | prescription acneActive
    Dapsone | 1 | prescription acneActive
    Metronidazole | 1 | prescription
    Ivermectin | 1 | prescription pregnancyCaution
    Tacrolimus | 1 | prescription sunSensitising irritant:moderate
    Pimecrolimus | 1 | prescription sunSensitising irritant:low
    Ketoconazole | 1 | medicine
    Zinc Pyrithione | 1 | banned | Pyrithione Zinc
    Coal Tar | 1 | banned sunSensitising pregnancyCaution irritant:moderate
    Neomycin Sulfate | 1 | medicine allergen:high | Neomycin
    Bacitracin | 1 | medicine allergen:high | Bacitracin Zinc
    Benzocaine | 1 | allergen:high
    Lidocaine | 1 | allergen:low | Lidocaine HCl; Lignocaine
    Pramoxine HCl | 1 | medicine allergen:low | Pramoxine; Pramocaine
  `,
  selfTan: `
    Dihydroxyacetone | 3
    Erythrulose | 3
  `,
  deodorant: `
    Aluminum Chlorohydrate | 1 | irritant:low
    Aluminum Sesquichlorohydrate | 1 | irritant:low
    Aluminum Chloride | 1 | irritant:moderate
    Aluminum Zirconium Tetrachlorohydrex Gly | 1 | irritant:low
    Aluminum Zirconium Trichlorohydrex Gly | 1 | irritant:low
    Potassium Alum | 1 | | Alum
    Zinc Ricinoleate | 1
  `,
};
