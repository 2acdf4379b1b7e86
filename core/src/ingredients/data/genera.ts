/** Genera of the daisy family that have no row in the plant table. */
export const COMPOSITAE_GENERA = `
  Achyrocline Ageratum Ambrosia Anacyclus Antennaria Aster Atractylodes Atractyloides Baccharis
  Blumea Callistephus Carduus Carlina Centipeda Chromolaena Chrysanthellum Cirsium Cnicus Coreopsis
  Cosmos Crepidiastrum Crepis Dahlia Echinops Elephantopus Eremanthus Erigeron Eriocephalus
  Eupatorium Farfugium Gaillardia Gerbera Gnaphalium Grindelia Guizotia Gynura Heterotheca Hieracium
  Hypochaeris Leucanthemum Liatris Ligularia Mikania Onopordum Ormenis Parthenium Petasites Pluchea
  Rhaponticum Rudbeckia Santolina Senecio Smallanthus Sonchus Sphaeranthus Tithonia Tripleurospermum
  Vanillosmopsis Vernonia Wedelia Xanthium Xerochrysum Zinnia
`;

/** Genera that yield essential oils and have no row in the plant table. */
export const AROMATIC_GENERA = `
  Agonis Boronia Calocedrus Cinnamosma Cryptomeria Dipterocarpus Dracocephalum Eremophila Fortunella
  Guaiacum Ledum Levisticum Lindera Ocotea Opoponax Protium Pseudotsuga Sassafras Sciadopitys
  Thujopsis Tsuga
`;

