import type { Tables } from '../tables.ts';

/** The commonest preparations. The others are built from the plant table. */
export const BOTANICALS: Tables = {
  plantExtract: `
    Camellia Sinensis Leaf Extract | 5 | antioxidant soothing | Green Tea Extract
    Aloe Barbadensis Leaf Juice | 5 | soothing humectant | Aloe Vera; Aloe Vera Gel; Aloe Vera Juice
    Cucumis Sativus Fruit Extract | 4 | soothing | Cucumber Extract
    Rosmarinus Officinalis Leaf Extract | 4 | antioxidant
    Glycyrrhiza Glabra Root Extract | 4 | soothing brightening antioxidant
    Chamomilla Recutita Flower Extract | 4 | soothing allergen:low
    Pyrus Malus Fruit Extract | 4
    Centella Asiatica Extract | 4 | soothing antioxidant
    Curcuma Longa Root Extract | 4 | antioxidant
    Aloe Barbadensis Leaf Extract | 4 | soothing
    Calendula Officinalis Flower Extract | 4 | soothing allergen:low
    Avena Sativa Kernel Extract | 4 | soothing
    Hordeum Vulgare Extract | 4
    Salix Alba Bark Extract | 4
    Melia Azadirachta Leaf Extract | 4
    Citrus Aurantium Dulcis Fruit Extract | 4
    Zingiber Officinale Root Extract | 4 | antioxidant
    Citrus Limon Fruit Extract | 4 | irritant:low
    Panax Ginseng Root Extract | 4 | antioxidant
    Oryza Sativa Bran Extract | 4 | antioxidant
    Scutellaria Baicalensis Root Extract | 3 | antioxidant soothing
    Saccharum Officinarum Extract | 3
    Melia Azadirachta Flower Extract | 3
    Sigesbeckia Orientalis Extract | 3
    Ocimum Sanctum Leaf Extract | 3
    Triticum Vulgare Germ Extract | 3
    Arnica Montana Flower Extract | 3 | allergen:moderate
    Coffea Arabica Seed Extract | 3 | antioxidant
    Chrysanthemum Parthenium Extract | 3 | antioxidant allergen:moderate
    Vitis Vinifera Seed Extract | 3 | antioxidant | Grapeseed Extract
    Carica Papaya Fruit Extract | 3
    Lens Esculenta Fruit Extract | 3
    Citrullus Lanatus Fruit Extract | 3
    Coccinia Indica Fruit Extract | 3
    Vanilla Planifolia Fruit Extract | 3 | fragrantPlant
    Aloe Barbadensis Leaf Juice Powder | 3 | soothing
    Lycium Barbarum Fruit Extract | 3 | antioxidant
    Acer Saccharum Extract | 3
    Helianthus Annuus Seedcake | 3
    Polygonum Cuspidatum Root Extract | 3 | antioxidant
    Rubus Idaeus Fruit Extract | 3 | antioxidant
    Vaccinium Angustifolium Fruit Extract | 3 | antioxidant
    Vitis Vinifera Fruit Extract | 3 | antioxidant
    Glycine Soja Seed Extract | 3 | antioxidant
    Medicago Sativa Extract | 3
    Vaccinium Myrtillus Fruit Extract | 3 | antioxidant
    Ananas Sativus Fruit Extract | 3
    Anthemis Nobilis Flower Extract | 3 | soothing allergen:low
    Gentiana Lutea Root Extract | 3
    Solanum Melongena Fruit Extract | 3
    Rubus Idaeus Leaf Extract | 3
    Paeonia Lactiflora Root Extract | 3
    Paeonia Suffruticosa Root Extract | 3
    Theobroma Cacao Extract | 3 | antioxidant
    Lavandula Angustifolia Flower/Leaf/Stem Extract | 3 | fragrantPlant allergen:low
    Terminalia Ferdinandiana Fruit Extract | 3 | antioxidant
    Nelumbo Nucifera Flower Extract | 3 | antioxidant
    Ocimum Basilicum Flower/Leaf Extract | 3
    Camellia Oleifera Leaf Extract | 3 | antioxidant
    Hibiscus Sabdariffa Flower Extract | 3
    Punica Granatum Extract | 3 | antioxidant
    Olea Europaea Leaf Extract | 3 | antioxidant
    Aloe Barbadensis Flower Extract | 3
    Citrus Aurantium Dulcis Peel Extract | 3 | fragrantPlant
    Lonicera Japonica Flower Extract | 3
    Lonicera Caprifolium Flower Extract | 3
    Sambucus Nigra Fruit Extract | 3 | antioxidant
    Helianthus Annuus Extract | 3
    Cocos Nucifera Fruit Extract | 3
    Portulaca Oleracea Extract | 3 | soothing
    Rosa Damascena Flower Extract | 3 | fragrantPlant allergen:low
    Salvia Officinalis Leaf Extract | 3 | antioxidant
    Ziziphus Jujuba Fruit Extract | 3
    Albizia Julibrissin Bark Extract | 3
    Crithmum Maritimum Extract | 3
    Daucus Carota Sativa Root Extract | 3 | antioxidant
    Eclipta Prostrata Extract | 3
    Rosa Canina Fruit Extract | 3 | antioxidant | Rosehip Extract
    Boswellia Serrata Extract | 3 | soothing
    Euterpe Oleracea Fruit Extract | 3 | antioxidant
    Ginkgo Biloba Leaf Extract | 3 | antioxidant
    Salix Nigra Bark Extract | 3
    Houttuynia Cordata Extract | 3 | soothing
    Pisum Sativum Extract | 3
    Oryza Sativa Extract | 3
    Althaea Officinalis Root Extract | 3 | soothing
    Chenopodium Quinoa Seed Extract | 3
    Hamamelis Virginiana Extract | 3 | irritant:low
    Rosmarinus Officinalis Extract | 2 | antioxidant
    Jasminum Officinale Flower Extract | 2 | fragrantPlant
    Jasminum Grandiflorum Flower Extract | 1 | fragrantPlant
    Lavandula Angustifolia Flower Extract | 2 | fragrantPlant allergen:low
    Cananga Odorata Flower Extract | 2 | fragrantPlant
    Achillea Millefolium Extract | 2 | allergen:moderate
    Tanacetum Vulgare Extract | 1 | allergen:moderate
    Palmitoyl Grape Seed Extract | 2 | antioxidant
    Palmitoyl Grapevine Shoot Extract | 2 | antioxidant
    Centella Asiatica Leaf Extract | 2 | soothing antioxidant
  `,
  plantWater: `
    Rosa Damascena Flower Water | 4 | fragrantPlant
    Rose Water | 2 | fragrantPlant
    Hamamelis Virginiana Water | 3 | irritant:low | Witch Hazel
    Vitis Vinifera Fruit Water | 2
    Citrus Aurantium Amara Flower Water | 2 | fragrantPlant
    Centaurea Cyanus Flower Water | 2
  `,
  algaExtract: `
    Algae Extract | 4 | | Seaweed Extract
    Chondrus Crispus Extract | 4
    Laminaria Saccharina Extract | 3
    Corallina Officinalis Extract | 3
    Chlorella Vulgaris Extract | 3
    Laminaria Digitata Extract | 3
    Plankton Extract | 3
    Hypnea Musciformis Extract | 3
    Cladosiphon Okamuranus Extract | 3
    Undaria Pinnatifida Extract | 3
    Algae Exopolysaccharides | 2
  `,
  fungusExtract: `
    Tremella Fuciformis Sporocarp Extract | 3 | humectant
    Ganoderma Lucidum Extract | 2 | antioxidant
  `,
  ferment: `
    Faex Extract | 4 | | Yeast Extract; Extrait de Levure
    Lactobacillus Ferment | 4
    Saccharomyces Lysate Extract | 3
    Lactococcus Ferment Lysate | 3
    Bifida Ferment Lysate | 3
    Galactomyces Ferment Filtrate | 3 | | Pitera
    Saccharomyces Cerevisiae Extract | 3
    Lactobacillus | 3
    Saccharomyces Ferment Filtrate | 3
    Thermus Thermophillus Ferment | 3 | | Thermus Thermophilus Ferment
    Bacillus Ferment | 3
    Lactobacillus Ferment Lysate | 3
    Saccharomyces/Xylinum/Black Tea Ferment | 2 | | Kombucha
    Alteromonas Ferment Extract | 2
    Pseudoalteromonas Ferment Extract | 2
    Micrococcus Lysate | 2
    Faex | 2 | | Yeast
    Rice Ferment Filtrate | 2 | | Sake
  `,
  animalExtract: `
    Sea Whip Extract | 3 | soothing
    Artemia Extract | 2
    Royal Jelly Extract | 2
    Royal Jelly | 1
    Propolis Extract | 2 | allergen:high | Propolis; Bee Propolis
    Propolis Cera | 1 | allergen:high | Propolis Wax
    Bee Venom | 1 | allergen:moderate irritant:low
    Snail Secretion Filtrate | 2 | humectant | Snail Mucin
    Yogurt Powder | 2
    Yogurt Extract | 1
    Yogurt | 1
    Lac | 1 | | Milk; Whole Milk
    Caprae Lac | 1 | | Goat Milk
    Nonfat Dry Milk | 1 | | Sine Adipe Lac
    Milk Lipids | 1 | | Lactis Lipida
    Colostrum | 1
    Pearl Extract | 1
    Silk Extract | 1
    Caviar Extract | 1
    Placental Extract | 1
    Egg Yolk Extract | 1
    Sea Cucumber Extract | 1
  `,
};
