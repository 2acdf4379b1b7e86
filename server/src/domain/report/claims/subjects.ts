import { capitalise } from '@dewprint/core/text';
import { belongsTo, isMain, type Component } from '../formula/formula.ts';
import { isAlkali } from '../formula/groups.ts';
import { absenceOf, absenceOfTag } from './absence.ts';
import { beyondAList, type ClaimKind } from './judgement.ts';
import { judgeNaturalScent } from './judges.ts';

/** Something that a label can say that it is free from. */
export interface Subject extends ClaimKind {
  /** The narrower claim that "synthetic" or "artificial" makes of it. */
  synthetic?: Subject;
}

const isPerfume = ({ identity }: Component): boolean => identity?.kind === 'perfume';

const carriesScent = (it: Component): boolean =>
  it.identity?.kind === 'plantWater'
    ? belongsTo(it, 'fragrantPlant')
    : belongsTo(it, 'fragranceAllergen') && !belongsTo(it, 'preservative');

const DYE_FREE: Subject = {
  title: 'No synthetic dyes',
  judge: absenceOf({ families: ['syntheticDye'], noun: 'synthetic dye' }),
};

export const FRAGRANCE_FREE: Subject = {
  title: 'Fragrance-free',
  judge: absenceOf({
    families: ['fragrance', 'essentialOil'],
    noun: 'perfume, scent ingredient or essential oil',
    borderline: [carriesScent, 'That is not perfume, but it carries scent compounds.'],
    lookAlikes: [
      /^(Benzyl|Phenethyl) Alcohol$/,
      'as a preservative; it can still matter to a fragrance allergy',
    ],
  }),
  synthetic: { title: 'No synthetic fragrance', judge: judgeNaturalScent },
};

export const ALCOHOL_FREE: Subject = {
  title: 'Alcohol-free',
  judge: absenceOf({
    families: ['dryingAlcohol'],
    noun: 'drying alcohol',
    lookAlikes: [/ Alcohols?$/, 'the claim is about ethanol, not fatty or preservative alcohols'],
  }),
};

const oneIngredient = (tag: string, words = tag.toLowerCase()) => ({
  title: `${capitalise(tag)}-free`,
  words,
  judge: absenceOfTag(tag),
});

