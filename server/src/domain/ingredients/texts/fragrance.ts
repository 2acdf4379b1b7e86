const SCENT_COMPOUNDS = `
  Parfum | | A blend of scent ingredients, often dozens, which a label need not list. It does nothing for the skin. | Most people tolerate it, but fragrance is the commonest cause of cosmetic allergy, above all in products that stay on.
  Aroma | | A blend that gives taste or scent, mostly in lip products. Its parts need not be listed. | It can hold the same allergens as perfume, such as mint and cinnamon compounds.
  Linalool | | A floral scent compound, plentiful in lavender and found in most perfumes. | Fresh, it seldom causes allergy. Air turns it into a frequent allergen, so keep the product closed.
  Limonene | | The scent of citrus peel, and the main part of citrus oils. | Fresh, it seldom causes allergy. Air turns it into a frequent allergen, so keep the product closed.
  Geraniol | | A rose-like scent compound from geranium, rose and palmarosa oils. | A moderately frequent allergen, tested in fragrance mix I. It can cross-react with citral.
  Citronellol | | A fresh, rosy scent compound from rose and geranium oils. | A weak allergen, tested in fragrance mix II.
  Citral | | The sharp lemon scent of lemongrass and may chang. | Both an irritant and a moderately frequent allergen, tested in fragrance mix II.
  Benzyl Benzoate | | A faintly sweet solvent that makes a scent last, also found in ylang-ylang and balsams. | An uncommon allergen.
  Benzyl Salicylate | | A soft floral compound that makes a scent last. | An occasional allergen, sometimes leaving dark patches.
  Benzyl Cinnamate | | A sweet, balsamic compound found in balsam of Peru. | An uncommon allergen.
  Hexyl Cinnamal | | A synthetic jasmine scent. | A weak allergen, tested in fragrance mix II.
  Amyl Cinnamal | | A synthetic jasmine scent. | A weak allergen, tested in fragrance mix I.
  Amylcinnamyl Alcohol | | A light, synthetic floral scent. | An uncommon allergen, which can cross-react with amyl cinnamal.
  Butylphenyl Methylpropional | | Lilial, a synthetic lily-of-the-valley scent, still found in older stock and outside Europe. | An allergen, which also affected fertility in animal studies.
  Hydroxyisohexyl 3-Cyclohexene Carboxaldehyde | | Lyral or HICC, a synthetic lily-of-the-valley scent. | For years it was among the most frequent fragrance allergens. It is tested in fragrance mix II.
  Hydroxycitronellal | | A synthetic lily-of-the-valley scent. | A frequent allergen, tested in fragrance mix I.
  Eugenol | | The scent of cloves, also found in cinnamon leaf and rose. | A moderately frequent allergen, tested in fragrance mix I.
  Isoeugenol | | A spicy carnation scent, found in ylang-ylang. | A strong allergen, tested in fragrance mix I.
  Eugenyl Acetate | | A mild clove scent. | Skin can turn it into eugenol.
  Isoeugenyl Acetate | | A soft, spicy scent, used in place of isoeugenol. | Skin can turn it into isoeugenol, a strong allergen.
  Coumarin | | The sweet scent of tonka beans and new hay. | A weak allergen, tested in fragrance mix II.
  6-Methylcoumarin | | A synthetic coconut-like scent and flavour. | It can cause an allergy that is set off by sunlight.
  Alpha-Isomethyl Ionone | | A synthetic, powdery violet scent. | An uncommon allergen.
  Farnesol | | A soft floral compound that also slows the bacteria behind body odour. | An occasional allergen, tested in fragrance mix II.
  Cinnamal | | The scent and taste of cinnamon. | A strong allergen, tested in fragrance mix I. It can also redden skin on contact.
  Cinnamyl Alcohol | | A hyacinth scent found in balsams. | Skin turns it into cinnamal. It is a frequent allergen, tested in fragrance mix I.
  Anise Alcohol | | A sweet floral compound found in vanilla and anise. | An uncommon allergen.
  Methyl 2-Octynoate | | A synthetic violet-leaf scent, used in traces. | A potent allergen, though cases are few because so little is used.
  Evernia Prunastri Extract | | Oakmoss, a lichen with a deep, earthy scent. | Among the most frequent fragrance allergens, tested in fragrance mix I.
  Evernia Furfuracea Extract | | Treemoss, a lichen with a woody scent. | A frequent allergen, which cross-reacts with oakmoss and sometimes colophony.
  Vanillin | | The main scent of vanilla, often used to cover the smell of raw materials. | An uncommon allergen, mostly in people who react to balsam of Peru.
  Linalyl Acetate | | The fresh, sweet note of lavender and bergamot. | Like linalool, it becomes allergenic as it ages in air.
  Geranyl Acetate | | A fruity rose scent found in many essential oils. | An uncommon allergen, related to geraniol.
  Tetramethyl Acetyloctahydronaphthalenes | | A smooth, synthetic cedar scent, used in a great many perfumes. | A weak allergen.
  Hexamethylindanopyran | | Galaxolide, a synthetic musk. | A rare allergen. It persists in the environment.
  Hexadecanolactone | | A soft, synthetic musk. | A rare allergen.
  Acetyl Cedrene | | A woody scent made from cedar oil. | An uncommon allergen.
  Alpha-Terpinene | | A lemony compound found in tea tree and marjoram oils. | It oxidises fast, and is one reason why old tea tree oil causes allergy.
  Terpinolene | | A piney compound found in tea tree and citrus oils. | It becomes allergenic as it ages in air.
  Terpineol | | A lilac scent found in pine and tea tree oils. | An uncommon allergen.
  Pinene | | The scent of pine, found in many essential oils. | It becomes allergenic as it ages in air.
  Beta-Caryophyllene | | A peppery compound found in clove and many other oils. | A weak allergen, even once it has aged in air.
  Turpentine | | The volatile oil of pine resin. | An irritant, and a well-known allergen once it has aged in air.
  Rose Ketones; Alpha-Damascone; Delta-Damascone | | The damascones give a fruity rose scent in very small amounts. | They are potent sensitisers, so the amount allowed is tiny.
  3-Propylidenephthalide | | A celery-like scent, used in traces. | A sensitiser, so the amount allowed is tiny.
  Methyl Salicylate | | The scent of wintergreen, which also warms the skin. | It can irritate, and it is absorbed. Take care if you react to aspirin or take warfarin.
  Amyl Salicylate | | A sweet, herbal clover scent. | An uncommon allergen.
  Salicylaldehyde | | A sharp, almond-like scent, used in traces. | An occasional allergen.
  Anethole | | The scent and taste of aniseed and fennel. | An occasional allergen, mostly around the mouth.
  Benzaldehyde | | The scent of bitter almonds. It is usually synthetic, and holds no nut protein. | An uncommon allergen, which can cause a brief flush.
  Carvone | | The scent and taste of spearmint. | An occasional allergen, mostly around the mouth.
  Dimethyl Phenethyl Acetate | | A synthetic fruity, floral scent. | A rare allergen.
  Trimethylcyclopentenyl Methylisopentenol | | A synthetic sandalwood scent. | An uncommon allergen.
  Santalol | | The main scent compound of sandalwood. | An occasional allergen.
  Sclareol | | An amber-scented compound from clary sage. | An uncommon allergen.
  Trimethylbenzenepropanol | | Majantol, a synthetic lily-of-the-valley scent. | An occasional allergen.
  Hexyl Salicylate | | A soft, green floral scent. | A weak allergen. The body turns it into salicylic acid, so the EU limits it.
  Methyl Eugenol | | A natural part of rose, basil and bay oils. | It caused tumours in animals at high doses, so the EU allows only traces.
  Musk Ketone | | An older synthetic musk. | It builds up in the body and the environment, so the EU limits it.
  Musk Ambrette | | An older synthetic musk, once common in aftershave. | It caused lasting allergy to sunlight.
  Menthol | moderate | Triggers the skin’s cold receptors, which feels fresh and eases itching for a while. | It can sting sensitive skin and set off rosacea. Allergy is uncommon.
  Camphor | limited | A strong-smelling compound that feels cool and then warm, and dulls itching. | It can irritate. Keep it off broken skin and away from small children.
`;

