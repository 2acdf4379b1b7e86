/**
 * Columns: Latin names | tier | everyday names | families of its extracts.
 * A row of one word stands for a whole genus.
 */
const NUTS_AND_CEREALS = `
  Aleurites Moluccana; Aleurites Moluccanus | 2 | kukui; candlenut | treeNut
  Anacardium Occidentale | 1 | cashew | treeNut
  Argania Spinosa | 4 | argan | treeNut
  Bertholletia Excelsa | 1 | Brazil nut | treeNut
  Carya | 1 | pecan; hickory | treeNut
  Castanea | 2 | chestnut | treeNut
  Corylus | 1 | hazelnut; hazel | treeNut
  Corylus Avellana | 2 | | treeNut
  Gevuina Avellana | 1 | Chilean hazelnut | treeNut
  Juglans | 1 | walnut | treeNut
  Juglans Regia | 2 | | treeNut
  Macadamia | 3 | macadamia | treeNut
  Macadamia Integrifolia | 2 | | treeNut
  Macadamia Ternifolia | 3 | | treeNut
  Pistacia Vera | 1 | pistachio | treeNut
  Prunus Amygdalus Amara | 1 | bitter almond | treeNut
  Prunus Amygdalus Dulcis; Prunus Dulcis; Prunus Amygdalus; Amygdalus Communis | 4 | almond; sweet almond | treeNut
  Schinziophyton Rautanenii | 2 | mongongo | treeNut
  Sclerocarya Birrea | 3 | marula | treeNut
  Arachis Hypogaea | 1 | peanut; groundnut | peanut
  Glycine Soja; Glycine Max | 5 | soy; soya; soybean | soy antioxidant
  Hordeum | 2 | barley; malt | gluten
  Hordeum Vulgare | 4 | | gluten
  Secale Cereale | 1 | rye | gluten
  Triticum | 4 | wheat; spelt | gluten
  Triticum Vulgare; Triticum Aestivum | 4 | | gluten
  Avena | 4 | oat; oats; oatmeal | soothing
  Avena Sativa | 4 | | soothing
  Oryza Sativa | 4 | rice
  Zea Mays | 3 | corn; maize
`;

const DAISY_FAMILY = `
  Acmella Oleracea; Spilanthes Acmella | 3 | paracress | compositae
  Arctium | 2 | burdock | compositae
  Arnica | 4 | arnica | compositae
  Arnica Montana | 4 | | compositae
  Bellis Perennis | 2 | daisy | compositae
  Bidens Pilosa | 2 | | compositae
  Calendula Officinalis | 4 | calendula; marigold | compositae soothing
  Carthamus Tinctorius | 4 | safflower | compositae
  Centaurea Cyanus | 3 | cornflower | compositae
  Chrysanthemum | 2 | chrysanthemum | compositae
  Chrysanthemum Parthenium; Tanacetum Parthenium | 3 | feverfew | compositae
  Cichorium Intybus | 2 | chicory | compositae
  Cynara Scolymus | 2 | artichoke | compositae
  Echinacea | 2 | echinacea; coneflower | compositae
  Eclipta Prostrata; Eclipta Alba | 3 | bhringraj | compositae
  Helianthus Annuus | 5 | sunflower | compositae
  Inula | 1 | elecampane | compositae
  Lactuca | 1 | lettuce | compositae
  Lapsana Communis | 2 | nipplewort | compositae
  Leontopodium Alpinum | 3 | edelweiss | compositae antioxidant
  Polymnia Sonchifolia | 2 | yacon | compositae
  Saussurea | 1 | costus | compositae
  Sigesbeckia Orientalis; Siegesbeckia Orientalis | 3 | St Paul's wort | compositae
  Silybum Marianum | 3 | milk thistle | compositae antioxidant
  Solidago | 1 | goldenrod | compositae
  Stevia Rebaudiana | 1 | stevia | compositae
  Taraxacum | 2 | dandelion | compositae
  Tussilago Farfara | 1 | coltsfoot | compositae
`;

