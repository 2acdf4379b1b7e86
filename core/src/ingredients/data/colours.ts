import type { Tables } from '../tables.ts';

export const COLOURS: Tables = {
  pigment: `
    Mica | 5 | | CI 77019
    CI 77491 | 4 | | Red Iron Oxide; Iron Oxide Red
    CI 77492 | 4 | | Yellow Iron Oxide; Iron Oxide Yellow
    CI 77499 | 3 | | Black Iron Oxide; Iron Oxide Black
    Iron Oxides | 4
    Tin Oxide | 4 | | CI 77861
    CI 77891 | 4 | | CI 77891/Titanium Dioxide
    Caramel | 4 | | Caramel Color
    Synthetic Fluorphlogopite | 3 | | Synthetic Mica
    CI 77289 | 2 | | Chromium Hydroxide Green
    CI 77288 | 2 | | Chromium Oxide Greens
    CI 77163 | 2 | | Bismuth Oxychloride
    CI 77007 | 2 | | Ultramarines; Ultramarine Blue
    CI 75470 | 2 | animalDerived allergen:moderate | Carmine; Cochineal
    CI 75810 | 2 | | Chlorophyllin-Copper Complex
    Calcium Aluminum Borosilicate | 2
    Calcium Sodium Borosilicate | 2
    Sodium Potassium Aluminum Silicate | 2
    CI 77510 | 1 | | Ferric Ferrocyanide; Ferric Ammonium Ferrocyanide
    CI 77742 | 1 | | Manganese Violet
    CI 77266 | 1 | | Carbon Black; Black 2
    CI 77947 | 1
    CI 77000 | 1 | | Aluminum Powder
    CI 77820 | 1 | | Silver
    CI 75120 | 1 | | Annatto
    CI 75170 | 1 | animalDerived | Guanine
    Carbon | 1
    Chlorophyll | 1
    Beetroot Red | 1
  `,
  dye: `
    CI 19140 | 4 | | Yellow 5; Tartrazine; Acid Yellow 23
    CI 42090 | 4 | | Blue 1; Brilliant Blue; Acid Blue 9
    CI 14700 | 4 | | Red 4
    CI 15985 | 3 | | Yellow 6; Sunset Yellow
    CI 17200 | 3 | | Red 33
    CI 16035 | 3 | | Red 40; Allura Red
    CI 15850 | 2
    Red 6 | 1
    Red 7 | 1
    CI 60730 | 2 | | Ext. Violet 2; Acid Violet 43
    CI 60725 | 2 | | Violet 2
    CI 15510 | 2 | | Orange 4
    CI 45410 | 2
    Red 27 | 1
    Red 28 | 1
    CI 45380 | 1
    Red 21 | 1
    Red 22 | 1
    CI 61565 | 1 | | Green 6
    CI 61570 | 1 | | Green 5
    CI 42053 | 1 | | Green 3
    CI 47005 | 1 | | Yellow 10
    CI 47000 | 1 | | Yellow 11
    CI 73360 | 1 | | Red 30
    CI 26100 | 1 | | Red 17
    CI 12085 | 1 | | Red 36
    CI 16255 | 1 | | Ponceau 4R
    CI 14720 | 1 | | Carmoisine
  `,
};
