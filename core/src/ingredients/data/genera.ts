/** Genera of the daisy family that have no row in the plant table. */
export const COMPOSITAE_GENERA = `
  Achyrocline Ageratum Ambrosia Anacyclus Antennaria Aster Atractylodes Baccharis Blumea Carduus
  Carlina Centipeda Chrysanthellum Cirsium Cnicus Coreopsis Cosmos Dahlia Erigeron Eriocephalus
  Eupatorium Gerbera Gnaphalium Grindelia Gynura Hieracium Mikania Onopordum Ormenis Parthenium
  Petasites Pluchea Rhaponticum Santolina Senecio Sonchus Sphaeranthus Vanillosmopsis Vernonia
  Wedelia Xanthium
`;

/** Genera known only as plants, which is enough to tell their extracts from gibberish. */
export const OTHER_GENERA = `
  Abelmoschus Abrus Acanthopanax Achyranthes Acronychia Adenium Adiantum Aegle Agrimonia Agropyron
  Ajuga Akebia Alisma Alkanna Alnus Amomum Ampelopsis Anastatica Andrographis Anemarrhena
  Anigozanthos Annona Anogeissus Anthyllis Aphloia Arabidopsis Aralia Araucaria Arbutus Areca
  Argemone Aristotelia Armeria Aronia Artocarpus Asarum Asiasarum Asparagus Asperula Athyrium
  Averrhoa Bacopa Balanites Banksia Baptisia Bassia Bauhinia Belamcanda Benincasa Berberis Bergenia
  Bletilla Boerhavia Bombax Broussonetia Buddleja Bulbine Bupleurum Butea Buxus Cakile Calanthe
  Callicarpa Calluna Calodendrum Capparis Capsella Carapa Cardiospermum Caryocar Caryodendron Cassia
  Cecropia Celastrus Celosia Centaurium Cereus Chaenomeles Chelidonium Cimicifuga Cinchona
  Cistanche Clematis Clintonia Clitoria Cnidium Cochlearia Codonopsis Cola Coleus Combretum
  Commelina Convallaria Coptis Corchorus Cornus Corydalis Croton Cryptomeria Curculigo Cuscuta
  Cyathea Cycnoches Cydonia Cymbidium Cynanchum Cynodon Cyperus Cypripedium Cytisus Daemonorops
  Dalbergia Davidsonia Dendrobium Dendropanax Dianthus Dictamnus Dipsacus Dracaena Drosera Echium
  Eleutherococcus Enantia Engelhardtia Entada Eperua Epimedium Eriobotrya Eriodictyon Eruca Eryngium
  Eschscholtzia Eucommia Eugenia Euryale Evodia Fagus Forsythia Fraxinus Freesia Fritillaria Fuchsia
  Fumaria Galanthus Galium Genipa Genista Gleditsia Globularia Gymnema Gynostemma Gypsophila Haberlea
  Harpagophytum Harungana Hemerocallis Hemidesmus Hevea Hierochloe Hovenia Hyacinthus Hydrangea
  Hydrastis Hydrocotyle Impatiens Imperata Indigofera Irvingia Isatis Isodonis Jatropha Kaempferia
  Kalanchoe Khaya Kigelia Kochia Krameria Lagerstroemia Lamium Lansium Lantana Larix Larrea Ledum
  Leonurus Lepidium Lespedeza Leucojum Levisticum Ligusticum Ligustrum Limonium Lindera Liriope
  Lithospermum Luffa Lysimachia Lythrum Maclura Madhuca Mahonia Marrubium Melastoma Melilotus
  Menyanthes Mesembryanthemum Mesua Microcitrus Mimosa Mirabilis Mitracarpus Momordica Mucuna
  Murraya Myosotis Myrciaria Myrica Myrothamnus Nepeta Nephelium Nyctanthes Oenocarpus Oldenlandia
  Ononis Ophiopogon Orobanche Oroxylum Orthosiphon Oxalis Oxycoccus Pachyrhizus Pancratium Pandanus
  Panicum Papaver Paullinia Pentaclethra Perilla Persicaria Peumus Pfaffia Phalaenopsis
  Phellodendron Phragmites Phyllostachis Phyllostachys Physalis Piper Pistia Platanus Platonia
  Platycodon Plectranthus Podocarpus Polygala Polygonatum Polypodium Poncirus Pongamia Potentilla
  Poterium Pouteria Primula Protea Prunella Pterocarpus Ptychopetalum Pygeum Pyracantha Pyrola
  Quassia Quillaja Rehmannia Rhamnus Rheum Rhododendron Rhus Robinia Rubia Rumex Salicornia
  Salvadora Sanguisorba Sanicula Saponaria Saposhnikovia Sarcocapnos Sasa Saxifraga Scabiosa
  Schisandra Schizandra Scrophularia Sechium Sedum Selaginella Sempervivum Senna Shorea Sida Silene
  Sisymbrium Smilax Sophora Sorbus Sorghum Spergularia Sphagnum Spondias Stachys Stephania Sterculia
  Swertia Symplocos Syringa Tabebuia Tamarix Tasmannia Telopea Tephrosia Teucrium Thaumatococcus
  Tinospora Torreya Trapa Tribulus Trichilia Trichosanthes Tropaeolum Tulipa Turnera Typha Ulmus
  Uncaria Usnea Verbascum Verbena Veronica Viburnum Vicia Vinca Virola Viscum Vitex Voandzeia Wasabia
  Wisteria Ximenia Yucca Zostera
`;