const OTHERS = `
  Acacia | 3 | acacia; wattle
  Acacia Concinna | 1 | shikakai
  Acer Saccharum | 3 | sugar maple; maple
  Actinidia Chinensis; Actinidia Deliciosa | 3 | kiwi
  Adansonia Digitata | 3 | baobab
  Aesculus Hippocastanum | 3 | horse chestnut
  Agave | 2 | agave
  Albizia Julibrissin | 3 | silk tree
  Alchemilla Vulgaris | 3 | lady's mantle
  Allium Cepa | 1 | onion
  Allium Sativum | 1 | garlic
  Aloe | 5 | aloe | soothing
  Aloe Barbadensis; Aloe Vera | 5 | aloe vera | soothing
  Althaea Officinalis | 3 | marshmallow | soothing
  Amaranthus | 2 | amaranth
  Amorphophallus Konjac | 1 | konjac
  Ananas Sativus; Ananas Comosus | 3 | pineapple
  Angelica | 3 | angelica
  Arctostaphylos Uva-Ursi | 2 | bearberry | brightening
  Aspalathus Linearis | 3 | rooibos | antioxidant
  Astragalus | 2
  Astrocaryum Murumuru | 3 | murumuru
  Bambusa | 3 | bamboo
  Beta Vulgaris | 3 | beet; beetroot
  Betula | 3 | birch
  Bixa Orellana | 1
  Borago Officinalis | 4 | borage; starflower
  Brassica | 1 | mustard
  Brassica Campestris | 3 | rapeseed; canola
  Brassica Napus | 1 | rapeseed
  Brassica Oleracea Acephala | 2 | kale
  Brassica Oleracea Capitata | 2 | cabbage
  Brassica Oleracea Italica | 2 | broccoli
  Butyrospermum Parkii; Vitellaria Paradoxa | 5 | shea; karite
  Caesalpinia Spinosa | 3 | tara
  Calophyllum Inophyllum | 2 | tamanu
  Camelina Sativa | 3 | camelina
  Camellia | 1 | camellia
  Camellia Japonica | 3
  Camellia Oleifera | 3 | | antioxidant
  Camellia Sinensis | 5 | green tea; white tea; black tea; matcha | antioxidant soothing
  Cannabis Sativa | 3 | hemp; cannabis
  Capsicum | 1 | chilli; chili; cayenne | cooling
  Carica Papaya | 3 | papaya
  Centella Asiatica | 4 | centella; cica; gotu kola; tiger grass | soothing
  Ceratonia Siliqua | 3 | carob
  Chenopodium Quinoa | 3 | quinoa
  Cicer Arietinum | 1 | chickpea
  Citrullus Lanatus; Citrullus Vulgaris | 4 | watermelon
  Coccinia Indica | 3 | ivy gourd
  Cocos Nucifera | 4 | coconut
  Coffea | 2 | coffee | antioxidant
  Coffea Arabica | 3 | | antioxidant
  Coix Lacryma-Jobi Ma-Yuen | 2 | Job's tears
  Copernicia Cerifera | 3 | carnauba
  Crambe Abyssinica | 2 | Abyssinian
  Crataegus | 2 | hawthorn
  Crithmum Maritimum | 3 | sea fennel
  Crocus Sativus | 1 | saffron
  Cucumis Melo | 3 | melon
  Cucumis Sativus | 4 | cucumber | soothing
  Cucurbita Pepo | 2 | pumpkin
  Cyamopsis Tetragonoloba | 2 | guar
  Daucus Carota Sativa; Daucus Carota | 3 | carrot | antioxidant
  Dioscorea | 2 | yam
  Diospyros Kaki | 1 | persimmon
  Elaeis Guineensis | 3 | palm
  Epilobium | 2 | willowherb | soothing
  Equisetum Arvense | 2 | horsetail
  Euphorbia Cerifera | 2 | candelilla
  Euphrasia Officinalis | 2 | eyebright
  Euterpe Oleracea | 3 | acai | antioxidant
  Ficus Carica | 2 | fig
  Fragaria | 2 | strawberry
  Garcinia Indica | 1 | kokum
  Garcinia Mangostana | 2 | mangosteen | antioxidant
  Gentiana Lutea | 3 | gentian
  Ginkgo Biloba | 3 | ginkgo | antioxidant
  Glycyrrhiza | 4 | liquorice; licorice | soothing brightening
  Glycyrrhiza Glabra | 4 | | soothing brightening
  Gossypium Herbaceum | 2 | cotton
  Hamamelis Virginiana | 4 | witch hazel
  Hedera Helix | 2 | ivy
  Hibiscus | 3 | hibiscus
  Hibiscus Rosa-Sinensis | 1
  Hibiscus Sabdariffa | 3 | roselle
  Hippophae Rhamnoides | 3 | sea buckthorn | antioxidant
  Houttuynia Cordata | 3 | heartleaf | soothing
  Humulus Lupulus | 2 | hops
  Hylocereus Undatus | 2 | dragon fruit
  Hypericum Perforatum | 2 | St John's wort
  Ilex Paraguariensis | 2 | yerba mate | antioxidant
  Ipomoea Batatas | 2 | sweet potato
  Iris | 3 | iris; orris
  Lawsonia Inermis | 2 | henna
  Lens Esculenta; Lens Culinaris | 3 | lentil
  Lilium | 3 | lily
  Limnanthes Alba | 4 | meadowfoam
  Linum Usitatissimum | 3 | flax; linseed; flaxseed
  Litchi Chinensis | 2 | lychee
  Lonicera | 3 | honeysuckle
  Lupinus | 2 | lupin; lupine
  Lycium Barbarum | 3 | goji | antioxidant
  Lycium Chinense | 3 | goji | antioxidant
  Magnolia | 3 | magnolia | soothing
  Malpighia | 2 | acerola | antioxidant
  Malva Sylvestris | 3 | mallow | soothing
  Mangifera Indica | 4 | mango
  Manihot | 1 | cassava; tapioca
  Maranta Arundinacea | 1 | arrowroot
  Mauritia Flexuosa | 2 | buriti
  Medicago Sativa | 3 | alfalfa
  Melia Azadirachta; Azadirachta Indica | 4 | neem
  Morinda Citrifolia | 2 | noni
  Moringa Oleifera; Moringa Pterygosperma | 4 | moringa | antioxidant
  Morus | 3 | mulberry | brightening
  Musa | 3 | banana
  Nasturtium Officinale | 2 | watercress
  Nelumbo Nucifera | 3 | lotus; sacred lotus | antioxidant
  Nigella Sativa | 2 | black cumin
  Nymphaea | 2 | water lily
  Oenothera Biennis | 3 | evening primrose
  Olea Europaea | 4 | olive | antioxidant
  Opuntia | 3 | prickly pear; cactus
  Opuntia Ficus-Indica | 3
  Orbignya Oleifera | 2 | babassu
  Orchis | 2 | orchid
  Paeonia | 3 | peony
  Panax | 1 | ginseng | antioxidant
  Panax Ginseng | 4 | | antioxidant
  Passiflora | 3 | passion fruit; passionflower; maracuja
  Persea Gratissima; Persea Americana | 4 | avocado
  Phaseolus Radiatus; Vigna Radiata | 1 | mung bean
  Phoenix Dactylifera | 1 | date palm
  Phyllanthus Emblica; Emblica Officinalis | 3 | amla | antioxidant
  Pistacia | 1
  Pistacia Lentiscus | 2 | mastic
  Pisum Sativum | 3 | pea
  Plantago | 2 | plantain
  Plukenetia Volubilis | 2 | sacha inchi
  Polygonum Cuspidatum | 3 | Japanese knotweed | antioxidant
  Polygonum Fagopyrum | 2 | buckwheat
  Populus | 2 | poplar; aspen
  Portulaca Oleracea | 3 | purslane | soothing
  Prunus | 2
  Prunus Armeniaca | 4 | apricot
  Prunus Avium | 1 | cherry
  Prunus Cerasus | 1 | cherry
  Prunus Domestica | 2 | plum
  Prunus Persica | 3 | peach
  Prunus Serrulata | 1 | cherry
  Psidium Guajava | 3 | guava
  Psoralea Corylifolia | 1 | babchi | phototoxic
  Pueraria Lobata | 2 | kudzu
  Punica Granatum | 4 | pomegranate | antioxidant
  Pyrus Communis | 1 | pear
  Pyrus Cydonia | 1 | quince
  Pyrus Malus; Malus Domestica | 4 | apple
  Quercus | 1 | oak
  Raphanus Sativus | 1 | radish
  Rhodiola Rosea | 2 | roseroot
  Ribes Nigrum | 3 | blackcurrant
  Ricinus Communis | 4 | castor
  Rosa Canina | 4 | rosehip; dog rose
  Rosa Rubiginosa; Rosa Eglanteria | 2 | rosehip
  Rubus Chamaemorus | 2 | cloudberry | antioxidant
  Rubus Fruticosus | 2 | blackberry | antioxidant
  Rubus Idaeus | 4 | raspberry | antioxidant
  Ruscus Aculeatus | 1 | butcher's broom
  Saccharum Officinarum | 4 | sugar cane
  Salix | 3 | willow
  Salix Alba | 4 | white willow
  Salvia Hispanica | 3 | chia
  Salvia Miltiorrhiza | 1 | danshen
  Sambucus Nigra | 3 | elder; elderberry; elderflower | antioxidant
  Sapindus | 3 | soapberry; reetha
  Scutellaria Baicalensis | 4 | skullcap | antioxidant soothing
  Serenoa Serrulata | 2 | saw palmetto
  Sesamum Indicum | 3 | sesame
  Simmondsia Chinensis; Buxus Chinensis | 5 | jojoba
  Solanum Lycopersicum | 2 | tomato | antioxidant
  Solanum Melongena | 3 | aubergine; eggplant
  Solanum Tuberosum | 1 | potato
  Spinacia Oleracea | 2 | spinach
  Spiraea Ulmaria; Filipendula Ulmaria | 3 | meadowsweet
  Stellaria Media | 3 | chickweed
  Symphytum Officinale | 3 | comfrey
  Syzygium | 2
  Tamarindus Indica | 3 | tamarind
  Terminalia Ferdinandiana | 3 | Kakadu plum | antioxidant
  Theobroma Cacao | 4 | cocoa; cacao | antioxidant
  Theobroma Grandiflorum | 2 | cupuacu
  Tilia | 2 | linden
  Trifolium Pratense | 2 | clover
  Trigonella Foenum-Graecum | 1 | fenugreek
  Urtica Dioica | 2 | nettle
  Vaccinium Angustifolium | 3 | blueberry | antioxidant
  Vaccinium Corymbosum | 1 | blueberry | antioxidant
  Vaccinium Macrocarpon | 3 | cranberry | antioxidant
  Vaccinium Myrtillus | 3 | bilberry | antioxidant
  Vaccinium Vitis-Idaea | 2 | lingonberry | antioxidant
  Viola | 3 | pansy
  Vitis Vinifera | 5 | grape; grapevine; grapeseed | antioxidant
  Withania Somnifera | 2 | ashwagandha
  Ziziphus Jujuba; Zizyphus Jujuba | 3 | jujube
`;

