/** Each genus with the species that labels name. The catalogue lists many by genus alone. */
export const SPECIES_BY_GENUS = `
Abelmoschus Esculentus; Abies Alba, Balsamea, Koreana, Sibirica; Abrus Precatorius
Acacia Arabica, Catechu, Concinna, Dealbata, Decurrens, Farnesiana, Senegal, Seyal, Victoriae
Acanthopanax Senticosus; Acer Palmatum, Rubrum, Saccharinum, Saccharum
Achyranthes Aspera, Bidentata; Acorus Calamus, Gramineus; Acronychia Acidula; Adhatoda Vasica
Adiantum Capillus Veneris; Aegle Marmelos; Aframomum Angustifolium, Melegueta
Agaricus Bisporus, Blazei; Agastache Mexicana, Rugosa; Agave Americana, Rigida, Tequilana
Agrimonia Eupatoria; Agropyron Repens; Ahnfeltia Concinna; Ahnfeltiopsis Concinna
Ajuga Turkestanica; Akebia Quinata; Alaria Esculenta; Albatrellus Confluens, Ovinus
Albizia Julibrissin, Lebbeck; Alchemilla Vulgaris; Alisma Orientale; Alkanna Tinctoria
Allium Cepa, Fistulosum, Sativum; Aloe Arborescens, Barbadensis, Ferox
Alpinia Galanga, Katsumadai, Officinarum, Speciosa; Amaranthus Caudatus, Cruentus; Amomum Subulatum
Amorphophallus Konjac; Anacyclus Pyrethrum; Anastatica Hierochuntica; Andrographis Paniculata
Anemarrhena Asphodeloides; Anethum Graveolens
Angelica Acutiloba, Archangelica, Dahurica, Gigas, Keiskei, Polymorpha Sinensis, Sinensis, Tenuissima
Anigozanthos Flavidus; Annona Cherimola; Anogeissus Leiocarpus; Anthyllis Vulneraria
Aphanizomenon Flos-Aquae; Aphanothece Sacrum; Aquilaria Agallocha; Arabidopsis Thaliana
Arctium Lappa, Majus; Areca Catechu; Aristotelia Chilensis; Arnica Chamissonis, Montana
Aronia Melanocarpa
Artemisia Abrotanum, Absinthium, Annua, Argyi, Capillaris, Dracunculus, Pallens, Princeps, Umbelliformis, Vulgaris
Arthrospira Platensis; Artocarpus Heterophyllus; Asarum Sieboldii; Ascophyllum Nodosum
Asiasarum Sieboldi; Asparagopsis Armata; Asparagus Racemosus
Astragalus Gummifer, Membranaceus, Sinicus; Astrocaryum Tucuma; Atractylodes Macrocephala
Atractyloides Chinensis, Japonica, Lancea; Avena Sativa, Strigosa; Averrhoa Carambola
Backhousia Citriodora; Bacopa Monnieri; Balanites Roxburghii
Bambusa Arundinacea, Textilis, Vulgaris; Barosma Betulina; Bauhinia Variegata; Benincasa Cerifera
Berberis Aristata; Bergenia Ligulata; Betula Alba, Lenta, Pendula, Platyphylla Japonica, Pubescens
Bidens Pilosa, Tripartita; Bletilla Striata; Bocoa Prouacensis; Boerhavia Diffusa
Bombax Malabaricum; Boswellia Carterii, Sacra, Serrata
Brassica Alba, Campestris, Juncea, Napus, Nigra, Oleracea Acephala, Oleracea Capitata, Oleracea Italica, Rapa
Broussonetia Kazinoki; Buddleja Davidii; Bulnesia Sarmientoi; Bupleurum Falcatum
Bursera Fagaroides, Graveolens; Butea Monosperma; Caesalpinia Sappan, Spinosa; Calluna Vulgaris
Calotropis Gigantea; Camellia Japonica, Kissi, Oleifera, Sinensis; Canarium Luzonicum
Capparis Spinosa; Capsella Bursa-Pastoris; Capsicum Annuum, Frutescens; Carapa Guaianensis
Cardiospermum Halicacabum; Carica Papaya; Carum Carvi, Petroselinum; Carya Illinoensis
Caryocar Brasiliense; Cassia Alata, Angustifolia, Auriculata, Italica, Obtusifolia, Tora
Castanea Crenata, Sativa; Caulerpa Lentillifera, Racemosa, Taxifolia; Cedrus Atlantica, Deodara
Celastrus Paniculatus; Celosia Cristata; Centaurium Erythraea; Centipeda Cunninghamii
Cereus Grandiflorus; Cetraria Islandica; Chaenomeles Sinensis; Chamaecyparis Obtusa
Chelidonium Majus; Chenopodium Quinoa; Chlorella Minutissima, Protothecoides, Pyrenoidosa, Vulgaris
Chrysanthellum Indicum; Chrysanthemum Indicum, Morifolium, Parthenium, Sinense, Zawadskii
Cicer Arietinum; Cimicifuga Dahurica, Racemosa; Cinchona Succirubra
Cinnamomum Camphora, Cassia, Tamala, Zeylanicum; Cistus Incanus, Ladaniferus, Monspeliensis
Citrullus Colocynthis
Citrus Aurantifolia, Aurantium Amara, Aurantium Bergamia, Aurantium Dulcis, Clementina, Depressa, Glauca, Grandis, Hystrix, Junos, Limon, Medica Limonum, Medica Vulgaris, Nobilis, Paradisi, Reticulata, Sinensis, Tachibana, Tangerina, Unshiu
Cladosiphon Okamuranus; Clematis Vitalba; Clitoria Ternatea; Cnidium Officinale; Coccinia Indica
Cochlearia Armoracia; Codium Fragile, Tomentosum; Codonopsis Lanceolata
Coffea Arabica, Canephora, Robusta; Coix Lacryma-Jobi Ma-Yuen; Cola Acuminata
Coleus Barbatus, Forskohlii; Combretum Micranthum; Commiphora Abyssinica, Mukul, Myrrha
Convallaria Majalis; Convolvulus Pluricaulis; Copaifera Officinalis, Reticulata; Coptis Japonica
Corallina Officinalis; Cordyceps Sinensis; Cornus Officinalis; Corylus Americana, Avellana
Coscinium Fenestratum; Crataegus Cuneata, Monogyna, Oxyacantha, Pinnatifida; Croton Lechleri
Cryptomeria Japonica; Cucumis Melo, Sativus; Cuminum Cyminum; Curculigo Orchioides
Curcuma Aromatica, Longa, Xanthorrhiza, Zedoaria; Cuscuta Reflexa; Cyathea Medullaris
Cydonia Oblonga; Cymbopogon Citratus, Flexuosus, Martini, Nardus, Schoenanthus, Winterianus
Cynanchum Atratum; Cynodon Dactylon; Cyperus Esculentus, Rotundus; Cystoseira Tamariscifolia
Daemonorops Draco; Datura Metel; Davidsonia Pruriens; Delesseria Sanguinea; Dendrobium Nobile
Dendropanax Morbiferus; Dianthus Caryophyllus; Dictamnus Dasycarpus; Dictyopteris Membranacea
Dioscorea Batatas, Japonica, Opposita, Villosa; Diospyros Kaki; Dipterocarpus Turbinatus
Dipteryx Odorata; Dolichos Biflorus; Drosera Ramentacea; Dryopteris Filix-Mas; Dunaliella Salina
Durvillaea Antarctica; Echinacea Angustifolia, Pallida, Purpurea; Echium Plantagineum; Ecklonia Cava
Eclipta Alba, Prostrata; Eisenia Arborea; Eleutherococcus Senticosus; Embelia Ribes
Enantia Chlorantha; Engelhardtia Chrysolepis; Entada Phaseoloides; Enteromorpha Compressa
Eperua Falcata; Epilobium Angustifolium, Fleischeri, Roseum; Epimedium Sagittatum
Equisetum Arvense, Hiemale; Eriobotrya Japonica; Eruca Sativa; Eryngium Maritimum
Eschscholzia Californica; Eucalyptus Citriodora, Dives, Globulus, Radiata, Smithii
Eucheuma Spinosum; Eucommia Ulmoides; Euglena Gracilis; Eupatorium Ayapana; Euphrasia Officinalis
Evernia Furfuracea, Prunastri; Evodia Rutaecarpa; Fagus Sylvatica; Ferula Galbaniflua
Ficus Benghalensis, Carica, Racemosa, Religiosa; Filipendula Ulmaria; Fomes Officinalis
Forsythia Suspensa; Fragaria Ananassa, Chiloensis, Vesca; Fraxinus Excelsior
Fucus Serratus, Spiralis, Vesiculosus; Fumaria Officinalis; Furcellaria Lumbricalis; Galium Aparine
Ganoderma Lucidum; Garcinia Cambogia, Indica, Mangostana; Gardenia Florida, Jasminoides, Taitensis
Gastrodia Elata; Gelidium Amansii, Cartilagineum; Gellidiela Acerosa
Geranium Maculatum, Robertianum, Thunbergii; Gevuina Avellana; Gigartina Stellata
Glechoma Hederacea; Gleditsia Australis; Glycyrrhiza Glabra, Inflata, Uralensis; Gmelina Arborea
Gnaphalium Leontopodium; Grifola Frondosa; Gymnema Sylvestre; Gynostemma Pentaphyllum
Gypsophila Paniculata; Haberlea Rhodopensis; Haematococcus Pluvialis; Harpagophytum Procumbens
Harungana Madagascariensis; Hedychium Coronarium, Spicatum
Helichrysum Angustifolium, Arenarium, Italicum, Stoechas; Hemerocallis Fulva; Hemidesmus Indicus
Hibiscus Abelmoschus, Esculentus, Rosa-Sinensis, Sabdariffa, Syriacus; Hierochloe Odorata
Himanthalia Elongata; Hizikia Fusiforme; Holarrhena Antidysenterica; Hordeum Distichon, Vulgare
Hovenia Dulcis; Humulus Lupulus; Hydrangea Macrophylla; Hydrastis Canadensis; Hydrocotyle Asiatica
Hylocereus Undatus; Hypnea Musciformis; Hyssopus Officinalis; Impatiens Balsamina
Imperata Cylindrica; Indigofera Tinctoria; Inonotus Obliquus; Inula Helenium; Ipomoea Batatas
Iris Florentina, Germanica, Pallida, Versicolor; Irvingia Gabonensis; Isatis Tinctoria
Isochrysis Galbana; Isodonis Japonicus; Jania Rubens; Jasminum Grandiflorum, Officinale, Sambac
Juglans Mandshurica, Nigra, Regia; Juniperus Communis, Mexicana, Oxycedrus, Virginiana
Kaempferia Galanga; Kalanchoe Pinnata; Kappaphycus Alvarezii; Khaya Senegalensis; Kigelia Africana
Krameria Triandra; Kunzea Pomifera; Lactuca Scariola Sativa; Lagenaria Siceraria
Lagerstroemia Indica; Laminaria Cloustoni, Digitata, Hyperborea, Japonica, Ochroleuca, Saccharina
Lamium Album; Lansium Domesticum; Lantana Camara; Lapsana Communis; Larix Sibirica
Larrea Divaricata; Lavandula Angustifolia, Hybrida, Officinalis, Spica, Stoechas; Lawsonia Inermis
Ledum Groenlandicum; Lentinus Edodes; Leonurus Sibiricus; Lepidium Meyenii, Sativum
Leptadenia Reticulata; Leptospermum Petersonii, Scoparium; Lespedeza Capitata; Leucojum Aestivum
Levisticum Officinale; Ligusticum Chuanxiong; Ligustrum Lucidum; Lilium Candidum, Tigrinum
Limonium Gerberi; Lindera Strychnifolia; Lippia Citriodora; Liquidambar Orientalis, Styraciflua
Liriope Platyphylla; Lithospermum Erythrorhizon, Officinale; Lithothamnion Calcareum
Lithothamnium Calcareum; Lonicera Caerulea, Caprifolium, Japonica; Luffa Cylindrica
Lupinus Albus, Luteus; Lycium Barbarum, Chinense; Lycopersicon Esculentum; Lythrum Salicaria
Macadamia Integrifolia, Ternifolia; Macrocystis Pyrifera; Madhuca Longifolia
Magnolia Biondii, Kobus, Liliflora, Obovata, Officinalis; Mahonia Aquifolium
Malpighia Emarginata, Glabra, Punicifolia; Manihot Esculenta, Utilissima; Maranta Arundinacea
Marrubium Vulgare; Melaleuca Alternifolia, Ericifolia, Leucadendron Cajaputi, Viridiflora
Melia Azadirachta, Azedarach; Melilotus Officinalis
Mentha Aquatica, Arvensis, Citrata, Haplocalyx, Piperita, Rotundifolia, Spicata, Viridis
Menyanthes Trifoliata; Mesembryanthemum Crystallinum; Mesua Ferrea; Michelia Alba, Champaca
Microcitrus Australasica, Australis; Mimosa Pudica, Tenuiflora; Mimusops Elengi; Mirabilis Jalapa
Mitracarpus Scaber; Momordica Charantia; Monarda Didyma; Morinda Citrifolia
Moringa Oleifera, Pterygosperma; Morus Alba, Bombycis, Nigra; Mucuna Pruriens; Murraya Koenigii
Musa Acuminata, Paradisiaca, Sapientum; Myrciaria Dubia; Myrica Cerifera; Myrocarpus Fastigiatus
Myrothamnus Flabellifolia; Nannochloropsis Oculata; Narcissus Poeticus, Pseudonarcissus, Tazetta
Nardostachys Jatamansi; Nasturtium Officinale; Nelumbium Speciosum; Nepeta Cataria
Nephelium Lappaceum; Nicotiana Tabacum; Nyctanthes Arbor-Tristis; Nymphaea Alba, Caerulea, Odorata
Ocimum Basilicum, Sanctum, Tenuiflorum; Oenocarpus Bataua; Oldenlandia Diffusa; Ononis Spinosa
Onopordum Acanthium; Ophiopogon Japonicus; Opuntia Coccinellifera, Ficus-Indica, Streptacantha, Tuna
Orchis Mascula; Origanum Majorana, Vulgare; Ormenis Multicaulis; Oroxylum Indicum
Orthosiphon Stamineus; Osmanthus Fragrans; Pachyrhizus Erosus; Padina Pavonica
Paeonia Albiflora, Lactiflora, Officinalis, Suffruticosa; Palmaria Palmata
Panax Ginseng, Notoginseng, Quinquefolius; Pancratium Maritimum; Pandanus Odoratissimus
Panicum Miliaceum; Papaver Rhoeas, Somniferum; Passiflora Edulis, Incarnata, Laurifolia
Paullinia Cupana; Pelargonium Asperum, Capitatum, Graveolens, Roseum; Pelvetia Canaliculata
Pentaclethra Macroloba; Perilla Frutescens, Ocymoides; Persicaria Hydropiper; Petasites Japonicus
Peucedanum Graveolens; Peumus Boldus; Pfaffia Paniculata; Phaeodactylum Tricornutum
Phalaenopsis Amabilis; Phaseolus Angularis, Lunatus, Radiatus, Vulgaris; Phellinus Linteus
Phellodendron Amurense; Phoenix Dactylifera; Phragmites Communis; Phyllanthus Emblica, Niruri
Phyllostachys Bambusoides, Nigra, Pubescens; Physalis Angulata; Picea Abies, Excelsa, Mariana
Picrorhiza Kurroa; Pimenta Acris
Pinus Densiflora, Koraiensis, Palustris, Pinaster, Sibirica, Strobus, Sylvestris
Piper Betle, Longum, Methysticum, Nigrum; Pistacia Lentiscus, Vera
Plantago Asiatica, Lanceolata, Major, Ovata; Platycodon Grandiflorus; Plectranthus Barbatus
Plumbago Zeylanica; Plumeria Acutifolia, Alba, Rubra; Polygala Tenuifolia; Polygonatum Officinale
Polygonum Aviculare, Cuspidatum, Fagopyrum, Multiflorum, Tinctorium; Polymnia Sonchifolia
Polypodium Leucotomos; Poncirus Trifoliata; Pongamia Glabra; Populus Nigra, Tremuloides; Poria Cocos
Porphyra Umbilicalis, Yezoensis; Porphyridium Cruentum; Potentilla Erecta; Poterium Officinale
Primula Veris; Prinsepia Utilis; Prunella Vulgaris
Prunus Amygdalus Dulcis, Armeniaca, Avium, Cerasus, Domestica, Mume, Persica, Serotina, Serrulata, Speciosa, Spinosa, Yedoensis
Psoralea Corylifolia; Pterocarpus Marsupium, Santalinus; Ptychopetalum Olacoides
Pueraria Lobata, Mirifica, Thunbergiana; Pulsatilla Koreana; Pyracantha Fortuneana
Pyrus Communis, Cydonia, Germanica, Malus, Sorbus; Quassia Amara
Quercus Acutissima, Alba, Infectoria, Robur, Suber; Quillaja Saponaria; Rehmannia Glutinosa
Rheum Palmatum; Rhododendron Ferrugineum; Rhodomyrtus Tomentosa
Rhus Semialata, Succedanea, Verniciflua; Ribes Grossularia, Nigrum, Rubrum; Robinia Pseudoacacia
Rosa Canina, Centifolia, Damascena, Eglanteria, Gallica, Moschata, Multiflora, Roxburghii, Rubiginosa
Rubia Cordifolia; Rubus Chamaemorus, Fruticosus, Idaeus, Occidentalis; Rumex Occidentalis
Ruta Graveolens; Salicornia Herbacea; Salix Alba, Nigra, Purpurea; Salvadora Persica
Salvia Hispanica, Lavandulifolia, Miltiorrhiza, Officinalis, Sclarea, Triloba
Sanguisorba Officinalis; Santalum Acuminatum, Album, Austrocaledonicum, Spicatum
Sapindus Mukorossi, Saponaria, Trifoliatus; Saponaria Officinalis; Saposhnikovia Divaricata
Saraca Indica; Sargassum Filipendula, Fusiforme, Muticum, Pallidum, Vulgare; Sasa Quelpaertensis
Satureja Hortensis; Saururus Chinensis; Saussurea Involucrata, Lappa; Saxifraga Sarmentosa
Schinus Molle, Terebinthifolia; Schinziophyton Rautanenii; Schisandra Chinensis, Sphenanthera
Schizandra Chinensis; Schizonepeta Tenuifolia; Schizophyllum Commune; Scrophularia Nodosa
Scutellaria Baicalensis, Galericulata, Lateriflora; Secale Cereale; Sechium Edule; Sedum Purpureum
Selaginella Lepidophylla; Sempervivum Tectorum; Serenoa Serrulata; Shorea Robusta, Stenoptera
Sigesbeckia Orientalis; Smilax Aristolochiifolia
Solanum Lycopersicum, Melongena, Tuberosum, Xanthocarpum; Solidago Virgaurea
Sophora Angustifolia, Flavescens, Japonica; Sorbus Aucuparia; Sorghum Bicolor; Sparassis Crispa
Sphaeranthus Indicus; Sphagnum Magellanicum; Spilanthes Acmella; Spinacia Oleracea; Spiraea Ulmaria
Spirulina Maxima, Platensis; Spondias Mombin; Stellaria Media; Stephania Tetrandra; Sterculia Urens
Stevia Rebaudiana; Styrax Benzoin, Tonkinensis; Swertia Chirata; Symplocos Racemosa
Syringa Vulgaris; Syzygium Aromaticum, Cumini, Luehmannii; Tabebuia Impetiginosa; Tagetes Erecta
Tamarix Chinensis; Tanacetum Annuum; Taraxacum Officinale; Tasmannia Lanceolata; Tephrosia Purpurea
Terminalia Arjuna, Bellerica, Catappa, Chebula, Ferdinandiana, Sericea; Tetraselmis Suecica
Thaumatococcus Daniellii; Thuja Occidentalis, Orientalis; Thujopsis Dolabrata
Thymus Mastichina, Serpyllum, Vulgaris, Zygis
Tilia Cordata, Europaea, Platyphyllos, Tomentosa, Vulgaris; Tinospora Cordifolia; Torreya Nucifera
Trachyspermum Ammi; Trametes Versicolor; Trapa Natans; Tremella Fuciformis; Tribulus Terrestris
Trichilia Emetica; Tricholoma Matsutake; Trichosanthes Kirilowii
Triticum Aestivum, Monococcum, Spelta, Vulgare; Tropaeolum Majus
Tuber Aestivum, Magnatum, Melanosporum; Tulipa Gesneriana; Turnera Diffusa; Tussilago Farfara
Ulmus Campestris, Davidiana, Fulva; Ulva Lactuca; Uncaria Tomentosa; Undaria Pinnatifida
Urtica Dioica, Urens; Usnea Barbata
Vaccinium Angustifolium, Corymbosum, Macrocarpon, Myrtillus, Vitis-Idaea
Valeriana Officinalis, Wallichii; Vanilla Planifolia, Tahitensis; Vanillosmopsis Erythropappa
Verbascum Thapsus; Verbena Officinalis; Veronica Officinalis; Viburnum Opulus; Vicia Faba
Vigna Aconitifolia; Vinca Minor; Viola Mandshurica, Odorata, Tricolor, Yedoensis; Viscum Album
Vitex Agnus-Castus, Negundo; Voandzeia Subterranea; Wasabia Japonica; Woodfordia Fruticosa
Wrightia Tinctoria; Ximenia Americana; Yucca Filamentosa, Glauca, Schidigera
Zanthoxylum Alatum, Bungeanum, Piperitum; Zingiber Cassumunar, Officinale, Zerumbet
Ziziphus Spina-Christi; Zizyphus Joazeiro, Jujuba; Zostera Marina
`;
