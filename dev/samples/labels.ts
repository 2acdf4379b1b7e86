/** An invented product, with a formula that is typical of its kind. */
export interface SampleLabel {
  key: string;
  productName: string;
  /** Claims, directions and other print around the list. */
  lines: string[];
  ingredients: string;
}

const BARRIER_CREAM_LINES = [
  'Helps restore the skin barrier. 24-hour hydration.',
  'Directions: smooth over face and neck, morning and evening.',
];

export const SAMPLE_LABELS: SampleLabel[] = [
  {
    key: 'gentleCleanser',
    productName: 'Stillwater Gentle Milk Cleanser',
    lines: [
      'Fragrance-free. Sulfate-free. For sensitive skin.',
      'Directions: massage one or two pumps onto damp skin, then rinse.',
    ],
    ingredients:
      'Aqua, Glycerin, Cetearyl Alcohol, Coco-Glucoside, Caprylic/Capric Triglyceride, Sodium Cocoyl Isethionate, Panthenol, Allantoin, Xanthan Gum, Citric Acid, Sodium Benzoate, Potassium Sorbate',
  },
  {
    key: 'foamingWash',
    productName: 'Northlight Deep Foaming Face Wash',
    lines: ['Oil-free. Dermatologist tested.', 'Directions: lather with water and rinse well.'],
    ingredients:
      'Aqua, Sodium Lauryl Sulfate, Sodium Laureth Sulfate, Cocamidopropyl Betaine, Sodium Chloride, Glycerin, Parfum (Fragrance), Menthol, Citric Acid, Disodium EDTA, Methylchloroisothiazolinone, Methylisothiazolinone, Limonene, Linalool, CI 42090',
  },
  {
    key: 'hydratingSerum',
    productName: 'Stillwater Hyaluronic Serum',
    lines: [
      'Hydrating and soothing. Free from fragrance, parabens and silicones. Vegan.',
      'Directions: press a few drops from the dropper onto damp skin.',
    ],
    ingredients:
      'Aqua, Glycerin, Propanediol, Sodium Hyaluronate, Panthenol, Betaine, Sodium PCA, Allantoin, Hydroxyethylcellulose, Citric Acid, 1,2-Hexanediol, Ethylhexylglycerin',
  },
  {
    key: 'niacinamideSerum',
    productName: 'Fernhollow Niacinamide Serum',
    lines: [
      'Brightening. Oil-free and non-comedogenic.',
      'Directions: apply before moisturiser, morning and evening.',
    ],
    ingredients:
      'Aqua, Niacinamide 5%, Pentylene Glycol, Glycerin, Zinc PCA, Glycyrrhiza Glabra Root Extract, Sodium Hyaluronate, Xanthan Gum, Phenoxyethanol, Ethylhexylglycerin',
  },
  {
    key: 'vitaminCSerum',
    productName: 'Northlight Vitamin C Serum',
    lines: [
      'Brightening antioxidant serum. Alcohol-free.',
      'Directions: apply four drops with the dropper each morning.',
    ],
    ingredients:
      'Aqua, Ascorbic Acid 15%, Ethoxydiglycol, Propanediol, Glycerin, Laureth-23, Tocopherol, Ferulic Acid, Panthenol, Sodium Hyaluronate, Sodium Hydroxide, Phenoxyethanol',
  },
  {
    key: 'retinolSerum',
    productName: 'Fernhollow Retinol Night Serum',
    lines: [
      'Anti-ageing: smooths the look of fine lines. Fragrance-free.',
      'Directions: apply one pump at night. Airless pump.',
    ],
    ingredients:
      'Aqua, Squalane, Glycerin, Caprylic/Capric Triglyceride, Dimethicone, Cetearyl Alcohol, Polysorbate 20, Retinol 0.3%, Bisabolol, Tocopherol, Ceramide NP, Carbomer, BHT, Sodium Hydroxide, Phenoxyethanol',
  },
  {
    key: 'barrierCream',
    productName: 'Stillwater Barrier Cream',
    lines: ['Fragrance-free. Non-comedogenic.', ...BARRIER_CREAM_LINES],
    ingredients:
      'Aqua, Glycerin, Caprylic/Capric Triglyceride, Cetearyl Alcohol, Petrolatum, Niacinamide, Dimethicone, Ceramide NP, Ceramide AP, Cholesterol, Phytosphingosine, Sodium Hyaluronate, Allantoin, Glyceryl Stearate, Carbomer, Xanthan Gum, Tocopherol, Disodium EDTA, Phenoxyethanol, Ethylhexylglycerin',
  },
  {
    key: 'barrierCreamReformulated',
    productName: 'Stillwater Barrier Cream',
    lines: ['Non-comedogenic.', ...BARRIER_CREAM_LINES],
    ingredients:
      'Aqua, Glycerin, Caprylic/Capric Triglyceride, Cetearyl Alcohol, Butyrospermum Parkii Butter, Niacinamide, Dimethicone, Ceramide NP, Ceramide AP, Cholesterol, Phytosphingosine, Sodium Hyaluronate, Allantoin, Glyceryl Stearate, Carbomer, Xanthan Gum, Tocopherol, Disodium EDTA, Phenoxyethanol, Ethylhexylglycerin, Parfum',
  },
  {
    key: 'roseCream',
    productName: 'Maison Aubrel Velvet Rose Cream',
    lines: [
      'Rich, hydrating moisturiser. Hypoallergenic. Paraben-free.',
      'Directions: warm a little between the fingers. Close the jar after use.',
    ],
    ingredients:
      'Aqua, Isopropyl Myristate, Cocos Nucifera Oil, Glycerin, Cetearyl Alcohol, Alcohol Denat., Glyceryl Stearate, Cera Alba, Parfum (Fragrance), Rosa Damascena Flower Oil, Tocopheryl Acetate, Retinyl Palmitate, Carbomer, Triethanolamine, Phenoxyethanol, Linalool, Citronellol, Geraniol, Hydroxycitronellal, CI 17200',
  },
  {
    key: 'lavenderCream',
    productName: 'Fernhollow Lavender Night Cream',
    lines: [
      'Calming moisturiser. No synthetic fragrance. Vegan.',
      'Directions: smooth over the face before bed.',
    ],
    ingredients:
      'Aqua, Helianthus Annuus Seed Oil, Glycerin, Butyrospermum Parkii Butter, Cetearyl Olivate, Sorbitan Olivate, Aloe Barbadensis Leaf Juice, Lavandula Angustifolia Oil, Tocopherol, Xanthan Gum, Sodium Benzoate, Potassium Sorbate, Citric Acid, Linalool',
  },
  {
    key: 'mineralSunscreen',
    productName: 'Stillwater Mineral Sunscreen SPF 30',
    lines: [
      'Broad spectrum. Fragrance-free. For sensitive skin.',
      'Directions: squeeze from the tube and apply generously before sun exposure.',
    ],
    ingredients:
      'Aqua, Zinc Oxide, C12-15 Alkyl Benzoate, Caprylic/Capric Triglyceride, Titanium Dioxide, Glycerin, Dimethicone, Polyhydroxystearic Acid, Cetearyl Alcohol, Bisabolol, Tocopherol, Silica, Xanthan Gum, Phenoxyethanol, Ethylhexylglycerin',
  },
  {
    key: 'drugFactsSunscreen',
    productName: 'Northlight Daily Sunscreen SPF 50',
    lines: [
      'Broad spectrum. Oil-free. Water resistant (80 minutes).',
      'Drug Facts',
      'Active ingredients: Avobenzone 3%, Homosalate 10%, Octisalate 5%, Octocrylene 7%',
      'Purpose: Sunscreen',
      'Directions: apply liberally 15 minutes before sun exposure.',
    ],
    ingredients:
      'Water, Glycerin, Dimethicone, Silica, Styrene/Acrylates Copolymer, Butyloctyl Salicylate, Glyceryl Stearate, PEG-100 Stearate, Tocopheryl Acetate, Xanthan Gum, Disodium EDTA, Phenoxyethanol, Chlorphenesin',
  },
  {
    key: 'acidPeel',
    productName: 'Northlight Glycolic Peel Treatment',
    lines: [
      'Exfoliating overnight treatment for brighter skin.',
      'Directions: use in the evening, up to three times a week.',
    ],
    ingredients:
      'Aqua, Glycolic Acid 10%, Alcohol Denat., Lactic Acid, Propanediol, Sodium Hydroxide, Hamamelis Virginiana Water, Salicylic Acid, Glycerin, Aloe Barbadensis Leaf Juice, Hydroxyethylcellulose, Phenoxyethanol',
  },
  {
    key: 'spotGel',
    productName: 'Fernhollow Acne Spot Treatment',
    lines: [
      'Clears blemishes. Oil-free.',
      'Drug Facts',
      'Active ingredient: Benzoyl Peroxide 2.5%',
      'Purpose: Acne treatment',
      'Directions: cover the affected area with a thin layer once a day.',
    ],
    ingredients:
      'Water, Glycerin, Propylene Glycol, Carbomer, Allantoin, Disodium EDTA, Sodium Hydroxide, Phenoxyethanol',
  },
];

export function labelTextOf({ productName, lines, ingredients }: SampleLabel): string {
  const heading = lines.includes('Drug Facts') ? 'Inactive ingredients' : 'Ingredients';
  return [productName, ...lines, `${heading}: ${ingredients}.`].join('\n');
}
