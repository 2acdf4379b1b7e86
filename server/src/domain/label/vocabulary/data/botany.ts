/** Plants, algae and fungi beyond the catalogue's table. Any genus may take any species. */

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
