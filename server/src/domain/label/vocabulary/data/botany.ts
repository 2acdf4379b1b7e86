/** Plants, algae and fungi beyond the catalogue's table. Any genus may take any species. */

export const BINOMIALS = `
Abelmoschus Esculentus; Abies Sibirica; Abrus Precatorius; Acacia Catechu; Acacia Concinna; Acacia Decurrens; Acacia Farnesiana
Acanthopanax Senticosus; Achyranthes Aspera; Achyranthes Bidentata; Acorus Calamus; Adhatoda Vasica; Adiantum Capillus Veneris
Aegle Marmelos; Agastache Mexicana; Agrimonia Eupatoria; Ajuga Turkestanica; Akebia Quinata; Alaria Esculenta; Albizia Lebbeck
Alchemilla Vulgaris; Alisma Orientale; Alkanna Tinctoria; Allium Cepa; Allium Sativum; Alpinia Galanga; Amomum Subulatum
Amorphophallus Konjac; Anacyclus Pyrethrum; Anastatica Hierochuntica; Andrographis Paniculata; Anemarrhena Asphodeloides
Anethum Graveolens; Angelica Acutiloba; Angelica Dahurica; Angelica Gigas; Angelica Keiskei; Anigozanthos Flavidus
Annona Cherimola; Anogeissus Leiocarpus; Anthyllis Vulneraria; Aphanizomenon Flos-Aquae; Aquilaria Agallocha; Arctium Majus
Areca Catechu; Aronia Melanocarpa; Artemisia Absinthium; Artemisia Capillaris; Artemisia Umbelliformis; Artocarpus Heterophyllus
Asarum Sieboldii; Asparagopsis Armata; Asparagus Racemosus; Astrocaryum Tucuma; Atractylodes Macrocephala; Averrhoa Carambola
Backhousia Citriodora; Bacopa Monnieri; Balanites Roxburghii; Bambusa Arundinacea; Barosma Betulina; Bauhinia Variegata
Benincasa Cerifera; Berberis Aristata; Bergenia Ligulata; Betula Pendula; Betula Platyphylla Japonica; Bidens Pilosa
Bidens Tripartita; Bletilla Striata; Boerhavia Diffusa; Bombax Malabaricum; Brassica Juncea; Broussonetia Kazinoki
Buddleja Davidii; Bulnesia Sarmientoi; Bupleurum Falcatum; Bursera Graveolens; Butea Monosperma; Caesalpinia Sappan
Calluna Vulgaris; Calotropis Gigantea; Canarium Luzonicum; Capparis Spinosa; Capsella Bursa-Pastoris; Carapa Guaianensis
Cardiospermum Halicacabum; Carum Carvi; Carum Petroselinum; Caryocar Brasiliense; Cassia Alata; Cassia Auriculata; Cassia Tora
Castanea Crenata; Caulerpa Lentillifera; Cedrus Deodara; Celastrus Paniculatus; Celosia Cristata; Cereus Grandiflorus
Cetraria Islandica; Chaenomeles Sinensis; Chamaecyparis Obtusa; Chelidonium Majus; Chrysanthellum Indicum; Cicer Arietinum
Cinchona Succirubra; Cinnamomum Tamala; Cistus Incanus; Citrullus Colocynthis; Citrus Depressa; Citrus Hystrix; Citrus Tachibana
Cladosiphon Okamuranus; Clematis Vitalba; Clitoria Ternatea; Cnidium Officinale; Coccinia Indica; Cochlearia Armoracia
Codium Tomentosum; Codonopsis Lanceolata; Coix Lacryma-Jobi Ma-Yuen; Cola Acuminata; Coleus Forskohlii; Combretum Micranthum
Commiphora Mukul; Convallaria Majalis; Convolvulus Pluricaulis; Copaifera Officinalis; Coptis Japonica; Cordyceps Sinensis
Cornus Officinalis; Coscinium Fenestratum; Crataegus Monogyna; Cryptomeria Japonica; Cuminum Cyminum; Curculigo Orchioides
Curcuma Aromatica; Curcuma Zedoaria; Cuscuta Reflexa; Cyathea Medullaris; Cydonia Oblonga; Cynanchum Atratum; Cynodon Dactylon
Cyperus Esculentus; Cyperus Rotundus; Datura Metel; Davidsonia Pruriens; Delesseria Sanguinea; Dendrobium Nobile
Dendropanax Morbiferus; Dianthus Caryophyllus; Dictamnus Dasycarpus; Dictyopteris Membranacea; Dioscorea Japonica; Diospyros Kaki
Dipteryx Odorata; Dolichos Biflorus; Drosera Ramentacea; Dryopteris Filix-Mas; Durvillaea Antarctica; Echium Plantagineum
Ecklonia Cava; Eclipta Alba; Eclipta Prostrata; Eisenia Arborea; Embelia Ribes; Enantia Chlorantha; Enteromorpha Compressa
Eperua Falcata; Epilobium Fleischeri; Epimedium Sagittatum; Eriobotrya Japonica; Eruca Sativa; Eryngium Maritimum
Eschscholzia Californica; Eucommia Ulmoides; Euphrasia Officinalis; Evodia Rutaecarpa; Fagus Sylvatica; Ferula Galbaniflua
Ficus Benghalensis; Ficus Racemosa; Ficus Religiosa; Filipendula Ulmaria; Fomes Officinalis; Forsythia Suspensa; Fraxinus Excelsior
Fumaria Officinalis; Furcellaria Lumbricalis; Galium Aparine; Garcinia Indica; Gardenia Taitensis; Gastrodia Elata
Gelidium Cartilagineum; Gellidiela Acerosa; Gevuina Avellana; Gigartina Stellata; Glechoma Hederacea; Gleditsia Australis
Gmelina Arborea; Gnaphalium Leontopodium; Grifola Frondosa; Gymnema Sylvestre; Gynostemma Pentaphyllum; Gypsophila Paniculata
Haberlea Rhodopensis; Harpagophytum Procumbens; Harungana Madagascariensis; Hedychium Spicatum; Hemerocallis Fulva
Hemidesmus Indicus; Hibiscus Rosa-Sinensis; Hierochloe Odorata; Himanthalia Elongata; Hizikia Fusiforme; Holarrhena Antidysenterica
Hovenia Dulcis; Hydrangea Macrophylla; Hydrastis Canadensis; Hylocereus Undatus; Hypnea Musciformis; Hyssopus Officinalis
Impatiens Balsamina; Imperata Cylindrica; Indigofera Tinctoria; Inula Helenium; Ipomoea Batatas; Isatis Tinctoria; Jania Rubens
Juniperus Oxycedrus; Kaempferia Galanga; Kalanchoe Pinnata; Kappaphycus Alvarezii; Khaya Senegalensis; Kigelia Africana
Krameria Triandra; Kunzea Pomifera; Lactuca Scariola Sativa; Lagenaria Siceraria; Lagerstroemia Indica; Lamium Album; Lansium Domesticum
Lantana Camara; Lapsana Communis; Larix Sibirica; Larrea Divaricata; Lawsonia Inermis; Ledum Groenlandicum; Leonurus Sibiricus
Lepidium Meyenii; Lepidium Sativum; Leptadenia Reticulata; Lespedeza Capitata; Leucojum Aestivum; Levisticum Officinale
Ligusticum Chuanxiong; Ligustrum Lucidum; Lilium Tigrinum; Limonium Gerberi; Lindera Strychnifolia; Lippia Citriodora
Liquidambar Orientalis; Liriope Platyphylla; Lithothamnion Calcareum; Lonicera Caprifolium; Luffa Cylindrica; Lythrum Salicaria
Madhuca Longifolia; Magnolia Kobus; Mahonia Aquifolium; Manihot Esculenta; Maranta Arundinacea; Marrubium Vulgare
Melilotus Officinalis; Menyanthes Trifoliata; Mesua Ferrea; Michelia Champaca; Mimosa Pudica; Mimosa Tenuiflora; Mimusops Elengi
Mirabilis Jalapa; Mitracarpus Scaber; Momordica Charantia; Monarda Didyma; Morinda Citrifolia; Mucuna Pruriens; Murraya Koenigii
Myrciaria Dubia; Myrica Cerifera; Myrothamnus Flabellifolia; Nannochloropsis Oculata; Narcissus Tazetta; Nardostachys Jatamansi
Nasturtium Officinale; Nepeta Cataria; Nephelium Lappaceum; Nyctanthes Arbor-Tristis; Nymphaea Caerulea; Oenocarpus Bataua
Oldenlandia Diffusa; Ononis Spinosa; Onopordum Acanthium; Ophiopogon Japonicus; Orchis Mascula; Oroxylum Indicum; Orthosiphon Stamineus
Osmanthus Fragrans; Pachyrhizus Erosus; Padina Pavonica; Pancratium Maritimum; Pandanus Odoratissimus; Panicum Miliaceum; Papaver Rhoeas
Pelvetia Canaliculata; Pentaclethra Macroloba; Persicaria Hydropiper; Petasites Japonicus; Peucedanum Graveolens; Peumus Boldus
Pfaffia Paniculata; Phaeodactylum Tricornutum; Phalaenopsis Amabilis; Phaseolus Angularis; Phellinus Linteus; Phellodendron Amurense
Phoenix Dactylifera; Phragmites Communis; Phyllostachys Bambusoides; Physalis Angulata; Picea Abies; Picrorhiza Kurroa; Pimenta Acris
Pinus Densiflora; Pinus Koraiensis; Pinus Sibirica; Piper Betle; Piper Longum; Piper Methysticum; Pistacia Lentiscus; Plantago Asiatica
Platycodon Grandiflorus; Plectranthus Barbatus; Plumbago Zeylanica; Plumeria Rubra; Polygala Tenuifolia; Polygonatum Officinale
Polygonum Multiflorum; Polymnia Sonchifolia; Polypodium Leucotomos; Poncirus Trifoliata; Pongamia Glabra; Populus Tremuloides
Poria Cocos; Porphyridium Cruentum; Potentilla Erecta; Poterium Officinale; Primula Veris; Prinsepia Utilis; Prunella Vulgaris
Prunus Yedoensis; Psoralea Corylifolia; Pterocarpus Marsupium; Pterocarpus Santalinus; Ptychopetalum Olacoides; Pueraria Mirifica
Pulsatilla Koreana; Pyracantha Fortuneana; Quassia Amara; Quercus Infectoria; Quercus Robur; Quillaja Saponaria; Rehmannia Glutinosa
Rheum Palmatum; Rhododendron Ferrugineum; Rhodomyrtus Tomentosa; Rhus Semialata; Rhus Succedanea; Robinia Pseudoacacia
Rosa Roxburghii; Rubia Cordifolia; Rubus Chamaemorus; Rumex Occidentalis; Ruta Graveolens; Salicornia Herbacea; Salvadora Persica
Salvia Miltiorrhiza; Sanguisorba Officinalis; Sapindus Mukorossi; Sapindus Trifoliatus; Saponaria Officinalis; Saposhnikovia Divaricata
Saraca Indica; Sargassum Muticum; Sasa Quelpaertensis; Satureja Hortensis; Saururus Chinensis; Saussurea Involucrata; Saussurea Lappa
Saxifraga Sarmentosa; Schinus Terebinthifolia; Schinziophyton Rautanenii; Schizonepeta Tenuifolia; Schizophyllum Commune
Scrophularia Nodosa; Secale Cereale; Sechium Edule; Sedum Purpureum; Selaginella Lepidophylla; Sempervivum Tectorum; Serenoa Serrulata
Shorea Robusta; Sigesbeckia Orientalis; Smilax Aristolochiifolia; Solanum Melongena; Solanum Xanthocarpum; Solidago Virgaurea
Sorbus Aucuparia; Sorghum Bicolor; Sparassis Crispa; Sphaeranthus Indicus; Sphagnum Magellanicum; Spinacia Oleracea; Spondias Mombin
Stellaria Media; Stephania Tetrandra; Sterculia Urens; Stevia Rebaudiana; Swertia Chirata; Symplocos Racemosa; Syringa Vulgaris
Syzygium Cumini; Syzygium Luehmannii; Tabebuia Impetiginosa; Tagetes Erecta; Tamarix Chinensis; Tasmannia Lanceolata; Tephrosia Purpurea
Terminalia Arjuna; Terminalia Bellerica; Terminalia Chebula; Tetraselmis Suecica; Thuja Orientalis; Thymus Serpyllum; Tinospora Cordifolia
Torreya Nucifera; Trachyspermum Ammi; Trapa Natans; Tribulus Terrestris; Trichilia Emetica; Trichosanthes Kirilowii; Tropaeolum Majus
Tuber Magnatum; Tulipa Gesneriana; Turnera Diffusa; Tussilago Farfara; Ulmus Davidiana; Uncaria Tomentosa; Usnea Barbata; Vaccinium Vitis-Idaea
Valeriana Wallichii; Verbascum Thapsus; Veronica Officinalis; Viburnum Opulus; Vicia Faba; Vigna Aconitifolia; Vinca Minor; Viola Mandshurica
Viscum Album; Vitex Agnus-Castus; Vitex Negundo; Voandzeia Subterranea; Wasabia Japonica; Woodfordia Fruticosa; Wrightia Tinctoria
Ximenia Americana; Yucca Schidigera; Zanthoxylum Piperitum; Zingiber Zerumbet; Ziziphus Spina-Christi; Zostera Marina
`;

