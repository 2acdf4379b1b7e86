import type { Tables } from '../tables.ts';

export const OILS: Tables = {
  plantOil: `
    Helianthus Annuus Seed Oil | 5 | | Sunflower Oil
    Simmondsia Chinensis Seed Oil | 5 | | Jojoba Oil; Simmondsia Chinensis Oil
    Persea Gratissima Oil | 4
    Glycine Soja Oil | 4
    Cocos Nucifera Oil | 4 | comedogenic occlusive
    Prunus Amygdalus Dulcis Oil | 4
    Vitis Vinifera Seed Oil | 4 | | Grapeseed Oil
    Olea Europaea Fruit Oil | 4 | | Olive Oil; Olea Europaea Oil
    Carthamus Tinctorius Seed Oil | 4 | | Safflower Oil
    Limnanthes Alba Seed Oil | 4 | | Meadowfoam Oil
    Argania Spinosa Kernel Oil | 4 | | Argan Oil; Argania Spinosa Oil; Moroccan Oil
    Ricinus Communis Seed Oil | 4 | | Castor Oil; Ricinus Communis Oil
    Rosa Canina Fruit Oil | 3 | airSensitive | Rosehip Oil; Rosehip Seed Oil
    Prunus Armeniaca Kernel Oil | 3 | | Apricot Oil
    Oenothera Biennis Oil | 3 | airSensitive
    Borago Officinalis Seed Oil | 3 | airSensitive | Borage Oil
    Moringa Oleifera Seed Oil | 3 | | Moringa Oil
    Sclerocarya Birrea Seed Oil | 3 | | Marula Oil
    Macadamia Ternifolia Seed Oil | 3
    Camelina Sativa Seed Oil | 3
    Oryza Sativa Bran Oil | 3
    Triticum Vulgare Germ Oil | 3 | comedogenic | Wheatgerm Oil
    Ribes Nigrum Seed Oil | 3
    Camellia Japonica Seed Oil | 3 | | Tsubaki Oil
    Salvia Hispanica Seed Oil | 3
    Vaccinium Macrocarpon Seed Oil | 3
    Elaeis Guineensis Oil | 3 | comedogenic
    Hippophae Rhamnoides Oil | 3
    Camellia Oleifera Seed Oil | 3
    Linum Usitatissimum Seed Oil | 2 | comedogenic | Linseed Oil; Flaxseed Oil
    Punica Granatum Seed Oil | 2
    Avena Sativa Kernel Oil | 2 | soothing | Oat Oil
    Cannabis Sativa Seed Oil | 2 | | Hemp Oil
    Macadamia Integrifolia Seed Oil | 2
    Rubus Idaeus Seed Oil | 2
    Passiflora Edulis Seed Oil | 2 | | Maracuja Oil
    Plukenetia Volubilis Seed Oil | 2
    Oryza Sativa Germ Oil | 2
    Corylus Avellana Seed Oil | 2 | | Hazelnut Oil
    Cucumis Sativus Seed Oil | 2
    Zea Mays Oil | 2
    Camellia Sinensis Seed Oil | 2
    Orbignya Oleifera Seed Oil | 2 | | Babassu Oil
    Prunus Domestica Seed Oil | 2
    Rosa Rubiginosa Seed Oil | 2 | airSensitive
    Rosa Canina Seed Oil | 2 | airSensitive
    Rosa Moschata Seed Oil | 2 | airSensitive
    Echium Plantagineum Seed Oil | 2
    Olus Oil | 2 | | Vegetable Oil; Olus; Huile Végétale
    Aleurites Moluccana Seed Oil | 2
    Crambe Abyssinica Seed Oil | 2
    Gossypium Herbaceum Seed Oil | 2 | | Cottonseed Oil
    Silybum Marianum Seed Oil | 2
    Sesamum Indicum Seed Oil | 3 | | Sesame Oil
    Adansonia Digitata Seed Oil | 2 | | Baobab Oil
    Citrullus Lanatus Seed Oil | 2
    Canola Oil | 2
    Euterpe Oleracea Fruit Oil | 2
    Nigella Sativa Seed Oil | 2 | allergen:low | Black Seed Oil
    Brassica Campestris Seed Oil | 2 | | Rapeseed Oil
    Calophyllum Inophyllum Seed Oil | 2 | | Tamanu Oil
    Coffea Arabica Seed Oil | 2
    Mauritia Flexuosa Fruit Oil | 2
    Schinziophyton Rautanenii Kernel Oil | 2
    Cucurbita Pepo Seed Oil | 1
    Arachis Hypogaea Oil | 1 | | Arachis Oil
    Juglans Regia Seed Oil | 1
    Bertholletia Excelsa Seed Oil | 1
  `,
  butter: `
    Butyrospermum Parkii Butter | 5 | | Shea Butter; Butyrospermum Parkii; Beurre de Karité
    Theobroma Cacao Seed Butter | 3 | comedogenic | Cocoa Butter
    Mangifera Indica Seed Butter | 3 | | Mango Butter
    Astrocaryum Murumuru Seed Butter | 3 | | Murumuru Butter
    Butyrospermum Parkii Butter Extract | 3
    Theobroma Grandiflorum Seed Butter | 2 | | Cupuacu Butter
    Simmondsia Chinensis Butter | 2
    Garcinia Indica Seed Butter | 1 | | Kokum Butter
    Shorea Stenoptera Seed Butter | 1 | | Illipe Butter
  `,
};
