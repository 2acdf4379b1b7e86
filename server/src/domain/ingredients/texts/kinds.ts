import type { Kind } from '@dewprint/core/ingredients';

const SELDOM = 'Seldom causes trouble.';
const PLANT = 'Usually well tolerated. Any plant can cause an allergy in a few people.';
const RICH = 'Usually well tolerated. A lot of it can feel heavy on oily skin.';

/** What holds for every ingredient of a kind: why it matters, and what to watch for. */
export const KIND_TEXTS: Record<Kind, readonly [why: string, caution: string]> = {
  water: [
    'The base in which the water-soluble ingredients are dissolved.',
    'Nothing to watch for.',
  ],
  solvent: [
    'Dissolves or carries other ingredients so that they spread evenly.',
    'Solvents can help other ingredients into the skin, including any that sting.',
  ],
  volatileAlcohol: [
    'Evaporates quickly, which makes a product feel light and dry fast.',
    'High in a list it can dry or sting. A little, near the end, seldom matters.',
  ],
  propellant: [
    'Pushes the product out of its can or makes it foam, then evaporates.',
    'Avoid breathing in the spray, and keep the can away from heat.',
  ],
  humectant: ['Holds water in the outer skin, which keeps it supple.', SELDOM],
  glycol: [
    'Holds a little water, dissolves other ingredients and supports the preservatives.',
    'Can sting broken skin when there is a lot of it.',
  ],
  sugar: ['A sugar or a relative of one, which binds water at the surface of the skin.', SELDOM],
  aminoAcid: [
    'Amino acids are part of the mixture with which skin holds its own water, and do the same job in a product.',
    SELDOM,
  ],
  protein: [
    'Forms a soft film that holds water. It stays on the surface and does not rebuild the skin’s own proteins.',
    'Take care if you are allergic to its source, above all on broken skin.',
  ],
  emollient: ['Softens and smooths the skin, and helps the product to spread.', RICH],
  occlusive: ['Leaves a protective layer that slows the loss of water.', RICH],
  plantOil: ['A fatty oil that softens the skin and slows the loss of water.', RICH],
  butter: ['A solid plant fat that softens dry skin and makes a product richer.', RICH],
  wax: ['Firms a product and leaves a light protective layer.', RICH],
  fattyAlcohol: [
    'A waxy or oily alcohol that thickens and softens. It does not dry the skin as ethanol can.',
    SELDOM,
  ],
  fattyAcid: ['A building block of fats that softens skin and gives a product body.', SELDOM],
  lipid: ['Resembles the fats between skin cells, which keep water in and irritants out.', SELDOM],
  silicone: [
    'Silicones give slip and a smooth finish, and are among the least reactive ingredients.',
    'Seldom irritates or blocks pores.',
  ],
  emulsifier: ['Keeps oil and water mixed, so that the product stays even.', SELDOM],
  surfactant: [
    'Lifts oil and dirt so that they rinse away, or builds the foam.',
    'Can dry the skin with long or frequent washing.',
  ],
  mildSurfactant: [
    'A gentler kind of cleansing agent, which takes less of the skin’s own oil with it.',
    'Usually well tolerated, though any cleanser can sting the eyes.',
  ],
  harshSurfactant: [
    'Cleans and foams strongly, and removes some of the skin’s own fats too.',
    'Can leave dry or sensitive skin tight. Milder cleansing agents beside it soften the effect.',
  ],
  soap: [
    'A true soap, made from fat and alkali. It cleans thoroughly, and small amounts hold creams together.',
    'Soap is alkaline, so washing with it can leave dry or sensitive skin tight.',
  ],
  conditioner: [
    'Carries a positive charge, so it clings to skin and hair and leaves them smooth.',
    'Usually well tolerated in the small amounts used.',
  ],
  thickener: ['Thickens the product and stops it from separating.', SELDOM],
  polymer: [
    'A large molecule that thickens, sets or smooths a product, and stays on the surface.',
    'Seldom irritates. Several layers of products can roll up into crumbs.',
  ],
  filmFormer: [
    'Dries to a thin film, which smooths the skin or helps the product stay put.',
    SELDOM,
  ],
  powder: ['A fine solid that adjusts the feel, body or shine of a product.', SELDOM],
  clay: [
    'Soaks up oil from the surface, so skin looks matt for a while.',
    'Can leave dry skin tight.',
  ],
  scrub: [
    'Hard particles that rub off dead skin.',
    'Use a light touch, and keep it off inflamed spots and sore skin.',
  ],
  mineral: [
    'A mineral, usually present in a trace. There is little evidence of an effect at that level.',
    SELDOM,
  ],
  salt: [
    'A salt that adjusts thickness or stability, or arrives with another ingredient.',
    'Seldom causes trouble, though a lot of it stings broken skin.',
  ],
  phAdjuster: [
    'Sets or holds the product’s acidity.',
    'The finished product’s pH matters more than the ingredient that set it.',
  ],
  chelator: [
    'Binds traces of metal that would spoil the product, and helps its preservatives.',
    SELDOM,
  ],
  stabiliser: [
    'Protects the formula itself from air or light.',
    'Used in small amounts, and usually well tolerated.',
  ],
  aid: ['Carries, coats or otherwise supports another ingredient.', SELDOM],
  sweetener: ['Improves the taste of a product that is used on or near the lips.', SELDOM],
  preservative: [
    'Stops bacteria or mould from growing, which any product with water needs.',
    'Used in small amounts. A few people become allergic to one preservative or another.',
  ],
  booster: [
    'Holds back microbes, so that less conventional preservative is needed.',
    'Usually well tolerated. It occasionally stings very reactive skin.',
  ],
  retinoid: [
    'A form of vitamin A. The family speeds cell renewal, though its members differ widely in strength.',
    'Can dry or irritate at first, so start on a few nights a week.',
  ],
  vitaminC: [
    'A form of vitamin C. Derivatives keep better than the pure acid, but are less well studied.',
    'Usually gentler than pure ascorbic acid.',
  ],
  vitamin: [
    'A vitamin, added to condition the skin. Its effect from the outside is little studied.',
    SELDOM,
  ],
  acid: [
    'Loosens dead cells, so that skin looks smoother.',
    'Can sting or peel if used too often.',
  ],
  enzyme: [
    'Breaks down protein or oil at the surface of the skin.',
    'Can irritate sensitive skin.',
  ],
  antioxidant: [
    'Slows oxidation in the product, and may limit some of the damage from sun and pollution.',
    SELDOM,
  ],
  brightener: [
    'Used to fade dark marks, over two or three months.',
    'Usually well tolerated. Marks return without daily sunscreen.',
  ],
  mercury: ['Mercury blocks pigment.', 'It passes through the skin and harms the body.'],
  acneActive: [
    'Used to reduce spots or oiliness.',
    'Can dry the skin, above all beside other actives.',
  ],
  soother: ['Added to calm redness and discomfort.', SELDOM],
  peptide: [
    'A short chain of amino acids, mostly aimed at lines or firmness. The evidence tends to come from its maker.',
    SELDOM,
  ],
  active: [
    'Added to condition the skin. There is little independent research on most such ingredients.',
    SELDOM,
  ],
  medicine: [
    'A medicine, not a cosmetic ingredient.',
    'Use it as its leaflet, your doctor or your pharmacist directs.',
  ],
  mineralFilter: ['A mineral that absorbs and scatters UV light.', 'Can leave a white cast.'],
  organicFilter: [
    'Absorbs UV light. The protection depends on the whole formula, so go by the SPF.',
    'Usually well tolerated. Some filters sting the eyes.',
  ],
  selfTan: [
    'Browns the outermost skin for a few days.',
    'The colour does not protect from the sun.',
  ],
  deodorant: ['Reduces sweat or its smell.', 'Can sting freshly shaved skin.'],
  perfume: ['A blend of scent ingredients.', 'A common cause of cosmetic allergy.'],
  aromaChemical: [
    'A scent compound. It is there for the smell, not for the skin.',
    'Best avoided if fragrance bothers your skin.',
  ],
  essentialOil: [
    'The concentrated scent of a plant: a mixture of many fragrance compounds.',
    'Can irritate or cause allergy as perfume can, more so once it has aged in air.',
  ],
  sensate: [
    'Acts on the skin’s temperature nerves, so it feels cool or warm.',
    'Can sting sensitive skin and the eyes.',
  ],
  plantExtract: [
    'A plant extract, usually present in a small amount. Its effect depends on how it was made, which a label does not say.',
    PLANT,
  ],
  plantWater: ['Water distilled or pressed from a plant. It acts mostly as water does.', PLANT],
  plantPowder: ['Ground plant material, which adds texture, colour or a mild polish.', PLANT],
  algaExtract: [
    'From seaweed or microalgae, whose sugars hold water at the surface. Wider claims rest mostly on laboratory work.',
    SELDOM,
  ],
  fungusExtract: [
    'From a fungus, whose sugars hold water at the surface. Wider claims rest mostly on laboratory work.',
    SELDOM,
  ],
  ferment: [
    'Made by growing yeast or bacteria, which leaves sugars, acids and amino acids. It is not normally alive in the product.',
    SELDOM,
  ],
  animalExtract: [
    'An animal product, added to soften or condition the skin.',
    'Take care if you are allergic to its source.',
  ],
  pigment: ['Gives the product colour, cover or shimmer.', SELDOM],
  dye: ['A synthetic dye that colours the product.', 'Used in traces, and seldom causes trouble.'],
  hairDye: [
    'Forms lasting colour inside the hair.',
    'Can cause severe allergy. Keep it off the face.',
  ],
  hairChemical: [
    'Bleaches, opens or reshapes hair.',
    'Can irritate the skin. Follow the directions closely.',
  ],
  monomer: [
    'A reactive liquid that hardens into a nail coating or glue.',
    'Keep it off the skin until it has set.',
  ],
};
