/** Words that names are built from. The grammar lets them combine into names that no list holds. */

export const PARTS = `
aerial aril bark bean berry blossom bran branch bud bulb callus calyx cap cell cells cob cone
conditioned cork corm culture embryo endosperm flower flowers fruit fruiting gall germ grain
heartwood herb hull husk kernel leaf leaves meristem mycelium needle nut peel pericarp petal petals
phytoplacenta pith plant pod pollen pulp rhizome rind root roots sclerotium seed seedcake seedcoat
seeds shell shoot skin spore sporocarp sprout stalk stem stigma strobile thallus tuber twig vine
whole wood
`;

export const FORMS = `
absolute acid acids alcohol alcohols butter cera concentrate concrete distillate ester esters ether
extract extracts ferment fiber fibre filtrate flour glycerides gum hydrolat hydrolysate hydrosol
infusion juice lipids lysate meal media nectar oil oils oleoresin oleosomes powder protein proteins
resin sap starch sterols tincture unsaponifiables vesicles vinegar water wax
`;

export const MODIFIERS = `
acetylated activated anhydrous bitter bleached certified cold colloidal cultured defatted dehydrated
deionised deionized demineralised demineralized denatured dried distilled encapsulated epoxidized
ethoxylated expressed extra fermented filtered fractionated fresh golden grade ground hydrated
hydrogenated hydrolysed hydrolyzed hydroxylated liposomal maleated micronised micronized modified
natural organic oxidized ozonized powdered precipitated pressed pure purified raw refined saponified
soluble sulfated sulfonated sweet synthetic unrefined virgin wild
`;

