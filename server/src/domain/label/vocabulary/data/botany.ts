/** Plants, algae and fungi beyond the catalogue's table. Any genus may take any species. */

export const GENERA = `
Abutilon Achras Aconitum Acrocomia Adenophora Agathosma Ailanthus Alcea Anchusa Anemone Antirrhinum
Arrabidaea Asclepias Attalea Auricularia Bactris Ballota Barleria Bifurcaria Boesenbergia Brasenia
Calamintha Campsis Carpinus Catharanthus Cattleya Cercis Chamaerops Chimaphila Chrysopogon Cibotium
Cladonia Cordia Coriolus Corymbia Costus Crinum Cudrania Dimocarpus Dodonaea Drynaria Durio Ephedra
Eurycoma Frangula Galega Gladiolus Gomphrena Griffonia Guazuma Haematoxylum Haslea Hebanthe
Heliotropium Helleborus Heracleum Hericium Hoodia Hydnocarpus Hymenaea Iberis Isodon Kjellmaniella
Kniphofia Lecythis Lessonia Leuzea Linaria Lobelia Lotus Lunaria Lycopus Mallotus Manilkara
Mastocarpus Maytenus Meconopsis Mespilus Metrosideros Mortierella Mourera Muscari Myrrhis Narthecium
Nereocystis Nerium Nostoc Nuphar Orostachys Parmelia Paulownia Phormium Phyllacantha Phytolacca
Pikea Platycarya Pleurotus Polysiphonia Premna Prosopis Pulmonaria Pyropia Ranunculus Rauwolfia
Reynoutria Rhodymenia Sabal Salacia Salsola Sanguinaria Sarcothalia Sarothamnus Semecarpus Sequoia
Sideritis Spartium Sphacelaria Stemona Strobilanthes Strychnos Stryphnodendron Suaeda Swietenia
Taxus Thalassiosira Tridax Ulex Vanda
`;

export const SPECIES = `
acaulis acetosa acuta aegyptiaca aetheroleum affinis alpestris alpina altissima amarus amboinicus
americanum amurensis anserina apetala arboreum arcticus arenaria argentea armatum asiaticum aurea
aureum autumnale baccata benedictus benthamiana biflora bistorta bonariensis borealis brasiliensis
brevifolia bulbifera caeruleum cajuputi californicum canadense candida capensis caroliniana cembra
chrysantha ciliata cinerea citriodorus coccinea cochinchinensis coerulea coreana coreanum coreanus
coronaria crassifolia crenulata crithmoides cuspidata davurica decumbens deltoides dentata denudata
discolor elatior elegans elliptica ericoides europaeum fasciculata flava floribunda foetida
formosana fragilis fragrantissima fulvellum fusiformis glabrum glandulosa globosa glomerata
grandiflora gratissimum grosvenorii guianensis gummifera heterophylla hirsuta hirta hispida humifusa
humilis hybrid hybridum incana insignis jambos japonicum javanica kaempferi koreanum laciniata
laevigata laevis lanata latifolium littoralis longiflorum lucida luteum macrantha macrocarpa
macrophyllum maculata maritima maritimus meleagris micrantha microphylla militaris minima minuta
mollis mongolica mongolicum montanum moschatus muricata myrtifolia nana nigricans nilotica nitida
nodiflora odoratum odorifera oleraceum ovalifolia palustre papyrifera parviflora patula pedunculata
peltata pentandra perenne peruviana petraea pilosula pinea plicata pratensis procera pseudoginseng
psyllium pulegium pyrifolia quadrangularis quinquefolium quinquenervia radix reptans riparia roseus
rupestris sachalinensis salicifolia sanguineum sapota sarmentosum saxatilis scabra scandens scoparia
senega sibiricum sieboldiana sinica spectabilis squamosa stolonifera stricta suaveolens superba
sylvaticum tamariscina tenuifolium tinctorum tremula triphylla truncata uliginosum umbellata
umbellatum uniflora velutina verna verticillata violacea virginica viscosa wightii
`;

const EVERYDAY = `
Agrimony Alder Alkanet Ambrette Andiroba Annatto Ash Barberry Bayberry Beech Box Butcherbroom
Butterfly Camu Caper Carnation Catnip Celandine Clementine Cohosh Cowslip Cress Currant Dock Elm
Fern Fireweed French Goldenseal Gooseberry Guarana Heather Hip Hips Holly Hollyhock Honeybush
Honeydew Hop Horehound Horseradish Hyacinth Iceland Indian Indigo Kava Kumquat Larch Leek Lichen
Lilac Loofah Loquat Lovage Maca Manuka Millet Mistletoe Monoi Moroccan Mullein Nectarine Okra
Paprika Passionfruit Pennywort Pequi Periwinkle Poppy Pracaxi Rhubarb Rockrose Rowan Sarsaparilla
Snowdrop Soapnut Soapwort Sorrel Speedwell Sugarcane Sumac Tarragon Tulip Turnip Vervain Violet
Wasabi Wheatgerm Wheatgrass
`;

const AYURVEDIC = `
Agaru Akhrot Amalaki Anantmool Ashoka Badam Baheda Bakuchi Bala Besan Bibhitaki Bilva Brahmi Chameli
Chandan Chandana Chironji Dadima Dalchini Daruharidra Devadaru Dhania Durva Elaichi Eranda Gajar
Gandhak Ghrit Ghritkumari Giloy Godhuma Guduchi Guggul Gulab Haldi Harad Haridra Haritaki Jaiphal
Jaitun Japa Jatiphala Kachur Kamal Kapoor Kapur Karanja Karpura Kesar Khadira Kheera Khus Kumari
Kumkuma Kushta Laksha Lavang Lodhra Madhu Mahua Majuphal Mandukaparni Manjistha Masoor Mehendi Methi
Mogra Mulethi Musta Nagarmotha Nagkesar Narikela Nariyal Nilgiri Nimba Nimbu Nirgundi Padmaka Papita
Pippali Pudina Punarnava Raktachandan Santra Sariva Sarson Shankhpushpi Shatavari Sunthi Tagar
Tejpatta Triphala Tulasi Ushira Vacha Vidanga Yashtimadhu
`;

export const PLANT_WORDS = EVERYDAY + AYURVEDIC;
