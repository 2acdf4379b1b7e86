/** Genera of the daisy family that have no row in the plant table. */
export const COMPOSITAE_GENERA = `
  Achyrocline Ageratum Ambrosia Anacyclus Antennaria Aster Asteriscus Atractylodes Atractyloides
  Baccharis Blumea Callistephus Carduus Carlina Centipeda Chromolaena Chrysanthellum Cirsium Cnicus
  Coreopsis Cosmos Crepidiastrum Crepis Dahlia Echinops Elephantopus Eremanthus Erigeron
  Eriocephalus Eupatorium Farfugium Gaillardia Gerbera Gnaphalium Grindelia Guizotia Gymnanthemum
  Gynura Heterotheca Hieracium Hypochaeris Lapsana Leucanthemum Liatris Ligularia Mikania Onopordum
  Ormenis Parthenium Petasites Pluchea Rhaponticum Rudbeckia Santolina Senecio Smallanthus Sonchus
  Sphaeranthus Tithonia Tripleurospermum Vanillosmopsis Vernonia Wedelia Xanthium Xerochrysum Zinnia
`;

/** Genera that yield essential oils and have no row in the plant table. */
export const AROMATIC_GENERA = `
  Agonis Amomum Asarum Boronia Calamintha Calocedrus Cinnamosma Convallaria Cryptomeria Dalbergia
  Dipterocarpus Dracocephalum Elsholtzia Eremophila Fokienia Fortunella Freesia Guaiacum Hyacinthus
  Lantana Ledum Levisticum Lindera Microcitrus Micromeria Murraya Nepeta Ocotea Opoponax Pandanus
  Piper Plectranthus Poncirus Protium Pseudotsuga Reseda Sassafras Sciadopitys Spartium Syringa
  Tasmannia Thujopsis Tsuga
`;

/** Genera of algae that have no row in the plant table. */
export const ALGA_GENERA = `
  Bifurcaria Botryococcus Capsosiphon Chaetoceros Coelastrella Coenochloris Cylindrotheca Emiliania
  Gracilariopsis Halidrys Ishige Nemacystus Pavlova Phymatolithon Pikea Polysiphonia Pyropia
  Rhodymenia Skeletonema Thalassiosira
`;