const CHEMICAL_GROUPS = `
Acetylmethionate Acetylneuraminic Acryloyl Adamantanylcarboxamido Aleuritic Alkenyl Alkylamido Allyl
Amido Amidopropyl Aminobenzoate Aminobutyroyl Aminocaproic Aminoethanesulfinic Aminoethyl
Aminoethylaminopropyl Aminoethylphosphinic Aminoguanidine Aminopropanediol Aminopropionate
Arachidonate Argininate Arginyl Aspartyl Azelamide Azelamidopropyl Azelate Benzene Benzenesulfonate
Benzimidazole Benzotriazole Benzoxazolyl Benzylsulfonyl Betainate Bisulfate Bitartrate Bornyl
Brassicyl Bromate Butoxy Butoxyethanol Butylcyclohexyl Butyloctanol Butyrate Butyric Butyroyl
Caffeate Caffeoyl Camphorsulfonic Caproate Caproic Caprolactam Caproyl Carboxydecyl Carnosic
Caseinate Cetearamidoethyldiethonium Chlorohydrex Cholesteryl Cinnamoyl Citraconate Citronellyl
Cocaminopropionic Cocomonoglyceride Coumaric Crotonic Cyclic Cyclohexanol Cyclohexyl Cyclopentane
Cyclopeptide Cyclotetrapeptide Cysteinate Cysteinyl Decadiene Decenoate Decyltetradecanol
Decyltetradecyl Deoxycholate Deoxyphytantriyl Diacetyl Dialkyl Diallyl Diamide
Diaminohydroxybutyrate Diaminopropionoyl Diammonium Dibenzylidene Dicapryl Dichloride Dicocoyl
Diethanolamine Diethylamine Diethylaminoethyl Diglucoside Dihydro Dihydrocholeth Dihydrogen
Dihydrogenated Dihydrojasmonate Dihydroxy Dihydroxybenzoate Dihydroxyethyl Dihydroxypropyl Dilactate
Dimethoxy Dimethoxybenzyl Dimethylacrylamide Dimethylamino Dimethylaminoethyl Dimethylaminopropyl
Dimethylaminopropylamido Dimethylsiloxy Dimethyltaurate Diphosphate Disuccinoyl Disulfide
Ditrimethylolpropane Divinyl Divinyldimethicone Dodecylbenzene Dodecylhexadecyl Eicosadioate
Eicosanedioate Erythorbate Erythorbic Ethanesulfonic Ethosulfate Ethoxy Ethoxyethyl Ethylamide
Ethyldimonium Ethylhexyloxyglycerin Ethyltrimonium Farnesyl Farnesylcysteine Feruloyl Fluoro Folate
Fulvic Furfuryl Galactoside Galacturonic Galloyl Gentisate Geranylgeranyl Glucamide Glucamine
Glucoheptonate Glucosides Glucuronate Glutaminyl Glutamyl Glutarate Glutaric Glycerylamidoethyl
Glycinamide Glycyrrhetinyl Glycyrrhizic Glyoxylic Heptylundecyl Hexacarboxymethyl Hexadecenoic
Hexahydrate Hexahydroxystearate Hexanetriol Hexanicotinate Hexarosinate Histidyl Homopolymer Humate
Humic Hydrate Hydrochloride Hydrolyzate Hydrosulfite Hydroxy Hydroxyalkyl Hydroxybenzoic
Hydroxybutyrate Hydroxycapric Hydroxycaprylic Hydroxycinnamate Hydroxycinnamic Hydroxydecenoic
Hydroxydimethoxybenzyl Hydroxyesters Hydroxyethoxypropyl Hydroxyethylacrylate Hydroxylamine
Hydroxyphenoxy Hydroxypropylsulfonate Hypochlorite Imidazoline Iminodiacetate Iminodipropionate
Iminodisuccinate Iodate Iodide Isoalkane Isoalkyl Isobutylene Isodeceth Isoeicosane Isolaureth
Isoleucinate Isopropanolamine Isopropoxy Isopropylacrylamide Isopropylidene Isoprene Isovalerate
Itaconate Ketoglutarate Kojyl Lactobionate Lactoyl Lanolate Lauriminodipropionate Laurylglucosides
Laurylpyridinium Leucyl Lignoceryl Lipoate Lysyl Malonate Malonic Maltoside Mandelate
Mercaptopropionic Methacrylamide Methacrylates Methacrylic Methacryloyl Methacryloyloxyethyl
Methionyl Methylalanine Methylaminopropionate Methylbenzyl Methylbutanol Methylchromone
Methylglucamide Methylheptyl Methylpentanediol Methylpyrrolidone Methylserine Methylstyrene
Methyltaurate Molybdate Monoethanolamine Monoglyceride Monohydrate Monomethyl Morpholinium Neryl
Nicotinoyl Nitrite Nonoxynol Octadecenedioic Octenyl Octyldecyl Orotate Orotic Oxalate Oxalic
Oxothiazolidinecarboxylic Palmitoleate Palmitoleic Pelargonate Pelargonic Pentaerythritol
Pentahydrate Pentetic Perfluorononyl Perfluorononylethyl Phenoxy Phenoxyethyl Phenylalanyl
Phenylisopropyl Phenylpropyl Phenylpropyldimethylsiloxysilicate Phosphatidic Phosphatidyl Phosphonic
Phosphoryl Phosphorylcholine Phthalic Phytyl Picolinate Pidolate Piperonyl Prolyl Propionic Propoxy
Propoxytetramethyl Piperidinyl Propylamidobenzoic Propylheptyl Propyltrimonium Pyridine Pyrrolidinyl
Pyrrolidone Pyruvate Retinoyl Ribonucleic Ricinoleic Rosmarinate Rosmarinyl Saccharate Salicylamide
Selenite Seryl Shikimic Sialic Silicic Siloxane Siloxanetriol Sorbityl Stearoxymethicone
Stearyldimonium Succinoyl Succinyl Sulfinate Sulfolaurate Sulfoxide Sulfuric Sulphide Sulphite
Sulphonate Sulphonic Sulphosuccinate Sultaine Tallate Tartrate Tauride Terpinyl Tetraacetate
Tetraborate Tetrabutyl Tetracarboxymethyl Tetradecanedioate Tetrafluoropropene Tetrahydro
Tetrahydrofurfuryl Tetrahydroxyethyl Thioctoyl Thiocyanate Thiodipropionate Thiodipropionic Threonyl
Tocophereth Tranexamate Tricalcium Tricontanyl Triethoxysilylethyl Triethylamine Trifluoromethyl
Trifluoromethylphenyl Trifluoropropyl Trihydrate Trihydroxy Trihydroxypalmitamidohydroxypropyl
Trimethoxy Trimethoxycaprylylsilane Trimethoxysilane Trimethylbenzoyl Trimethylolpropane
Trimethylpentanediol Trimethylsiloxy Trimethylsiloxyamodimethicone Trimethylsilyl Trimonium
Tripolyphosphate Tripotassium Tyrosinate Tyrosyl Uronic Ursolate Usnate Usnic Valyl Valylglycine
Vanillate Vinyldimethyl Vinylpyrrolidone Ximenynate Ximenynic Xylityl Xyloside
`;

