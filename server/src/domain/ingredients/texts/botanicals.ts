export const BOTANICALS = `
  Camellia Sinensis Leaf Extract | moderate | Green tea is among the best-studied plant antioxidants. In small trials it reduced redness, oiliness and sun damage.
  Aloe Barbadensis Leaf Juice | limited | Aloe is nearly all water, with sugars that hydrate and feel cooling. Trials on sunburn have been mixed.
  Aloe Barbadensis Leaf Extract | limited | An extract of aloe leaf, whose sugars hydrate lightly and soothe.
  Aloe Barbadensis Leaf Juice Powder | limited | Dried aloe juice. It is so concentrated that a little, low in a list, equals much more fresh juice.
  Centella Asiatica Extract | moderate | Also called cica. Its compounds calm inflammation and support repair, though extracts vary a good deal in strength. | Usually well tolerated. Allergy is rare.
  Glycyrrhiza Glabra Root Extract | moderate | Liquorice root calms redness, and its glabridin slows pigment production.
  Avena Sativa Kernel Extract | moderate | Oat extract carries avenanthramides, which ease itching and redness. | Well tolerated. Oat allergy is rare.
  Chamomilla Recutita Flower Extract | limited | German chamomile, a traditional remedy whose bisabolol and apigenin calm the skin. | Usually well tolerated.
  Anthemis Nobilis Flower Extract | limited | Roman chamomile, traditionally used to calm the skin. | Usually well tolerated.
  Calendula Officinalis Flower Extract | limited | Pot marigold, a traditional remedy for chapped or irritated skin. | Usually well tolerated.
  Arnica Montana Flower Extract | limited | A traditional remedy for bruises and puffiness. Trials have been mixed. | A well-known plant allergen. Keep it off broken skin.
  Chrysanthemum Parthenium Extract | limited | Feverfew, an antioxidant that reduces redness. | Its parthenolide is a strong allergen. Many cosmetic grades have it removed, but a label does not say.
  Achillea Millefolium Extract | limited | Yarrow, a traditional astringent and wound herb. | A recognised plant allergen.
  Tanacetum Vulgare Extract | limited | Tansy, a strong-smelling herb with little evidence in skincare. | A recognised plant allergen.
  Cucumis Sativus Fruit Extract | limited | Cucumber is mostly water and sugars, and feels mildly soothing.
  Rosmarinus Officinalis Leaf Extract; Rosmarinus Officinalis Extract | limited | Rosemary’s antioxidants keep a product’s oils fresh. Unlike the essential oil, it has little scent.
  Pyrus Malus Fruit Extract | limited | Apple extract supplies sugars that hold water. It has too little acid to exfoliate.
  Curcuma Longa Root Extract | limited | Turmeric is an antioxidant that calms inflammation in the laboratory, with a few small trials in people. | It can tint skin yellow, and is an occasional allergen.
  Hordeum Vulgare Extract | limited | Barley extract, often part of a blend meant to support the barrier. | Gluten on the skin does not affect coeliac disease, unless it is swallowed.
  Triticum Vulgare Germ Extract | limited | Wheat germ supplies fats and vitamin E that condition the skin. | Take care if you are allergic to wheat. On the skin it does not affect coeliac disease.
  Salix Alba Bark Extract; Salix Nigra Bark Extract | limited | Willow bark holds salicin, a relative of salicylic acid. Skin converts little of it, so it soothes more than it exfoliates. | Take care if aspirin gives you a reaction.
  Melia Azadirachta Leaf Extract | limited | Neem leaf, a traditional Indian remedy for spots, which is antibacterial in the laboratory.
  Melia Azadirachta Flower Extract | limited | Neem flower, usually part of a plant blend that colours or conditions a product.
  Coccinia Indica Fruit Extract | | Ivy gourd, usually part of a plant blend that colours a product without dyes.
  Ocimum Sanctum Leaf Extract | limited | Holy basil, an antioxidant herb, often part of a plant blend that colours a product.
  Citrus Aurantium Dulcis Fruit Extract | limited | Orange extract, often part of a fruit acid blend. It supplies little acid or vitamin C.
  Citrus Limon Fruit Extract | limited | Lemon extract, often part of a fruit acid blend. There is little evidence that it brightens. | It can sting sensitive skin.
  Saccharum Officinarum Extract | limited | Sugar cane extract is sold as natural glycolic acid, but usually holds too little to exfoliate.
  Acer Saccharum Extract | limited | Sugar maple extract, part of a fruit acid blend that is much milder than pure acids.
  Carica Papaya Fruit Extract | limited | Papaya can supply the enzyme papain, though an extract may have little that is still active. | Take care if you are allergic to papaya or latex.
  Zingiber Officinale Root Extract | limited | Ginger is an antioxidant, often paired with bisabolol to calm redness.
  Panax Ginseng Root Extract | limited | Ginseng’s saponins are antioxidants, with a few small studies on fine lines.
  Oryza Sativa Bran Extract | limited | Rice bran supplies ferulic acid, oryzanol and softening fats.
  Scutellaria Baicalensis Root Extract | limited | Skullcap root is rich in baicalin, which calms inflammation in the laboratory.
  Sigesbeckia Orientalis Extract | limited | A traditional wound herb, used for redness and firmness on evidence from its makers.
  Coffea Arabica Seed Extract | limited | Coffee bean extract supplies antioxidants and a little caffeine.
  Vitis Vinifera Seed Extract | limited | Grape seeds are rich in proanthocyanidins, which are strong antioxidants in the laboratory.
  Vitis Vinifera Fruit Extract | limited | Grape extract supplies sugars and some antioxidants.
  Polygonum Cuspidatum Root Extract | limited | Japanese knotweed, the usual natural source of the antioxidant resveratrol.
  Lens Esculenta Fruit Extract | limited | Lentil extract, usually part of a hydrating blend with apple and watermelon.
  Citrullus Lanatus Fruit Extract | limited | Watermelon supplies sugars and the amino acid citrulline, which hold water.
  Lycium Barbarum Fruit Extract | limited | Goji berry supplies antioxidants and water-binding sugars.
  Rubus Idaeus Fruit Extract | limited | Raspberry extract supplies sugars and small amounts of antioxidants.
  Vaccinium Angustifolium Fruit Extract | limited | Blueberry extract supplies antioxidant pigments, usually in small amounts.
  Helianthus Annuus Seedcake | limited | What is left of sunflower seeds after pressing, used in blends meant to support the barrier.
  Vanilla Planifolia Fruit Extract | | Vanilla extract, mostly there for its scent. | An uncommon allergen, mostly in people who react to balsam of Peru.
  Lavandula Angustifolia Flower/Leaf/Stem Extract; Lavandula Angustifolia Flower Extract | limited | Lavender extract carries some of the plant’s scent, though much less than its oil does. | Best avoided if fragrance bothers your skin.
  Rosa Damascena Flower Extract | limited | Rose petal extract, which ranges from a mild antioxidant infusion to a concentrated scent. | Best avoided if fragrance bothers your skin.
  Jasminum Officinale Flower Extract; Jasminum Grandiflorum Flower Extract | | Jasmine extract is mostly there for its scent, and may be the concentrated absolute. | Best avoided if fragrance bothers your skin.
  Cananga Odorata Flower Extract | | Ylang-ylang extract, there for its heavy floral scent. | Best avoided if fragrance bothers your skin.
  Rosa Damascena Flower Water | limited | Rose water is left from distilling rose oil. It refreshes, and scents a product lightly. | It holds traces of geraniol and citronellol, in case fragrance bothers your skin.
  Hamamelis Virginiana Water; Hamamelis Virginiana Extract | limited | Witch hazel is a mild astringent that briefly tightens skin and reduces shine. | It often comes with alcohol, and can dry the skin with daily use.
  Algae Extract | limited | An extract of unnamed seaweeds, whose sugars hold water. What else it does depends on the species.
  Chondrus Crispus Extract | limited | Irish moss, a red seaweed whose carrageenan forms a soft, hydrating gel.
  Laminaria Saccharina Extract | limited | Sugar kelp holds water, and is used against oiliness on evidence from its makers.
  Laminaria Digitata Extract | limited | Oarweed, a brown kelp whose alginates hold water on the skin.
  Corallina Officinalis Extract | limited | A chalky red seaweed, rich in minerals, and often part of a plant blend that colours a product.
  Chlorella Vulgaris Extract | limited | A green microalga rich in amino acids, used for firmness on laboratory evidence.
  Faex Extract | limited | Yeast extract supplies amino acids, sugars and beta-glucan. It is not alive and cannot cause an infection.
  Lactobacillus Ferment | limited | Made with lactic bacteria. It may calm skin, and often helps preserve the product. It is not a live probiotic.
  Snail Secretion Filtrate | limited | Filtered snail mucus, a mix of proteins and sugars that hydrates and leaves a smooth film. | Take care if you are allergic to snails or dust mites.
  Propolis Extract; Propolis Cera | limited | The resin with which bees seal their hive. It is antibacterial, with some evidence on healing. | A frequent contact allergen, which can cross-react with balsam of Peru.
  Bee Venom | limited | Used in traces to plump the skin, with a few small studies behind it. | Avoid it if you are allergic to bee stings.
`;