const ESSENTIAL_OILS = `
  Lavandula Angustifolia Oil | | Lavender oil, mostly linalool and linalyl acetate. Its scent may relax you, but it does little for skin. | It becomes allergenic as it ages in air.
  Lavandula Hybrida Oil | | Lavandin oil, a sharper lavender with some camphor in it. | It becomes allergenic as it ages in air.
  Melaleuca Alternifolia Leaf Oil | moderate | Tea tree oil is antibacterial. At 5% it reduced mild acne in small trials, more slowly than benzoyl peroxide. | It can irritate, and becomes allergenic as it ages in air. Do not use it neat.
  Citrus Aurantium Dulcis Peel Oil | | Sweet orange oil, which is about nine-tenths limonene. It is there for the scent. | It becomes allergenic as it ages in air. Unlike some citrus oils, it hardly reacts with sunlight.
  Citrus Limon Peel Oil | | Lemon oil, mostly limonene with some citral. It is there for the scent, and does not fade marks.
  Citrus Aurantium Bergamia Fruit Oil; Citrus Aurantium Bergamia Peel Oil | | Bergamot oil, the scent of Earl Grey tea. Most cosmetic grades have had their light-reactive bergapten removed.
  Citrus Grandis Peel Oil; Citrus Paradisi Peel Oil | | Grapefruit oil, which is nearly all limonene. It is there for the scent.
  Citrus Nobilis Peel Oil; Citrus Tangerina Peel Oil | | A sweet oil from mandarin or tangerine peel, mostly limonene.
  Citrus Aurantifolia Oil | | Lime oil. The pressed oil reacts strongly with sunlight, and the distilled one does not.
  Citrus Aurantium Amara Peel Oil | | Bitter orange oil, a dry citrus scent that is mostly limonene.
  Citrus Aurantium Amara Flower Oil | | Neroli, distilled from orange blossom and rich in linalool.
  Citrus Aurantium Amara Leaf/Twig Oil | | Petitgrain, a green scent from orange leaves, rich in linalyl acetate.
  Pelargonium Graveolens Flower Oil; Pelargonium Graveolens Oil | | Geranium oil, a rosy scent made up largely of citronellol and geraniol.
  Rosa Damascena Flower Oil | | Rose oil, rich in citronellol and geraniol. It is there for the scent.
  Rosmarinus Officinalis Leaf Oil | | Rosemary oil, a herbal scent rich in eucalyptol and camphor. | It can irritate sensitive skin. Allergy is uncommon.
  Eucalyptus Globulus Leaf Oil | | Eucalyptus oil, mostly eucalyptol, which smells medicinal and feels cool.
  Anthemis Nobilis Flower Oil | | Roman chamomile oil, which smells of apples. It has less claim to calm skin than German chamomile.
  Chamomilla Recutita Flower Oil | limited | German chamomile oil, blue with chamazulene and a source of calming bisabolol.
  Mentha Piperita Oil | | Peppermint oil, whose menthol makes skin tingle and feel cool. | It stings sensitive skin and is an occasional allergen, often on the lips.
  Mentha Arvensis Leaf Oil | | Cornmint oil, which is even richer in menthol than peppermint. | It stings sensitive skin and the eyes.
  Mentha Viridis Leaf Oil | | Spearmint oil, mostly carvone, with little menthol.
  Cananga Odorata Flower Oil | | Ylang-ylang oil, a heavy floral scent with several allergens in it. | Among the essential oils that most often cause allergy.
  Jasminum Officinale Oil | | Jasmine, a rich floral scent holding benzyl benzoate and linalool. | A well-known allergen, included in patch-test series.
  Pogostemon Cablin Oil | | Patchouli oil, an earthy scent that makes a perfume last.
  Santalum Album Oil | | Indian sandalwood oil, a soft, woody scent that is mostly santalol.
  Amyris Balsamifera Bark Oil | | A woody oil, used as a cheaper stand-in for sandalwood.
  Cedrus Atlantica Bark Oil | | Atlas cedar oil, a warm, woody scent.
  Juniperus Virginiana Oil | | Virginian cedarwood oil, the smell of pencil shavings.
  Vetiveria Zizanoides Root Oil | | Vetiver oil, a smoky scent distilled from the roots of a grass.
  Aniba Rosaeodora Wood Oil | | Rosewood oil, which is nearly all linalool.
  Boswellia Carterii Oil | | Frankincense oil, rich in pinene. The resin’s calming acids do not pass into the oil.
  Salvia Officinalis Oil | | Sage oil, a herbal scent rich in thujone and camphor.
  Salvia Sclarea Oil | | Clary sage oil, a herbal scent rich in linalyl acetate.
  Cymbopogon Martini Oil | | Palmarosa oil, a rosy scent that is mostly geraniol.
  Cymbopogon Schoenanthus Oil; Cymbopogon Citratus Leaf Oil | | Lemongrass oil, whose sharp scent comes from citral. | Among the essential oils that most often irritate or cause allergy.
  Litsea Cubeba Fruit Oil | | May chang oil, a lemony scent that is mostly citral.
  Daucus Carota Sativa Seed Oil | | Carrot seed oil, usually the earthy essential oil and sometimes a pressed one. It gives no useful sun protection. | Among the milder essential oils.
  Myristica Fragrans Kernel Oil | | Nutmeg oil, a warm, spicy scent. Nutmeg is a seed, and unrelated to tree nuts.
  Zingiber Officinale Root Oil | | Ginger oil, a warm scent without the heat of the fresh root.
  Eugenia Caryophyllus Bud Oil; Eugenia Caryophyllus Leaf Oil | | Clove oil, which is mostly eugenol. | It irritates readily and is a frequent allergen.
  Cinnamomum Cassia Leaf Oil; Cinnamomum Zeylanicum Bark Oil | | Cinnamon oil, which is mostly cinnamal. | Among the most irritating and allergenic of essential oils.
  Laurus Nobilis Leaf Oil | | Bay leaf oil, a spicy, herbal scent. | A recognised allergen, which can cross-react with the daisy family.
  Myroxylon Pereirae Resin; Myroxylon Pereirae Oil | | Balsam of Peru, a vanilla-scented tree resin that clinics use as a marker of fragrance allergy. | A very frequent allergen. The EU allows only its extracts and distillates as fragrance.
  Lippia Citriodora Absolute | | Lemon verbena absolute, a fresh scent rich in citral. | A sensitiser. The EU limits the absolute and does not allow the distilled oil as fragrance.
  Essential Oil Blend | | A mixture of essential oils that the label does not name. It is fragrance, from plants.
`;

export const FRAGRANCE = SCENT_COMPOUNDS + ESSENTIAL_OILS;