export const GENERA = `
Abutilon Acer Achras Aconitum Acrocomia Actaea Adenium Adenophora Aframomum Agaricus Agathosma Ageratum Agropyron Ahnfeltia Ahnfeltiopsis Ailanthus Albatrellus
Alcea Alnus Aloysia Alstonia Amelanchier Ammi Ampelopsis Amygdalus Anchusa Anemone Anthriscus Antirrhinum Aphloia Aralia Araucaria Arbutus Argemone Aristotelia
Armeria Armoracia Arrabidaea Asclepias Asiasarum Asperula Aster Atriplex Attalea Auricularia Baccharis Bactris Ballota Banksia Baptisia Barleria Basella Begonia
Belamcanda Bellis Bifurcaria Boesenbergia Boronia Bougainvillea Brasenia Bryonia Bulbine Buxus Cakile Calamintha Calanthe Callicarpa Callitris Calodendrum
Campanula Campsis Canavalia Canna Carex Carlina Carpinus Carpobrotus Carya Caryodendron Catharanthus Cattleya Cecropia Cedrelopsis Ceiba Centaurium Centipeda
Cercis Chamaerops Chimaphila Chlamydomonas Chrysopogon Cibotium Cirsium Cissus Cistanche Cladonia Clerodendrum Clintonia Cnicus Colocasia Commelina Corchorus Cordia
Coreopsis Coriolus Corydalis Corymbia Cosmos Costus Crambe Crinum Croton Cudrania Cyclopia Cymbidium Cystoseira Cytisus Daemonorops Dahlia Dalbergia Daphne Delphinium
Desmodium Dimocarpus Dipsacus Dodonaea Dracaena Dracocephalum Drynaria Durio Echinops Elaeagnus Empetrum Ephedra Epiphyllum Eremophila Erica Erigeron Eriodictyon
Erythraea Erythrina Eucheuma Euglena Eupatorium Euryale Eurycoma Fagopyrum Fortunella Frangula Freesia Fritillaria Fuchsia Fusanus Galanthus Galega Genipa Genista Geum
Gladiolus Globularia Gomphrena Gracilaria Grevillea Griffonia Grindelia Guaiacum Guazuma Haematoxylum Haslea Hebanthe Heliotropium Helleborus Heracleum Hericium
Heterotheca Hevea Hieracium Hoodia Hosta Hyacinthus Hydnocarpus Hydrocotyle Hymenaea Iberis Irvingia Isochrysis Isodon Jatropha Justicia Kjellmaniella Kniphofia
Kochia Lathyrus Lecythis Lemna Lessonia Leucas Leuzea Liatris Ligularia Linaria Lobelia Lotus Lunaria Lycopodium Lycopus Lycoris Lysimachia Maclura Majorana
Mallotus Manilkara Mastocarpus Maytenus Meconopsis Mesembryanthemum Mespilus Metrosideros Mortierella Mourera Muscari Myosotis Myrocarpus Myrrhis Narthecium Nereocystis
Nerium Nicotiana Nostoc Nuphar Oenanthe Ormenis Orobanche Orostachys Oxalis Oxycoccus Parietaria Parmelia Parthenium Paulownia Petiveria Phlox Phormium Phyllacantha
Phytolacca Pikea Pinellia Pistia Platanus Platycarya Pleurotus Pluchea Podocarpus Polianthes Polyporus Polysiphonia Pouteria Premna Prosopis Protea Protium Pseudotsuga
Pulmonaria Pygeum Pyrola Pyropia Ranunculus Rauwolfia Ravensara Reseda Reynoutria Rhamnus Rhaponticum Rhizophora Rhodymenia Sabal Saccharina Salacia Salsola Sanguinaria
Santolina Sarcothalia Sarothamnus Sassafras Scabiosa Scenedesmus Schleichera Semecarpus Senecio Senna Sequoia Sesbania Sida Sideritis Silene Sinapis Siraitia Sisymbrium
Sonchus Spartium Spergularia Sphacelaria Spiraea Stachys Stemona Strelitzia Strobilanthes Strychnos Stryphnodendron Suaeda Swietenia Taxus Tectona Telopea Teucrium
Thalassiosira Thaumatococcus Thujopsis Tillandsia Trametes Tricholoma Tridax Trillium Tsuga Typha Ulex Vanda Vateria Vernonia Virola Vitellaria Wedelia Wisteria Xanthium
Zanthoxylum Zinnia Zizania Zizyphus
`;

