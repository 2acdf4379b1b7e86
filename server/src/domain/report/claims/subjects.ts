import { belongsTo, isMain, type Component } from '../formula/formula.ts';
import { isAlkali } from '../formula/groups.ts';
import { absenceOf } from './absence.ts';
import { beyondAList, type Judge } from './judgement.ts';
import { judgeNaturalScent } from './judges.ts';

/** Something that a label can say that it is free from. */
export interface Subject {
  text: string;
  judge: Judge;
  /** The narrower claim that "synthetic" or "artificial" makes of it. */
  synthetic?: Subject;
}

const isPerfume = ({ identity }: Component): boolean => identity?.kind === 'perfume';

const carriesScent = (it: Component): boolean =>
  it.identity?.kind === 'plantWater'
    ? belongsTo(it, 'fragrantPlant')
    : belongsTo(it, 'fragranceAllergen') && !belongsTo(it, 'preservative');

const DYE_FREE: Subject = {
  text: 'No synthetic dyes',
  judge: absenceOf({ families: ['syntheticDye'], noun: 'synthetic dye' }),
};

/** `words` is a phrase with no capturing group. Longer names come before those inside them. */
export const SUBJECTS: (Subject & { words: string })[] = [
  {
    text: 'Fragrance-free',
    words: 'fragrances?|perfumes?|parfums?|profumo|duftstoffe?',
    judge: absenceOf({
      families: ['fragrance', 'essentialOil'],
      noun: 'perfume, scent ingredient or essential oil',
      borderline: [carriesScent, 'That is not perfume, but it carries scent compounds.'],
      lookAlikes: [
        /^Benzyl Alcohol$/,
        'as a preservative; it can still matter to a fragrance allergy',
      ],
    }),
    synthetic: { text: 'No synthetic fragrance', judge: judgeNaturalScent },
  },
  {
    text: 'Essential-oil-free',
    words: 'essential oils?|huiles? essentielles?',
    judge: absenceOf({
      families: ['essentialOil'],
      noun: 'essential oil',
      hiddenIn: [isPerfume, 'A perfume blend can hold essential oils without naming them.'],
    }),
  },
  {
    text: 'Mineral oil-free',
    words: 'mineral oils?|petrolatum|petroleum|paraffins?|huiles? minerales?',
    judge: absenceOf({ families: ['mineralOil'], noun: 'mineral oil, petrolatum or paraffin' }),
  },
  {
    text: 'Palm-free',
    words: 'palm oil',
    judge: beyondAList('Many ingredients can be made from palm oil, and a list gives no sources.'),
  },
  {
    text: 'Nut-free',
    words: '(?:tree |pea|(?<!coco))nuts?(?: oils?)?(?!ri)',
    judge: absenceOf({ families: ['treeNut', 'peanut'], noun: 'tree nut or peanut ingredient' }),
  },
  {
    text: 'Oil-free',
    words: '(?<!coconut )oils?(?!y|iness| control| slick)',
    judge: absenceOf({
      families: ['oil'],
      noun: 'plant, animal or mineral oil',
      borderline: [
        (it) => belongsTo(it, 'plantOil', 'essentialOil'),
        'Makers differ on whether butters and essential oils count.',
      ],
      lookAlikes: [/^PEG.* Oil/, 'that is an emulsifier made from oil'],
    }),
  },
  {
    text: 'Alcohol-free',
    words: 'alcohols?|(?<!oxy)ethanol|alcool|alkohol',
    judge: absenceOf({
      families: ['dryingAlcohol'],
      noun: 'drying alcohol',
      lookAlikes: [/ Alcohols?$/, 'the claim is about ethanol, not fatty or preservative alcohols'],
    }),
  },
  {
    text: 'Paraben-free',
    words: 'paraben(?:os|es|[sei])?',
    judge: absenceOf({ families: ['paraben'], noun: 'paraben' }),
  },
  {
    text: 'Sulfate-free',
    words: '(?<!(?:lauryl|laureth) )sul(?:f|ph)at(?:es?|os)',
    judge: absenceOf({
      families: ['sulfate'],
      noun: 'sulfate detergent',
      lookAlikes: [
        /sulf(ate|o)/i,
        'the claim does not cover mineral salts or other sulfur compounds',
      ],
    }),
  },
  {
    text: 'SLS-free',
    words: 'sls|sodium lauryl sul(?:f|ph)ate',
    judge: absenceOf({ families: ['sulfate'], only: /Lauryl|Coco/, noun: 'lauryl sulfate' }),
  },
  {
    text: 'SLES-free',
    words: 'sles|sodium laureth sul(?:f|ph)ate',
    judge: absenceOf({ families: ['sulfate'], only: /Laureth/, noun: 'laureth sulfate' }),
  },
  {
    text: 'Silicone-free',
    words: 'sili[ck]on(?:es?|as?|s)?',
    judge: absenceOf({
      families: ['silicone'],
      noun: 'silicone',
      lookAlikes: [/Silica/, 'silica and silicates are minerals'],
    }),
  },
  {
    text: 'Phthalate-free',
    words: 'ph?thalates?',
    judge: absenceOf({
      families: ['phthalate'],
      noun: 'phthalate',
      hiddenIn: [isPerfume, 'A perfume blend need not name its solvents.'],
    }),
  },
  {
    text: 'Soap-free',
    words: 'soaps?(?!y)|savon',
    judge: absenceOf({
      families: ['soap'],
      noun: 'soap',
      borderline: [
        (it) => isAlkali(it) && isMain(it),
        'That much alkali usually turns fats into soap.',
      ],
    }),
  },
  {
    text: 'PEG-free',
    words: 'pegs?',
    judge: absenceOf({ families: ['peg'], noun: 'PEG compound' }),
  },
  { ...DYE_FREE, text: 'Dye-free', words: 'dyes?' },
  {
    text: 'Colourant-free',
    words: 'colou?r(?:ants?|ings?|s)?|farbstoffe?',
    judge: absenceOf({ families: ['colourant'], noun: 'colourant' }),
    synthetic: DYE_FREE,
  },
  {
    text: 'Formaldehyde-free',
    words: 'formaldehydes?(?: (?:releasers?|donors?))?',
    judge: absenceOf({ families: ['formaldehydeReleaser'], noun: 'source of formaldehyde' }),
  },
  {
    text: 'Isothiazolinone-free',
    words: '(?:methyl)?(?:chloro)?isothiazolinones?|\\bmci\\b',
    judge: absenceOf({ families: ['isothiazolinone'], noun: 'isothiazolinone' }),
  },
  {
    text: 'Preservative-free',
    words: 'preservatives?|conservateurs?',
    judge: absenceOf({
      families: ['preservative'],
      noun: 'preservative',
      borderline: [
        (it) => it.identity?.kind === 'booster',
        'Such ingredients do a preservative’s job without counting as one in law.',
      ],
    }),
    synthetic: {
      text: 'No synthetic preservatives',
      judge: beyondAList('A list does not say how a preservative was made.'),
    },
  },
  {
    text: 'Lanolin-free',
    words: 'lanoline?',
    judge: absenceOf({ families: ['lanolin'], noun: 'lanolin' }),
  },
  {
    text: 'Gluten-free',
    words: 'gluten',
    judge: absenceOf({
      families: ['gluten'],
      only: /Gluten|Protein|Flour/,
      noun: 'wheat, barley or rye ingredient',
      borderline: [
        (it) => belongsTo(it, 'gluten'),
        'Refining can remove a cereal’s gluten, but a list cannot show that.',
      ],
    }),
  },
  {
    text: 'Soy-free',
    words: 'soya?',
    judge: absenceOf({ families: ['soy'], noun: 'soy ingredient' }),
  },
  {
    text: 'No chemical UV filters',
    words: 'chemical (?:uv |sun )?(?:filters?|sunscreens?)',
    judge: absenceOf({ families: ['organicFilter'], noun: 'chemical UV filter' }),
  },
  {
    text: 'Oxybenzone-free',
    words: 'oxybenzone',
    judge: absenceOf({ families: ['organicFilter'], only: /^Benzophenone-3$/, noun: 'oxybenzone' }),
  },
  {
    text: 'Octinoxate-free',
    words: 'octinoxate',
    judge: absenceOf({
      families: ['organicFilter'],
      only: /^Ethylhexyl Methoxycinnamate$/,
      noun: 'octinoxate',
    }),
  },
];