const ACIDS = `
Abietic Aconitic Alginic Betulinic Boswellic Carminic Cholic Chrysophanic Cocoic Decenedioic
Dehydroascorbic Dioic Dodecanedioic Erucic Ethylhexanoic Fusidic Gentisic Glucoheptonic Glyceric
Hydroxycitric Isophthalic Itaconic Lignoceric Mevalonic Mucic Neodecanoic Nervonic Nitric Oleanic
Perfluoro Phenylacetic Pidolic Punicic Quinic Sinapic Suberic Sulfamic Syringic Terephthalic
Threonic Undecanedioic Uric Valeric Vanillic Veratric
`;

const SMALL_PARTS = `
Amide Amine Anhydro Carbaldehyde Carboxy Cresyl Crotonate Cyclo Dehydro Deoxy Dibenzoyl Dichloro
Dilauroyl Dimyristoyl Dioleoyl Dione Distearoyl Estolides Glycoside Glycosides Guaiacyl Hydro
Isomerized Keto Lactone Mercapto Nitrile Octyldecanol Oleosin Oxo Oxy Perhydro Propenyl Saccharides
Sitosteryl Stigmasteryl Sulfo Sulfonyl Thio Thiol Trimethylhexanoate Triol
`;

const SUBSTANCES = `
Acetylcysteine Adenine Aesculin Agarose Albumin Aldioxa Alcloxa Aloesin Aloin Amylase Amylodextrin
Amylose Andrographolide Anthocyanins Apigenin Arabinogalactan Arabinose Artemisinin Aspartame
Attapulgite Avenanthramides Azulene Berberine Betaglucan Betanin Betulin Bisdemethoxycurcumin
Boldine Borneol Calcite Calcitriol Camphene Canthaxanthin Capsanthin Carbocysteine Carotenoids
Carvacrol Catalase Catechin Cephalins Cerebrosides Chalk Chitin Chlorobutanol Choline Cobalamin
Collodion Copal Coral Corundum Creatinine Crocin Cytochrome Cytosine Daidzein Demethoxycurcumin
Diacetin Dihydrocholesterol Dihydromyricetin Dihydroquercetin Dihydroxyindole Dinucleotide Diosgenin
Diosmin Dolomite Ectoine Emerald Epicatechin Equol Ergosterol Esculin Fibroin Fibronectin Fisetin
Flavonoids Fucoidan Fucose Fucoxanthin Galactomannan Geranylgeranylisopropanol Ginsenosides
Glabridin Glaucine Glucuronolactone Glycerophosphocholine Glycerophosphoinositol Glycyrrhizin
Graphite Guanidine Guanosine Halloysite Hematin Heparin Hesperetin Hexetidine Hinokitiol Hyaluronan
Hydrocarbons Hydrocolloid Hydroxyacetone Hypotaurine Ichthammol Iodine Isomaltulose Isoquercitrin
Jade Kaolinite Kefiran Kinetin Lactalbumin Lactoglobulin Lactulose Laminarin Latex Lignin Lignite
Linolein Liposomes Liquiritin Luteolin Lysophosphatidic Lysozyme Magnetite Mangiferin Meglumine
Melibiose Menadione Menaquinone Minerals Moonstone Mucopolysaccharides Myricetin Nacre Naringin
Neohesperidin Dihydrochalcone Nisin Norvaline Nucleotides Octacosanol Oleuropein Oligosaccharides
Opal Oxyresveratrol Paeonol Paeoniflorin Pancreatin Pepsin Peptides Perfluoromethylcyclopentane
Phloridzin Phloroglucinol Phosphatidylserine Phycocyanin Phytoene Phytofluene Phytol Piperine
Placenta Policosanol Polidocanol Polybutadiene Polycaprolactone Polydatin Polydeoxyribonucleotide
Polydiethylsiloxane Polyether Polyimide Polyisobutylene Polyisoprene Polyol Polyoxyethylene Polyoxyl
Polyoxymethylene Polyperfluoromethylisopropyl Polyphenols Polysaccharide Polystyrene
Proanthocyanidin Procollagen Proteoglycan Pterostilbene Puerarin Pyridoxal Quinine Rhamnolipids
Ruscogenin Salicin Serum Sesamin Shale Silybin Silymarin Smectite Sophorolipids Spermidine
Sphingomyelin Stearin Stigmasterol Sucralfate Sulphur Sutilains Tagatose Tannin Taxifolin Terpenes
Theobromine Theophylline Thioredoxin Thymine Tocoquinone Topaz Tricaprin Triisononanoin
Triisopropanolamine Trilinolein Trimyristin Trioctanoin Tripalmitin Tristearin Trypsin Ubiquinol
Uracil Uridine Verbascoside Xylene Zeatin Zeaxanthin
`;