export const SPECIES = `
abrotanum abyssinica acaulis acetosa acuta acutifolia aegyptiaca aetheroleum affinis alatum albiflora albus alpestris alpina alpinum altissima amarus amboinicus americanum
amurensis angustifolium annua anserina apetala aquatica arabica arborescens arboreum arcticus arenaria argentea argyi armatum aromaticum arvense arvensis asiaticum
atlantica aurea aureum australasica autumnale aviculare azedarach baccata balsamea balsamifera barbata benedictus benthamiana bicolor biflora biondii bistorta bonariensis
borealis brasiliensis brevifolia bulbifera bungeanum caeruleum cajuputi californicum campestris canadense candida capensis caroliniana caudatus cembra cerasus chilensis
chinense chrysantha ciliata cinerea citrata citriodorus clementina coccinea cochinchinensis coerulea commune concinna cordata coreana coreanum coreanus coronaria coronarium
crassifolia crenulata crispum crispus crithmoides cuneata cuspidata davurica dealbata decumbens deltoides dentata denudata digitata dioica discolor domestica dracunculus
edulis elatior elegans elliptica ericoides esculentum europaeum excelsa falcata fasciculata ferox filipendula flava flexuosa floribunda florida foetida formosana fragilis
fragrantissima frutescens fruticosus fulvellum fusiformis gallica germanica gigantea glabrum glandulosa glauca globosa glomerata gracilis gramineus grandiflora grandiflorum
gratissimum grosvenorii guianensis gummifera heterophylla hirsuta hirta hispida humifusa humilis hybrid hybrida hybridum ilex incana incarnata indicum inflata insignis
integrifolia intermedia italica jambos japonicum javanica kaempferi koreanum laciniata laevigata laevis lanata lancea latifolium laurifolia lechleri leucadendron linearis
littoralis longiflorum lucida lunatus lutea luteum macrantha macrocarpa macrophyllum maculata major mariana maritima maritimus maxima meleagris micrantha microphylla militaris
minima minuta mollis moluccana mongolica mongolicum monnieri monspeliensis montanum morifolium moschatus mugo multiflora muricata myrtifolia nana napus nigricans nilotica nitida
nodiflora nucifera obovata obtusifolia odoratum odorifera oleifera oleraceum opposita ovalifolia ovata oxyacantha pallens pallida palmata palustre palustris papyrifera paradisiaca
parviflora patula pedunculata peltata pentandra perenne perennis peruviana petersonii petraea pilosula pinea pinnatifida planifolia platyphyllos plicata poeticus polymorpha pratense
pratensis procera pseudoginseng psyllium pubescens pulegium pumila purpurea pyrifolia quadrangularis quinquefolium quinquenervia radiata radix repens reptans rigida riparia rosea roseus
rotundifolia rubra rubrum rugosa rupestris sachalinensis salicifolia sanguineum sapota sarmentosum saxatilis scabra scandens scoparia sempervirens senega sericea serotina serrata
sibiricum sieboldiana sinica somniferum speciosa spectabilis spicata spinosum squamosa stoechas stolonifera stricta suaveolens suber superba sylvaticum sylvestris syriacus tamariscina
tenuifolium tetragonoloba thunbergiana thunbergii tinctorum tremula tricolor triloba triphylla truncata tuberosa uliginosum umbellata umbellatum uniflora utilissima velutina verna
verticillata verum villosa violacea virginiana virginica viridis viscosa vulgaris wightii yezoensis zygis
`;

