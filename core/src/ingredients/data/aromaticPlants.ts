/**
 * Columns: Latin names | tier | everyday names | families of its extracts.
 * A row of one word stands for a whole genus.
 */
export const AROMATIC_PLANTS = `
  Abies | 1 | fir
  Achillea Millefolium | 3 | yarrow | compositae
  Acorus Calamus | 2 | calamus; sweet flag
  Agastache | 2
  Alpinia | 1 | galangal
  Amyris Balsamifera | 2 | amyris
  Aniba Rosaeodora; Aniba Rosodora | 3 | rosewood
  Anthemis Nobilis; Chamaemelum Nobile | 4 | Roman chamomile; chamomile; camomile | compositae soothing
  Aquilaria | 1 | agarwood; oud
  Artemisia | 3 | mugwort; wormwood | compositae
  Backhousia Citriodora | 2 | lemon myrtle
  Barosma Betulina | 2 | buchu
  Boswellia | 2 | frankincense; olibanum
  Boswellia Carterii; Boswellia Carteri | 3
  Boswellia Serrata | 3 | | soothing
  Bulnesia Sarmientoi | 1 | guaiacwood
  Bursera | 1 | palo santo
  Callitris | 1
  Cananga Odorata | 3 | ylang-ylang
  Canarium Luzonicum | 1 | elemi
  Cedrus | 1 | cedar; cedarwood
  Cedrus Atlantica | 2 | Atlas cedar
  Chamaecyparis Obtusa | 1 | hinoki
  Chamomilla Recutita; Matricaria Chamomilla; Matricaria Recutita | 4 | German chamomile; chamomile; camomile; matricaria | compositae soothing
  Cinnamomum Camphora | 2 | camphor tree; ho wood
  Cinnamomum Cassia | 3 | cinnamon; Chinese cinnamon
  Cinnamomum Zeylanicum; Cinnamomum Verum | 2 | cinnamon
  Cistus | 2 | rock rose; labdanum
  Citrus | 5 | citrus; citrus fruit
  Citrus Aurantifolia | 3 | lime | phototoxic
  Citrus Aurantium | 1 | orange | phototoxic
  Citrus Aurantium Amara | 4 | bitter orange; orange; neroli; petitgrain | phototoxic
  Citrus Aurantium Bergamia; Citrus Bergamia | 4 | bergamot | phototoxic
  Citrus Aurantium Dulcis; Citrus Sinensis | 5 | sweet orange; orange; blood orange
  Citrus Grandis | 4 | grapefruit; pomelo | phototoxic
  Citrus Junos | 3 | yuzu
  Citrus Limon; Citrus Medica Limonum; Citrus Limonum | 5 | lemon | phototoxic
  Citrus Nobilis | 3 | mandarin; mandarin orange
  Citrus Paradisi | 3 | grapefruit; pink grapefruit | phototoxic
  Citrus Reticulata | 3 | tangerine; mandarin
  Citrus Tangerina | 2 | tangerine
  Citrus Unshiu | 2 | satsuma
  Commiphora | 2 | myrrh
  Commiphora Myrrha | 2
  Copaifera | 1 | copaiba
  Cupressus Sempervirens | 2 | cypress
  Curcuma Longa | 4 | turmeric | antioxidant
  Cymbopogon Citratus | 2 | lemongrass
  Cymbopogon Flexuosus | 2 | lemongrass
  Cymbopogon Martini; Cymbopogon Martinii | 3 | palmarosa
  Cymbopogon Nardus | 1 | citronella
  Cymbopogon Schoenanthus | 2 | lemongrass
  Eucalyptus | 4 | eucalyptus
  Eucalyptus Globulus | 4
  Eugenia Caryophyllus; Syzygium Aromaticum; Eugenia Caryophyllata | 3 | clove
  Evernia | 1
  Ferula Galbaniflua | 2 | galbanum
  Fusanus Spicatus; Santalum Spicatum | 2 | Australian sandalwood; sandalwood
  Gardenia | 3 | gardenia; tiare
  Gaultheria Procumbens | 2 | wintergreen
  Geranium | 2 | geranium
  Hedychium | 2
  Helichrysum | 2 | immortelle; everlasting | compositae
  Hyssopus Officinalis | 1 | hyssop
  Jasminum | 3 | jasmine
  Jasminum Grandiflorum | 1
  Jasminum Officinale | 3
  Jasminum Sambac | 2
  Juniperus | 2 | juniper
  Juniperus Communis | 2
  Juniperus Virginiana | 2 | cedarwood
  Kunzea | 1 | kanuka
  Laurus Nobilis | 1 | bay laurel; laurel
  Lavandula | 5 | lavender
  Lavandula Angustifolia; Lavandula Officinalis | 5 | English lavender
  Lavandula Hybrida; Lavandula Intermedia | 3 | lavandin
  Leptospermum | 2
  Lippia Citriodora; Aloysia Citrodora | 1 | lemon verbena; verbena
  Liquidambar | 1 | storax
  Litsea Cubeba | 2 | may chang
  Melaleuca | 1 | cajeput; niaouli
  Melaleuca Alternifolia | 3 | tea tree
  Melissa Officinalis | 3 | lemon balm; balm mint
  Mentha | 4 | mint | cooling
  Mentha Arvensis | 2 | cornmint | cooling
  Mentha Piperita | 4 | peppermint | cooling
  Mentha Viridis; Mentha Spicata | 3 | spearmint | cooling
  Michelia | 1 | champaca
  Monarda | 1
  Myrocarpus | 1
  Myroxylon Balsamum | 1 | tolu balsam
  Myroxylon Pereirae; Myroxylon Balsamum Pereirae | 1
  Myrtus Communis | 1 | myrtle
  Narcissus | 2 | narcissus; daffodil
  Nardostachys Jatamansi | 1 | spikenard
  Ocimum Basilicum | 3 | basil
  Ocimum Sanctum; Ocimum Tenuiflorum | 3 | holy basil; tulsi; basil
  Origanum | 2 | oregano; marjoram
  Osmanthus Fragrans | 2
  Pelargonium | 1 | geranium
  Pelargonium Graveolens | 4 | rose geranium
  Picea | 1 | spruce
  Pinus | 3 | pine
  Pinus Mugo | 1 | mountain pine
  Pinus Pumila | 1 | dwarf pine
  Pinus Sylvestris | 2 | Scots pine
  Plumeria | 1 | frangipani
  Pogostemon Cablin | 3 | patchouli
  Polianthes Tuberosa | 1 | tuberose
  Ravensara | 1
  Rosa | 5 | rose
  Rosa Centifolia; Rose Centifolia | 3 | cabbage rose
  Rosa Damascena; Rose Damascena | 4 | damask rose
  Rosa Moschata | 2 | musk rose; rosehip
  Rosmarinus Officinalis; Salvia Rosmarinus | 5 | rosemary | antioxidant
  Ruta Graveolens | 1 | rue | phototoxic
  Salvia | 1
  Salvia Lavandulifolia | 1 | sage
  Salvia Officinalis | 3 | sage
  Salvia Sclarea | 3 | clary sage; clary; sage
  Santalum | 1 | sandalwood
  Santalum Album | 3
  Satureia; Satureja | 1 | savory
  Styrax | 1 | benzoin
  Tagetes | 1 | marigold | compositae phototoxic
  Tanacetum Annuum | 2 | blue tansy; tansy | compositae
  Tanacetum Vulgare | 1 | tansy | compositae
  Thuja | 1
  Thymus | 3 | thyme
  Thymus Serpyllum | 2
  Thymus Vulgaris | 2
  Valeriana | 1 | valerian
  Vetiveria Zizanoides; Vetiveria Zizanioides | 2 | vetiver
  Zingiber | 2
  Zingiber Officinale | 4 | ginger | antioxidant
`;

export const SPICES = `
  Aframomum | 2
  Angelica Archangelica | 2 | | phototoxic
  Apium Graveolens | 1 | celery
  Carum Carvi | 1 | caraway
  Carum Petroselinum; Petroselinum Crispum | 1 | parsley
  Coriandrum Sativum | 2 | coriander
  Cuminum Cyminum | 1 | cumin | phototoxic
  Dipteryx Odorata | 1 | tonka
  Elettaria Cardamomum | 2 | cardamom
  Foeniculum Vulgare | 2 | fennel
  Illicium Verum | 2 | star anise; anise
  Myristica Fragrans | 2 | nutmeg
  Peucedanum Graveolens; Anethum Graveolens | 2 | dill
  Pimenta | 1 | allspice
  Pimpinella Anisum | 1 | anise; aniseed
  Piper Nigrum | 2 | black pepper; pepper
  Schinus | 1 | pink pepper
  Vanilla | 2 | vanilla
  Vanilla Planifolia | 3
  Zanthoxylum | 1 | Sichuan pepper
`;