const SCENTS = `
Acetophenone Acetylcedrene Ambrettolide Ambroxide Anisaldehyde Carene Cyclamen Cymene Damascenone
Dihydrocitronellol Dihydrocoumarin Dihydromyrcenol Ethyllinalool Ethylvanillin Fenchone Guaiacol
Indole Ionones Irone Isomenthone Jasmone Methoxybenzaldehyde Methyleugenol Methylionone
Methylundecanal Muscone Myrcene Nootkatone Ocimene Oxacyclohexadecenone Phellandrene
Phenylacetaldehyde Phenylethanol Pulegone Sabinene Tetrahydrogeraniol Tetrahydrolinalool Verbenone
`;

/** Real words a letter or two from a common one, which would otherwise be mended into it. */
const NEAR_TWINS = `
Acrylonitrile Methacrylonitrile Betainamide Chlorate Chlorite Perchlorate Chromanyl Citryl Cystinate
Diaminopyridine Ethylmethacrylate Polyethylacrylate Polyethylmethacrylate Ethers Hexenoate Octenoate
Ketene Lactyl Leucinate Pentanediyl Piperidine Phosphates Phosphite Hypophosphite Polypeptides
Resveratryl Undecenoyl Cocoates Succinates Silicates Trilinolenin Metasilicate Imidazolinium
Aluminometasilicate Aluminosilicate Myrtrimonium Stearmonium Distearmonium Cocomonium Ricinoleth
Avocadoate Cyclopentanone Cyclohexanone Retinoxy Safranal PEI
`;

const STONES_AND_METALS = `
Agate Alunite Amazonite Amethyst Apatite Aquamarine Barite Basalt Cerium Citrine Cobalt Feldspar
Fluorite Garnet Germanium Granite Gypsum Hematite Jadeite Lapis Lazuli Lanthanum Malachite Molybdenum
Nephrite Obsidian Olivine Onyx Palladium Peridot Pyrophyllite Rhodochrosite Rhodolite Rhyolite Ruby
Sapphire Sepiolite Sericite Shungite Smithsonite Turquoise Vermiculite Wollastonite
`;

const ENZYMES_AND_CELL_PRODUCTS = `
Cellulase Collagenase Dehydrogenase Dismutase Esterase Exosomes Fibroblast Ficin Glucoamylase
Hyaluronidase Keratinase Lactase Lactoferrin Lactoperoxidase NADH Neoruscogenin Oxidase Oxido
Pectinase Peroxidase Photolyase Reductase Reductases Transglutaminase Urease
`;

const MICROBES = `
Acetobacter Aspergillus Aureobasidium Bifidobacterium Candida Enterococcus Gluconacetobacter
Kluyveromyces Monascus Pediococcus Pichia Pseudomonas Pseudozyma Rhizopus Saccharomycopsis
Schizosaccharomyces Sphingomonas Streptococcus Vitreoscilla Yarrowia Zymomonas
`;

const SHORT_FORMS_AND_QUALIFIERS = `
AHA AMPD ATP BP EDDS GMO IP IPDI IU MEK NF NMF RH USP mg ppb ppm Omega Cis Trans Tri Mono Nano Co
And Derived Flavour Colorant Pigment Preservative Emulsifier Fatty Vit Medical Concentrated Enzymes
Polymer Flavouring Flavourings Flavoring Flavorings
`;

export const NAME_WORDS = [
  CHEMICAL_GROUPS,
  ACIDS,
  SMALL_PARTS,
  SUBSTANCES,
  SCENTS,
  NEAR_TWINS,
  STONES_AND_METALS,
  ENZYMES_AND_CELL_PRODUCTS,
  MICROBES,
  SHORT_FORMS_AND_QUALIFIERS,
].join('');