const EVERYDAY = `
Acai Acerola Agrimony Alder Alfalfa Algae Alkanet Allspice Amaranth Ambrette Andiroba Anise Annatto Arrowroot Artichoke Ash Aspen Babassu Balm Balsam Bamboo Banana Baobab
Barberry Barley Basil Bay Bayberry Bearberry Beech Beet Beetroot Benzoin Bilberry Birch Blackberry Blackcurrant Bladderwrack Blueberry Borage Box Brazil Broccoli Broom Buchu
Buckthorn Buckwheat Burdock Buriti Butcherbroom Butterfly Cabbage Cactus Cajeput Camu Canola Caper Caraway Cardamom Carnation Carob Cashew Cassava Catnip Cayenne Cedar Cedarwood
Celandine Celery Chaga Chamomile Cherry Chestnut Chia Chickpea Chickweed Chicory Chilli Chinese Cica Clary Clementine Cloudberry Clove Clover Cohosh Coltsfoot Comfrey Coneflower
Copaiba Coriander Cornflower Cotton Cowslip Cranberry Cress Cumin Cupuacu Currant Cypress Daffodil Daisy Damask Dandelion Date Dill Dock Dragon Dulse Edelweiss Eggplant Elder
Elderberry Elderflower Elemi Elm English Everlasting Eyebright Fennel Fenugreek Fern Feverfew Fig Fir Fireweed Flax Flaxseed Frangipani French Galbanum Garlic Gentian Goji Goldenrod
Goldenseal Gooseberry Gotu Gourd Grapeseed Grass Guarana Guava Hawthorn Hazelnut Heather Hemp Henna Hip Hips Holly Hollyhock Holy Honeybush Honeydew Honeysuckle Hop Hops Horehound
Horseradish Horsetail Hyacinth Hyssop Iceland Immortelle Indian Indigo Irish Ivy Japanese Jujube Juniper Kakadu Kale Kava Kelp Kiwi Knotweed Kola Kudzu Kukui Kumquat Labdanum
Larch Laurel Lavandin Leek Lentil Lettuce Lichen Lilac Lily Linden Lingonberry Linseed Liquorice Loofah Loquat Lovage Lupin Lupine Lychee Maca Maize Mallow Malt Mangosteen
Manuka Maple Maracuja Marigold Marjoram Marshmallow Marula Mastic Mate Meadowsweet Melon Millet Mint Mistletoe Mongongo Monoi Moroccan Moss Mountain Mugwort Mulberry Mullein Mung
Mushroom Mustard Myrrh Myrtle Nectarine Neroli Nettle Niaouli Noni Nutmeg Oak Oatmeal Okra Olibanum Onion Orchid Oregano Orris Palmarosa Palmetto Pansy Paprika Parsley Passion
Passionflower Passionfruit Pea Peach Pear Pecan Pennywort Peony Pepper Pequi Periwinkle Persimmon Petitgrain Pine Pistachio Plantain Plum Pomelo Poplar Poppy Potato Pracaxi Prickly
Pumpkin Purslane Quince Quinoa Radish Reishi Rhubarb Rockrose Rooibos Rosehip Rosewood Rowan Rye Sacha Inchi Saffron Sarsaparilla Savory Saw Seaweed Shiitake Skullcap Snowdrop
Soapberry Soapnut Soapwort Sorrel Soya Spearmint Speedwell Spikenard Spinach Spruce Star Sugarcane Sumac Tamanu Tamarind Tangerine Tansy Tapioca Tarragon Thistle Tiare Tonka Tree
Truffle Tuberose Tulip Turnip Valerian Vervain Vetiver Violet Wakame Walnut Wasabi Watercress Wheatgerm Wheatgrass Willowherb Wintergreen Wormwood Wort Yam Yarrow Yerba Yuzu
`;