/** Genera known only as plants, which is enough to tell their extracts from gibberish. */
export const OTHER_GENERA = `
  Abelmoschus Abronia Abrus Acanthopanax Achyranthes Acronychia Actaea Adenium Adiantum Aegle Aerva
  Agrimonia Agropyron Ajuga Akebia Aletris Alisma Alkanna Alnus Alstonia Amelanchier Ampelopsis
  Anadenanthera Anastatica Andrographis Anemarrhena Anigozanthos Annona Anogeissus Anthriscus
  Anthyllis Aphloia Aquilegia Arabidopsis Aralia Araucaria Arbutus Areca Argemone Aristotelia
  Armeria Aronia Artocarpus Arundinaria Asiasarum Asparagus Asperula Astilbe Athyrium Atriplex
  Averrhoa Bacopa Balanites Banksia Baptisia Barringtonia Basella Bassia Bauhinia Begonia Belamcanda
  Benincasa Berberis Bergenia Bletilla Bocoa Boehmeria Boerhavia Bombax Bougainvillea Broussonetia
  Bryonia Buddleja Buglossoides Bulbine Bupleurum Butea Buxus Byrsonima Cajanus Cakile Calanthe
  Callicarpa Callistemon Calluna Calodendrum Campanula Canavalia Canna Capparis Capsella Caragana
  Carapa Cardiospermum Carex Carissa Carpobrotus Caryocar Caryodendron Cassia Catalpa Cecropia
  Cedrelopsis Ceiba Celastrus Celosia Centaurium Cereus Cetraria Chaenomeles Chelidonium
  Chrysophyllum Cimicifuga Cinchona Cissus Cistanche Clematis Clerodendrum Clintonia Clitoria
  Cnidium Cochlearia Codonopsis Cola Coleus Colocasia Combretum Commelina Coptis Corchorus Cordyline
  Coriaria Cornus Corydalis Cotinus Croton Curculigo Cuscuta Cyathea Cyclopia Cycnoches Cydonia
  Cymbidium Cynanchum Cynodon Cyperus Cypripedium Cytisus Daemonorops Daphne Davidsonia Delphinium
  Dendrobium Dendropanax Desmodium Dianthus Dictamnus Dillenia Dipsacus Dolichos Dracaena Drosera
  Echium Eichhornia Elaeagnus Eleutherococcus Embelia Empetrum Enantia Engelhardtia Entada Eperua
  Epimedium Epiphyllum Eragrostis Erica Eriobotrya Eriodictyon Eriophorum Eruca Eryngium Erythrina
  Eschscholtzia Eucommia Eugenia Euryale Eutrema Evodia Fagus Forsythia Frangula Fraxinus
  Fritillaria Fuchsia Fumaria Galanthus Galium Genipa Genista Geum Glaucium Glechoma Gleditsia
  Globularia Grevillea Gymnema Gynostemma Gypsophila Haberlea Harpagophytum Harungana Hedyotis
  Hemerocallis Hemidesmus Hevea Hierochloe Holarrhena Hosta Hovenia Hydrangea Hydrastis Hydrocotyle
  Impatiens Imperata Indigofera Irvingia Isatis Isodonis Jatropha Justicia Kaempferia Kalanchoe
  Khaya Kigelia Kochia Krameria Lagenaria Lagerstroemia Lamium Lannea Lansium Larix Larrea Lathyrus
  Ledebouriella Lemna Leonurus Lepidium Lespedeza Leucas Leucojum Ligusticum Ligustrum Limonium
  Liriope Lithospermum Lonchocarpus Luffa Lycopodium Lycoris Lysimachia Lythrum Machilus Maclura
  Madhuca Mahonia Marrubium Marsdenia Matthiola Melastoma Melianthus Melilotus Menyanthes
  Mesembryanthemum Mesua Mimosa Mimusops Mirabilis Mitracarpus Momordica Mucuna Myosotis Myrciaria
  Myrica Myrothamnus Nelumbium Nephelium Nicotiana Nuphar Nyctanthes Oenanthe Oenocarpus Oldenlandia
  Ononis Ophiopogon Orobanche Oroxylum Orthosiphon Oxalis Oxycoccus Pachira Pachyrhizus Paliurus
  Pancratium Panicum Papaver Parietaria Parkia Paullinia Pentaclethra Perilla Persicaria Petiveria
  Peumus Pfaffia Phalaenopsis Phellodendron Phlox Phormium Phragmites Phyllostachis Phyllostachys
  Physalis Picrorhiza Pimelea Pinellia Pistia Platanus Platonia Platycodon Pleiogynium Plumbago
  Podocarpus Polygala Polygonatum Polypodium Pongamia Potentilla Poterium Pouteria Primula Protea
  Prunella Pteris Pterocarpus Ptychopetalum Pulsatilla Pygeum Pyracantha Pyrola Quassia Quillaja
  Rabdosia Rehmannia Rhamnus Rheum Rhizophora Rhododendron Rhus Robinia Rubia Rumex Salicornia
  Salvadora Sanguisorba Sanicula Saponaria Saposhnikovia Sarcocapnos Sasa Saururus Saxifraga
  Scabiosa Schisandra Schizandra Schleichera Scrophularia Sechium Sedum Selaginella Sempervivum
  Senna Sesbania Setaria Shorea Sida Silene Sinapis Siraitia Sisymbrium Smilax Sophora Sorbus
  Sorghum Spergularia Sphagnum Spirodela Spondias Stachys Stephania Sterculia Strelitzia Suaeda
  Swertia Symplocos Tabebuia Tamarix Taraktogenos Tectona Telopea Tephrosia Teucrium Thaumatococcus
  Thymelaea Tillandsia Tinospora Torilis Torreya Trapa Tribulus Trichilia Trichosanthes Trillium
  Tropaeolum Tulipa Turnera Typha Ulex Ulmus Uncaria Usnea Vateria Verbascum Verbena Veronica
  Viburnum Vicia Vinca Virola Viscum Vitex Voandzeia Wasabia Wisteria Woodfordia Wrightia
  Xanthoceras Ximenia Yucca Zantedeschia Zizania Zostera
`;