export const PLAIN_PLANTS = NUTS_AND_CEREALS + DAISY_FAMILY + OTHERS;

export const ALGAE = `
  Algae | 4 | algae; seaweed; microalgae
  Agarum | 1
  Ahnfeltia | 2
  Ahnfeltiopsis | 1
  Alaria Esculenta | 2 | kelp
  Aphanizomenon | 1
  Aphanothece | 1
  Ascophyllum Nodosum | 2
  Asparagopsis Armata | 2
  Betaphycus | 1
  Caulerpa | 2
  Chlamydomonas | 1
  Chlorella | 4 | chlorella
  Chondrus Crispus | 4 | Irish moss
  Cladosiphon Okamuranus | 3
  Codium | 1
  Corallina Officinalis | 3
  Cystoseira | 1
  Dictyopteris | 1
  Dunaliella Salina | 3
  Durvillaea | 1
  Ecklonia | 1
  Enteromorpha | 2
  Eucheuma | 2
  Euglena | 1
  Fucus | 3 | bladderwrack
  Furcellaria Lumbricalis | 2
  Gelidiella Acerosa; Gellidiela Acerosa; Gellidiella Acerosa | 3
  Gelidium | 2
  Gigartina | 1
  Gloiopeltis | 1
  Gracilaria | 1
  Grateloupia | 1
  Haematococcus Pluvialis | 2 | | antioxidant
  Himanthalia | 1
  Hizikia | 1
  Hypnea Musciformis | 3
  Isochrysis | 1
  Jania Rubens | 2
  Kappaphycus Alvarezii | 3
  Laminaria | 4 | kelp
  Lithothamnion; Lithothamnium | 2
  Macrocystis Pyrifera | 2 | kelp
  Nannochloropsis | 2
  Padina Pavonica | 2
  Palmaria Palmata | 2 | dulse
  Parachlorella | 2
  Pelvetia | 1
  Phaeodactylum | 1
  Porphyra | 1 | nori
  Porphyridium | 2
  Rhodophyceae | 1
  Saccharina | 2 | kelp
  Sargassum | 1
  Scenedesmus | 1
  Spirulina; Arthrospira | 3 | spirulina
  Tetraselmis | 1
  Ulva | 1 | sea lettuce
  Undaria Pinnatifida | 3 | wakame
`;

export const FUNGI = `
  Agaricus | 1 | mushroom
  Albatrellus | 1
  Cordyceps | 2
  Fomes | 1
  Fuscoporia Obliqua; Inonotus Obliquus | 2 | chaga
  Ganoderma | 3 | reishi
  Grifola | 1 | maitake
  Lentinus Edodes | 2 | shiitake
  Phellinus | 1
  Polyporus | 1
  Poria Cocos | 2
  Schizophyllum | 1
  Sparassis | 1
  Trametes | 1
  Tremella Fuciformis | 3 | snow mushroom | humectant
  Tricholoma Matsutake | 2 | matsutake
  Tuber Aestivum | 1 | truffle
  Tuber Magnatum | 1 | truffle
  Tuber Melanosporum | 1 | truffle
`;