const AYURVEDIC = `
Agaru Akhrot Amalaki Amla Anantmool Ashoka Ashwagandha Badam Baheda Bakuchi Bala Besan Bhringraj Bibhitaki Bilva Brahmi Chameli Chandan Chandana Chironji Dadima Dalchini
Daruharidra Devadaru Dhania Durva Elaichi Eranda Gajar Gandhak Ghrit Ghritkumari Giloy Godhuma Guduchi Guggul Gulab Haldi Harad Haridra Haritaki Jaiphal Jaitun Japa Jatiphala
Kachur Kamal Kapoor Kapur Karanja Karpura Kesar Khadira Kheera Khus Kokum Kumari Kumkuma Kushta Laksha Lavang Lodhra Madhu Mahua Majuphal Mandukaparni Manjistha Masoor Mehendi Methi
Mogra Mulethi Musta Nagarmotha Nagkesar Narikela Nariyal Neem Nilgiri Nimba Nimbu Nirgundi Padmaka Papita Pippali Pudina Punarnava Raktachandan Reetha Santra Sariva Sarson Shankhpushpi
Shatavari Shikakai Sunthi Tagar Tejpatta Triphala Tulasi Tulsi Ushira Vacha Vidanga Yashtimadhu
`;

export const PLANT_WORDS = EVERYDAY + AYURVEDIC;