/** Genera known only as plants, which is enough to tell their extracts from gibberish. */
export const OTHER_GENERA = `
  Abelmoschus Abronia Abrus Acanthopanax Achyranthes Acronychia Actaea Adenium Adiantum Aegle Aerva
  Agrimonia Agropyron Ajuga Akebia Aletris Alisma Alkanna Alnus Alstonia Amelanchier Amomum
  Ampelopsis Anastatica Andrographis Anemarrhena Anigozanthos Annona Anogeissus Anthriscus Anthyllis
  Aphloia Aquilegia Arabidopsis Aralia Araucaria Arbutus Areca Argemone Aristotelia Armeria Aronia
  Artocarpus Arundinaria Asarum Asiasarum Asparagus Asperula Astilbe Athyrium Atriplex Averrhoa
  Bacopa Balanites Banksia Baptisia Barringtonia Basella Bassia Bauhinia Begonia Belamcanda
  Benincasa Berberis Bergenia Bletilla Bocoa Boehmeria Boerhavia Bombax Bougainvillea Broussonetia
  Bryonia Buddleja Bulbine Bupleurum Butea Buxus Byrsonima Cajanus Cakile Calanthe Callicarpa
  Callistemon Calluna Calodendrum Campanula Canavalia Canna Capparis Capsella Caragana Carapa
  Cardiospermum Carex Carissa Carpobrotus Caryocar Caryodendron Cassia Catalpa Cecropia Cedrelopsis
  Ceiba Celastrus Celosia Centaurium Cereus Cetraria Chaenomeles Chelidonium Chrysophyllum
  Cimicifuga Cinchona Cissus Cistanche Clematis Clerodendrum Clintonia Clitoria Cnidium Cochlearia
  Codonopsis Cola Coleus Colocasia Combretum Commelina Convallaria Coptis Corchorus Cordyline
  Coriaria Cornus Corydalis Cotinus Croton Curculigo Cuscuta Cyathea Cyclopia Cycnoches Cydonia
  Cymbidium Cynanchum Cynodon Cyperus Cypripedium Cytisus Daemonorops Dalbergia Daphne Davidsonia
  Delphinium Dendrobium Dendropanax Desmodium Dianthus Dictamnus Dillenia Dipsacus Dolichos Dracaena
  Drosera Echium Eichhornia Elaeagnus Eleutherococcus Elsholtzia Embelia Empetrum Enantia
  Engelhardtia Entada Eperua Epimedium Epiphyllum Erica Eriobotrya Eriodictyon Eriophorum Eruca
  Eryngium Erythrina Eschscholtzia Eucommia Eugenia Euryale Eutrema Evodia Fagus Forsythia Fraxinus
  Freesia Fritillaria Fuchsia Fumaria Galanthus Galium Genipa Genista Geum Glaucium Glechoma
  Gleditsia Globularia Grevillea Gymnema Gynostemma Gypsophila Haberlea Harpagophytum Harungana
  Hedyotis Hemerocallis Hemidesmus Hevea Hierochloe Holarrhena Hosta Hovenia Hyacinthus Hydrangea
  Hydrastis Hydrocotyle Impatiens Imperata Indigofera Irvingia Isatis Isodonis Jatropha Justicia
  Kaempferia Kalanchoe Khaya Kigelia Kochia Krameria Lagenaria Lagerstroemia Lamium Lannea Lansium
  Lantana Larix Larrea Lathyrus Lemna Leonurus Lepidium Lespedeza Leucas Leucojum Ligusticum
  Ligustrum Limonium Liriope Lithospermum Lonchocarpus Luffa Lycopodium Lycoris Lysimachia Lythrum
  Machilus Maclura Madhuca Mahonia Marrubium Matthiola Melastoma Melianthus Melilotus Menyanthes
  Mesembryanthemum Mesua Microcitrus Mimosa Mimusops Mirabilis Mitracarpus Momordica Mucuna Murraya
  Myosotis Myrciaria Myrica Myrothamnus Nelumbium Nepeta Nephelium Nicotiana Nyctanthes Oenanthe
  Oenocarpus Oldenlandia Ononis Ophiopogon Orobanche Oroxylum Orthosiphon Oxalis Oxycoccus Pachira
  Pachyrhizus Paliurus Pancratium Pandanus Panicum Papaver Parietaria Parkia Paullinia Pentaclethra
  Perilla Persicaria Petiveria Peumus Pfaffia Phalaenopsis Phellodendron Phlox Phragmites
  Phyllostachis Phyllostachys Physalis Picrorhiza Pimelea Pinellia Piper Pistia Platanus Platonia
  Platycodon Plectranthus Pleiogynium Plumbago Podocarpus Polygala Polygonatum Polypodium Poncirus
  Pongamia Potentilla Poterium Pouteria Primula Protea Prunella Pteris Pterocarpus Ptychopetalum
  Pulsatilla Pygeum Pyracantha Pyrola Quassia Quillaja Rabdosia Rehmannia Reseda Rhamnus Rheum
  Rhizophora Rhododendron Rhus Robinia Rubia Rumex Salicornia Salvadora Sanguisorba Sanicula
  Saponaria Saposhnikovia Sarcocapnos Sasa Saururus Saxifraga Scabiosa Schisandra Schizandra
  Schleichera Scrophularia Sechium Sedum Selaginella Sempervivum Senna Sesbania Setaria Shorea Sida
  Silene Sinapis Siraitia Sisymbrium Smilax Sophora Sorbus Sorghum Spergularia Sphagnum Spirodela
  Spondias Stachys Stephania Sterculia Strelitzia Swertia Symplocos Syringa Tabebuia Tamarix
  Tasmannia Tectona Telopea Tephrosia Teucrium Thaumatococcus Thymelaea Tillandsia Tinospora Torreya
  Trapa Tribulus Trichilia Trichosanthes Trillium Tropaeolum Tulipa Turnera Typha Ulmus Uncaria
  Usnea Vateria Verbascum Verbena Veronica Viburnum Vicia Vinca Virola Viscum Vitex Voandzeia
  Wasabia Wisteria Woodfordia Wrightia Xanthoceras Ximenia Yucca Zantedeschia Zizania Zostera
`;