/** `words` is a phrase with no capturing group. Longer names come before those inside them. */
export const SUBJECTS: (Subject & { words: string })[] = [
  {
    ...FRAGRANCE_FREE,
    words: 'fragrances?|fragr?ancias?|perfumes?|parf[uy]m[se]?|profum[oi]|duftstoff(?:en?)?',
  },
  {
    title: 'Essential-oil-free',
    words: 'essential oils?|huiles? essentielles?',
    judge: absenceOf({
      families: ['essentialOil'],
      noun: 'essential oil',
      hiddenIn: [isPerfume, 'A perfume blend can hold essential oils without naming them.'],
    }),
  },
  {
    title: 'Mineral oil-free',
    words: 'mineral oils?|petrolatum|petroleum|paraffins?|huiles? minerales?|mineralole?',
    judge: absenceOf({ families: ['mineralOil'], noun: 'mineral oil, petrolatum or paraffin' }),
  },
  {
    title: 'Palm-free',
    words: 'palm oil',
    judge: beyondAList('Many ingredients can be made from palm oil, and a list gives no sources.'),
  },
  {
    title: 'Nut-free',
    words: '(?:tree |pea|(?<!coco))nuts?(?: oils?)?(?!ri)',
    judge: absenceOf({ families: ['treeNut', 'peanut'], noun: 'tree nut or peanut ingredient' }),
  },
  {
    title: 'Oil-free',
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
    ...ALCOHOL_FREE,
    words: 'alcohols?|(?<!oxy)ethanol|alcoo?l|alkohol',
  },
  {
    title: 'Paraben-free',
    words: 'paraben(?:os|e[snr]|[sei])?',
    judge: absenceOf({ families: ['paraben'], noun: 'paraben' }),
  },
  {
    title: 'Sulfate-free',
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
    title: 'SLS-free',
    words: 'sls|sodium lauryl sul(?:f|ph)ate',
    judge: absenceOf({ families: ['sulfate'], only: /lauryl|coco/i, noun: 'lauryl sulfate' }),
  },
  {
    title: 'SLES-free',
    words: 'sles|sodium laureth sul(?:f|ph)ate',
    judge: absenceOf({ families: ['sulfate'], only: /laureth/i, noun: 'laureth sulfate' }),
  },
  {
    title: 'Silicone-free',
    words: 'sili[ck]on(?:es|en\\b|as|[eais])?',
    judge: absenceOf({
      families: ['silicone'],
      noun: 'silicone',
      lookAlikes: [/Silica/, 'silica and silicates are minerals'],
    }),
  },
  {
    title: 'Phthalate-free',
    words: 'ph?thalates?',
    judge: absenceOf({
      families: ['phthalate'],
      noun: 'phthalate',
      hiddenIn: [isPerfume, 'A perfume blend need not name its solvents.'],
    }),
  },
  {
    title: 'Soap-free',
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
    title: 'PEG-free',
    words: 'pegs?',
    judge: absenceOf({ families: ['peg'], noun: 'PEG compound' }),
  },
  { ...DYE_FREE, title: 'Dye-free', words: 'dyes?' },
  {
    title: 'Colourant-free',
    words: 'colou?r(?:ants?|ings?|s)?|farbstoffe?',
    judge: absenceOf({ families: ['colourant'], noun: 'colourant' }),
    synthetic: DYE_FREE,
  },
  {
    title: 'Formaldehyde-free',
    words: 'formaldehydes?(?: (?:releasers?|donors?))?',
    judge: absenceOf({ families: ['formaldehydeReleaser'], noun: 'source of formaldehyde' }),
  },
  {
    title: 'Isothiazolinone-free',
    words: '(?:methyl)?(?:chloro)?isothiazolinones?|\\b(?:mci|mi|c?mit)(?=-free| ?[/,])',
    judge: absenceOf({ families: ['isothiazolinone'], noun: 'isothiazolinone' }),
  },
  {
    title: 'Preservative-free',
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
      title: 'No synthetic preservatives',
      judge: beyondAList('A list does not say how a preservative was made.'),
    },
  },
  {
    title: 'Lanolin-free',
    words: 'lanoline?',
    judge: absenceOf({ families: ['lanolin'], noun: 'lanolin' }),
  },
  {
    title: 'Gluten-free',
    words: 'gluten',
    judge: absenceOf({
      families: ['gluten'],
      only: /gluten|protein|flour/i,
      noun: 'wheat, barley or rye ingredient',
      borderline: [
        (it) => belongsTo(it, 'gluten'),
        'Refining can remove a cereal’s gluten, but a list cannot show that.',
      ],
    }),
  },
  {
    title: 'Soy-free',
    words: 'soya?',
    judge: absenceOf({ families: ['soy'], noun: 'soy ingredient' }),
  },
  {
    title: 'No chemical UV filters',
    words: 'chemical (?:uv |sun )?(?:filters?|sunscreens?)',
    judge: absenceOf({ families: ['organicFilter'], noun: 'chemical UV filter' }),
  },
  oneIngredient('oxybenzone'),
  oneIngredient('octinoxate'),
  oneIngredient('octocrylene'),
  oneIngredient('PABA', '\\bpaba\\b'),
  oneIngredient('propylene glycol'),
  oneIngredient('phenoxyethanol'),
  oneIngredient('triclosan'),
  oneIngredient('hydroquinone'),
  oneIngredient('retinol', 'retinol(?! alternative)'),
  oneIngredient('talc', '\\btalc(?:um)?'),
  oneIngredient('aluminium', 'alumini?um'),
  oneIngredient('BHT', '\\bbht\\b'),
  oneIngredient('EDTA', '\\bedta\\b'),
];
